import { MAX_RECORD_BYTES } from '../records.js'
import { countBytes } from './byteWidths.js'
import { LogRefusal, RowFailure } from './errors.js'

export const MAX_IMPORT_ROWS = 20_000
const MAX_FILE_MEGABYTES = 50
export const MAX_IMPORT_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024

/** No longer source text fits in a record, even if every character is a doubled CSV quote. */
export const MAX_SOURCE_LENGTH = 2 * MAX_RECORD_BYTES

// Leaves room for the id, the timestamps, preset ids and later QSL dates.
const MAX_ROW_BYTES = MAX_RECORD_BYTES - 1024

// Normalization expands a character to at most 33 bytes, so shorter source text always fits.
const SAFE_SOURCE_LENGTH = 1500

export function checkFileSize(byteCount) {
  if (byteCount <= MAX_IMPORT_BYTES) return
  throw new LogRefusal(
    'fileTooLarge',
    `The file has ${byteCount} bytes; the limit is ${MAX_FILE_MEGABYTES} MB. Export by date range; overlaps are skipped.`,
    { maxMegabytes: MAX_FILE_MEGABYTES }
  )
}

export function checkRowCount(rowCount) {
  if (rowCount <= MAX_IMPORT_ROWS) return
  throw new LogRefusal(
    'tooManyRows',
    `The file has more than ${MAX_IMPORT_ROWS} rows. Export by date range; overlaps are skipped.`,
    { maxRowCount: MAX_IMPORT_ROWS }
  )
}

export function checkSourceLength(sourceLength) {
  if (sourceLength > MAX_SOURCE_LENGTH) throw new RowFailure('recordTooLarge')
}

/** Fails a row that sync would reject for its size. `sourceLength` is its character count in the file. */
export function checkRowSize({ qso, radioName, antennaName }, sourceLength) {
  if (sourceLength <= SAFE_SOURCE_LENGTH) return
  const json = JSON.stringify([qso, radioName, antennaName])
  // A UTF-16 code unit takes at most 3 bytes.
  if (json.length * 3 > MAX_ROW_BYTES && countBytes(json, 'utf-8') > MAX_ROW_BYTES) {
    throw new RowFailure('recordTooLarge')
  }
}
