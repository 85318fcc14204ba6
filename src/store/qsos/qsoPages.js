import { getTimestampRange, normalizeSearchText, splitTimestamp } from '@yamabiko/core'

export const QSO_PAGE_SIZE = 50

// SQLite limits the depth of an expression, and each term adds one level.
const MAX_SEARCH_TERM_COUNT = 100

const ROW_COLUMNS = `
  id, callsign, datetimeUtc, frequencyMhz, band, mode, submode, rstSent, rstRcvd, name, theirQth, country,
  qslSent, qslRcvd,
  EXISTS (
    SELECT 1 FROM blacklistEntries AS entry WHERE entry.deleted = 0 AND entry.callsign = qsos.baseCallsign
  ) AS isBlacklisted`

const SQL_BY_QSL_FILTER = {
  queued: "qslSent = 'queued'",
  sent: "qslSent = 'sent'",
  received: 'qslRcvd = 1',
  awaited: "qslSent = 'sent' AND qslRcvd = 0",
  none: "qslSent = 'no' AND qslRcvd = 0"
}

export const QSL_FILTERS = Object.keys(SQL_BY_QSL_FILTER)

/** Reads `columns` of the contacts that are not deleted. Each of `conditions` is `[sql, ...parameters]`. */
export function selectRows(executor, { columns, indexName, conditions, suffix = '' }) {
  const whereSql = ['deleted = 0', ...conditions.map(([sql]) => sql)].join(' AND ')
  const parameters = conditions.flatMap(([, ...values]) => values)
  return executor.query(`SELECT ${columns} FROM qsos INDEXED BY ${indexName} WHERE ${whereSql} ${suffix}`, parameters)
}

function createCursorCondition(cursor) {
  return ['(datetimeUtc, id) < (?, ?)', cursor.datetimeUtc, cursor.id]
}

/**
 * Returns the page of list rows after `cursor`, newest first. Each of `conditions` is `[sql, ...parameters]`.
 * `remainingDayCount` counts the matches on later pages that share the last row's day in `timeZone`.
 */
export async function selectQsoPage(executor, { indexName, conditions, timeZone, cursor }) {
  const rows = await selectRows(executor, {
    columns: ROW_COLUMNS,
    indexName,
    conditions: cursor ? [createCursorCondition(cursor), ...conditions] : conditions,
    suffix: `ORDER BY datetimeUtc DESC, id DESC LIMIT ${QSO_PAGE_SIZE}`
  })
  if (rows.length < QSO_PAGE_SIZE) return { rows, nextCursor: null, remainingDayCount: 0 }

  const { datetimeUtc, id } = rows[rows.length - 1]
  const nextCursor = { datetimeUtc, id }
  const { start } = getTimestampRange({ fromDate: splitTimestamp(datetimeUtc, timeZone).date }, timeZone)
  const [{ remainingDayCount }] = await selectRows(executor, {
    columns: 'count(*) AS remainingDayCount',
    indexName,
    conditions: [createCursorCondition(nextCursor), ['datetimeUtc >= ?', start], ...conditions]
  })
  return { rows, nextCursor, remainingDayCount }
}

/** Returns a page of the log. Every word of `searchText` must occur. Only `timeZone` is required in `filter`. */
export function listQsos(executor, filter, cursor) {
  const { searchText = '', qslFilter, baseCallsign, timeZone } = filter
  const { start, end } = getTimestampRange(filter, timeZone)
  const searchTerms = normalizeSearchText(searchText).split(/\s+/, MAX_SEARCH_TERM_COUNT).filter(Boolean)
  const conditions = [
    baseCallsign && ['baseCallsign = ?', baseCallsign],
    start && ['datetimeUtc >= ?', start],
    end && ['datetimeUtc < ?', end],
    qslFilter && [SQL_BY_QSL_FILTER[qslFilter]],
    ...searchTerms.map((term) => ['instr(searchText, ?) > 0', term])
  ].filter(Boolean)
  const indexName = baseCallsign ? 'qsosByStation' : 'qsosByTime'
  return selectQsoPage(executor, { indexName, conditions, timeZone, cursor })
}
