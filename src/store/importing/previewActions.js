import { checkFileSize, readLog } from '@yamabiko/core/formats'
import { Buffer } from 'buffer'

import { StoreError } from '../errors.js'
import { createProgressReporter, scaleProgress } from '../tasks.js'
import { planImport } from './planImport.js'

const PARSING_PROGRESS_SHARE = 0.85

/** Resolves to the bytes of the `file` that `files.pickFile` returned. Its `size` is null if the provider has none. */
export const readImportFile =
  (file, task) =>
  async (_dispatch, _getState, { files }) => {
    const reportProgress = createProgressReporter(task)
    checkFileSize(file.size ?? 0)
    const chunks = []
    let byteCount = 0
    await files.readFile(file, async (chunk) => {
      byteCount += chunk.length
      checkFileSize(byteCount)
      chunks.push(chunk)
      await reportProgress(file.size ? byteCount / file.size : 0)
    })
    // On iOS, a read error ends the stream as if the file had ended.
    if (byteCount < file.size) throw new StoreError('fileTruncated', `Read ${byteCount} of ${file.size} bytes`)
    return Buffer.concat(chunks)
  }

/**
 * Resolves to the result of `readLog(bytes, readOptions)` with the `plan` for its rows, and writes nothing.
 * Rejects with a LogRefusal if the file cannot be imported.
 */
export const previewImport =
  ({ bytes, readOptions }, task) =>
  async (_dispatch, _getState, { database }) => {
    const reportProgress = createProgressReporter(task)
    const onProgress = scaleProgress(reportProgress, 0, PARSING_PROGRESS_SHARE)
    const log = await readLog(bytes, { ...readOptions, onProgress })
    const plan = await planImport(database, log.rows, scaleProgress(reportProgress, PARSING_PROGRESS_SHARE, 1))
    return { ...log, plan }
  }
