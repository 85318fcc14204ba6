import { splitTimestamp } from '@yamabiko/core'
import { createLogWriter, MAX_IMPORT_BYTES } from '@yamabiko/core/formats'

import { selectIsPremium } from '../entitlement/entitlementSlice.js'
import { StoreError } from '../errors.js'
import { listPresets } from '../presets/presetRepository.js'
import { createProgressReporter, TASK_PAGE_SIZE } from '../tasks.js'
import { createSnapshot, readSnapshotPage } from './exportRepository.js'

const FILE_PREFIX_BY_FORMAT = { csv: 'yamabiko-backup', hamlog: 'yamabiko-hamlog', adif: 'yamabiko' }

export const isPremiumFormat = (format) => format === 'adif'

function getFileStem({ format, timeZone }) {
  const { date, time } = splitTimestamp(new Date().toISOString(), timeZone)
  return `${FILE_PREFIX_BY_FORMAT[format]}-${date}-${time.replace(':', '')}`
}

/** Appends pages to a file. For a format with a row limit, it starts a new file before either import limit. */
function createFileSequence(files, writer, fileStem) {
  const maxByteCount = writer.maxRowsPerFile === Infinity ? Infinity : MAX_IMPORT_BYTES
  const fileNames = []
  let currentFile = null

  async function appendBytes(bytes, rowCount) {
    await files.appendExportFile(currentFile.name, bytes)
    currentFile.byteCount += bytes.length
    currentFile.rowCount += rowCount
  }

  async function startFile() {
    const suffix = fileNames.length === 0 ? '' : `-part${fileNames.length + 1}`
    currentFile = { name: `${fileStem}${suffix}.${writer.fileExtension}`, byteCount: 0, rowCount: 0 }
    fileNames.push(currentFile.name)
    await appendBytes(writer.writeHeader(), 0)
  }

  async function appendPage(qsos) {
    const bytes = writer.writePage(qsos)
    const fitsCurrentFile =
      currentFile !== null &&
      currentFile.rowCount + qsos.length <= writer.maxRowsPerFile &&
      currentFile.byteCount + bytes.length <= maxByteCount
    if (!fitsCurrentFile) await startFile()
    await appendBytes(bytes, qsos.length)
  }

  return { fileNames, appendPage }
}

/**
 * Writes the contacts that match `filter`, one page at a time, in place of the previous export's files.
 * Resolves to `{ format, qsoCount, fileNames, mimeType, warnings }`, which `files.shareExportFiles` takes.
 */
export const writeExport =
  (filter, task) =>
  async (_dispatch, getState, { database, files }) => {
    const { format } = filter
    if (isPremiumFormat(format) && !selectIsPremium(getState())) {
      throw new StoreError('premiumRequired', `Export in format ${format} requires an active subscription`)
    }
    const reportProgress = createProgressReporter(task)
    const writer = createLogWriter(format, { presets: await listPresets(database) })
    const { fileNames, appendPage } = createFileSequence(files, writer, getFileStem(filter))

    await files.deleteExportFiles()
    const qsoCount = await createSnapshot(database, filter)
    try {
      for (let offset = 0; offset < qsoCount; offset += TASK_PAGE_SIZE) {
        await appendPage(await readSnapshotPage(database, offset, TASK_PAGE_SIZE))
        await reportProgress(offset / qsoCount)
      }
    } catch (error) {
      // A partial file is of no use, and it may have filled the storage.
      await files.deleteExportFiles()
      throw error
    }
    return { format, qsoCount, fileNames, mimeType: writer.mimeType, warnings: writer.getWarnings() }
  }
