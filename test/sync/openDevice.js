import { qsoApi } from '../../src/store/qsos/qsoApi.js'
import { qsoTable } from '../../src/store/qsos/qsoRepository.js'
import { accountApi } from '../../src/store/sync/accountApi.js'
import { runSync } from '../../src/store/sync/runSync.js'
import { syncApi } from '../../src/store/sync/syncApi.js'
import { selectSyncRun } from '../../src/store/sync/syncSlice.js'
import { createQsoInput } from '../fixtures/createQsoInput.js'
import { createQsoEndpoint } from '../store/createQsoEndpoint.js'
import { openTestStore, sqlite3 } from '../store/openTestStore.js'
import { createApiClient } from './apiClient.js'
import { createKillableDatabase } from './createKillableDatabase.js'
import { startFaultProxy } from './startFaultProxy.js'

/**
 * Opens a simulated phone: the real store on real SQLite, connected to `server` through its own fault `proxy`.
 * With `email`, it is signed in to that account.
 */
export async function openDevice(server, email) {
  const proxy = await startFaultProxy(server)
  const device = {
    ...(await openTestStore({ database: createKillableDatabase(sqlite3), config: { apiUrl: proxy.url } })),
    proxy,
    /** Syncs once and returns the run's error, or null. */
    async runSync() {
      await device.store.dispatch(runSync())
      return selectSyncRun(device.store.getState()).error
    },
    getStatus: () => device.callEndpoint(syncApi.endpoints.getSyncStatus),
    createQso: (overrides) => device.callEndpoint(createQsoEndpoint, createQsoInput(overrides)),
    updateQso: (id, changes) => device.callEndpoint(qsoApi.endpoints.updateQso, { id, changes }),
    deleteQso: (id) => device.callEndpoint(qsoApi.endpoints.setQsoDeleted, { id, deleted: true }),
    /** Stores `qsos` as pending local edits, with the timestamps that they have. */
    writeQsos: (qsos) => qsoTable.writeRecords(device.database, qsos),
    getQso: async (id) => (await qsoTable.getRecords(device.database, [id]))[0],
    listQsos: () => qsoTable.selectRecords(device.database, 'WHERE deleted = 0 ORDER BY callsign, id'),
    listCallsigns: async () => (await device.listQsos()).map((qso) => qso.callsign),
    listPushes: () => proxy.requests.filter(({ path }) => path === '/sync/push').map(({ body }) => body),
    async restartApp(configChanges) {
      const config = { ...device.services.config, ...configChanges }
      Object.assign(device, await openTestStore({ ...device.services, config }))
    },
    close() {
      proxy.close()
      device.services.database.close()
    }
  }
  if (email) {
    const { session } = await createApiClient(server, email)
    await device.callEndpoint(accountApi.endpoints.confirmAccountSwitch, session)
  }
  return device
}
