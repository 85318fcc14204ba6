import { getBand } from '../../bands.js'
import { isApproximatePosition } from '../../geo/positions.js'
import { getMyLocation, getTheirLocation } from '../../qsos/qsoFields.js'
import { isNominalFrequency } from '../values/frequencies.js'
import { replaceLineBreaks } from '../values/lineBreaks.js'
import { formatAdifLocation } from '../values/positions.js'
import { getAdifMode } from './adifModes.js'

export const PROGRAM_ID = 'Yamabiko Log'
export const COUNTY_PATTERN = /^(\d{4,6})[A-Z]?$/

const QSL_SENT_VALUES = { no: 'N', queued: 'Q', sent: 'Y' }
const QSL_ROUTE_VALUES = { bureau: 'B', direct: 'D' }

/** A band name typed as the frequency, such as 1200, lies outside its band, and other programs reject that. */
function formatFrequency({ frequencyMhz }) {
  if (!/^\d*\.?\d*$/.test(frequencyMhz)) return null
  const band = getBand(frequencyMhz)
  return band && isNominalFrequency(frequencyMhz, band) ? null : frequencyMhz
}

function formatCounty(areaCode) {
  return areaCode && COUNTY_PATTERN.exec(areaCode)?.[1]
}

function formatState(areaCode) {
  return areaCode && /^\d\d(\d{2,4}[A-Z]?)?$/.test(areaCode) ? areaCode.slice(0, 2) : null
}

/** CNTY holds neither a town letter nor a bare prefecture number. */
function formatFullAreaCode(areaCode) {
  return areaCode === formatCounty(areaCode) ? null : areaCode
}

/** The centre of a municipality or grid square is not exported as the position of a station. */
function formatCoordinate(location, axis) {
  if (location.lat === null || isApproximatePosition(location)) return null
  return formatAdifLocation(location[axis], axis === 'lat' ? 'NS' : 'EW')
}

function formatDate(date) {
  return date?.replaceAll('-', '')
}

/** Maps each tag that has a Qso field to a function that returns its exported value, or none. */
export const TAG_FORMATTERS = new Map(
  Object.entries({
    CALL: (qso) => qso.callsign,
    QSO_DATE: (qso) => formatDate(qso.datetimeUtc.slice(0, 10)),
    TIME_ON: (qso) => qso.datetimeUtc.slice(11, 19).replaceAll(':', ''),
    RST_SENT: (qso) => qso.rstSent,
    RST_RCVD: (qso) => qso.rstRcvd,
    GRIDSQUARE: (qso) => qso.theirGrid,
    STATION_CALLSIGN: (qso) => qso.myCallsign,
    MY_GRIDSQUARE: (qso) => qso.myGrid,
    APP_YAMABIKO_AREA_CODE: (qso) => formatFullAreaCode(qso.theirAreaCode),
    APP_YAMABIKO_MY_AREA_CODE: (qso) => formatFullAreaCode(qso.myAreaCode),
    APP_YAMABIKO_WEATHER: (qso) => qso.weather,
    MY_RIG: (qso, presetNames) => presetNames.get(qso.radioPresetId),
    MY_ANTENNA: (qso, presetNames) => presetNames.get(qso.antennaPresetId),
    MY_CITY: (qso) => qso.myQth,
    NAME: (qso) => qso.name,
    QTH: (qso) => qso.theirQth,
    FREQ: formatFrequency,
    BAND: (qso) => qso.band,
    MODE: (qso) => getAdifMode(qso).MODE,
    SUBMODE: (qso) => getAdifMode(qso).SUBMODE,
    TX_PWR: (qso) => qso.powerW?.toString(),
    QSL_SENT: (qso) => QSL_SENT_VALUES[qso.qslSent],
    QSL_SENT_VIA: (qso) => QSL_ROUTE_VALUES[qso.qslRoute],
    QSLSDATE: (qso) => formatDate(qso.qslSentDate),
    QSL_RCVD: (qso) => (qso.qslRcvd ? 'Y' : 'N'),
    QSLRDATE: (qso) => formatDate(qso.qslRcvdDate),
    STATE: (qso) => formatState(qso.theirAreaCode),
    CNTY: (qso) => formatCounty(qso.theirAreaCode),
    LAT: (qso) => formatCoordinate(getTheirLocation(qso), 'lat'),
    LON: (qso) => formatCoordinate(getTheirLocation(qso), 'lon'),
    MY_STATE: (qso) => formatState(qso.myAreaCode),
    MY_CNTY: (qso) => formatCounty(qso.myAreaCode),
    MY_LAT: (qso) => formatCoordinate(getMyLocation(qso), 'lat'),
    MY_LON: (qso) => formatCoordinate(getMyLocation(qso), 'lon'),
    MY_ALTITUDE: (qso) => qso.myAltitudeM?.toString(),
    // COMMENT is a single line, so NOTES repeats remarks that have line breaks.
    COMMENT: (qso) => qso.remarks && replaceLineBreaks(qso.remarks, ' '),
    NOTES: (qso) => (qso.remarks?.includes('\n') ? replaceLineBreaks(qso.remarks, '\r\n') : null)
  })
)

/** The tags that have a Qso field. */
export const MAPPED_TAGS = [...TAG_FORMATTERS.keys()]

/** Tags that are always kept in `sourceFields`, but that also fill a field whose own tag is absent. */
export const FALLBACK_TAGS =
  'QSO_DATE_OFF TIME_OFF OPERATOR DXCC MY_DXCC NAME_INTL QTH_INTL MY_CITY_INTL COMMENT_INTL NOTES_INTL'.split(' ')
