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

function readRowTimestamp(texts, { dateOrders, isDateOrderOpen, timeZone, hasSeconds }) {
  if (isDateOrderOpen && texts.date && isAmbiguousDate(texts.date, dateOrders)) {
    throw new RowFailure('dateAmbiguous', texts.date)
  }
  // `903.0` is a number that was once 0903, while `9.00` is nine o'clock.
  const timeText = texts.time?.indexOf('.') > 2 ? restoreInteger(texts.time) : texts.time
  return readTimestamp(restoreInteger(texts.date), timeText, {
    timeZone: texts.timeZone ?? timeZone,
    dateOrder: dateOrders[0],
    hasSeconds
  })
}

function readBand(text, bandUnit) {
  if (!text || !bandUnit || !/^\d+m?$/i.test(text)) return parseBand(text)
  const bandNumber = parseInt(text, 10)
  return parseBand(bandUnit === 'm' && bandNumber === 70 ? '70cm' : `${bandNumber}${bandUnit}`)
}

/** Converts the result of `collectCells` to `{ qso, radioName, antennaName }`, or throws a `RowFailure`. */
export function readGenericRow(row, options) {
  const { texts, otherTexts } = row
  const callsign = readPortableCallsign(row)
  const datetimeUtc = readRowTimestamp(texts, options)
  const namedBand = readBand(restoreInteger(texts.band), options.bandUnit)
  const { frequencyMhz, band } = readFrequencyOrBand(texts.frequencyMhz, options.frequencyUnits, namedBand)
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
  input.sourceFields = buildSourceFields('csv', otherTexts)
  return { qso: buildQso(input), radioName: texts.radioName, antennaName: texts.antennaName }
}
