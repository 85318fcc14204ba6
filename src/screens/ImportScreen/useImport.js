import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { serializeError } from '../../store/errors.js'
import { addRowsWithDifferentMode, importLog, undoImport } from '../../store/importing/importActions.js'
import { previewImport, readImportFile } from '../../store/importing/previewActions.js'
import { useSnackbar } from '../../ui/index.js'
import { useServices } from '../hooks/useServices.js'
import { useTask } from '../hooks/useTask.js'

const INITIAL_STATE = { file: null, bytes: null, readOptions: {}, readError: null, preview: null, report: null }

/** The state of an import as it moves from the `file` through its `preview` (or `readError`) to the `report`. */
export function useImport() {
  const { t } = useTranslation()
  const { files } = useServices()
  const showSnackbar = useSnackbar()
  const { progress, runTask, cancelTask } = useTask()
  const [state, setState] = useState(INITIAL_STATE)

  /** Resolves to false if the user cancels, which leaves the state as it was. */
  async function showPreview({ file, bytes, readOptions }, taskOptions) {
    const { result: preview, error } = await runTask('checking', previewImport, { bytes, readOptions }, taskOptions)
    if (preview || error) setState({ file, bytes, readOptions, preview, readError: error, report: null })
    return Boolean(preview || error)
  }

  async function chooseFile() {
    const file = await files.pickFile().catch(() => showSnackbar({ message: t('importing.pickerFailed') }))
    if (!file) return
    const { result: bytes, error } = await runTask('reading', readImportFile, file)
    if (error) setState({ ...INITIAL_STATE, file, readError: error })
    if (bytes) await showPreview({ file, bytes, readOptions: {} })
  }

  /** Resolves to the task's result. A failure or a cancellation shows in the snackbar. */
  async function changeLog(taskName, createThunk, argument) {
    showSnackbar(null)
    const { result, error, isCancelled } = await runTask(taskName, createThunk, argument)
    const isStorageFull = error && serializeError(error).code === 'storageFull'
    if (error) showSnackbar({ message: t(isStorageFull ? 'importing.storageFull' : 'importing.writeFailed') })
    if (isCancelled) showSnackbar({ message: t('importing.cancelled') })
    return result
  }

  async function addRows(createThunk, argument) {
    const report = await changeLog('importing', createThunk, argument)
    if (report) setState({ ...state, preview: null, report })
  }

  async function removeAddedRows() {
    const removedCount = await changeLog('undoing', undoImport, state.report)
    if (!removedCount) return
    showSnackbar({ message: t('importing.report.undone', { count: removedCount }) })
    if (!(await showPreview(state))) setState(INITIAL_STATE)
  }

  return {
    ...state,
    progress,
    cancelTask,
    chooseFile,
    changeReadOptions: (changes) =>
      showPreview({ ...state, readOptions: { ...state.readOptions, ...changes } }, { isProgressDeferred: true }),
    confirmImport: (queueUnsentCards) => addRows(importLog, { preview: state.preview, queueUnsentCards }),
    addSkippedRows: () => addRows(addRowsWithDifferentMode, state.report),
    removeAddedRows
  }
}
