const REFUSAL_STATUSES = [403, 429]

/** A source gave no usable answer. It says nothing about the callsign, so it is never cached. */
export class UpstreamError extends Error {
  constructor(message, { status = null, retryAfterMs = 0, cause } = {}) {
    super(message, { cause })
    this.name = 'UpstreamError'
    this.isRefusal = REFUSAL_STATUSES.includes(status)
    this.retryAfterMs = retryAfterMs
  }
}

/** Converts a Retry-After header, which holds seconds or an HTTP date, to milliseconds from now. */
function parseRetryAfter(header) {
  return Number(header) * 1000 || Date.parse(header) - Date.now() || 0
}

/** Calls `fetch` and returns `{ text, headers }`. Any failure, including an error status, is an UpstreamError. */
export async function fetchText(url, options) {
  let response
  let text
  try {
    response = await fetch(url, options)
    text = await response.text()
  } catch (error) {
    throw new UpstreamError('The request failed', { cause: error })
  }
  const { ok, status, headers } = response
  if (ok) return { text, headers }
  const retryAfterMs = parseRetryAfter(headers.get('Retry-After'))
  throw new UpstreamError(`The request returned status ${status}`, { status, retryAfterMs })
}
