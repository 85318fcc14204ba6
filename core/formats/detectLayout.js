import { normalizeCallsign } from '../callsigns.js'
import { parseFirstRecords } from './csv/createCsvTokenizer.js'
import { findHeaderField } from './generic/headerNames.js'
import { hasHamlogShape, isCertainHamlogRow } from './hamlog/readHamlogRecord.js'
import { isDateText } from './values/dates.js'
import { isZlogHeader, isZlogRow } from './zlog/createZlogReader.js'

const DELIMITERS = [',', '\t', ';']
const INSPECTED_ROW_COUNT = 30
const MAX_INSPECTED_CELL_COUNT = 500
const MIN_DATA_CELL_COUNT = 3
const ADIF_TAG_PATTERN = /<(?:eoh|\w{1,80}:\d{1,9}(?::\w)?)>/i
const HAMLOG_FIELDS =
  'callsign date time rstSent rstRcvd frequencyMhz mode theirAreaCode theirGrid qslRoute name theirQth'.split(' ')

// Stricter than `validateCallsign`, which also accepts product codes and the like.
const TYPICAL_CALLSIGN_PATTERN = /^(?:[A-Z\d]{1,4}\/)?(?:[A-Z]{1,2}|\d[A-Z]|[A-Z]\d)\d[A-Z]{1,4}(?:\/[A-Z\d]{1,4})*$/

function countFilledCells(cells) {
  return cells.filter((cell) => cell.trim() !== '').length
}

function isContactRow(cells) {
  return cells.some((cell) => TYPICAL_CALLSIGN_PATTERN.test(normalizeCallsign(cell))) && cells.some(isDateText)
}

/** Returns the record that names the most fields, among those that name the callsign and another field. */
function findNamedHeader(records) {
  let header = null
  let maxFieldCount = 1
  for (const record of records) {
    if (isContactRow(record.cells)) {
      // A title can have a callsign and a date too. Below a header, such a row is the first contact.
      if (header) break
      continue
    }
    const fields = new Set(record.cells.map(findHeaderField).filter(Boolean))
    if (fields.has('callsign') && fields.size > maxFieldCount) {
      header = record
      maxFieldCount = fields.size
    }
  }
  return header
}

/** Returns the line of the first record that is no title. A faulty first contact is reported, not skipped. */
function findFirstTableLine(records) {
  return (records.find((record) => countFilledCells(record.cells) >= MIN_DATA_CELL_COUNT) ?? records[0]).line
}

function detectZlogLayout(records) {
  const header = records.find((record) => isZlogHeader(record.cells))
  if (!header && !records.some((record) => isZlogRow(record.cells))) return null
  const firstLine = header ? header.line + 1 : findFirstTableLine(records)
  return { isCertain: true, firstLine, headers: header?.cells ?? [] }
}

/** Tests whether `headerCells` name one of HAMLOG's fields at another index, counted from the callsign. */
function hasMovedHamlogColumn(headerCells) {
  const fields = headerCells.map(findHeaderField)
  return fields
    .slice(fields.indexOf('callsign'))
    .slice(0, HAMLOG_FIELDS.length)
    .some((field, index) => HAMLOG_FIELDS.includes(field) && field !== HAMLOG_FIELDS[index])
}

function detectHamlogLayout(records, isChosen) {
  if (!records.some((record) => hasHamlogShape(record.cells))) return null
  const header = findNamedHeader(records)
  const isCertain = records.some((record) => isCertainHamlogRow(record.cells))
  if (header && !isChosen && (!isCertain || hasMovedHamlogColumn(header.cells))) return null
  return { isCertain, firstLine: header ? header.line + 1 : findFirstTableLine(records) }
}

function detectGenericLayout(records) {
  const namedHeader = findNamedHeader(records)
  if (namedHeader) return { isCertain: true, firstLine: namedHeader.line + 1, headers: namedHeader.cells }

  // The user can still assign the columns of a table whose header is unknown or absent.
  const contactIndex = records.findIndex((record) => isContactRow(record.cells))
  if (contactIndex === -1) return null
  const minHeaderCellCount = countFilledCells(records[contactIndex].cells) / 2
  const header = records
    .slice(0, contactIndex)
    .reverse()
    .find(({ cells }) => countFilledCells(cells) > minHeaderCellCount && !cells.some(isDateText))
  const firstLine = header ? header.line + 1 : Math.min(findFirstTableLine(records), records[contactIndex].line)
  return { isCertain: false, firstLine, headers: header?.cells ?? [] }
}

const CSV_DETECTORS = [
  ['zlog-csv', detectZlogLayout],
  ['hamlog-csv', detectHamlogLayout],
  ['generic-csv', detectGenericLayout]
]

function detectDelimitedLayout(text, delimiter, chosenFormat) {
  const records = parseFirstRecords(text, delimiter, INSPECTED_ROW_COUNT).filter(
    (record) => record.cells.length <= MAX_INSPECTED_CELL_COUNT
  )
  for (const [format, detectFormatLayout] of CSV_DETECTORS) {
    if (chosenFormat && chosenFormat !== format) continue
    const layout = detectFormatLayout(records, Boolean(chosenFormat))
    if (layout) return { ...layout, format, delimiter }
  }
  return null
}

/** A comma in the remarks of a tab-separated file can also give a layout, but not a certain one. */
function detectCsvLayout(text, chosenFormat) {
  const layouts = DELIMITERS.filter((delimiter) => text.includes(delimiter))
    .map((delimiter) => detectDelimitedLayout(text, delimiter, chosenFormat))
    .filter(Boolean)
  return layouts.find((layout) => layout.isCertain) ?? layouts[0] ?? null
}

/** Tests whether the first ADIF tag, at `tagIndex`, may be part of a cell in a CSV file. */
function mayBeInsideCell(text, tagIndex) {
  const precedingText = text.slice(0, tagIndex)
  // The prose lines of an ADIF header have commas too.
  const start = /<eoh>/i.test(text.slice(tagIndex)) ? precedingText.lastIndexOf('\n') + 1 : 0
  return precedingText.includes('"') || DELIMITERS.some((delimiter) => precedingText.includes(delimiter, start))
}

/**
 * Returns the `format` of the file that starts with `headText`, or null if it is no log or not in `chosenFormat`.
 * A CSV layout also has `delimiter`, the `firstLine` of its data and, except for HAMLOG, `headers`.
 */
export function detectLayout(headText, chosenFormat) {
  const tagIndex = headText.search(ADIF_TAG_PATTERN)
  if (chosenFormat === 'adif') return tagIndex === -1 ? null : { format: 'adif' }
  if (chosenFormat || tagIndex === -1) return detectCsvLayout(headText, chosenFormat)
  const csvLayout = tagIndex > 0 && mayBeInsideCell(headText, tagIndex) ? detectCsvLayout(headText) : null
  const isCsv = csvLayout?.isCertain || csvLayout?.format === 'hamlog-csv'
  return isCsv ? csvLayout : { format: 'adif' }
}
