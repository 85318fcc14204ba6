export const getBureauSortKey = (qso) => qso.callsign
