import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, ConfirmDialog } from '../../ui/index.js'

/** Asks first, because this button appears where Import was, and a double tap would reach it. */
export function UndoButton({ qsoCount, onUndo }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmUndo() {
    setIsConfirming(false)
    onUndo()
  }

  return (
    <>
      <Button variant="outlined" label={t('common.undo')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('importing.report.undoQuestion')}
          message={t('importing.report.undoMessage', { count: qsoCount })}
          confirmLabel={t('importing.report.undoConfirm')}
          onConfirm={confirmUndo}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
