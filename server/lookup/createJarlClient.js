import { MINUTE_MS } from '@yamabiko/core'

import { parseHiddenFields, parseMembership } from './parseJarlPage.js'
import { fetchText, UpstreamError } from './upstreamRequests.js'

const SEARCH_FIELDS = {
  __EVENTTARGET: '',
  __EVENTARGUMENT: '',
  __LASTFOCUS: '',
  hdnMemberType: 'Jp',
  btnSearch: '検\u3000索'
}
// Half of ASP.NET's default session timeout.
const SESSION_MAX_IDLE_MS = 10 * MINUTE_MS

/** Returns the `name=value` pairs of the response's Set-Cookie headers, keyed by name. */
function parseCookies(headers) {
  const pairs = headers.getSetCookie().map((header) => header.split(';')[0])
  return Object.fromEntries(pairs.map((pair) => [pair.split('=')[0], pair]))
}

/**
 * Returns the client of JARL's member search, an ASP.NET form: a GET supplies hidden fields and cookies (the session)
 * for the POST. Each result page supplies the next session, so consecutive searches take one request each.
 */
export function createJarlClient({ url, userAgent }) {
  let lastSession = null
  let pendingFormPage = null

  async function fetchPage({ method, body, cookies = {} }, { signal, waitForSlot }) {
    const cookieHeader = Object.values(cookies).join('; ')
    const headers = { 'User-Agent': userAgent, ...(cookieHeader && { Cookie: cookieHeader }) }
    await waitForSlot()
    const response = await fetchText(url, { method, headers, body, signal })
    const session = {
      hiddenFields: parseHiddenFields(response.text),
      cookies: { ...cookies, ...parseCookies(response.headers) },
      expiresAtMs: Date.now() + SESSION_MAX_IDLE_MS
    }
    return { html: response.text, session }
  }

  /** Fetches the empty form. Concurrent searches share that request. */
  async function openSession(requestContext) {
    pendingFormPage ??= fetchPage({ method: 'GET' }, requestContext).finally(() => (pendingFormPage = null))
    const { session } = await pendingFormPage
    // Until a search succeeds again, a changed page costs two requests per lookup, not three.
    lastSession = null
    return session
  }

  async function submitSearch(callsign, { hiddenFields, cookies }, requestContext) {
    const body = new URLSearchParams({ ...hiddenFields, ...SEARCH_FIELDS, txtCallSign: callsign })
    const { html, session } = await fetchPage({ method: 'POST', body, cookies }, requestContext)
    const membership = parseMembership(html, callsign)
    lastSession = session
    return membership
  }

  /** Returns `{ bureauForwarding, forwardingCallsign }` for the base `callsign`, or null if JARL does not list it. */
  async function fetchRecord(callsign, requestContext) {
    if (lastSession?.expiresAtMs > Date.now()) {
      try {
        return await submitSearch(callsign, lastSession, requestContext)
      } catch (error) {
        // JARL may have invalidated the session, so the search is repeated once, unless JARL refused it.
        if (!(error instanceof UpstreamError) || error.isRefusal) throw error
      }
    }
    return submitSearch(callsign, await openSession(requestContext), requestContext)
  }

  return { fetchRecord }
}
