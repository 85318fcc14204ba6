import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../i18n/createFormatters.js'
import { GroupHeader, QueryView } from '../../ui/index.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { groupRowsByDay } from './groupRowsByDay.js'
import { QsoRow } from './QsoRow.jsx'

// By default FlashList holds the first visible row in position, which would hide a new contact above it.
const VISIBLE_CONTENT_POSITION = { disabled: true }

/**
 * Contacts under day headers; a row opens its detail screen. `query` is an infinite query over `selectQsoPage`,
 * and `emptyState` shows when it has no rows. `ref` and any other prop go to the FlashList.
 */
export function QsoList({ query, emptyState, ...listProps }) {
  const navigation = useNavigation()
  const { getDate } = useFormatters()
  const pages = query.data?.pages
  const { items, dayIndexes } = useMemo(() => groupRowsByDay(pages ?? [], getDate), [pages, getDate])

  const openQso = useCallback((qsoId) => navigation.navigate('QsoDetail', { qsoId }), [navigation])
  const renderItem = useCallback(
    ({ item }) => (item.type === 'day' ? <DayHeader day={item} /> : <QsoRow qso={item.qso} onPress={openQso} />),
    [openQso]
  )

  function fetchNextPage() {
    if (query.hasNextPage) query.fetchNextPage()
  }

  function renderList() {
    if (items.length === 0) return emptyState
    return (
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        stickyHeaderIndices={dayIndexes}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={fetchNextPage}
        onEndReachedThreshold={2}
        {...listProps}
      />
    )
  }

  return <QueryView query={query}>{renderList}</QueryView>
}

function DayHeader({ day }) {
  const { t } = useTranslation()
  const { formatWeekdayDate, getToday, timeZone } = useFormatters()
  const title = joinSummary([
    day.date === getToday() && t('common.today'),
    `${formatWeekdayDate(day.date)} ${timeZone}`
  ])
  return <GroupHeader title={title} detail={t('common.contactCount', { count: day.qsoCount })} />
}
