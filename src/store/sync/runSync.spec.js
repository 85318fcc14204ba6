import { addMilliseconds, DAY_MS } from '@yamabiko/core'

import { setUpSyncTests } from '../../../test/sync/setUpSyncTests.js'
import { runBeforeResponse } from '../../../test/sync/startFaultProxy.js'
import { createWireQso, createWireQsos } from '../../../test/sync/syncFixtures.js'
import { blacklistApi } from '../blacklist/blacklistApi.js'
import { presetApi } from '../presets/presetApi.js'
import { qsoApi } from '../qsos/qsoApi.js'
import { syncApi } from './syncApi.js'
import { selectSyncRun } from './syncSlice.js'

let client, deviceA, deviceB
setUpSyncTests((fixtures) => ({ client, deviceA, deviceB } = fixtures))

const createVersion = (qso, offsetMs, name) => ({ ...qso, name, updatedAt: addMilliseconds(qso.updatedAt, offsetMs) })

async function syncDevices(...devices) {
  for (const device of devices) expect(await device.runSync()).toBeNull()
}

async function createSharedQso(overrides) {
  const qso = await deviceA.createQso(overrides)
  await syncDevices(deviceA, deviceB)
  return qso
}

describe('transfer', () => {
  test('copies a contact with imported free text unchanged, updatedAt included', async () => {
    const qso = await createSharedQso({
      frequencyMhz: '7/14',
      rstSent: '59+',
      name: '𠮷田',
      theirQth: '35.68,139.76',
      sourceFields: { hamlog: { qsl: 'EH ' } }
    })
    expect(await deviceB.getQso(qso.id)).toEqual(qso)
  })

  test('copies a preset', async () => {
    const preset = await deviceA.callEndpoint(presetApi.endpoints.createPreset, { kind: 'radio', name: 'IC-705' })
    await syncDevices(deviceA, deviceB)
    expect(await deviceB.callEndpoint(presetApi.endpoints.listPresets)).toEqual([preset])
  })

  test('a callsign that two devices blacklist has one entry', async () => {
    await deviceA.callEndpoint(blacklistApi.endpoints.saveBlacklistEntry, { callsign: 'JA1QRM', reason: '' })
    await deviceB.callEndpoint(blacklistApi.endpoints.saveBlacklistEntry, { callsign: 'JA1QRM/7', reason: 'QRM' })
    await syncDevices(deviceB, deviceA)
    expect(await deviceA.callEndpoint(blacklistApi.endpoints.listBlacklistEntries)).toMatchObject([{ reason: 'QRM' }])
  })

  test('a delete and an addition reach a device that was offline', async () => {
    const qso = await createSharedQso({ callsign: 'JA1QRA' })
    await deviceA.deleteQso(qso.id)
    await deviceA.createQso({ callsign: 'JA2QRB' })
    await syncDevices(deviceA, deviceB, deviceA, deviceB)
    expect([await deviceA.listCallsigns(), await deviceB.listCallsigns()]).toEqual([['JA2QRB'], ['JA2QRB']])
  })

  test('does not push a pulled record back', async () => {
    await createSharedQso()
    await syncDevices(deviceB)
    expect(deviceB.listPushes()).toEqual([])
  })

  test('derives the fields that another program omitted', async () => {
    const qso = createWireQso({ band: undefined, myLat: 35.68, myLon: 139.76, theirLat: 34.69, theirLon: 135.5 })
    await client.pushRecords({ qsos: [qso] })
    await syncDevices(deviceA)
    expect(await deviceA.getQso(qso.id)).toMatchObject({ band: '40m', country: 'Japan', distanceKm: 402.5, name: null })
  })

  test.each([
    [{ band: '7MHz' }, { band: '40m' }],
    [
      { theirLat: 34.69, myLon: 139.76 },
      { theirLat: null, myLon: null }
    ],
    [{ qslRoute: 'none', qslSent: 'queued' }, { qslSent: 'no' }]
  ])('stores %j from another program as %j', async (fields, expectedFields) => {
    const qso = createWireQso(fields)
    await client.pushRecords({ qsos: [qso] })
    await syncDevices(deviceA)
    expect(await deviceA.getQso(qso.id)).toMatchObject(expectedFields)
  })

  test('records the sync time and empties the queue', async () => {
    await deviceA.createQso()
    expect(await deviceA.getStatus()).toMatchObject({ pendingCount: 1, lastSyncedAt: null })
    await syncDevices(deviceA)
    expect(await deviceA.getStatus()).toMatchObject({ pendingCount: 0, lastSyncedAt: expect.any(String) })
  })

  test('batches a queue that exceeds the size limit of a push', async () => {
    await deviceA.writeQsos(createWireQsos(80, { remarks: 'あ'.repeat(20_000) }))
    await syncDevices(deviceA)
    expect(await client.pullAllQsos()).toHaveLength(80)
  })

  test('concurrent requests to sync push a change once', async () => {
    await deviceA.createQso()
    await Promise.all([deviceA.runSync(), deviceA.runSync(), deviceA.runSync()])
    expect(deviceA.listPushes()).toHaveLength(1)
  })

  test('a request during a run causes one more run', async () => {
    deviceA.proxy.interceptNext(
      '/sync/pull',
      runBeforeResponse(() => client.pushRecords({ qsos: [createWireQso()] }).then(deviceA.runSync))
    )
    await syncDevices(deviceA)
    expect(await deviceA.listQsos()).toHaveLength(1)
  })
})

