import { addMilliseconds, DAY_MS } from '@yamabiko/core'

import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { setUpLookupServer } from '../../../test/lookup/setUpLookupServer.js'
import { createQsoEndpoint } from '../../../test/store/createQsoEndpoint.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { waitUntil } from '../../../test/timing/waitUntil.js'
import { qsoApi } from '../qsos/qsoApi.js'
import { lookupApi, recentLookupApi } from './lookupApi.js'
import { MAX_RECENT_LOOKUP_COUNT } from './lookupRepository.js'

const server = setUpLookupServer()
let device

beforeEach(async () => {
  device = await openTestStore({ config: { apiUrl: server.url } })
})

function lookUpStation(callsign, { isOnline = true } = {}) {
  return device.callEndpoint(lookupApi.endpoints.lookUpStation, { callsign, isOnline })
}

const getMemberStatus = async (callsign) => (await lookUpStation(callsign)).entry.result.memberStatus
const refreshStation = (callsign) => device.callEndpoint(lookupApi.endpoints.refreshStation, callsign)

async function changeStation(station) {
  server.setStation(station)
  await server.pool.query('DELETE FROM lookup_cache')
}

function setCacheAge(dayCount) {
  const fetchedAt = addMilliseconds(new Date().toISOString(), -dayCount * DAY_MS)
  return device.database.query('UPDATE lookupResults SET fetchedAt = ?', [fetchedAt])
}

async function listCachedCallsigns() {
  const rows = await device.database.query('SELECT callsign FROM lookupResults ORDER BY callsign')
  return rows.map((row) => row.callsign)
}

describe('device cache', () => {
  test.each([
    [6.9, 'member'],
    [7.1, 'nonMember']
  ])('after %s days, shows a station that has left JARL as %s', async (dayCount, expectedStatus) => {
    await lookUpStation('JA1ABC')
    await changeStation({ callsign: 'JA1ABC', jarlResult: '×' })
    await setCacheAge(dayCount)
    expect(await getMemberStatus('JA1ABC')).toBe(expectedStatus)
  })

  test.each([
    ['a partial result', 'JA5QRL'],
    ['a failure', 'JA9QRT'],
    ['an unknown callsign', 'JA2QRM']
  ])('does not store %s', async (description, callsign) => {
    await lookUpStation(callsign)
    expect(await listCachedCallsigns()).toEqual([])
  })

  test.each([
    ['JA0QRH', 1, null],
    ['JR6QRZ', 1, null],
    ['JH3QRA', 0, 'JA3QRG']
  ])('stores the bureau columns of %s for the QSL tab', async (callsign, bureauMayNotForward, forwardingCallsign) => {
    await lookUpStation(callsign)
    const rows = await device.database.query('SELECT bureauMayNotForward, forwardingCallsign FROM lookupResults')
    expect(rows).toEqual([{ bureauMayNotForward, forwardingCallsign }])
  })

  test('deletes expired entries unless a card to the station is queued', async () => {
    await device.callEndpoint(createQsoEndpoint, createQsoInput({ callsign: 'JA0QRH/1' }))
    await lookUpStation('JA0QRH')
    await lookUpStation('JA1ABC')
    await setCacheAge(8)
    await lookUpStation('JA3QRG')
    expect(await listCachedCallsigns()).toEqual(['JA0QRH', 'JA3QRG'])
  })

  test('returns the result although it cannot be stored', async () => {
    await device.database.query('PRAGMA query_only = ON')
    expect(await getMemberStatus('JA1ABC')).toBe('member')
  })
})

describe('lookUpStation', () => {
  test('turns a 404 into an unknown membership', async () => {
    expect(await getMemberStatus('JA2QRM')).toBe('unknown')
  })

  test('does not take the 404 of a wrong API_URL for an unknown callsign', async () => {
    device = await openTestStore({ config: { apiUrl: `${server.url}/wrong` } })
    expect(await lookUpStation('JA1ABC')).toEqual({ entry: null, errorCode: 'routeNotFound' })
  })

  test('offers the cached entry while offline', async () => {
    const { entry } = await lookUpStation('JA1ABC')
    expect(await lookUpStation('JA1ABC', { isOnline: false })).toMatchObject({ entry, errorCode: 'offline' })
  })

  test('offers an expired entry if no source answers', async () => {
    const { result } = (await lookUpStation('JA1ABC')).entry
    await setCacheAge(8)
    await changeStation({ callsign: 'JA1ABC', micFault: 'serverError', jarlFault: 'serverError' })
    expect(await lookUpStation('JA1ABC')).toMatchObject({ entry: { result }, errorCode: 'lookupUnavailable' })
  })

  test('does not keep a saved contact out of the lists while it is pending', async () => {
    const { countStationQsos } = qsoApi.endpoints
    await device.store.dispatch(countStationQsos.initiate('JA1ABC'))
    const resumeResponses = server.mic.pauseResponses()
    const pendingLookup = lookUpStation('JA1ABC')

    await device.callEndpoint(createQsoEndpoint, createQsoInput())
    await waitUntil(() => countStationQsos.select('JA1ABC')(device.store.getState()).data === 1)
    resumeResponses()

    expect((await pendingLookup).entry.result.sources.mic.status).toBe('found')
  })
})

describe('refreshStation', () => {
  test('bypasses the caches of the device and the server', async () => {
    await lookUpStation('JA1ABC')
    server.setStation({ callsign: 'JA1ABC', jarlResult: '×' })
    await server.pool.query("UPDATE lookup_cache SET fetched_at = now() - interval '1 hour'")
    await refreshStation('JA1ABC')
    expect(await getMemberStatus('JA1ABC')).toBe('nonMember')
  })

  test('keeps the complete entry if a source fails', async () => {
    await lookUpStation('JA1ABC')
    await changeStation({ callsign: 'JA1ABC', jarlFault: 'changedPage' })
    await expect(refreshStation('JA1ABC')).rejects.toMatchObject({ code: 'lookupUnavailable' })
    expect(await getMemberStatus('JA1ABC')).toBe('member')
  })

  test('deletes the entry of a station that no longer exists', async () => {
    await lookUpStation('JA1ABC')
    await changeStation({ callsign: 'JA1ABC', licenses: [], jarlResult: '×' })
    await refreshStation('JA1ABC')
    expect(await listCachedCallsigns()).toEqual([])
  })
})

describe('recent lookups', () => {
  const { addRecentLookup, listRecentLookups } = recentLookupApi.endpoints

  async function addAndList(callsigns) {
    for (const callsign of callsigns) await device.callEndpoint(addRecentLookup, callsign)
    return device.callEndpoint(listRecentLookups)
  }

  test('moves a repeated callsign to the top', async () => {
    const rows = await addAndList(['JA1ABC', 'W1AW', 'JA1ABC'])
    expect(rows.map((row) => row.callsign)).toEqual(['JA1ABC', 'W1AW'])
  })

  test('drops the oldest beyond the limit', async () => {
    const callsigns = Array.from({ length: MAX_RECENT_LOOKUP_COUNT + 1 }, (value, index) => `W${index}AW`)
    const rows = await addAndList(callsigns)
    expect(rows.map((row) => row.callsign)).toEqual(callsigns.slice(1).reverse())
  })

  test('includes the cached address', async () => {
    await lookUpStation('JA1ABC')
    expect(await addAndList(['JA1ABC'])).toEqual([{ callsign: 'JA1ABC', address: '東京都千代田区' }])
  })
})
