import { useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useSearchCardsInfiniteQuery } from '../../store/qsl/qslApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Button, EmptyState, Icon, Text, Touchable } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { createCardRowStyles } from './cardRowStyles.js'
import { CardSummary } from './CardSummary.jsx'

export function CheckInResults({ callsignPart, onCardPress, onReset }) {
  const { t } = useTranslation()
  const listRef = useRef(null)
  const [searchedPart, setSearchedPart] = useState(callsignPart)
  const query = useSearchCardsInfiniteQuery(searchedPart)
  // One search runs at a time, so that fast typing does not queue a scan for each key.
  if (!query.isFetching && searchedPart !== callsignPart) setSearchedPart(callsignPart)

  const pages = query.data?.pages
  const items = useMemo(
    () => (pages ?? []).flatMap(({ rows }) => rows.map((card) => ({ type: 'card', key: card.id, card }))),
    [pages]
  )

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [searchedPart])

  const emptyState = (
    <EmptyState
      icon="magnify"
      title={t('qsl.checkIn.noResult.title')}
      message={t('qsl.checkIn.noResult.message', { callsignPart: searchedPart })}
    >
      <Button variant="outlined" label={t('qsl.checkIn.noResult.action')} onPress={onReset} />
    </EmptyState>
  )
  return (
    <PagedList
      ref={listRef}
      query={query}
      items={items}
      emptyState={emptyState}
      renderItem={({ item }) => <CheckInRow card={item.card} onPress={() => onCardPress(item.card)} />}
    />
  )
}

function CheckInRow({ card, onPress }) {
  const styles = useStyles(createCardRowStyles)
  const { t } = useTranslation()
  const color = card.qslRcvd ? 'success' : 'primary'
  return (
    <Touchable style={[styles.container, styles.row]} onPress={onPress}>
      <CardSummary card={card} />
      <View style={styles.checkInState}>
        <Icon name={card.qslRcvd ? 'check-decagram' : 'tray-arrow-down'} color={color} />
        <Text isCentered variant="labelStrong" color={color}>
          {t(card.qslRcvd ? 'qsl.segments.received' : 'qsl.checkIn.action')}
        </Text>
      </View>
    </Touchable>
  )
}
