import { normalizeText } from '../../text.js'
import { createCellCollector } from '../csv/createCellCollector.js'
import { restoreInteger } from '../values/numbers.js'
import { assignColumns } from './assignColumns.js'
import { createBandRestorer, createDateRestorer, createTimeRestorer } from './createRestorers.js'
import { findHeaderTimeZone } from './headerNames.js'
import { inferDateOrder } from './inferDateOrder.js'
import { readGenericRow } from './readGenericRow.js'

const REQUIRED_FIELDS = ['callsign', 'date']
const OWN_ZONE_PATTERN = /(:\d\d(\.\d+)? ?[+-]\d\d(:?\d\d)?|\d ?(J|U|Z|JST|UTC|GMT))\s*$/i
const JAPANESE_TEXT_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/

/** Returns the zone that the time or date header names. Otherwise a Japanese header suggests JST. */
function suggestTimeZone(timeHeader, dateHeader) {
  const namedZone = findHeaderTimeZone(timeHeader) ?? findHeaderTimeZone(dateHeader)
  return namedZone ?? (JAPANESE_TEXT_PATTERN.test(timeHeader + dateHeader) ? 'JST' : 'UTC')
}

/** Without a unit in `header`, the smaller units come first: 10120 is far more often kHz than MHz. */
function listFrequencyUnits(header) {
  const unit = /[kmg]?hz/.exec(normalizeText(header).toLowerCase())?.[0]
  return unit ? [unit] : ['hz', 'khz', 'mhz']
}

/** Returns the `table` that the preview shows for a generic CSV, and the `readRecord` function for its rows. */
export async function createGenericReader(headerCells, records, options) {
  const headers = headerCells.map((header) => header.trim())
  const columns = assignColumns(headers, records, options.columnFields ?? {})
  const findColumn = (field) => columns.find((column) => column.field === field)
  const getHeader = (field) => findColumn(field)?.header ?? ''

  async function listTexts(field) {
    const column = findColumn(field)
    await options.finishStep()
    return column ? records.map(({ cells }) => cells[column.index]?.trim()).filter(Boolean) : []
  }

  const restoreDate = createDateRestorer(await listTexts('date'))
  const restoreTime = createTimeRestorer(await listTexts('time'))
  const dateColumn = { index: findColumn('date')?.index, restoreDate }
  const { dateOrders, dateQuestion } = await inferDateOrder(records, dateColumn, options.finishStep)
  const [timeField, restoreText] = findColumn('time') ? ['time', restoreTime] : ['date', restoreDate]
  const timeTexts = await listTexts(timeField)
  const hasOwnZones =
    (timeTexts.length > 0 && timeTexts.every((text) => OWN_ZONE_PATTERN.test(restoreText(text).slice(-20)))) ||
    (await listTexts('timeZone')).length === records.length

  const rowOptions = {
    dateOrders: dateQuestion && options.dateOrder ? [options.dateOrder] : dateOrders,
    isDateOrderOpen: Boolean(dateQuestion && !options.dateOrder),
    timeZone: options.timeZone ?? suggestTimeZone(getHeader('time'), getHeader('date')),
    frequencyUnits: listFrequencyUnits(getHeader('frequencyMhz')),
    restoreDate,
    restoreTime,
    restoreBand: createBandRestorer((await listTexts('band')).map(restoreInteger)),
    restoreFrequency: createBandRestorer(await listTexts('frequencyMhz'))
  }

  const fields = []
  for (const column of columns) fields[column.index] = column.field
  const collectCells = createCellCollector(headers, fields)
  return {
    table: {
      columns,
      missingFields: REQUIRED_FIELDS.filter((field) => !findColumn(field)),
      timeZone: hasOwnZones ? null : rowOptions.timeZone,
      dateQuestion
    },
    readRecord: ({ cells }) => readGenericRow(collectCells(cells), rowOptions)
  }
}
