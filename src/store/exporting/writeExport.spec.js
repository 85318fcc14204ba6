import { EXPORT_FORMATS, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, readLog } from '@yamabiko/core/formats'

import { grantPremium } from '../../../dev/standIns/entitlements.js'
import { createDistinctInputs } from '../../../test/fixtures/createDistinctInputs.js'
import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { createHamlogText } from '../../../test/fixtures/logFiles.js'
import { createQsoEndpoint } from '../../../test/store/createQsoEndpoint.js'
import { openTransferStore } from '../../../test/store/openTransferStore.js'
import { listPresets } from '../presets/presetRepository.js'
import { qsoApi } from '../qsos/qsoApi.js'
import { exportApi } from './exportApi.js'
import { writeExport } from './writeExport.js'

const { setQsoDeleted } = qsoApi.endpoints
const { markExported } = exportApi.endpoints

async function readCallsigns({ files: [file] }) {
  return (await readLog(file.bytes)).rows.map((row) => row.qso.callsign)
}

/** Preset ids differ between devices, so they are replaced by the names. */
async function listQsosWithPresetNames({ database, listQsos }) {
  const namesById = new Map((await listPresets(database)).map((preset) => [preset.id, preset.name]))
  return (await listQsos()).map(({ radioPresetId, antennaPresetId, ...qso }) => ({
    ...qso,
    radioName: namesById.get(radioPresetId),
    antennaName: namesById.get(antennaPresetId)
  }))
}

describe('writeExport', () => {
  test.each(EXPORT_FORMATS)('omits a deleted contact from %s and from its count', async (format) => {
    const { store, qsos, callEndpoint, exportLog } = await openTransferStore({
      qsos: [{ callsign: 'JA1QRA' }, { callsign: 'JA2QRB' }]
    })
    store.dispatch(grantPremium())
    await callEndpoint(setQsoDeleted, { id: qsos[1].id, deleted: true })
    const output = await exportLog({ format })
    expect(await readCallsigns(output)).toEqual(['JA1QRA'])
    expect(output.qsoCount).toBe(1)
  })

  test.each([
    ['UTC', ['JA2QRB', 'JA3QRC']],
    ['JST', ['JA1QRA', 'JA2QRB']]
  ])('takes a date range as whole days in %s', async (timeZone, expectedCallsigns) => {
    const { exportLog } = await openTransferStore({
      qsos: [
        { callsign: 'JA3QRC', datetimeUtc: '2026-01-05T23:59:59.000Z' },
        { callsign: 'JA1QRA', datetimeUtc: '2026-01-04T23:59:59.000Z' },
        { callsign: 'JA2QRB', datetimeUtc: '2026-01-05T00:00:00.000Z' }
      ]
    })
    const output = await exportLog({ format: 'csv', timeZone, fromDate: '2026-01-05', toDate: '2026-01-05' })
    expect(await readCallsigns(output)).toEqual(expectedCallsigns)
  })

  test('rejects ADIF without a subscription', async () => {
    const { exportLog } = await openTransferStore({ qsos: [{}] })
    await expect(exportLog({ format: 'adif' })).rejects.toMatchObject({ code: 'premiumRequired' })
  })

  test('does not append to the file of an earlier export', async () => {
    const { exportLog } = await openTransferStore({ qsos: [{}] })
    await exportLog({ format: 'hamlog' })
    expect(await readCallsigns(await exportLog({ format: 'hamlog' }))).toEqual(['JA1ABC'])
  })

  test('leaves no partial file when it is cancelled', async () => {
    const { store, services } = await openTransferStore({ qsos: [{}] })
    const result = store.dispatch(writeExport({ format: 'csv', timeZone: 'UTC' }, { signal: AbortSignal.abort() }))
    await expect(result).rejects.toMatchObject({ code: 'cancelled' })
    expect(services.files.getExportFiles()).toEqual([])
  })
})

