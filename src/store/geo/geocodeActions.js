import { editQso, getCallArea, hasKanji, roundGeocodedCenter } from '@yamabiko/core'

import { remoteApi, storeApi } from '../apis/storeApi.js'
import { StoreError } from '../errors.js'
import { getQso, qsoTable } from '../qsos/qsoRepository.js'
import { selectStationProfile, setDefaultPosition } from '../settings/settingsSlice.js'
import { getGeocodedQth, saveGeocodedQth } from './geocodeCache.js'

const STATION_FIELD_NAMES = [
  { callsign: 'callsign', qth: 'theirQth', lat: 'theirLat', lon: 'theirLon' },
  { callsign: 'myCallsign', qth: 'myQth', lat: 'myLat', lon: 'myLon' }
]

async function requestPosition(backend, { qth, isInJapan }) {
  let place
  try {
    place = await backend.sendRequest({ path: '/geo/forward', query: { q: qth, ...(isInJapan && { country: 'jp' }) } })
  } catch (error) {
    if (error.code === 'placeNotFound') return { lat: null, lon: null }
    throw error
  }
  if (!Number.isFinite(place?.lat) || !Number.isFinite(place.lon)) {
    throw new StoreError('invalidResponse', 'GET /geo/forward returned no `lat` and `lon`')
  }
  return place.isApproximate ? roundGeocodedCenter(place) : { lat: place.lat, lon: place.lon }
}

/** Each request is charged, and my QTH repeats in every contact, so the answer is kept, including "not found". */
async function loadPosition({ database, backend }, place) {
  const storedPosition = await getGeocodedQth(database, place)
  if (storedPosition) return storedPosition
  const position = await requestPosition(backend, place)
  await saveGeocodedQth(database, place, position)
  return position
}

/** Resolves to the `{ lat, lon }` of a station's `qth`. As a query, concurrent calls share one request. */
function findPosition(dispatch, qth, callsign) {
  // Kanji alone does not mean Japan: a station in Taipei writes 台北.
  const isInJapan = hasKanji(qth) && (!callsign || getCallArea(callsign) !== null)
  const query = dispatch(geocodeApi.endpoints.findPosition.initiate({ qth, isInJapan }))
  return query.unwrap().finally(query.unsubscribe)
}

function needsPosition(qso, fieldNames) {
  return Boolean(qso?.[fieldNames.qth]) && qso[fieldNames.lat] === null
}

/** Adds the position of one station of `qso`. Resolves to false if its QTH matches no place. */
async function geocodeStation({ database, dispatch }, qso, fieldNames) {
  const qth = qso[fieldNames.qth]
  const { lat, lon } = await findPosition(dispatch, qth, qso[fieldNames.callsign])
  if (lat === null) return false

  await database.runTransaction(async (transaction) => {
    const storedQso = await getQso(transaction, qso.id)
    if (!needsPosition(storedQso, fieldNames) || storedQso[fieldNames.qth] !== qth) return
    // `updatedAt` advances by only 1 ms, so that this cannot supersede an edit made on another device meanwhile.
    const changes = { [fieldNames.lat]: lat, [fieldNames.lon]: lon }
    await qsoTable.writeRecords(transaction, [editQso(storedQso, changes, Date.parse(storedQso.updatedAt))])
  })
  dispatch(storeApi.util.invalidateTags(['Qso']))
  return true
}

async function geocodeStations(context, qsoId) {
  const qso = await getQso(context.database, qsoId)
  const stations = STATION_FIELD_NAMES.filter((fieldNames) => needsPosition(qso, fieldNames))
  const results = await Promise.all(stations.map((fieldNames) => geocodeStation(context, qso, fieldNames)))
  return { isFound: results.every(Boolean) }
}

async function geocodeDefaultQth({ dispatch, getState }) {
  const { myCallsign, defaultQth: qth, defaultLat } = selectStationProfile(getState())
  if (!qth || defaultLat !== null) return
  dispatch(setDefaultPosition({ qth, ...(await findPosition(dispatch, qth, myCallsign)) }))
}

const geocodeApi = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    findPosition: build.query({ query: (place) => (context) => loadPosition(context, place) }),
    geocodeQso: build.mutation({ query: (qsoId) => (context) => geocodeStations(context, qsoId) }),
    geocodeStationProfile: build.mutation({ query: () => geocodeDefaultQth })
  })
})

export const { useGeocodeQsoMutation } = geocodeApi

/** Adds coordinates to each QTH of the contact that has none. A failure leaves them empty and does not reject. */
export function geocodeQso(qsoId) {
  return geocodeApi.endpoints.geocodeQso.initiate(qsoId, { track: false })
}

/** Does the same for the default QTH of My station. */
export function geocodeStationProfile() {
  return geocodeApi.endpoints.geocodeStationProfile.initiate(undefined, { track: false })
}
