import fc from 'fast-check'

import { createStoredQso } from '../../test/fixtures/createStoredQso.js'
import { exportLog, readQsos } from '../../test/fixtures/logFiles.js'
import { QSL_ROUTES, QSL_SENT_STATES } from '../qsos/qslStates.js'
import { EXPORT_FORMATS } from './createLogWriter.js'

const PRESETS = [
  { id: 'radio', kind: 'radio', name: '=IC-705, "改"' },
  { id: 'antenna', kind: 'antenna', name: 'ダイポール' }
]
const CP932_FRAGMENTS = [...'aZ9 ,;"\'=+-@<>\\表ソ髙ｱ', '<EOR>', '<A:1>']
const FRAGMENTS = [...CP932_FRAGMENTS, '\n', '\t', 'é', '𠮷', '😀', '\n<EOH>']

const createTextArbitrary = (fragments, maxLength) =>
  fc.option(fc.string({ unit: fc.constantFrom(...fragments), maxLength, size: 'max' }))
const createDecimalArbitrary = (min, max, divisor) => fc.integer({ min, max }).map((integer) => integer / divisor)
const createTimestampArbitrary = (stepMs) =>
  fc
    .integer({ min: -6e11 / stepMs, max: 1.8e12 / stepMs })
    .map((stepCount) => new Date(stepCount * stepMs).toISOString())

const MODE_ARBITRARY = fc.constantFrom(
  ...['CW', 'SSB', 'FM', 'AM', 'RTTY', 'FT8', 'FT4', 'DV', 'other'].map((mode) => ({ mode })),
  { mode: 'DV', submode: 'C4FM' },
  { mode: 'other', submode: 'PSK31' },
  { mode: 'other', submode: 'JT65' }
)

const HAMLOG_FIELDS = {
  callsign: fc.stringMatching(/^(JA|7K|K|VK)[0-9][A-Z]{1,3}(\/[0-9P])?$/),
  datetimeUtc: createTimestampArbitrary(60_000),
  frequencyMhz: fc.oneof(
    createDecimalArbitrary(1800, 54_000, 1000).map((frequency) => frequency.toFixed(3)),
    fc.constantFrom('0.136', '433.00', '1295.12', '10240')
  ),
  rstSent: fc.constantFrom('59', '599', '-12', '+03', '59+', null),
  rstRcvd: fc.constantFrom('41', '5NN', '-01', null),
  name: createTextArbitrary(CP932_FRAGMENTS, 8),
  theirQth: fc.oneof(createTextArbitrary(CP932_FRAGMENTS, 8), fc.constant('東京都八王子市')),
  theirAreaCode: fc.constantFrom('0101', '010103', '18010A', '25', null),
  theirGrid: fc.constantFrom('PM95', 'QN03AB', null),
  qslRoute: fc.constantFrom(...QSL_ROUTES),
  qslSent: fc.constantFrom('queued', 'sent'),
  qslRcvd: fc.boolean(),
  remarks: createTextArbitrary(CP932_FRAGMENTS, 10)
}

const ADIF_FIELDS = {
  ...HAMLOG_FIELDS,
  datetimeUtc: createTimestampArbitrary(1000),
  name: createTextArbitrary(FRAGMENTS, 8),
  myCallsign: fc.constantFrom('JA1QRZ/1', null),
  myQth: createTextArbitrary(FRAGMENTS, 8),
  myAreaCode: HAMLOG_FIELDS.theirAreaCode,
  myGrid: HAMLOG_FIELDS.theirGrid,
  myLat: fc.option(createDecimalArbitrary(-9000, 9000, 100)),
  myLon: createDecimalArbitrary(1, 18_000, 100),
  myAltitudeM: fc.option(createDecimalArbitrary(-100, 37_760, 10)),
  weather: fc.constantFrom('Clear 18°C', '-3°C', null),
  radioPresetId: fc.constantFrom('radio', null),
  antennaPresetId: fc.constantFrom('antenna', null),
  powerW: fc.option(createDecimalArbitrary(0, 1_000_000, 1000)),
  qslSent: fc.constantFrom(...QSL_SENT_STATES),
  qslSentDate: fc.constantFrom('2026-02-01', null),
  qslRcvdDate: fc.constantFrom('2026-12-31', null),
  remarks: createTextArbitrary(FRAGMENTS, 40)
}

const BACKUP_FIELDS = {
  ...ADIF_FIELDS,
  datetimeUtc: createTimestampArbitrary(1),
  frequencyMhz: fc.oneof(HAMLOG_FIELDS.frequencyMhz, fc.constantFrom('7', '7.', '1200', '7025', 'V/U', null)),
  band: fc.constantFrom('10m', 'submm', null),
  name: fc.string({ unit: 'grapheme' }),
  theirLat: fc.option(createDecimalArbitrary(-90e6, 90e6, 1e6)),
  theirLon: createDecimalArbitrary(-180e6, 180e6, 1e6),
  country: fc.constantFrom('Minami Torishima', null),
  remarks: createTextArbitrary([...FRAGMENTS, '\r\n', '\r'], 40),
  sourceFields: fc.option(fc.record({ adif: fc.record({ SIG_INFO: fc.string({ unit: 'grapheme' }) }) }))
}

/** Asserts that contacts with `fieldArbitraries` come back from `format` with equal `selectFields(qso)`. */
function assertRoundTrip(format, fieldArbitraries, selectFields) {
  const qsoArbitrary = fc
    .tuple(fc.record(fieldArbitraries), MODE_ARBITRARY)
    .map(([fields, modeFields]) => createStoredQso({ ...fields, ...modeFields }))
  const property = fc.asyncProperty(fc.array(qsoArbitrary, { minLength: 1, maxLength: 4 }), async (qsos) => {
    const importedQsos = await readQsos(exportLog(format, qsos, PRESETS).bytes, { presets: PRESETS })
    expect(importedQsos.map(selectFields)).toEqual(qsos.map(selectFields))
  })
  return fc.assert(property, { seed: 73, numRuns: 300 })
}

const selectContent = ({ id, createdAt, updatedAt, sourceFields, ...content }) => content

test('our CSV restores every field of a record', () => assertRoundTrip('csv', BACKUP_FIELDS, (qso) => qso))

test('ADIF restores the content of a contact', () => assertRoundTrip('adif', ADIF_FIELDS, selectContent))

test('HAMLOG CSV restores the fields that it has', () => assertRoundTrip('hamlog', HAMLOG_FIELDS, selectContent))

test.each(EXPORT_FORMATS)('%s leaves out a deleted contact', async (format) => {
  const qsos = [createStoredQso({ callsign: 'JA1QRA' }), { ...createStoredQso({ callsign: 'JA2QRB' }), deleted: true }]
  expect(await readQsos(exportLog(format, qsos).bytes)).toMatchObject([{ callsign: 'JA1QRA' }])
})
