import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { qslApi } from '../../store/qsl/qslApi.js'
import { useSnackbar } from '../../ui/index.js'

/**
 * Holds the selected cards of `segment`. `idsByGroup` maps a group key to a Set of ids, and is null outside selection
 * mode. Selecting a group or everything includes the cards that the list has not loaded.
 */
export function useCardSelection(segment) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const showSnackbar = useSnackbar()
  const [idsByGroup, setIdsByGroup] = useState(null)

  const toggleCard = useCallback(({ id, groupKey }) => {
    setIdsByGroup((previous) => {
      const ids = new Set(previous?.[groupKey])
      if (!ids.delete(id)) ids.add(id)
      return { ...previous, [groupKey]: ids }
    })
  }, [])

  async function selectStoredCards(groupKey) {
    const options = { subscribe: false, forceRefetch: true }
    const { data, error } = await dispatch(qslApi.endpoints.listCardIds.initiate({ segment, groupKey }, options))
    if (error) showSnackbar({ message: t('common.readErrorTitle') })
    const entries = Object.entries(data ?? {}).map(([key, ids]) => [key, new Set(ids)])
    setIdsByGroup((previous) => previous && { ...previous, ...Object.fromEntries(entries) })
  }

  const isGroupSelected = ({ groupKey, cardCount }) => idsByGroup?.[groupKey]?.size >= cardCount

  function toggleGroup(group) {
    if (isGroupSelected(group)) setIdsByGroup({ ...idsByGroup, [group.groupKey]: new Set() })
    else selectStoredCards(group.groupKey)
  }

  const idSets = Object.values(idsByGroup ?? {})
  return {
    isActive: idsByGroup !== null,
    cardCount: idSets.reduce((sum, ids) => sum + ids.size, 0),
    getIds: () => idSets.flatMap((ids) => Array.from(ids)),
    isCardSelected: ({ id, groupKey }) => Boolean(idsByGroup?.[groupKey]?.has(id)),
    isGroupSelected,
    toggleCard,
    toggleGroup,
    selectAll: () => selectStoredCards(undefined),
    startSelection: () => setIdsByGroup({}),
    endSelection: () => setIdsByGroup(null)
  }
}
