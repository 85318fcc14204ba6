import { startServerWithStandIns } from '../../dev/server/startServerWithStandIns.js'
import { createTestDatabase } from './createTestDatabase.js'

/**
 * Starts the server with its stand-ins on a free port. `environment` and `providers` override the defaults.
 * The database is new and is dropped by `close`, unless `environment.DATABASE_URL` names an existing one.
 */
export async function startTestServer({ environment = {}, providers } = {}) {
  const { databaseUrl, dropDatabase } = environment.DATABASE_URL
    ? { databaseUrl: environment.DATABASE_URL }
    : await createTestDatabase()
  const logRecords = []

  try {
    const server = await startServerWithStandIns({
      environment: { DATABASE_URL: databaseUrl, PORT: '0', RATE_LIMIT_MULTIPLIER: '1000000', ...environment },
      providers,
      logStream: { write: (line) => logRecords.push(JSON.parse(line)) }
    })
    return { ...server, databaseUrl, logRecords, close: () => server.close().finally(dropDatabase) }
  } catch (error) {
    await dropDatabase?.()
    throw error
  }
}
