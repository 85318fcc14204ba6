import { skipToken } from '@reduxjs/toolkit/query'
import { createEditForm, resumeDraft } from '@yamabiko/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Provider, useStore } from 'react-redux'

import { createNextForm, selectDraft } from '../../store/entry/entrySlice.js'
import { createFormStore } from '../../store/entry/formStore.js'
import { useListPresetsQuery } from '../../store/presets/presetApi.js'
import { useGetQsoQuery } from '../../store/qsos/qsoApi.js'
import { selectTimeZone } from '../../store/settings/settingsSlice.js'
import { QueryView, Screen } from '../../ui/index.js'
import { MissingQsoState } from '../components/MissingQsoState.jsx'
import { EditQsoForm } from './EditQsoForm.jsx'
import { FormStoreContext } from './hooks/formHooks.js'
import { NewQsoForm } from './NewQsoForm.jsx'

function createInitialForm(state, { qso, presets, callsign }) {
  if (qso) return createEditForm(qso, selectTimeZone(state))
  const draft = selectDraft(state)
  return draft ? resumeDraft(draft, Date.now()) : createNextForm(state, { presets, values: { callsign } })
}

/** Edits the contact `route.params.qsoId`, or starts a new one, optionally with `route.params.callsign`. */
export function QsoFormScreen({ route }) {
  const { t } = useTranslation()
  const store = useStore()
  const { qsoId, callsign = '' } = route.params ?? {}
  const presetsQuery = useListPresetsQuery()
  const qsoQuery = useGetQsoQuery(qsoId ?? skipToken)
  const [formStore, setFormStore] = useState(null)
  const presets = presetsQuery.data

  // Once the form is open, neither a failed read nor a deletion by sync may close it and lose its contents.
  if (formStore) {
    return (
      <Provider context={FormStoreContext} store={formStore}>
        {qsoId ? <EditQsoForm /> : <NewQsoForm presets={presets} requestedCallsign={callsign} />}
      </Provider>
    )
  }

  const query = qsoId && presets ? qsoQuery : presetsQuery
  if (query.data) {
    setFormStore(createFormStore(createInitialForm(store.getState(), { qso: qsoQuery.data, presets, callsign })))
  }
  return (
    <Screen title={t(qsoId ? 'entry.editTitle' : 'entry.newTitle')} leadingAction="close">
      <QueryView query={query}>{() => <MissingQsoState />}</QueryView>
    </Screen>
  )
}
