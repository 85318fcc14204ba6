import fc from 'fast-check'

import { createStoredQso } from '../../test/fixtures/createStoredQso.js'
import {
  exportLog,
  formatAdifRecord,
  formatHamlogRow,
  formatZlogRow,
  readQsos,
  ZLOG_HEADER
} from '../../test/fixtures/logFiles.js'
import { parseRecord } from '../sync/index.js'
import { ENCODINGS, EXPORT_FORMATS, IMPORT_FORMATS, LogRefusal } from './index.js'

const QSO = {
  ...createStoredQso({
    name: '髙橋',
    theirAreaCode: '18010A',
    myQth: '35.68,139.76',
    powerW: 5,
    qslSent: 'sent',
    qslSentDate: '2026-02-01',
    remarks: '山頂, "強風"\n73',
    sourceFields: { adif: { CQZ: '25' }, hamlog: { qslSent: 'H', remarks1: 'a', remarks2: 'b' } }
  }),
  id: '019b8bab-0000-7000-8000-000000000000',
  createdAt: '2026-01-05T01:00:00.000Z',
  updatedAt: '2026-01-05T01:00:00.000Z'
}

const FILES = [
  ...EXPORT_FORMATS.map((format) => [format, exportLog(format, [QSO, QSO]).bytes]),
  ['zLog', Buffer.from(ZLOG_HEADER + formatZlogRow({ memo: '表示' }).repeat(2))],
  [
    'generic',
    Buffer.from(`Call;日付;Time;Freq;Band;Power;QSL Sent\n${'JA1QRA;13/1/2026;903;7,025;40m;5W;済\n'.repeat(2)}`)
  ]
]

const INSERTIONS = [...'",;\t\r\n\0<>:/-.9', '', '""', 'e99', '<EOR>', '<EOH>', '<A:999999999>', '\uFEFF', '__proto__']

const MUTATION_ARBITRARY = fc.record({
  offset: fc.noBias(fc.nat(10_000)),
  deletedCount: fc.constantFrom(0, 0, 1, 1, 3, 20, 10_000),
  insertedBytes: fc.oneof(
    fc.constantFrom(...INSERTIONS).map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 3 })
  )
})

const OPTIONS_ARBITRARY = fc.oneof(
  { weight: 4, arbitrary: fc.constant({}) },
  {
    weight: 1,
    arbitrary: fc.record({ format: fc.constantFrom(...IMPORT_FORMATS), encoding: fc.constantFrom(...ENCODINGS) })
  }
)

function applyMutation(bytes, { offset, deletedCount, insertedBytes }) {
  const start = offset % (bytes.length + 1)
  return Buffer.concat([bytes.subarray(0, start), insertedBytes, bytes.subarray(start + deletedCount)])
}

async function readQsosUnlessRefused(content, options) {
  try {
    return await readQsos(content, options)
  } catch (error) {
    if (error instanceof LogRefusal) return []
    throw error
  }
}

test.each(FILES)('a damaged %s file is refused or gives records that sync and export', (_name, bytes) => {
  const mutationsArbitrary = fc.array(MUTATION_ARBITRARY, { minLength: 1, maxLength: 5 })
  const property = fc.asyncProperty(mutationsArbitrary, OPTIONS_ARBITRARY, async (mutations, options) => {
    const qsos = await readQsosUnlessRefused(mutations.reduce(applyMutation, bytes), options)
    for (const qso of qsos) expect(parseRecord('qsos', qso)).toMatchObject({ record: qso })
    for (const format of EXPORT_FORMATS) {
      expect(await readQsosUnlessRefused(exportLog(format, qsos).bytes)).toHaveLength(qsos.length)
    }
  })
  return fc.assert(property, { seed: 73, numRuns: 300 })
})

describe.each([
  ['CSV', formatHamlogRow()],
  ['ADIF', formatAdifRecord()]
])('%s', (_name, firstRow) => {
  test.each(['"', '"a', ',', ' ', '\n', '<', '<>', '<A:1', '<A:9999>あ', '9', '\uFEFF'])(
    'followed by a megabyte of %j is read to its end',
    async (fragment) => {
      expect(await readQsos(firstRow + fragment.repeat(2 ** 20 / fragment.length))).toHaveLength(1)
    }
  )
})
