import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js'
import { openTestStore } from '../../test/store/openTestStore.js'
import { waitUntil } from '../../test/timing/waitUntil.js'
import { selectPersistError } from './device/deviceSlice.js'
import { selectLanguage, selectTimeZone, updateDisplaySettings } from './settings/settingsSlice.js'

test('a setting survives an immediate restart', async () => {
  const storage = createMemoryStorage()
  const { store: previousStore } = await openTestStore({ storage })
  previousStore.dispatch(updateDisplaySettings({ timeZone: 'JST' }))
  const { store } = await openTestStore({ storage })
  expect(selectTimeZone(store.getState())).toBe('JST')
})

test('a failed read of the settings stops the start instead of resetting them', async () => {
  const storage = { ...createMemoryStorage(), getItem: () => Promise.reject(new Error('disk I/O error')) }
  await expect(openTestStore({ storage })).rejects.toThrow('disk I/O error')
})

test('a failed write of the settings is reported', async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('database or disk is full')) }
  const { store } = await openTestStore({ storage })
  store.dispatch(updateDisplaySettings({ timeZone: 'JST' }))
  await waitUntil(() => selectPersistError(store.getState()))
  expect(selectPersistError(store.getState()).code).toBe('storageFull')
})

test('the language follows the device by default', async () => {
  const { store } = await openTestStore({ locale: { getLanguage: () => 'ja' } })
  expect(selectLanguage(store.getState())).toBe('ja')
})
