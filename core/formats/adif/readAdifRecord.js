import { normalizeCallsign } from '../../callsigns.js'
import { findCountry } from '../../countries/countryTable.js'
import { JAPAN_DXCC, resolveCountry } from '../../countries/resolveCountry.js'
import { buildQso } from '../../qsos/buildQso.js'
import { buildSourceFields } from '../sourceFields.js'
import { readAreaCode } from '../values/areaCodes.js'
import { readCallsign } from '../values/callsigns.js'
import { parseDate } from '../values/dates.js'
import { parseBand, readFrequency } from '../values/frequencies.js'
import { replaceLineBreaks } from '../values/lineBreaks.js'
import { parseMode } from '../values/modes.js'
import { parseAltitudeM, parsePowerW } from '../values/numbers.js'
import { parseKnownPosition } from '../values/positions.js'
import { readTimestamp } from '../values/timestamps.js'
import { CONVERTED_TAG_FORMATTERS, COUNTY_PATTERN } from './adifTags.js'

const TIMESTAMP_OPTIONS = { timeZone: 'UTC' }

// FREQ is in MHz, but some programs write kHz or Hz.
const FREQUENCY_UNITS = ['mhz', 'khz', 'hz']

const QSL_ROUTES_BY_VALUE = new Map(Object.entries({ B: 'bureau', M: 'bureau', D: 'direct' }))

// Any other value means yes: HAMLOG writes its own marks, such as `*`.
const UNSENT_STATES_BY_VALUE = new Map(Object.entries({ N: 'no', I: 'no', Q: 'queued', R: 'queued' }))

function readCardState(text) {
  return text ? (UNSENT_STATES_BY_VALUE.get(text[0].toUpperCase()) ?? 'sent') : 'no'
}

/** A card that is waiting to be sent needs a route to stay in the queue. */
function readQslRoute(text, qslSent) {
  if (!text) return qslSent === 'queued' ? 'bureau' : 'none'
  return QSL_ROUTES_BY_VALUE.get(text[0].toUpperCase()) ?? 'none'
}

function isInJapan(dxcc, callsign = '') {
  return Number(dxcc ?? resolveCountry(normalizeCallsign(callsign))?.dxcc) === JAPAN_DXCC
}

/** Other countries number their states too, so STATE alone is a prefecture only for a station in Japan. */
function readSubdivision(county, state, dxcc, callsign) {
  if (county && COUNTY_PATTERN.test(county)) return readAreaCode(county)
  return state && /^\d\d$/.test(state) && isInJapan(dxcc, callsign) ? state : null
}

function joinRemarks(comment, notes) {
  if (!notes) return comment && replaceLineBreaks(comment, '\n')
  const hasOwnComment = comment && comment !== replaceLineBreaks(notes, ' ')
  return replaceLineBreaks(hasOwnComment ? `${comment}\n${notes}` : notes, '\n')
}

/** Adds to `sourceTags` each value of `tags` that an export of `qso` would not reproduce. */
function addInexactTags(sourceTags, tags, qso) {
  for (const name in tags) {
    const formatTag = CONVERTED_TAG_FORMATTERS.get(name)
    if (formatTag === undefined) continue
    const value = name === 'BAND' ? tags.BAND.toLowerCase() : tags[name]
    if (formatTag(qso) !== value) sourceTags[name] = tags[name]
  }
  // These tags are only meaningful in pairs. An empty value stops the export from adding the missing half.
  if (sourceTags.MODE || sourceTags.SUBMODE) {
    sourceTags.MODE = tags.MODE ?? ''
    sourceTags.SUBMODE = tags.SUBMODE ?? ''
  }
  if (sourceTags.COMMENT || sourceTags.NOTES) {
    sourceTags.COMMENT = tags.COMMENT ?? ''
    sourceTags.NOTES = tags.NOTES ?? ''
  }
}

/** Converts a record of `createAdifTokenizer` to `{ qso, radioName, antennaName }`, or throws a `RowFailure`. */
export function readAdifRecord({ tags, otherTags }) {
  const callsign = readCallsign(tags.CALL)
  const band = parseBand(tags.BAND)
  const { mode, submode } = parseMode(tags.MODE, tags.SUBMODE)
  const theirPosition = parseKnownPosition(tags.LAT, tags.LON)
  const myPosition = parseKnownPosition(tags.MY_LAT, tags.MY_LON)
  const qslSent = readCardState(tags.QSL_SENT)

  const qso = buildQso({
    callsign,
    datetimeUtc: readTimestamp(
      tags.QSO_DATE ?? otherTags.QSO_DATE_OFF,
      tags.TIME_ON ?? otherTags.TIME_OFF,
      TIMESTAMP_OPTIONS
    ),
    frequencyMhz: readFrequency(tags.FREQ, FREQUENCY_UNITS, band),
    band,
    mode,
    submode,
    rstSent: tags.RST_SENT,
    rstRcvd: tags.RST_RCVD,
    name: tags.NAME ?? otherTags.NAME_INTL,
    theirQth: tags.QTH ?? otherTags.QTH_INTL,
    theirAreaCode: tags.APP_YAMABIKO_AREA_CODE ?? readSubdivision(tags.CNTY, tags.STATE, otherTags.DXCC, callsign),
    theirGrid: tags.GRIDSQUARE,
    theirLat: theirPosition?.lat,
    theirLon: theirPosition?.lon,
    // The logging program may know better than the prefix: JD1, or an entity that has since changed.
    country: otherTags.DXCC && findCountry(Number(otherTags.DXCC))?.name,
    myCallsign: tags.STATION_CALLSIGN ?? otherTags.OPERATOR,
    myQth: tags.MY_CITY ?? otherTags.MY_CITY_INTL,
    myAreaCode:
      tags.APP_YAMABIKO_MY_AREA_CODE ??
      readSubdivision(tags.MY_CNTY, tags.MY_STATE, otherTags.MY_DXCC, tags.STATION_CALLSIGN),
    myGrid: tags.MY_GRIDSQUARE,
    myLat: myPosition?.lat,
    myLon: myPosition?.lon,
    myAltitudeM: parseAltitudeM(tags.MY_ALTITUDE),
    weather: tags.APP_YAMABIKO_WEATHER,
    powerW: parsePowerW(tags.TX_PWR),
    qslRoute: readQslRoute(tags.QSL_SENT_VIA, qslSent),
    qslSent,
    qslSentDate: tags.QSLSDATE && parseDate(tags.QSLSDATE)?.date,
    qslRcvd: readCardState(tags.QSL_RCVD) === 'sent',
    qslRcvdDate: tags.QSLRDATE && parseDate(tags.QSLRDATE)?.date,
    remarks: joinRemarks(tags.COMMENT ?? otherTags.COMMENT_INTL, tags.NOTES ?? otherTags.NOTES_INTL)
  })
  addInexactTags(otherTags, tags, qso)
  qso.sourceFields = buildSourceFields('adif', otherTags)
  return { qso, radioName: tags.MY_RIG, antennaName: tags.MY_ANTENNA }
}
