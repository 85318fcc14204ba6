import { parseTypedTime } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PickerField } from './PickerField.jsx'
import { TimePickerSheet } from './TimePickerSheet.jsx'

/** A time that is typed (`0932`, `9:32`) or chosen on a clock. `value` is the text; `parseTypedTime` reads it. */
export function TimeField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function selectTime(time) {
    setIsPickerOpen(false)
    onChangeText(time)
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
        <TimePickerSheet
          title={label}
          initialTime={parseTypedTime(value) ?? '00:00'}
          onConfirm={selectTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
