import { addMilliseconds } from '../../dates.js'
import { memoizeByText } from '../../memoize.js'
import { normalizeText } from '../../text.js'
import { RowFailure } from '../errors.js'
import { padNumber, parseDate } from './dates.js'

const HOUR_SECONDS = 3600
const DAY_SECONDS = 24 * HOUR_SECONDS
const MAX_TIME_TEXT_LENGTH = 40
const OFFSET_HOURS_BY_ZONE_NAME = new Map(Object.entries({ J: 9, JST: 9, U: 0, UT: 0, UTC: 0, GMT: 0, Z: 0 }))

const OFFSET_PATTERN = /^(?:UTC|GMT)?([+-])([01]?\d)(?::?([0-5]\d))?$/
const DAY_FRACTION_PATTERN = /^0[.,](\d|\d{3,})$/
const DAY_HALF_PATTERN = /午前|午後|[AP]\.?M\.?/
const SEPARATED_TIME_PATTERN = /^(\d{1,2})(?:[:.時H] ?(\d{1,2})分?(?:[:.]?(\d{1,2})秒?(?:[.,]\d+)?)?|時)? *(\D.*)?$/
const COMPACT_TIME_PATTERN = /^(\d{3,6}|\d\d?(?![+-])) ?(\D.*)?$/

/** Returns the offset from UTC in seconds for `JST`, HAMLOG's `J`, `+09:00` and the like, or null. */
function parseZoneOffset(zoneText) {
  const text = OFFSET_HOURS_BY_ZONE_NAME.has(zoneText)
    ? zoneText
    : normalizeText(zoneText).toUpperCase().replace(/[().]/g, '')
  const offsetHours = OFFSET_HOURS_BY_ZONE_NAME.get(text)
  if (offsetHours !== undefined) return offsetHours * HOUR_SECONDS
  const match = OFFSET_PATTERN.exec(text)
  return match && (match[1] === '-' ? -1 : 1) * (Number(match[2]) * HOUR_SECONDS + Number(match[3] ?? 0) * 60)
}

/** `24:00` is accepted as the end of the day. */
function buildTime(hour, minute, second, zoneText) {
  const seconds = hour * HOUR_SECONDS + minute * 60 + second
  if (minute > 59 || second > 59 || seconds > DAY_SECONDS) return null
  const offsetSeconds = zoneText ? parseZoneOffset(zoneText) : null
  return zoneText && offsetSeconds === null ? null : { seconds, offsetSeconds }
}

function parseSeparatedTime(text) {
  const dayHalf = DAY_HALF_PATTERN.exec(text)?.[0]
  const match = SEPARATED_TIME_PATTERN.exec(dayHalf ? text.replace(dayHalf, '').trim() : text)
  // An hour without minutes is a time only as `9 PM` or `9時`.
  if (!match || !(match[2] || dayHalf || text.includes('時'))) return null
  let hour = Number(match[1])
  if (dayHalf && hour <= 12) hour = (hour % 12) + (dayHalf[0] === 'P' || dayHalf === '午後' ? 12 : 0)
  return buildTime(hour, Number(match[2] ?? 0), Number(match[3] ?? 0), match[4])
}

/** Reads `HHMM` or `HHMMSS`, which may have lost leading zeros in a spreadsheet. */
function parseCompactTime(text) {
  const match = COMPACT_TIME_PATTERN.exec(text)
  if (!match) return null
  const digits = Number(match[1]) * (match[1].length > 4 ? 1 : 100)
  return buildTime(Math.floor(digits / 10_000), Math.floor(digits / 100) % 100, digits % 100, match[2])
}

/** Returns `{ seconds, offsetSeconds }` for a time of day, or null. `offsetSeconds` is null if `text` names no zone. */
const parseTime = memoizeByText((text) => {
  if (text.length > MAX_TIME_TEXT_LENGTH) return null
  const timeText = normalizeText(text).toUpperCase()
  if (DAY_FRACTION_PATTERN.test(timeText)) {
    return { seconds: Math.round(Number(`0.${timeText.slice(2)}`) * DAY_SECONDS), offsetSeconds: null }
  }
  return parseCompactTime(timeText) ?? parseSeparatedTime(timeText)
})

/** Returns the ISO timestamp `seconds` after midnight UTC on `date`. Most rows need no `Date`, which is slow. */
function formatTimestamp(date, seconds) {
  if (seconds < 0 || seconds >= DAY_SECONDS) return addMilliseconds(`${date}T00:00:00.000Z`, seconds * 1000)
  const hour = Math.floor(seconds / HOUR_SECONDS)
  return `${date}T${padNumber(hour)}:${padNumber(Math.floor(seconds / 60) % 60)}:${padNumber(seconds % 60)}.000Z`
}

/**
 * Returns the ISO timestamp of a row, or throws a `RowFailure`. The time is `timeText`, or else follows the date in
 * `dateText`, or else is midnight. It is in `timeZone` (see `parseZoneOffset`) unless it names its own zone.
 */
export function readTimestamp(dateText, timeText, { timeZone, dateOrder }) {
  if (!dateText) throw new RowFailure('dateMissing')
  const parsedDate = parseDate(dateText, dateOrder)
  if (!parsedDate) throw new RowFailure('dateInvalid', dateText)

  const time = parseTime(timeText || parsedDate.timeText || '0:00')
  if (!time) throw new RowFailure('timeInvalid', timeText || dateText)
  const offsetSeconds = time.offsetSeconds ?? parseZoneOffset(timeZone)
  if (offsetSeconds === null) throw new RowFailure('timeInvalid', timeZone)
  return formatTimestamp(parsedDate.date, time.seconds - offsetSeconds)
}
