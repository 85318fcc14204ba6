import { createDistinctInputs } from '../../../test/fixtures/createDistinctInputs.js'
import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { createHamlogText } from '../../../test/fixtures/logFiles.js'
import { createQsoEndpoint } from '../../../test/store/createQsoEndpoint.js'
import { openTransferStore } from '../../../test/store/openTransferStore.js'
import { listPresets } from '../presets/presetRepository.js'
import { qsoTable } from '../qsos/qsoRepository.js'
import { TASK_PAGE_SIZE } from '../tasks.js'
import { addRowsWithDifferentMode, importLog, undoImport } from './importActions.js'

const CSV_WITH_RADIO = 'Call,Date,Time,Rig\nJA2QRB,2026-01-05,01:00,FT-818\n'

function getCounts({ addedQsoIds, skippedRows, failures }) {
  return { added: addedQsoIds.length, skipped: skippedRows.length, failed: failures.length }
}

/** Calls `listener` after the driver has written each page of contacts. */
function addPageListener({ database: driver }, listener) {
  const { execute } = driver
  driver.execute = async (sql, parameters) => {
    const rows = await execute(sql, parameters)
    if (sql.includes('INSERT INTO qsos')) listener()
    return rows
  }
}

describe('importLog', () => {
  test('reports added, skipped and failed rows', async () => {
    const { importFile } = await openTransferStore({ qsos: [{}] })
    const report = await importFile(createHamlogText([{}, { callsign: 'JA2QRB' }, { callsign: 'JA3QRC', date: '' }]))
    expect(getCounts(report)).toEqual({ added: 1, skipped: 1, failed: 1 })
  })

  test('skips every row when a file is imported twice', async () => {
    const { importFile } = await openTransferStore()
    const text = createHamlogText(createDistinctInputs(2))
    await importFile(text)
    expect(getCounts(await importFile(text))).toEqual({ added: 0, skipped: 2, failed: 0 })
  })

  test.each([
    ['2026-01-05T00:57:59.000Z', 0],
    ['2026-01-05T00:58:00.000Z', 1],
    ['2026-01-05T01:02:00.000Z', 1],
    ['2026-01-05T01:02:01.000Z', 0]
  ])('with a stored contact at %s, skips %i row at 01:00', async (datetimeUtc, skippedCount) => {
    const { importFile } = await openTransferStore({ qsos: [{ datetimeUtc }] })
    expect((await importFile(createHamlogText([{}]))).skippedRows).toHaveLength(skippedCount)
  })

  test('skips the duplicate of a portable callsign', async () => {
    const { importFile } = await openTransferStore({ qsos: [{ callsign: 'JA1ABC/7' }] })
    expect((await importFile(createHamlogText([{ callsign: 'JA1ABC/7' }]))).skippedRows).toHaveLength(1)
  })

  test('treats a frequency and its band name in one file as duplicates', async () => {
    const { importFile } = await openTransferStore()
    const report = await importFile(createHamlogText([{ frequency: '1295.1200' }, { frequency: '1200' }]))
    expect(getCounts(report)).toEqual({ added: 1, skipped: 1, failed: 0 })
  })

  test('skips a contact that was stored after the preview', async () => {
    const { store, previewFile, callEndpoint } = await openTransferStore()
    const preview = await previewFile(createHamlogText([{}]))
    await callEndpoint(createQsoEndpoint, createQsoInput())
    expect(getCounts(await store.dispatch(importLog({ preview })))).toEqual({ added: 0, skipped: 1, failed: 0 })
  })

  test.each([
    [true, 'queued'],
    [false, 'no']
  ])('with queueUnsentCards %s, stores an unsent card as %s', async (queueUnsentCards, qslSent) => {
    const { importFile, listQsos } = await openTransferStore()
    await importFile(createHamlogText([{}]), { queueUnsentCards })
    expect(await listQsos()).toMatchObject([{ qslRoute: 'bureau', qslSent }])
  })

  test('adds nothing if it is cancelled after a page was written', async () => {
    const { store, services, previewFile, listQsos } = await openTransferStore()
    const preview = await previewFile(createHamlogText(createDistinctInputs(TASK_PAGE_SIZE + 1)))
    const controller = new AbortController()
    addPageListener(services, () => controller.abort())
    const result = store.dispatch(importLog({ preview }, { signal: controller.signal }))
    await expect(result).rejects.toMatchObject({ code: 'cancelled' })
    expect(await listQsos()).toEqual([])
  })

  test('adds nothing if the disk fills after a page was written', async () => {
    const { services, importFile, listQsos } = await openTransferStore()
    addPageListener(services, () => services.database.setFault('diskFull'))
    await expect(importFile(createHamlogText(createDistinctInputs(TASK_PAGE_SIZE + 1)))).rejects.toThrow('disk is full')
    expect(await listQsos()).toEqual([])
  })
})

