import { addMilliseconds, buildQso, createRecord, MINUTE_MS } from '@yamabiko/core'
import fc from 'fast-check'

import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { createStoredQso } from '../../../test/fixtures/createStoredQso.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { qsoTable } from '../qsos/qsoRepository.js'
import { stationApi } from './stationApi.js'
import { MAX_SORTED_MATCH_COUNT, MAX_SUGGESTION_COUNT } from './stationSuggestions.js'

const HISTORY_OPTIONS = { band: '40m', today: '2026-02-01', timeZone: 'UTC' }

const getDatetime = (minuteIndex) => addMilliseconds('2026-01-05T00:00:00.000Z', minuteIndex * MINUTE_MS)

/** Opens a log of `contacts`, each a callsign or Qso input, from the oldest to the newest. */
async function openLog(contacts) {
  const { database, callEndpoint } = await openTestStore()
  const qsos = contacts.map((contact, index) => {
    const input = typeof contact === 'string' ? { callsign: contact } : contact
    return createStoredQso({ datetimeUtc: getDatetime(index), ...input })
  })
  await qsoTable.writeRecords(database, qsos)
  const getSuggestions = (text) => callEndpoint(stationApi.endpoints.suggestStations, { ...HISTORY_OPTIONS, text })
  return {
    qsos,
    getSuggestions,
    getCallsigns: async (text) => (await getSuggestions(text)).map((suggestion) => suggestion.callsign),
    getHistory: (options) =>
      callEndpoint(stationApi.endpoints.getStationHistory, { ...HISTORY_OPTIONS, callsign: 'JA1ABC', ...options })
  }
}

describe('suggestStations', () => {
  test.each(['JH', 'H3Q', 'QRA', 'QRA/', 'A/3', '/3', 'JH3QRA/3'])('%s matches JH3QRA/3', async (text) => {
    const { getCallsigns } = await openLog(['JH3QRA/3', 'JA1ABC'])
    expect(await getCallsigns(text)).toEqual(['JH3QRA/3'])
  })

  test('lists each station once, the most recent first', async () => {
    const { getCallsigns } = await openLog(['JA1ABC', 'JH8ABC', 'JE3ABC', 'JA1ABC'])
    expect(await getCallsigns('ABC')).toEqual(['JA1ABC', 'JE3ABC', 'JH8ABC'])
  })

  test('a matching suffix precedes a more recent match elsewhere', async () => {
    const { getCallsigns } = await openLog(['JA1AB', 'JA2XAB/2', 'AB1CD', 'JA1ABC'])
    expect(await getCallsigns('AB')).toEqual(['JA2XAB/2', 'JA1AB', 'JA1ABC', 'AB1CD'])
  })

  test('an exact match is first', async () => {
    const { getCallsigns } = await openLog(['K1AB', 'K1AB/2', '7K1AB', 'K1ABC'])
    expect(await getCallsigns('K1AB')).toEqual(['K1AB', 'K1AB/2', '7K1AB', 'K1ABC'])
  })

  test('a very common fragment lists the most recent stations', async () => {
    const callsigns = Array.from({ length: MAX_SORTED_MATCH_COUNT + 1 }, (_, index) => `JA${index}X`)
    const { getCallsigns } = await openLog([...callsigns, 'VK2QRB'])
    expect(await getCallsigns('JA')).toEqual(callsigns.slice(-MAX_SUGGESTION_COUNT).reverse())
  })

  test.each(['%%', '__', "A'", '$&/ABC'])('%s is matched literally', async (text) => {
    const { getCallsigns } = await openLog(['JA1ABC'])
    expect(await getCallsigns(text)).toEqual([])
  })

  test('has the latest known name and location', async () => {
    const { getSuggestions } = await openLog([
      { name: '山田', theirQth: '東京都八王子市', theirAreaCode: '1002' },
      { theirQth: '沖縄県那覇市', theirAreaCode: '4701' },
      'JA1ABC'
    ])
    expect(await getSuggestions('ABC')).toMatchObject([
      { name: '山田', theirQth: '沖縄県那覇市', theirAreaCode: '4701' }
    ])
  })

  test('takes the name but no location from a portable operation', async () => {
    const { getSuggestions } = await openLog([
      'JA1ABC',
      { callsign: 'JA1ABC/6', name: '山田', theirQth: '沖縄県那覇市' }
    ])
    expect(await getSuggestions('ABC')).toMatchObject([
      { callsign: 'JA1ABC/6', name: '山田', theirQth: null },
      { callsign: 'JA1ABC', name: '山田', theirQth: null }
    ])
  })

  test('keeps a typed portable designator and gives it no location', async () => {
    const { getSuggestions } = await openLog([{ name: '山田', theirQth: '東京都八王子市' }])
    expect(await getSuggestions('ABC/7')).toMatchObject([{ callsign: 'JA1ABC/7', name: '山田', theirQth: null }])
  })
})

