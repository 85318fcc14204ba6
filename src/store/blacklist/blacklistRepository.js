import { BLACKLIST_ENTRY_FIELDS, createBlacklistEntry, getBaseCallsign, reviseRecord } from '@yamabiko/core'

import { createRecordTable } from '../db/createRecordTable.js'

export const blacklistTable = createRecordTable({ tableName: 'blacklistEntries', fieldNames: BLACKLIST_ENTRY_FIELDS })

export function listBlacklistEntries(executor) {
  return blacklistTable.selectRecords(executor, 'WHERE deleted = 0 ORDER BY callsign')
}

/** Returns the entry for the base callsign within the normalized `callsign`, or null. */
export async function findBlacklistEntry(executor, callsign) {
  const [entry] = await blacklistTable.selectRecords(executor, 'WHERE deleted = 0 AND callsign = ?', [
    getBaseCallsign(callsign)
  ])
  return entry ?? null
}

/**
 * Adds the base callsign within the normalized `callsign`, or edits its existing entry.
 * `editedId` names the entry being edited. Ids derive from callsigns, so a changed callsign deletes that entry.
 */
export async function saveBlacklistEntry(transaction, { callsign, reason, editedId }) {
  const newEntry = createBlacklistEntry({ callsign: getBaseCallsign(callsign), reason })
  const [storedEntry] = await blacklistTable.getRecords(transaction, [newEntry.id])
  const entry = storedEntry ? reviseRecord(storedEntry, storedEntry.deleted ? newEntry : { reason }) : newEntry
  await blacklistTable.writeRecords(transaction, [entry])
  if (editedId && editedId !== entry.id) await blacklistTable.setDeleted(transaction, [editedId], true)
  return entry
}
