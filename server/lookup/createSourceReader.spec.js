import { HOUR_MS } from '@yamabiko/core'

import { requestLookup, setUpLookupServer } from '../../test/lookup/setUpLookupServer.js'
import { startTestServer } from '../../test/server/startTestServer.js'
import { waitUntil } from '../../test/timing/waitUntil.js'
import { createCacheReader, reserveRequestSlot } from './lookupRepository.js'

const server = setUpLookupServer()

/** Runs a second server on the same database, as another process of a deployment. */
function setUpSecondServer(environment) {
  return setUpLookupServer(() => ({ DATABASE_URL: server.databaseUrl, ...environment }))
}

function setCacheAge(interval) {
  return server.pool.query('UPDATE lookup_cache SET fetched_at = now() - $1::interval', [interval])
}

async function getMicStatus(targetServer, callsign) {
  const { body } = await requestLookup(targetServer, callsign)
  return body.sources.mic.status
}

describe('cache', () => {
  test.each([
    ['JA1ABC', '23 hours', 1],
    ['JA1ABC', '25 hours', 2],
    ['JA2QRM', '23 hours', 1],
    ['JA1ABC?refresh=true', '5 minutes', 1],
    ['JA1ABC?refresh=true', '11 minutes', 2]
  ])('repeating %s after %s makes %i upstream requests in total', async (path, cacheAge, expectedCount) => {
    await requestLookup(server, path)
    await setCacheAge(cacheAge)
    await requestLookup(server, path)
    expect(server.mic.requests).toHaveLength(expectedCount)
  })

  test('returns the same result as the sources did', async () => {
    const firstResponse = await requestLookup(server, 'JA1QR')
    expect(await requestLookup(server, 'JA1QR')).toEqual(firstResponse)
  })

  test('gives each read in a batch the answers for its own callsign', async () => {
    await requestLookup(server, 'JA1ABC')
    await requestLookup(server, 'JA3QRG')
    const readCachedAnswers = createCacheReader(server.pool)

    const results = await Promise.all(
      ['JA3QRG', 'JA8QRD', 'JA1ABC'].map((callsign) => readCachedAnswers({ callsign, maxAgeMs: HOUR_MS }))
    )

    expect(results.map(({ mic }) => mic?.record[0].areaCode)).toEqual(['250101', undefined, '100101'])
  })

  test('does not store a failure', async () => {
    await requestLookup(server, 'JA4QRN')
    server.setStation({ callsign: 'JA4QRN', micFault: null })
    expect(await getMicStatus(server, 'JA4QRN')).toBe('found')
  })

  test('stores the answer of one source although the other failed', async () => {
    await requestLookup(server, 'JA5QRL')
    await requestLookup(server, 'JA5QRL')
    expect(server.mic.requests).toHaveLength(1)
  })

  test('deletes expired answers in the cleanup task, which also runs at start-up', async () => {
    await requestLookup(server, 'JA1ABC')
    await setCacheAge('25 hours')
    await requestLookup(server, 'JA3QRG')

    const secondServer = await startTestServer({ environment: { DATABASE_URL: server.databaseUrl } })
    await secondServer.close()

    const { rows } = await server.pool.query('SELECT DISTINCT callsign FROM lookup_cache')
    expect(rows).toEqual([{ callsign: 'JA3QRG' }])
  })
})

describe('coalescing', () => {
  const secondServer = setUpSecondServer()
  const countMicRequests = () => server.mic.requests.length + secondServer.mic.requests.length

  test('makes one upstream request for concurrent lookups on two servers', async () => {
    const resumeFunctions = [server.mic.pauseResponses(), secondServer.mic.pauseResponses()]
    const targets = [server, secondServer, server, secondServer, server, secondServer]
    const pendingStatuses = Promise.all(targets.map((target) => getMicStatus(target, 'JA1ABC')))
    await waitUntil(() => countMicRequests() > 0)
    for (const resumeResponses of resumeFunctions) resumeResponses()

    expect(await pendingStatuses).toEqual(targets.map(() => 'found'))
    expect(countMicRequests()).toBe(1)
  })

  test('takes over the expired lease of a stopped process', async () => {
    await server.pool.query("INSERT INTO lookup_leases VALUES ('JA1ABC', 'mic', now() - interval '1 second')")
    expect(await getMicStatus(server, 'JA1ABC')).toBe('found')
  })
})

describe('pacing', () => {
  const pacedServer = setUpSecondServer({ LOOKUP_REQUEST_INTERVAL_MS: String(HOUR_MS), JARL_LOOKUP_ENABLED: 'false' })

  test('gives concurrent callers consecutive slots up to maxWaitMs', async () => {
    const options = { source: 'mic', intervalMs: HOUR_MS, maxWaitMs: 2.5 * HOUR_MS }
    const waitTimesMs = await Promise.all(Array.from({ length: 6 }, () => reserveRequestSlot(server.pool, options)))
    const slotIndexes = waitTimesMs.filter((waitMs) => waitMs !== null).map((waitMs) => Math.round(waitMs / HOUR_MS))
    expect(slotIndexes.sort()).toEqual([0, 1, 2])
  })

  test('refuses a lookup while the queue is full', async () => {
    await requestLookup(pacedServer, 'JA1ABC')
    expect((await requestLookup(pacedServer, 'JA3QRG')).status).toBe(503)
    expect(pacedServer.mic.requests).toHaveLength(1)
  })

  test('answers from the cache while the queue is full', async () => {
    await requestLookup(pacedServer, 'JA1ABC')
    expect(await getMicStatus(pacedServer, 'JA1ABC')).toBe('found')
  })
})

describe('backoff', () => {
  const backoffServer = setUpSecondServer({ LOOKUP_BACKOFF_MS: String(HOUR_MS) })

  test('stops every server from asking a source that refused', async () => {
    await requestLookup(backoffServer, 'JA4QRN')
    expect(await getMicStatus(server, 'JA1ABC')).toBe('unavailable')
    expect(server.mic.requests).toEqual([])
  })

  test('obeys a Retry-After header that exceeds LOOKUP_BACKOFF_MS', async () => {
    server.setStation({ callsign: 'JA4QRN', micFault: 'retryAfter' })
    await requestLookup(server, 'JA4QRN')
    expect(await getMicStatus(server, 'JA1ABC')).toBe('unavailable')
  })
})
