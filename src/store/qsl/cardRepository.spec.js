import { createDistinctInputs } from '../../../test/fixtures/createDistinctInputs.js'
import { insertCards } from '../../../test/store/insertCards.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { simulateDate } from '../../../test/timing/simulateDate.js'
import { qsoApi } from '../qsos/qsoApi.js'
import { getQso } from '../qsos/qsoRepository.js'
import { countQueuedCards, listCards } from './cardPages.js'
import { MAX_BATCH_CARD_COUNT } from './cardRepository.js'
import { qslApi } from './qslApi.js'

const EXCHANGED = { qslSent: 'sent', qslSentDate: '2026-02-01', qslRcvd: true, qslRcvdDate: '2026-08-01' }

let database
let callEndpoint

simulateDate(new Date('2027-01-09T12:00'))

beforeEach(async () => {
  ;({ database, callEndpoint } = await openTestStore())
})

const applyAction = (action, ids) => callEndpoint(qslApi.endpoints.applyCardAction, { action, ids })
const revertEdits = (edits) => callEndpoint(qslApi.endpoints.revertCardEdits, edits)

describe.each([
  ['markSent', {}, { qslSent: 'sent', qslSentDate: '2027-01-09' }],
  ['markReceived', {}, { qslRcvd: true, qslRcvdDate: '2027-01-09' }],
  ['dequeue', {}, { qslSent: 'no' }],
  ['enqueue', EXCHANGED, { qslSent: 'queued', qslSentDate: null }],
  ['markNotReceived', EXCHANGED, { qslRcvd: false, qslRcvdDate: null }]
])('%s', (action, input, expectedChanges) => {
  let qso

  beforeEach(async () => {
    const [id] = await insertCards(database, [input])
    qso = await getQso(database, id)
  })

  test('changes only its own fields', async () => {
    await applyAction(action, [qso.id])
    expect(await getQso(database, qso.id)).toEqual({ ...qso, ...expectedChanges, updatedAt: expect.any(String) })
  })

  test('is reversed by Undo', async () => {
    await revertEdits(await applyAction(action, [qso.id]))
    expect(await getQso(database, qso.id)).toEqual({ ...qso, updatedAt: expect.any(String) })
  })
})

test('a card that is already marked keeps its date', async () => {
  const [id] = await insertCards(database, [EXCHANGED])
  await applyAction('markReceived', [id])
  expect((await getQso(database, id)).qslRcvdDate).toBe('2026-08-01')
})

test('only the changed contacts become pending for sync', async () => {
  const [id, exchangedId] = await insertCards(database, [{}, EXCHANGED, {}])
  await applyAction('markSent', [id, exchangedId])
  expect(await database.query('SELECT id FROM qsos WHERE isPending = 1')).toEqual([{ id }])
})

test('Undo is a newer edit than the action', async () => {
  const [id] = await insertCards(database, [{}])
  const edits = await applyAction('markSent', [id])
  const markedQso = await getQso(database, id)
  await revertEdits(edits)
  expect(Date.parse((await getQso(database, id)).updatedAt)).toBeGreaterThan(Date.parse(markedQso.updatedAt))
})

test('Undo of a batch restores the packing order', async () => {
  const ids = await insertCards(database, [{ callsign: 'T88AB', remarks: '@JA1AAB' }, ...createDistinctInputs(300)])
  const expectedPage = await listCards(database, 'queued', null)
  await revertEdits(await applyAction('markSent', ids))
  expect(await listCards(database, 'queued', null)).toEqual(expectedPage)
})

test('Undo does not restore a contact that was deleted meanwhile', async () => {
  const [id] = await insertCards(database, [{}])
  const edits = await applyAction('markSent', [id])
  await callEndpoint(qsoApi.endpoints.setQsoDeleted, { id, deleted: true })
  await revertEdits(edits)
  expect(await getQso(database, id)).toBeNull()
})

test('a batch that fails on one card changes none', async () => {
  const ids = await insertCards(database, createDistinctInputs(3))
  await database.query(`
    CREATE TRIGGER failUpdate BEFORE UPDATE ON qsos WHEN NEW.callsign = 'JA1AAB'
    BEGIN SELECT RAISE(FAIL, 'Simulated failure'); END`)

  await expect(applyAction('markSent', ids)).rejects.toMatchObject({ code: 'unexpected' })
  expect(await countQueuedCards(database)).toBe(3)
})

test('a batch above the limit is refused', async () => {
  const ids = Array.from({ length: MAX_BATCH_CARD_COUNT + 1 }, (_, index) => String(index))
  await expect(applyAction('markSent', ids)).rejects.toMatchObject({ code: 'tooManyCards' })
})
