import { convertRecordToLicense, getRecordCallsigns, parseMicPage } from './parseMicPage.js'
import { fetchText, UpstreamError } from './upstreamRequests.js'

// Licences (ST) of amateur stations (OW), with details (DA), as JSON (OF). DC is a code: 2 means 500 records a page.
const SEARCH_PARAMETERS = { ST: '1', OW: 'AT', DA: '1', OF: '2', DC: '2' }
const PAGE_SIZE = 500
const MAX_RECORD_COUNT = 3 * PAGE_SIZE

/** Returns the client of MIC's station search (無線局等情報検索 Web-API). */
export function createMicClient({ url, userAgent }) {
  async function fetchPage(callsign, startIndex, { signal, waitForSlot }) {
    const pageUrl = new URL(url)
    pageUrl.search = new URLSearchParams({ ...SEARCH_PARAMETERS, SC: startIndex, MA: callsign })
    await waitForSlot()
    const { text } = await fetchText(pageUrl, { headers: { 'User-Agent': userAgent }, signal })
    return parseMicPage(text)
  }

  /** Returns the licences of the base `callsign`, or null if MIC publishes none. */
  async function fetchRecord(callsign, requestContext) {
    const { totalCount, records } = await fetchPage(callsign, 1, requestContext)
    if (totalCount > MAX_RECORD_COUNT) {
      throw new UpstreamError(`MIC's totalCount of ${totalCount} exceeds the limit of ${MAX_RECORD_COUNT}`)
    }
    for (let startIndex = PAGE_SIZE + 1; startIndex <= totalCount; startIndex += PAGE_SIZE) {
      const page = await fetchPage(callsign, startIndex, requestContext)
      records.push(...page.records)
    }

    // MIC matches substrings, so a search for JA1RL also returns JA1RLA.
    const exactMatches = records.filter((record) => getRecordCallsigns(record).includes(callsign))
    if (exactMatches.length > 0) return exactMatches.map(convertRecordToLicense)
    if (records.length < totalCount) throw new UpstreamError(`MIC returned ${records.length} of ${totalCount} records`)
    return null
  }

  return { fetchRecord }
}
