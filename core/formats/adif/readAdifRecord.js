import { normalizeCallsign } from '../../callsigns.js'
import { findCountry } from '../../countries/countryTable.js'
import { JAPAN_DXCC, resolveCountry } from '../../countries/resolveCountry.js'
import { memoizeByText } from '../../memoize.js'
import { buildQso } from '../../qsos/buildQso.js'
import { RowFailure } from '../errors.js'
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
import { addInexactTags } from './addInexactTags.js'
import { COUNTY_PATTERN } from './adifTags.js'

const STANDARD_TIME_PATTERN = /^(?:[01]\d|2[0-3])[0-5]\d(?:[0-5]\d)?$/
const TIMESTAMP_OPTIONS = { timeZone: 'UTC' }

// FREQ is in MHz, but some programs write kHz or Hz.
const FREQUENCY_UNITS = ['mhz', 'khz', 'hz']

const QSL_ROUTES_BY_VALUE = new Map(Object.entries({ B: 'bureau', M: 'bureau', D: 'direct' }))

// Any other value means yes: HAMLOG writes its own marks, such as `*`.
const UNSENT_STATES_BY_VALUE = new Map(Object.entries({ N: 'no', I: 'no', Q: 'queued', R: 'queued' }))

function readDateTag(text) {
  return text && parseDate(text)?.date
}

/** The standard forms are converted directly; `readTimestamp` reads or refuses all others. */
function readAdifTimestamp(dateText, timeText) {
  const date = readDateTag(dateText)
  if (!date || !STANDARD_TIME_PATTERN.test(timeText)) return readTimestamp(dateText, timeText, TIMESTAMP_OPTIONS)
  return `${date}T${timeText.slice(0, 2)}:${timeText.slice(2, 4)}:${timeText.slice(4) || '00'}.000Z`
}

const parseCardState = memoizeByText((text) => UNSENT_STATES_BY_VALUE.get(text[0].toUpperCase()) ?? 'sent')

function readCardState(text) {
  return text ? parseCardState(text) : 'no'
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

/** Converts the `tags` of a record to the input of `buildQso`, or throws a `RowFailure`. */
export function readAdifFields(tags) {
  const callsign = readCallsign(tags.CALL)
  const band = parseBand(tags.BAND)
  const { mode, submode } = parseMode(tags.MODE, tags.SUBMODE)
  const theirPosition = parseKnownPosition(tags.LAT, tags.LON)
  const myPosition = parseKnownPosition(tags.MY_LAT, tags.MY_LON)
  const qslSent = readCardState(tags.QSL_SENT)

  return {
    callsign,
    datetimeUtc: readAdifTimestamp(tags.QSO_DATE ?? tags.QSO_DATE_OFF, tags.TIME_ON ?? tags.TIME_OFF),
    frequencyMhz: readFrequency(tags.FREQ, FREQUENCY_UNITS, band),
    band,
    mode,
    submode,
    rstSent: tags.RST_SENT,
    rstRcvd: tags.RST_RCVD,
    name: tags.NAME ?? tags.NAME_INTL,
    theirQth: tags.QTH ?? tags.QTH_INTL,
    theirAreaCode: tags.APP_YAMABIKO_AREA_CODE ?? readSubdivision(tags.CNTY, tags.STATE, tags.DXCC, callsign),
    theirGrid: tags.GRIDSQUARE,
    theirLat: theirPosition?.lat,
    theirLon: theirPosition?.lon,
    // The logging program may know better than the prefix: JD1, or an entity that has since changed.
    country: tags.DXCC && findCountry(Number(tags.DXCC))?.name,
    myCallsign: tags.STATION_CALLSIGN ?? tags.OPERATOR,
    myQth: tags.MY_CITY ?? tags.MY_CITY_INTL,
    myAreaCode:
      tags.APP_YAMABIKO_MY_AREA_CODE ??
      readSubdivision(tags.MY_CNTY, tags.MY_STATE, tags.MY_DXCC, tags.STATION_CALLSIGN),
    myGrid: tags.MY_GRIDSQUARE,
    myLat: myPosition?.lat,
    myLon: myPosition?.lon,
    myAltitudeM: parseAltitudeM(tags.MY_ALTITUDE),
    weather: tags.APP_YAMABIKO_WEATHER,
    powerW: parsePowerW(tags.TX_PWR),
    qslRoute: readQslRoute(tags.QSL_SENT_VIA, qslSent),
    qslSent,
    qslSentDate: readDateTag(tags.QSLSDATE),
    qslRcvd: readCardState(tags.QSL_RCVD) === 'sent',
    qslRcvdDate: readDateTag(tags.QSLRDATE),
    remarks: joinRemarks(tags.COMMENT ?? tags.COMMENT_INTL, tags.NOTES ?? tags.NOTES_INTL)
  }
}

/** Converts a record of `createAdifTokenizer` to `{ qso, radioName, antennaName }`, or throws a `RowFailure`. */
export function readAdifRecord({ tags, otherTags, isIncomplete }) {
  if (isIncomplete) throw new RowFailure('recordIncomplete')
  const qso = buildQso(readAdifFields(tags))
  addInexactTags(otherTags, tags, qso)
  qso.sourceFields = buildSourceFields('adif', otherTags)
  return { qso, radioName: tags.MY_RIG, antennaName: tags.MY_ANTENNA }
}