describe('the CSV backup', () => {
  test('restores every field on another device', async () => {
    const source = await openTransferStore({ sampleQsoCount: 300 })
    const target = await openTransferStore()
    await target.importFile((await source.exportLog({ format: 'csv' })).files[0].bytes)
    expect(await listQsosWithPresetNames(target)).toEqual(await listQsosWithPresetNames(source))
  })

  test('matches by id a contact that was edited after the backup', async () => {
    const { qsos, callEndpoint, exportLog, importFile, listCallsigns } = await openTransferStore({ qsos: [{}] })
    const { files } = await exportLog({ format: 'csv' })
    await callEndpoint(qsoApi.endpoints.updateQso, { id: qsos[0].id, changes: { callsign: 'JA9XYZ' } })
    await importFile(files[0].bytes)
    expect(await listCallsigns()).toEqual(['JA9XYZ'])
  })

  test('restores a contact that was deleted after the backup', async () => {
    const { qsos, callEndpoint, exportLog, importFile, listQsos } = await openTransferStore({ qsos: [{}] })
    const { files } = await exportLog({ format: 'csv' })
    await callEndpoint(setQsoDeleted, { id: qsos[0].id, deleted: true })
    await importFile(files[0].bytes)
    expect(await listQsos()).toMatchObject([{ id: qsos[0].id }])
  })

  test('is split at the row limit of an import', async () => {
    const { exportLog } = await openTransferStore({ qsos: createDistinctInputs(MAX_IMPORT_ROWS + 1) })
    const { files } = await exportLog({ format: 'csv' })
    const logs = await Promise.all(files.map((file) => readLog(file.bytes)))
    expect(logs.map((log) => log.rows.length)).toEqual([MAX_IMPORT_ROWS, 1])
  }, 240_000)

  test('is split at the size limit of an import', async () => {
    const sourceFields = { adif: { NOTES: 'x'.repeat(53_000) } }
    const { exportLog } = await openTransferStore({
      qsos: createDistinctInputs(1000).map((row) => ({ ...row, sourceFields }))
    })
    const { files } = await exportLog({ format: 'csv' })
    expect(files.map((file) => file.bytes.length <= MAX_IMPORT_BYTES)).toEqual([true, true])
  }, 240_000)
})

describe('export marks', () => {
  test('are not set by writing a file alone', async () => {
    const { exportLog, countUnexported } = await openTransferStore({ qsos: [{}] })
    await exportLog({ format: 'hamlog' })
    expect(await countUnexported('hamlog')).toBe(1)
  })

  test('apply to one format', async () => {
    const { callEndpoint, exportLog, countUnexported } = await openTransferStore({ qsos: [{}] })
    await exportLog({ format: 'hamlog' })
    await callEndpoint(markExported, 'hamlog')
    expect([await countUnexported('hamlog'), await countUnexported('csv')]).toEqual([0, 1])
  })

  test('leave an older contact that arrived during the share for the next export', async () => {
    const { callEndpoint, exportLog } = await openTransferStore({ qsos: [{}] })
    await exportLog({ format: 'hamlog' })
    await callEndpoint(
      createQsoEndpoint,
      createQsoInput({ callsign: 'JA2OLD', datetimeUtc: '2020-01-01T00:00:00.000Z' })
    )
    await callEndpoint(markExported, 'hamlog')
    expect(await readCallsigns(await exportLog({ format: 'hamlog', isUnexportedOnly: true }))).toEqual(['JA2OLD'])
  })

  test('are set by an import for both added and matched contacts', async () => {
    const { importFile, countUnexported } = await openTransferStore({ qsos: [{}] })
    await importFile(createHamlogText([{}, { callsign: 'JA2QRB' }]))
    expect([await countUnexported('hamlog'), await countUnexported('csv')]).toEqual([0, 2])
  })

  test('are not set by an import for a match in another mode', async () => {
    const { importFile, countUnexported } = await openTransferStore({ qsos: [{}] })
    await importFile(createHamlogText([{ mode: 'SSB' }]))
    expect(await countUnexported('hamlog')).toBe(1)
  })

  test('of a deleted contact do not affect the counts', async () => {
    const { qsos, callEndpoint, exportLog } = await openTransferStore({ qsos: [{}] })
    await exportLog({ format: 'csv' })
    await callEndpoint(markExported, 'csv')
    await callEndpoint(setQsoDeleted, { id: qsos[0].id, deleted: true })
    await callEndpoint(createQsoEndpoint, createQsoInput({ callsign: 'JA2QRB' }))
    expect(await callEndpoint(exportApi.endpoints.getExportCounts, 'csv')).toEqual({ qsoCount: 1, unexportedCount: 1 })
  })
})
