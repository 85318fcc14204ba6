import { normalizeCallsign } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../../i18n/createFormatters.js'
import { fillFields } from '../../../store/entry/formStore.js'
import { ASCII_INPUT_PROPS } from '../../../ui/index.js'
import { FillFromLocation } from '../../components/location/FillFromLocation.jsx'
import { FieldRow } from '../fields/FieldRow.jsx'
import { DECIMAL_INPUT_PROPS, FormField } from '../fields/FormField.jsx'
import { useFieldValue, useFormDispatch, useFormSelector } from '../hooks/formHooks.js'
import { FoldingSection } from './FoldingSection.jsx'
import { LocationFields } from './LocationFields.jsx'

function selectSummary({ form }) {
  const { myCallsign, myQth, myAreaCode, myGrid, myAltitudeM, weather } = form.values
  const location = myQth || myAreaCode || myGrid
  return joinSummary([normalizeCallsign(myCallsign), location, myAltitudeM && `${myAltitudeM} m`, weather])
}

export function MyStationSection() {
  const { t } = useTranslation()
  const dispatch = useFormDispatch()
  const summary = useFormSelector(selectSummary)
  const myQth = useFieldValue('myQth')
  return (
    <FoldingSection sectionName="myStation" summary={summary}>
      <FillFromLocation qth={myQth} onFill={(qsoFields) => dispatch(fillFields(qsoFields))} />
      <FormField
        {...ASCII_INPUT_PROPS}
        fieldName="myCallsign"
        label={t('common.fields.myCallsign')}
        textVariant="mono"
      />
      <LocationFields side="my" />
      <FieldRow widths={[152, 100]}>
        <FormField fieldName="weather" label={t('common.fields.weather')} autoComplete="off" />
        <FormField {...DECIMAL_INPUT_PROPS} fieldName="myAltitudeM" label={t('entry.fields.myAltitudeM')} />
      </FieldRow>
    </FoldingSection>
  )
}
