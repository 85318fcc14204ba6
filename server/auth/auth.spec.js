import { createHmac } from 'node:crypto'

import { sendApiRequest } from '../../test/server/httpRequests.js'
import { startTestServer } from '../../test/server/startTestServer.js'
import { createApiClient } from '../../test/sync/apiClient.js'
import { createEmail, createWireQso, getMailedCode, getWrongCode } from '../../test/sync/syncFixtures.js'

let server
let email

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())
beforeEach(() => {
  email = createEmail()
})

const postCodeRequest = (body) => sendApiRequest(server, 'POST /auth/code', { body: { email, ...body } })
const submitCode = (code, body) => sendApiRequest(server, 'POST /auth/token', { body: { email, code, ...body } })
const runConcurrently = (count, sendRequest) => Promise.all(Array.from({ length: count }, () => sendRequest()))
const createRefusal = (status, code) => ({ status, body: { error: { code, message: expect.any(String) } } })

async function requestCode() {
  await postCodeRequest()
  return getMailedCode(server, email)
}

async function requestCodeAndFail(failureCount) {
  const code = await requestCode()
  await runConcurrently(failureCount, () => submitCode(getWrongCode(code)))
  return code
}

async function advanceTime(interval) {
  await server.pool.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [interval])
  await server.pool.query('UPDATE sign_in_events SET created_at = created_at - $1::interval', [interval])
}

describe('POST /auth/code', () => {
  test('answers 204 whether or not the account exists', async () => {
    const { session } = await createApiClient(server)
    expect(await postCodeRequest({ email: session.email })).toEqual({ status: 204, body: null })
    expect(await postCodeRequest()).toEqual({ status: 204, body: null })
  })

  test.each([
    ['ja', /確認コード: \d{6}/],
    ['ja-JP', /確認コード: \d{6}/],
    ['en', /code is \d{6}/],
    [undefined, /code is \d{6}/]
  ])('writes the mail for language %s', async (language, expectedText) => {
    await postCodeRequest({ language })
    expect(server.standIns.mail.messages.at(-1)).toMatchObject({ to: email, text: expect.stringMatching(expectedText) })
  })

  test.each(['', 'operator', 'a@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (invalidEmail) => {
      expect(await postCodeRequest({ email: invalidEmail })).toEqual(createRefusal(400, 'invalidRequest'))
    }
  )

  test('sends five codes to an address in 15 minutes, even under concurrent requests', async () => {
    const responses = await runConcurrently(8, postCodeRequest)
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429, 429, 429])
  })

  test('sends 20 codes to an address in a day', async () => {
    for (let hourIndex = 0; hourIndex < 4; hourIndex += 1) {
      await runConcurrently(5, postCodeRequest)
      await advanceTime('1 hour')
    }
    expect(await postCodeRequest()).toEqual(createRefusal(429, 'rateLimited'))
    expect(server.standIns.mail.messages.filter(({ to }) => to === email)).toHaveLength(20)
  })

  test('limits one client across addresses', async () => {
    const limitedServer = await startTestServer({
      environment: { DATABASE_URL: server.databaseUrl, RATE_LIMIT_MULTIPLIER: '1' }
    })
    const responses = await runConcurrently(31, () =>
      sendApiRequest(limitedServer, 'POST /auth/code', { body: { email: createEmail() } })
    ).finally(limitedServer.close)
    expect(responses.filter(({ status }) => status !== 204)).toEqual([createRefusal(429, 'rateLimited')])
  })

  describe('when the mail server is down', () => {
    let failingServer
    const postFailingRequest = () => sendApiRequest(failingServer, 'POST /auth/code', { body: { email } })

    beforeAll(async () => {
      failingServer = await startTestServer({ environment: { DATABASE_URL: server.databaseUrl } })
      await failingServer.standIns.mail.close()
    })
    afterAll(() => failingServer.close())

    test('reports the failure', async () => {
      expect(await postFailingRequest()).toEqual(createRefusal(502, 'mailFailed'))
    })

    test('leaves the previous code valid', async () => {
      const code = await requestCode()
      await postFailingRequest()
      expect((await submitCode(code)).status).toBe(200)
    })

    test('does not count the request against the address', async () => {
      await runConcurrently(5, postFailingRequest)
      expect((await postCodeRequest()).status).toBe(204)
    })
  })
})

