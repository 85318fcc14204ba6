import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '../../ui/index.js'

/**
 * While `hasUnsavedChanges`, asks before the screen is left by any means, and calls `onDiscard` if the user agrees.
 * Returns the `discardDialog` to render, and `leaveScreen(action)`, which leaves without asking after a save.
 * Without a navigation `action`, it goes back.
 */
export function useDiscardGuard(hasUnsavedChanges, onDiscard) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  const isLeavingRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  const leaveScreen = useCallback(
    (action = CommonActions.goBack()) => {
      if (isLeavingRef.current) return
      isLeavingRef.current = true
      navigation.dispatch(action)
    },
    [navigation]
  )

  function discardChanges() {
    setBlockedAction(null)
    onDiscard?.()
    navigation.dispatch(blockedAction)
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  )
  return { discardDialog, leaveScreen }
}
