import { getBaseCallsign, isPortableCallsign } from '@yamabiko/core'

import { getStationHistory } from './stationHistory.js'

export const MIN_FRAGMENT_LENGTH = 2
export const MAX_SUGGESTION_COUNT = 5

// Above this many matches, reading the stations from the newest finds enough of them sooner than sorting the matches.
export const MAX_SORTED_MATCH_COUNT = 1000

// Each takes the fragment as ?1. `~` sorts after every character of a callsign, and `0` directly after `/`.
const CONTAINS_FRAGMENT = "suffix >= ?1 AND suffix < ?1 || '~'"
const ENDS_WITH_FRAGMENT = "suffix >= ?1 AND suffix < ?1 || '0'"

function selectBySuffix(executor, suffixCondition, fragment) {
  return executor.query(
    `SELECT callsign, baseCallsign FROM stations
    WHERE callsign IN (SELECT callsign FROM stationSuffixes WHERE ${suffixCondition})
    ORDER BY callsign = ?1 DESC, baseCallsign = ?1 DESC, lastDatetimeUtc DESC LIMIT ${MAX_SUGGESTION_COUNT}`,
    [fragment]
  )
}

async function selectContaining(executor, fragment) {
  const excessMatches = await executor.query(
    `SELECT 1 FROM stationSuffixes WHERE ${CONTAINS_FRAGMENT} LIMIT 1 OFFSET ${MAX_SORTED_MATCH_COUNT}`,
    [fragment]
  )
  if (excessMatches.length === 0) return selectBySuffix(executor, CONTAINS_FRAGMENT, fragment)
  return executor.query(
    `SELECT callsign, baseCallsign FROM stations INDEXED BY stationsByTime
    WHERE instr(callsign, ?) > 0 ORDER BY lastDatetimeUtc DESC LIMIT ${MAX_SUGGESTION_COUNT}`,
    [fragment]
  )
}

/** Returns the matching callsigns. A portable designator in `text`, as in `ABC/1`, is kept in each of them. */
async function findCallsigns(executor, text) {
  const baseText = getBaseCallsign(text)
  const fragment = baseText.length >= MIN_FRAGMENT_LENGTH ? baseText : text
  const stations = [
    ...(await selectBySuffix(executor, ENDS_WITH_FRAGMENT, fragment)),
    ...(await selectContaining(executor, fragment))
  ]
  const callsigns = stations.map(({ callsign, baseCallsign }) =>
    callsign.includes(text) ? callsign : text.replace(fragment, baseCallsign)
  )
  return [...new Set(callsigns)].filter((callsign) => callsign.includes(text)).slice(0, MAX_SUGGESTION_COUNT)
}

/** Returns the station's latest name, and its latest location unless `callsign` is portable. */
async function getStationDetails(executor, callsign) {
  const selectLatest = (columns, condition) => `
    SELECT ${columns} FROM qsos INDEXED BY qsosByStation
    WHERE deleted = 0 AND baseCallsign = ?1 AND ${condition} ORDER BY datetimeUtc DESC LIMIT 1`
  const [details] = await executor.query(
    `SELECT name, theirQth, theirAreaCode FROM (SELECT 1)
    LEFT JOIN (${selectLatest('name', 'name IS NOT NULL')})
    LEFT JOIN (${selectLatest('theirQth, theirAreaCode', 'callsign = ?2 AND coalesce(theirQth, theirAreaCode) NOT NULL')})`,
    [getBaseCallsign(callsign), isPortableCallsign(callsign) ? null : callsign]
  )
  return details
}

/**
 * Returns the logged stations whose callsigns contain the normalized `text`, each with its details and `history`.
 * An exact match is first, then callsigns that end with `text`, then the rest; the most recent first within each.
 * `historyOptions` are those of `getStationHistory`.
 */
export async function suggestStations(executor, { text, ...historyOptions }) {
  const suggestions = []
  for (const callsign of await findCallsigns(executor, text)) {
    const details = await getStationDetails(executor, callsign)
    const history = await getStationHistory(executor, { ...historyOptions, callsign })
    suggestions.push({ callsign, ...details, history })
  }
  return suggestions
}
