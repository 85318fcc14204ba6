import { useTranslation } from 'react-i18next'

import { FormLayout } from './FormLayout.jsx'
import { useFormExit } from './hooks/useFormExit.js'
import { useSaveForm } from './hooks/useSaveForm.jsx'

export function EditQsoForm() {
  const { t } = useTranslation()
  const { saveForm, errorMessage, duplicateDialog } = useSaveForm()
  const { saveAndClose, discardDialog } = useFormExit(saveForm)
  return (
    <>
      <FormLayout title={t('entry.editTitle')} errorMessage={errorMessage} onSave={saveAndClose} />
      {duplicateDialog}
      {discardDialog}
    </>
  )
}
