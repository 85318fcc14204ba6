// `editQso` loads this file when the app starts, so it must not import a parser.
import { QSO_CONTENT_FIELDS } from '../qsos/qsoFields.js'

const THEIR_STATION_TAGS = `ADDRESS AGE ALTITUDE ARRL_SECT CHECK CLASS CNTY_ALT CONT CONTACTED_OP COUNTRY CQZ DARC_DOK DXCC
  EMAIL EQ_CALL FISTS FISTS_CC IOTA IOTA_ISLAND_ID ITUZ PFX POTA_REF QSL_VIA REGION RIG RX_PWR SIG SIG_INFO SILENT_KEY
  SKCC SOTA_REF TEN_TEN UKSMG USACA_COUNTIES VE_PROV VUCC_GRIDS WEB WWFF_REF STATE CNTY
  ADDRESS_INTL COUNTRY_INTL RIG_INTL SIG_INTL SIG_INFO_INTL`

/** For each source format, rows of: Qso fields, then the source keys that an edit of one of them makes stale. */
const DEPENDENCIES = {
  adif: [
    ['callsign', THEIR_STATION_TAGS],
    ['datetimeUtc', 'QSO_DATE_OFF TIME_OFF'],
    ['frequencyMhz band', 'FREQ BAND FREQ_RX BAND_RX'],
    ['mode submode', 'MODE SUBMODE'],
    ['name', 'NAME_INTL'],
    ['theirQth', 'QTH_INTL'],
    ['theirAreaCode', 'CNTY STATE'],
    ['theirGrid', 'GRIDSQUARE_EXT VUCC_GRIDS'],
    ['theirLat theirLon', 'LAT LON DISTANCE ANT_AZ'],
    ['myQth', 'MY_CITY_INTL'],
    ['myAreaCode', 'MY_CNTY MY_STATE'],
    ['myGrid', 'MY_GRIDSQUARE_EXT MY_VUCC_GRIDS'],
    ['myLat myLon', 'MY_LAT MY_LON DISTANCE ANT_AZ'],
    ['myAltitudeM', 'MY_ALTITUDE'],
    ['radioPresetId', 'MY_RIG_INTL'],
    ['antennaPresetId', 'MY_ANTENNA_INTL'],
    ['powerW', 'TX_PWR'],
    ['qslRoute', 'QSL_SENT_VIA'],
    ['qslSent', 'QSL_SENT QSLSDATE'],
    ['qslSentDate', 'QSLSDATE'],
    ['qslRcvd', 'QSL_RCVD QSL_RCVD_VIA QSLRDATE'],
    ['qslRcvdDate', 'QSLRDATE'],
    ['remarks', 'COMMENT NOTES COMMENT_INTL NOTES_INTL']
  ],
  hamlog: [
    ['callsign', 'code dxFlag'],
    ['frequencyMhz band', 'frequency'],
    ['mode submode', 'mode'],
    ['theirAreaCode', 'code'],
    ['qslRoute', 'qslRoute'],
    ['qslSent', 'qslSent'],
    ['qslRcvd', 'qslRcvd'],
    ['remarks', 'remarks1 remarks2']
  ],
  zlog: [
    ['callsign', 'Multi1 Multi2 Area'],
    ['frequencyMhz band', 'Freq Band']
  ],
  // A cell that its field cannot hold is kept under the name of that field.
  csv: QSO_CONTENT_FIELDS.map((fieldName) => [fieldName, fieldName])
}

/** Returns `{ [format]: values }`, or null if `values` is empty. */
export function buildSourceFields(format, values) {
  if (Object.keys(values).length === 0) return null
  const sourceFields = {}
  sourceFields[format] = values
  return sourceFields
}

/** Returns `qso.sourceFields` without the values that describe a field in which `qso` differs from `previousQso`. */
export function removeStaleSourceFields(previousQso, qso) {
  if (!qso.sourceFields) return null
  const sourceFields = { ...qso.sourceFields }
  for (const [format, dependencies] of Object.entries(DEPENDENCIES)) {
    if (!sourceFields[format]) continue
    const staleKeys = dependencies
      .filter(([fieldNames]) => fieldNames.split(' ').some((fieldName) => qso[fieldName] !== previousQso[fieldName]))
      .flatMap(([, keys]) => keys.split(/\s+/))
    const currentEntries = Object.entries(sourceFields[format]).filter(([key]) => !staleKeys.includes(key))
    if (currentEntries.length > 0) sourceFields[format] = Object.fromEntries(currentEntries)
    else delete sourceFields[format]
  }
  return Object.keys(sourceFields).length > 0 ? sourceFields : null
}
