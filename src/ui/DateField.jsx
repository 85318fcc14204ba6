import { getLocalDate, parseTypedDate } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Calendar } from 'react-native-paper-dates'

import { useStyles } from '../styles/useStyles.js'
import { BottomSheet } from './BottomSheet.jsx'
import { PickerField } from './PickerField.jsx'
import './registerPickerTranslations.js'

// ADIF's earliest date is in 1930.
const FIRST_YEAR = 1930

/** A date that is typed or chosen from a calendar. `value` is the text; `parseTypedDate` reads it. */
export function DateField({ label, value, onChangeText, ...fieldProps }) {
  const styles = useStyles(createStyles)
  const { t, i18n } = useTranslation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const date = parseTypedDate(value)

  function selectDate(selection) {
    setIsPickerOpen(false)
    onChangeText(getLocalDate(selection.date))
  }

  return (
    <>
      <PickerField
        label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder="YYYY-MM-DD"
        maxLength={11}
        pickerButton={{
          icon: 'calendar',
          label: t('common.openCalendar', { label }),
          onPress: () => setIsPickerOpen(true)
        }}
        {...fieldProps}
      />
      {isPickerOpen && (
        <BottomSheet title={label} onDismiss={() => setIsPickerOpen(false)}>
          <View style={styles.calendar}>
            <Calendar
              locale={i18n.language}
              mode="single"
              startYear={FIRST_YEAR}
              endYear={new Date().getFullYear() + 1}
              date={date ? new Date(`${date}T12:00:00`) : undefined}
              onChange={selectDate}
            />
          </View>
        </BottomSheet>
      )}
    </>
  )
}

const createStyles = ({ colors }) => ({
  calendar: { height: 420, flexShrink: 1, backgroundColor: colors.surfaceRaised }
})
