import { buildQso, createBlacklistEntry, createRecord } from '@yamabiko/core'

import { storeApi } from '../../src/store/apis/storeApi.js'
import { blacklistTable } from '../../src/store/blacklist/blacklistRepository.js'
import { presetTable } from '../../src/store/presets/presetRepository.js'
import { qsoTable } from '../../src/store/qsos/qsoRepository.js'
import { generateSampleQsos, SAMPLE_PRESETS } from './generateSampleQsos.js'

const BATCH_SIZE = 1000

async function writeSampleLog(transaction, qsoCount, onProgress) {
  await presetTable.writeRecords(transaction, SAMPLE_PRESETS)
  const sampleQsos = generateSampleQsos({ qsoCount })
  for (let offset = 0; offset < qsoCount; offset += BATCH_SIZE) {
    const batch = Array.from({ length: Math.min(BATCH_SIZE, qsoCount - offset) }, () => sampleQsos.next().value)
    await qsoTable.writeRecords(transaction, batch)
    onProgress?.(offset + batch.length)
  }
}

/**
 * Writes `seed` to the migrated `database` and returns the records made from its three lists. Every key is optional:
 * `qsos` (inputs of `buildQso`), `presets` (`{ kind, name, id? }`), `blacklistEntries` (`{ callsign, reason }`),
 * `sampleQsoCount` (the size of a generated log) and `onProgress(writtenSampleCount)`.
 */
export function seedDatabase(database, seed) {
  const qsos = (seed.qsos ?? []).map((input) => createRecord(buildQso(input)))
  const presets = (seed.presets ?? []).map((fields) => ({ ...createRecord({ detail: null }), ...fields }))
  const blacklistEntries = (seed.blacklistEntries ?? []).map((fields) => createBlacklistEntry(fields))
  return database.runTransaction(async (transaction) => {
    if (seed.sampleQsoCount) await writeSampleLog(transaction, seed.sampleQsoCount, seed.onProgress)
    await qsoTable.writeRecords(transaction, qsos)
    await presetTable.writeRecords(transaction, presets)
    await blacklistTable.writeRecords(transaction, blacklistEntries)
    return { qsos, presets, blacklistEntries }
  })
}

/** Returns the serialized, migrated database that the thunks of `store` receive. */
export function getStoreDatabase(store) {
  return store.dispatch((_dispatch, _getState, { database }) => database)
}

/** Runs `seedDatabase` for an open `store` and refreshes its queries. */
export async function seedStore(store, seed) {
  const records = await seedDatabase(getStoreDatabase(store), seed)
  store.dispatch(storeApi.util.invalidateTags(['Qso', 'Preset', 'Blacklist']))
  return records
}
