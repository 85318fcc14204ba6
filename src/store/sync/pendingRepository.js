import { MAX_BATCH_RECORD_COUNT } from '@yamabiko/core/sync'

import { SYNCED_LISTS } from './syncedLists.js'

const LISTED_REJECTION_COUNT = 20

// A rejected record stays pending, so that an older version from the server cannot overwrite it.
const REJECTIONS_SQL = SYNCED_LISTS.map(
  ({ listName, table, titleField }) => `
    SELECT '${listName}' AS listName, id, ${titleField} AS title, rejectedRecords.reason AS reason
    FROM rejectedRecords CROSS JOIN ${table.tableName} USING (id, updatedAt) WHERE isPending = 1`
).join(' UNION ALL')

const PENDING_COUNT_SQL = SYNCED_LISTS.map(
  ({ table }) => `(SELECT count(*) FROM ${table.tableName} WHERE isPending = 1)`
).join(' + ')

/** Returns the next records of `list` to push, in the protocol's form. */
export async function listPendingRecords(executor, { table, titleField }) {
  const records = await table.selectRecords(
    executor,
    `AS record WHERE isPending = 1
     AND NOT EXISTS (SELECT 1 FROM rejectedRecords WHERE id = record.id AND updatedAt = record.updatedAt)
     LIMIT ${MAX_BATCH_RECORD_COUNT}`
  )
  return records.map((record) => (record.deleted && record[titleField] === null ? getPurgedForm(record) : record))
}

export function getPurgedForm({ id, updatedAt }) {
  return { id, updatedAt, deleted: true }
}

/** Counts the changes that wait to be pushed. Rejected ones do not. */
export async function countPendingRecords(executor) {
  const [{ pendingCount }] = await executor.query(
    `SELECT ${PENDING_COUNT_SQL} - (SELECT count(*) FROM (${REJECTIONS_SQL})) AS pendingCount`
  )
  return pendingCount
}

/** Clears the pending mark of each of the pushed `records` whose row is unchanged since it was sent. */
export async function acknowledgeRecords(transaction, { table }, records) {
  await transaction.query(
    `UPDATE ${table.tableName} SET isPending = 0
     WHERE (id, updatedAt) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(records.map(({ id, updatedAt }) => [id, updatedAt]))]
  )
}

/** Each of `rejections` is `{ id, updatedAt, reason }`. */
export async function saveRejections(executor, rejections) {
  await executor.query(
    `INSERT OR REPLACE INTO rejectedRecords (id, updatedAt, reason)
     SELECT value ->> 'id', value ->> 'updatedAt', value ->> 'reason' FROM json_each(?)`,
    [JSON.stringify(rejections)]
  )
}

/** Returns `rejectedCount`, and the first `rejections` as `{ listName, id, title, reason }`. */
export async function getRejectionSummary(executor) {
  const rows = await executor.query(
    `SELECT *, count(*) OVER () AS rejectedCount FROM (${REJECTIONS_SQL}) LIMIT ${LISTED_REJECTION_COUNT}`
  )
  return { rejectedCount: rows[0]?.rejectedCount ?? 0, rejections: rows.map(({ rejectedCount, ...row }) => row) }
}

export async function clearRejections(executor) {
  await executor.query('DELETE FROM rejectedRecords')
}

export async function queueAllRecords(transaction) {
  await clearRejections(transaction)
  for (const { table } of SYNCED_LISTS) {
    await transaction.query(`UPDATE ${table.tableName} SET isPending = 1 WHERE isPending = 0`)
  }
}
