import { getBandLabel, getCountryLabel, splitTimestamp } from '@yamabiko/core'

// British English writes the day before the month, as logbooks do.
const LOCALE_BY_LANGUAGE = { en: 'en-GB', ja: 'ja-JP' }

const OPTIONS_BY_DATE_STYLE = {
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  fullWeekday: { year: 'numeric', month: 'short', day: 'numeric', weekday: 'short' },
  shortWeekday: { month: 'short', day: 'numeric', weekday: 'short' }
}

/**
 * Returns the display formats for `language` (`en`, `ja`) and the displayed `timeZone` (`UTC`, `JST`).
 * A `date` parameter is `YYYY-MM-DD`, and a `timestamp` parameter is an ISO timestamp.
 */
export function createFormatters({ language, timeZone }) {
  const locale = LOCALE_BY_LANGUAGE[language]
  const numberFormat = new Intl.NumberFormat(locale)
  const dateFormatsByStyle = {}

  function formatDateInStyle(date, dateStyle) {
    dateFormatsByStyle[dateStyle] ??= new Intl.DateTimeFormat(locale, {
      ...OPTIONS_BY_DATE_STYLE[dateStyle],
      timeZone: 'UTC'
    })
    return dateFormatsByStyle[dateStyle].format(new Date(`${date}T00:00:00Z`)).replace(',', '')
  }

  const getDate = (timestamp) => splitTimestamp(timestamp, timeZone).date
  const getToday = () => getDate(new Date().toISOString())
  const isCurrentYear = (date) => date.slice(0, 4) === getToday().slice(0, 4)
  const formatDate = (date) => formatDateInStyle(date, 'full')
  const formatTime = (timestamp) => splitTimestamp(timestamp, timeZone).time

  return {
    language,
    timeZone,
    getDate,
    getToday,
    /** `9 Jan 2027` */
    formatDate,
    /** `9 Jan`, with the year unless it is the current one */
    formatShortDate: (date) => formatDateInStyle(date, isCurrentYear(date) ? 'short' : 'full'),
    /** `Sat 9 Jan`, with the year unless it is the current one */
    formatWeekdayDate: (date) => formatDateInStyle(date, isCurrentYear(date) ? 'shortWeekday' : 'fullWeekday'),
    /** `04:15` */
    formatTime,
    /** `9 Jan 2027 04:15 UTC` */
    formatDateTime: (timestamp) => `${formatDate(getDate(timestamp))} ${formatTime(timestamp)} ${timeZone}`,
    formatNumber: (number) => numberFormat.format(number),
    formatBand: (bandName) => getBandLabel(bandName, language),
    formatCountry: (countryName) => getCountryLabel(countryName, language)
  }
}

/** Joins the non-empty `parts` of a summary line. */
export function joinSummary(parts) {
  return parts.filter(Boolean).join(' · ')
}
