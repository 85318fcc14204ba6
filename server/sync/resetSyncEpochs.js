// Run after restoring a backup (see docs/deployment.md). Every device then uploads its records again.
import pg from 'pg'

const { DATABASE_URL } = process.env
if (!DATABASE_URL) {
  console.error('DATABASE_URL is required but not set')
  process.exit(1)
}

const client = new pg.Client({ connectionString: DATABASE_URL })
try {
  await client.connect()
  const { rowCount } = await client.query('UPDATE accounts SET sync_epoch = gen_random_uuid()')
  console.log(`Accounts with a new sync epoch: ${rowCount}`)
} catch (error) {
  console.error(`No sync epoch was changed. ${error.message || error.code}`)
  process.exitCode = 1
} finally {
  await client.end()
}
