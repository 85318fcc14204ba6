import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles/useStyles.js'
import { Button, ConfirmDialog, Dialog, Notice } from '../../ui/index.js'

/**
 * A dialog that edits one small record, with Cancel and Save. `deletion`
 * (`{ title, message, confirmLabel, onConfirm }`) adds a Delete button with its confirmation.
 * `errorMessage` reports a failed write.
 */
export function RecordDialog({ errorMessage, deletion, onSave, children, ...dialogProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  function confirmDeletion() {
    setIsConfirmingDeletion(false)
    deletion.onConfirm()
  }

  return (
    <Dialog
      {...dialogProps}
      actions={
        <>
          {deletion && (
            <Button
              variant="destructive"
              label={t('common.delete')}
              style={styles.deleteButton}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
          <Button variant="text" label={t('common.cancel')} onPress={dialogProps.onDismiss} />
          <Button label={t('common.save')} onPress={onSave} />
        </>
      }
    >
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {children}
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title={deletion.title}
          message={deletion.message}
          confirmLabel={deletion.confirmLabel}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Dialog>
  )
}

const createStyles = () => ({ deleteButton: { marginRight: 'auto' } })
