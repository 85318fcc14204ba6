import Geolocation from '@react-native-community/geolocation'
import { Linking, Platform } from 'react-native'

const MAX_POSITION_AGE_MS = 30_000

// iOS reports Location Services that are turned off as a denied permission.
const FAILURE_BY_ERROR_CODE = { 1: 'permissionDenied', 2: 'servicesOff', 3: 'timeout' }

function convertPosition({ coords }) {
  // Without an altitude, Android reports exactly 0 and iOS reports a negative `altitudeAccuracy`.
  const lacksAltitude = coords.altitude === 0 || coords.altitudeAccuracy < 0
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: lacksAltitude ? null : coords.altitude,
    // Android measures from the WGS 84 ellipsoid, and iOS from mean sea level.
    isEllipsoidal: Platform.OS === 'android'
  }
}

export function createLocationService() {
  return {
    /**
     * Asks for the permission if necessary. Resolves to `{ position }` (see `convertPosition`), or to `{ failure }`
     * with `permissionDenied`, `servicesOff` or `timeout`.
     */
    requestPosition: ({ isHighAccuracy, timeoutMs }) =>
      new Promise((resolve) => {
        Geolocation.getCurrentPosition(
          (position) => resolve({ position: convertPosition(position) }),
          (error) => resolve({ failure: FAILURE_BY_ERROR_CODE[error.code] }),
          { enableHighAccuracy: isHighAccuracy, timeout: timeoutMs, maximumAge: MAX_POSITION_AGE_MS, distanceFilter: 0 }
        )
      }),
    openPermissionSettings: () => Linking.openSettings(),
    // iOS has no public link to the Location Services switch.
    openServiceSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings()
  }
}
