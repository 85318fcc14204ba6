import { parseTypedTime } from '@yamabiko/core'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Card, ChoiceChips, TimeField } from '../../ui/index.js'

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

/** Edits the `weekday` and `time` of the reminder `setting`. Each change is stored at once through `onChange`. */
export function ScheduleCard({ setting, onChange }) {
  const { t } = useTranslation()
  const [timeText, setTimeText] = useState(setting.time)
  const [isTyping, setIsTyping] = useState(false)
  const timeBeforeTypingRef = useRef(setting.time)
  const isTimeValid = parseTypedTime(timeText) !== null

  function startTyping() {
    setIsTyping(true)
    timeBeforeTypingRef.current = setting.time
  }

  // An invalid text can have a valid prefix (`250` in `2500`), which must not stay stored.
  function changeTime(text) {
    setTimeText(text)
    onChange({ time: parseTypedTime(text) ?? timeBeforeTypingRef.current })
  }

  function finishTyping() {
    setIsTyping(false)
    if (isTimeValid) setTimeText(setting.time)
  }

  return (
    <Card>
      <ChoiceChips
        label={t('reminder.weekday')}
        options={WEEKDAYS.map((value) => ({ value, label: t(`reminder.shortWeekdays.${value}`) }))}
        value={setting.weekday}
        onChange={(weekday) => onChange({ weekday })}
      />
      <TimeField
        selectTextOnFocus
        label={t('reminder.time')}
        value={timeText}
        hint={t('reminder.timeHint')}
        error={!isTyping && !isTimeValid && t('common.validation.time')}
        onFocus={startTyping}
        onChangeText={changeTime}
        onBlur={finishTyping}
      />
    </Card>
  )
}
