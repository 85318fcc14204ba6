import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles/useStyles.js'
import { Button, Dialog, Notice, Text } from '../../ui/index.js'

/**
 * A dialog that edits one small record, with Cancel and Save. `deletion`
 * (`{ title, message, confirmLabel, onConfirm }`) adds a Delete button with its confirmation.
 * `errorMessage` reports a failed write.
 */
export function RecordDialog({ errorMessage, deletion, onSave, children, ...dialogProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const closeConfirmation = () => setIsConfirmingDeletion(false)

  function confirmDeletion() {
    closeConfirmation()
    deletion.onConfirm()
  }

  // The question reuses this Dialog. iOS ignores the dismissal of a Modal while one nested in it is still closing.
  if (isConfirmingDeletion && deletion) {
    return (
      <Dialog
        title={deletion.title}
        onDismiss={closeConfirmation}
        actions={
          <>
            <Button variant="text" label={t('common.cancel')} onPress={closeConfirmation} />
            <Button variant="destructive" label={deletion.confirmLabel} onPress={confirmDeletion} />
          </>
        }
      >
        <Text color="secondaryText">{deletion.message}</Text>
      </Dialog>
    )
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
    </Dialog>
  )
}

const createStyles = () => ({ deleteButton: { marginRight: 'auto' } })
