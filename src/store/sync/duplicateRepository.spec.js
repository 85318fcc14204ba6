import { setUpSyncTests } from '../../../test/sync/setUpSyncTests.js'
import { runBeforeResponse } from '../../../test/sync/startFaultProxy.js'
import { createWireQsos } from '../../../test/sync/syncFixtures.js'
import { syncApi } from './syncApi.js'

let deviceA, deviceB
setUpSyncTests((fixtures) => ({ deviceA, deviceB } = fixtures))

const countDuplicates = (device) => device.callEndpoint(syncApi.endpoints.countDuplicates)
const mergeDuplicates = (device) => device.callEndpoint(syncApi.endpoints.mergeDuplicates)

async function createCopiesAndSync(overridesA, overridesB) {
  const copies = [await deviceA.createQso(overridesA), await deviceB.createQso(overridesB)]
  await deviceA.runSync()
  await deviceB.runSync()
  return copies
}

test.each([
  [1, { datetimeUtc: '2026-01-05T01:02:00.000Z' }],
  [1, { datetimeUtc: '2026-01-05T00:58:00.000Z' }],
  [0, { datetimeUtc: '2026-01-05T01:02:01.000Z' }],
  [0, { frequencyMhz: '14.025' }],
  [0, { callsign: 'JA1ABC/7' }],
  [0, { mode: 'SSB' }]
])('a first sync finds %i duplicates of a contact that differs by %j', async (expectedCount, overrides) => {
  await createCopiesAndSync({}, overrides)
  expect(await countDuplicates(deviceB)).toBe(expectedCount)
})

test('does not offer duplicates that were saved on one device', async () => {
  await deviceA.createQso()
  await createCopiesAndSync({}, { callsign: 'JA2QRB' })
  expect([await countDuplicates(deviceA), await countDuplicates(deviceB)]).toEqual([0, 0])
})

test('the offer survives a restart', async () => {
  await createCopiesAndSync()
  await deviceB.restartApp()
  expect((await deviceB.getStatus()).hasDuplicates).toBe(true)
})

test('dismissing the offer keeps both contacts', async () => {
  await createCopiesAndSync()
  await deviceB.callEndpoint(syncApi.endpoints.dismissDuplicates)
  await deviceB.runSync()
  expect(await countDuplicates(deviceB)).toBe(0)
  expect(await deviceB.listQsos()).toHaveLength(2)
})

test('a merge of a file imported on two devices leaves one copy on both', async () => {
  await deviceA.writeQsos(createWireQsos(250))
  await deviceB.writeQsos(createWireQsos(250))
  await deviceA.runSync()
  await deviceB.runSync()
  expect(await mergeDuplicates(deviceB)).toBe(250)
  await deviceB.runSync()
  await deviceA.runSync()
  expect(await deviceA.listQsos()).toHaveLength(250)
})

test('does not merge a contact that was corrected after the offer', async () => {
  const [, copyB] = await createCopiesAndSync()
  await deviceB.updateQso(copyB.id, { callsign: 'JA2QRB' })
  await mergeDuplicates(deviceB)
  expect(await deviceB.listCallsigns()).toEqual(['JA1ABC', 'JA2QRB'])
})

describe('a merge on one device and a concurrent deletion on another', () => {
  let copyIds

  beforeEach(async () => {
    copyIds = (await createCopiesAndSync()).map((qso) => qso.id).sort()
    await deviceA.runSync()
    await mergeDuplicates(deviceB)
  })

  describe.each([
    ['deleting', () => [deviceA, deviceB, deviceA]],
    ['merging', () => [deviceB, deviceA, deviceB]]
  ])('if the %s device syncs first', (_, getSyncOrder) => {
    async function deleteAndSync(ids) {
      for (const id of ids) await deviceA.deleteQso(id)
      for (const device of getSyncOrder()) await device.runSync()
      return [await deviceA.listCallsigns(), await deviceB.listCallsigns()]
    }

    test.each([0, 1])('deleting copy %i leaves one contact', async (copyIndex) => {
      expect(await deleteAndSync([copyIds[copyIndex]])).toEqual([['JA1ABC'], ['JA1ABC']])
    })

    test('deleting both copies leaves none', async () => {
      expect(await deleteAndSync(copyIds)).toEqual([[], []])
    })
  })
})

test('a merged contact can be deleted on another device', async () => {
  await createCopiesAndSync()
  await mergeDuplicates(deviceB)
  for (const device of [deviceB, deviceA]) await device.runSync()
  const [mergedQso] = await deviceA.listQsos()
  await deviceA.deleteQso(mergedQso.id)
  for (const device of [deviceA, deviceB]) await device.runSync()
  expect(await deviceB.listQsos()).toEqual([])
})

test('two devices that sync at once and both accept the offer converge on one complete contact', async () => {
  await deviceA.createQso({ name: 'Taro' })
  await deviceB.createQso({ qslRcvd: true })
  deviceA.proxy.interceptNext('/sync/pull', runBeforeResponse(deviceB.runSync))
  deviceB.proxy.interceptNext('/sync/push', (forwardRequest) => {
    deviceB.services.network.setIsOnline(false)
    return forwardRequest()
  })
  await deviceA.runSync()
  deviceB.services.network.setIsOnline(true)
  await deviceB.runSync()

  expect([await mergeDuplicates(deviceA), await mergeDuplicates(deviceB)]).toEqual([1, 1])
  for (const device of [deviceA, deviceB, deviceA]) await device.runSync()
  expect(await deviceA.listQsos()).toMatchObject([{ name: 'Taro', qslRcvd: true }])
  expect(await deviceB.listQsos()).toEqual(await deviceA.listQsos())
})
