import { createTestEditForm, createTestForm, typeValues } from '../../test/fixtures/createTestForm.js'
import { validateForm } from './validateForm.js'

function validateNewValues(values) {
  return validateForm(typeValues(createTestForm(), { callsign: 'JA1ABC', frequencyMhz: '7.025', ...values }))
}

describe('a new contact', () => {
  test('needs only a frequency and a callsign', () => {
    expect(validateForm(createTestForm())).toEqual({ frequencyMhz: 'frequencyRequired', callsign: 'callsignRequired' })
  })

  test.each([
    { callsign: 'ｊａ１ａｂｃ／７' },
    { frequencyMhz: '8.5' },
    { time: '0932' },
    { mode: 'FT8', rstSent: '-12', rstRcvd: '+03' },
    { theirAreaCode: '10002a' },
    { theirGrid: 'pm95vq' },
    { myAltitudeM: '-4' },
    { myAltitudeM: '0' },
    { powerW: '０。５' }
  ])('accepts %j', (values) => {
    expect(validateNewValues(values)).toEqual({})
  })

  test.each([
    ['callsign', 'ABC', 'callsignLetterAndDigit'],
    ['myCallsign', 'JA1-ABC', 'callsignCharacters'],
    ['frequencyMhz', '7,025', 'frequencyFormat'],
    ['frequencyMhz', '0.1', 'frequencyRange'],
    ['date', '2027-02-30', 'date'],
    ['date', '1027-01-09', 'date'],
    ['time', '2460', 'time'],
    ['qslRcvdDate', 'soon', 'date'],
    ['rstSent', '5', 'reportDigits'],
    ['rstRcvd', '-12', 'reportDigits'],
    ['theirAreaCode', '100', 'areaCode'],
    ['myGrid', 'PM9', 'grid'],
    ['myAltitudeM', '1e3', 'altitude'],
    ['myAltitudeM', '20001', 'altitude'],
    ['powerW', '-5', 'power']
  ])('rejects %s %j with the code %s', (fieldName, text, errorCode) => {
    expect(validateNewValues({ [fieldName]: text })).toEqual({ [fieldName]: errorCode })
  })

  test('rejects text beyond the length limits', () => {
    const values = { name: 'x'.repeat(201), remarks: 'x'.repeat(4001) }
    expect(validateNewValues(values)).toEqual({ name: 'lineLength', remarks: 'remarksLength' })
  })
})

describe('an edit', () => {
  const importedForm = createTestEditForm({ frequencyMhz: null, band: '40m', rstSent: '59+', theirAreaCode: '225A' })

  test('accepts unchanged values that a new contact could not have', () => {
    expect(validateForm(typeValues(importedForm, { name: '山田' }))).toEqual({})
  })

  test('validates a changed value', () => {
    expect(validateForm(typeValues(importedForm, { rstSent: '59++' }))).toEqual({ rstSent: 'reportDigits' })
  })

  test('rejects an emptied time', () => {
    expect(validateForm(typeValues(importedForm, { time: '' }))).toEqual({ time: 'time' })
  })
})
