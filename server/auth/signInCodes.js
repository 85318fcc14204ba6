import { createHmac, randomInt, timingSafeEqual } from 'node:crypto'

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@yamabiko/core/sync'

import { runTransaction } from '../database.js'
import { HttpError } from '../errors.js'

const MAX_FAILURES_PER_CODE = 5
const EVENT_RETENTION = '24 hours'
const REQUEST_LIMITS = [
  { kind: 'request', maxCount: 5, interval: '15 minutes' },
  { kind: 'request', maxCount: 20, interval: EVENT_RETENTION }
]
// Counted across codes, so that requesting a new code grants no further guesses.
const FAILURE_LIMIT = { kind: 'failure', maxCount: 10, interval: EVENT_RETENTION }

/** Serializes the transactions of one address across all server processes. */
async function lockAddress(client, emailHmac) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [emailHmac])
}

async function isLimitReached(client, emailHmac, { kind, maxCount, interval }) {
  const { rowCount } = await client.query(
    'SELECT FROM sign_in_events WHERE email_hmac = $1 AND kind = $2 AND created_at > now() - $3::interval',
    [emailHmac, kind, interval]
  )
  return rowCount >= maxCount
}

async function insertEvent(client, emailHmac, kind) {
  const { rows } = await client.query('INSERT INTO sign_in_events (email_hmac, kind) VALUES ($1, $2) RETURNING id', [
    emailHmac,
    kind
  ])
  return rows[0].id
}

/** Counts one code request and returns its event id, or throws if the address has reached a limit. */
async function reserveRequest(client, emailHmac) {
  await lockAddress(client, emailHmac)
  for (const limit of REQUEST_LIMITS) {
    if (await isLimitReached(client, emailHmac, limit)) {
      throw new HttpError(429, 'rateLimited', `An address can request ${limit.maxCount} codes in ${limit.interval}`)
    }
  }
  return insertEvent(client, emailHmac, 'request')
}

/** Returns the operations on sign-in codes. `secret` keys the HMACs: a plain hash of six digits could be reversed. */
export function createSignInCodes({ pool, secret }) {
  const computeHmac = (...values) => createHmac('sha256', secret).update(values.join('\n')).digest('hex')

  /** Passes a new code to `deliverCode`. If that rejects, the previous code stays valid and no request is counted. */
  async function issueCode(email, deliverCode) {
    const emailHmac = computeHmac(email)
    const eventId = await runTransaction(pool, (client) => reserveRequest(client, emailHmac))
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
    try {
      await deliverCode(code)
    } catch (error) {
      await pool.query('DELETE FROM sign_in_events WHERE id = $1', [eventId])
      throw error
    }
    await pool.query(
      `INSERT INTO sign_in_codes (email_hmac, code_hmac, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
       ON CONFLICT (email_hmac) DO UPDATE
       SET code_hmac = excluded.code_hmac, expires_at = excluded.expires_at, failure_count = 0`,
      [emailHmac, computeHmac(email, code), SIGN_IN_CODE_LIFETIME_MINUTES]
    )
  }

  /** Consumes `code` in the transaction of `client`. Returns null on success, and otherwise the error code. */
  async function redeemCode(client, { email, code }) {
    const emailHmac = computeHmac(email)
    await lockAddress(client, emailHmac)
    if (await isLimitReached(client, emailHmac, FAILURE_LIMIT)) return 'signInLocked'

    const { rows } = await client.query(
      'SELECT code_hmac FROM sign_in_codes WHERE email_hmac = $1 AND expires_at > now() AND failure_count < $2',
      [emailHmac, MAX_FAILURES_PER_CODE]
    )
    if (rows.length === 0) return 'expiredCode'

    if (timingSafeEqual(Buffer.from(rows[0].code_hmac), Buffer.from(computeHmac(email, code)))) {
      await client.query('DELETE FROM sign_in_codes WHERE email_hmac = $1', [emailHmac])
      return null
    }
    await client.query('UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email_hmac = $1', [emailHmac])
    await insertEvent(client, emailHmac, 'failure')
    return 'wrongCode'
  }

  async function deleteExpiredRows() {
    await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= now()')
    await pool.query('DELETE FROM sign_in_events WHERE created_at <= now() - $1::interval', [EVENT_RETENTION])
  }

  return { issueCode, redeemCode, deleteExpiredRows }
}
