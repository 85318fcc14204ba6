import { MAX_RECORD_BYTES } from '@yamabiko/core'
import {
  MAX_BATCH_RECORD_COUNT,
  OVERSIZED_RECORD_REASON,
  parseRecord,
  TOMBSTONE_RETENTION_MS
} from '@yamabiko/core/sync'

import { createUnauthorizedError } from '../auth/requireAuthentication.js'
import { runTransaction } from '../database.js'
import { HttpError } from '../errors.js'
import { groupRecordRows } from './groupRecordRows.js'

// Entry n takes revision $2 + n. DISTINCT ON keeps the newest version of a record that one push lists twice.
const UPSERT_SQL = `
  INSERT INTO records (account_id, list_name, id, updated_at, revision, content, purge_at)
  SELECT DISTINCT ON (list_name, id) $1::uuid, list_name, id, updated_at, $2::bigint + entry_number, content,
    CASE WHEN deleted THEN now() + interval '${TOMBSTONE_RETENTION_MS / 1000} seconds' END
  FROM unnest($3::text[], $4::text[], $5::text[], $6::boolean[], $7::text[])
    WITH ORDINALITY AS entries (list_name, id, updated_at, deleted, content, entry_number)
  ORDER BY list_name, id, updated_at DESC, entry_number
  ON CONFLICT (account_id, id, list_name) DO UPDATE
  SET updated_at = excluded.updated_at, revision = excluded.revision, content = excluded.content,
    purge_at = excluded.purge_at
  WHERE excluded.updated_at > records.updated_at
  RETURNING (revision - $2::bigint - 1)::integer AS entry_index`

function validateRecords(recordLists) {
  const entries = []
  const rejected = []
  for (const [listName, inputs] of Object.entries(recordLists)) {
    for (const input of inputs) {
      const { record, reason = OVERSIZED_RECORD_REASON } = parseRecord(listName, input)
      const content = record && JSON.stringify(record)
      if (record && Buffer.byteLength(content) <= MAX_RECORD_BYTES) {
        entries.push({ listName, id: record.id, updatedAt: record.updatedAt, deleted: record.deleted, content })
      } else {
        rejected.push({ id: typeof input?.id === 'string' ? input.id : null, reason })
      }
    }
  }
  return { entries, rejected }
}

function getColumns(entries, fieldNames) {
  return fieldNames.map((fieldName) => entries.map((entry) => entry[fieldName]))
}

/**
 * Reserves `revisionCount` revisions and returns the one before them. The account's row stays locked until the
 * transaction ends, so pushes commit in revision order and no cursor can pass an uncommitted record.
 */
async function reserveRevisions(client, accountId, revisionCount) {
  const { rows } = await client.query(
    'UPDATE accounts SET revision = revision + $2 WHERE id = $1 RETURNING revision - $2 AS previous_revision',
    [accountId, revisionCount]
  )
  // The account was deleted after this request's token was checked.
  if (rows.length === 0) throw createUnauthorizedError()
  return rows[0].previous_revision
}

/** Writes the `entries` that are newer than the stored records, and returns the stored rows of the others. */
async function writeEntries(client, accountId, entries) {
  const previousRevision = await reserveRevisions(client, accountId, entries.length)
  const columns = getColumns(entries, ['listName', 'id', 'updatedAt', 'deleted', 'content'])
  const { rows: writtenRows } = await client.query(UPSERT_SQL, [accountId, previousRevision, ...columns])
  if (writtenRows.length === entries.length) return []

  const writtenIndexes = new Set(writtenRows.map((row) => row.entry_index))
  const supersededEntries = entries.filter((_, index) => !writtenIndexes.has(index))
  const { rows } = await client.query(
    `SELECT list_name, content FROM records
     WHERE account_id = $1 AND (id, list_name) IN (SELECT * FROM unnest($2::text[], $3::text[]))`,
    [accountId, ...getColumns(supersededEntries, ['id', 'listName'])]
  )
  return rows
}

/** Stores the valid records of `recordLists` for `accountId` and returns `{ superseded, rejected }`. */
export async function pushRecords(pool, accountId, recordLists) {
  const recordCount = Object.values(recordLists).flat().length
  if (recordCount > MAX_BATCH_RECORD_COUNT) {
    const message = `The push has ${recordCount} records; the limit is ${MAX_BATCH_RECORD_COUNT}`
    throw new HttpError(413, 'payloadTooLarge', message)
  }
  const { entries, rejected } = validateRecords(recordLists)
  const supersedingRows = await runTransaction(pool, (client) => writeEntries(client, accountId, entries))
  return { superseded: groupRecordRows(supersedingRows), rejected }
}
