import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'

import pg from 'pg'

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql'
const CONNECTION_TIMEOUT_MS = 10_000
const UNDEFINED_DATABASE_SQLSTATE = '3D000'

/** Returns DATABASE_URL, or the URL of the local development database. pg reads PGPORT and PGPASSWORD itself. */
export function getDevDatabaseUrl(environment = process.env) {
  const { DATABASE_URL, PGDATABASE, PGHOST, PGPORT, PGUSER } = environment
  if (DATABASE_URL) return DATABASE_URL
  // Debian accepts a local user without a password on its socket only. Homebrew and Postgres.app do on localhost.
  const hasSocket = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.${PGPORT || 5432}`)
  const parameters = new URLSearchParams({
    host: PGHOST || (hasSocket ? DEBIAN_SOCKET_DIRECTORY : 'localhost'),
    user: PGUSER || userInfo().username
  })
  return `postgresql:///${PGDATABASE || 'yamabiko_dev'}?${parameters}`
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  // `new URL` rejects `postgresql://user@/name`, which PostgreSQL accepts.
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`)
}

async function executeStatement(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  await client.connect()
  try {
    await client.query(sql)
  } finally {
    await client.end()
  }
}

function executeDatabaseCommand(command, databaseUrl) {
  const { database: databaseName } = new pg.Client({ connectionString: databaseUrl })
  const sql = `${command} DATABASE ${pg.escapeIdentifier(databaseName)}`
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql)
}

export const createDatabase = (databaseUrl) => executeDatabaseCommand('CREATE', databaseUrl)

export const dropDatabase = (databaseUrl) => executeDatabaseCommand('DROP', databaseUrl)

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await executeStatement(databaseUrl, 'SELECT 1')
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_SQLSTATE) throw error
    await createDatabase(databaseUrl)
  }
}
