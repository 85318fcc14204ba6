import { normalizeCallsign, normalizeText } from '@yamabiko/core'
import { load as loadHtml } from 'cheerio/slim'

import { UpstreamError } from './upstreamRequests.js'

// `○ Yes`, `○ No`, `○ Yes via JA1ABC`, and for a member abroad `○ YES **/JA1XYZ/** via JA1ABC`.
// The circle means "member". Yes or No says whether the bureau forwards cards.
const MEMBER_PATTERN = /^○ ?(?<forwarding>YES|NO)(?: \S*\/\S*)?(?: VIA (?<forwardingCallsign>[A-Z\d/]+))?$/
const NOT_LISTED_TEXT = '×'

/** Returns the hidden inputs of JARL's search page, which ASP.NET requires in the next POST. */
export function parseHiddenFields(html) {
  const inputs = loadHtml(html)('input[type="hidden"][name]').toArray()
  const fields = Object.fromEntries(inputs.map(({ attribs }) => [attribs.name, attribs.value ?? '']))
  if (!fields.__VIEWSTATE) throw new UpstreamError('The JARL page has no __VIEWSTATE input')
  return fields
}

function findResultText(html, callsign) {
  const $ = loadHtml(html)
  // The Japanese page uses ListView1 and the English page ListView2.
  const callsignSpan = $('[id^="ListView1_lblCallSign_"], [id^="ListView2_lblCallSign_"]')
    .toArray()
    .find((span) => normalizeCallsign($(span).text()) === callsign)
  if (!callsignSpan) throw new UpstreamError('The JARL page has no result row for the requested callsign')
  return $(`#${callsignSpan.attribs.id.replace('lblCallSign', 'lblResult')}`).text()
}

/** Returns `{ bureauForwarding, forwardingCallsign }` for a member, or null if JARL does not list `callsign`. */
export function parseMembership(html, callsign) {
  const resultText = normalizeText(findResultText(html, callsign)).replace(/\s+/g, ' ').toUpperCase()
  if (resultText === NOT_LISTED_TEXT) return null
  const match = resultText.match(MEMBER_PATTERN)
  if (!match) throw new UpstreamError(`The JARL result text "${resultText}" is not recognized`)
  const { forwarding, forwardingCallsign = null } = match.groups
  return { bureauForwarding: forwarding === 'YES', forwardingCallsign }
}
