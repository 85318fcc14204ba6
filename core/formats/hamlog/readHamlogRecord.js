import { buildQso } from '../../qsos/buildQso.js'
import { buildSourceFields } from '../sourceFields.js'
import { readAreaCode } from '../values/areaCodes.js'
import { readCallsign } from '../values/callsigns.js'
import { isDateText } from '../values/dates.js'
import { readFrequencyOrBand } from '../values/frequencies.js'
import { parseMode } from '../values/modes.js'
import { restoreInteger } from '../values/numbers.js'
import { readTimestamp } from '../values/timestamps.js'
import { deriveHamlogValues, DX_FLAG, joinRemarks, splitRemarks } from './hamlogValues.js'

const CELL_COUNT = 16
const QSL_CELL_INDEX = 9
const FLAGS_CELL_INDEX = 14
const TIMESTAMP_OPTIONS = { timeZone: 'JST' }
const FREQUENCY_UNITS = ['mhz', 'khz']
const DX_CODE_PATTERN = /^\d{3}[A-Z]$/
const QSL_ROUTES_BY_LETTER = { J: 'bureau', M: 'bureau', B: 'bureau', D: 'direct' }

/** HAMLOG can write a record number before the callsign, which moves the time to the fourth cell. */
function dropRecordNumber(cells) {
  if (cells.length < 4 || cells[2].includes(':')) return cells
  const hasRecordNumber = cells[3].includes(':') || /^\d+$/.test(cells[0])
  return hasRecordNumber ? cells.slice(1) : cells
}

/** Tests for a date and a time where HAMLOG has them, in a row that has a zone letter or HAMLOG's length. */
export function hasHamlogShape(rowCells) {
  const cells = dropRecordNumber(rowCells)
  const timePattern = cells.length >= 14 ? /^\d{1,2}:\d\d[JUZ]?$/i : /^\d{1,2}:\d\d[JU]$/i
  return (
    cells.length >= 7 && timePattern.test(cells[2].trim()) && (isDateText(cells[1]) || isCertainHamlogRow(rowCells))
  )
}

/** Tests for HAMLOG's own zone letters, followed by a frequency and a mode in HAMLOG's columns. */
export function isCertainHamlogRow(rowCells) {
  const cells = dropRecordNumber(rowCells)
  return (
    cells.length >= 11 &&
    /^\s*\d\d:\d\d[JU]\s*$/.test(cells[2]) &&
    /^\s*\d/.test(cells[5]) &&
    /^\s*[A-Z]/i.test(cells[6])
  )
}

/** Returns at least `CELL_COUNT` trimmed cells. Text in place of the flags is remarks after an unquoted comma. */
function getCellTexts(cells) {
  const texts = cells.map((cell) => cell.trim())
  let overflowCount = 0
  while (Number.isNaN(Number(texts[FLAGS_CELL_INDEX + overflowCount] ?? ''))) overflowCount++
  if (overflowCount > 0) texts[FLAGS_CELL_INDEX - 1] += `,${texts.splice(FLAGS_CELL_INDEX, overflowCount).join(',')}`
  while (texts.length < CELL_COUNT) texts.push('')
  return texts
}

/** Returns the three positional QSL marks. A leading space is a blank route, unless every cell has one. */
function getQslMarks(cells) {
  const marks = cells[QSL_CELL_INDEX] ?? ''
  const isPadded = marks[0] === ' ' && cells[1][0] === ' '
  return (isPadded ? marks.slice(1) : marks).trimEnd().replaceAll('\u3000', ' ').padEnd(3)
}

/** Returns the members of `values` that an export of `qso` would not reproduce. */
function getInexactValues(values, remarks1, remarks2, qso) {
  const derivedValues = deriveHamlogValues(qso)
  const inexactValues = {}
  for (const key in values) {
    if (values[key] !== derivedValues[key]) inexactValues[key] = values[key]
  }
  const derivedRemarks = splitRemarks(qso.remarks ?? '')
  if (derivedRemarks[0] !== remarks1 || derivedRemarks[1] !== remarks2) {
    Object.assign(inexactValues, { remarks1, remarks2 })
  }
  return inexactValues
}

/** Converts the `cells` of a Turbo HAMLOG row to `{ qso }`, or throws a `RowFailure`. */
export function readHamlogRecord(record) {
  const cells = dropRecordNumber(record.cells)
  const texts = getCellTexts(cells)
  const [call, date, time, rstSent, rstRcvd, frequency, modeText, code, grid, , name, qth, remarks1, remarks2, flags] =
    texts

  const callsign = readCallsign(call)
  const datetimeUtc = readTimestamp(date, time, TIMESTAMP_OPTIONS)
  const { frequencyMhz, band } = readFrequencyOrBand(frequency, FREQUENCY_UNITS)
  const { mode, submode } = parseMode(modeText)
  const qslMarks = getQslMarks(cells)
  const qso = buildQso({
    callsign,
    datetimeUtc,
    frequencyMhz,
    band,
    mode,
    submode,
    rstSent: restoreInteger(rstSent),
    rstRcvd: restoreInteger(rstRcvd),
    name,
    theirQth: qth,
    theirAreaCode: DX_CODE_PATTERN.test(code) ? null : readAreaCode(code, qth),
    theirGrid: grid,
    qslRoute: QSL_ROUTES_BY_LETTER[qslMarks[0].toUpperCase()],
    qslSent: qslMarks[1] === ' ' ? null : 'sent',
    qslRcvd: qslMarks[2] !== ' ',
    remarks: joinRemarks(remarks1, remarks2)
  })

  const values = {
    timeZone: /[UZ]/i.test(time) ? 'U' : 'J',
    frequency,
    mode: modeText,
    code: qso.theirAreaCode ?? code,
    qslRoute: qslMarks[0],
    qslSent: qslMarks[1],
    qslRcvd: qslMarks[2],
    dxFlag: String(Number(flags) & DX_FLAG),
    otherFlags: String(Number(flags) & ~DX_FLAG),
    userMarker: texts[CELL_COUNT - 1]
  }
  qso.sourceFields = buildSourceFields('hamlog', getInexactValues(values, remarks1, remarks2, qso))
  return { qso }
}