describe('addRowsWithDifferentMode', () => {
  test('adds only the skipped rows whose mode differs', async () => {
    const { store, importFile, listQsos } = await openTransferStore({ qsos: [{}] })
    const report = await importFile(createHamlogText([{}, { mode: 'SSB', time: '10:01J' }]))
    const updatedReport = await store.dispatch(addRowsWithDifferentMode(report))
    expect(getCounts(updatedReport)).toEqual({ added: 1, skipped: 1, failed: 0 })
    expect((await listQsos()).map((qso) => qso.mode)).toEqual(['CW', 'SSB'])
  })

  test('is not offered again for a row that it has added', async () => {
    const { store, importFile } = await openTransferStore()
    const text = createHamlogText([{}, { mode: 'SSB' }])
    await store.dispatch(addRowsWithDifferentMode(await importFile(text)))
    const { skippedRows } = await importFile(text)
    expect(skippedRows.map((row) => row.hasDifferentMode)).toEqual([false, false])
  })
})

describe('undoImport', () => {
  test('removes the imported contacts and no others', async () => {
    const { store, importFile, listCallsigns } = await openTransferStore({ qsos: [{}] })
    const report = await importFile(createHamlogText([{ mode: 'SSB' }, { callsign: 'JA2QRB' }]))
    await store.dispatch(undoImport(await store.dispatch(addRowsWithDifferentMode(report))))
    expect(await listCallsigns()).toEqual(['JA1ABC'])
  })

  test('leaves a newer tombstone for sync', async () => {
    const { store, database, importFile, listQsos } = await openTransferStore()
    const report = await importFile(createHamlogText([{}]))
    const [importedQso] = await listQsos()
    await store.dispatch(undoImport(report))
    const [tombstone] = await qsoTable.selectRecords(database, 'WHERE deleted = 1 AND isPending = 1')
    expect(Date.parse(tombstone.updatedAt)).toBeGreaterThan(Date.parse(importedQso.updatedAt))
  })

  test('removes a preset that the import created', async () => {
    const { store, database, importFile } = await openTransferStore()
    const report = await importFile(CSV_WITH_RADIO)
    expect(await listPresets(database)).toHaveLength(1)
    await store.dispatch(undoImport(report))
    expect(await listPresets(database)).toEqual([])
  })

  test('retains a created preset that another contact now uses', async () => {
    const { store, database, importFile, callEndpoint } = await openTransferStore()
    const report = await importFile(CSV_WITH_RADIO)
    await callEndpoint(createQsoEndpoint, createQsoInput({ radioPresetId: report.addedPresetIds[0] }))
    await store.dispatch(undoImport(report))
    expect(await listPresets(database)).toMatchObject([{ name: 'FT-818' }])
  })

  test('lets the same file be imported again', async () => {
    const { store, importFile } = await openTransferStore()
    await store.dispatch(undoImport(await importFile(createHamlogText([{}]))))
    expect((await importFile(createHamlogText([{}]))).addedQsoIds).toHaveLength(1)
  })
})
