const SHUTDOWN_TIMEOUT_MS = 20_000
const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM']

/** Runs the server that `startListening` resolves to, and closes it on SIGINT or SIGTERM. */
export async function runUntilSignal(startListening) {
  let server
  try {
    server = await startListening()
  } catch (error) {
    // A connection attempt to several addresses fails with an AggregateError, whose message is empty.
    console.error(`The server did not start. ${error.message || error.code}`)
    process.exit(1)
  }

  const signal = await new Promise((resolve) => SHUTDOWN_SIGNALS.forEach((name) => process.on(name, resolve)))
  server.log.info({ signal }, 'Shutting down')
  setTimeout(() => {
    console.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)
    process.exit(1)
  }, SHUTDOWN_TIMEOUT_MS).unref()
  await server.close()
}
