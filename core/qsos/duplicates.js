import { MINUTE_MS } from '../dates.js'

export const DUPLICATE_WINDOW_MS = 2 * MINUTE_MS

/** Tests two contacts for the same callsign, the same band and times at most 120 s apart. */
export function isDuplicate(qso, otherQso) {
  return (
    qso.callsign === otherQso.callsign &&
    qso.band === otherQso.band &&
    Math.abs(Date.parse(qso.datetimeUtc) - Date.parse(otherQso.datetimeUtc)) <= DUPLICATE_WINDOW_MS
  )
}
