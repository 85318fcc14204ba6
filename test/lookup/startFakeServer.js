import { createServer } from 'node:http'
import { text as readText } from 'node:stream/consumers'

import { listenOnLoopback } from '../../dev/listenOnLoopback.js'

export function createJsonResponse(status, body) {
  return { status, headers: { 'Content-Type': 'application/json;charset=UTF-8' }, body: JSON.stringify(body) }
}

export function createHtmlResponse(status, bodyHtml, headers) {
  return {
    status,
    headers: { 'Content-Type': 'text/html; charset=utf-8', ...headers },
    body: `<!DOCTYPE html><html lang="ja"><head><meta charset="utf-8"></head><body>${bodyHtml}</body></html>`
  }
}

/** The responses of a failing service. For `timeout`, the request is never answered. */
export const RESPONSES_BY_FAULT = {
  timeout: null,
  forbidden: createHtmlResponse(403, '<h1>Forbidden</h1>'),
  rateLimited: createHtmlResponse(429, '<h1>Too Many Requests</h1>'),
  retryAfter: createHtmlResponse(429, '<h1>Too Many Requests</h1>', { 'Retry-After': '600' }),
  serverError: createHtmlResponse(500, '<h1>Server Error</h1>'),
  changedPage: createHtmlResponse(200, '<h1>ただいまメンテナンス中です</h1><button>×</button>')
}

/**
 * Starts an HTTP server on loopback that answers with `createResponse({ method, url, headers, body })` and records
 * each request in `requests`. `pauseResponses()` holds every answer until the function that it returns is called.
 */
export async function startFakeServer(path, createResponse) {
  const requests = []
  let resumption = null

  const server = createServer(async (incomingMessage, serverResponse) => {
    const { method, headers } = incomingMessage
    const body = await readText(incomingMessage).catch(() => '')
    const request = { method, url: new URL(incomingMessage.url, 'http://127.0.0.1'), headers, body }
    requests.push(request)
    await resumption
    const response = createResponse(request)
    if (response) serverResponse.writeHead(response.status, response.headers).end(response.body)
  })
  const { url, close } = await listenOnLoopback(server)

  function pauseResponses() {
    let resumeResponses
    resumption = new Promise((resolve) => (resumeResponses = resolve))
    return resumeResponses
  }

  return { url: url + path, requests, pauseResponses, close }
}
