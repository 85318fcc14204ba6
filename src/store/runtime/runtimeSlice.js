import { createSlice } from '@reduxjs/toolkit'

/** Device state that is not persisted. */
export const runtimeSlice = createSlice({
  name: 'runtime',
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
    selectPersistError: (state) => state.persistError
  }
})

export const { setIsOnline, setDeviceLanguage, setPersistError } = runtimeSlice.actions
export const { selectIsOnline, selectPersistError } = runtimeSlice.selectors
