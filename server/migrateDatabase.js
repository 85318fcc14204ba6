import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'
import pg from 'pg'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url))

/** Applies the pending migrations in one transaction and returns their names. Concurrent callers wait on a lock. */
export async function migrateDatabase(databaseUrl) {
  // A connection outside the pool, so that the pool's query timeout does not limit a long migration.
  const client = new pg.Client({ connectionString: databaseUrl })
  await client.connect()
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      // A merged branch can add a migration with a lower number than one that is already applied.
      checkOrder: false,
      log: () => {}
    })
    return migrations.map((migration) => migration.name)
  } catch (error) {
    throw new Error(`A database migration failed, so none was applied: ${error.message}`, { cause: error })
  } finally {
    await client.end()
  }
}
