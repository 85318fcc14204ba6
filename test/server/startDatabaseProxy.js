import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

import pg from 'pg'

/** Starts a TCP proxy on loopback to the test database, so that a test can simulate a PostgreSQL restart. */
export async function startDatabaseProxy(targetUrl) {
  const { host, port, user, password, database } = new pg.Client({ connectionString: targetUrl })
  const targetAddress = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const sockets = []
  const server = createServer((socket) => {
    const targetSocket = connect(targetAddress)
    sockets.push(socket, targetSocket)
    pipeline(socket, targetSocket, socket, () => {})
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const proxyPort = server.address().port

  return {
    databaseUrl: `postgresql://127.0.0.1:${proxyPort}/${database}?${new URLSearchParams({ user, password: password ?? '' })}`,
    resumeListening: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
    /** Drops every connection and refuses new ones. */
    async stopListening() {
      server.close()
      for (const socket of sockets.splice(0)) socket.destroy()
      await once(server, 'close')
    }
  }
}
