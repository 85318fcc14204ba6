import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { addMilliseconds } from '@yamabiko/core'
import { MAX_BATCH_BYTES } from '@yamabiko/core/sync'

import { startTestServer } from '../../test/server/startTestServer.js'
import { createApiClient } from '../../test/sync/apiClient.js'
import { createWireQso, createWireQsos, FIXTURE_TIMESTAMP } from '../../test/sync/syncFixtures.js'

const EMPTY_LISTS = { qsos: [], presets: [], blacklistEntries: [] }
const LONG_REMARKS = 'あ'.repeat(20_000)

let server
let client
let qso

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.close())
beforeEach(async () => {
  client = await createApiClient(server)
  qso = createWireQso()
})

const pushQsos = async (...qsos) => (await client.pushRecords({ qsos })).body
const pullPage = async (since) => (await client.pullPage(since)).body
const createVersion = (offsetMs, changes) => ({
  ...qso,
  ...changes,
  updatedAt: addMilliseconds(qso.updatedAt, offsetMs)
})

describe('POST /sync/push', () => {
  test('stores records that have only the required fields', async () => {
    const commonFields = { id: randomUUID(), updatedAt: FIXTURE_TIMESTAMP, deleted: false }
    const recordLists = {
      qsos: [qso],
      presets: [{ ...commonFields, kind: 'radio', name: 'IC-705', createdAt: FIXTURE_TIMESTAMP }],
      blacklistEntries: [{ ...commonFields, callsign: 'JA1QRM', reason: 'QRM', addedAt: FIXTURE_TIMESTAMP }]
    }
    expect((await client.pushRecords(recordLists)).body).toEqual({ superseded: EMPTY_LISTS, rejected: [] })
    expect(await pullPage()).toEqual({ ...recordLists, cursor: expect.any(String), hasMore: false })
  })

  test('replaces a record with a version that is 1 ms newer', async () => {
    const newerQso = createVersion(1, { name: 'Taro' })
    await pushQsos(qso)
    await pushQsos(newerQso)
    expect(await client.pullAllQsos()).toEqual([newerQso])
  })

  test.each([-1, 0])('returns the stored record for a version whose updatedAt differs by %i ms', async (offsetMs) => {
    await pushQsos(qso)
    expect((await pushQsos(createVersion(offsetMs, { name: 'Taro' }), createWireQso())).superseded.qsos).toEqual([qso])
  })

  test('a repeated push gives other devices nothing to pull', async () => {
    await pushQsos(qso)
    const { cursor } = await pullPage()
    await pushQsos(qso)
    expect((await pullPage(cursor)).qsos).toEqual([])
  })

  test('keeps the newest version of a record that one push lists twice', async () => {
    await pushQsos(qso, createVersion(2), createVersion(1))
    expect(await client.pullAllQsos()).toEqual([createVersion(2)])
  })

  test('rejects invalid records and stores the others', async () => {
    const invalidQso = createWireQso({ callsign: '???' })
    expect((await pushQsos(invalidQso, null, qso)).rejected).toEqual([
      { id: invalidQso.id, reason: 'callsign: Invalid callsign' },
      { id: null, reason: expect.any(String) }
    ])
    expect(await client.pullAllQsos()).toEqual([qso])
  })

  test.each([undefined, null, 1_900_000_000, 'tomorrow'])('updatedAt %j overwrites nothing', async (updatedAt) => {
    await pushQsos(qso)
    await pushQsos({ ...qso, name: 'Taro', updatedAt }, { id: qso.id, deleted: true, updatedAt })
    expect(await client.pullAllQsos()).toEqual([qso])
  })

  test('preserves text that PostgreSQL cannot hold as jsonb', async () => {
    const unusualQso = createWireQso({ remarks: 'a\0b \ud800 "\\\' 𠮷' })
    await pushQsos(unusualQso)
    expect(await client.pullAllQsos()).toEqual([unusualQso])
  })

  test('rejects a record of more than 64 KB in UTF-8', async () => {
    const { rejected } = await pushQsos({ ...qso, remarks: 'あ'.repeat(22_000) })
    expect(rejected).toEqual([{ id: qso.id, reason: 'record: Larger than 65536 bytes' }])
  })

  test.each([
    ['501 records', () => ({ qsos: createWireQsos(500), presets: [{}] })],
    ['more than 2 MB', () => ({ qsos: createWireQsos(36, { remarks: LONG_REMARKS }) })]
  ])('answers 413 to %s', async (_, createBody) => {
    expect((await client.pushRecords(createBody())).status).toBe(413)
    expect(await client.pullAllQsos()).toEqual([])
  })

  test('answers 400 to a list that is not an array', async () => {
    expect((await client.pushRecords({ qsos: 'none' })).status).toBe(400)
  })

  test('answers 400 to an unknown list instead of acknowledging its records', async () => {
    const { status, body } = await client.pushRecords({ contacts: [qso] })
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('contacts')])
  })

  test('a __proto__ key does not block the push', async () => {
    await pushQsos({ ...qso, sourceFields: { csv: { ['__proto__']: 'text' } } })
    expect(await client.pullAllQsos()).toMatchObject([qso])
  })

  test("neither overwrites nor reveals another account's record with the same id", async () => {
    const otherClient = await createApiClient(server)
    await pushQsos(qso)
    const { body } = await otherClient.pushRecords({ qsos: [createVersion(-1)] })
    await otherClient.pushRecords({ qsos: [createVersion(1)] })
    expect(body.superseded).toEqual(EMPTY_LISTS)
    expect(await client.pullAllQsos()).toEqual([qso])
  })
})

