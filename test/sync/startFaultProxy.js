import { createServer } from 'node:http'
import { text as readText } from 'node:stream/consumers'

import { listenOnLoopback } from '../../dev/listenOnLoopback.js'
import { sendApiRequest } from '../server/httpRequests.js'

/**
 * Starts a loopback proxy in front of `server`. `requests` lists each request as `{ route, path, body, token }`.
 * `interceptNext(path, handleRequest)` passes the next request to `path` to `handleRequest(forwardRequest)`, which
 * returns the `{ status, body }` to answer with, or nothing to drop the connection. A string body is sent as it is.
 */
export async function startFaultProxy(server) {
  const requests = []
  const interceptors = []

  function takeHandler(path) {
    const index = interceptors.findIndex((interceptor) => interceptor.path === path)
    return index === -1 ? (forwardRequest) => forwardRequest() : interceptors.splice(index, 1)[0].handleRequest
  }

  const httpServer = createServer(async (incoming, outgoing) => {
    const bodyText = await readText(incoming)
    const request = {
      route: `${incoming.method} ${incoming.url}`,
      path: incoming.url.split('?')[0],
      body: bodyText ? JSON.parse(bodyText) : undefined,
      token: incoming.headers.authorization?.replace('Bearer ', '')
    }
    requests.push(request)
    const response = await takeHandler(request.path)(() => sendApiRequest(server, request.route, request))
    if (!response) return outgoing.destroy()
    outgoing.writeHead(response.status)
    outgoing.end(typeof response.body === 'string' ? response.body : JSON.stringify(response.body))
  })
  // Closing an idle connection could race with its reuse and fail a request that the test expects to succeed.
  httpServer.keepAliveTimeout = 0
  // `unref` lets Jest exit if a test's set-up fails before it can close the proxy.
  httpServer.unref()

  return {
    ...(await listenOnLoopback(httpServer)),
    requests,
    interceptNext: (path, handleRequest) => interceptors.push({ path, handleRequest }),
    clearInterceptors: () => interceptors.splice(0)
  }
}

export function dropRequest() {}

export async function dropResponse(forwardRequest) {
  await forwardRequest()
}

/** Returns a handler that calls `runAction` after the server has answered and before the device has the answer. */
export function runBeforeResponse(runAction) {
  return async (forwardRequest) => {
    const response = await forwardRequest()
    await runAction(response)
    return response
  }
}
