import { normalizeCallsign, validateCallsign } from '../../callsigns.js'
import { buildQso } from '../../qsos/buildQso.js'
import { RowFailure } from '../errors.js'
import { buildSourceFields } from '../sourceFields.js'
import { readCallsign } from '../values/callsigns.js'
import { parseBand, readFrequencyOrBand } from '../values/frequencies.js'
import { replaceLineBreaks } from '../values/lineBreaks.js'
import { parseMode } from '../values/modes.js'
import { restoreInteger } from '../values/numbers.js'
import { parseKnownPosition } from '../values/positions.js'
import { readTimestamp } from '../values/timestamps.js'
import { isTimeRange } from './createRestorers.js'
import { isAmbiguousDate } from './inferDateOrder.js'
import { readQslCells } from './readQslCells.js'
import { readStationCells } from './readStationCells.js'

// The fields that stay empty if their cell cannot be read.
const PARSED_FIELDS = ['band', 'submode', 'theirLat', 'theirLon', 'myLat', 'myLon', 'myAltitudeM', 'powerW']

/** AirHamLog and HAM Support keep the `1` of `JA1ABC/1` in a column of its own. */
function readPortableCallsign({ texts, otherTexts }) {
  const callsign = readCallsign(texts.callsign)
  if (!texts.portable) return callsign
  const suffix = `/${normalizeCallsign(restoreInteger(texts.portable)).replace(/^\//, '')}`
  if (callsign.endsWith(suffix)) return callsign
  if (/^\/(P|M|MM|AM|QRP|[A-Z]{0,2}\d[A-Z\d]{0,2})$/.test(suffix) && validateCallsign(callsign + suffix) === null) {
    return callsign + suffix
  }
  otherTexts.portable = texts.portable
  return callsign
}

function readRowTimestamp({ texts, otherTexts }, { dateOrders, isDateOrderOpen, timeZone, restoreDate, restoreTime }) {
  const dateText = texts.date && restoreDate(texts.date)
  if (isDateOrderOpen && dateText && isAmbiguousDate(dateText, dateOrders)) {
    throw new RowFailure('dateAmbiguous', texts.date)
  }
  if (isTimeRange(texts.time ?? texts.date)) otherTexts.datetimeUtc = texts.time ?? texts.date
  return readTimestamp(dateText, texts.time && restoreTime(texts.time), {
    timeZone: texts.timeZone ?? timeZone,
    dateOrder: dateOrders[0]
  })
}

function readRowFrequency(texts, { frequencyUnits, restoreBand, restoreFrequency }) {
  const namedBand = parseBand(texts.band && restoreBand(restoreInteger(texts.band)))
  return readFrequencyOrBand(texts.frequencyMhz && restoreFrequency(texts.frequencyMhz), frequencyUnits, namedBand)
}

/** Converts the result of `collectCells` to `{ qso, radioName, antennaName }`, or throws a `RowFailure`. */
export function readGenericRow(row, options) {
  const { texts, otherTexts } = row
  const callsign = readPortableCallsign(row)
  const datetimeUtc = readRowTimestamp(row, options)
  const { frequencyMhz, band } = readRowFrequency(texts, options)
  const { mode, submode } = parseMode(texts.mode, texts.submode)
  const input = Object.assign(readStationCells(texts, parseKnownPosition), readQslCells(row, options.dateOrders), {
    callsign,
    datetimeUtc,
    frequencyMhz,
    band,
    mode,
    submode,
    remarks: texts.remarks && replaceLineBreaks(texts.remarks, '\n')
  })

  for (const field of PARSED_FIELDS) {
    if (texts[field] && input[field] == null) otherTexts[field] = texts[field]
  }
  const hasDownlink = texts.frequencyMhz?.includes('/') && frequencyMhz !== texts.frequencyMhz
  if (hasDownlink) otherTexts.frequencyMhz = texts.frequencyMhz
  const isModeAlias = texts.mode && !submode && texts.mode.toUpperCase() !== mode.toUpperCase()
  if (isModeAlias) otherTexts.mode = texts.mode
  input.sourceFields = buildSourceFields('csv', otherTexts)
  return { qso: buildQso(input), radioName: texts.radioName, antennaName: texts.antennaName }
}
