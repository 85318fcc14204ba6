import AsyncStorage, { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { createBillingService } from './billing.js'
import { readConfig } from './config.js'
import { createDatabaseService } from './database.js'
import { createFilesService } from './files.js'
import { createLocaleService } from './locale.js'
import { createLocationService } from './location.js'
import { createMapView } from './mapView.jsx'
import { createNetworkService } from './network.js'
import { createNotificationsService } from './notifications.js'

export function createPhoneServices() {
  const config = readConfig()
  return {
    config,
    database: createDatabaseService(),
    // On iOS only the default instance can be backed up. A named instance is excluded on both platforms.
    storage: AsyncStorage,
    credentialStorage: createAsyncStorage('credentials'),
    network: createNetworkService(),
    locale: createLocaleService(),
    location: createLocationService(),
    notifications: createNotificationsService(),
    files: createFilesService(),
    billing: createBillingService(config),
    MapView: createMapView(config)
  }
}
