import { useNavigation, useScrollToTop } from '@react-navigation/native'
import { useCallback, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { useListCardsInfiniteQuery } from '../../store/qsl/qslApi.js'
import { useStyles } from '../../styles/useStyles.js'
import { Text } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { CardGroupHeader } from './CardGroupHeader.jsx'
import { SwipeableCardRow } from './SwipeableCardRow.jsx'
import { useCardAction } from './useCardAction.js'

/** Flattens the `pages` of `listCards` into list items, with a `group` item before the first `card` of each group. */
function buildListItems(pages) {
  const items = []
  const groupIndexes = []
  for (const { rows, cardCountByGroup } of pages) {
    for (const card of rows) {
      const { groupKey } = card
      if (groupKey !== items[items.length - 1]?.card.groupKey) {
        groupIndexes.push(items.length)
        items.push({ type: 'group', key: `group-${groupKey}`, groupKey, cardCount: cardCountByGroup[groupKey] })
      }
      items.push({ type: 'card', key: card.id, card })
    }
  }
  return { items, groupIndexes }
}

export function SegmentList({ segment, selection, emptyState }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const navigation = useNavigation()
  const applyAction = useCardAction()
  const query = useListCardsInfiniteQuery(segment)
  const pages = query.data?.pages
  const { items, groupIndexes } = useMemo(() => buildListItems(pages ?? []), [pages])
  const listRef = useRef(null)
  useScrollToTop(listRef)

  const openQso = useCallback((card) => navigation.navigate('QsoDetail', { qsoId: card.id }), [navigation])

  function renderItem({ item }) {
    if (item.type === 'group') return <CardGroupHeader segment={segment} group={item} selection={selection} />
    return (
      <SwipeableCardRow
        card={item.card}
        segment={segment}
        isSelecting={selection.isActive}
        isSelected={selection.isCardSelected(item.card)}
        onOpen={openQso}
        onToggle={selection.toggleCard}
        onAction={applyAction}
      />
    )
  }

  return (
    <PagedList
      ref={listRef}
      query={query}
      items={items}
      emptyState={emptyState}
      renderItem={renderItem}
      stickyHeaderIndices={groupIndexes}
      ListFooterComponent={
        <Text isCentered variant="caption" color="secondaryText" style={styles.hint}>
          {!selection.isActive && t(`qsl.hints.${segment}`)}
        </Text>
      }
    />
  )
}

// The minimum height keeps the last row clear of the snackbar.
const createStyles = ({ spacing }) => ({ hint: { minHeight: 88, padding: spacing.xl } })
