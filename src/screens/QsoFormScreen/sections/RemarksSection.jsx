import { useTranslation } from 'react-i18next'

import { FormField } from '../fields/FormField.jsx'
import { useFieldValue } from '../hooks/formHooks.js'
import { FoldingSection } from './FoldingSection.jsx'

export function RemarksSection() {
  const { t } = useTranslation()
  const remarks = useFieldValue('remarks')
  return (
    <FoldingSection sectionName="remarks" summary={remarks.trim()}>
      <FormField multiline fieldName="remarks" label={t('common.fields.remarks')} />
    </FoldingSection>
  )
}
