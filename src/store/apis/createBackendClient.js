import { StoreError } from '../errors.js'

const DEFAULT_TIMEOUT_MS = 10_000

function formatQueryString(query) {
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`
}

function parseResponse({ status, text }, requestName) {
  if (status === 204) return null
  let body
  try {
    body = JSON.parse(text)
  } catch {
    throw new StoreError('invalidResponse', `${requestName} returned status ${status} with a body that is not JSON`)
  }
  if (status < 300) return body
  // A captive portal or proxy can answer 401 or 404 too. Only the backend's own error format reports a status.
  if (!body?.error?.code) throw new StoreError('invalidResponse', `${requestName} returned status ${status}`)
  throw new StoreError(body.error.code, body.error.message, { status })
}

/**
 * Returns the client of the backend at `apiUrl`. `sendRequest` resolves to the JSON body (null for status 204).
 * It rejects with a StoreError: `offline`, `notConfigured`, `timeout`, `unreachable`, `invalidResponse`, or the
 * backend's own error code together with `status`.
 */
export function createBackendClient({ apiUrl, getIsOnline }) {
  async function sendRequest({ method = 'GET', path, query = {}, body, token, timeoutMs = DEFAULT_TIMEOUT_MS }) {
    const requestName = `${method} ${path}`
    if (!apiUrl) throw new StoreError('notConfigured', `${requestName} was not sent: API_URL is not set`)
    if (!getIsOnline()) throw new StoreError('offline', `${requestName} was not sent: the device is offline`)

    // React Native's AbortSignal has no `timeout` method.
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), timeoutMs)
    let status
    let text
    try {
      const response = await fetch(apiUrl.replace(/\/$/, '') + path + formatQueryString(query), {
        method,
        headers: {
          Accept: 'application/json',
          ...(body && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` })
        },
        body: body && JSON.stringify(body),
        signal: controller.signal
      })
      status = response.status
      text = await response.text()
    } catch (error) {
      if (controller.signal.aborted) throw new StoreError('timeout', `${requestName} exceeded ${timeoutMs} ms`)
      throw new StoreError('unreachable', `${requestName} failed: ${error.message}`)
    } finally {
      clearTimeout(timer)
    }
    return parseResponse({ status, text }, requestName)
  }

  return { sendRequest }
}
