import { createFakeLicense } from '../../test/lookup/fakeStations.js'
import { requestLookup, setUpLookupServer } from '../../test/lookup/setUpLookupServer.js'
import { waitUntil } from '../../test/timing/waitUntil.js'
import { createJarlClient } from './createJarlClient.js'

const FAULTS = ['forbidden', 'rateLimited', 'serverError', 'changedPage']

const server = setUpLookupServer()
const getResult = async (path) => (await requestLookup(server, path)).body
const listJarlMethods = () => server.jarl.requests.map((request) => request.method)

describe('GET /lookup/{callsign}', () => {
  test('combines the licence and the membership', async () => {
    expect(await getResult('JA3QRG')).toMatchObject({
      callsign: 'JA3QRG',
      memberStatus: 'member',
      bureauForwarding: true,
      address: '大阪府大阪市北区',
      expiry: createFakeLicense().expiry,
      bands: expect.arrayContaining(['7MHz', '430MHz']),
      sources: { mic: { status: 'found' }, jarl: { status: 'found' } }
    })
  })

  test('adds the area code and coordinates of the address', async () => {
    const expectedLocation = { areaCode: '250101', lat: expect.closeTo(34.7, 1), lon: expect.closeTo(135.5, 1) }
    expect(await getResult('JA3QRG')).toMatchObject(expectedLocation)
  })

  test.each(['ja1abc', 'ｊａ１ａｂｃ', 'JA1ABC/7', 'KH6%2FJA1ABC'])('looks up %s as JA1ABC', async (path) => {
    expect(await getResult(path)).toMatchObject({ callsign: 'JA1ABC', address: '東京都千代田区' })
  })

  test.each(['', 'J1', 'JA1ABC%20JA3QRG', 'JA1ABC&OF=1', 'JA1ABCDEFGHIJKLM'])('rejects "%s"', async (path) => {
    expect(await requestLookup(server, path)).toMatchObject({
      status: 400,
      body: { error: { code: 'invalidRequest' } }
    })
  })

  test('returns 404 if both sources answered and neither knows the callsign', async () => {
    const response = await requestLookup(server, 'JA2QRM')
    expect(response).toMatchObject({ status: 404, body: { error: { code: 'callsignNotFound' } } })
  })

  test('returns a member who has no licence record', async () => {
    expect(await getResult('JE1QRJ')).toMatchObject({ memberStatus: 'member', address: null, licenses: [] })
  })

  test.each(['W1AW', 'JA1/W1AW', 'JA1'])('asks no source about %s', async (path) => {
    const { sources } = await getResult(path)
    expect(sources).toMatchObject({ mic: { status: 'notApplicable' }, jarl: { status: 'notApplicable' } })
    expect([...server.mic.requests, ...server.jarl.requests]).toEqual([])
  })

  test('asks JARL without waiting for MIC', async () => {
    const resumeResponses = server.mic.pauseResponses()
    const pendingResult = getResult('JA1ABC')
    await waitUntil(() => listJarlMethods().includes('POST'))
    resumeResponses()
    expect((await pendingResult).sources.mic.status).toBe('found')
  })
})

describe('MIC', () => {
  test('gives no licensee for a masked name', async () => {
    expect((await getResult('JA1ABC')).licensee).toBeNull()
  })

  test('gives the name of a club', async () => {
    expect((await getResult('JA1QR')).licensee).toBe('一般社団法人やまびこ山岳移動運用アマチュア無線クラブ')
  })

  test('lists each licence of the callsign and none of a longer callsign', async () => {
    expect((await getResult('JA1QR')).licenses).toMatchObject([
      { licenseClass: '1AM', isMobile: true, address: '東京都八王子市' },
      { licenseClass: '3AF', isMobile: false, address: '山梨県南都留郡富士河口湖町' }
    ])
  })

  test('does not report a substring match as the station', async () => {
    expect((await requestLookup(server, 'JA1AB')).status).toBe(404)
  })

  test('finds the exact match on a later page', async () => {
    server.setStation({ callsign: 'JA6QSA', licenses: Array(500).fill(createFakeLicense()) })
    server.setStation({ callsign: 'JA6QS', licenses: [createFakeLicense({ location: '熊本県八代市' })] })
    expect((await getResult('JA6QS')).licenses).toMatchObject([{ address: '熊本県八代市' }])
  })

  test('stops after the first page if there are more than 1,500 matches', async () => {
    server.setStation({ callsign: 'JA6QSA', licenses: Array(1501).fill(createFakeLicense()) })
    expect((await getResult('JA6QS')).sources.mic.status).toBe('unavailable')
    expect(server.mic.requests).toHaveLength(1)
  })

  test('receives a User-Agent that names the app', async () => {
    await getResult('JA1ABC')
    expect(server.mic.requests[0].headers['user-agent']).toContain('YamabikoLog')
  })

  test.each(FAULTS)('is unavailable after the fault %s, while JARL answers', async (micFault) => {
    server.setStation({ callsign: 'JA1ABC', micFault })
    const result = await getResult('JA1ABC')
    expect(result).toMatchObject({ memberStatus: 'member', sources: { mic: { status: 'unavailable' } } })
  })

  test('does not cause a 404 by failing for a non-member', async () => {
    server.setStation({ callsign: 'JA0QRH', micFault: 'forbidden' })
    expect((await requestLookup(server, 'JA0QRH')).status).toBe(200)
  })
})

