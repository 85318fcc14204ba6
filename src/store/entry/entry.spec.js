import { createEditForm, MINUTE_MS, validateForm } from '@yamabiko/core'

import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { createTestEditForm, createTestForm, FORM_NOW_MS, typeValues } from '../../../test/fixtures/createTestForm.js'
import { createQsoEndpoint } from '../../../test/store/createQsoEndpoint.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { qsoApi } from '../qsos/qsoApi.js'
import { saveStationProfile } from '../settings/settingsSlice.js'
import { entryApi } from './entryApi.js'
import { completeDraft, createNextForm, selectDraft, updateDraft } from './entrySlice.js'
import { createFormStore, selectIsEditorOpen, setFieldValue, showErrors } from './formStore.js'

const form = typeValues(createTestForm(), { callsign: 'ja1abc', frequencyMhz: '7.025', myCallsign: 'JA1QRP/1' })

async function openEntryStore() {
  const testStore = await openTestStore()
  const { callEndpoint } = testStore
  return {
    ...testStore,
    saveForm: (request) => callEndpoint(entryApi.endpoints.saveForm, { form, nowMs: FORM_NOW_MS, ...request }),
    createQso: (overrides) => callEndpoint(createQsoEndpoint, createQsoInput(overrides)),
    countDayQsos: (timeZone = 'UTC') => callEndpoint(entryApi.endpoints.countDayQsos, { date: '2027-01-09', timeZone })
  }
}

describe('saveForm', () => {
  test('stores a new contact at the time of saving', async () => {
    const { saveForm, callEndpoint } = await openEntryStore()
    const { qso } = await saveForm()
    const storedQso = await callEndpoint(qsoApi.endpoints.getQso, qso.id)
    expect(storedQso).toMatchObject({ callsign: 'JA1ABC', band: '40m', datetimeUtc: '2027-01-09T01:42:30.500Z' })
  })

  test('returns the earlier contact instead of storing a duplicate', async () => {
    const { saveForm, countDayQsos } = await openEntryStore()
    const { qso } = await saveForm()
    expect(await saveForm({ nowMs: FORM_NOW_MS + 2 * MINUTE_MS })).toEqual({ duplicateQso: qso })
    expect(await countDayQsos()).toBe(1)
  })

  test('stores a confirmed duplicate', async () => {
    const { saveForm, countDayQsos } = await openEntryStore()
    await saveForm()
    await saveForm({ allowsDuplicate: true })
    expect(await countDayQsos()).toBe(2)
  })

  test('reports an edit that makes a contact a duplicate', async () => {
    const { saveForm, createQso } = await openEntryStore()
    const otherQso = await createQso({ callsign: 'JA1ABC' })
    const editForm = createEditForm(await createQso({ callsign: 'JA1ABD' }), 'UTC')
    expect(await saveForm({ form: typeValues(editForm, { callsign: 'JA1ABC' }) })).toEqual({ duplicateQso: otherQso })
  })

  test('does not ask again about an existing duplicate whose name is edited', async () => {
    const { saveForm, createQso } = await openEntryStore()
    await createQso()
    const { qso } = await saveForm({ form: typeValues(createEditForm(await createQso(), 'UTC'), { name: '山田' }) })
    expect(qso.name).toBe('山田')
  })

  test('an edit keeps a field that changed while the form was open', async () => {
    const { saveForm, createQso, callEndpoint } = await openEntryStore()
    const editForm = createEditForm(await createQso(), 'UTC')
    await callEndpoint(qsoApi.endpoints.updateQso, { id: editForm.editedQso.id, changes: { remarks: 'QSB' } })
    const { qso } = await saveForm({ form: typeValues(editForm, { name: '山田' }) })
    expect(qso).toMatchObject({ name: '山田', remarks: 'QSB' })
  })

  test('an untouched edit form in JST leaves the record identical', async () => {
    const { saveForm, createQso } = await openEntryStore()
    const storedQso = await createQso({ datetimeUtc: '2026-01-05T23:30:00.000Z' })
    expect(await saveForm({ form: createEditForm(storedQso, 'JST') })).toEqual({ qso: storedQso })
  })
})

