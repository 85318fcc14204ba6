import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { serializeError } from '../../store/errors.js'
import { exportApi } from '../../store/exporting/exportApi.js'
import { writeExport } from '../../store/exporting/writeExport.js'
import { useSnackbar } from '../../ui/index.js'
import { useServices } from '../hooks/useServices.js'
import { useTask } from '../hooks/useTask.js'
import { useWrite } from '../hooks/useWrite.js'

const INITIAL_STATE = { step: 'choosing', output: null }

/**
 * Writes and shares an export. `output` is the result of `writeExport`. After `choosing`, `step` is `reviewing` if
 * there are warnings, then `done` if the share sheet reports completion, and `unconfirmed` if it does not.
 */
export function useExport() {
  const { t } = useTranslation()
  const { files } = useServices()
  const showSnackbar = useSnackbar()
  const { progress, runTask, cancelTask } = useTask()
  const [writeMarks] = useWrite(exportApi.endpoints.markExported)
  const [state, setState] = useState(INITIAL_STATE)
  const isSharingRef = useRef(false)

  async function markExported(output) {
    const { isSaved } = await writeMarks(output.format)
    setState({ step: isSaved ? 'done' : 'unconfirmed', output })
  }

  async function shareOutput(output) {
    if (isSharingRef.current) return
    isSharingRef.current = true
    const isCompleted = await files
      .shareExportFiles(output)
      .catch(() => showSnackbar({ message: t('exporting.shareFailed') }))
    if (isCompleted) await markExported(output)
    else if (state.step !== 'done') setState({ step: 'unconfirmed', output })
    isSharingRef.current = false
  }

  async function startExport(filter) {
    if (isSharingRef.current) return
    Keyboard.dismiss()
    showSnackbar(null)
    const { result: output, error } = await runTask('writing', writeExport, filter)
    if (error) {
      const isStorageFull = serializeError(error).code === 'storageFull'
      showSnackbar({ message: t(isStorageFull ? 'exporting.storageFull' : 'exporting.writeFailed') })
    }
    if (!output || output.qsoCount === 0) return
    if (output.warnings.length > 0) setState({ step: 'reviewing', output })
    else await shareOutput(output)
  }

  return {
    ...state,
    progress,
    cancelTask,
    startExport,
    shareFiles: () => shareOutput(state.output),
    confirmShare: () => markExported(state.output),
    discardOutput: () => setState(INITIAL_STATE)
  }
}
