import { getJson } from '../test/server/httpRequests.js'
import { startTestServer } from '../test/server/startTestServer.js'

const POSITION = { lat: 35.6252, lon: 139.2437 }
const QUOTA_EXCEEDED = { status: 503, error: { code: 'quotaExceeded' } }

const servers = []

async function startServer(environment) {
  const server = await startTestServer({ environment })
  servers.push(server)
  // A day and a minute that start in the future cannot end during a test.
  await server.pool.query(
    `INSERT INTO provider_usage (provider, day_start, day_request_count, minute_start, minute_request_count)
     SELECT unnest(ARRAY['geocoding', 'weather']), now() + interval '1 hour', 0, now() + interval '1 hour', 0
     ON CONFLICT DO NOTHING`
  )
  return server
}

afterEach(async () => {
  while (servers.length > 0) await servers.pop().close()
})

const findSydney = (server) => getJson(server, '/geo/forward', { q: 'Sydney' })

test.each([
  ['/geo/reverse', { MAPBOX_ACCESS_TOKEN: '' }],
  ['/weather', { WEATHER_API_URL: '' }]
])('%s answers unavailable with the settings %j', async (path, environment) => {
  const server = await startServer(environment)
  expect(await getJson(server, path, POSITION)).toMatchObject({ status: 503, error: { code: 'unavailable' } })
})

test('concurrent requests to two servers share one daily limit', async () => {
  const firstServer = await startServer({ GEOCODING_DAILY_LIMIT: '3' })
  await startServer({ GEOCODING_DAILY_LIMIT: '3', DATABASE_URL: firstServer.databaseUrl })
  await Promise.all(Array.from({ length: 20 }, (_, index) => findSydney(servers[index % 2])))
  expect(servers.flatMap((server) => server.standIns.premium.requestUrls)).toHaveLength(3)
})

test('the daily limit starts again on the next day', async () => {
  const server = await startServer({ GEOCODING_DAILY_LIMIT: '1' })
  await findSydney(server)
  expect(await findSydney(server)).toMatchObject(QUOTA_EXCEEDED)
  await server.pool.query("UPDATE provider_usage SET day_start = now() - interval '1 day'")
  expect(await findSydney(server)).toMatchObject({ status: 200 })
})

test('the minute limit starts again in the next minute', async () => {
  const server = await startServer({ GEOCODING_MINUTE_LIMIT: '1' })
  await findSydney(server)
  expect(await findSydney(server)).toMatchObject(QUOTA_EXCEEDED)
  await server.pool.query("UPDATE provider_usage SET minute_start = now() - interval '1 minute'")
  expect(await findSydney(server)).toMatchObject({ status: 200 })
})

test('weather has a limit of its own', async () => {
  const server = await startServer({ WEATHER_DAILY_LIMIT: '1' })
  await findSydney(server)
  expect(await getJson(server, '/weather', POSITION)).toMatchObject({ status: 200 })
  expect(await getJson(server, '/weather', POSITION)).toMatchObject(QUOTA_EXCEEDED)
})

test('one client is refused after 30 geocoding requests in an hour', async () => {
  const server = await startServer({ RATE_LIMIT_MULTIPLIER: '1' })
  await Promise.all(Array.from({ length: 30 }, () => findSydney(server)))
  expect(await findSydney(server)).toMatchObject({ status: 429, error: { code: 'rateLimited' } })
})
