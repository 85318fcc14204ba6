/**
 * Flattens the `pages` of `selectQsoPage` into list items: `{ type: 'day', key, date, qsoCount }` before each day's
 * `{ type: 'qso', key, qso }` items. `getDate(timestamp)` gives the date in the displayed time zone.
 */
export function groupRowsByDay(pages, getDate) {
  const items = []
  const dayIndexes = []
  let day = null
  for (const qso of pages.flatMap((page) => page.rows)) {
    const date = getDate(qso.datetimeUtc)
    if (date !== day?.date) {
      day = { type: 'day', key: date, date, qsoCount: 0 }
      dayIndexes.push(items.length)
      items.push(day)
    }
    day.qsoCount += 1
    items.push({ type: 'qso', key: qso.id, qso })
  }
  if (day) day.qsoCount += pages[pages.length - 1].remainingDayCount
  return { items, dayIndexes }
}
