import { setUpSyncTests } from '../../../test/sync/setUpSyncTests.js'
import { dropRequest, dropResponse, runBeforeResponse } from '../../../test/sync/startFaultProxy.js'
import { createWireQso, createWireQsos } from '../../../test/sync/syncFixtures.js'
import { blacklistTable } from '../blacklist/blacklistRepository.js'
import { syncApi } from './syncApi.js'

let client, deviceA, deviceB
setUpSyncTests((fixtures) => ({ client, deviceA, deviceB } = fixtures))

const respondWith = (status, body) => () => ({ status, body })
const alterNextPage = (alterPage) =>
  deviceA.proxy.interceptNext(
    '/sync/pull',
    runBeforeResponse(({ body }) => alterPage(body))
  )

describe('a failed push', () => {
  test.each([
    ['a lost request', dropRequest, 'unreachable'],
    ['a lost reply', dropResponse, 'unreachable'],
    ['no reply in 10 s', () => new Promise(() => {}), 'timeout'],
    ['status 503', respondWith(503, { error: { code: 'databaseUnavailable', message: '' } }), 'databaseUnavailable'],
    ['HTML with status 200', respondWith(200, '<html>Wi-Fi login</html>'), 'invalidResponse'],
    ['HTML with status 401', respondWith(401, '<html>Proxy login</html>'), 'invalidResponse'],
    ['unrelated JSON', respondWith(200, { ok: true }), 'invalidResponse']
  ])('%s keeps the session and the queue', async (_, handleRequest, expectedCode) => {
    await deviceA.createQso()
    deviceA.proxy.interceptNext('/sync/push', handleRequest)
    expect((await deviceA.runSync()).code).toBe(expectedCode)
    expect(await deviceA.getStatus()).toMatchObject({ mode: 'on', pendingCount: 1, lastSyncedAt: null })
  })

  test('the run after a lost reply settles the queue without a second copy', async () => {
    await deviceA.createQso()
    deviceA.proxy.interceptNext('/sync/push', dropResponse)
    await deviceA.runSync()
    await deviceA.runSync()
    expect(await deviceA.getStatus()).toMatchObject({ pendingCount: 0, hasDuplicates: false })
    expect(await client.pullAllQsos()).toHaveLength(1)
  })
})

describe('a rejected record', () => {
  const invalidQso = createWireQso({ mode: 'SSTV', updatedAt: '2026-06-01T00:00:00.000Z' })

  beforeEach(async () => {
    await deviceA.writeQsos([invalidQso, createWireQso({ callsign: 'JA2QRB' })])
    await deviceA.runSync()
  })

  test('does not block the others', async () => {
    expect(await client.pullAllQsos()).toMatchObject([{ callsign: 'JA2QRB' }])
  })

  test('is listed with its reason instead of counted as waiting', async () => {
    expect(await deviceA.getStatus()).toMatchObject({
      pendingCount: 0,
      rejectedCount: 1,
      rejections: [{ listName: 'qsos', id: invalidQso.id, title: 'JA1ABC', reason: expect.stringMatching(/^mode/) }]
    })
  })

  test('is not sent again', async () => {
    await deviceA.runSync()
    expect(deviceA.listPushes()).toHaveLength(1)
  })

  test('is sent again on request', async () => {
    await deviceA.callEndpoint(syncApi.endpoints.retryRejectedRecords)
    await deviceA.runSync()
    expect(deviceA.listPushes()).toHaveLength(2)
  })

  test('syncs after an edit', async () => {
    await deviceA.updateQso(invalidQso.id, { mode: 'CW' })
    await deviceA.runSync()
    expect((await deviceA.getStatus()).rejections).toEqual([])
    expect(await client.pullAllQsos()).toHaveLength(2)
  })

  test('is not reverted by an older version from the server', async () => {
    await client.pushRecords({ qsos: [createWireQso({ id: invalidQso.id })] })
    await deviceA.runSync()
    expect((await deviceA.getQso(invalidQso.id)).mode).toBe('SSTV')
  })
})

test("a rejected blacklist entry shows the server's reason, not its own", async () => {
  const { id, updatedAt } = createWireQso()
  const entry = { id, callsign: '?', reason: 'QRM', addedAt: updatedAt, updatedAt, deleted: false }
  await blacklistTable.writeRecords(deviceA.database, [entry])
  await deviceA.runSync()
  expect((await deviceA.getStatus()).rejections).toMatchObject([{ reason: 'callsign: Invalid callsign' }])
})

