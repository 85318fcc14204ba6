import { createBillingStandIn } from '../../dev/standIns/billing.js'
import { STAND_IN_CONFIG } from '../../dev/standIns/config.js'
import { addDatabaseFaults } from '../../dev/standIns/databaseFaults.js'
import { createFilesStandIn } from '../../dev/standIns/files.js'
import { createLocationStandIn } from '../../dev/standIns/location.js'
import { createMemoryDatabase } from '../../dev/standIns/memoryDatabase.js'
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js'
import { createNetworkStandIn } from '../../dev/standIns/network.js'
import { createNotificationsStandIn } from '../../dev/standIns/notifications.js'

/** Returns the services of one simulated device. `overrides` replaces services, and its `config` is merged. */
export function createTestServices(sqlite3, overrides = {}) {
  const config = { ...STAND_IN_CONFIG, ...overrides.config }
  return {
    database: addDatabaseFaults(createMemoryDatabase(sqlite3)),
    storage: createMemoryStorage(),
    credentialStorage: createMemoryStorage(),
    network: createNetworkStandIn(),
    locale: { getLanguage: () => 'en' },
    location: createLocationStandIn(),
    notifications: createNotificationsStandIn(),
    files: createFilesStandIn(),
    billing: createBillingStandIn({ config, storage: createMemoryStorage() }),
    MapView: null,
    ...overrides,
    config
  }
}
