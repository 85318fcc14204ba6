import { createHash, randomBytes } from 'node:crypto'

const TOKEN_BYTES = 32

// A token has 256 random bits, so an unsalted hash cannot be reversed by guessing.
function hashToken(token) {
  return createHash('sha256').update(token).digest()
}

/** Issues a token for the account of the normalized `email`, which is created on its first sign-in. */
export async function createSession(client, email) {
  // The no-op update makes RETURNING yield an existing row too.
  const { rows } = await client.query(
    'INSERT INTO accounts (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id',
    [email]
  )
  const accountId = rows[0].id
  const token = randomBytes(TOKEN_BYTES).toString('base64url')
  await client.query('INSERT INTO auth_tokens (token_hash, account_id) VALUES ($1, $2)', [hashToken(token), accountId])
  return { token, accountId }
}

/** Returns `{ accountId, tokenHash, syncEpoch, revision }` for a valid `token`, or null. */
export async function findSession(pool, token) {
  const { rows } = await pool.query(
    `SELECT account_id AS "accountId", token_hash AS "tokenHash", sync_epoch AS "syncEpoch", revision::float8
     FROM auth_tokens JOIN accounts ON accounts.id = account_id WHERE token_hash = $1`,
    [hashToken(token)]
  )
  return rows[0] ?? null
}

export async function revokeToken(pool, tokenHash) {
  await pool.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash])
}

/** Erases the account. Its tokens and records follow by cascade. */
export async function deleteAccount(pool, accountId) {
  await pool.query('DELETE FROM accounts WHERE id = $1', [accountId])
}
