import { parseTypedTime } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TimePicker } from 'react-native-paper-dates'

import { useStyles } from '../styles/useStyles.js'
import { ActionBar } from './ActionBar.jsx'
import { BottomSheet } from './BottomSheet.jsx'
import { Button } from './Button.jsx'
import './registerPickerTranslations.js'

/** A 24-hour clock. `initialTime` and the argument of `onConfirm` are `HH:MM`. */
export function TimePickerSheet({ title, initialTime, onConfirm, onDismiss }) {
  const styles = useStyles(createStyles)
  const { t, i18n } = useTranslation()
  const [[hours, minutes], setTimeParts] = useState(initialTime.split(':').map(Number))
  const [focusedPart, setFocusedPart] = useState('hours')

  function handleChange(selection) {
    setTimeParts([selection.hours % 24, selection.minutes])
    if (selection.focused) setFocusedPart(selection.focused)
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <ActionBar>
          <Button label={t('common.done')} onPress={() => onConfirm(parseTypedTime(`${hours}:${minutes}`))} />
        </ActionBar>
      }
    >
      <View style={styles.clock}>
        <TimePicker
          use24HourClock
          inputType="picker"
          locale={i18n.language}
          hours={hours}
          minutes={minutes}
          focused={focusedPart}
          onFocusInput={setFocusedPart}
          onChange={handleChange}
        />
      </View>
    </BottomSheet>
  )
}

const createStyles = ({ spacing }) => ({
  clock: { flexShrink: 1, alignItems: 'center', paddingBottom: spacing.lg, overflow: 'hidden' }
})
