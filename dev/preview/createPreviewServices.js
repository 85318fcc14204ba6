import { createBillingStandIn } from '../standIns/billing.js'
import { addDatabaseFaults } from '../standIns/databaseFaults.js'
import { createLocationStandIn } from '../standIns/location.js'
import { createNetworkStandIn } from '../standIns/network.js'
import { createNotificationsStandIn } from '../standIns/notifications.js'
import { createBrowserFiles } from './browserFiles.js'
import { createBrowserStorage } from './browserStorage.js'
import { PreviewMapView } from './PreviewMapView.jsx'
import { createWorkerDatabase } from './workerDatabase.js'

const DEVICE_STATE_KEY = 'deviceState'

/** A reload stands for a restart of the app, so the network state and the database fault outlast it. */
export function createPreviewServices(config, initialDeviceState = {}) {
  const storedDeviceState = JSON.parse(sessionStorage.getItem(DEVICE_STATE_KEY))
  const { isOnline = config.apiUrl !== null, databaseFault } = storedDeviceState ?? initialDeviceState
  const network = createNetworkStandIn({ isOnline })
  const database = addDatabaseFaults(createWorkerDatabase(), databaseFault)

  addEventListener('pagehide', () => {
    const deviceState = { isOnline: network.getIsOnline(), databaseFault: database.getFault() }
    sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(deviceState))
  })
  addEventListener('online', () => network.setIsOnline(true))
  addEventListener('offline', () => network.setIsOnline(false))

  return {
    config,
    database,
    storage: createBrowserStorage('settings'),
    credentialStorage: createBrowserStorage('credentials'),
    network,
    locale: { getLanguage: () => (navigator.language.startsWith('ja') ? 'ja' : 'en') },
    location: createLocationStandIn(),
    notifications: createNotificationsStandIn(),
    files: createBrowserFiles(),
    billing: createBillingStandIn({ config, storage: createBrowserStorage('billing') }),
    MapView: PreviewMapView
  }
}
