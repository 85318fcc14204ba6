import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { GroupHeader } from '../../ui/index.js'
import { ListCell } from '../components/ListCell.jsx'
import { useFormatters } from '../hooks/useFormatters.js'
import { EntityGroupRow } from './EntityGroupRow.jsx'
import { EntityRow } from './EntityRow.jsx'
import { listAwardItems } from './listAwardItems.js'

export function EntityList({ award, statusesByKey, statusFilter, emptyState, onOpenEntity }) {
  const { t } = useTranslation()
  const { language } = useFormatters()
  const [expandedKeys, setExpandedKeys] = useState([])
  const deletedTitle = t('awards.deletedTitle')
  const items = listAwardItems({ award, statusesByKey, statusFilter, expandedKeys, language, deletedTitle })

  function toggleGroup({ key, isExpanded }) {
    setExpandedKeys(isExpanded ? expandedKeys.filter((expandedKey) => expandedKey !== key) : [...expandedKeys, key])
  }

  function renderItem({ item }) {
    if (item.type === 'header') return <GroupHeader title={item.title} />
    if (item.type === 'group') return <EntityGroupRow group={item} onPress={() => toggleGroup(item)} />
    return <EntityRow entity={item} onPress={() => onOpenEntity(item)} />
  }

  if (items.length === 0) return emptyState
  // The key resets the scroll position when another status is selected.
  return (
    <FlashList
      key={statusFilter}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ type, key }) => `${type}:${key}`}
      CellRendererComponent={ListCell}
      getItemType={({ type }) => type}
    />
  )
}
