import { queueAllRecords } from './pendingRepository.js'

export async function getSyncState(executor) {
  const [row] = await executor.query('SELECT accountId, email, isEnabled, cursor, lastSyncedAt FROM syncState')
  return { ...row, isEnabled: Boolean(row.isEnabled) }
}

export async function updateSyncState(executor, changes) {
  const assignments = Object.keys(changes).map((columnName) => `${columnName} = ?`)
  const values = Object.values(changes).map((value) => (typeof value === 'boolean' ? Number(value) : value))
  await executor.query(`UPDATE syncState SET ${assignments.join(', ')}`, values)
}

/** Discards all that is known of the server's records: the next sync pulls from the beginning and pushes the log. */
export async function resetSyncProgress(transaction) {
  await queueAllRecords(transaction)
  await transaction.query('DELETE FROM unreadableRecords')
  await updateSyncState(transaction, { cursor: '' })
}
