import { createSlice } from '@reduxjs/toolkit'
import { buildCarryOver, createNewForm, hasFormChanges } from '@yamabiko/core'

import { saveStationProfile, selectStationProfile, selectTimeZone } from '../settings/settingsSlice.js'

/** What the New QSO form keeps on this device across restarts: the unfinished contact and the values to carry over. */
export const entrySlice = createSlice({
  name: 'entry',
  initialState: { draft: null, carryOver: null },
  reducers: {
    updateDraft(state, { payload: { form, nowMs } }) {
      state.draft = hasFormChanges(form) ? { form, changedAtMs: nowMs } : null
    },
    discardDraft(state) {
      state.draft = null
    },
    completeDraft(state, { payload: { form, nowMs } }) {
      state.draft = null
      state.carryOver = buildCarryOver(form, state.carryOver, nowMs)
    }
  },
  extraReducers: (builder) =>
    builder.addCase(saveStationProfile, ({ carryOver, draft }) => {
      if (draft) draft.form.isProfileEdited = true
      if (carryOver) carryOver.isProfileEdited = true
    }),
  selectors: { selectDraft: (state) => state.draft }
})

export const { updateDraft, discardDraft, completeDraft } = entrySlice.actions
export const { selectDraft } = entrySlice.selectors

/** Returns the form of a new contact that starts now. `presets` and `values` are those of `createNewForm`. */
export function createNextForm(state, { presets, values }) {
  return createNewForm({
    stationProfile: selectStationProfile(state),
    carryOver: state.entry.carryOver,
    timeZone: selectTimeZone(state),
    nowMs: Date.now(),
    presets,
    values
  })
}
