import { once } from 'node:events'

/** Starts the Node.js `httpServer` on `port`, by default a free one. `close` also drops the open connections. */
export async function listenOnLoopback(httpServer, port = 0) {
  await once(httpServer.listen(port, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    async close() {
      httpServer.close().closeAllConnections()
      await once(httpServer, 'close')
    }
  }
}
