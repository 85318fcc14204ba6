import { isDuplicate, reviseRecord } from '@yamabiko/core'
import { mergeDuplicateQsos } from '@yamabiko/core/sync'

import { buildDuplicateWindowSql, qsoTable } from '../qsos/qsoRepository.js'

const MERGE_CHUNK_SIZE = 100

// A contact joins one pair at most, with the nearest time first. Contacts in different modes are separate contacts:
// an import offers to add them, and a merge would lose one of the modes.
const SAVE_PAIRS_SQL = `
  INSERT OR IGNORE INTO duplicateQsos (localId, pulledId)
  SELECT local.id, pulled.id FROM qsos AS pulled CROSS JOIN qsos AS local INDEXED BY qsosByStation
  WHERE pulled.id IN (SELECT value FROM json_each(?))
    AND local.deleted = 0 AND local.baseCallsign = pulled.baseCallsign AND local.id != pulled.id
    AND local.datetimeUtc ${buildDuplicateWindowSql('pulled.datetimeUtc')}
    AND local.callsign = pulled.callsign AND local.band IS pulled.band
    AND local.mode = pulled.mode AND ifnull(local.submode = pulled.submode, true)
    AND (local.isPending = 1 OR local.id IN pushedQsos)
  ORDER BY abs(julianday(local.datetimeUtc) - julianday(pulled.datetimeUtc)), local.id, pulled.id`

// A pair lapses when either contact is deleted, for example by a merge on the other device.
const LIVE_PAIRS_SQL = `
  SELECT 1 FROM duplicateQsos
  WHERE EXISTS (SELECT 1 FROM qsos WHERE id = localId AND deleted = 0)
    AND EXISTS (SELECT 1 FROM qsos WHERE id = pulledId AND deleted = 0)`

/** Pairs the contacts with `pulledIds`, which are new to this device, with unsynced local duplicates. */
export async function saveDuplicatePairs(transaction, pulledIds) {
  await transaction.query(SAVE_PAIRS_SQL, [JSON.stringify(pulledIds)])
}

export async function savePushedQsoIds(transaction, qsos) {
  await transaction.query('INSERT OR IGNORE INTO pushedQsos SELECT value FROM json_each(?)', [
    JSON.stringify(qsos.map((qso) => qso.id))
  ])
}

/** Call when a sync has completed. */
export async function finishDuplicateSearch(transaction) {
  await transaction.query('DELETE FROM pushedQsos')
  if (!(await hasDuplicatePairs(transaction))) await dismissDuplicatePairs(transaction)
}

export async function hasDuplicatePairs(executor) {
  const rows = await executor.query(`${LIVE_PAIRS_SQL} LIMIT 1`)
  return rows.length > 0
}

export async function countDuplicatePairs(executor) {
  const [{ pairCount }] = await executor.query(`SELECT count(*) AS pairCount FROM (${LIVE_PAIRS_SQL})`)
  return pairCount
}

export async function dismissDuplicatePairs(executor) {
  await executor.query('DELETE FROM duplicateQsos')
}

function isSameContact(qso, otherQso) {
  return isDuplicate(qso, otherQso) && qso.mode === otherQso.mode
}

/**
 * Returns a newer version of each stored contact that a pulled tombstone is about to delete while this device's
 * deletion of its duplicate is pending. Each device meant to retain one copy, and both deletions together leave none.
 */
export async function reviseLastCopies(transaction, pulledQsos) {
  const tombstonesById = new Map(pulledQsos.filter((qso) => qso.deleted).map((qso) => [qso.id, qso]))
  if (tombstonesById.size === 0) return []
  const storedQsos = await qsoTable.getRecords(transaction, [...tombstonesById.keys()])
  const liveQsos = storedQsos.filter((qso) => !qso.deleted && qso.updatedAt <= tombstonesById.get(qso.id).updatedAt)
  if (liveQsos.length === 0) return []

  // A copy that the other device deleted too is not one that it meant to retain.
  const deletedCopies = await qsoTable.selectRecords(
    transaction,
    `INDEXED BY pendingQsos WHERE isPending = 1 AND deleted = 1
     AND callsign IN (SELECT value FROM json_each(?)) AND id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(liveQsos.map((qso) => qso.callsign)), JSON.stringify([...tombstonesById.keys()])]
  )
  return liveQsos
    .filter((qso) => deletedCopies.some((deletedCopy) => isSameContact(qso, deletedCopy)))
    .map((qso) => reviseRecord(tombstonesById.get(qso.id), qso))
}

/** Either contact may have been edited or deleted since the pair was found. */
function isMergeable(qso, otherQso) {
  return !qso.deleted && !otherQso.deleted && isSameContact(qso, otherQso)
}

async function mergeNextPairs(transaction) {
  const rows = await transaction.query(
    `DELETE FROM duplicateQsos WHERE localId IN (SELECT localId FROM duplicateQsos LIMIT ${MERGE_CHUNK_SIZE})
     RETURNING localId, pulledId`
  )
  const idPairs = rows.map(({ localId, pulledId }) => [localId, pulledId])
  const qsos = await qsoTable.getRecords(transaction, idPairs.flat())
  const qsosById = new Map(qsos.map((qso) => [qso.id, qso]))
  const pairs = idPairs.map((ids) => ids.map((id) => qsosById.get(id))).filter((pair) => isMergeable(...pair))
  const records = pairs.flatMap((pair) => mergeDuplicateQsos(...pair))
  await qsoTable.writeRecords(transaction, records)
  return { mergedCount: pairs.length, hasMore: rows.length === MERGE_CHUNK_SIZE }
}

/** Merges every pair and returns their number. Each chunk is a transaction, so the app stays usable meanwhile. */
export async function mergeDuplicatePairs(database) {
  let totalCount = 0
  let chunk
  do {
    chunk = await database.runTransaction(mergeNextPairs)
    totalCount += chunk.mergedCount
  } while (chunk.hasMore)
  return totalCount
}
