import { createStoredQso } from '../../test/fixtures/createStoredQso.js'
import { editQso } from '../qsos/editQso.js'
import { mergeDuplicateQsos } from './mergeDuplicateQsos.js'

const NOW_MS = Date.parse('2027-01-09T00:00:00.000Z')

function createCopy(id, overrides) {
  return { ...createStoredQso(overrides, '2026-01-05T01:00:00.000Z'), id }
}

function getSurvivor(firstOverrides, secondOverrides) {
  const [survivor] = mergeDuplicateQsos(createCopy('a', firstOverrides), createCopy('b', secondOverrides), NOW_MS)
  expect(survivor).toMatchObject({ id: 'a', deleted: false })
  return survivor
}

test('the order of the arguments does not matter', () => {
  const copies = [createCopy('a', { name: 'Taro' }), createCopy('b', { name: 'タロウ', powerW: 5 })]
  expect(mergeDuplicateQsos(copies[1], copies[0], NOW_MS)).toEqual(mergeDuplicateQsos(...copies, NOW_MS))
})

test('does not rewrite a survivor that gains nothing', () => {
  const overrides = { theirQth: '東京都八王子市', sourceFields: { hamlog: { qsl: 'J  ' } } }
  const records = mergeDuplicateQsos(createCopy('a', overrides), createCopy('b', overrides), NOW_MS)
  expect(records).toMatchObject([{ id: 'b', deleted: true, updatedAt: '2027-01-09T00:00:00.000Z' }])
})

test('keeps the fields that only one copy fills', () => {
  expect(getSurvivor({ name: 'Taro' }, { powerW: 5 })).toMatchObject({ name: 'Taro', powerW: 5 })
})

test('keeps the card marks of both copies with their dates', () => {
  const receivedMark = { qslRcvd: true, qslRcvdDate: '2026-03-01' }
  const sentMark = { qslSent: 'sent', qslSentDate: '2026-02-01' }
  expect(getSurvivor(receivedMark, sentMark)).toMatchObject({ ...receivedMark, ...sentMark })
})

test('keeps a queued card with its route', () => {
  const survivor = getSurvivor({ qslRoute: 'none' }, { qslRoute: 'direct' })
  expect(survivor).toMatchObject({ qslRoute: 'direct', qslSent: 'queued' })
})

test.each([
  ['QRP', 'POTA', 'QRP\nPOTA'],
  ['QRP', 'QRP 5 W', 'QRP 5 W']
])('merges the remarks %j and %j', (remarks, otherRemarks, expectedRemarks) => {
  expect(getSurvivor({ remarks }, { remarks: otherRemarks }).remarks).toBe(expectedRemarks)
})

test('prefers the value of the edited copy', () => {
  const editedCopy = editQso(createCopy('b', { name: 'Tarp' }), { name: 'Taro' }, NOW_MS)
  const [survivor] = mergeDuplicateQsos(createCopy('a', { name: 'Tarp' }), editedCopy, NOW_MS)
  expect(survivor).toMatchObject({ id: 'a', name: 'Taro' })
})

test('prefers exact coordinates to the centre of a grid square', () => {
  const survivor = getSurvivor({ theirGrid: 'PM74', myQth: '35.68,139.76' }, { theirQth: '34.69,135.50' })
  expect(survivor).toMatchObject({ theirGrid: 'PM74', theirLat: 34.69, theirLon: 135.5, distanceKm: 402.5 })
})

test('keeps the imported values of both copies', () => {
  const { sourceFields } = getSurvivor(
    { sourceFields: { adif: { SRX: '1' } } },
    { sourceFields: { adif: { STX: '2' }, csv: { note: 'x' } } }
  )
  expect(sourceFields).toEqual({ adif: { SRX: '1', STX: '2' }, csv: { note: 'x' } })
})
