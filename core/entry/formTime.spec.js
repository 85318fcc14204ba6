import { createTestEditForm, createTestForm, FORM_NOW_MS, typeValues } from '../../test/fixtures/createTestForm.js'
import { HOUR_MS, MINUTE_MS } from '../dates.js'
import { getFormTimestamp, hasTypedDate, resumeDraft } from './formTime.js'

describe('getFormTimestamp of a new contact', () => {
  test('an untouched time is the moment of saving', () => {
    expect(getFormTimestamp(createTestForm(), FORM_NOW_MS + HOUR_MS)).toBe('2027-01-09T02:42:30.500Z')
  })

  test('a typed date and time are read in the displayed zone', () => {
    const form = typeValues(createTestForm({ timeZone: 'JST' }), { date: '20270103', time: '0832' })
    expect(getFormTimestamp(form, FORM_NOW_MS)).toBe('2027-01-02T23:32:00.000Z')
  })

  test('a typed time without a date is on the current day', () => {
    const form = typeValues(createTestForm(), { time: '0932' })
    expect(getFormTimestamp(form, FORM_NOW_MS)).toBe('2027-01-09T09:32:00.000Z')
  })

  test('2358 typed just after midnight is on the previous day', () => {
    const form = typeValues(createTestForm(), { time: '2358' })
    expect(getFormTimestamp(form, Date.parse('2027-01-09T00:02:00Z'))).toBe('2027-01-08T23:58:00.000Z')
  })

  test('2330 typed three hours after midnight is on the previous day', () => {
    const form = typeValues(createTestForm(), { time: '2330' })
    expect(getFormTimestamp(form, Date.parse('2027-01-09T03:00:00Z'))).toBe('2027-01-08T23:30:00.000Z')
  })

  test('an invalid time gives null', () => {
    expect(getFormTimestamp(typeValues(createTestForm(), { time: '2460' }), FORM_NOW_MS)).toBeNull()
  })
})

describe('getFormTimestamp of an edit', () => {
  const form = createTestEditForm({ datetimeUtc: '2026-01-05T23:30:45.250Z' }, 'JST')

  test('retyping the same time keeps the stored timestamp', () => {
    expect(getFormTimestamp(typeValues(form, { time: '830' }))).toBe('2026-01-05T23:30:45.250Z')
  })

  test('a new date keeps the seconds', () => {
    expect(getFormTimestamp(typeValues(form, { date: '2026-01-07' }))).toBe('2026-01-06T23:30:45.000Z')
  })

  test('a new time has no seconds', () => {
    expect(getFormTimestamp(typeValues(form, { time: '0900' }))).toBe('2026-01-06T00:00:00.000Z')
  })
})

describe('resumeDraft', () => {
  const draft = { form: typeValues(createTestForm(), { callsign: 'JA1ABC' }), changedAtMs: FORM_NOW_MS }

  test('a recent draft still follows the clock', () => {
    expect(resumeDraft(draft, FORM_NOW_MS + MINUTE_MS).values).toMatchObject({ date: '', time: '' })
  })

  test('an old draft keeps the time of its last change', () => {
    expect(resumeDraft(draft, FORM_NOW_MS + 30 * HOUR_MS).values).toMatchObject({ date: '2027-01-09', time: '01:42' })
  })

  test('the date of an old draft does not count as typed', () => {
    expect(hasTypedDate(resumeDraft(draft, FORM_NOW_MS + 30 * HOUR_MS))).toBe(false)
  })
})
