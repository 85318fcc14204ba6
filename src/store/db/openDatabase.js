import { StoreError } from '../errors.js'
import { createDatabase } from './createDatabase.js'
import { MIGRATIONS } from './migrations/index.js'

/** Opens the SQLite `driver` and applies the missing `migrations`. A failure leaves the file as it was. */
export async function openDatabase(driver, migrations = MIGRATIONS) {
  await driver.open()
  const database = createDatabase(driver)
  await database.query('PRAGMA journal_mode = WAL')
  await database.query('PRAGMA synchronous = FULL')
  // 32 MiB holds the search index of 200,000 contacts.
  await database.query('PRAGMA cache_size = -32768')
  // SQLite cannot rely on a writable temporary directory on Android, so a large sort or import would fail there.
  await database.query('PRAGMA temp_store = MEMORY')
  await applyMigrations(database, migrations)
  return database
}

async function applyMigrations(database, migrations) {
  const [{ user_version: schemaVersion }] = await database.query('PRAGMA user_version')
  if (schemaVersion === migrations.length) return
  if (schemaVersion > migrations.length) {
    throw new StoreError('schemaTooNew', `Schema version ${schemaVersion} is newer than ${migrations.length}`)
  }
  await database.runTransaction(async (transaction) => {
    for (const statement of migrations.slice(schemaVersion).flat()) await transaction.query(statement)
    await transaction.query(`PRAGMA user_version = ${migrations.length}`)
  })
}
