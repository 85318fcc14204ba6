import { render, screen, userEvent, waitFor } from '@testing-library/react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { getStoreDatabase, seedDatabase } from '../../dev/sampleLog/seedStore.js'
import { App } from '../../src/App.jsx'
import { openDatabase } from '../../src/store/db/openDatabase.js'
import { createQsoInput } from '../fixtures/createQsoInput.js'
import { createTestServices } from '../store/createTestServices.js'

const STARTUP_TIMEOUT_MS = 240_000

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 }
}

/** Returns the services of one simulated device, on real SQLite. */
export function createScreenServices(overrides) {
  return createTestServices(globalThis.sqlite3, overrides)
}

/** Renders the app without waiting for it to start, for tests of a failed start. */
export function mountApp(services, onStoreOpen) {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} onStoreOpen={onStoreOpen} />
    </SafeAreaProvider>
  )
}

/**
 * Renders the whole app and waits for its first screen.
 * `services` overrides services, and an earlier result's `services`
 * simulates a restart. `actions` are dispatched once the store is open. The other options are the seed of
 * `seedDatabase`, with each of `qsos` completed by `createQsoInput`; the result includes the seeded records.
 */
export async function renderApp({ services: overrides, actions = [], qsos = [], ...seed } = {}) {
  const services = createScreenServices(overrides)
  const records = await seedDatabase(await openDatabase(services.database), { ...seed, qsos: qsos.map(createQsoInput) })

  let store
  mountApp(services, (openedStore) => {
    store = openedStore
    for (const action of actions) store.dispatch(action)
  })
  await waitFor(() => expect(store).toBeDefined(), { timeout: STARTUP_TIMEOUT_MS })
  await screen.findAllByRole('button', {}, { timeout: STARTUP_TIMEOUT_MS })
  return { ...records, services, store, database: getStoreDatabase(store), user: userEvent.setup() }
}
