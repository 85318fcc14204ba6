import { TIME_ZONES } from '@yamabiko/core'
import { useTranslation } from 'react-i18next'

import { Card, ChoiceChips, Pill } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'

/** Asks what a generic CSV leaves open: the order of day and month, and the time zone. */
export function DateOptionsCard({ table: { dateQuestion, timeZone }, readOptions: { dateOrder }, onChangeOptions }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  if (!dateQuestion && !timeZone) return null
  return (
    <Card
      title={dateQuestion && t('importing.dates.title')}
      accessory={!dateOrder && <Pill tone="warning" label={t('importing.dates.answerNeeded')} />}
    >
      {dateQuestion && (
        <ChoiceChips
          label={t('importing.dates.question', { line: dateQuestion.line, value: dateQuestion.value })}
          options={dateQuestion.choices.map((choice) => ({ value: choice.dateOrder, label: formatDate(choice.date) }))}
          value={dateOrder}
          onChange={(value) => onChangeOptions({ dateOrder: value })}
        />
      )}
      {timeZone && (
        <ChoiceChips
          label={t('importing.dates.timeZone')}
          options={TIME_ZONES.map((value) => ({ value, label: value }))}
          value={timeZone}
          onChange={(value) => onChangeOptions({ timeZone: value })}
        />
      )}
    </Card>
  )
}
