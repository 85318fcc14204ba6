import { calculateDistanceKm, getBand, getMyLocation, getTheirLocation, resolveCountry } from '@yamabiko/core'
import { parseRecord } from '@yamabiko/core/sync'

import { reviseLastCopies, saveDuplicatePairs } from './duplicateRepository.js'

/**
 * Another program may omit derived fields, or combine values as the app never does. Every device normalizes to the
 * same values, so this is not an edit.
 */
function normalizeQso(qso) {
  if (!qso.callsign) return qso
  if (qso.qslRoute === 'none' && qso.qslSent === 'queued') qso.qslSent = 'no'
  if (qso.theirLat == null || qso.theirLon == null) Object.assign(qso, { theirLat: null, theirLon: null })
  if (qso.myLat == null || qso.myLon == null) Object.assign(qso, { myLat: null, myLon: null })
  qso.band = getBand(qso.frequencyMhz) ?? qso.band
  qso.country ??= resolveCountry(qso.callsign)?.name
  const hasPositions = qso.myLat !== null && qso.theirLat !== null
  if (hasPositions) qso.distanceKm ??= calculateDistanceKm(getMyLocation(qso), getTheirLocation(qso))
  return qso
}

/** Returns a function that gives the stored `{ updatedAt, isPending }` for one of `inputs`, or undefined. */
async function loadStoredVersions(transaction, { table }, inputs) {
  const rows = await transaction.query(
    `SELECT id, updatedAt, isPending FROM ${table.tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(inputs.map((input) => input?.id))]
  )
  const rowsById = new Map(rows.map((row) => [row.id, row]))
  return (input) => rowsById.get(input?.id)
}

/** Returns the valid records among `inputs`, and lists the others in `unreadableRecords`. */
async function validateRecords(transaction, { list, inputs, appVersion }) {
  const records = []
  const unreadableIds = []
  for (const input of inputs) {
    const { record } = parseRecord(list.listName, input)
    if (record) records.push(list.listName === 'qsos' ? normalizeQso(record) : record)
    else unreadableIds.push(typeof input?.id === 'string' ? input.id : '')
  }
  await transaction.query('DELETE FROM unreadableRecords WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(records.map((record) => record.id))
  ])
  await transaction.query('INSERT OR IGNORE INTO unreadableRecords SELECT value, ? FROM json_each(?)', [
    appVersion,
    JSON.stringify(unreadableIds)
  ])
  return records
}

/** Stores the pulled `inputs` of `list`. Each yields only to a newer pending edit. Returns the number written. */
export async function applyPulledRecords(transaction, { list, inputs, appVersion }) {
  const getStoredVersion = await loadStoredVersions(transaction, list, inputs)
  // Every pushed record comes back in a pull. Skipping it spares the validation, the write and a screen refresh.
  const changedInputs = inputs.filter((input) => {
    const stored = getStoredVersion(input)
    return !stored || stored.isPending || stored.updatedAt !== input.updatedAt
  })
  if (changedInputs.length === 0) return 0

  const validRecords = await validateRecords(transaction, { list, inputs: changedInputs, appVersion })
  const records = validRecords.filter((record) => {
    const stored = getStoredVersion(record)
    return !(stored?.isPending && stored.updatedAt > record.updatedAt)
  })
  const lastCopies = list.listName === 'qsos' ? await reviseLastCopies(transaction, validRecords) : []
  await list.table.writeRecords(transaction, records, { isPending: false })
  if (lastCopies.length > 0) await list.table.writeRecords(transaction, lastCopies)
  if (list.listName === 'qsos') {
    const newIds = records.filter((qso) => !qso.deleted && !getStoredVersion(qso)).map((qso) => qso.id)
    await saveDuplicatePairs(transaction, newIds)
  }
  return records.length
}

/**
 * Stores the `inputs` that superseded pushed records, and returns the number written. Call it after
 * `acknowledgeRecords`: a row that is still pending then was edited during the push, and is kept.
 */
export async function applySupersedingRecords(transaction, { list, inputs, appVersion }) {
  if (inputs.length === 0) return 0
  const getStoredVersion = await loadStoredVersions(transaction, list, inputs)
  const validRecords = await validateRecords(transaction, { list, inputs, appVersion })
  const records = validRecords.filter((record) => !getStoredVersion(record)?.isPending)
  await list.table.writeRecords(transaction, records, { isPending: false })
  return records.length
}

export async function countUnreadableRecords(executor) {
  const [{ unreadableCount }] = await executor.query('SELECT count(*) AS unreadableCount FROM unreadableRecords')
  return unreadableCount
}

/** Tests whether a version other than `appVersion` skipped a record, which this version might be able to read. */
export async function hasRecordsSkippedByOtherVersion(executor, appVersion) {
  const rows = await executor.query('SELECT 1 FROM unreadableRecords WHERE appVersion != ? LIMIT 1', [appVersion])
  return rows.length > 0
}