describe('a large sync', () => {
  function collectValues(store, selectValue) {
    const values = new Set()
    store.subscribe(() => values.add(selectValue(store.getState())))
    return () => [...values].filter(Boolean)
  }

  test('reports the progress of a push', async () => {
    await deviceA.writeQsos(createWireQsos(600))
    const getReports = collectValues(deviceA.store, (state) => selectSyncRun(state).progress)
    await syncDevices(deviceA)
    expect(getReports()).toContainEqual({ phase: 'push', recordCount: 600, totalCount: 600 })
  })

  test('refetches an open screen less often than it pulls a page', async () => {
    const pageCount = 5
    for (let index = 0; index < pageCount; index += 1) await client.pushRecords({ qsos: createWireQsos(500) })
    const endpoint = qsoApi.endpoints.countStationQsos
    await deviceA.store.dispatch(endpoint.initiate('JA1A0'))
    const getFetchIds = collectValues(deviceA.store, (state) => {
      const { isLoading, requestId } = endpoint.select('JA1A0')(state)
      return isLoading && requestId
    })
    await syncDevices(deviceA)
    expect(getFetchIds().length).toBeGreaterThan(0)
    expect(getFetchIds().length).toBeLessThan(pageCount)
  })
})

describe('conflicts', () => {
  test.each([
    [1, 'Local'],
    [0, 'Remote'],
    [-1, 'Remote']
  ])('a pending edit %i ms after the pulled one leaves %s everywhere', async (offsetMs, expectedName) => {
    const remoteQso = createWireQso({ name: 'Remote' })
    await deviceA.writeQsos([remoteQso])
    await deviceB.writeQsos([createVersion(remoteQso, offsetMs, 'Local')])
    await syncDevices(deviceA, deviceB, deviceA)
    expect(await deviceA.listQsos()).toMatchObject([{ name: expectedName }])
    expect(await deviceB.listQsos()).toMatchObject([{ name: expectedName }])
  })

  test('checks every record of a page against the pending edits', async () => {
    const qsos = createWireQsos(3)
    await client.pushRecords({ qsos })
    await deviceA.writeQsos(qsos.map((qso) => createVersion(qso, 1, 'Local')))
    await syncDevices(deviceA)
    expect((await deviceA.listQsos()).map((qso) => qso.name)).toEqual(['Local', 'Local', 'Local'])
  })

  test('the cursor passes a pulled record that lost its conflict', async () => {
    const qso = createWireQso()
    await client.pushRecords({ qsos: [qso] })
    const { body: page } = await client.pullPage()
    await deviceA.writeQsos([createVersion(qso, 1, 'Local')])
    await syncDevices(deviceA)
    expect(deviceA.proxy.requests.at(-1).route).toBe(`GET /sync/pull?since=${page.cursor}`)
  })

  test('an edit beats the version from a device whose clock is a year ahead', async () => {
    const qso = createWireQso({ updatedAt: addMilliseconds(new Date().toISOString(), 365 * DAY_MS) })
    await client.pushRecords({ qsos: [qso] })
    await syncDevices(deviceA)
    await deviceA.updateQso(qso.id, { name: 'Taro' })
    await syncDevices(deviceA)
    expect(await client.pullAllQsos()).toMatchObject([{ name: 'Taro' }])
  })

  test('an edit made during a push is pushed too', async () => {
    const qso = await deviceA.createQso()
    deviceA.proxy.interceptNext(
      '/sync/push',
      runBeforeResponse(() => deviceA.updateQso(qso.id, { name: 'Taro' }))
    )
    await syncDevices(deviceA)
    expect(await client.pullAllQsos()).toMatchObject([{ name: 'Taro' }])
  })

  test('a form that was open during a sync keeps the fields that arrived', async () => {
    const qso = await createSharedQso()
    await deviceA.updateQso(qso.id, { name: 'Taro' })
    await syncDevices(deviceA, deviceB)
    await deviceB.updateQso(qso.id, { remarks: 'QRP' })
    await syncDevices(deviceB, deviceA)
    expect(await deviceA.getQso(qso.id)).toMatchObject({ name: 'Taro', remarks: 'QRP' })
  })

  describe("when a version with the same updatedAt arrives between a device's pull and push", () => {
    const qso = createWireQso({ name: 'Local' })

    beforeEach(async () => {
      await deviceA.writeQsos([qso])
      deviceA.proxy.interceptNext(
        '/sync/pull',
        runBeforeResponse(() => client.pushRecords({ qsos: [{ ...qso, name: 'Remote' }] }))
      )
    })

    test("the server's version wins", async () => {
      await syncDevices(deviceA)
      expect(await deviceA.listQsos()).toMatchObject([{ name: 'Remote' }])
    })

    test('it does not overwrite an edit made during the push', async () => {
      deviceA.proxy.interceptNext(
        '/sync/push',
        runBeforeResponse(() => deviceA.updateQso(qso.id, { name: 'Edited' }))
      )
      await syncDevices(deviceA)
      expect(await deviceA.listQsos()).toMatchObject([{ name: 'Edited' }])
    })
  })
})

