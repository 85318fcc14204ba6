import { createSlice } from '@reduxjs/toolkit'

/** Device state that is not persisted. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: false, deviceLanguage: 'en', persistError: null },
  reducers: {
    setIsOnline(state, { payload: isOnline }) {
      state.isOnline = isOnline
    },
    setDeviceLanguage(state, { payload: language }) {
      state.deviceLanguage = language
    },
    setPersistError(state, { payload: error }) {
      state.persistError = error
    }
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectDeviceLanguage: (state) => state.deviceLanguage,
    selectPersistError: (state) => state.persistError
  }
})

export const { setIsOnline, setDeviceLanguage, setPersistError } = deviceSlice.actions
export const { selectIsOnline, selectDeviceLanguage, selectPersistError } = deviceSlice.selectors
