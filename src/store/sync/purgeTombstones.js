import { TOMBSTONE_RETENTION_MS } from '@yamabiko/core/sync'

import { getPurgedForm } from './pendingRepository.js'
import { SYNCED_LISTS } from './syncedLists.js'

const PURGE_CHUNK_SIZE = 500

/** Returns the number of tombstones purged. The purge is not an edit: `updatedAt` and the pending mark stay. */
async function purgeNextTombstones(transaction, { table, titleField }, cutoffTimestamp) {
  const rows = await transaction.query(
    `SELECT id, updatedAt, isPending FROM ${table.tableName}
     WHERE deleted = 1 AND ${titleField} IS NOT NULL AND updatedAt <= ? LIMIT ${PURGE_CHUNK_SIZE}`,
    [cutoffTimestamp]
  )
  for (const isPending of [true, false]) {
    const tombstones = rows.filter((row) => Boolean(row.isPending) === isPending).map(getPurgedForm)
    if (tombstones.length > 0) await table.writeRecords(transaction, tombstones, { isPending })
  }
  return rows.length
}

/** Erases the content of the records that were deleted at least 30 days ago, whether signed in or not. */
export async function purgeTombstones(database) {
  const cutoffTimestamp = new Date(Date.now() - TOMBSTONE_RETENTION_MS).toISOString()
  for (const list of SYNCED_LISTS) {
    let purgedCount
    do {
      purgedCount = await database.runTransaction((transaction) =>
        purgeNextTombstones(transaction, list, cutoffTimestamp)
      )
    } while (purgedCount === PURGE_CHUNK_SIZE)
  }
}
