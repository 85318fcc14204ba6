import { createServer } from './createServer.js'
import { createPool } from './database.js'
import { migrateDatabase } from './migrateDatabase.js'

/**
 * Migrates the database and starts listening. `extendApp(app)` can add plugins before the server listens.
 * `close` resolves after the requests in progress have finished.
 */
export async function startServer({ settings, providers, logStream, extendApp }) {
  const migrationNames = await migrateDatabase(settings.DATABASE_URL)
  const pool = createPool(settings)
  const app = await createServer({ settings, pool, providers, logStream })
  if (migrationNames.length > 0) app.log.info({ migrationNames }, 'Migrations applied')

  async function closeServer() {
    await app.close()
    await pool.end()
  }

  try {
    await extendApp?.(app)
    const url = await app.listen({ host: settings.HOST, port: settings.PORT })
    return { url, pool, log: app.log, close: closeServer }
  } catch (error) {
    await closeServer()
    throw error
  }
}
