import { QSL_ROUTES } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { ChoiceChips, DateField } from '../../../ui/index.js'
import { FieldRow } from '../fields/FieldRow.jsx'
import { FormField } from '../fields/FormField.jsx'
import { useFieldState } from '../hooks/formHooks.js'

export function QslEditor() {
  const { t } = useTranslation()
  const [qslRoute, setQslRoute] = useFieldState('qslRoute')
  return (
    <>
      <ChoiceChips
        label={t('entry.editors.qsl')}
        options={QSL_ROUTES.map((value) => ({ value, label: t(`common.qslRoutes.${value}`) }))}
        value={qslRoute}
        onChange={setQslRoute}
      />
      <FieldRow widths={[172, 172]}>
        <FormField component={DateField} fieldName="qslSentDate" label={t('entry.fields.qslSentDate')} />
        <FormField component={DateField} fieldName="qslRcvdDate" label={t('entry.fields.qslRcvdDate')} />
      </FieldRow>
    </>
  )
}