describe('a record too large for any push', () => {
  const oversizedQso = createWireQso({ remarks: 'x'.repeat(3_000_000) })

  test('is rejected without blocking the queue', async () => {
    await deviceA.writeQsos([oversizedQso, createWireQso()])
    await deviceA.runSync()
    expect(await deviceA.getStatus()).toMatchObject({ pendingCount: 0, rejections: [{ id: oversizedQso.id }] })
  })

  test('syncs its deletion', async () => {
    await deviceA.writeQsos([{ ...oversizedQso, deleted: true }])
    await deviceA.runSync()
    expect(await client.pullAllQsos()).toMatchObject([{ id: oversizedQso.id, deleted: true }])
  })
})

describe('a faulty page', () => {
  test('malformed records block neither their page nor later pages', async () => {
    await client.pushRecords({ qsos: createWireQsos(500) })
    await client.pushRecords({ qsos: [createWireQso()] })
    alterNextPage((page) => page.qsos.splice(0, 2, null, { id: { nested: true }, callsign: 7 }))
    expect(await deviceA.runSync()).toBeNull()
    expect(await deviceA.listQsos()).toHaveLength(499)
  })

  test('a record without a timestamp is reported and overwrites nothing', async () => {
    const qso = await deviceA.createQso()
    await deviceA.runSync()
    alterNextPage((page) => page.qsos.push({ ...qso, name: 'Taro', updatedAt: undefined }))
    await deviceA.runSync()
    expect(await deviceA.getQso(qso.id)).toEqual(qso)
    expect((await deviceA.getStatus()).unreadableCount).toBe(1)
  })

  test('an unreadable record is pulled again after an app update', async () => {
    await client.pushRecords({ qsos: [createWireQso()] })
    alterNextPage((page) => Object.assign(page.qsos[0], { mode: 'FT2' }))
    await deviceA.runSync()
    await deviceA.restartApp({ appVersion: '2.0.0' })
    await deviceA.runSync()
    expect(await deviceA.listCallsigns()).toEqual(['JA1ABC'])
    expect((await deviceA.getStatus()).unreadableCount).toBe(0)
  })

  test('an empty page with hasMore is not the end', async () => {
    const { body: emptyPage } = await client.pullPage()
    await client.pushRecords({ qsos: [createWireQso()] })
    deviceA.proxy.interceptNext('/sync/pull', respondWith(200, { ...emptyPage, hasMore: true }))
    await deviceA.runSync()
    expect(await deviceA.listCallsigns()).toEqual(['JA1ABC'])
  })

  test('a second 409 fails the run instead of looping', async () => {
    const refuseCursor = respondWith(409, { error: { code: 'staleCursor', message: '' } })
    deviceA.proxy.interceptNext('/sync/pull', refuseCursor)
    deviceA.proxy.interceptNext('/sync/pull', refuseCursor)
    expect((await deviceA.runSync()).code).toBe('staleCursor')
  })

  test('hasMore without a new cursor fails the run instead of looping', async () => {
    await deviceA.runSync()
    alterNextPage((page) => Object.assign(page, { hasMore: true }))
    expect((await deviceA.runSync()).code).toBe('invalidResponse')
  })
})

test('a kill at any statement of a run loses nothing', async () => {
  let statementCount = 0
  let error
  do {
    await client.pushRecords({ qsos: [createWireQso({ callsign: `JA1R${statementCount}` })] })
    await deviceA.createQso({ callsign: `JA1L${statementCount}` })
    deviceA.services.database.killAfter(statementCount)
    error = await deviceA.runSync()
    await deviceA.restartApp()
    await deviceA.runSync()
    statementCount += 1
  } while (error)
  expect(statementCount).toBeGreaterThan(20)
  expect(await deviceA.listQsos()).toHaveLength(statementCount * 2)
  expect(await client.pullAllQsos()).toHaveLength(statementCount * 2)
})

test('after a restore of the server, a device uploads the changes that the backup lacks', async () => {
  const qso = await deviceA.createQso({ callsign: 'JA1QRA' })
  await deviceA.runSync()
  const restoreBackup = await client.createBackup()
  await deviceA.deleteQso(qso.id)
  await deviceA.createQso({ callsign: 'JA2QRB' })
  await deviceA.runSync()
  await restoreBackup()
  await deviceA.runSync()
  await deviceB.runSync()
  expect([await deviceA.listCallsigns(), await deviceB.listCallsigns()]).toEqual([['JA2QRB'], ['JA2QRB']])
})