describe('tombstones', () => {
  const createTombstone = (ageDays) =>
    createWireQso({ deleted: true, updatedAt: addMilliseconds(new Date().toISOString(), -ageDays * DAY_MS) })

  test.each([
    [29, 'JA1ABC'],
    [30, null]
  ])('after %i days, the purge leaves the callsign %s', async (ageDays, callsign) => {
    const tombstone = createTombstone(ageDays)
    await deviceA.writeQsos([tombstone])
    await deviceA.callEndpoint(syncApi.endpoints.purgeTombstones)
    expect(await deviceA.getQso(tombstone.id)).toMatchObject({ callsign, updatedAt: tombstone.updatedAt })
  })

  test('a tombstone purged before its push is sent in the short form', async () => {
    const tombstone = createTombstone(40)
    await deviceA.writeQsos([tombstone])
    await deviceA.callEndpoint(syncApi.endpoints.purgeTombstones)
    await syncDevices(deviceA)
    const { id, updatedAt } = tombstone
    expect(deviceA.listPushes()).toEqual([{ qsos: [{ id, updatedAt, deleted: true }] }])
  })

  test('the purge does not queue a pushed tombstone again', async () => {
    await deviceA.writeQsos([createTombstone(40)])
    await syncDevices(deviceA)
    await deviceA.callEndpoint(syncApi.endpoints.purgeTombstones)
    expect((await deviceA.getStatus()).pendingCount).toBe(0)
  })

  test('a device that was away for 40 days learns of a delete', async () => {
    const qso = await createSharedQso()
    await deviceA.deleteQso(qso.id)
    await syncDevices(deviceA)
    await client.purgeAfterDays(40)
    await syncDevices(deviceB)
    expect(await deviceB.listQsos()).toEqual([])
  })
})
