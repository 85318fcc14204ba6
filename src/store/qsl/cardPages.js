import { getBureauSortKey, getQslManager, normalizeCallsign } from '@yamabiko/core'

export const CARD_PAGE_SIZE = 50

// `source` is the FROM and WHERE of a segment's cards, and `groupKey` is the SQL of the value that heads a group.
const SQL_BY_SEGMENT = {
  queued: { source: "qsos INDEXED BY queuedCards WHERE deleted = 0 AND qslSent = 'queued'", groupKey: 'qslRoute' },
  sent: {
    source: "qsos INDEXED BY sentCards WHERE deleted = 0 AND qslSent = 'sent'",
    groupKey: "ifnull(qslSentDate, '')"
  },
  received: {
    source: 'qsos INDEXED BY receivedCards WHERE deleted = 0 AND qslRcvd = 1',
    groupKey: "ifnull(qslRcvdDate, '')"
  }
}

export const CARD_SEGMENTS = Object.keys(SQL_BY_SEGMENT)

// The initial cursors sort before and after every stored value.
const LOWEST_CURSOR = { groupKey: '', sortKey: '', datetimeUtc: '', id: '' }
const HIGHEST_CURSOR = { groupKey: '~', datetimeUtc: '~', id: '~' }

// Behind the modes DV and other, the submode is the real mode.
const CARD_COLUMNS = `
  qsos.callsign, band, mode, submode, rstSent, remarks, sourceFields, qslRoute, qslSent, qslRcvd,
  qslSent = 'queued' AND EXISTS (
    SELECT 1 FROM qsos AS other INDEXED BY sentCardsByStation
    WHERE other.deleted = 0 AND other.qslSent = 'sent'
      AND other.baseCallsign = qsos.baseCallsign AND other.band = qsos.band AND other.mode = qsos.mode
      AND (qsos.mode NOT IN ('DV', 'other') OR other.submode IS qsos.submode)
  ) AS wasSentBefore,
  qslSent = 'queued' AND qslRoute = 'bureau' AND EXISTS (
    SELECT 1 FROM lookupResults AS lookup WHERE lookup.callsign = qsos.baseCallsign AND lookup.bureauMayNotForward
  ) AS bureauMayNotForward`

function decodeCard({ remarks, sourceFields, ...card }) {
  return { ...card, manager: getQslManager({ remarks, sourceFields: JSON.parse(sourceFields) }) }
}

/** Takes one page of `keySql`, which selects `id` and the columns of `orderSql`, and adds the card columns to it. */
async function selectCardPage(executor, { keySql, orderSql, parameters }) {
  const storedRows = await executor.query(
    `SELECT * FROM (
      SELECT page.*, ${CARD_COLUMNS}
      FROM (${keySql} ORDER BY ${orderSql} LIMIT ${CARD_PAGE_SIZE}) AS page CROSS JOIN qsos USING (id)
    ) ORDER BY ${orderSql}`,
    parameters
  )
  const rows = storedRows.map(decodeCard)
  if (rows.length < CARD_PAGE_SIZE) return { rows, nextCursor: null }
  const { groupKey, sortKey, datetimeUtc, id } = rows[rows.length - 1]
  return { rows, nextCursor: { groupKey, sortKey, datetimeUtc, id } }
}

/** Returns `[storedKey, sortKey, forwardingCallsign]` for each station whose bureau cards go to another callsign. */
async function listForwardings(executor) {
  const lookups = await executor.query(
    'SELECT callsign, forwardingCallsign FROM lookupResults WHERE forwardingCallsign IS NOT NULL'
  )
  return lookups.map(({ callsign, forwardingCallsign }) => [
    getBureauSortKey({ callsign }),
    getBureauSortKey({ callsign: forwardingCallsign }),
    forwardingCallsign
  ])
}

