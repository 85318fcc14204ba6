import { createDuplicateIndex } from './createDuplicateIndex.js'

/**
 * Decides which of the `rows` of `readLog` are new. Pass `classifyRows` the rows in file order, in pages of any size.
 * Before each page, pass `addStoredQsos` the live contacts that its rows may duplicate and the records that have its
 * rows' ids, tombstones included. Passing a record more than once is harmless.
 */
export function createImportPlanner(rows) {
  const fileIds = new Set(rows.filter((row) => row.identity).map((row) => row.identity.id))
  const recordsById = new Map()
  // Two contacts of one backup are never duplicates of each other: their owner chose to keep both.
  const backupIndex = createDuplicateIndex()
  const otherIndex = createDuplicateIndex()
  const differentModeIndex = createDuplicateIndex()

  function addStoredQsos(qsos) {
    for (const qso of qsos) {
      const isInFile = fileIds.has(qso.id)
      if (isInFile && !recordsById.has(qso.id)) recordsById.set(qso.id, qso)
      if (!qso.deleted) (isInFile ? backupIndex : otherIndex).addQso(qso)
    }
  }

  /** A row is offered for its different mode only once, however often the file repeats it. */
  function offerDifferentMode(qso, match) {
    if (match.mode === qso.mode || differentModeIndex.findDuplicate(qso)?.mode === qso.mode) return false
    differentModeIndex.addQso(qso)
    return true
  }

  function findSkipReason({ qso, identity }) {
    const record = identity && recordsById.get(identity.id)
    if (record && !record.deleted) {
      return { reason: 'sameId', matchedId: record.id ?? null, matchedMode: record.mode, hasDifferentMode: false }
    }
    const match = otherIndex.findDuplicate(qso) ?? (identity ? null : backupIndex.findDuplicate(qso))
    if (!match) return null
    const hasDifferentMode = offerDifferentMode(qso, match)
    return { reason: 'duplicate', matchedId: match.id, matchedMode: match.mode, hasDifferentMode }
  }

  function acceptRow(row) {
    if (!row.identity) {
      otherIndex.addQso(row.qso)
      return row
    }
    const tombstone = recordsById.get(row.identity.id)
    recordsById.set(row.identity.id, row.qso)
    backupIndex.addQso(row.qso)
    return tombstone ? { ...row, deletedAt: tombstone.updatedAt } : row
  }

  /** Returns `newRows` and `skippedRows` of `{ row, reason, matchedId, matchedMode, hasDifferentMode }`. */
  function classifyRows(pageRows) {
    const newRows = []
    const skippedRows = []
    for (const row of pageRows) {
      const skipReason = findSkipReason(row)
      if (skipReason) skippedRows.push({ row, ...skipReason })
      else newRows.push(acceptRow(row))
    }
    return { newRows, skippedRows }
  }

  return { addStoredQsos, classifyRows }
}
