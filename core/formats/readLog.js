import { Buffer } from 'buffer'
import iconv from 'iconv-lite'

import { createAdifTokenizer } from './adif/createAdifTokenizer.js'
import { readAdifRecord } from './adif/readAdifRecord.js'
import { createBackupReader, isBackupHeader } from './backup/createBackupReader.js'
import { createCsvTokenizer } from './csv/createCsvTokenizer.js'
import { detectLayout } from './detectLayout.js'
import { detectEncoding } from './encodings.js'
import { LogRefusal, RowFailure } from './errors.js'
import { createGenericReader } from './generic/createGenericReader.js'
import { readHamlogRecord } from './hamlog/readHamlogRecord.js'
import { checkFileSize, checkRowCount, checkRowSize, checkSourceLength } from './limits.js'
import { createZlogReader } from './zlog/createZlogReader.js'

export const IMPORT_FORMATS = ['hamlog-csv', 'zlog-csv', 'generic-csv', 'adif']

// One step decodes this many bytes, or converts rows of this many characters.
export const STEP_SIZE = 32 * 1024
const MAX_ROWS_PER_STEP = 200
const TOKENIZING_PROGRESS_SHARE = 0.4

// The signatures of ZIP (.xlsx, .ods, .numbers) and of the compound file format (.xls).
const SPREADSHEET_SIGNATURES = ['504b0304', 'd0cf11e0']

function checkNotSpreadsheet(buffer) {
  if (SPREADSHEET_SIGNATURES.includes(buffer.toString('hex', 0, 4))) {
    throw new LogRefusal('spreadsheetFile', 'The file is a spreadsheet or an archive. Save the log as CSV.')
  }
}

function createNoContactsRefusal() {
  return new LogRefusal('noContacts', 'The file is empty or has no rows below its header.')
}

function createLayoutRefusal(headText, options) {
  if (headText.trim() === '') return createNoContactsRefusal()
  if (options.format || options.encoding) {
    const choices = [options.format, options.encoding].filter(Boolean).join(' in ')
    return new LogRefusal('formatMismatch', `The file cannot be read as ${choices}.`)
  }
  return new LogRefusal('notALog', 'The file is neither ADIF nor a CSV table with callsigns and dates.')
}

/** Fixed-width exports pad text with U+0000, which neither database can store, and DOS ends a file with U+001A. */
function replacePadding(text) {
  return text.includes('\0') || text.includes('\x1a') ? text.replaceAll('\0', ' ').replaceAll('\x1a', ' ') : text
}

/**
 * Detects the `layout` of the file. `tokenizeInSteps` decodes it and passes `onRecords` the records of each step,
 * each with its `line` and `sourceLength`.
 */
function openLog(buffer, encoding, options) {
  const decoder = iconv.getDecoder(encoding)
  const decodeStep = (offset) => replacePadding(decoder.write(buffer.slice(offset, offset + STEP_SIZE)))

  const headText = decodeStep(0)
  const layout = detectLayout(headText, options.format)
  if (!layout) throw createLayoutRefusal(headText, options)

  async function tokenizeInSteps(onRecords, reportProgress) {
    const tokenizer = layout.format === 'adif' ? createAdifTokenizer(encoding) : createCsvTokenizer(layout)
    let recordCount = 0
    for (let offset = 0; offset < buffer.length; offset += STEP_SIZE) {
      await reportProgress(offset / buffer.length)
      const text = offset === 0 ? headText : decodeStep(offset)
      if (offset + STEP_SIZE < buffer.length) tokenizer.writeText(text)
      else tokenizer.writeLastText(text + (decoder.end() ?? ''))
      recordCount += tokenizer.records.length
      checkRowCount(recordCount)
      onRecords(tokenizer.records.splice(0))
    }
    if (recordCount === 0) throw createNoContactsRefusal()
  }

  return { layout, tokenizeInSteps }
}

function convertRecord(record, readRecord, { rows, failures }) {
  try {
    checkSourceLength(record.sourceLength)
    const { qso, radioName = null, antennaName = null, identity = null } = readRecord(record)
    const row = { line: record.line, qso, radioName, antennaName, identity }
    checkRowSize(row, record.sourceLength)
    rows.push(row)
  } catch (error) {
    if (!(error instanceof RowFailure)) throw error
    failures.push({ line: record.line, reason: error.reason, value: error.value })
  }
}

/** ADIF records are large, so each is converted as soon as it is complete instead of being kept. */
async function readAdifLog({ tokenizeInSteps }, reportProgress) {
  const result = { exportFormat: 'adif', table: null, rows: [], failures: [] }
  await tokenizeInSteps((records) => {
    for (const record of records) convertRecord(record, readAdifRecord, result)
  }, reportProgress)
  return result
}

function createCsvReader({ format, headers }, records, options) {
  if (format === 'hamlog-csv') return { readRecord: readHamlogRecord, exportFormat: 'hamlog' }
  if (format === 'zlog-csv') return createZlogReader(headers)
  return isBackupHeader(headers) ? createBackupReader(headers) : createGenericReader(headers, records, options)
}

/** All rows are split before any is converted, because a late row can decide how a column is read. */
async function readCsvLog({ layout, tokenizeInSteps }, reportProgress, options) {
  const records = []
  await tokenizeInSteps(
    (stepRecords) => stepRecords.forEach((record) => records.push(record)),
    (fraction) => reportProgress(TOKENIZING_PROGRESS_SHARE * fraction)
  )
  const finishStep = () => reportProgress(TOKENIZING_PROGRESS_SHARE)
  const reader = await createCsvReader(layout, records, { ...options, finishStep })

  const result = { exportFormat: reader.exportFormat ?? null, table: reader.table ?? null, rows: [], failures: [] }
  let stepLength = 0
  for (let index = 0; index < records.length; index++) {
    if (stepLength >= STEP_SIZE || index % MAX_ROWS_PER_STEP === 0) {
      await reportProgress(TOKENIZING_PROGRESS_SHARE + ((1 - TOKENIZING_PROGRESS_SHARE) * index) / records.length)
      stepLength = 0
    }
    stepLength += records[index].sourceLength
    convertRecord(records[index], reader.readRecord, result)
  }
  return result
}

/**
 * Reads the log file in the Uint8Array `bytes`. Returns `{ format, encoding, exportFormat, table, rows, failures }`,
 * or throws a `LogRefusal`. See docs/file-formats.md.
 *
 * `options.format` and `options.encoding` override detection. `timeZone`, `dateOrder` and `columnFields` answer what
 * `table` reports for a generic CSV. `onProgress(fraction)` is awaited between short steps; it may throw to cancel.
 */
export async function readLog(bytes, options = {}) {
  const reportProgress = (fraction) => options.onProgress?.(fraction)
  checkFileSize(bytes.length)
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  checkNotSpreadsheet(buffer)

  const encoding = options.encoding ?? (await detectEncoding(bytes, () => reportProgress(0)))
  const log = openLog(buffer, encoding, options)
  const readRows = log.layout.format === 'adif' ? readAdifLog : readCsvLog
  const result = await readRows(log, reportProgress, options)
  await reportProgress(1)
  return { format: log.layout.format, encoding, ...result }
}
