import { combineSlices, configureStore } from '@reduxjs/toolkit'
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist'

import { createBackendClient } from './apis/createBackendClient.js'
import { remoteApi, storeApi } from './apis/storeApi.js'
import { openDatabase } from './db/openDatabase.js'
import { deviceSlice, selectIsOnline, setDeviceLanguage, setIsOnline, setPersistError } from './device/deviceSlice.js'
import { entitlementSlice } from './entitlement/entitlementSlice.js'
import { entrySlice } from './entry/entrySlice.js'
import { serializeError } from './errors.js'
import { reminderSlice } from './reminder/reminderSlice.js'
import { settingsSlice } from './settings/settingsSlice.js'
import { syncSlice } from './sync/syncSlice.js'

const PERSIST_KEY = 'state'
const PERSISTED_SLICES = [settingsSlice, entrySlice, entitlementSlice, reminderSlice]

async function createPersistedReducer(storage, onWriteError) {
  // redux-persist treats a failed read as a first launch and overwrites the stored state. Reading here rejects instead.
  const storedText = await storage.getItem(PERSIST_KEY)
  const persistConfig = {
    key: PERSIST_KEY,
    keyPrefix: '',
    version: 1,
    whitelist: PERSISTED_SLICES.map((slice) => slice.name),
    storage: { getItem: async () => storedText, setItem: (key, text) => storage.setItem(key, text) },
    timeout: 0,
    writeFailHandler: onWriteError
  }
  return persistReducer(persistConfig, combineSlices(storeApi, remoteApi, deviceSlice, syncSlice, ...PERSISTED_SLICES))
}

/**
 * Restores the persisted slices, then writes each change at once. redux-persist alone would wait for a timer,
 * which Android does not run in the background, where the app may be killed.
 */
async function startPersisting(store) {
  let persistor
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve)
  })
  let writtenState = store.getState()
  store.subscribe(() => {
    const state = store.getState()
    if (PERSISTED_SLICES.every(({ name }) => state[name] === writtenState[name])) return
    writtenState = state
    persistor.flush()
  })
}

/**
 * Opens the database, restores the persisted slices and returns the Redux store.
 * Thunks and endpoints receive `services`, with `database` serialized and migrated, and with the `backend` client.
 */
export async function openStore(services) {
  const [database, reducer] = await Promise.all([
    openDatabase(services.database),
    createPersistedReducer(services.storage, (error) => store.dispatch(setPersistError(serializeError(error))))
  ])
  const backend = createBackendClient({
    apiUrl: services.config.apiUrl,
    getIsOnline: () => selectIsOnline(store.getState())
  })
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, database, backend } },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] }
      }).concat(storeApi.middleware, remoteApi.middleware)
  })

  store.dispatch(setDeviceLanguage(services.locale.getLanguage()))
  services.network.subscribe((isOnline) => store.dispatch(setIsOnline(isOnline)))
  await startPersisting(store)
  return store
}
