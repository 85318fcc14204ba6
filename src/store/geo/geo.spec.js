import { addMilliseconds, isApproximateDistance } from '@yamabiko/core'

import { LOCATION_SCENARIOS } from '../../../dev/standIns/location.js'
import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { startTestServer } from '../../../test/server/startTestServer.js'
import { createQsoEndpoint } from '../../../test/store/createQsoEndpoint.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { qsoApi } from '../qsos/qsoApi.js'
import { getQso } from '../qsos/qsoRepository.js'
import { saveStationProfile, selectStationProfile, updateDisplaySettings } from '../settings/settingsSlice.js'
import { geocodeQso, geocodeStationProfile } from './geocodeActions.js'
import { fetchWeather, getPositionFields, locateDevice } from './locationActions.js'

const SYDNEY = { lat: -33.868835, lon: 151.209296, isApproximate: true }

let server
let searches
let onSearch

beforeAll(async () => {
  async function findPosition(search) {
    searches.push(search)
    await onSearch?.()
    return search.text === 'Sydney' ? SYDNEY : null
  }
  server = await startTestServer({ providers: { geocoder: { findPosition } } })
})
beforeEach(() => {
  searches = []
  onSearch = null
})
afterAll(() => server.close())

async function openDevice(overrides) {
  const device = await openTestStore({ config: { apiUrl: server.url }, ...overrides })
  return {
    ...device,
    saveQso: (fields) => device.callEndpoint(createQsoEndpoint, createQsoInput({ myQth: '35.68,139.76', ...fields })),
    async geocodeSavedQso({ id }) {
      await device.store.dispatch(geocodeQso(id))
      return getQso(device.database, id)
    }
  }
}

describe('geocodeQso', () => {
  test('adds the coordinates and the distance of a typed QTH', async () => {
    const { saveQso, geocodeSavedQso } = await openDevice()
    const qso = await geocodeSavedQso(await saveQso({ theirQth: 'Sydney' }))
    expect(qso).toMatchObject({ theirLat: -33.87, theirLon: 151.21, distanceKm: expect.closeTo(7825, -1) })
  })

  test('marks the distance to a geocoded city as approximate', async () => {
    const { saveQso, geocodeSavedQso } = await openDevice()
    expect(isApproximateDistance(await geocodeSavedQso(await saveQso({ theirQth: 'Sydney' })))).toBe(true)
  })

  test('sends nothing for a QTH that has coordinates', async () => {
    const { saveQso, geocodeSavedQso } = await openDevice()
    await geocodeSavedQso(await saveQso({ theirQth: 'Sydney', theirGrid: 'QF56OD' }))
    expect(searches).toEqual([])
  })

  test.each(['Sydney', 'my shack'])('searches once for the carried-over QTH %s', async (myQth) => {
    const { services, saveQso, geocodeSavedQso } = await openDevice()
    await geocodeSavedQso(await saveQso({ myQth }))
    const restartedDevice = await openDevice(services)
    await restartedDevice.geocodeSavedQso(await restartedDevice.saveQso({ myQth }))
    expect(searches).toHaveLength(1)
  })

  test('shares one search between concurrent contacts', async () => {
    const { saveQso, geocodeSavedQso } = await openDevice()
    const savedQsos = [await saveQso({ myQth: 'Sydney' }), await saveQso({ myQth: 'Sydney' })]
    const qsos = await Promise.all(savedQsos.map(geocodeSavedQso))
    expect(qsos.map(({ myLat }) => myLat)).toEqual([-33.87, -33.87])
    expect(searches).toHaveLength(1)
  })

  test.each([
    ['JA0ABC', true],
    ['BV2ABC', false]
  ])('searches a kanji QTH of %s with isInJapan %s', async (callsign, isInJapan) => {
    const { saveQso, geocodeSavedQso } = await openDevice()
    await geocodeSavedQso(await saveQso({ callsign, theirQth: '陽明山' }))
    expect(searches).toEqual([{ text: '陽明山', isInJapan }])
  })

  test('leaves an older contact with the same QTH unchanged', async () => {
    const { database, saveQso, geocodeSavedQso } = await openDevice()
    const olderQso = await saveQso({ theirQth: 'Sydney' })
    await geocodeSavedQso(await saveQso({ theirQth: 'Sydney' }))
    expect(await getQso(database, olderQso.id)).toEqual(olderQso)
  })

  test('discards the result if the QTH was edited during the search', async () => {
    const { callEndpoint, saveQso, geocodeSavedQso } = await openDevice()
    const qso = await saveQso({ theirQth: 'Sydney' })
    onSearch = () => callEndpoint(qsoApi.endpoints.updateQso, { id: qso.id, changes: { theirQth: 'Perth' } })
    expect(await geocodeSavedQso(qso)).toMatchObject({ theirQth: 'Perth', theirLat: null })
  })

  test('does not restore a contact that was deleted during the search', async () => {
    const { callEndpoint, saveQso, geocodeSavedQso } = await openDevice()
    const qso = await saveQso({ theirQth: 'Sydney' })
    onSearch = () => callEndpoint(qsoApi.endpoints.setQsoDeleted, { id: qso.id, deleted: true })
    expect(await geocodeSavedQso(qso)).toBeNull()
  })

  test('advances updatedAt by 1 ms, so that a later edit on another device wins', async () => {
    const { saveQso, geocodeSavedQso } = await openDevice()
    const qso = await saveQso({ theirQth: 'Sydney' })
    expect(await geocodeSavedQso(qso)).toMatchObject({ updatedAt: addMilliseconds(qso.updatedAt, 1) })
  })

  test('leaves the coordinates empty offline and finds them on a later attempt', async () => {
    const { services, saveQso, geocodeSavedQso } = await openDevice()
    const qso = await saveQso({ theirQth: 'Sydney' })
    services.network.setIsOnline(false)
    expect(await geocodeSavedQso(qso)).toEqual(qso)
    services.network.setIsOnline(true)
    expect(await geocodeSavedQso(qso)).toMatchObject({ theirLat: -33.87 })
  })
})

test('geocodeStationProfile stores the position of the default QTH', async () => {
  const { store } = await openDevice()
  store.dispatch(saveStationProfile({ myCallsign: 'VK2ABC', defaultQth: 'Sydney' }))
  await store.dispatch(geocodeStationProfile())
  expect(selectStationProfile(store.getState())).toMatchObject({ defaultLat: -33.87, defaultLon: 151.21 })
})

test('locateDevice falls back to a coarse position when GPS times out', async () => {
  const requestPosition = async ({ isHighAccuracy }) => LOCATION_SCENARIOS[isHighAccuracy ? 'timeout' : 'poorAccuracy']
  const { store } = await openDevice({ location: { requestPosition } })
  expect(await store.dispatch(locateDevice())).toEqual(LOCATION_SCENARIOS.poorAccuracy)
})

test('getPositionFields converts an ellipsoidal altitude to sea level', () => {
  const mountTakao = { ...LOCATION_SCENARIOS.mountTakao.position, altitudeM: 638.4, isEllipsoidal: true }
  expect(getPositionFields(mountTakao).myAltitudeM).toBe(599)
})

test('fetchWeather asks in the language of the app', async () => {
  const { store } = await openDevice()
  store.dispatch(updateDisplaySettings({ language: 'ja' }))
  expect(await store.dispatch(fetchWeather(SYDNEY))).toEqual({ text: '快晴 18°C' })
})