/** A stored `bureauSortKey` does not reflect lookups, so forwarded cards are merged in under their new key. */
async function selectQueuedPage(executor, { groupKey, sortKey, datetimeUtc, id }) {
  const { source } = SQL_BY_SEGMENT.queued
  return selectCardPage(executor, {
    keySql: `
      WITH forwardings (storedKey, sortKey, forwardingCallsign) AS (
        SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?1)
      )
      SELECT qslRoute AS groupKey, bureauSortKey AS sortKey, datetimeUtc, id, NULL AS forwardingCallsign
      FROM ${source}
        AND NOT (qslRoute = 'bureau' AND bureauSortKey IN (SELECT storedKey FROM forwardings))
        AND (qslRoute, bureauSortKey, datetimeUtc, id) > (?2, ?3, ?4, ?5)
      UNION ALL
      SELECT qslRoute, sortKey, datetimeUtc, id, forwardingCallsign
      FROM forwardings CROSS JOIN ${source}
        AND qslRoute = 'bureau' AND bureauSortKey = storedKey
        AND (qslRoute, sortKey, datetimeUtc, id) > (?2, ?3, ?4, ?5)`,
    orderSql: 'groupKey, sortKey, datetimeUtc, id',
    parameters: [JSON.stringify(await listForwardings(executor)), groupKey, sortKey, datetimeUtc, id]
  })
}

function selectMarkedPage(executor, segment, cursor) {
  const { source, groupKey } = SQL_BY_SEGMENT[segment]
  return selectCardPage(executor, {
    // SQLite does not seek an expression index by a row value, so the date is also compared alone.
    keySql: `
      SELECT ${groupKey} AS groupKey, datetimeUtc, id FROM ${source}
        AND ${groupKey} <= ?1 AND (${groupKey}, datetimeUtc, id) < (?1, ?2, ?3)`,
    orderSql: 'groupKey DESC, datetimeUtc DESC, id DESC',
    parameters: [cursor.groupKey, cursor.datetimeUtc, cursor.id]
  })
}

async function countCardsByGroup(executor, segment, groupKeys) {
  const { source, groupKey } = SQL_BY_SEGMENT[segment]
  const rows = await executor.query(
    `SELECT value AS groupKey, (SELECT count(*) FROM ${source} AND ${groupKey} = value) AS cardCount FROM json_each(?)`,
    [JSON.stringify(groupKeys)]
  )
  return Object.fromEntries(rows.map((row) => [row.groupKey, row.cardCount]))
}

/**
 * Returns the page of `segment` after `cursor`. Queued cards are grouped by route and in packing order; the others
 * are grouped by the date of their mark, newest first. `cardCountByGroup` covers the groups that start on this page.
 */
export async function listCards(executor, segment, cursor) {
  const page = await (segment === 'queued'
    ? selectQueuedPage(executor, cursor ?? LOWEST_CURSOR)
    : selectMarkedPage(executor, segment, cursor ?? HIGHEST_CURSOR))
  const groupKeys = new Set(page.rows.map((row) => row.groupKey))
  groupKeys.delete(cursor?.groupKey)
  return { ...page, cardCountByGroup: await countCardsByGroup(executor, segment, [...groupKeys]) }
}

/** Returns a page of the contacts whose callsign contains `searchText`, by callsign and then newest first. */
export function searchCards(executor, searchText, cursor) {
  const { groupKey, datetimeUtc, id } = cursor ?? LOWEST_CURSOR
  return selectCardPage(executor, {
    keySql: `
      SELECT stations.callsign AS groupKey, datetimeUtc, id
      FROM stations CROSS JOIN qsos INDEXED BY qsosByStation USING (baseCallsign, callsign)
      WHERE stations.callsign >= ?2 AND instr(stations.callsign, ?1) > 0
        AND deleted = 0 AND (stations.callsign > ?2 OR (datetimeUtc, id) < (?3, ?4))`,
    orderSql: 'groupKey, datetimeUtc DESC, id DESC',
    parameters: [normalizeCallsign(searchText), groupKey, datetimeUtc, id]
  })
}

export async function countQueuedCards(executor) {
  const [{ cardCount }] = await executor.query(`SELECT count(*) AS cardCount FROM ${SQL_BY_SEGMENT.queued.source}`)
  return cardCount
}

/** Returns `{ [groupKey]: ids }` for all of `segment`, or for only the group `groupKey`. */
export async function listCardIds(executor, { segment, groupKey }) {
  const sql = SQL_BY_SEGMENT[segment]
  const isOneGroup = groupKey !== undefined
  const rows = await executor.query(
    `SELECT ${sql.groupKey} AS groupKey, json_group_array(id) AS ids
    FROM ${sql.source} ${isOneGroup ? `AND ${sql.groupKey} = ?` : ''} GROUP BY groupKey`,
    isOneGroup ? [groupKey] : []
  )
  return Object.fromEntries(rows.map((row) => [row.groupKey, JSON.parse(row.ids)]))
}
