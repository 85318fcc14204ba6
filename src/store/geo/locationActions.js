import { calculateGrid, getGeoidHeightM, roundCoordinate } from '@yamabiko/core'

import { selectLanguage } from '../settings/settingsSlice.js'

// A GPS receiver that has no network assistance needs about 30 s for its first fix.
const PRECISE_REQUEST = { isHighAccuracy: true, timeoutMs: 30_000 }
const COARSE_REQUEST = { isHighAccuracy: false, timeoutMs: 5_000 }

/** Resolves to the location service's `{ position }` or `{ failure }`. */
export function locateDevice() {
  return async (_dispatch, _getState, { location }) => {
    const result = await location.requestPosition(PRECISE_REQUEST)
    if (result.position || result.failure === 'permissionDenied') return result
    // Indoors, or with only the approximate location permitted, Android has a network position but no GPS fix.
    return location.requestPosition(COARSE_REQUEST)
  }
}

function getSeaLevelAltitudeM(position) {
  if (position.altitudeM === null) return null
  return Math.round(position.altitudeM - (position.isEllipsoidal ? getGeoidHeightM(position) : 0))
}

/** Returns the Qso fields that a position fix gives without a network. The QTH holds the coordinates as text. */
export function getPositionFields(position) {
  const { lat, lon } = position
  return {
    myQth: `${lat.toFixed(4)},${lon.toFixed(4)}`,
    myAreaCode: null,
    myGrid: calculateGrid({ lat, lon }),
    myLat: roundCoordinate(lat),
    myLon: roundCoordinate(lon),
    myAltitudeM: getSeaLevelAltitudeM(position)
  }
}

function describePosition(path, { lat, lon }) {
  return (_dispatch, getState, { backend }) => {
    const query = { lat: roundCoordinate(lat), lon: roundCoordinate(lon), language: selectLanguage(getState()) }
    return backend.sendRequest({ path, query }).catch(() => null)
  }
}

/** Resolves to `{ address, areaCode }`, or to null after any failure. `areaCode` is null outside Japan. */
export function fetchAddress(position) {
  return describePosition('/geo/reverse', position)
}

/** Resolves to `{ text }`, or to null after any failure. */
export function fetchWeather(position) {
  return describePosition('/weather', position)
}
