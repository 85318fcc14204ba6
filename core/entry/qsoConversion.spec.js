import { createTestEditForm, createTestForm, FORM_NOW_MS, typeValues } from '../../test/fixtures/createTestForm.js'
import { buildQso } from '../qsos/buildQso.js'
import { editQso } from '../qsos/editQso.js'
import { getQsoChanges, getQsoInput } from './qsoConversion.js'

function buildTypedQso(values) {
  const form = typeValues(createTestForm(), { callsign: 'ja1abc', frequencyMhz: '7.025', ...values })
  return buildQso(getQsoInput(form, FORM_NOW_MS))
}

describe('getQsoInput', () => {
  test('a first contact is queued for the bureau', () => {
    expect(buildTypedQso()).toMatchObject({ qslRoute: 'bureau', qslSent: 'queued' })
  })

  test.each([
    ['CW', '599'],
    ['FM', '59']
  ])('untouched reports in %s are %s', (mode, report) => {
    expect(buildTypedQso({ mode })).toMatchObject({ rstSent: report, rstRcvd: report })
  })

  test('a typed report does not follow the mode', () => {
    expect(buildTypedQso({ rstSent: '57', mode: 'CW' })).toMatchObject({ rstSent: '57', rstRcvd: '599' })
  })

  test('altitude and power become numbers', () => {
    expect(buildTypedQso({ myAltitudeM: 'ー４', powerW: '0.5' })).toMatchObject({ myAltitudeM: -4, powerW: 0.5 })
  })

  test('empty fields become null', () => {
    expect(buildTypedQso()).toMatchObject({ name: null, myAltitudeM: null, powerW: null, qslRcvdDate: null })
  })

  test('a received date marks the card as received', () => {
    expect(buildTypedQso({ qslRcvdDate: '2027/1/9' })).toMatchObject({ qslRcvd: true, qslRcvdDate: '2027-01-09' })
  })
})

describe('createEditForm', () => {
  test.each([
    ['UTC', '2026-01-05', '23:30'],
    ['JST', '2026-01-06', '08:30']
  ])('shows a stored time in %s as %s %s', (timeZone, date, time) => {
    const form = createTestEditForm({ datetimeUtc: '2026-01-05T23:30:00.000Z' }, timeZone)
    expect(form.values).toMatchObject({ date, time })
  })
})

describe('getQsoChanges', () => {
  test.each(['UTC', 'JST'])('an untouched form in %s has no changes', (timeZone) => {
    expect(getQsoChanges(createTestEditForm({ datetimeUtc: '2026-01-05T23:30:45.000Z' }, timeZone))).toEqual({})
  })

  test('holds only the changed field', () => {
    const form = createTestEditForm({ frequencyMhz: null, band: '40m', rstSent: '59+', rstRcvd: null })
    expect(getQsoChanges(typeValues(form, { name: '山田' }))).toEqual({ name: '山田' })
  })

  test('a new mode keeps the stored reports', () => {
    expect(getQsoChanges(typeValues(createTestEditForm(), { mode: 'SSB' }))).toEqual({ mode: 'SSB' })
  })

  test('a stored area code that matches its QTH follows a new QTH', () => {
    const form = createTestEditForm({ theirQth: '東京都八王子市', theirAreaCode: '1002' })
    expect(getQsoChanges(typeValues(form, { theirQth: '沖縄県那覇市' })).theirAreaCode).toBe('4701')
  })

  describe('a stored area code with a town letter', () => {
    const form = createTestEditForm({ theirQth: '東京都西多摩郡奥多摩町', theirAreaCode: '10002B' })

    test('follows a new QTH', () => {
      expect(getQsoChanges(typeValues(form, { theirQth: '沖縄県那覇市' })).theirAreaCode).toBe('4701')
    })

    test('stays within the same town', () => {
      const changes = getQsoChanges(typeValues(form, { theirQth: '東京都西多摩郡奥多摩町氷川' }))
      expect(changes).not.toHaveProperty('theirAreaCode')
    })
  })

  test('a stored position fix stays within the same municipality', () => {
    const form = createTestEditForm({ myQth: '東京都八王子市', myAreaCode: '1002', myLat: 35.6251, myLon: 139.2437 })
    const changes = getQsoChanges(typeValues(form, { myQth: '東京都八王子市 高尾山' }))
    expect(editQso(form.editedQso, changes)).toMatchObject({ myLat: 35.6251, myLon: 139.2437 })
  })

  test('a stored area code that its QTH does not name stays', () => {
    const form = createTestEditForm({ theirQth: 'Summit', theirAreaCode: '1002' })
    expect(getQsoChanges(typeValues(form, { theirQth: 'Summit hut' }))).not.toHaveProperty('theirAreaCode')
  })

  test('a new QTH clears a stored position fix and its grid', () => {
    const form = createTestEditForm({ myQth: '東京都八王子市', myGrid: 'PM95OP', myLat: 35.6251, myLon: 139.2437 })
    const changes = getQsoChanges(typeValues(form, { myQth: 'Guam' }))
    expect(changes).toEqual({ myQth: 'Guam', myGrid: '', myLat: null, myLon: null })
  })

  test('a QTH that is typed back to its stored text has no changes', () => {
    const form = createTestEditForm({ theirQth: 'Sydney', theirLat: -33.87, theirLon: 151.21 })
    expect(getQsoChanges(typeValues(typeValues(form, { theirQth: 'Sydne' }), { theirQth: 'Sydney' }))).toEqual({})
  })
})
