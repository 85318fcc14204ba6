import { createQsoInput } from '../../test/fixtures/createQsoInput.js'
import { buildQso } from './buildQso.js'
import { QSO_CONTENT_FIELDS } from './qsoFields.js'

const buildTestQso = (overrides) => buildQso(createQsoInput(overrides))

test('returns exactly the content fields', () => {
  expect(Object.keys(buildTestQso({ unknownField: 1 }))).toEqual(QSO_CONTENT_FIELDS)
})

test('stores the callsign in upper case', () => {
  expect(buildTestQso({ callsign: 'ja1abc' }).callsign).toBe('JA1ABC')
})

test('stores blank text as null', () => {
  expect(buildTestQso({ name: '  ' }).name).toBeNull()
})

test('derives the country from the callsign', () => {
  expect(buildTestQso({ callsign: 'JA1XYZ/KH6' }).country).toBe('Hawaii')
})

test('derives the band from the frequency', () => {
  expect(buildTestQso({ frequencyMhz: '14.074', band: '40m' }).band).toBe('20m')
})

test('keeps a band that has no frequency', () => {
  expect(buildTestQso({ frequencyMhz: null, band: '70cm' })).toMatchObject({ frequencyMhz: null, band: '70cm' })
})

test('computes the distance between two positions', () => {
  expect(buildTestQso({ myQth: '35.68,139.76', theirQth: '34.69,135.50' }).distanceKm).toBe(402.5)
})

test('has no distance with one position', () => {
  expect(buildTestQso({ myQth: '35.68,139.76' }).distanceKm).toBeNull()
})

test.each([
  ['bureau', 'queued'],
  ['direct', 'queued'],
  ['none', 'no']
])('a new contact with route %s starts as %s', (qslRoute, expected) => {
  expect(buildTestQso({ qslRoute }).qslSent).toBe(expected)
})

test('never queues a card without a route', () => {
  expect(buildTestQso({ qslRoute: 'none', qslSent: 'queued' }).qslSent).toBe('no')
})
