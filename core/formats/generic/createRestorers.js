// Each function reads all `texts` of a column to settle what one cell leaves open, and returns a function that
// rewrites a cell of that column in an unambiguous notation.
import { isDateText } from '../values/dates.js'
import { restoreInteger } from '../values/numbers.js'

const DAY_MINUTES = 24 * 60
const MAX_CONTACT_MINUTES = 120

const TIME_RANGE_PATTERN = /(?<=^|\s)(\d\d?:?\d\d)( ?)[-~〜～]\2(\d\d?:?\d\d)(?![\d:])/
const EPOCH_DATE_PATTERN = /^((1899|190[04])[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.](1899|190[04]))[ T]/
// `9.3` was typed as `9.30`.
const DECIMAL_TIME_PATTERN = /^[1-9]\d?[.,]\d\d?$/
const WAVELENGTH_PATTERN = /^(160|80|40|30|20|17|15|12|6|2)m?$/i
const MHZ_LABEL_PATTERN = /^(3\.5|7|14|18|21|24|28|50|144|430)m?$/i

function countMatches(texts, pattern) {
  return texts.filter((text) => pattern.test(text)).length
}

function getMinuteOfDay(timeText) {
  const digits = Number(timeText.replace(':', ''))
  return Math.floor(digits / 100) * 60 + (digits % 100)
}

/** Tests for a start and an end, as in `9:03-9:10`. */
export function isTimeRange(text) {
  return TIME_RANGE_PATTERN.test(text)
}

/** Removes the day zero that a spreadsheet or database puts before a time without a date. */
export function removeEpochDate(text) {
  return text.replace(EPOCH_DATE_PATTERN, '')
}

/** The second time of `09:50-10:00` is an end if it mostly comes soon after the first, and otherwise a UTC offset. */
function createEndTimeRemover(texts) {
  const durations = texts
    .map((text) => TIME_RANGE_PATTERN.exec(text))
    .filter(Boolean)
    .map(([, start, , end]) => (getMinuteOfDay(end) - getMinuteOfDay(start) + DAY_MINUTES) % DAY_MINUTES)
  const hasEndTimes = durations.filter((minutes) => minutes <= MAX_CONTACT_MINUTES).length > durations.length / 2
  return (text) => (hasEndTimes ? text.replace(TIME_RANGE_PATTERN, '$1') : text)
}

function separateDateDigits(text) {
  return text.padStart(6, '0').replace(/(..)(..)(..)/, '$1/$2/$3')
}

/** Among dates such as `991231`, `30105` has lost a zero and is not a spreadsheet's serial number. */
export function createDateRestorer(texts) {
  const removeEndTime = createEndTimeRemover(texts)
  const hasSixDigits = texts.some((text) => /^\d{6}$/.test(text) && isDateText(separateDateDigits(text)))
  return (cellText) => {
    const text = removeEndTime(restoreInteger(cellText))
    return hasSixDigits && /^\d{3,6}$/.test(text) ? separateDateDigits(text) : text
  }
}

/** Restores the zeros that a spreadsheet drops from times that it takes for numbers. */
export function createTimeRestorer(texts) {
  const removeEndTime = createEndTimeRemover(texts)
  const isUsual = (pattern) => countMatches(texts, pattern) > texts.length / 2
  const hasSeconds = isUsual(/^[1-9]\d{4,5}$/) && !texts.some((text) => /^0\d/.test(text))
  const hasDayFractions = texts.some((text) => /^0[.,]\d{3}/.test(text))
  const hasDecimalTimes = isUsual(DECIMAL_TIME_PATTERN)

  return (cellText) => {
    // `903.0` is a number that was once 0903, while `9.00` is nine o'clock.
    const text = removeEndTime(removeEpochDate(cellText.indexOf('.') > 2 ? restoreInteger(cellText) : cellText))
    if (hasSeconds && /^\d+$/.test(text)) return text.padStart(6, '0')
    if (hasDayFractions && /^0[.,]\d\d$/.test(text)) return `${text}0`
    const match = (hasDecimalTimes || DECIMAL_TIME_PATTERN.test(text)) && /^(\d\d?)(?:[.,](\d\d?))?$/.exec(text)
    return match ? `${match[1]}:${(match[2] ?? '').padEnd(2, '0')}` : text
  }
}

/** `10` and `10M` are 10 m beside wavelengths, and 10 MHz beside Japanese band labels. */
export function createBandRestorer(texts) {
  const distinctTexts = [...new Set(texts)]
  const textsWithUnit = distinctTexts.filter((text) => /m$/i.test(text))
  const isNumberInMetres =
    countMatches(distinctTexts, WAVELENGTH_PATTERN) > countMatches(distinctTexts, MHZ_LABEL_PATTERN)
  const isUnitMhz = countMatches(textsWithUnit, MHZ_LABEL_PATTERN) > countMatches(textsWithUnit, WAVELENGTH_PATTERN)

  return (text) => {
    if (isUnitMhz && /^10m$/i.test(text)) return '10'
    if (!isNumberInMetres || !/^(160|80|70|60|40|30|20|17|15|12|10|6|2)$/.test(text)) return text
    return text === '70' ? '70cm' : `${text}m`
  }
}
