import { createDatabaseIfMissing, getDevDatabaseUrl } from './localDatabase.js'
import { printMessage } from './startMailSink.js'
import { startServerWithStandIns } from './startServerWithStandIns.js'

/**
 * Starts the development server on loopback, creating its database if it is missing. Only the database address is
 * read from `process.env`, so a production variable in the shell cannot direct a request to a live service.
 */
export async function startDevServer({ port, environment }) {
  const databaseUrl = getDevDatabaseUrl()
  await createDatabaseIfMissing(databaseUrl)
  const server = await startServerWithStandIns({
    environment: {
      DATABASE_URL: databaseUrl,
      PORT: port,
      LOG_LEVEL: 'error',
      // Every preview tab and emulator has the same client address.
      RATE_LIMIT_MULTIPLIER: '100',
      ...environment
    }
  })
  server.standIns.mail.subscribe(printMessage)
  return server
}
