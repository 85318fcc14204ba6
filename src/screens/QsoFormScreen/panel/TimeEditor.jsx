import { getFormTimestamp, hasTypedDate, MINUTE_MS, splitTimestamp } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles.js'
import { Chip, DateField, Text, TimeField } from '../../../ui/index.js'
import { FieldRow } from '../fields/FieldRow.jsx'
import { FormField } from '../fields/FormField.jsx'
import { useEditedQso, useFieldState, useFormSelector } from '../hooks/formHooks.js'
import { useClock } from '../../hooks/useClock.js'

// The operator's own clock may be this far ahead of the phone's.
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS

function selectNoteKey({ form }, nowMs) {
  if (Date.parse(getFormTimestamp(form, nowMs)) > nowMs + CLOCK_TOLERANCE_MS) return 'future'
  if (form.editedQso) return null
  if (hasTypedDate(form)) return 'dateStays'
  return form.values.time === '' ? 'followsClock' : 'fixed'
}

export function TimeEditor() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const nowMs = useClock()
  const isNew = !useEditedQso()
  const timeZone = useFormSelector((state) => state.form.timeZone)
  const noteKey = useFormSelector((state) => selectNoteKey(state, nowMs))
  const [date, setDate] = useFieldState('date')
  const [time, setTime] = useFieldState('time')
  const hasCallsign = useFormSelector((state) => state.form.values.callsign !== '')
  const clock = splitTimestamp(new Date(nowMs).toISOString(), timeZone)

  function followClock() {
    setDate('')
    setTime('')
  }

  return (
    <>
      <FieldRow widths={[168, 120]}>
        <FormField
          component={DateField}
          fieldName="date"
          label={t('entry.fields.date', { timeZone })}
          returnFieldName="time"
          {...(isNew && { placeholder: clock.date })}
        />
        <FormField
          selectTextOnFocus
          component={TimeField}
          fieldName="time"
          label={t('entry.fields.time')}
          returnFieldName={hasCallsign ? null : 'callsign'}
          {...(isNew && { placeholder: clock.time })}
        />
      </FieldRow>
      {noteKey && (
        <View style={styles.noteRow}>
          <Text variant="caption" color={noteKey === 'future' ? 'warning' : 'secondaryText'} style={styles.note}>
            {t(`entry.time.${noteKey}`, { timeZone })}
          </Text>
          {isNew && (date !== '' || time !== '') && (
            <Chip icon="clock-outline" iconColor="tertiary" label={t('entry.time.useClock')} onPress={followClock} />
          )}
        </View>
      )}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  noteRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  note: { flex: 1, paddingLeft: spacing.xs }
})
