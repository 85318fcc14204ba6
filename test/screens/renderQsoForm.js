import { act, fireEvent, screen } from '@testing-library/react-native'

import { completeDraft } from '../../src/store/entry/entrySlice.js'
import { qsoTable } from '../../src/store/qsos/qsoRepository.js'
import { createTestForm, typeValues } from '../fixtures/createTestForm.js'
import { pressButton } from './controls.js'
import { renderApp } from './renderApp.jsx'

export const getField = (label) => screen.getByLabelText(label)

/** Focuses the field with `label` and replaces its text. */
export function enterText(label, text) {
  fireEvent(getField(label), 'focus')
  fireEvent.changeText(getField(label), text)
}

async function renderForm(seed, buttonNames) {
  const app = await renderApp(seed)
  for (const buttonName of buttonNames) await pressButton(buttonName)
  await screen.findByLabelText('Callsign')
  const listQsos = () => act(() => qsoTable.selectRecords(app.database, 'WHERE deleted = 0 ORDER BY rowid'))
  return { ...app, listQsos }
}

/** Renders the app with `seed` and opens New QSO. `previousValues` are those of the last contact, or null for none. */
export function renderNewForm({ previousValues = { frequencyMhz: '7.025', mode: 'CW' }, ...seed } = {}) {
  const actions = previousValues
    ? [completeDraft({ form: typeValues(createTestForm(), previousValues), nowMs: Date.now() })]
    : []
  return renderForm({ ...seed, actions: [...actions, ...(seed.actions ?? [])] }, [/New QSO|Add/])
}

/** Renders the app with `seed` and opens Edit QSO for its contact with JA1ABC. */
export function renderEditForm(seed) {
  return renderForm(seed, [/JA1ABC/, 'Edit'])
}