describe('JARL', () => {
  async function establishSession() {
    await getResult('JA3QRG')
    server.jarl.requests.length = 0
  }

  test.each([
    ['JA0QRH', 'nonMember', false, null],
    ['JR6QRZ', 'member', false, null],
    ['JH3QRA', 'member', true, 'JA3QRG']
  ])('reports %s as %s with forwarding %s', async (callsign, memberStatus, bureauForwarding, forwardingCallsign) => {
    expect(await getResult(callsign)).toMatchObject({ memberStatus, bureauForwarding, forwardingCallsign })
  })

  test.each(FAULTS)('gives an unknown membership after the fault %s, while MIC answers', async (jarlFault) => {
    server.setStation({ callsign: 'JA1ABC', jarlFault })
    expect(await getResult('JA1ABC')).toMatchObject({
      memberStatus: 'unknown',
      bureauForwarding: null,
      address: '東京都千代田区',
      sources: { jarl: { status: 'unavailable' } }
    })
  })

  test('receives one request for a search that follows another', async () => {
    await establishSession()
    await getResult('JA1ABC')
    expect(listJarlMethods()).toEqual(['POST'])
  })

  test('serves its form once for concurrent searches', async () => {
    const client = createJarlClient({ url: server.jarl.url, userAgent: 'YamabikoLog' })
    await Promise.all(['JA1ABC', 'JA3QRG'].map((callsign) => client.fetchRecord(callsign, { waitForSlot() {} })))
    expect(listJarlMethods()).toEqual(['GET', 'POST', 'POST'])
  })

  test('is asked again with a new form after its session expired', async () => {
    await establishSession()
    server.jarl.expireSessions()
    expect((await getResult('JA1ABC')).memberStatus).toBe('member')
    expect(listJarlMethods()).toEqual(['POST', 'GET', 'POST'])
  })

  test('is not asked again after a refusal', async () => {
    await establishSession()
    server.setStation({ callsign: 'JA1ABC', jarlFault: 'rateLimited' })
    await getResult('JA1ABC')
    expect(listJarlMethods()).toEqual(['POST'])
  })
})

describe('when no source answers', () => {
  const shortTimeoutServer = setUpLookupServer(() => ({
    DATABASE_URL: server.databaseUrl,
    LOOKUP_TIMEOUT_MS: '200'
  }))
  const expectedResponse = { status: 503, body: { error: { code: 'lookupUnavailable' } } }

  test('returns 503 after errors', async () => {
    expect(await requestLookup(server, 'JA9QRT')).toMatchObject(expectedResponse)
  })

  test('returns 503 after LOOKUP_TIMEOUT_MS', async () => {
    shortTimeoutServer.setStation({ callsign: 'JA1ABC', micFault: 'timeout', jarlFault: 'timeout' })
    expect(await requestLookup(shortTimeoutServer, 'JA1ABC')).toMatchObject(expectedResponse)
  })
})

describe('with JARL_LOOKUP_ENABLED=false and LOOKUP_USER_AGENT set', () => {
  const userAgent = 'Mozilla/5.0 (compatible; YamabikoLog/1.0; +https://yamabiko.example)'
  const micOnlyServer = setUpLookupServer(() => ({
    DATABASE_URL: server.databaseUrl,
    JARL_LOOKUP_ENABLED: 'false',
    LOOKUP_USER_AGENT: userAgent
  }))

  test('sends no request to JARL', async () => {
    await requestLookup(micOnlyServer, 'JA1ABC')
    expect(micOnlyServer.jarl.requests).toEqual([])
  })

  test('withholds a cached JARL answer', async () => {
    await getResult('JA1ABC')
    const { body } = await requestLookup(micOnlyServer, 'JA1ABC')
    expect(body).toMatchObject({ memberStatus: 'unknown', sources: { jarl: { status: 'disabled' } } })
  })

  test('sends the configured User-Agent to MIC', async () => {
    await requestLookup(micOnlyServer, 'JA1ABC')
    expect(micOnlyServer.mic.requests[0].headers['user-agent']).toBe(userAgent)
  })
})
