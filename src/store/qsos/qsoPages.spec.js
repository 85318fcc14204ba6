import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { saveBlacklistEntry } from '../blacklist/blacklistRepository.js'
import { listQsos, QSO_PAGE_SIZE } from './qsoPages.js'
import { insertQso, qsoTable } from './qsoRepository.js'

let database

beforeEach(async () => {
  database = (await openTestStore()).database
})

const insertQsos = (inputs) => Promise.all(inputs.map((input) => insertQso(database, createQsoInput(input))))
const listPage = (filter, cursor) => listQsos(database, { timeZone: 'UTC', ...filter }, cursor)
const listCallsigns = async (filter) => (await listPage(filter)).rows.map((row) => row.callsign)

test('omits a deleted contact', async () => {
  const [qso] = await insertQsos([{ callsign: 'JA1AAA' }, { callsign: 'JA1BBB' }])
  await qsoTable.setDeleted(database, [qso.id], true)
  expect(await listCallsigns()).toEqual(['JA1BBB'])
})

test('marks a portable operation of a blacklisted station', async () => {
  await insertQsos([{ callsign: 'JA1ABC/7' }])
  await saveBlacklistEntry(database, { callsign: 'JA1ABC', reason: 'QRM' })
  expect((await listPage()).rows[0].isBlacklisted).toBe(1)
})

describe('paging through contacts that share a timestamp', () => {
  beforeEach(() => insertQsos(Array(QSO_PAGE_SIZE + 7).fill({})))

  test('returns each contact once', async () => {
    const firstPage = await listPage()
    const secondPage = await listPage({}, firstPage.nextCursor)
    const ids = [...firstPage.rows, ...secondPage.rows].map((row) => row.id)
    expect([ids.length, new Set(ids).size]).toEqual([QSO_PAGE_SIZE + 7, QSO_PAGE_SIZE + 7])
  })

  test('counts the rest of the last day', async () => {
    expect((await listPage()).remainingDayCount).toBe(7)
  })
})

describe('search', () => {
  beforeEach(() =>
    insertQsos([
      {
        callsign: 'JA1ABC',
        name: '山田',
        frequencyMhz: '433.02',
        theirQth: '東京都千代田区',
        remarks: '100% ｿﾘｯﾄﾞ copy'
      },
      { callsign: 'VK2QRB', name: 'Bob' }
    ])
  )

  test.each(['abc', 'ｊａ１', '山田', '433.0', '千代田', 'COPY', 'ソリッド', '%', '山田 433'])(
    'finds %s',
    async (searchText) => {
      expect(await listCallsigns({ searchText })).toEqual(['JA1ABC'])
    }
  )

  test.each(['山田 Bob', '_', "' OR 1=1 --"])('finds nothing for %s', async (searchText) => {
    expect(await listCallsigns({ searchText })).toEqual([])
  })
})

describe('date range', () => {
  beforeEach(() =>
    insertQsos([
      { callsign: 'JA1AAA', datetimeUtc: '2026-01-04T23:59:59.000Z' },
      { callsign: 'JA1BBB', datetimeUtc: '2026-01-05T00:00:00.000Z' },
      { callsign: 'JA1CCC', datetimeUtc: '2026-01-05T23:59:59.000Z' }
    ])
  )

  test.each([
    ['UTC', ['JA1CCC', 'JA1BBB']],
    ['JST', ['JA1BBB', 'JA1AAA']]
  ])('lists the day in %s, newest first', async (timeZone, expected) => {
    expect(await listCallsigns({ fromDate: '2026-01-05', toDate: '2026-01-05', timeZone })).toEqual(expected)
  })
})

describe('QSL filter', () => {
  beforeEach(() =>
    insertQsos([
      { callsign: 'JA1QUE' },
      { callsign: 'JA1SNT', qslSent: 'sent' },
      { callsign: 'JA1RCV', qslSent: 'sent', qslRcvd: true },
      { callsign: 'JA1NON', qslRoute: 'none' }
    ])
  )

  test.each([
    ['queued', ['JA1QUE']],
    ['sent', ['JA1RCV', 'JA1SNT']],
    ['received', ['JA1RCV']],
    ['awaited', ['JA1SNT']],
    ['none', ['JA1NON']]
  ])('%s lists %j', async (qslFilter, expected) => {
    expect((await listCallsigns({ qslFilter })).sort()).toEqual(expected)
  })
})
