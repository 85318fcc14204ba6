import { useTranslation } from 'react-i18next'

import { ConfirmDialog, Notice } from '../../ui/index.js'
import { getSyncErrorMessage } from './syncLabels.js'

/** A ConfirmDialog that runs the mutation `endpoint`, and stays open while it runs or to show its error. */
export function MutationDialog({ endpoint, argument, onSuccess, ...dialogProps }) {
  const { t } = useTranslation()
  const [startMutation, { isLoading, isSuccess, error }] = endpoint.useMutation()

  async function handleConfirm() {
    const result = await startMutation(argument)
    if (!result.error) onSuccess(result.data)
  }

  return (
    <ConfirmDialog {...dialogProps} isBusy={isLoading || isSuccess} onConfirm={handleConfirm}>
      {error && <Notice tone="error" message={getSyncErrorMessage(error, t)} />}
    </ConfirmDialog>
  )
}
