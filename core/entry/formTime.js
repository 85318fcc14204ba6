import { addMilliseconds, buildTimestamp, DAY_MS, HOUR_MS, MINUTE_MS, splitTimestamp } from '../dates.js'
import { parseTypedDate, parseTypedTime } from '../typedDates.js'
import { isBlank, isChanged, setValues } from './qsoForm.js'

// A draft that is resumed within this interval belongs to a contact that is still in progress.
const LIVE_DRAFT_MAX_AGE_MS = 5 * MINUTE_MS
// With a longer gap, the date would advance for `235` (02:35) while `2359` is being typed.
const MAX_MIDNIGHT_GAP_MS = 2 * HOUR_MS

function joinTimestamp({ date, time, second = 0 }, timeZone) {
  if (!date || !time) return null
  const [year, month, day] = date.split('-').map(Number)
  const [hour, minute] = time.split(':').map(Number)
  return buildTimestamp({ year, month, day, hour, minute, second }, timeZone)
}

function getEditedTimestamp({ values, initialValues, editedQso, timeZone }) {
  const date = parseTypedDate(values.date)
  const time = parseTypedTime(values.time)
  if (time !== initialValues.time) return joinTimestamp({ date, time }, timeZone)
  if (date === initialValues.date) return editedQso.datetimeUtc
  return joinTimestamp({ date, time, second: new Date(editedQso.datetimeUtc).getUTCSeconds() }, timeZone)
}

function getNewTimestamp(form, nowMs) {
  const { values, timeZone } = form
  const now = new Date(nowMs).toISOString()
  if (isBlank(form, 'date') && isBlank(form, 'time')) return now

  const clock = splitTimestamp(now, timeZone)
  const date = isBlank(form, 'date') ? clock.date : parseTypedDate(values.date)
  const time = isBlank(form, 'time') ? clock.time : parseTypedTime(values.time)
  const timestamp = joinTimestamp({ date, time }, timeZone)
  // 2358, typed without a date at 00:02, is four minutes ago rather than a day ahead.
  const isBeforeMidnight = isBlank(form, 'date') && Date.parse(timestamp) - nowMs > DAY_MS / 2
  return isBeforeMidnight ? addMilliseconds(timestamp, -DAY_MS) : timestamp
}

/**
 * Returns the form's `datetimeUtc`, or null if its date or time is invalid.
 * In a new contact, an empty date or time is that of `nowMs`. In an edit, an unchanged time keeps its seconds.
 */
export function getFormTimestamp(form, nowMs) {
  return form.editedQso ? getEditedTimestamp(form) : getNewTimestamp(form, nowMs)
}

/** Tests whether the date of a new contact was set by hand, in which case it carries over. */
export function hasTypedDate(form) {
  return !form.editedQso && !isBlank(form, 'date') && form.sources.date !== 'clock'
}

/** Returns the carried date text, or the next day if `timeText` follows the carried time across midnight. */
function getContinuedDate({ initialValues }, timeText) {
  const date = parseTypedDate(initialValues.date)
  const getTimeMs = (text) => Date.parse(joinTimestamp({ date, time: parseTypedTime(text) }, 'UTC'))
  const nextDayTimeMs = getTimeMs(timeText) + DAY_MS
  const isAfterMidnight = nextDayTimeMs - getTimeMs(initialValues.time) <= MAX_MIDNIGHT_GAP_MS
  return isAfterMidnight ? new Date(nextDayTimeMs).toISOString().slice(0, 10) : initialValues.date
}

/** Applies the typed `timeText`. A date that was carried over advances when the time passes midnight. */
export function changeTime(form, timeText) {
  const changedForm = setValues(form, { time: timeText })
  const isDateCarried = hasTypedDate(form) && (!isChanged(form, 'date') || form.sources.date === 'time')
  return isDateCarried ? setValues(changedForm, { date: getContinuedDate(form, timeText) }, 'time') : changedForm
}

/** Fills an empty date and time with the values that they had at `timeMs`. They do not count as typed. */
export function pinFormTime(form, timeMs) {
  const timestamp = getFormTimestamp(form, timeMs) ?? new Date(timeMs).toISOString()
  const { date, time } = splitTimestamp(timestamp, form.timeZone)
  return setValues(form, { ...(isBlank(form, 'date') && { date }), ...(isBlank(form, 'time') && { time }) }, 'clock')
}

/**
 * Returns the form of a stored draft.
 * An old draft keeps the time of its last change instead of following the clock.
 */
export function resumeDraft({ form, changedAtMs }, nowMs) {
  return nowMs - changedAtMs > LIVE_DRAFT_MAX_AGE_MS ? pinFormTime(form, changedAtMs) : form
}
