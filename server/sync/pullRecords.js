import { MAX_BATCH_BYTES, MAX_BATCH_RECORD_COUNT } from '@yamabiko/core/sync'

import { HttpError } from '../errors.js'
import { groupRecordRows } from './groupRecordRows.js'

// A cursor is `<sync epoch>.<revision>`.
const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})$/

// `lead` is evaluated before either limit, so the page's last row tells whether another one follows.
const PAGE_SQL = `
  SELECT list_name, content, revision, has_more FROM (
    SELECT list_name, content, revision,
      lead(revision) OVER by_revision IS NOT NULL AS has_more,
      sum(octet_length(content)) OVER by_revision AS total_bytes
    FROM (
      SELECT list_name, content, revision FROM records
      WHERE account_id = $1 AND revision > $2 ORDER BY revision LIMIT ${MAX_BATCH_RECORD_COUNT + 1}
    ) AS next_records
    WINDOW by_revision AS (ORDER BY revision)
  ) AS measured_records
  WHERE total_bytes <= ${MAX_BATCH_BYTES} ORDER BY revision LIMIT ${MAX_BATCH_RECORD_COUNT}`

function getCursorRevision(cursor, session) {
  if (cursor === '') return 0
  const match = CURSOR_PATTERN.exec(cursor)
  if (!match) {
    throw new HttpError(400, 'invalidRequest', 'querystring.since: Expected an empty value or the cursor of a pull')
  }
  const revision = Number(match[2])
  // A revision that the account has not reached also reveals a restored database.
  if (match[1] !== session.syncEpoch || revision > session.revision) {
    throw new HttpError(409, 'staleCursor', 'The cursor is from another sync epoch; push all records and pull again')
  }
  return revision
}

/** Returns the page of the records of the account of `session` that were written after the cursor `since`. */
export async function pullRecords(pool, session, since) {
  const sinceRevision = getCursorRevision(since, session)
  const { rows } = await pool.query(PAGE_SQL, [session.accountId, sinceRevision])
  const lastRow = rows.at(-1)
  return {
    ...groupRecordRows(rows),
    cursor: `${session.syncEpoch}.${lastRow?.revision ?? sinceRevision}`,
    hasMore: lastRow?.has_more ?? false
  }
}
