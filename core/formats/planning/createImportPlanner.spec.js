import fc from 'fast-check'

import { createStoredQso } from '../../../test/fixtures/createStoredQso.js'
import { exportLog, formatHamlogRow, readLogContent, readQsos } from '../../../test/fixtures/logFiles.js'
import { isDuplicate } from '../../qsos/duplicates.js'
import { createImportPlanner } from './createImportPlanner.js'
import { createRecordBuilder } from './createRecordBuilder.js'

function classifyRows(rows, storedQsos) {
  const planner = createImportPlanner(rows)
  planner.addStoredQsos(storedQsos)
  return planner.classifyRows(rows)
}

async function planImport(content, storedQsos = []) {
  return classifyRows((await readLogContent(content)).rows, storedQsos)
}

test('a second import of a file skips every row', async () => {
  const text = formatHamlogRow() + formatHamlogRow({ call: 'JA2QRB' })
  const storedQsos = await readQsos(text)
  expect(await planImport(text, storedQsos)).toMatchObject({
    newRows: [],
    skippedRows: storedQsos.map((qso) => ({ reason: 'duplicate', matchedId: qso.id, hasDifferentMode: false }))
  })
})

test('a frequency and its band label in one file are duplicates', async () => {
  const plan = await planImport(formatHamlogRow({ frequency: '1295.1200' }) + formatHamlogRow({ frequency: '1200' }))
  expect(plan).toMatchObject({ newRows: [{ line: 1 }], skippedRows: [{ row: { line: 2 }, matchedId: null }] })
})

test('a deleted contact is no duplicate', async () => {
  const [qso] = await readQsos(formatHamlogRow())
  expect((await planImport(formatHamlogRow(), [{ ...qso, deleted: true }])).newRows).toHaveLength(1)
})

describe('a duplicate in another mode', () => {
  const TEXT = formatHamlogRow() + formatHamlogRow({ mode: 'SSB' }).repeat(2)

  test('is offered once', async () => {
    const { skippedRows } = await planImport(TEXT)
    expect(skippedRows).toMatchObject([{ hasDifferentMode: true, matchedMode: 'CW' }, { hasDifferentMode: false }])
  })

  test('is not offered when the log has both modes', async () => {
    const { skippedRows } = await planImport(TEXT, await readQsos(TEXT))
    expect(skippedRows.map((skippedRow) => skippedRow.hasDifferentMode)).toEqual([false, false, false])
  })
})

describe('a backup', () => {
  const qso = createStoredQso()
  const { bytes } = exportLog('csv', [qso])

  test('matches a contact by id after it was edited', async () => {
    const plan = await planImport(bytes, [{ ...qso, callsign: 'JA2QRB' }])
    expect(plan.skippedRows).toMatchObject([{ reason: 'sameId', matchedId: qso.id }])
  })

  test('skips a duplicate that the log has under another id', async () => {
    expect((await planImport(bytes, [createStoredQso()])).skippedRows).toMatchObject([{ reason: 'duplicate' }])
  })

  test('restores two contacts that duplicate each other', async () => {
    expect((await planImport(exportLog('csv', [qso, createStoredQso()]).bytes)).newRows).toHaveLength(2)
  })

  test('adds a repeated id once', async () => {
    expect((await planImport(exportLog('csv', [qso, qso]).bytes)).newRows).toHaveLength(1)
  })

  test('restores a deleted contact with an updatedAt after its deletion', async () => {
    const { newRows } = await planImport(bytes, [{ id: qso.id, updatedAt: '2099-01-01T00:00:00.000Z', deleted: true }])
    const { qsos } = createRecordBuilder().buildRecords(newRows)
    expect(qsos).toEqual([{ ...qso, updatedAt: '2099-01-01T00:00:00.001Z' }])
  })
})

test('accepts the same rows as comparing every pair with isDuplicate', () => {
  const qsosArbitrary = fc.array(
    fc.record({
      callsign: fc.constantFrom('JA1QRA', 'JA2QRB'),
      band: fc.constantFrom('40m', null),
      mode: fc.constantFrom('CW', 'SSB'),
      datetimeUtc: fc.nat(40).map((stepCount) => new Date(stepCount * 20_000).toISOString())
    }),
    { maxLength: 30, size: 'max' }
  )
  const property = fc.property(qsosArbitrary, qsosArbitrary, (storedQsos, fileQsos) => {
    const expectedQsos = []
    for (const qso of fileQsos) {
      if (![...storedQsos, ...expectedQsos].some((otherQso) => isDuplicate(qso, otherQso))) expectedQsos.push(qso)
    }
    const rows = fileQsos.map((qso) => ({ qso, identity: null }))
    expect(classifyRows(rows, storedQsos).newRows.map((row) => row.qso)).toEqual(expectedQsos)
  })
  fc.assert(property, { seed: 73, numRuns: 300 })
})
