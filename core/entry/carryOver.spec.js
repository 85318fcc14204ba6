import { createTestForm, FORM_NOW_MS, typeValues } from '../../test/fixtures/createTestForm.js'
import { HOUR_MS, MINUTE_MS } from '../dates.js'
import { buildCarryOver } from './carryOver.js'
import { applyFill } from './changeForm.js'
import { resumeDraft } from './formTime.js'
import { hasFormChanges } from './qsoForm.js'

const stationProfile = { myCallsign: 'JA1QRP', defaultQth: '東京都八王子市', defaultLat: 35.66, defaultLon: 139.32 }
const PROFILE_VALUES = { myCallsign: 'JA1QRP', myQth: '東京都八王子市', myAreaCode: '1002', myAltitudeM: '' }
const PORTABLE_VALUES = { myCallsign: 'JA1QRP/6', myQth: '沖縄県那覇市', myAltitudeM: '120' }

/** Saves `form` at `savedAtMs` and returns the carry-over and the form that opens `idleMs` later. */
function openNextForm(
  form,
  { savedAtMs = FORM_NOW_MS, idleMs = MINUTE_MS, previousCarryOver = null, ...options } = {}
) {
  const carryOver = buildCarryOver(form, previousCarryOver, savedAtMs)
  return { carryOver, form: createTestForm({ stationProfile, carryOver, nowMs: savedAtMs + idleMs, ...options }) }
}

function getNextValues(values, options) {
  return openNextForm(typeValues(createTestForm({ stationProfile }), values), options).form.values
}

test('the first contact starts from My station', () => {
  expect(createTestForm({ stationProfile }).values).toMatchObject({ ...PROFILE_VALUES, myLat: 35.66 })
})

test('frequency, mode, power and QSL route never expire', () => {
  const values = { frequencyMhz: '433.30', mode: 'DV', submode: 'C4FM', powerW: '5', qslRoute: 'none' }
  expect(getNextValues(values, { idleMs: 1000 * HOUR_MS })).toMatchObject(values)
})

test('values of the other station do not carry over', () => {
  const values = { callsign: 'JA1ABC', rstSent: '57', name: '山田', theirQth: 'Guam', remarks: 'QSB' }
  expect(getNextValues(values)).toMatchObject({ callsign: '', rstSent: '', name: '', theirQth: '', remarks: '' })
})

test('carried values are not unsaved changes', () => {
  expect(hasFormChanges(openNextForm(typeValues(createTestForm(), { frequencyMhz: '7' })).form)).toBe(false)
})

test('a preset carries over unless it is deleted', () => {
  const values = getNextValues({ radioPresetId: 'kept', antennaPresetId: 'deleted' }, { presets: [{ id: 'kept' }] })
  expect(values).toMatchObject({ radioPresetId: 'kept', antennaPresetId: null })
})

test('my callsign and location carry over within six idle hours', () => {
  expect(getNextValues(PORTABLE_VALUES, { idleMs: 6 * HOUR_MS - 1 })).toMatchObject(PORTABLE_VALUES)
})

test('my callsign and location revert to My station after six idle hours', () => {
  expect(getNextValues(PORTABLE_VALUES, { idleMs: 6 * HOUR_MS })).toMatchObject(PROFILE_VALUES)
})

test('saving a draft from the day before does not renew its location', () => {
  const draft = { form: typeValues(createTestForm(), PORTABLE_VALUES), changedAtMs: FORM_NOW_MS - 24 * HOUR_MS }
  expect(openNextForm(resumeDraft(draft, FORM_NOW_MS)).form.values).toMatchObject(PROFILE_VALUES)
})

test('a carried position fix does not outlive a typed QTH', () => {
  const filledForm = applyFill(createTestForm(), { myQth: 'Summit', myGrid: 'PM95OP', myLat: 35.6251, myLon: 139.2437 })
  const form = typeValues(openNextForm(filledForm).form, { myQth: 'Home' })
  expect(form.values).toMatchObject({ myGrid: '', myLat: null, myLon: null })
})

test('weather carries over within an hour', () => {
  expect(getNextValues({ weather: 'Clear 8°C' }, { idleMs: HOUR_MS - 1 }).weather).toBe('Clear 8°C')
})

test('weather expires an hour after it was entered, even during a run', () => {
  const idleMs = 40 * MINUTE_MS
  const second = openNextForm(typeValues(createTestForm(), { weather: 'Clear 8°C' }), { idleMs })
  const third = openNextForm(second.form, {
    savedAtMs: FORM_NOW_MS + idleMs,
    idleMs,
    previousCarryOver: second.carryOver
  })
  expect(third.form.values.weather).toBe('')
})

describe('copying from paper', () => {
  const PAPER_VALUES = { date: '2027-01-03', time: '0932' }

  test('a typed date stays with its time', () => {
    expect(getNextValues(PAPER_VALUES)).toMatchObject(PAPER_VALUES)
  })

  test('a typed time without a date does not stay', () => {
    expect(getNextValues({ time: '0932' }).time).toBe('')
  })

  test('a typed date expires after 30 idle minutes', () => {
    expect(getNextValues(PAPER_VALUES, { idleMs: 30 * MINUTE_MS })).toMatchObject({ date: '', time: '' })
  })

  test('a typed date does not stay when the displayed zone changes', () => {
    expect(getNextValues(PAPER_VALUES, { timeZone: 'JST' })).toMatchObject({ date: '', time: '' })
  })
})

describe('copying from paper across midnight', () => {
  const { form, carryOver } = openNextForm(typeValues(createTestForm(), { date: '20261231', time: '2358' }))

  test('a time just after midnight advances the date', () => {
    expect(typeValues(form, { time: '0003' }).values.date).toBe('2027-01-01')
  })

  test.each(['2', '235', '2359', '2340'])('the time %s keeps the date', (time) => {
    expect(typeValues(form, { time }).values.date).toBe('20261231')
  })

  test('correcting the time restores the date', () => {
    expect(typeValues(typeValues(form, { time: '0003' }), { time: '2359' }).values.date).toBe('20261231')
  })

  test('a date typed for this contact does not advance', () => {
    expect(typeValues(form, { date: '20270101', time: '0003' }).values.date).toBe('20270101')
  })

  test('the advanced date stays for the next contact', () => {
    const next = openNextForm(typeValues(form, { time: '0003' }), { previousCarryOver: carryOver })
    expect(typeValues(next.form, { time: '0010' }).values.date).toBe('2027-01-01')
  })
})
