import { createDistinctInputs } from '../../../test/fixtures/createDistinctInputs.js'
import { insertCards } from '../../../test/store/insertCards.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { qsoApi } from '../qsos/qsoApi.js'
import { CARD_PAGE_SIZE, countQueuedCards, listCardIds, listCards, searchCards } from './cardPages.js'

let database
let callEndpoint

beforeEach(async () => {
  ;({ database, callEndpoint } = await openTestStore())
})

async function readAllRows(readPage, argument) {
  const rows = []
  let cursor = null
  do {
    const page = await readPage(database, argument, cursor)
    rows.push(...page.rows)
    cursor = page.nextCursor
  } while (cursor)
  return rows
}

const listCallsigns = async (segment) => (await readAllRows(listCards, segment)).map((row) => row.callsign)
const searchCallsigns = async (text) => (await readAllRows(searchCards, text)).map((row) => row.callsign)
const getFirstQueuedCard = async () => (await listCards(database, 'queued', null)).rows[0]

function insertLookup({ callsign, forwardingCallsign = null, bureauMayNotForward = 0 }) {
  return database.query(
    `INSERT INTO lookupResults (callsign, forwardingCallsign, bureauMayNotForward, result, fetchedAt)
    VALUES (?, ?, ?, '{}', '2026-01-05T00:00:00.000Z')`,
    [callsign, forwardingCallsign, bureauMayNotForward]
  )
}

describe('To send', () => {
  test('lists bureau cards in prefix order, then direct cards', async () => {
    await insertCards(database, [
      { callsign: 'JA1AAA', qslRoute: 'direct' },
      { callsign: '7K1QRC' },
      { callsign: 'JA0QRH' },
      { callsign: 'JA3QRG' }
    ])
    expect(await listCallsigns('queued')).toEqual(['JA3QRG', 'JA0QRH', '7K1QRC', 'JA1AAA'])
  })

  test('counts a whole group on its first page', async () => {
    await insertCards(database, createDistinctInputs(CARD_PAGE_SIZE + 5))
    expect((await listCards(database, 'queued', null)).cardCountByGroup).toEqual({ bureau: CARD_PAGE_SIZE + 5 })
  })

  test('sorts a card under the forwarding callsign of its lookup, across pages', async () => {
    const inputs = createDistinctInputs(2 * CARD_PAGE_SIZE)
    await insertCards(database, inputs)
    await insertLookup({ callsign: 'JA1AAA', forwardingCallsign: 'JR7QRL' })

    const [forwardedCallsign, ...otherCallsigns] = inputs.map((input) => input.callsign)
    expect(await listCallsigns('queued')).toEqual([...otherCallsigns, forwardedCallsign])
  })

  test('a lookup does not affect a direct card', async () => {
    await insertCards(database, [{ qslRoute: 'direct' }])
    await insertLookup({ callsign: 'JA1ABC', forwardingCallsign: 'JR7QRL', bureauMayNotForward: 1 })
    expect(await getFirstQueuedCard()).toMatchObject({ forwardingCallsign: null, bureauMayNotForward: 0 })
  })

  test('flags a bureau card whose cached lookup says that the bureau may not forward', async () => {
    await insertCards(database, [{ callsign: 'JA1ABC/7' }])
    await insertLookup({ callsign: 'JA1ABC', bureauMayNotForward: 1 })
    expect((await getFirstQueuedCard()).bureauMayNotForward).toBe(1)
  })

  test.each([
    ['the same band and mode', {}, 1],
    ['a portable form of the callsign', { callsign: 'JA1ABC/7' }, 1],
    ['another band', { frequencyMhz: '145.00' }, 0],
    ['another mode', { mode: 'FM', submode: null }, 0],
    ['another digital voice mode', { submode: 'DSTAR' }, 0],
    ['another station', { callsign: 'JA1ABD' }, 0]
  ])('wasSentBefore after a card for %s', async (_, differences, expected) => {
    const input = { frequencyMhz: '433.30', mode: 'DV', submode: 'C4FM' }
    await insertCards(database, [{ ...input, qslSent: 'sent', ...differences }, input])
    expect((await getFirstQueuedCard()).wasSentBefore).toBe(expected)
  })
})

describe('Sent and Received', () => {
  test('list the newest mark first and undated cards last', async () => {
    await insertCards(database, [
      { callsign: 'JA1NEW', qslSent: 'sent', qslSentDate: '2026-03-01' },
      { callsign: 'JA1NUL', qslSent: 'sent' },
      { callsign: 'JA1OLD', qslSent: 'sent', qslSentDate: '2026-02-01' }
    ])
    expect(await listCallsigns('sent')).toEqual(['JA1NEW', 'JA1OLD', 'JA1NUL'])
  })

  test('page through cards that share a date', async () => {
    const inputs = createDistinctInputs(CARD_PAGE_SIZE + 5, { qslRcvd: true })
    await insertCards(database, inputs)
    expect(await listCallsigns('received')).toEqual(inputs.map((input) => input.callsign).reverse())
  })
})

describe('the badge count', () => {
  test('covers only queued cards of live contacts', async () => {
    const [id] = await insertCards(database, [
      {},
      {},
      { qslRoute: 'direct' },
      { qslSent: 'sent' },
      { qslRoute: 'none' }
    ])
    await callEndpoint(qsoApi.endpoints.setQsoDeleted, { id, deleted: true })
    expect(await countQueuedCards(database)).toBe(2)
  })

  test.each([
    ['bureau', 'none', 0],
    ['none', 'bureau', 1]
  ])('follows a route change from %s to %s', async (qslRoute, nextRoute, expectedCount) => {
    const [id] = await insertCards(database, [{ qslRoute }])
    await callEndpoint(qsoApi.endpoints.updateQso, { id, changes: { qslRoute: nextRoute } })
    expect(await countQueuedCards(database)).toBe(expectedCount)
  })
})

describe('listCardIds', () => {
  test('returns every group of the segment', async () => {
    const [bureauId, directId] = await insertCards(database, [{}, { qslRoute: 'direct' }, { qslSent: 'sent' }])
    expect(await listCardIds(database, { segment: 'queued' })).toEqual({ bureau: [bureauId], direct: [directId] })
  })

  test('returns only the requested group', async () => {
    const [id] = await insertCards(database, [{ qslSent: 'sent' }, { qslSent: 'sent', qslSentDate: '2026-02-01' }])
    expect(await listCardIds(database, { segment: 'sent', groupKey: '' })).toEqual({ '': [id] })
  })
})

describe('searchCards', () => {
  test.each(['ｑｒａ', 'h3q', 'A/3'])('finds a contact without a card by the callsign part %s', async (text) => {
    await insertCards(database, [{ callsign: 'JH3QRA/3', qslRoute: 'none' }, {}])
    expect(await searchCallsigns(text)).toEqual(['JH3QRA/3'])
  })

  test('ignores a match outside the callsign', async () => {
    await insertCards(database, [{ name: 'Ken' }])
    expect(await searchCallsigns('KEN')).toEqual([])
  })

  test('pages through the matches by callsign, then newest first', async () => {
    const laterIds = await insertCards(database, createDistinctInputs(2, { callsign: 'JA1ZZZ' }))
    const ids = await insertCards(database, createDistinctInputs(CARD_PAGE_SIZE + 5, { callsign: 'JA1ABC' }))
    const rows = await readAllRows(searchCards, 'JA1')
    expect(rows.map((row) => row.id)).toEqual([...ids.reverse(), ...laterIds.reverse()])
  })
})
