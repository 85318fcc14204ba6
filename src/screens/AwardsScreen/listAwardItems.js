import { countStatuses, getEntityStatus, listAwardGroups, listDeletedEntities } from '@yamabiko/core/awards'

// These awards have few enough entities to show all at once.
const UNFOLDED_AWARDS = ['ajd', 'waja']

/**
 * Returns the rows of an award's list: `header`, foldable `group` and `entity` items.
 * `statusFilter` is one of `ENTITY_STATUSES`, or null for all. A group without a matching entity is omitted.
 */
export function listAwardItems({ award, statusesByKey, statusFilter, expandedKeys, language, deletedTitle }) {
  function createEntityItems(entities) {
    return entities
      .map(({ key, code, labels }) => {
        const status = getEntityStatus(key, statusesByKey)
        return { type: 'entity', key, code, title: labels[language], status }
      })
      .filter(({ status }) => statusFilter === null || status === statusFilter)
  }

  function createGroupItems({ key, code, labels, entities }) {
    const entityItems = createEntityItems(entities)
    if (entityItems.length === 0) return []
    const title = labels[language]
    if (UNFOLDED_AWARDS.includes(award)) return [{ type: 'header', key, title }, ...entityItems]

    const isExpanded = expandedKeys.includes(key)
    const groupItem = { type: 'group', key, code, title, counts: countStatuses(entities, statusesByKey), isExpanded }
    return isExpanded ? [groupItem, ...entityItems] : [groupItem]
  }

  // A deleted entity can no longer be worked, so it is never listed as needed.
  const deletedItems = createEntityItems(listDeletedEntities(award)).filter(({ status }) => status !== 'needed')
  const deletedHeader = deletedItems.length > 0 ? [{ type: 'header', key: 'deleted', title: deletedTitle }] : []
  return [...listAwardGroups(award).flatMap(createGroupItems), ...deletedHeader, ...deletedItems]
}
