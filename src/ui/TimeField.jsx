import { parseTypedTime } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TimePickerModal } from 'react-native-paper-dates'

import { PickerField } from './PickerField.jsx'
import './registerPickerTranslations.js'

/** A time that is typed (`0932`, `9:32`) or chosen on a clock. `value` is the text; `parseTypedTime` reads it. */
export function TimeField({ label, value, onChangeText, ...fieldProps }) {
  const { t, i18n } = useTranslation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [hours, minutes] = (parseTypedTime(value) ?? '00:00').split(':').map(Number)

  function selectTime(selection) {
    setIsPickerOpen(false)
    onChangeText(parseTypedTime(`${selection.hours % 24}:${selection.minutes}`))
  }

  return (
    <>
      <PickerField
        label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder="HH:MM"
        maxLength={5}
        pickerButton={{
          icon: 'clock-outline',
          label: t('common.openClock', { label }),
          onPress: () => setIsPickerOpen(true)
        }}
        {...fieldProps}
      />
      {isPickerOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={i18n.language}
          label={label}
          hours={hours}
          minutes={minutes}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          onConfirm={selectTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
