import { setTimeout as waitMilliseconds } from 'node:timers/promises'

import { setUpSyncTests } from '../../../test/sync/setUpSyncTests.js'
import { dropRequest, runBeforeResponse } from '../../../test/sync/startFaultProxy.js'
import { createWireQso } from '../../../test/sync/syncFixtures.js'
import { qsoApi } from '../qsos/qsoApi.js'
import { CHANGE_DELAY_MS, getRetryDelayMs, startSyncScheduler } from './startSyncScheduler.js'
import { syncApi } from './syncApi.js'
import { finishRun, selectSyncRun } from './syncSlice.js'

let client, deviceA
setUpSyncTests((fixtures) => ({ client, deviceA } = fixtures))

const setSyncEnabled = (isEnabled) => deviceA.callEndpoint(syncApi.endpoints.setSyncEnabled, isEnabled)
const setIsOnline = (isOnline) => deviceA.services.network.setIsOnline(isOnline)

function waitForState(isExpected) {
  return new Promise((resolve) => {
    const unsubscribeFromStore = deviceA.store.subscribe(checkState)
    function checkState() {
      if (!isExpected(deviceA.store.getState())) return
      unsubscribeFromStore()
      resolve()
    }
    checkState()
  })
}

/** Calls `triggerRun`, and waits until a run has started and then ended without an error. */
async function waitForRunAfter(triggerRun) {
  const runStart = waitForState((state) => selectSyncRun(state).isRunning)
  await triggerRun()
  await runStart
  await waitForState((state) => !selectSyncRun(state).isRunning && !selectSyncRun(state).error)
}

async function expectNoRequestAfterChange() {
  deviceA.proxy.requests.length = 0
  await deviceA.createQso()
  await waitMilliseconds(2 * CHANGE_DELAY_MS)
  expect(deviceA.proxy.requests).toEqual([])
}

describe('startSyncScheduler', () => {
  let stopScheduler
  const launchApp = () => waitForRunAfter(() => (stopScheduler = startSyncScheduler(deviceA.store)))

  afterEach(() => stopScheduler())

  test('syncs on launch and refreshes an open screen', async () => {
    const qso = createWireQso()
    await client.pushRecords({ qsos: [qso] })
    await deviceA.store.dispatch(qsoApi.endpoints.getQso.initiate(qso.id))
    const selectQso = (state) => qsoApi.endpoints.getQso.select(qso.id)(state).data
    await launchApp()
    await waitForState(selectQso)
    expect(selectQso(deviceA.store.getState())).toMatchObject(qso)
  })

  test('syncs after each change', async () => {
    await launchApp()
    await waitForRunAfter(() => deviceA.createQso({ callsign: 'JA1QRA' }))
    await waitForRunAfter(() => deviceA.createQso({ callsign: 'JA2QRB' }))
    expect(await client.pullAllQsos()).toHaveLength(2)
  })

  test('retries after a failure', async () => {
    await deviceA.createQso()
    deviceA.proxy.interceptNext('/sync/push', dropRequest)
    await launchApp()
    expect(await client.pullAllQsos()).toHaveLength(1)
  })

  test('a change does not bypass the backoff', async () => {
    await launchApp()
    deviceA.store.dispatch(finishRun({ code: 'internalError', message: '', status: 500 }))
    await expectNoRequestAfterChange()
  })

  test('a run resumes if sync is switched off and on during a request', async () => {
    await client.pushRecords({ qsos: [createWireQso()] })
    deviceA.proxy.interceptNext(
      '/sync/pull',
      runBeforeResponse(() => setSyncEnabled(false).then(() => setSyncEnabled(true)))
    )
    await launchApp()
    await waitForState((state) => syncApi.endpoints.getSyncStatus.select()(state).data.lastSyncedAt)
    expect(await deviceA.listCallsigns()).toEqual(['JA1ABC'])
  })

  describe.each([
    ['offline', setIsOnline],
    ['switched off', setSyncEnabled]
  ])('while %s', (_, setIsAvailable) => {
    beforeEach(async () => {
      await launchApp()
      await setIsAvailable(false)
    })

    test('a change sends nothing', expectNoRequestAfterChange)

    test('a direct request to sync sends nothing', async () => {
      deviceA.proxy.requests.length = 0
      await deviceA.runSync()
      expect(deviceA.proxy.requests).toEqual([])
    })

    test('the queue is sent once that ends', async () => {
      await deviceA.createQso()
      await waitForRunAfter(() => setIsAvailable(true))
      expect(await client.pullAllQsos()).toHaveLength(1)
    })
  })
})

test('each refusal by the server counts toward the backoff', async () => {
  const refuseRequest = () => ({ status: 429, body: { error: { code: 'rateLimited', message: '' } } })
  for (const expectedCount of [1, 2]) {
    deviceA.proxy.interceptNext('/sync/pull', refuseRequest)
    await deviceA.runSync()
    expect(selectSyncRun(deviceA.store.getState()).failureCount).toBe(expectedCount)
  }
})

describe('getRetryDelayMs', () => {
  test('doubles from 4 s up to 5 minutes', () => {
    const delaysMs = [1, 2, 3, 8, 5000].map((failureCount) => getRetryDelayMs(failureCount, 0))
    expect(delaysMs).toEqual([4000, 8000, 16_000, 300_000, 300_000])
  })

  test('jitter removes up to half', () => {
    expect(getRetryDelayMs(2, 1)).toBe(4000)
  })
})