describe('POST /auth/token', () => {
  test('exchanges the mailed code for a token that authorizes sync', async () => {
    const { body } = await submitCode(await requestCode())
    expect(body).toEqual({ token: expect.any(String), accountId: expect.any(String) })
    expect((await sendApiRequest(server, 'GET /sync/pull', { token: body.token })).status).toBe(200)
  })

  test('accepts a code once, even under concurrent requests', async () => {
    const code = await requestCode()
    const responses = await runConcurrently(10, () => submitCode(code))
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(401)])
  })

  test('refuses a wrong code', async () => {
    expect(await submitCode(getWrongCode(await requestCode()))).toEqual(createRefusal(401, 'wrongCode'))
  })

  test("refuses another address's code", async () => {
    expect(await submitCode(await requestCode(), { email: createEmail() })).toEqual(createRefusal(401, 'expiredCode'))
  })

  test.each([
    ['8 minutes', 200],
    ['10 minutes', 401]
  ])('after %s, answers the code with %i', async (interval, expectedStatus) => {
    const code = await requestCode()
    await advanceTime(interval)
    expect((await submitCode(code)).status).toBe(expectedStatus)
  })

  test.each([
    [4, 200],
    [5, 401]
  ])('after %i wrong attempts, answers the code with %i', async (failureCount, expectedStatus) => {
    expect((await submitCode(await requestCodeAndFail(failureCount))).status).toBe(expectedStatus)
  })

  test('evaluates five of many concurrent guesses', async () => {
    const wrongCode = getWrongCode(await requestCode())
    const responses = await runConcurrently(20, () => submitCode(wrongCode))
    expect(responses.filter(({ body }) => body.error.code === 'wrongCode')).toHaveLength(5)
  })

  test('a newer code replaces the previous one', async () => {
    const oldCode = await requestCode()
    const newCode = await requestCode()
    expect((await submitCode(oldCode)).status).toBe(401)
    expect((await submitCode(newCode)).status).toBe(200)
  })

  test.each([
    ['23 hours', 401],
    ['24 hours', 200]
  ])('%s after ten failures, answers a new code with %i', async (interval, expectedStatus) => {
    for (const failureCount of [4, 4, 2]) await requestCodeAndFail(failureCount)
    await advanceTime(interval)
    expect((await submitCode(await requestCode())).status).toBe(expectedStatus)
  })

  test('ignores the case of an address', async () => {
    const { session } = await createApiClient(server, email)
    await postCodeRequest({ email: email.toUpperCase() })
    const { body } = await submitCode(getMailedCode(server, email), { email: email.replace('o', 'O') })
    expect(body.accountId).toBe(session.accountId)
  })

  test('stores a code as an HMAC under SIGN_IN_SECRET', async () => {
    const code = await requestCode()
    const { SIGN_IN_SECRET } = server.standIns.mail.environment
    const expectedHmac = createHmac('sha256', SIGN_IN_SECRET).update(`${email}\n${code}`).digest('hex')
    const { rowCount } = await server.pool.query('SELECT FROM sign_in_codes WHERE code_hmac = $1', [expectedHmac])
    expect(rowCount).toBe(1)
  })

  test('stores a token as its SHA-256 hash', async () => {
    const { body } = await submitCode(await requestCode())
    const { rows } = await server.pool.query('SELECT account_id FROM auth_tokens WHERE token_hash = sha256($1)', [
      Buffer.from(body.token)
    ])
    expect(rows).toEqual([{ account_id: body.accountId }])
  })
})

describe('authorization', () => {
  const PROTECTED_ROUTES = ['DELETE /auth/token', 'DELETE /account', 'POST /sync/push', 'GET /sync/pull']

  test.each(PROTECTED_ROUTES)('%s refuses a missing or unknown token', async (route) => {
    expect(await sendApiRequest(server, route)).toEqual(createRefusal(401, 'unauthorized'))
    expect(await sendApiRequest(server, route, { token: 'unknown' })).toEqual(createRefusal(401, 'unauthorized'))
  })

  test('DELETE /auth/token revokes only the presented token', async () => {
    const client = await createApiClient(server, email)
    const otherClient = await createApiClient(server, email)
    expect((await client.sendRequest('DELETE /auth/token')).status).toBe(204)
    expect((await client.pullPage()).status).toBe(401)
    expect((await otherClient.pullPage()).status).toBe(200)
  })

  test('DELETE /auth/token accepts a JSON content type without a body', async () => {
    const { session } = await createApiClient(server, email)
    const headers = { Authorization: `Bearer ${session.token}`, 'Content-Type': 'application/json' }
    expect((await fetch(`${server.url}/auth/token`, { method: 'DELETE', headers })).status).toBe(204)
  })

  test('DELETE /account erases the account with its tokens and records', async () => {
    const client = await createApiClient(server, email)
    await client.pushRecords({ qsos: [createWireQso()] })
    expect((await client.sendRequest('DELETE /account')).status).toBe(204)
    const { rowCount } = await server.pool.query(
      `SELECT FROM accounts WHERE id = $1
       UNION ALL SELECT FROM auth_tokens WHERE account_id = $1 UNION ALL SELECT FROM records WHERE account_id = $1`,
      [client.session.accountId]
    )
    expect(rowCount).toBe(0)
  })
})

test('a starting server deletes expired codes and sign-in events', async () => {
  await requestCodeAndFail(1)
  await advanceTime('24 hours')
  const secondServer = await startTestServer({ environment: { DATABASE_URL: server.databaseUrl } })
  await secondServer.close()
  const { rowCount } = await server.pool.query('SELECT FROM sign_in_codes UNION ALL SELECT FROM sign_in_events')
  expect(rowCount).toBe(0)
})
