import { useTranslation } from 'react-i18next'

import { Button, Dialog, Notice, Text } from '../../ui/index.js'
import { getSyncErrorMessage } from './syncLabels.js'

/** Asks before running the mutation `endpoint`, and stays open while it runs or to show its error. */
export function MutationDialog({
  endpoint,
  argument,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onSuccess,
  onCancel
}) {
  const { t } = useTranslation()
  const [startMutation, { isLoading, isSuccess, error }] = endpoint.useMutation()
  const isBusy = isLoading || isSuccess

  async function handleConfirm() {
    const result = await startMutation(argument)
    if (!result.error) onSuccess(result.data)
  }

  return (
    <Dialog
      title={title}
      onDismiss={() => !isBusy && onCancel()}
      actions={
        <>
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} isDisabled={isBusy} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'destructive' : 'text'}
            label={confirmLabel}
            isLoading={isBusy}
            onPress={handleConfirm}
          />
        </>
      }
    >
      <Text color="secondaryText">{message}</Text>
      {error && <Notice tone="error" message={getSyncErrorMessage(error, t)} />}
    </Dialog>
  )
}
