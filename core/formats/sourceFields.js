export const removeStaleSourceFields = (previousQso, qso) => qso.sourceFields
