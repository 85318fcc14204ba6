import { addMilliseconds, DAY_MS } from '@yamabiko/core'
import { isBureauDeliveryUnlikely } from '@yamabiko/core/lookup'

const CACHE_MAX_AGE_MS = 7 * DAY_MS
export const MAX_RECENT_LOOKUP_COUNT = 30

/** Returns `{ result, fetchedAt, isFresh }` for the base `callsign`, or null. */
export async function getCacheEntry(executor, callsign) {
  const [row] = await executor.query('SELECT result, fetchedAt FROM lookupResults WHERE callsign = ?', [callsign])
  if (!row) return null
  // The age is negative if the device's clock was set back.
  const ageMs = Math.abs(Date.now() - Date.parse(row.fetchedAt))
  return { result: JSON.parse(row.result), fetchedAt: row.fetchedAt, isFresh: ageMs < CACHE_MAX_AGE_MS }
}

/** Stores `result` and deletes expired entries, except those that the QSL tab needs for a queued card. */
export async function saveCacheEntry(transaction, { result, fetchedAt }) {
  await transaction.query(
    `REPLACE INTO lookupResults (callsign, forwardingCallsign, bureauMayNotForward, result, fetchedAt)
     VALUES (?, ?, ?, ?, ?)`,
    [
      result.callsign,
      result.forwardingCallsign,
      Number(isBureauDeliveryUnlikely(result)),
      JSON.stringify(result),
      fetchedAt
    ]
  )
  await transaction.query(
    `DELETE FROM lookupResults WHERE fetchedAt < ? AND NOT EXISTS (
       SELECT 1 FROM qsos INDEXED BY qsosByStation
       WHERE deleted = 0 AND baseCallsign = lookupResults.callsign AND qslSent = 'queued'
     )`,
    [addMilliseconds(fetchedAt, -CACHE_MAX_AGE_MS)]
  )
}

export async function deleteCacheEntry(transaction, callsign) {
  await transaction.query('DELETE FROM lookupResults WHERE callsign = ?', [callsign])
}

/** Returns `{ callsign, address }` for each recent lookup, newest first. `address` is null unless it is cached. */
export function listRecentLookups(executor) {
  return executor.query(
    `SELECT callsign, json_extract(result, '$.address') AS address
     FROM recentLookups LEFT JOIN lookupResults USING (callsign) ORDER BY sequenceNumber DESC`
  )
}

export async function addRecentLookup(transaction, callsign) {
  await transaction.query('REPLACE INTO recentLookups (callsign) VALUES (?)', [callsign])
  await transaction.query(
    `DELETE FROM recentLookups WHERE sequenceNumber NOT IN (
       SELECT sequenceNumber FROM recentLookups ORDER BY sequenceNumber DESC LIMIT ${MAX_RECENT_LOOKUP_COUNT}
     )`
  )
}

export async function clearRecentLookups(transaction) {
  await transaction.query('DELETE FROM recentLookups')
}
