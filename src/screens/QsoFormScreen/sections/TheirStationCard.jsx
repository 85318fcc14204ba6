import { buildQso, LOCATION_FIELDS_BY_SIDE, pickFields } from '@yamabiko/core'
import { useDeferredValue, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual } from 'react-redux'

import { useStyles } from '../../../styles/useStyles.js'
import { Card, Text } from '../../../ui/index.js'
import { getDistanceLabel } from '../../components/qsoLabels.js'
import { useFormatters } from '../../hooks/useFormatters.js'
import { FormField } from '../fields/FormField.jsx'
import { useFormSelector } from '../hooks/formHooks.js'
import { LocationFields } from './LocationFields.jsx'

const LOCATION_FIELDS = Object.values(LOCATION_FIELDS_BY_SIDE).flatMap(Object.values)

function DistanceText() {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const locations = useDeferredValue(
    useFormSelector(({ form }) => pickFields(form.values, LOCATION_FIELDS), shallowEqual)
  )
  const label = useMemo(
    () => getDistanceLabel(buildQso({ ...locations, callsign: '' }), t, formatters),
    [locations, t, formatters]
  )
  return (
    label && (
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    )
  )
}

export function TheirStationCard() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  return (
    <Card title={t('common.fields.theirStation')} accessory={<DistanceText />} style={styles.card}>
      <FormField fieldName="name" label={t('common.fields.name')} autoCapitalize="words" autoComplete="off" />
      <LocationFields side="their" />
    </Card>
  )
}

const createStyles = ({ spacing }) => ({ card: { gap: spacing.sm, paddingTop: spacing.md } })