describe('GET /sync/pull', () => {
  test('pages through records that share one millisecond', async () => {
    await pushQsos(...createWireQsos(500))
    await pushQsos(qso)
    const firstPage = await pullPage()
    expect([firstPage.qsos.length, firstPage.hasMore]).toEqual([500, true])
    expect(await pullPage(firstPage.cursor)).toMatchObject({ qsos: [qso], hasMore: false })
  })

  test('ends a page at 2 MB', async () => {
    await pushQsos(...createWireQsos(20, { remarks: LONG_REMARKS }))
    await pushQsos(...createWireQsos(20, { remarks: LONG_REMARKS }))
    expect(Buffer.byteLength(JSON.stringify(await pullPage()))).toBeLessThan(MAX_BATCH_BYTES)
    expect(await client.pullAllQsos()).toHaveLength(40)
  })

  test('compresses a page for a client that accepts gzip', async () => {
    await pushQsos(...createWireQsos(10))
    const headers = { Authorization: `Bearer ${client.session.token}`, 'Accept-Encoding': 'br, gzip' }
    const response = await fetch(`${server.url}/sync/pull`, { headers })
    expect([response.headers.get('Content-Encoding'), (await response.json()).qsos.length]).toEqual(['gzip', 10])
  })

  test('returns a late push of an old edit', async () => {
    await pushQsos(qso)
    const { cursor } = await pullPage()
    const oldQso = createWireQso({ updatedAt: '2001-01-01T00:00:00.000Z' })
    await pushQsos(oldQso)
    expect((await pullPage(cursor)).qsos).toEqual([oldQso])
  })

  test('misses no record while pushes commit concurrently', async () => {
    const qsos = createWireQsos(40)
    let isPushing = true
    const pushes = Promise.all(qsos.map((record) => pushQsos(record))).finally(() => (isPushing = false))
    const pages = [await pullPage()]
    while (isPushing) pages.push(await pullPage(pages.at(-1).cursor))
    await pushes
    pages.push(await pullPage(pages.at(-1).cursor))
    expect(pages.flatMap((page) => page.qsos)).toHaveLength(qsos.length)
  })

  test('answers 400 to a malformed cursor', async () => {
    expect((await client.pullPage(FIXTURE_TIMESTAMP)).status).toBe(400)
  })

  test("answers 409 to another account's cursor", async () => {
    const otherClient = await createApiClient(server)
    expect((await otherClient.pullPage((await pullPage()).cursor)).status).toBe(409)
  })

  test('answers 409 to a cursor beyond the revision of a restored account', async () => {
    await pushQsos(qso)
    const { cursor } = await pullPage()
    await server.pool.query('UPDATE accounts SET revision = 0 WHERE id = $1', [client.session.accountId])
    expect((await client.pullPage(cursor)).status).toBe(409)
  })

  test('answers 409 to a cursor from before resetSyncEpochs.js ran', async () => {
    const { cursor } = await pullPage()
    const scriptPath = fileURLToPath(new URL('resetSyncEpochs.js', import.meta.url))
    const env = { ...process.env, DATABASE_URL: server.databaseUrl }
    await promisify(execFile)(process.execPath, [scriptPath], { env })
    expect(await client.pullPage(cursor)).toMatchObject({ status: 409, body: { error: { code: 'staleCursor' } } })
  })
})

describe('tombstone purge', () => {
  const getPurgedForm = () => ({ id: qso.id, updatedAt: qso.updatedAt, deleted: true })

  test('keeps the content 29 days after its receipt, however old updatedAt is', async () => {
    await pushQsos({ ...qso, deleted: true })
    await client.purgeAfterDays(29)
    expect(await client.pullAllQsos()).toEqual([{ ...qso, deleted: true }])
  })

  test('retains only id and updatedAt after 30 days', async () => {
    await pushQsos({ ...qso, deleted: true })
    await client.purgeAfterDays(30)
    expect(await client.pullAllQsos()).toEqual([getPurgedForm()])
  })

  test('a purged tombstone supersedes an older edit', async () => {
    await pushQsos({ ...qso, deleted: true })
    await client.purgeAfterDays(40)
    expect((await pushQsos(createVersion(-1))).superseded.qsos).toEqual([getPurgedForm()])
  })

  test('leaves a restored record intact', async () => {
    await pushQsos({ ...qso, deleted: true })
    await pushQsos(createVersion(1))
    await client.purgeAfterDays(40)
    expect(await client.pullAllQsos()).toEqual([createVersion(1)])
  })

  test('runs when a server starts', async () => {
    await pushQsos({ ...qso, deleted: true })
    await server.pool.query('UPDATE records SET purge_at = now() WHERE id = $1', [qso.id])
    const secondServer = await startTestServer({ environment: { DATABASE_URL: server.databaseUrl } })
    await secondServer.close()
    expect(await client.pullAllQsos()).toEqual([getPurgedForm()])
  })
})
