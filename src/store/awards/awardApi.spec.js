import { createStoredQso } from '../../../test/fixtures/createStoredQso.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { qsoApi } from '../qsos/qsoApi.js'
import { QSO_PAGE_SIZE } from '../qsos/qsoPages.js'
import { qsoTable } from '../qsos/qsoRepository.js'
import { awardApi } from './awardApi.js'
import { listAwardQsos } from './awardRepository.js'

const BEFORE_TOKYO_SPLIT = '2010-03-31T14:59:59.000Z'
const AT_TOKYO_SPLIT = '2010-03-31T15:00:00.000Z'

async function openLog(qsoOverrides) {
  const { database, callEndpoint } = await openTestStore()
  const qsos = qsoOverrides.map((overrides) => createStoredQso(overrides))
  await qsoTable.writeRecords(database, qsos)
  return { database, callEndpoint, qsos }
}

describe('getAwardProgress', () => {
  async function getProgress(qsoOverrides, filter = {}) {
    const { callEndpoint } = await openLog(qsoOverrides)
    return callEndpoint(awardApi.endpoints.getAwardProgress, filter)
  }

  test('needs every entity when the log is empty', async () => {
    const progress = await getProgress([])
    const neededCounts = Object.fromEntries(
      Object.entries(progress).map(([award, { counts }]) => [award, counts.needed])
    )
    expect(neededCounts).toEqual({ ajd: 10, waja: 47, jcc: 815, jcg: 379, waku: 171, countries: 340 })
  })

  test('confirms an entity when any of its contacts has a card', async () => {
    const { jcc } = await getProgress([
      { theirAreaCode: '1002' },
      { theirAreaCode: '1002', qslRcvd: true },
      { theirAreaCode: '1003' }
    ])
    expect(jcc.counts).toEqual({ confirmed: 1, worked: 1, needed: 813, total: 815 })
  })

  test('counts a ward for its city and its prefecture', async () => {
    const { waku, jcc, waja } = await getProgress([{ theirAreaCode: '110104' }])
    expect([waku, jcc, waja].map(({ statusesByKey }) => Object.keys(statusesByKey))).toEqual([
      ['110104'],
      ['1101'],
      ['11']
    ])
  })

  test('counts a Tokyo ward as a city from 2010-04-01 JST', async () => {
    const { jcc } = await getProgress([{ theirAreaCode: '100101', datetimeUtc: AT_TOKYO_SPLIT }])
    expect(jcc.statusesByKey).toEqual({ 100101: 'worked' })
  })

  test('counts an earlier contact with a Tokyo ward for the deleted city 1001', async () => {
    const { jcc } = await getProgress([{ theirAreaCode: '100101', datetimeUtc: BEFORE_TOKYO_SPLIT }])
    expect(jcc.statusesByKey).toEqual({ 1001: 'worked' })
  })

  test('does not confirm a Tokyo ward with a card from before the split', async () => {
    const { jcc } = await getProgress([
      { theirAreaCode: '100101', datetimeUtc: BEFORE_TOKYO_SPLIT, qslRcvd: true },
      { theirAreaCode: '100101', datetimeUtc: AT_TOKYO_SPLIT }
    ])
    expect(jcc.statusesByKey).toEqual({ 1001: 'confirmed', 100101: 'worked' })
  })

  test('does not count a Tokyo ward for WAKU', async () => {
    const { waku } = await getProgress([{ theirAreaCode: '100101' }])
    expect(waku.statusesByKey).toEqual({})
  })

  test('counts two towns of one county once', async () => {
    const { jcg } = await getProgress([{ theirAreaCode: '18006A' }, { theirAreaCode: '18006B', qslRcvd: true }])
    expect(jcg.statusesByKey).toEqual({ 18006: 'confirmed' })
  })

  test('counts a deleted code apart from the current ones', async () => {
    const { jcc } = await getProgress([{ theirAreaCode: '1301', datetimeUtc: '1999-01-01T00:00:00.000Z' }])
    expect(jcc).toMatchObject({ counts: { worked: 0 }, deletedCounts: { worked: 1 } })
  })

  test('counts a former Hamamatsu ward logged after the merger only for the city', async () => {
    const { waku, jcc } = await getProgress([{ theirAreaCode: '180201', datetimeUtc: '2023-12-31T15:00:00.000Z' }])
    expect([waku.statusesByKey, jcc.statusesByKey]).toEqual([{}, { 1802: 'worked' }])
  })

  test('ignores a code that JARL never assigned', async () => {
    const { waja } = await getProgress([{ theirAreaCode: '1099' }])
    expect(waja.statusesByKey).toEqual({})
  })

  test('counts the call area in which the station operated', async () => {
    const { ajd } = await getProgress([{ callsign: '7K3ABC' }, { callsign: 'JA2ABC/7' }])
    expect(ajd.statusesByKey).toEqual({ 1: 'worked', 7: 'worked' })
  })

  test('does not confirm an entity with a card from outside the filter', async () => {
    const { countries } = await getProgress([{ mode: 'SSB', qslRcvd: true }, { mode: 'CW' }], { mode: 'CW' })
    expect(countries.statusesByKey).toEqual({ Japan: 'worked' })
  })

  test('stops counting a contact once it is deleted', async () => {
    const { callEndpoint, qsos } = await openLog([{ theirAreaCode: '1002' }])
    await callEndpoint(qsoApi.endpoints.setQsoDeleted, { id: qsos[0].id, deleted: true })
    const { jcc } = await callEndpoint(awardApi.endpoints.getAwardProgress, {})
    expect(jcc.statusesByKey).toEqual({})
  })
})

