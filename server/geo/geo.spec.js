import { getJson } from '../../test/server/httpRequests.js'
import { startTestServer } from '../../test/server/startTestServer.js'

const YOKOHAMA = { lat: 35.4458, lon: 139.6499 }

let server
let upstreams

beforeAll(async () => {
  server = await startTestServer()
  upstreams = server.standIns.premium
})
beforeEach(() => {
  upstreams.requestUrls.length = 0
  upstreams.failRequests(null)
})
afterAll(() => server.close())

describe('GET /geo/forward', () => {
  const findPosition = (query) => getJson(server, '/geo/forward', query)

  test('answers a municipality from the table without a Mapbox request', async () => {
    expect(await findPosition({ q: '東京都千代田区' })).toEqual({
      status: 200,
      lat: expect.closeTo(35.69, 1),
      lon: expect.closeTo(139.75, 1),
      isApproximate: true
    })
    expect(upstreams.requestUrls).toEqual([])
  })

  test('marks the centre of a foreign city as approximate', async () => {
    expect(await findPosition({ q: 'Sydney' })).toEqual({
      status: 200,
      lat: -33.868835,
      lon: 151.209296,
      isApproximate: true
    })
  })

  test('marks a street address as exact', async () => {
    expect(await findPosition({ q: '225 Main Street, Newington' })).toMatchObject({ isApproximate: false })
  })

  test('searches the Japanese address data for country=jp', async () => {
    expect(await findPosition({ q: '上高地', country: 'jp' })).toMatchObject({ lat: 36.249728, lon: 137.637822 })
  })

  test('requests a result that may be stored', async () => {
    await findPosition({ q: 'Sydney' })
    expect(upstreams.requestUrls[0].searchParams.get('permanent')).toBe('true')
  })

  test('passes URL syntax in q as text', async () => {
    await findPosition({ q: 'Sydney&permanent=false#' })
    expect(upstreams.requestUrls[0].searchParams.get('q')).toBe('Sydney&permanent=false#')
  })

  test.each([
    ['a semicolon', 'Sydney; NSW'],
    ['more than 20 words', `Sydney${' x'.repeat(30)}`]
  ])('finds text with %s, which Mapbox would refuse', async (_description, q) => {
    expect(await findPosition({ q })).toMatchObject({ status: 200 })
  })

  test.each([
    ['unknown text', 'my shack'],
    ['a whole country', 'Australia']
  ])('answers placeNotFound for %s', async (_description, q) => {
    expect(await findPosition({ q })).toMatchObject({ status: 404, error: { code: 'placeNotFound' } })
  })

  test.each([
    ['blank', ' '],
    ['oversized', 'a'.repeat(201)]
  ])('refuses %s text', async (_description, q) => {
    expect(await findPosition({ q })).toMatchObject({ status: 400 })
  })

  test('answers unavailable when Mapbox fails', async () => {
    upstreams.failRequests(/geocode/)
    expect(await findPosition({ q: 'Sydney' })).toMatchObject({ status: 503, error: { code: 'unavailable' } })
  })
})

describe('GET /geo/reverse', () => {
  const findAddress = (query) => getJson(server, '/geo/reverse', query)

  test('returns the municipality and its area code', async () => {
    expect(await findAddress({ lat: 35.6252, lon: 139.2437 })).toEqual({
      status: 200,
      address: '東京都八王子市',
      areaCode: '1002'
    })
  })

  test('takes the area code from the address and not from the nearest centre', async () => {
    const geocoder = { findAddress: async () => '神奈川県足柄下郡箱根町元箱根' }
    const otherServer = await startTestServer({ providers: { geocoder } })
    const result = await getJson(otherServer, '/geo/reverse', YOKOHAMA).finally(otherServer.close)
    expect(result).toMatchObject({ address: '神奈川県足柄下郡箱根町', areaCode: '11003' })
  })

  test('returns an address without an area code abroad', async () => {
    expect(await findAddress({ lat: 21.2621, lon: -157.8057 })).toEqual({
      status: 200,
      address: 'Honolulu, Hawaii, United States',
      areaCode: null
    })
  })

  test('answers placeNotFound at sea', async () => {
    expect(await findAddress({ lat: 30, lon: 170 })).toMatchObject({ status: 404, error: { code: 'placeNotFound' } })
  })

  test.each([{ lat: 91, lon: 0 }, { lat: 0, lon: -181 }, { lat: '', lon: '' }, { lat: 'north', lon: 0 }, { lat: 35 }])(
    'refuses the position %j',
    async (query) => {
      expect(await findAddress(query)).toMatchObject({ status: 400, error: { code: 'invalidRequest' } })
    }
  )
})
