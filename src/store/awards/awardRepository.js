import { BANDS, findArea, resolveCountry } from '@yamabiko/core'
import { calculateAwardProgress, getAreaCredits } from '@yamabiko/core/awards'

import { selectQsoPage, selectRows } from '../qsos/qsoPages.js'

const ENTITY_KINDS_BY_AWARD = { countries: 'country', jcc: 'city', jcg: 'county', waku: 'ward' }

function createFilterConditions({ band, mode }) {
  return [band && ['band = ?', band], mode && ['mode = ?', mode]].filter(Boolean)
}

/** Returns the result of `calculateAwardProgress` for the contacts that match `filter` (optional `band`, `mode`). */
export async function getAwardProgress(executor, filter) {
  const conditions = createFilterConditions(filter)
  const areaSummaries = await selectRows(executor, {
    columns: `
      theirAreaCode AS areaCode, min(datetimeUtc) AS firstWorkedAt, max(datetimeUtc) AS lastWorkedAt,
      min(datetimeUtc) FILTER (WHERE qslRcvd) AS firstConfirmedAt,
      max(datetimeUtc) FILTER (WHERE qslRcvd) AS lastConfirmedAt`,
    indexName: 'qsosByAreaCode',
    conditions: [['theirAreaCode IS NOT NULL'], ...conditions],
    suffix: 'GROUP BY theirAreaCode'
  })
  const callAreaSummaries = await selectRows(executor, {
    columns: 'callArea, max(qslRcvd) AS isConfirmed',
    indexName: 'qsosByCallArea',
    conditions: [['callArea IS NOT NULL'], ...conditions],
    suffix: 'GROUP BY callArea'
  })
  const countrySummaries = await selectRows(executor, {
    columns: 'country, max(qslRcvd) AS isConfirmed',
    indexName: 'qsosByCountry',
    conditions: [['country IS NOT NULL'], ...conditions],
    suffix: 'GROUP BY country'
  })
  return calculateAwardProgress({ areaSummaries, callAreaSummaries, countrySummaries })
}

/** Returns the names of the bands that have contacts, in order of frequency. */
export async function listLoggedBands(executor) {
  const rows = await selectRows(executor, { columns: 'DISTINCT band', indexName: 'qsosByCountry', conditions: [] })
  return BANDS.map(({ name }) => name).filter((name) => rows.some(({ band }) => band === name))
}

/** Returns the `{ indexName, conditions }` that select the contacts which count for `entityKey` of `award`. */
async function getEntitySelection(executor, { award, entityKey }) {
  if (award === 'ajd') return { indexName: 'qsosByCallArea', conditions: [['callArea = ?', entityKey]] }
  if (award === 'countries') return { indexName: 'qsosByCountry', conditions: [['country = ?', entityKey]] }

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
