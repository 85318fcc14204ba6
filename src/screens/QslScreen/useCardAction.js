import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { MAX_BATCH_CARD_COUNT } from '../../store/qsl/cardRepository.js'
import { qslApi } from '../../store/qsl/qslApi.js'
import { useSnackbar } from '../../ui/index.js'
import { getWriteErrorKey } from '../hooks/useWrite.js'

/**
 * Returns `applyAction(action, ids)`, which writes, offers Undo, and resolves to the number of changed cards, or to
 * null after a failure. Unlike `useWrite` it accepts a call while another runs, so quick successive swipes all count.
 */
export function useCardAction() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const showSnackbar = useSnackbar()

  return useCallback(
    async (action, ids) => {
      async function runMutation(endpoint, argument) {
        const { data, error } = await dispatch(endpoint.initiate(argument, { track: false }))
        if (!error) return data
        const messageKey = error.code === 'tooManyCards' ? 'qsl.selection.tooMany' : getWriteErrorKey(error)
        showSnackbar({ message: t(messageKey, { limit: MAX_BATCH_CARD_COUNT }) })
        return null
      }

      const edits = await runMutation(qslApi.endpoints.applyCardAction, { action, ids })
      if (!edits) return null
      if (edits.length > 0) {
        showSnackbar({
          message: t(`qsl.results.${action}`, { count: edits.length, callsign: edits[0].editedCard.callsign }),
          action: { label: t('common.undo'), onPress: () => runMutation(qslApi.endpoints.revertCardEdits, edits) }
        })
      }
      return edits.length
    },
    [dispatch, showSnackbar, t]
  )
}
