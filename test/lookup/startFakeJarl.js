import { randomBytes, randomUUID } from 'node:crypto'

import { createHtmlResponse, RESPONSES_BY_FAULT, startFakeServer } from './startFakeServer.js'

const SEARCH_PATH = '/Page/Search/MemberSearch.aspx'
const VIEW_STATE_GENERATOR = 'C2EE9ABB'

/** Returns the result table for `rows` of `{ callsign, resultText }`. */
export function formatJarlResults(rows, listViewId = 'ListView1') {
  const rowsHtml = rows.map(
    ({ callsign, resultText }, index) => `
      <tr>
        <td><span id="${listViewId}_lblCallSign_${index}">${callsign}</span></td>
        <td><span id="${listViewId}_lblResult_${index}">${resultText}</span></td>
      </tr>`
  )
  return `<table>${rowsHtml.join('')}</table>`
}

function formatForm(hiddenFields, resultsHtml) {
  const inputs = Object.entries(hiddenFields).map(
    ([name, value]) => `<input type="hidden" name="${name}" id="${name}" value="${value}" />`
  )
  return `
    <form method="post" action="./MemberSearch.aspx?Language=Jp" id="form1">
      ${inputs.join('\n')}
      <input type="hidden" name="hdnMemberType" id="hdnMemberType" />
      <input name="txtCallSign" type="text" id="txtCallSign" />
      <input type="submit" name="btnSearch" value="検\u3000索" id="btnSearch" />
      ${resultsHtml}
      <p>○ Yes：転送できます ○ No：転送できません ×：会員ではないか、公開を希望していません</p>
    </form>`
}

/**
 * Starts a server that behaves as JARL's ASP.NET member search for `stations`. A POST needs the cookie and the hidden
 * fields of an earlier response. `expireSessions()` invalidates all of those.
 */
export async function startFakeJarl(stations) {
  const sessionsByViewState = new Map()

  function createPageResponse(cookie, resultsHtml, headers) {
    const hiddenFields = {
      __VIEWSTATE: `/wEP+${randomBytes(32).toString('base64')}`,
      __VIEWSTATEGENERATOR: VIEW_STATE_GENERATOR,
      __EVENTVALIDATION: `/wEd+${randomBytes(16).toString('base64')}`
    }
    sessionsByViewState.set(hiddenFields.__VIEWSTATE, { cookie, hiddenFields })
    return createHtmlResponse(200, formatForm(hiddenFields, resultsHtml), headers)
  }

  function isValidPostback(fields, cookie) {
    const session = sessionsByViewState.get(fields.__VIEWSTATE)
    if (!session || session.cookie !== cookie) return false
    return Object.entries(session.hiddenFields).every(([name, value]) => fields[name] === value)
  }

  function createSearchResponse({ headers, body }) {
    const isForm = headers['content-type']?.startsWith('application/x-www-form-urlencoded')
    const fields = Object.fromEntries(new URLSearchParams(body))
    if (!isForm || !isValidPostback(fields, headers.cookie)) return RESPONSES_BY_FAULT.serverError
    if (fields.btnSearch !== '検\u3000索') return createPageResponse(headers.cookie, '')

    const matches = fields.txtCallSign
      .split(' ')
      .map((callsign) => stations.find((station) => station.callsign === callsign) ?? { callsign, jarlResult: '×' })
    const fault = matches.find((station) => station.jarlFault)?.jarlFault
    if (fault) return RESPONSES_BY_FAULT[fault]
    const rows = matches.map(({ callsign, jarlResult }) => ({ callsign, resultText: jarlResult }))
    const listViewId = fields.hdnMemberType === 'Jp' ? 'ListView1' : 'ListView2'
    return createPageResponse(headers.cookie, formatJarlResults(rows, listViewId))
  }

  const server = await startFakeServer(`${SEARCH_PATH}?Language=Jp`, (request) => {
    if (request.url.pathname !== SEARCH_PATH) return createHtmlResponse(404, '<h1>Not Found</h1>')
    if (request.method === 'POST') return createSearchResponse(request)
    const cookie = `ASP.NET_SessionId=${randomUUID()}`
    return createPageResponse(cookie, '', { 'Set-Cookie': `${cookie}; path=/; HttpOnly; SameSite=Lax` })
  })
  return { ...server, expireSessions: () => sessionsByViewState.clear() }
}
