import { addMilliseconds, DAY_MS } from '../../dates.js'
import { memoizeByText } from '../../memoize.js'
import { normalizeText } from '../../text.js'

export const DATE_ORDERS = ['YMD', 'DMY', 'MDY']

const MIN_YEAR = 1900
const MAX_YEAR = 2999
const MAX_DATE_TEXT_LENGTH = 60
const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec']
const ERA_BASE_YEARS = { S: 1925, 昭: 1925, H: 1988, 平: 1988, R: 2018, 令: 2018 }
const SPREADSHEET_EPOCH = '1899-12-30T00:00:00.000Z'

const NUMERIC_PATTERN = /^(\d{1,4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,4})(?![\d:])日?/
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)/
const ERA_PATTERN = /^([SHR昭平令])[和成]?[. ]?(\d{1,2}|元)[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})日?/i
const DAY_FIRST_NAME_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3})[a-z]*[-/., ]*(\d{4}|\d\d)(?![\d:])/i
const MONTH_FIRST_NAME_PATTERN = /^([a-z]{3})[a-z]*[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)(?![\d:])/i
const YEAR_FIRST_NAME_PATTERN = /^(\d{4})[-/. ]([a-z]{3})[a-z]*[-/. ](\d{1,2})/i
const SERIAL_NUMBER_PATTERN = /^(\d{5})(?:[.,](\d+))?$/

const LEADING_WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i

// An optional weekday, then the separator before the time.
const TIME_SEPARATOR_PATTERN = /^(?: ?\([^)\d]{1,3}\)| ?.曜日)?(?:T|[\s,_]*)/

export function padNumber(number) {
  return number < 10 ? `0${number}` : `${number}`
}

/** Returns `YYYY-MM-DD`, or null if no such day exists. */
function formatDate(year, month, day) {
  if (!(year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12 && day >= 1)) return null
  if (day > 28 && day > new Date(Date.UTC(year, month, 0)).getUTCDate()) return null
  return `${year}-${padNumber(month)}-${padNumber(day)}`
}

/** A two-digit year is in this century unless that puts it after next year. */
function expandYear(yearText) {
  if (yearText.length !== 2) return Number(yearText)
  const year = 2000 + Number(yearText)
  return year > new Date().getUTCFullYear() + 1 ? year - 100 : year
}

function buildDate(yearText, month, day) {
  return formatDate(expandYear(yearText), Number(month), Number(day))
}

function getMonthNumber(monthName) {
  return MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1
}

function buildNumericDate([, first, second, third], dateOrder) {
  if (first.length === 4 || dateOrder === 'YMD') return buildDate(first, second, third)
  return dateOrder === 'DMY' ? buildDate(third, second, first) : buildDate(third, first, second)
}

function buildEraDate([, era, eraYear, month, day]) {
  const year = ERA_BASE_YEARS[era.toUpperCase()] + (eraYear === '元' ? 1 : Number(eraYear))
  return formatDate(year, Number(month), Number(day))
}

const DATE_SYNTAXES = [
  [NUMERIC_PATTERN, (match, dateOrder) => buildNumericDate(match, match[0].includes('年') ? 'YMD' : dateOrder)],
  [COMPACT_PATTERN, ([, year, month, day]) => buildDate(year, month, day)],
  [ERA_PATTERN, buildEraDate],
  [DAY_FIRST_NAME_PATTERN, ([, day, monthName, year]) => buildDate(year, getMonthNumber(monthName), day)],
  [MONTH_FIRST_NAME_PATTERN, ([, monthName, day, year]) => buildDate(year, getMonthNumber(monthName), day)],
  [YEAR_FIRST_NAME_PATTERN, ([, year, monthName, day]) => buildDate(year, getMonthNumber(monthName), day)]
].map(([pattern, buildMatchedDate]) => ({ pattern, buildMatchedDate }))

function parseSerialNumber(text) {
  const match = SERIAL_NUMBER_PATTERN.exec(text)
  if (!match) return null
  const date = addMilliseconds(SPREADSHEET_EPOCH, Number(match[1]) * DAY_MS).slice(0, 10)
  return { date, timeText: match[2] ? `0.${match[2].padEnd(3, '0')}` : '' }
}

function matchDate(text, dateOrder) {
  if (text.length > MAX_DATE_TEXT_LENGTH) return null
  const dateText = normalizeText(text).replace(LEADING_WEEKDAY_PATTERN, '')
  for (const { pattern, buildMatchedDate } of DATE_SYNTAXES) {
    const match = pattern.exec(dateText)
    if (!match) continue
    const date = buildMatchedDate(match, dateOrder)
    const remainingText = dateText.slice(match[0].length)
    return date && { date, timeText: remainingText && remainingText.replace(TIME_SEPARATOR_PATTERN, '') }
  }
  return parseSerialNumber(dateText)
}

const DATE_PARSERS = new Map(
  DATE_ORDERS.map((dateOrder) => [dateOrder, memoizeByText((text) => matchDate(text, dateOrder))])
)

/**
 * Reads the date at the start of `text`. Returns `{ date: 'YYYY-MM-DD', timeText }` with the rest of the text, or null.
 * `dateOrder` applies only to numeric dates that do not start with a four-digit year.
 */
export function parseDate(text, dateOrder = 'YMD') {
  return DATE_PARSERS.get(dateOrder)(text)
}

/** Returns `YYYY-MM-DD` if every order that can read `text` gives the same date, and otherwise null. */
export function parseUnambiguousDate(text) {
  const dates = new Set(DATE_ORDERS.map((dateOrder) => parseDate(text, dateOrder)?.date).filter(Boolean))
  return dates.size === 1 ? [...dates][0] : null
}

/** Tests whether `text` is a date in any order. A spreadsheet's serial number is not evidence of a date. */
export function isDateText(text) {
  return !SERIAL_NUMBER_PATTERN.test(text.trim()) && DATE_ORDERS.some((dateOrder) => parseDate(text, dateOrder))
}
