import { getTimestampRange } from '@yamabiko/core'

import { qsoTable } from '../qsos/qsoRepository.js'

// An export's `filter` is `{ format, timeZone }` with the optional `fromDate`, `toDate` and `isUnexportedOnly`.
function buildSelection(filter) {
  const { start, end } = getTimestampRange(filter, filter.timeZone)
  const conditions = [
    start && ['datetimeUtc >= ?', start],
    end && ['datetimeUtc < ?', end],
    filter.isUnexportedOnly && ['NOT EXISTS (SELECT 1 FROM exportMarks WHERE format = ? AND qsoId = id)', filter.format]
  ].filter(Boolean)
  return {
    sql: ['FROM qsos INDEXED BY qsosByTime WHERE deleted = 0', ...conditions.map(([sql]) => sql)].join(' AND '),
    parameters: conditions.map(([, parameter]) => parameter)
  }
}

export async function countFilteredQsos(executor, filter) {
  const { sql, parameters } = buildSelection(filter)
  const [{ qsoCount }] = await executor.query(`SELECT count(*) AS qsoCount ${sql}`, parameters)
  return qsoCount
}

/** Returns `{ qsoCount, unexportedCount }` for `format`. Subtracting counts avoids one mark lookup for each contact. */
export async function getExportCounts(executor, format) {
  const [{ qsoCount, markCount }] = await executor.query(
    `SELECT
      (SELECT count(*) FROM qsos) - (SELECT count(*) FROM qsos WHERE deleted = 1) AS qsoCount,
      (SELECT count(*) FROM exportMarks WHERE format = ?1) -
        (SELECT count(*) FROM qsos CROSS JOIN exportMarks WHERE deleted = 1 AND format = ?1 AND qsoId = id) AS markCount`,
    [format]
  )
  return { qsoCount, unexportedCount: qsoCount - markCount }
}

export async function getLastExportFormat(executor) {
  const [lastExport] = await executor.query('SELECT format FROM lastExport')
  return lastExport?.format ?? null
}

export async function markQsosExported(executor, format, qsoIds) {
  await executor.query('INSERT OR IGNORE INTO exportMarks SELECT ?, value FROM json_each(?)', [
    format,
    JSON.stringify(qsoIds)
  ])
}

/**
 * Stores the contacts that match `filter`, oldest first, as the export snapshot and returns their number. Whatever
 * sync changes afterwards, each is written once, and a contact that is not in the file is not marked.
 */
export async function createSnapshot(executor, filter) {
  const { sql, parameters } = buildSelection(filter)
  await executor.query('DROP TABLE IF EXISTS temp.exportSnapshot')
  await executor.query(
    `CREATE TEMP TABLE exportSnapshot AS SELECT rowid AS qsoRowid ${sql} ORDER BY datetimeUtc, id`,
    parameters
  )
  const [{ qsoCount }] = await executor.query('SELECT count(*) AS qsoCount FROM exportSnapshot')
  return qsoCount
}

/** Returns the snapshot's contacts from `offset`. One that was deleted meanwhile is returned as its tombstone. */
export function readSnapshotPage(executor, offset, pageSize) {
  return qsoTable.selectRecords(
    executor,
    'WHERE rowid IN (SELECT qsoRowid FROM exportSnapshot WHERE rowid > ? AND rowid <= ?) ORDER BY datetimeUtc, id',
    [offset, offset + pageSize]
  )
}

export async function markSnapshotExported(transaction, format) {
  await transaction.query(
    `INSERT OR IGNORE INTO exportMarks
    SELECT ?, id FROM exportSnapshot CROSS JOIN qsos WHERE qsos.rowid = qsoRowid AND deleted = 0`,
    [format]
  )
  await transaction.query('INSERT OR REPLACE INTO lastExport VALUES (1, ?)', [format])
}
