import { useTranslation } from 'react-i18next'

import { Button } from './Button.jsx'
import { Dialog } from './Dialog.jsx'
import { Text } from './Text.jsx'

/** `children` follow the `message`. While `isBusy`, neither button works and the dialog cannot be dismissed. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children
}) {
  const { t } = useTranslation()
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
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text color="secondaryText">{message}</Text>
      {children}
    </Dialog>
  )
}
