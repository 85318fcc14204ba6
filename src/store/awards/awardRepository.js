import { BANDS, findArea, resolveCountry } from '@yamabiko/core'
import { calculateAwardProgress, getAreaCredits, listAwardEntities } from '@yamabiko/core/awards'

import { selectQsoPage, selectRows } from '../qsos/qsoPages.js'

const ENTITY_KINDS_BY_AWARD = { countries: 'country', jcc: 'city', jcg: 'county', waku: 'ward' }
// The entity keys of these awards are the values of one column. The other awards derive from the area code.
const KEY_COLUMNS_BY_AWARD = {
  ajd: { indexName: 'qsosByCallArea', columnName: 'callArea' },
  countries: { indexName: 'qsosByCountry', columnName: 'country' }
}

function createFilterConditions({ band, mode }) {
  return [band && ['band = ?', band], mode && ['mode = ?', mode]].filter(Boolean)
}

/** Returns `{ entityKey, isConfirmed }` for each worked entity. Unlike GROUP BY, EXISTS stops at the first match. */
function summarizeEntities(executor, award, { band = null, mode = null }) {
  const { indexName, columnName } = KEY_COLUMNS_BY_AWARD[award]
  const contactsSql = `
    SELECT 1 FROM qsos INDEXED BY ${indexName}
    WHERE deleted = 0 AND ${columnName} = entity.value AND (?2 IS NULL OR band = ?2) AND (?3 IS NULL OR mode = ?3)`
  return executor.query(
    `SELECT entity.value AS entityKey, EXISTS (${contactsSql} AND qslRcvd) AS isConfirmed
    FROM json_each(?1) AS entity WHERE EXISTS (${contactsSql})`,
    [JSON.stringify(listAwardEntities(award).map(({ key }) => key)), band, mode]
  )
}

/** Returns the result of `calculateAwardProgress` for the contacts that match `filter` (optional `band`, `mode`). */
export async function getAwardProgress(executor, filter) {
  const areaSummaries = await selectRows(executor, {
    columns: `
      theirAreaCode AS areaCode, min(datetimeUtc) AS firstWorkedAt, max(datetimeUtc) AS lastWorkedAt,
      min(datetimeUtc) FILTER (WHERE qslRcvd) AS firstConfirmedAt,
      max(datetimeUtc) FILTER (WHERE qslRcvd) AS lastConfirmedAt`,
    indexName: 'qsosByAreaCode',
    conditions: [['theirAreaCode IS NOT NULL'], ...createFilterConditions(filter)],
    suffix: 'GROUP BY theirAreaCode'
  })
  const callAreaSummaries = await summarizeEntities(executor, 'ajd', filter)
  const countrySummaries = await summarizeEntities(executor, 'countries', filter)
  return calculateAwardProgress({ areaSummaries, callAreaSummaries, countrySummaries })
}

/** Returns the names of the bands that have contacts, in order of frequency. */
export async function listLoggedBands(executor) {
  const rows = await selectRows(executor, { columns: 'DISTINCT band', indexName: 'qsosByCountry', conditions: [] })
  return BANDS.map(({ name }) => name).filter((name) => rows.some(({ band }) => band === name))
}

/** Returns the `{ indexName, conditions }` that select the contacts which count for `entityKey` of `award`. */
async function getEntitySelection(executor, { award, entityKey }) {
  if (KEY_COLUMNS_BY_AWARD[award]) {
    const { indexName, columnName } = KEY_COLUMNS_BY_AWARD[award]
    return { indexName, conditions: [[`${columnName} = ?`, entityKey]] }
  }

  // Every area code that counts for an entity starts with the entity's code, and `~` sorts after any town letter.
  const rows = await selectRows(executor, {
    columns: 'DISTINCT theirAreaCode AS areaCode',
    indexName: 'qsosByAreaCode',
    conditions: [['theirAreaCode BETWEEN ? AND ?', entityKey, `${entityKey}~`]]
  })
  const areaCodes = []
  const conditions = []
  for (const { areaCode } of rows) {
    const credit = getAreaCredits(areaCode).find((candidate) => candidate.entityKey === entityKey)
    if (!credit) continue
    areaCodes.push(areaCode)
    if (credit.start) conditions.push(['(theirAreaCode <> ? OR datetimeUtc >= ?)', areaCode, credit.start])
    if (credit.end) conditions.push(['(theirAreaCode <> ? OR datetimeUtc < ?)', areaCode, credit.end])
  }
  conditions.push(['theirAreaCode IN (SELECT value FROM json_each(?))', JSON.stringify(areaCodes)])
  return { indexName: 'qsosByAreaCode', conditions }
}

/** Returns a page of the contacts that count for `entityKey` of `award` and match `filter`. */
export async function listAwardQsos(executor, { award, entityKey, filter, timeZone }, cursor) {
  const { indexName, conditions } = await getEntitySelection(executor, { award, entityKey })
  const allConditions = [...createFilterConditions(filter), ...conditions]
  return selectQsoPage(executor, { indexName, conditions: allConditions, timeZone, cursor })
}

async function isEntityWorked(executor, credit, excludedQsoId) {
  const { indexName, conditions } = await getEntitySelection(executor, credit)
  const rows = await selectRows(executor, {
    columns: '1',
    indexName,
    conditions: [...conditions, ['id IS NOT ?', excludedQsoId]],
    suffix: 'LIMIT 1'
  })
  return rows.length > 0
}

/** Returns which of `country`, `city`, `county` and `ward` a contact made now would be the log's first with. */
export async function findNewAwardKinds(executor, { callsign, theirAreaCode, excludedQsoId = null }) {
  const country = resolveCountry(callsign)
  const countryCredits = country ? [{ award: 'countries', entityKey: country.name }] : []
  const areaCredits = getAreaCredits(theirAreaCode ?? '').filter(
    ({ award, entityKey }) => award !== 'waja' && !findArea(entityKey).isDeleted
  )
  const newKinds = []
  for (const credit of [...countryCredits, ...areaCredits]) {
    if (!(await isEntityWorked(executor, credit, excludedQsoId))) newKinds.push(ENTITY_KINDS_BY_AWARD[credit.award])
  }
  return newKinds
}
