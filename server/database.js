import pg from 'pg'

const CONNECTION_TIMEOUT_MS = 5_000
const QUERY_TIMEOUT_MS = 30_000

// SQLSTATE classes 08 (connection exception), 53 (insufficient resources) and 57 (operator intervention).
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND', 'EAI_AGAIN']
// pg sets no `code` on its own connection errors.
const CONNECTION_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded when|^Query read timeout|is not queryable$/

export function createPool(settings) {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true
  })
  // A checked-out client emits `error` when its connection is lost, which ends the process if nothing listens.
  // The caller learns of the failure from the rejected query.
  pool.on('connect', (client) => client.on('error', () => {}))
  return pool
}

/** Calls `operation(client)` in a transaction, which commits if it resolves and rolls back if it rejects. */
export async function runTransaction(pool, operation) {
  const client = await pool.connect()
  let rollbackError
  try {
    // If this host loses power, PostgreSQL would otherwise hold the transaction's locks until TCP keep-alive fails.
    await client.query(`BEGIN; SET LOCAL idle_in_transaction_session_timeout = ${QUERY_TIMEOUT_MS}`)
    const result = await operation(client)
    await client.query('COMMIT')
    return result
  } catch (error) {
    await client.query('ROLLBACK').catch((queryError) => (rollbackError = queryError))
    throw error
  } finally {
    // With an error argument, the pool discards the connection instead of reusing it.
    client.release(rollbackError)
  }
}

/** Returns true if `error` means that PostgreSQL is unreachable, restarting or overloaded. */
export function isDatabaseUnavailable(error) {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code)
  if (error.syscall === 'connect' || SOCKET_ERROR_CODES.includes(error.code)) return true
  return CONNECTION_MESSAGE_PATTERN.test(error.message)
}
