import { FlashList } from '@shopify/flash-list'

import { QueryView } from '../../ui/index.js'
import { ListCell } from './ListCell.jsx'

// By default FlashList holds the first visible row in position, which would hide a new row above it.
const VISIBLE_CONTENT_POSITION = { disabled: true }

/**
 * A list that loads the next page of the infinite `query` as it scrolls. Each of `items` has a `key` and a `type`,
 * and `emptyState` shows when there are none. `ref` and any other prop go to the FlashList.
 */
export function PagedList({ query, items, emptyState, ...listProps }) {
  function fetchNextPage() {
    if (query.hasNextPage) query.fetchNextPage()
  }

  function renderList() {
    if (items.length === 0) return emptyState
    return (
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        CellRendererComponent={ListCell}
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
