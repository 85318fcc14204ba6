import { parseTypedDateRange } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { QSL_FILTERS } from '../../store/qsos/qsoPages.js'
import { ActionBar, BottomSheet, Button, ButtonRow, ChoiceChips, ScrollContent } from '../../ui/index.js'
import { DateRangeFields } from '../components/DateRangeFields.jsx'

export const EMPTY_FILTERS = { fromDate: null, toDate: null, qslFilter: null }

export function FilterSheet({ filters, onChange, onDismiss }) {
  const { t } = useTranslation()
  const [dateTexts, setDateTexts] = useState({ fromDate: filters.fromDate ?? '', toDate: filters.toDate ?? '' })
  const [qslFilter, setQslFilter] = useState(filters.qslFilter)
  const [isValidated, setIsValidated] = useState(false)

  function applyFilters(nextFilters) {
    onChange(nextFilters)
    onDismiss()
  }

  function handleApply() {
    setIsValidated(true)
    const { range } = parseTypedDateRange(dateTexts)
    if (range) applyFilters({ ...range, qslFilter })
  }

  return (
    <BottomSheet
      title={t('log.filters.title')}
      onDismiss={onDismiss}
      footer={
        <ActionBar>
          <ButtonRow>
            <Button variant="outlined" label={t('log.filters.reset')} onPress={() => applyFilters(EMPTY_FILTERS)} />
            <Button label={t('log.filters.apply')} onPress={handleApply} />
          </ButtonRow>
        </ActionBar>
      }
    >
      <ScrollContent>
        <DateRangeFields texts={dateTexts} isValidated={isValidated} onChange={setDateTexts} />
        <ChoiceChips
          label={t('log.filters.qsl')}
          options={[null, ...QSL_FILTERS].map((value) => ({
            value,
            label: t(`log.filters.qslStates.${value ?? 'any'}`)
          }))}
          value={qslFilter}
          onChange={setQslFilter}
        />
      </ScrollContent>
    </BottomSheet>
  )
}
