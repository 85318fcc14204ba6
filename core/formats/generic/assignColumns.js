import { isDateText } from '../values/dates.js'
import { removeEpochDate } from './createRestorers.js'
import { findHeaderField, findHeaderTimeZone, isAmbiguousHeader } from './headerNames.js'

const SAMPLED_ROW_COUNT = 50
const MAX_COLUMN_COUNT = 500

// A table can have several remarks columns, and one column each for JCC and JCG.
const REPEATABLE_FIELDS = ['remarks', 'theirAreaCode']

function describeColumns(headers, records) {
  const sampledRows = records.slice(0, SAMPLED_ROW_COUNT).map((record) => record.cells)
  const columnCount = Math.max(headers.length, ...sampledRows.map((cells) => cells.length))
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
    const header = headers[index] ?? ''
    const samples = sampledRows.map((cells) => cells[index]?.trim()).filter(Boolean)
    return { index, header, samples, field: findHeaderField(header) }
  }).filter((column) => column.header !== '' || column.samples.length > 0)
}

function unassignAmbiguousColumns(columns) {
  const namedFields = columns.filter((column) => !isAmbiguousHeader(column.header)).map((column) => column.field)
  for (const column of columns) {
    if (isAmbiguousHeader(column.header) && namedFields.includes(column.field)) column.field = null
  }
}

/** A table can have columns in both zones, and a UTC date with a JST time can be wrong by a day. */
function unassignOtherTimeZone(columns) {
  const getZone = (column) => findHeaderTimeZone(column.header)
  const dateColumns = columns.filter((column) => column.field === 'date')
  const timeColumns = columns.filter((column) => column.field === 'time')
  const commonZone = dateColumns.map(getZone).find((zone) => zone && timeColumns.map(getZone).includes(zone))
  if (!commonZone) return
  for (const column of [...dateColumns, ...timeColumns]) {
    if (getZone(column) !== commonZone) column.field = null
  }
}

/** Corrects the headers whose meaning depends on the other columns or on the values. */
function resolveDateAndTime(columns) {
  const dateColumns = columns.filter((column) => column.field === 'date')
  const timeColumn = columns.find((column) => column.field === 'time')
  const holdsDateAndTime = (column) =>
    column.samples.some((sample) => sample.includes(':') && isDateText(removeEpochDate(sample)))
  const timestampColumn = (timeColumn ? [timeColumn] : dateColumns).find(holdsDateAndTime)
  if (!timestampColumn) return
  for (const column of dateColumns) column.field = null
  timestampColumn.field = 'date'
}

/**
 * Returns `{ index, header, sample, field, isRecognized }` for each column that has a header or values.
 * `columnFields` holds the user's choices by index.
 */
export function assignColumns(headers, records, columnFields = {}) {
  const columns = describeColumns(headers, records)
  unassignAmbiguousColumns(columns)
  unassignOtherTimeZone(columns)
  resolveDateAndTime(columns)

  const chosenFields = Object.values(columnFields)
  const recognizedFields = []
  return columns.map(({ index, header, samples, field }) => {
    const isRecognized = REPEATABLE_FIELDS.includes(field) || (field !== null && !recognizedFields.includes(field))
    recognizedFields.push(field)
    const isAvailable = isRecognized && (field === 'remarks' || !chosenFields.includes(field))
    const defaultField = isAvailable ? field : null
    const assignedField = index in columnFields ? columnFields[index] : defaultField
    return { index, header, sample: samples[0] ?? '', field: assignedField, isRecognized }
  })
}