describe('listLoggedBands', () => {
  test('lists each band once, in order of frequency', async () => {
    const { callEndpoint } = await openLog(['433', '7.025', '7.1', '4.63'].map((frequencyMhz) => ({ frequencyMhz })))
    expect(await callEndpoint(awardApi.endpoints.listLoggedBands)).toEqual(['40m', '70cm'])
  })
})

describe('listAwardQsos', () => {
  const LOG = [
    { callsign: 'JA1AAA', theirAreaCode: '100101', datetimeUtc: BEFORE_TOKYO_SPLIT },
    { callsign: 'JA1BBB', theirAreaCode: '100101', datetimeUtc: AT_TOKYO_SPLIT },
    { callsign: 'JA8CCC', theirAreaCode: '0101', datetimeUtc: '2026-01-01T00:00:00.000Z' },
    { callsign: 'JA1DDD/8', theirAreaCode: '010102', datetimeUtc: '2026-01-02T00:00:00.000Z', mode: 'FM' },
    { callsign: 'JA8EEE', theirAreaCode: '01010A', datetimeUtc: '2026-01-03T00:00:00.000Z' },
    { callsign: 'KH6FFF' }
  ]

  test.each([
    ['a city with its wards, but not a county with the same first digits', 'jcc', '0101', {}, ['JA1DDD/8', 'JA8CCC']],
    ['a county with its town letters', 'jcg', '01010', {}, ['JA8EEE']],
    ['a Tokyo ward from the split', 'jcc', '100101', {}, ['JA1BBB']],
    ['the deleted city 1001 until the split', 'jcc', '1001', {}, ['JA1AAA']],
    ['a prefecture in one mode', 'waja', '01', { mode: 'CW' }, ['JA8EEE', 'JA8CCC']],
    ['a call area', 'ajd', '8', {}, ['JA8EEE', 'JA1DDD/8', 'JA8CCC']],
    ['a country', 'countries', 'Hawaii', {}, ['KH6FFF']]
  ])('lists %s', async (_description, award, entityKey, filter, expectedCallsigns) => {
    const { callEndpoint } = await openLog(LOG)
    const { pages } = await callEndpoint(awardApi.endpoints.listAwardQsos, {
      award,
      entityKey,
      filter,
      timeZone: 'UTC'
    })
    expect(pages[0].rows.map(({ callsign }) => callsign)).toEqual(expectedCallsigns)
  })

  test('pages through contacts of several area codes that share one time', async () => {
    const { database, qsos } = await openLog(
      Array.from({ length: QSO_PAGE_SIZE + 10 }, (_, index) => ({ theirAreaCode: index % 2 ? '1002' : '1003' }))
    )
    const criteria = { award: 'waja', entityKey: '10', filter: {}, timeZone: 'UTC' }
    const firstPage = await listAwardQsos(database, criteria, null)
    const secondPage = await listAwardQsos(database, criteria, firstPage.nextCursor)
    const listedIds = [...firstPage.rows, ...secondPage.rows].map(({ id }) => id)
    expect(listedIds.sort()).toEqual(qsos.map(({ id }) => id).sort())
  })
})

describe('findNewAwardKinds', () => {
  test.each([
    ['JA1XYZ', '110104', []],
    ['JA1XYZ', '110105', ['ward']],
    ['JA1XYZ', '1101', []],
    ['JA1XYZ', '110301', ['city', 'ward']],
    ['JA1XYZ', '100101', ['city']],
    ['JA2XYZ', '18006B', ['county']],
    ['JA1XYZ', '1301', []],
    ['JA1XYZ', '13', []],
    ['KH6XYZ', null, ['country']],
    ['', null, []]
  ])('after a contact with 110104, %j in %j is new as %j', async (callsign, theirAreaCode, expectedKinds) => {
    const { callEndpoint } = await openLog([{ theirAreaCode: '110104' }])
    expect(await callEndpoint(awardApi.endpoints.findNewAwardKinds, { callsign, theirAreaCode })).toEqual(expectedKinds)
  })

  test('ignores the contact that is being edited', async () => {
    const { callEndpoint, qsos } = await openLog([{ theirAreaCode: '1002' }])
    const criteria = { callsign: 'JA1ABC', theirAreaCode: '1002', excludedQsoId: qsos[0].id }
    expect(await callEndpoint(awardApi.endpoints.findNewAwardKinds, criteria)).toEqual(['country', 'city'])
  })
})
