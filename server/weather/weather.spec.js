import { getJson } from '../../test/server/httpRequests.js'
import { startTestServer } from '../../test/server/startTestServer.js'

let server
let upstreams

beforeAll(async () => {
  server = await startTestServer({ environment: { WEATHER_API_KEY: 'test-key' } })
  upstreams = server.standIns.premium
})
beforeEach(() => {
  Object.assign(upstreams.currentWeather, { weather_code: 0, temperature_2m: 18.2 })
  upstreams.failRequests(null)
})
afterAll(() => server.close())

const getWeather = (query) => getJson(server, '/weather', { lat: 35.625227, lon: 139.243688, ...query })

test.each([
  [0, 18.2, 'Clear 18°C'],
  [73, -3.6, 'Snow -4°C'],
  [45, -0.2, 'Fog 0°C'],
  [42, 7, '7°C']
])('describes weather code %d at %d degrees as %s', async (weatherCode, temperatureC, expectedText) => {
  Object.assign(upstreams.currentWeather, { weather_code: weatherCode, temperature_2m: temperatureC })
  expect(await getWeather()).toEqual({ status: 200, text: expectedText })
})

test('answers in Japanese for language=ja', async () => {
  expect(await getWeather({ language: 'ja' })).toMatchObject({ text: '快晴 18°C' })
})

test('sends the API key and a rounded position to the provider', async () => {
  await getWeather()
  expect(Object.fromEntries(upstreams.requestUrls.at(-1).searchParams)).toMatchObject({
    latitude: '35.625',
    longitude: '139.244',
    apikey: 'test-key'
  })
})

test('answers unavailable when the provider fails', async () => {
  upstreams.failRequests(/forecast/)
  expect(await getWeather()).toMatchObject({ status: 503, error: { code: 'unavailable' } })
})

test('answers unavailable when the provider has no temperature', async () => {
  upstreams.currentWeather.temperature_2m = null
  expect(await getWeather()).toMatchObject({ status: 503, error: { code: 'unavailable' } })
})
