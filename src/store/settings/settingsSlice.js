import { createSlice } from '@reduxjs/toolkit'
import { resolvePosition } from '@yamabiko/core'

import { selectDeviceLanguage } from '../device/deviceSlice.js'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    display: { language: 'system', theme: 'system', timeZone: 'UTC' },
    stationProfile: { myCallsign: '', defaultQth: null, defaultLat: null, defaultLon: null }
  },
  reducers: {
    updateDisplaySettings(state, { payload: changes }) {
      Object.assign(state.display, changes)
    },
    saveStationProfile({ stationProfile }, { payload: { myCallsign, defaultQth } }) {
      stationProfile.myCallsign = myCallsign
      if (defaultQth === stationProfile.defaultQth) return
      const position = resolvePosition({ qth: defaultQth })
      stationProfile.defaultQth = defaultQth
      stationProfile.defaultLat = position?.lat ?? null
      stationProfile.defaultLon = position?.lon ?? null
    },
    /** Stores the geocoded position of `qth`, unless the default QTH has changed since the request. */
    setDefaultPosition({ stationProfile }, { payload: { qth, lat, lon } }) {
      if (qth !== stationProfile.defaultQth) return
      stationProfile.defaultLat = lat
      stationProfile.defaultLon = lon
    }
  },
  selectors: {
    selectDisplaySettings: (state) => state.display,
    selectTimeZone: (state) => state.display.timeZone,
    selectStationProfile: (state) => state.stationProfile
  }
})

export const { updateDisplaySettings, saveStationProfile, setDefaultPosition } = settingsSlice.actions
export const { selectDisplaySettings, selectTimeZone, selectStationProfile } = settingsSlice.selectors

/** Returns the language in use: `en` or `ja`. */
export function selectLanguage(state) {
  const { language } = selectDisplaySettings(state)
  return language === 'system' ? selectDeviceLanguage(state) : language
}
