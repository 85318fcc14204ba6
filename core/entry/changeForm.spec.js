import { createTestForm, typeValues } from '../../test/fixtures/createTestForm.js'
import { findMunicipality } from '../municipalities/index.js'
import { applyArea, applyFill, applySuggestion } from './changeForm.js'

const HACHIOJI = { areaCode: '1002', address: '東京都八王子市' }
const NAHA = { areaCode: '4701', address: '沖縄県那覇市' }
const SUGGESTION = { callsign: 'JA1ABC', name: '山田', theirQth: HACHIOJI.address, theirAreaCode: HACHIOJI.areaCode }
const POSITION_FIX = { myQth: HACHIOJI.address, myAreaCode: '1002', myGrid: 'PM95OP', myLat: 35.6251, myLon: 139.2437 }

const createTypedForm = (values) => typeValues(createTestForm(), values)

describe('a typed QTH', () => {
  test('fills an empty area code', () => {
    expect(createTypedForm({ theirQth: NAHA.address }).values.theirAreaCode).toBe('4701')
  })

  test('replaces an area code that was derived from it', () => {
    const form = typeValues(createTypedForm({ theirQth: NAHA.address }), { theirQth: HACHIOJI.address })
    expect(form.values.theirAreaCode).toBe('1002')
  })

  test('clears a derived area code when it names no municipality', () => {
    const form = typeValues(createTypedForm({ theirQth: NAHA.address }), { theirQth: 'Guam' })
    expect(form.values.theirAreaCode).toBe('')
  })

  test('keeps a typed area code and grid', () => {
    const form = createTypedForm({ theirAreaCode: '1002', theirGrid: 'PM95', theirQth: NAHA.address })
    expect(form.values).toMatchObject({ theirAreaCode: '1002', theirGrid: 'PM95' })
  })

  test('clears the coordinates and grid of a location fill', () => {
    const form = typeValues(applyFill(createTestForm(), POSITION_FIX), { myQth: NAHA.address })
    expect(form.values).toMatchObject({ myAreaCode: '4701', myGrid: '', myLat: null, myLon: null })
  })

  test('clears the altitude of a location fill', () => {
    const form = applyFill(createTestForm(), { ...POSITION_FIX, myAltitudeM: 599 })
    expect(typeValues(form, { myQth: NAHA.address }).values.myAltitudeM).toBe('')
  })

  test('keeps a typed altitude', () => {
    expect(createTypedForm({ myAltitudeM: '120', myQth: NAHA.address }).values.myAltitudeM).toBe('120')
  })

  test('keeps a location fill within the same municipality', () => {
    const myQth = `${HACHIOJI.address} 高尾山`
    const form = typeValues(applyFill(createTestForm(), POSITION_FIX), { myQth })
    expect(form.values).toMatchObject({ ...POSITION_FIX, myQth })
  })
})

describe('a location from a lookup', () => {
  const location = { theirQth: NAHA.address, theirAreaCode: '4701', theirLat: 26.21, theirLon: 127.68 }
  const filledForm = applyFill(createTypedForm({ callsign: 'jr6qrz' }), location)

  test('is removed for another callsign', () => {
    const form = typeValues(filledForm, { callsign: 'JR1QRZ' })
    expect(form.values).toMatchObject({ theirQth: '', theirAreaCode: '', theirLat: null, theirLon: null })
  })

  test('stays for the same base callsign', () => {
    expect(typeValues(filledForm, { callsign: 'JR6QRZ/QRP' }).values).toMatchObject(location)
  })
})

describe('a typed grid', () => {
  test('clears coordinates that are the centre of the QTH', () => {
    const { lat, lon } = findMunicipality(NAHA.address)
    const form = applyFill(createTestForm(), { theirQth: NAHA.address, theirLat: lat, theirLon: lon })
    expect(typeValues(form, { theirGrid: 'PL36UE' }).values.theirLat).toBeNull()
  })

  test('keeps a position fix', () => {
    expect(typeValues(applyFill(createTestForm(), POSITION_FIX), { myGrid: 'PM95' }).values.myLat).toBe(35.6251)
  })
})

test('a new mode clears the submode', () => {
  expect(typeValues(createTypedForm({ mode: 'DV', submode: 'C4FM' }), { mode: 'FM' }).values.submode).toBe('')
})

describe('applySuggestion', () => {
  const suggestedForm = applySuggestion(createTypedForm({ callsign: 'ABC' }), SUGGESTION)

  test('fills the callsign, name, QTH and area code', () => {
    expect(suggestedForm.values).toMatchObject(SUGGESTION)
  })

  test('derives a missing area code from the suggested QTH', () => {
    expect(applySuggestion(createTestForm(), { ...SUGGESTION, theirAreaCode: null }).values.theirAreaCode).toBe('1002')
  })

  test('keeps a typed name', () => {
    expect(applySuggestion(createTypedForm({ name: 'Taro' }), SUGGESTION).values.name).toBe('Taro')
  })

  test('adds no area code to a typed QTH', () => {
    const form = applySuggestion(createTypedForm({ theirQth: 'Summit' }), SUGGESTION)
    expect(form.values).toMatchObject({ theirQth: 'Summit', theirAreaCode: '' })
  })

  test('a portable designator typed afterwards removes the location and keeps the name', () => {
    const form = typeValues(typeValues(suggestedForm, { callsign: 'JA1ABC/' }), { callsign: 'JA1ABC/7' })
    expect(form.values).toMatchObject({ name: '山田', theirQth: '', theirAreaCode: '' })
  })

  test('/QRP typed afterwards keeps the location', () => {
    const callsigns = ['JA1ABC/', 'JA1ABC/Q', 'JA1ABC/QR', 'JA1ABC/QRP']
    const form = callsigns.reduce((result, callsign) => typeValues(result, { callsign }), suggestedForm)
    expect(form.values.theirQth).toBe(HACHIOJI.address)
  })

  test('another callsign removes the suggested values', () => {
    const form = typeValues(suggestedForm, { callsign: 'JA1ABD' })
    expect(form.values).toMatchObject({ name: '', theirQth: '', theirAreaCode: '' })
  })

  test('another callsign keeps a suggested value that was edited', () => {
    expect(typeValues(suggestedForm, { name: '山田太郎', callsign: 'JA1ABD' }).values.name).toBe('山田太郎')
  })
})

describe('applyArea', () => {
  test('fills an empty QTH', () => {
    const form = applyArea(createTestForm(), 'their', NAHA)
    expect(form.values).toMatchObject({ theirQth: NAHA.address, theirAreaCode: '4701' })
  })

  test('keeps a typed QTH', () => {
    const form = applyArea(createTypedForm({ myQth: 'Summit' }), 'my', HACHIOJI)
    expect(form.values).toMatchObject({ myQth: 'Summit', myAreaCode: '1002' })
  })

  test('replaces the QTH of an earlier pick', () => {
    expect(applyArea(applyArea(createTestForm(), 'their', NAHA), 'their', HACHIOJI).values.theirQth).toBe(
      HACHIOJI.address
    )
  })

  test('a picked area code does not follow the QTH', () => {
    expect(typeValues(applyArea(createTestForm(), 'their', NAHA), { theirQth: 'Beach' }).values.theirAreaCode).toBe(
      '4701'
    )
  })
})

test('applyFill shows numbers and nulls as text', () => {
  const form = applyFill(createTypedForm({ myAreaCode: '1002' }), { myAltitudeM: 599, myAreaCode: null })
  expect(form.values).toMatchObject({ myAltitudeM: '599', myAreaCode: '' })
})
