import { createSession } from '../../server/auth/accounts.js'
import { purgeTombstones } from '../../server/sync/purgeTombstones.js'
import { sendApiRequest } from '../server/httpRequests.js'
import { createEmail } from './syncFixtures.js'

/** Signs in to the account of `email` without mail, and returns the session with the HTTP calls that use it. */
export async function createApiClient(server, email = createEmail()) {
  const { token, accountId } = await createSession(server.pool, email)
  const sendRequest = (route, body) => sendApiRequest(server, route, { body, token })
  const pullPage = (since = '') => sendRequest(`GET /sync/pull?since=${since}`)

  async function pullAllQsos() {
    const qsos = []
    let page = { cursor: '' }
    do {
      page = (await pullPage(page.cursor)).body
      qsos.push(...page.qsos)
    } while (page.hasMore)
    return qsos
  }

  /** Runs the server's purge as it would run `dayCount` days from now. */
  async function purgeAfterDays(dayCount) {
    await server.pool.query('UPDATE records SET purge_at = purge_at - $2::interval WHERE account_id = $1', [
      accountId,
      `${dayCount * 24} hours`
    ])
    await purgeTombstones(server.pool)
  }

  /** Copies the account's records, and returns the function that restores them under a new sync epoch. */
  async function createBackup() {
    const { rows } = await server.pool.query('SELECT * FROM records WHERE account_id = $1', [accountId])
    return async function restoreBackup() {
      await server.pool.query('DELETE FROM records WHERE account_id = $1', [accountId])
      await server.pool.query('INSERT INTO records SELECT * FROM json_populate_recordset(NULL::records, $1)', [
        JSON.stringify(rows)
      ])
      await server.pool.query('UPDATE accounts SET sync_epoch = gen_random_uuid(), revision = $2 WHERE id = $1', [
        accountId,
        Math.max(0, ...rows.map((row) => row.revision))
      ])
    }
  }

  return {
    session: { email, token, accountId },
    sendRequest,
    pushRecords: (recordLists) => sendRequest('POST /sync/push', recordLists),
    pullPage,
    pullAllQsos,
    purgeAfterDays,
    createBackup
  }
}
