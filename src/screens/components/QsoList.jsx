import { useNavigation } from '@react-navigation/native'
import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { joinSummary } from '../../i18n/createFormatters.js'
import { GroupHeader } from '../../ui/index.js'
import { useClock } from '../hooks/useClock.js'
import { useFormatters } from '../hooks/useFormatters.js'
import { groupRowsByDay } from './groupRowsByDay.js'
import { PagedList } from './PagedList.jsx'
import { QsoRow } from './QsoRow.jsx'

/**
 * Contacts under day headers; a row opens its detail screen. `query` is an infinite query over `selectQsoPage`,
 * and `emptyState` shows when it has no rows. `ref` and any other prop go to the FlashList.
 */
export function QsoList({ query, ...listProps }) {
  const navigation = useNavigation()
  const { getDate } = useFormatters()
  const today = getDate(new Date(useClock()).toISOString())
  const pages = query.data?.pages
  const { items, dayIndexes } = useMemo(() => groupRowsByDay(pages ?? [], getDate), [pages, getDate])

  const openQso = useCallback((qsoId) => navigation.navigate('QsoDetail', { qsoId }), [navigation])
  const renderItem = useCallback(
    ({ item }) =>
      item.type === 'day' ? <DayHeader day={item} today={today} /> : <QsoRow qso={item.qso} onPress={openQso} />,
    [openQso, today]
  )

  return (
    <PagedList query={query} items={items} renderItem={renderItem} stickyHeaderIndices={dayIndexes} {...listProps} />
  )
}

function DayHeader({ day, today }) {
  const { t } = useTranslation()
  const { formatWeekdayDate, timeZone } = useFormatters()
  const title = joinSummary([day.date === today && t('common.today'), `${formatWeekdayDate(day.date)} ${timeZone}`])
  return <GroupHeader title={title} detail={t('common.contactCount', { count: day.qsoCount })} />
}
