import { once } from 'node:events'
import { request as createRequest } from 'node:http'

import { startTestServer } from '../test/server/startTestServer.js'
import { waitUntil } from '../test/timing/waitUntil.js'

let server

afterEach(() => server.close())

async function getError(path, options) {
  const response = await fetch(server.url + path, options)
  return { status: response.status, ...(await response.json()).error }
}

describe('responses', () => {
  beforeEach(async () => {
    // A record that is not a list makes the route throw a TypeError.
    server = await startTestServer({ providers: { mic: { fetchRecord: async () => ({}) } } })
  })

  test('reports health', async () => {
    expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' })
  })

  test('gives an unknown route its own error code', async () => {
    expect(await getError('/unknown')).toMatchObject({ status: 404, code: 'routeNotFound' })
  })

  test('rejects a malformed URL', async () => {
    expect(await getError('/lookup/%zz')).toMatchObject({ status: 400, code: 'invalidRequest' })
  })

  test('rejects malformed JSON', async () => {
    const options = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{' }
    expect(await getError('/auth/code', options)).toMatchObject({ status: 400, code: 'invalidRequest' })
  })

  test('rejects a body that is not declared as JSON', async () => {
    const error = await getError('/auth/code', { method: 'POST', body: '{}' })
    expect(error).toMatchObject({ status: 415, code: 'unsupportedMediaType' })
  })

  test.each(['/weather?lat=35&lon=139', '/lookup/W1AW', '/sync/pull'])('forbids HTTP caching of %s', async (path) => {
    expect((await fetch(server.url + path)).headers.get('Cache-Control')).toBe('no-store')
  })

  test('does not log an aborted upload as a server failure', async () => {
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' }
    const upload = createRequest(`${server.url}/auth/code`, { method: 'POST', headers })
    upload.on('continue', () => upload.destroy())
    await once(upload, 'error')

    await fetch(`${server.url}/health`)

    expect(server.logRecords.filter((record) => record.err)).toEqual([])
  })

  test('names the field that failed validation', async () => {
    expect((await getError('/lookup/JA1ABC?refresh=soon')).message).toMatch(/^querystring\.refresh: /)
  })

  test('hides the details of an unexpected error', async () => {
    const error = await getError('/lookup/JA1ABC')
    expect(error).toEqual({ status: 500, code: 'internalError', message: 'Internal server error' })
  })
})

describe('rate limits', () => {
  // The multiplier reduces the lookup route's limit to one request.
  const startLimitedServer = (environment) =>
    startTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '0.001', ...environment } })

  async function listStatuses(...forwardedForHeaders) {
    const statuses = []
    for (const header of forwardedForHeaders) {
      const response = await fetch(`${server.url}/lookup/W1AW`, { headers: { 'X-Forwarded-For': header } })
      statuses.push(response.status)
    }
    return statuses
  }

  test('counts each client behind a trusted proxy separately', async () => {
    server = await startLimitedServer()
    expect(await listStatuses('192.0.2.1', '192.0.2.1', '192.0.2.2')).toEqual([200, 429, 200])
  })

  test('uses the address that the proxy appended', async () => {
    server = await startLimitedServer()
    expect(await listStatuses('192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1')).toEqual([200, 429])
  })

  test('ignores X-Forwarded-For from a peer outside TRUSTED_PROXIES', async () => {
    server = await startLimitedServer({ TRUSTED_PROXIES: '198.51.100.0/24' })
    expect(await listStatuses('192.0.2.1', '192.0.2.2')).toEqual([200, 429])
  })
})

describe('logs', () => {
  test('records the route pattern instead of the URL and headers', async () => {
    server = await startTestServer()
    await fetch(`${server.url}/lookup/W1AW?lat=35.68`, { headers: { Authorization: 'Bearer secret' } })
    await waitUntil(() => server.logRecords.some((record) => record.req))
    expect(server.logRecords.find((record) => record.req).req).toEqual({ method: 'GET', route: '/lookup/*' })
  })

  test.each([
    ['an e-mail address', 'taro@example.jp'],
    ['a token', 'Zm9vYmFyLWJhei1xdXV4_0123456789-abcdefghijk'],
    ['a sign-in code', '049173'],
    ['coordinates', '139.7671'],
    ['a query string', '?q=東京都千代田区']
  ])('removes %s from a logged error', async (description, value) => {
    const error = Object.assign(new Error(`Rejected <${value}>`, { cause: new Error(value) }), { detail: value })
    server = await startTestServer({ providers: { mic: { fetchRecord: () => Promise.reject(error) } } })
    await fetch(`${server.url}/lookup/JA1ABC`)

    const loggedError = JSON.stringify(server.logRecords.find((record) => record.err).err)
    expect(loggedError).toContain('Rejected')
    expect(loggedError).not.toContain(value)
  })
})
