export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

// Japan has no daylight saving time, so both zones are fixed offsets.
const OFFSET_MS_BY_TIME_ZONE = { UTC: 0, JST: 9 * HOUR_MS }

export const TIME_ZONES = Object.keys(OFFSET_MS_BY_TIME_ZONE)

/** Returns the ISO timestamp that lies `offsetMs` after the ISO `timestamp`. */
export function addMilliseconds(timestamp, offsetMs) {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString()
}

/** Returns `{ date: 'YYYY-MM-DD', time: 'HH:mm' }` for the ISO `timestamp` in `timeZone` (`UTC` or `JST`). */
export function splitTimestamp(timestamp, timeZone) {
  const shifted = timeZone === 'UTC' ? timestamp : addMilliseconds(timestamp, OFFSET_MS_BY_TIME_ZONE[timeZone])
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) }
}

/** Returns the ISO timestamp of numeric calendar fields in `timeZone`, or null if no such date or time exists. */
export function buildTimestamp({ year, month, day, hour = 0, minute = 0, second = 0 }, timeZone) {
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second))
  const isValidDate = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day
  if (!isValidDate || year > 9999 || minute > 59 || second > 59) return null
  return new Date(date.getTime() - OFFSET_MS_BY_TIME_ZONE[timeZone]).toISOString()
}

/**
 * Converts the inclusive `YYYY-MM-DD` dates `fromDate` and `toDate` in `timeZone` to ISO timestamps.
 * `start` is inclusive and `end` is exclusive. An absent date gives null.
 */
export function getTimestampRange({ fromDate, toDate }, timeZone) {
  const offsetMs = OFFSET_MS_BY_TIME_ZONE[timeZone]
  return {
    start: fromDate ? addMilliseconds(`${fromDate}T00:00:00.000Z`, -offsetMs) : null,
    end: toDate ? addMilliseconds(`${toDate}T00:00:00.000Z`, DAY_MS - offsetMs) : null
  }
}

/** Returns the device's local date as `YYYY-MM-DD`. */
export function getLocalDate(now = new Date()) {
  return new Date(now.getTime() - now.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10)
}
