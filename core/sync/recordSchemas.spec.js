import fc from 'fast-check'

import { createStoredQso } from '../../test/fixtures/createStoredQso.js'
import { createWireQso } from '../../test/sync/syncFixtures.js'
import { createRecordBuilder, readLog } from '../formats/index.js'
import { createBlacklistEntry, createRecord } from '../records.js'
import { parseRecord } from './recordSchemas.js'

const TEXT_FIELDS = [
  ...['frequencyMhz', 'submode', 'rstSent', 'rstRcvd', 'name', 'weather', 'remarks'],
  ...['theirQth', 'theirAreaCode', 'theirGrid', 'myCallsign', 'myQth', 'myAreaCode', 'myGrid']
]

test('accepts a contact built from any imported text, and drops none of its fields', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('59+', '90,180', 'RR99XX', '100110'))
  const inputArbitrary = fc.record(Object.fromEntries(TEXT_FIELDS.map((fieldName) => [fieldName, textArbitrary])))
  const property = fc.property(inputArbitrary, (input) => {
    const qso = createStoredQso({ ...input, sourceFields: { adif: input } })
    expect(parseRecord('qsos', qso)).toEqual({ record: qso })
  })
  fc.assert(property, { seed: 1 })
})

test.each(['59+', '20261341', 'N999 99.999', '1e999', '-'])(
  'accepts an ADIF import with %s in each tag',
  async (value) => {
    const tagNames = 'FREQ BAND MODE RST_SENT TX_PWR LAT MY_LON MY_ALTITUDE MY_RIG QSLSDATE QSLRDATE SRX'.split(' ')
    const tags = tagNames.map((tagName) => `<${tagName}:${value.length}>${value}`).join('')
    const adif = `<CALL:6>JA1QRA<QSO_DATE:8>20260105<TIME_ON:4>0100<QSL_SENT:1>Y<QSL_RCVD:1>Y${tags}<EOR>`
    const { rows } = await readLog(Buffer.from(adif))
    const [qso] = createRecordBuilder().buildRecords(rows).qsos
    expect(parseRecord('qsos', qso)).toEqual({ record: qso })
  }
)

test.each([
  ['presets', createRecord({ kind: 'antenna', name: 'ダイポール', detail: null })],
  ['blacklistEntries', createBlacklistEntry({ callsign: 'AB', reason: '' })]
])('accepts what the app stores in %s', (listName, record) => {
  expect(parseRecord(listName, record)).toEqual({ record })
})

test.each([
  ['id', 'first'],
  ['callsign', 'ja1abc'],
  ['datetimeUtc', '2026-02-30T00:00:00.000Z'],
  ['updatedAt', 1_767_574_800],
  ['updatedAt', '2026-01-05T10:00:00.000+09:00'],
  ['mode', 'SSTV'],
  ['qslRcvd', 'Y'],
  ['qslSentDate', '2026-13-01'],
  ['theirLat', 91],
  ['sourceFields', { adif: 'text' }],
  ['deleted', undefined]
])('names the field in the reason for %s = %j', (fieldName, value) => {
  expect(parseRecord('qsos', createWireQso({ [fieldName]: value }))).toEqual({
    reason: expect.stringMatching(`^${fieldName}`)
  })
})

test('adds missing milliseconds, so that timestamps compare as text', () => {
  const { record } = parseRecord('qsos', createWireQso({ updatedAt: '2026-01-05T01:00:00Z' }))
  expect(record.updatedAt).toBe('2026-01-05T01:00:00.000Z')
})

test('drops unknown fields, such as an embedded lookup history', () => {
  const qso = createWireQso()
  expect(parseRecord('qsos', { ...qso, lookup: { history: [qso] } })).toEqual({ record: qso })
})

test('reduces a tombstone with invalid content to the purged form', () => {
  const { id, updatedAt } = createWireQso()
  const purgedForm = { id, updatedAt, deleted: true }
  expect(parseRecord('qsos', { ...purgedForm, callsign: null })).toEqual({ record: purgedForm })
})
