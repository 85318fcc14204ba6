import { createRecordBuilder } from '@yamabiko/core/formats'

import { storeApi } from '../apis/storeApi.js'
import { markQsosExported } from '../exporting/exportRepository.js'
import { listPresets, presetTable } from '../presets/presetRepository.js'
import { qsoTable } from '../qsos/qsoRepository.js'
import { createProgressReporter, processInPages, scaleProgress } from '../tasks.js'
import { isPlanCurrent, planImport } from './planImport.js'

/**
 * Makes the thunk creator `(argument, { signal, onProgress })` for `writeLog(transaction, argument, reportProgress)`.
 * It is one transaction, so a failure, a cancellation or a killed process leaves the log as it was.
 */
function createLogTask(writeLog) {
  return (argument, task) =>
    async (dispatch, _getState, { database }) => {
      const reportProgress = createProgressReporter(task)
      const result = await database.runTransaction((transaction) => writeLog(transaction, argument, reportProgress))
      dispatch(storeApi.util.invalidateTags(['Qso', 'Preset', 'ExportMark']))
      return result
    }
}

/** Writes `rows` with the settings in `report`, and returns the report extended by the new ids. */
async function insertRows(transaction, rows, report, reportProgress) {
  const { exportFormat, queueUnsentCards } = report
  const builder = createRecordBuilder({ presets: await listPresets(transaction), queueUnsentCards })
  const addedQsoIds = [...report.addedQsoIds]
  const addedPresetIds = [...report.addedPresetIds]
  await processInPages(rows, reportProgress, async (pageRows) => {
    const { qsos, presets } = builder.buildRecords(pageRows)
    const qsoIds = qsos.map((qso) => qso.id)
    await presetTable.writeRecords(transaction, presets)
    await qsoTable.writeRecords(transaction, qsos)
    if (exportFormat) await markQsosExported(transaction, exportFormat, qsoIds)
    addedQsoIds.push(...qsoIds)
    addedPresetIds.push(...presets.map((preset) => preset.id))
  })
  return { ...report, addedQsoIds, addedPresetIds }
}

/** Imports the result of `previewImport`. Resolves to the report: `addedQsoIds`, `skippedRows` and `failures`. */
export const importLog = createLogTask(async (transaction, { preview, queueUnsentCards }, reportProgress) => {
  const { exportFormat, failures } = preview
  const { newRows, skippedRows } = (await isPlanCurrent(transaction, preview.plan))
    ? preview.plan
    : await planImport(transaction, preview.rows, scaleProgress(reportProgress, 0, 0))

  if (exportFormat) {
    // The file's program has these contacts too. A match in another mode may be a different contact.
    const matchedRows = skippedRows.filter(
      ({ matchedId, matchedMode, row }) => matchedId && matchedMode === row.qso.mode
    )
    await markQsosExported(
      transaction,
      exportFormat,
      matchedRows.map(({ matchedId }) => matchedId)
    )
  }
  const report = { exportFormat, queueUnsentCards, skippedRows, failures, addedQsoIds: [], addedPresetIds: [] }
  return insertRows(transaction, newRows, report, reportProgress)
})

/** Adds the skipped rows of `report` whose mode differs from their match. Resolves to the updated report. */
export const addRowsWithDifferentMode = createLogTask((transaction, report, reportProgress) => {
  const rows = report.skippedRows.filter(({ hasDifferentMode }) => hasDifferentMode).map(({ row }) => row)
  const skippedRows = report.skippedRows.filter(({ hasDifferentMode }) => !hasDifferentMode)
  return insertRows(transaction, rows, { ...report, skippedRows }, reportProgress)
})

async function deleteUnusedPresets(transaction, presetIds) {
  if (presetIds.length === 0) return
  const unusedPresets = await transaction.query(
    `SELECT value AS id FROM json_each(?)
    EXCEPT SELECT radioPresetId FROM qsos NOT INDEXED WHERE deleted = 0
    EXCEPT SELECT antennaPresetId FROM qsos NOT INDEXED WHERE deleted = 0`,
    [JSON.stringify(presetIds)]
  )
  await presetTable.setDeleted(
    transaction,
    unusedPresets.map((preset) => preset.id),
    true
  )
}

/** Deletes what `report` added and resolves to the contact count. Tombstones remain, as the records may have synced. */
export const undoImport = createLogTask(async (transaction, report, reportProgress) => {
  await processInPages(report.addedQsoIds, reportProgress, (ids) => qsoTable.setDeleted(transaction, ids, true))
  await deleteUnusedPresets(transaction, report.addedPresetIds)
  return report.addedQsoIds.length
})
