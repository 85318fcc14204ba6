import { buildTimestamp } from './dates.js'
import { normalizeText } from './text.js'

/** Returns `YYYY-MM-DD` for a year-first date such as `2027-01-09`, `2027/1/9` or `20270109`, or null. */
export function parseTypedDate(text) {
  const dateText = normalizeText(text)
  const match = /^(\d{4})\D?(\d{2})\D?(\d{2})$/.exec(dateText) ?? /^(\d{4})\D(\d{1,2})\D(\d{1,2})日?$/.exec(dateText)
  if (!match) return null
  const [year, month, day] = match.slice(1).map(Number)
  return buildTimestamp({ year, month, day }, 'UTC')?.slice(0, 10) ?? null
}

/** Returns `HH:mm` for a time such as `0932`, `932` or `9:32`, or null. */
export function parseTypedTime(text) {
  const timeText = normalizeText(text)
  const match = /^(\d{1,2})(\d{2})$/.exec(timeText) ?? /^(\d{1,2})[:.](\d{1,2})$/.exec(timeText)
  if (!match) return null
  const [, hour, minute] = match
  return Number(hour) < 24 && Number(minute) < 60 ? `${hour.padStart(2, '0')}:${minute.padStart(2, '0')}` : null
}

/**
 * Reads the typed `fromDate` and `toDate` of a range; either may be blank.
 * Returns `{ range, errorCodes }`. `range` is `{ fromDate, toDate }`, or null if `errorCodes` names a fault.
 */
export function parseTypedDateRange(texts) {
  const range = {}
  const errorCodes = {}
  for (const fieldName of ['fromDate', 'toDate']) {
    range[fieldName] = parseTypedDate(texts[fieldName])
    if (!range[fieldName] && texts[fieldName].trim() !== '') errorCodes[fieldName] = 'date'
  }
  if (range.fromDate && range.toDate && range.toDate < range.fromDate) errorCodes.toDate = 'dateOrder'
  return { range: Object.keys(errorCodes).length === 0 ? range : null, errorCodes }
}
