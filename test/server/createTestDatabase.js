import { randomBytes } from 'node:crypto'

import { createDatabase, dropDatabase, getDevDatabaseUrl, replaceDatabaseName } from '../../dev/server/localDatabase.js'

/** Creates an empty database with a random name on the development PostgreSQL server. */
export async function createTestDatabase() {
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `yamabiko_test_${randomBytes(8).toString('hex')}`)
  await createDatabase(databaseUrl)
  return { databaseUrl, dropDatabase: () => dropDatabase(databaseUrl) }
}
