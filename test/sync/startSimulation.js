import { DAY_MS } from '@yamabiko/core'

import { saveBlacklistEntry } from '../../src/store/blacklist/blacklistRepository.js'
import { insertPreset, updatePreset } from '../../src/store/presets/presetRepository.js'
import { insertQso, updateQso } from '../../src/store/qsos/qsoRepository.js'
import { purgeTombstones } from '../../src/store/sync/purgeTombstones.js'
import { SYNCED_LISTS } from '../../src/store/sync/syncedLists.js'
import { createQsoInput } from '../fixtures/createQsoInput.js'
import { createApiClient } from './apiClient.js'
import { openDevice } from './openDevice.js'
import { dropResponse, runBeforeResponse } from './startFaultProxy.js'
import { FIXTURE_TIMESTAMP } from './syncFixtures.js'

export const DEVICE_COUNT = 3

/** Each write stores a unique `text` in the list's `textField`, which identifies the version that it made. */
const WRITERS_BY_LIST_NAME = {
  qsos: {
    textField: 'remarks',
    // Distinct callsigns, because concurrent deletions of two duplicates conflict with each other.
    createRecord: (transaction, text) =>
      insertQso(transaction, createQsoInput({ callsign: text.replace('edit ', 'JA1A'), remarks: text })),
    editRecord: (transaction, text, { id }) => updateQso(transaction, { id, changes: { remarks: text } })
  },
  presets: {
    textField: 'name',
    createRecord: (transaction, text) => insertPreset(transaction, { kind: 'radio', name: text }),
    editRecord: (transaction, text, { id }) => updatePreset(transaction, { id, changes: { name: text } })
  },
  blacklistEntries: {
    textField: 'reason',
    createRecord: (transaction, text) => saveBlacklistEntry(transaction, { callsign: 'JA1QRM', reason: text }),
    editRecord: (transaction, text, { callsign }) => saveBlacklistEntry(transaction, { callsign, reason: text })
  }
}

/**
 * Returns every record with its `version`.
 * A tombstone's content is left out, because devices purge at different times.
 */
async function readLog(executor) {
  const log = []
  for (const { listName, table } of SYNCED_LISTS) {
    for (const record of await table.selectRecords(executor, 'ORDER BY id')) {
      const { id, updatedAt, [WRITERS_BY_LIST_NAME[listName].textField]: text } = record
      log.push(record.deleted ? { id, updatedAt, version: `deleted ${updatedAt}` } : { ...record, version: text })
    }
  }
  return log
}

/**
 * Starts `DEVICE_COUNT` devices on one new account of `server`. `setSystemTime(timeMs)` sets the process's clock.
 * `edits` collects every local write as `{ id, updatedAt, version, baseVersion }`.
 */
export async function startSimulation(server, setSystemTime) {
  const client = await createApiClient(server)
  const devices = []
  while (devices.length < DEVICE_COUNT) devices.push(await openDevice(server, client.session.email))
  const clockOffsetsMs = new Map(devices.map((device) => [device, 0]))
  const edits = []
  let nowMs = Date.parse(FIXTURE_TIMESTAMP)
  let restoreBackup = await client.createBackup()

  const selectClock = (device) => setSystemTime(nowMs + clockOffsetsMs.get(device))

  function trackWrite(device, writeRecord) {
    return device.database.runTransaction(async (transaction) => {
      const baseVersions = new Map((await readLog(transaction)).map(({ id, version }) => [id, version]))
      await writeRecord(transaction, `edit ${edits.length}`)
      for (const { id, updatedAt, version } of await readLog(transaction)) {
        if (version !== baseVersions.get(id)) edits.push({ id, updatedAt, version, baseVersion: baseVersions.get(id) })
      }
    })
  }

  async function changeRecord(device, { listName, recordIndex }, writeChange) {
    const { table } = SYNCED_LISTS.find((list) => list.listName === listName)
    // Ids are random, so the order of insertion keeps a seed reproducible.
    const records = await table.selectRecords(device.database, 'WHERE deleted = 0 ORDER BY rowid')
    const record = records[recordIndex % records.length]
    if (record) await trackWrite(device, (transaction, text) => writeChange(transaction, text, record, table))
  }

  const actions = {
    createRecord: (device, { listName }) => trackWrite(device, WRITERS_BY_LIST_NAME[listName].createRecord),
    editRecord: (device, step) => changeRecord(device, step, WRITERS_BY_LIST_NAME[step.listName].editRecord),
    deleteRecord: (device, step) =>
      changeRecord(device, step, (transaction, _text, { id }, table) => table.setDeleted(transaction, [id], true)),
    async syncDevice(device) {
      expect(await device.runSync()).toBeNull()
    },
    syncWithLostReply(device, { path }) {
      device.proxy.interceptNext(path, dropResponse)
      return device.runSync()
    },
    async syncWithEditDuringPush(device, step) {
      const editRecord = () => actions.editRecord(device, step)
      await editRecord()
      device.proxy.interceptNext('/sync/push', runBeforeResponse(editRecord))
      return actions.syncDevice(device)
    },
    syncWithOverlappingDevice(device, { deviceIndex }) {
      device.proxy.interceptNext('/sync/pull', runBeforeResponse(devices[(deviceIndex + 1) % DEVICE_COUNT].runSync))
      return actions.syncDevice(device)
    },
    async syncUntilKilled(device, { statementCount }) {
      device.services.database.killAfter(statementCount)
      await device.runSync()
      await actions.restartDevice(device)
    },
    async restartDevice(device) {
      await device.restartApp()
      await purgeTombstones(device.database)
    },
    setClockOffset: (device, { offsetMs }) => clockOffsetsMs.set(device, offsetMs),
    async skipDays(device, { dayCount }) {
      nowMs += dayCount * DAY_MS
      selectClock(device)
      await purgeTombstones(device.database)
      await client.purgeAfterDays(dayCount)
    },
    async backUpServer() {
      restoreBackup = await client.createBackup()
    },
    restoreServer: () => restoreBackup()
  }

  async function runStep(step) {
    const device = devices[step.deviceIndex]
    nowMs += step.elapsedMs
    selectClock(device)
    await actions[step.action](device, step)
    device.proxy.clearInterceptors()
  }

  /** Syncs every device twice. The last log is that of a new device, which has only what the server holds. */
  async function syncAndReadLogs() {
    for (const device of devices) await actions.syncDevice(device)
    devices.push(await openDevice(server, client.session.email))
    for (const device of devices) await actions.syncDevice(device)
    return Promise.all(devices.map((device) => readLog(device.database)))
  }

  return { edits, runStep, syncAndReadLogs, close: () => devices.forEach((device) => device.close()) }
}
