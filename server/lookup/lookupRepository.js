import DataLoader from 'dataloader'

const MILLISECOND_SQL = "interval '1 millisecond'"
const MAX_BATCH_SIZE = 16

function convertRowToAnswer(row) {
  return { status: row.record ? 'found' : 'notFound', record: row.record, fetchedAt: row.fetched_at.toISOString() }
}

/** Returns the list of cache rows for each of `callsigns`. */
async function selectCacheRows(pool, callsigns) {
  const { rows } = await pool.query(
    `SELECT callsign, source, record, fetched_at, extract(epoch FROM now() - fetched_at)::float8 * 1000 AS age_ms
     FROM lookup_cache WHERE callsign = ANY ($1)`,
    [callsigns]
  )
  return callsigns.map((callsign) => rows.filter((row) => row.callsign === callsign))
}

/**
 * Returns `readCachedAnswers({ callsign, maxAgeMs })`, which resolves to the answers keyed by source. Reads in the
 * same turn of the event loop share one query, because the round trip is the largest cost of a cached lookup.
 */
export function createCacheReader(pool) {
  const loader = new DataLoader((callsigns) => selectCacheRows(pool, callsigns), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch)
  })
  return async function readCachedAnswers({ callsign, maxAgeMs }) {
    const rows = await loader.load(callsign)
    const freshRows = rows.filter((row) => row.age_ms < maxAgeMs)
    return Object.fromEntries(freshRows.map((row) => [row.source, convertRowToAnswer(row)]))
  }
}

/** Stores the source's `record`, which is null for an unknown callsign, and returns it as an answer. */
export async function writeCachedAnswer(pool, { callsign, source }, record) {
  const { rows } = await pool.query(
    `INSERT INTO lookup_cache (callsign, source, record, fetched_at) VALUES ($1, $2, $3, now())
     ON CONFLICT (callsign, source) DO UPDATE SET record = excluded.record, fetched_at = excluded.fetched_at
     RETURNING record, fetched_at`,
    [callsign, source, record && JSON.stringify(record)]
  )
  return convertRowToAnswer(rows[0])
}

export async function deleteExpiredAnswers(pool, retentionMs) {
  await pool.query(`DELETE FROM lookup_cache WHERE fetched_at < now() - $1 * ${MILLISECOND_SQL}`, [retentionMs])
}

/** Returns true if the caller now holds the lease. A lease that a stopped process left behind expires. */
export async function acquireLease(pool, { callsign, source }, durationMs) {
  const { rowCount } = await pool.query(
    `INSERT INTO lookup_leases (callsign, source, expires_at) VALUES ($1, $2, now() + $3 * ${MILLISECOND_SQL})
     ON CONFLICT (callsign, source) DO UPDATE SET expires_at = excluded.expires_at
     WHERE lookup_leases.expires_at <= now()`,
    [callsign, source, durationMs]
  )
  return rowCount === 1
}

export async function isLeaseHeld(pool, { callsign, source }) {
  const { rowCount } = await pool.query(
    'SELECT 1 FROM lookup_leases WHERE callsign = $1 AND source = $2 AND expires_at > now()',
    [callsign, source]
  )
  return rowCount === 1
}

export async function releaseLease(pool, { callsign, source }) {
  await pool.query('DELETE FROM lookup_leases WHERE callsign = $1 AND source = $2', [callsign, source])
}

/**
 * Reserves the source's next request slot and returns the milliseconds until it starts. Returns null, reserving
 * nothing, if that slot is more than `maxWaitMs` away.
 */
export async function reserveRequestSlot(pool, { source, intervalMs, maxWaitMs }) {
  const { rows } = await pool.query(
    `UPDATE lookup_pacing SET next_request_at = greatest(next_request_at, clock_timestamp()) + $2 * ${MILLISECOND_SQL}
     WHERE source = $1 AND next_request_at <= clock_timestamp() + $3 * ${MILLISECOND_SQL}
     RETURNING extract(epoch FROM next_request_at - clock_timestamp())::float8 * 1000 - $2 AS wait_ms`,
    [source, intervalMs, maxWaitMs]
  )
  return rows.length === 0 ? null : Math.max(0, rows[0].wait_ms)
}

/** Makes the source's next request slot start no earlier than `delayMs` from now. */
export async function postponeRequests(pool, { source, delayMs }) {
  await pool.query(
    `UPDATE lookup_pacing SET next_request_at = greatest(next_request_at, now() + $2 * ${MILLISECOND_SQL})
     WHERE source = $1`,
    [source, delayMs]
  )
}
