import { getBand, normalizeCallsign, normalizeFrequency } from '@yamabiko/core'
import { createContext, useCallback, useDeferredValue } from 'react'
import { createDispatchHook, createSelectorHook, createStoreHook } from 'react-redux'

import { setFieldValue } from '../../../store/entry/formStore.js'

/** The react-redux context of the store from `createFormStore`. */
export const FormStoreContext = createContext(null)

export const useFormStore = createStoreHook(FormStoreContext)
export const useFormDispatch = createDispatchHook(FormStoreContext)
export const useFormSelector = createSelectorHook(FormStoreContext)

export function useFieldValue(fieldName) {
  return useFormSelector((state) => state.form.values[fieldName])
}

/** Returns `[value, setValue]` for `fieldName`. */
export function useFieldState(fieldName) {
  const dispatch = useFormDispatch()
  const setValue = useCallback((value) => dispatch(setFieldValue({ fieldName, value })), [dispatch, fieldName])
  return [useFieldValue(fieldName), setValue]
}

/** Returns the stored contact that the form edits, or null for a new contact. */
export function useEditedQso() {
  return useFormSelector((state) => state.form.editedQso)
}

/** Returns the normalized callsign. It is deferred, so that whatever depends on it never delays the next keystroke. */
export function useCallsign() {
  return useDeferredValue(normalizeCallsign(useFieldValue('callsign')))
}

/** Returns the band of the typed frequency, or that of an imported contact without a frequency, or null. */
export function useBand() {
  const frequencyMhz = normalizeFrequency(useFieldValue('frequencyMhz'))
  const editedQso = useEditedQso()
  return editedQso && frequencyMhz === (editedQso.frequencyMhz ?? '') ? editedQso.band : getBand(frequencyMhz)
}