describe('getStationHistory', () => {
  test('counts the contacts of the base callsign', async () => {
    const { getHistory } = await openLog(['JA1ABC', 'JA1ABC/7', 'KH6/JA1ABC', 'JA1ABD'])
    expect(await getHistory({ callsign: 'JA1ABC/1' })).toMatchObject({ qsoCount: 3, lastDatetimeUtc: getDatetime(2) })
  })

  test('leaves out the contact that is being edited', async () => {
    const { getHistory, qsos } = await openLog(['JA1ABC', 'JA1ABC'])
    expect(await getHistory({ excludedQsoId: qsos[1].id })).toMatchObject({ qsoCount: 1 })
  })

  test.each([
    ['JST', true],
    ['UTC', false]
  ])('23:30 UTC yesterday is today in %s: %s', async (timeZone, isWorkedToday) => {
    const { getHistory } = await openLog([{ datetimeUtc: '2026-01-31T23:30:00.000Z' }])
    expect(await getHistory({ timeZone })).toMatchObject({ isWorkedToday })
  })

  test.each([
    ['40m', false],
    ['2m', true],
    [null, false]
  ])('a station worked on 40m is new on %s: %s', async (band, isNewOnBand) => {
    const { getHistory } = await openLog(['JA1ABC'])
    expect(await getHistory({ band })).toMatchObject({ isNewOnBand })
  })

  test('combines the card states of all contacts', async () => {
    const { getHistory } = await openLog([{ qslSent: 'sent' }, { qslRoute: 'none', qslRcvd: true }])
    expect(await getHistory()).toMatchObject({ hasQueuedCard: false, hasSentCard: true, hasReceivedCard: true })
  })
})

test('the station tables equal a recomputation after any inserts, edits, deletions and purges', async () => {
  const { database } = await openTestStore()
  const writeArbitrary = fc.record({
    kind: fc.constantFrom('write', 'write', 'delete', 'writeBareTombstone', 'purge'),
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    callsign: fc.constantFrom('JA1ABC', 'JA1ABC/7', 'KH6/JA1ABCD/QRP'),
    datetimeUtc: fc.nat(4).map(getDatetime)
  })

  function applyWrite({ kind, id, ...input }) {
    if (kind === 'purge') return database.query('DELETE FROM qsos WHERE id = ?', [id])
    const content = kind === 'writeBareTombstone' ? {} : buildQso(createQsoInput(input))
    return qsoTable.writeRecords(database, [{ ...createRecord(content), id, deleted: kind !== 'write' }])
  }

  async function expectTablesToMatchLog() {
    const expectedStations = await database.query(`
      SELECT callsign, baseCallsign, max(datetimeUtc) AS lastDatetimeUtc FROM qsos WHERE deleted = 0
      GROUP BY callsign ORDER BY callsign`)
    const expectedSuffixes = expectedStations.flatMap(({ callsign }) =>
      Array.from({ length: callsign.length - 1 }, (_, index) => ({ suffix: callsign.slice(index), callsign }))
    )
    expect(await database.query('SELECT * FROM stations ORDER BY callsign')).toEqual(expectedStations)
    expect(await database.query('SELECT * FROM stationSuffixes ORDER BY callsign, length(suffix) DESC')).toEqual(
      expectedSuffixes
    )
  }

  const property = fc.asyncProperty(fc.array(writeArbitrary, { maxLength: 20, size: 'max' }), async (writes) => {
    await database.query('DELETE FROM qsos')
    for (const write of writes) await applyWrite(write)
    await expectTablesToMatchLog()
  })
  await fc.assert(property, { seed: 1, numRuns: 60 })
})
