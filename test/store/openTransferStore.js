import { seedStore } from '../../dev/sampleLog/seedStore.js'
import { exportApi } from '../../src/store/exporting/exportApi.js'
import { writeExport } from '../../src/store/exporting/writeExport.js'
import { importLog } from '../../src/store/importing/importActions.js'
import { previewImport } from '../../src/store/importing/previewActions.js'
import { qsoTable } from '../../src/store/qsos/qsoRepository.js'
import { createQsoInput } from '../fixtures/createQsoInput.js'
import { openTestStore } from './openTestStore.js'

/** Returns a seeded `openTestStore` with the steps that import and export tests share. */
export async function openTransferStore({ qsos = [], ...seed } = {}) {
  const device = await openTestStore()
  const { store, services, database, callEndpoint } = device
  const records = await seedStore(store, { ...seed, qsos: qsos.map(createQsoInput) })

  const previewFile = (content) => store.dispatch(previewImport({ bytes: Buffer.from(content) }))

  async function importFile(content, { queueUnsentCards = true } = {}) {
    return store.dispatch(importLog({ preview: await previewFile(content), queueUnsentCards }))
  }

  /** Returns the result of `writeExport` with its `files`. */
  async function exportLog(filter) {
    const output = await store.dispatch(writeExport({ timeZone: 'UTC', ...filter }))
    return { ...output, files: services.files.getExportFiles() }
  }

  const listQsos = () => qsoTable.selectRecords(database, 'WHERE deleted = 0 ORDER BY datetimeUtc, callsign')

  return {
    ...device,
    ...records,
    previewFile,
    importFile,
    exportLog,
    listQsos,
    listCallsigns: async () => (await listQsos()).map((qso) => qso.callsign),
    countUnexported: async (format) => (await callEndpoint(exportApi.endpoints.getExportCounts, format)).unexportedCount
  }
}
