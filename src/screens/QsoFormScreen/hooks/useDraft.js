import { hasFormChanges } from '@yamabiko/core'
import { useEffect } from 'react'
import { shallowEqual, useStore } from 'react-redux'

import { createNextForm, updateDraft } from '../../../store/entry/entrySlice.js'
import { refreshForm } from '../../../store/entry/formStore.js'
import { useFormStore } from './formHooks.js'
import { useClock } from '../../hooks/useClock.js'

/** Copies each change of a new contact to the persisted draft, and expires the carried values of an untouched form. */
export function useDraft(presets) {
  const store = useStore()
  const formStore = useFormStore()
  const minuteStartMs = useClock()

  useEffect(() => {
    let copiedForm = formStore.getState().form
    return formStore.subscribe(() => {
      const { form } = formStore.getState()
      if (form === copiedForm) return
      copiedForm = form
      store.dispatch(updateDraft({ form, nowMs: Date.now() }))
    })
  }, [store, formStore])

  useEffect(() => {
    const { form } = formStore.getState()
    if (hasFormChanges(form)) return
    // A typed date is in plain view here, so it expires only while the form is closed.
    const { callsign, date, time } = form.values
    const nextForm = createNextForm(store.getState(), { presets, values: { callsign, date, time } })
    if (!shallowEqual(nextForm.values, form.values)) formStore.dispatch(refreshForm(nextForm))
  }, [store, formStore, presets, minuteStartMs])
}