test('countDayQsos counts the day of the given zone', async () => {
  const { createQso, countDayQsos } = await openEntryStore()
  await createQso({ datetimeUtc: '2027-01-08T15:00:00.000Z' })
  expect([await countDayQsos('UTC'), await countDayQsos('JST')]).toEqual([0, 1])
})

describe('entrySlice', () => {
  test('an untouched form leaves no draft', async () => {
    const { store } = await openTestStore()
    store.dispatch(updateDraft({ form, nowMs: FORM_NOW_MS }))
    store.dispatch(updateDraft({ form: createTestForm(), nowMs: FORM_NOW_MS }))
    expect(selectDraft(store.getState())).toBeNull()
  })

  test('a saved contact leaves no draft', async () => {
    const { store } = await openTestStore()
    store.dispatch(updateDraft({ form, nowMs: FORM_NOW_MS }))
    store.dispatch(completeDraft({ form, nowMs: FORM_NOW_MS }))
    expect(selectDraft(store.getState())).toBeNull()
  })

  test('saving an earlier draft does not override a profile edit', async () => {
    const { store } = await openTestStore()
    store.dispatch(updateDraft({ form, nowMs: Date.now() }))
    store.dispatch(saveStationProfile({ myCallsign: 'JA1QRP', defaultQth: null }))
    store.dispatch(completeDraft({ form: selectDraft(store.getState()).form, nowMs: Date.now() }))
    expect(createNextForm(store.getState(), { presets: [] }).values.myCallsign).toBe('JA1QRP')
  })

  test('a profile edit reverts my callsign and keeps the frequency', async () => {
    const { store } = await openTestStore()
    store.dispatch(completeDraft({ form, nowMs: Date.now() }))
    store.dispatch(saveStationProfile({ myCallsign: 'JA1QRP', defaultQth: null }))
    const { values } = createNextForm(store.getState(), { presets: [] })
    expect(values).toMatchObject({ myCallsign: 'JA1QRP', frequencyMhz: '7.025' })
  })
})

describe('the form store', () => {
  function createRejectedStore(values) {
    const formStore = createFormStore(typeValues(form, values))
    formStore.dispatch(showErrors(validateForm(formStore.getState().form)))
    return formStore
  }

  test('an error unfolds its section', () => {
    expect(createRejectedStore({ powerW: 'QRP' }).getState().unfoldedSections).toEqual({ equipment: true })
  })

  test('an error opens its editor', () => {
    expect(selectIsEditorOpen(createRejectedStore({ time: '99' }).getState(), 'time')).toBe(true)
  })

  test('the topmost invalid field gets the focus', () => {
    expect(createRejectedStore({ powerW: 'QRP', rstRcvd: '5' }).getState().focusRequest).toBe('rstRcvd')
  })

  test('an error disappears when another field makes its value valid', () => {
    const formStore = createRejectedStore({ rstSent: '-12' })
    formStore.dispatch(setFieldValue({ fieldName: 'mode', value: 'FT8' }))
    expect(formStore.getState().errorCodes).toEqual({})
  })

  test('the frequency editor stays open while the first frequency is typed', () => {
    const formStore = createFormStore(createTestForm())
    formStore.dispatch(setFieldValue({ fieldName: 'frequencyMhz', value: '7' }))
    expect(selectIsEditorOpen(formStore.getState(), 'signal')).toBe(true)
  })

  test('the frequency editor is closed for an imported contact that has only a band', () => {
    const formStore = createFormStore(createTestEditForm({ frequencyMhz: null, band: '40m' }))
    expect(selectIsEditorOpen(formStore.getState(), 'signal')).toBe(false)
  })
})
