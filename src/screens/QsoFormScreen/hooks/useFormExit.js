import { hasFormChanges } from '@yamabiko/core'
import { useCallback, useRef } from 'react'

import { useDiscardGuard } from '../../hooks/useDiscardGuard.jsx'
import { useFormSelector } from './formHooks.js'

/** Returns `saveAndClose`, which runs `saveForm` and leaves the screen, and the dialog that guards any other exit. */
export function useFormExit(saveForm, onDiscard) {
  const hasChanges = useFormSelector((state) => hasFormChanges(state.form))
  const { discardDialog, leaveScreen } = useDiscardGuard(hasChanges, onDiscard)
  // The screen still takes taps during its closing transition.
  const isClosingRef = useRef(false)

  const saveAndClose = useCallback(async () => {
    if (isClosingRef.current || !(await saveForm())) return
    isClosingRef.current = true
    leaveScreen()
  }, [saveForm, leaveScreen])

  return { saveAndClose, discardDialog }
}
