import { createTestDatabase } from '../test/server/createTestDatabase.js'
import { startDatabaseProxy } from '../test/server/startDatabaseProxy.js'
import { startTestServer } from '../test/server/startTestServer.js'
import { createApiClient } from '../test/sync/apiClient.js'
import { createWireQsos } from '../test/sync/syncFixtures.js'
import { waitUntil } from '../test/timing/waitUntil.js'
import { createPool, isDatabaseUnavailable, runTransaction } from './database.js'
import { migrateDatabase } from './migrateDatabase.js'

let testDatabase
let proxy
let server

beforeEach(async () => {
  testDatabase = await createTestDatabase()
})
afterEach(() => testDatabase.dropDatabase())

function setUpProxiedServer() {
  beforeEach(async () => {
    proxy = await startDatabaseProxy(testDatabase.databaseUrl)
    server = await startTestServer({ environment: { DATABASE_URL: proxy.databaseUrl } })
    await server.pool.query('CREATE TABLE numbers (value integer)')
  })
  afterEach(async () => {
    await server.close()
    await proxy.stopListening()
  })
}

describe('migrateDatabase', () => {
  test('applies a migration once when two processes start together', async () => {
    const results = await Promise.all([1, 2].map(() => migrateDatabase(testDatabase.databaseUrl)))
    expect(results.flat().filter((name) => name.startsWith('001_'))).toHaveLength(1)
  })

  test('applies no migration if a later one fails', async () => {
    const pool = createPool({ DATABASE_URL: testDatabase.databaseUrl })
    await pool.query('CREATE TABLE records ()')

    const message = await migrateDatabase(testDatabase.databaseUrl).catch((error) => error.message)

    const { rows } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1")
    await pool.end()
    expect(message).toMatch(/^A database migration failed.*"records"/)
    expect(rows.map((row) => row.tablename)).toEqual(['migrations', 'records'])
  })
})

describe('runTransaction', () => {
  setUpProxiedServer()
  const listNumbers = async () => (await server.pool.query('SELECT value FROM numbers')).rows

  test('commits when the operation resolves', async () => {
    await runTransaction(server.pool, (client) => client.query('INSERT INTO numbers VALUES (1)'))
    expect(await listNumbers()).toEqual([{ value: 1 }])
  })

  test('rolls back when the operation rejects', async () => {
    const transaction = runTransaction(server.pool, async (client) => {
      await client.query('INSERT INTO numbers VALUES (1)')
      throw new Error('Simulated failure')
    })
    await expect(transaction).rejects.toThrow('Simulated failure')
    expect(await listNumbers()).toEqual([])
  })

  test('lets PostgreSQL end a transaction that stays idle', async () => {
    const sql = 'SHOW idle_in_transaction_session_timeout'
    const { rows } = await runTransaction(server.pool, (client) => client.query(sql))
    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }])
  })
})

describe('when PostgreSQL restarts', () => {
  setUpProxiedServer()

  test('answers 503 while it is down', async () => {
    await proxy.stopListening()
    const response = await fetch(`${server.url}/lookup/JA1ABC`)
    expect([response.status, (await response.json()).error.code]).toEqual([503, 'databaseUnavailable'])
  })

  test('reconnects when it is back', async () => {
    await proxy.stopListening()
    await waitUntil(() => server.pool.totalCount === 0)
    await proxy.resumeListening()
    expect((await fetch(`${server.url}/health`)).status).toBe(200)
  })

  test('stores every push that it acknowledges under load', async () => {
    const client = await createApiClient(server)
    const pushes = Array.from({ length: 50 }, async () => {
      const qsos = createWireQsos(100)
      return { ids: qsos.map((qso) => qso.id), ...(await client.pushRecords({ qsos })) }
    })

    await Promise.race(pushes)
    await proxy.stopListening()
    const results = await Promise.all(pushes)
    await proxy.resumeListening()

    const storedIds = new Set((await client.pullAllQsos()).map((qso) => qso.id))
    const acknowledgedIds = results.filter(({ status }) => status === 200).flatMap(({ ids }) => ids)
    expect(new Set(results.map(({ status }) => status))).toEqual(new Set([200, 503]))
    expect(acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([])
  })

  test('reports a connection that is lost between the statements of a transaction as unavailable', async () => {
    const transaction = runTransaction(server.pool, async (client) => {
      await Promise.all([new Promise((resolve) => client.once('end', resolve)), proxy.stopListening()])
      await client.query('SELECT 1')
    })
    expect(await transaction.catch(isDatabaseUnavailable)).toBe(true)
  })

  test('reports a session that is terminated during a statement as unavailable', async () => {
    const sql = 'SELECT pg_terminate_backend(pg_backend_pid())'
    const transaction = runTransaction(server.pool, (client) => client.query(sql))
    expect(await transaction.catch(isDatabaseUnavailable)).toBe(true)
  })
})
