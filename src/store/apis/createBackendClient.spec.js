import { createServer } from 'node:http'

import { listenOnLoopback } from '../../../dev/listenOnLoopback.js'
import { createBackendClient } from './createBackendClient.js'

let server

async function startBackend(handleRequest, { isOnline = true } = {}) {
  server = await listenOnLoopback(createServer(handleRequest))
  return createBackendClient({ apiUrl: `${server.url}/`, getIsOnline: () => isOnline })
}

const respondWith = (status, text) => (_request, response) => response.writeHead(status).end(text)

afterEach(() => server.close())

test('encodes a query value as text', async () => {
  const backend = await startBackend((request, response) => response.end(JSON.stringify(request.url)))
  expect(await backend.sendRequest({ path: '/geo/forward', query: { q: 'a&b=#' } })).toBe('/geo/forward?q=a%26b%3D%23')
})

test('reports the backend’s error code and status', async () => {
  const backend = await startBackend(respondWith(401, '{"error":{"code":"unauthorized","message":"Invalid token"}}'))
  await expect(backend.sendRequest({ path: '/sync/pull' })).rejects.toMatchObject({ code: 'unauthorized', status: 401 })
})

test.each([200, 401, 404, 502])(
  'reports HTML with status %i as an invalid response without a status',
  async (status) => {
    const backend = await startBackend(respondWith(status, '<html>Sign in to this network</html>'))
    await expect(backend.sendRequest({ path: '/sync/pull' })).rejects.toMatchObject({
      code: 'invalidResponse',
      status: null
    })
  }
)

test('the timeout also covers a response body that never ends', async () => {
  const backend = await startBackend((_request, response) => response.write('{'))
  await expect(backend.sendRequest({ path: '/sync/pull', timeoutMs: 100 })).rejects.toMatchObject({ code: 'timeout' })
})

test('sends nothing while offline', async () => {
  const backend = await startBackend(respondWith(200, '{}'), { isOnline: false })
  await expect(backend.sendRequest({ path: '/sync/pull' })).rejects.toMatchObject({ code: 'offline' })
})
