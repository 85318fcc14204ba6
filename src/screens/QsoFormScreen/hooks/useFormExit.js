import { StackActions } from '@react-navigation/native'
import { hasFormChanges } from '@yamabiko/core'
import { useCallback, useRef } from 'react'

import { useDiscardGuard } from '../../hooks/useDiscardGuard.jsx'
import { useFormSelector } from './formHooks.js'

/**
 * Returns `saveAndClose`, which runs `saveForm` and leaves the screen, and the dialog that guards any other exit.
 * A new contact leads to the log, and an edit back to the contact.
 */
export function useFormExit(saveForm, onDiscard) {
  const hasChanges = useFormSelector((state) => hasFormChanges(state.form))
  const isNewContact = useFormSelector((state) => !state.form.editedQso)
  const { discardDialog, leaveScreen } = useDiscardGuard(hasChanges, onDiscard)
  // The screen still takes taps during its closing transition.
  const isClosingRef = useRef(false)

  const saveAndClose = useCallback(async () => {
    if (isClosingRef.current || !(await saveForm())) return
    isClosingRef.current = true
    if (isNewContact) leaveScreen(StackActions.popTo('Tabs', { screen: 'Log' }))
    else leaveScreen()
  }, [saveForm, isNewContact, leaveScreen])

  return { saveAndClose, discardDialog }
}
