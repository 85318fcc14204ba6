/** The fields that `buildQso` returns. An absent optional value is null. */
export const QSO_CONTENT_FIELDS = [
  'callsign',
  'datetimeUtc',
  'frequencyMhz',
  'band',
  'mode',
  'submode',
  'rstSent',
  'rstRcvd',
  'name',
  'theirQth',
  'theirAreaCode',
  'theirGrid',
  'theirLat',
  'theirLon',
  'country',
  'myCallsign',
  'myQth',
  'myAreaCode',
  'myGrid',
  'myLat',
  'myLon',
  'myAltitudeM',
  'weather',
  'distanceKm',
  'radioPresetId',
  'antennaPresetId',
  'powerW',
  'qslRoute',
  'qslSent',
  'qslSentDate',
  'qslRcvd',
  'qslRcvdDate',
  'remarks',
  'sourceFields'
]

/** The fields of a stored Qso. */
export const QSO_FIELDS = ['id', ...QSO_CONTENT_FIELDS, 'createdAt', 'updatedAt', 'deleted']

export function getTheirLocation(qso) {
  return { qth: qso.theirQth, areaCode: qso.theirAreaCode, grid: qso.theirGrid, lat: qso.theirLat, lon: qso.theirLon }
}

export function getMyLocation(qso) {
  return { qth: qso.myQth, areaCode: qso.myAreaCode, grid: qso.myGrid, lat: qso.myLat, lon: qso.myLon }
}
