import { useTranslation } from 'react-i18next'

import { Button } from './Button.jsx'
import { Dialog } from './Dialog.jsx'
import { Text } from './Text.jsx'

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel
}) {
  const { t } = useTranslation()
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <Button variant={isDestructive ? 'destructive' : 'text'} label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <Text color="secondaryText">{message}</Text>
    </Dialog>
  )
}
