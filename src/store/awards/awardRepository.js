import { BANDS, findArea, resolveCountry } from '@yamabiko/core'
import { calculateAwardProgress, getAreaCredits, listAwardEntities } from '@yamabiko/core/awards'

import { selectQsoPage, selectRows } from '../qsos/qsoPages.js'

const ENTITY_KINDS_BY_AWARD = { countries: 'country', jcc: 'city', jcg: 'county', waku: 'ward' }
// The entity keys of these awards are the values of one column. The other awards derive from the area code.
const KEY_COLUMNS_BY_AWARD = {
  ajd: { indexName: 'qsosByCallArea', columnName: 'callArea' },
  countries: { indexName: 'qsosByCountry', columnName: 'country' }
}
const AREA_CODE_COLUMN = { indexName: 'qsosByAreaCode', columnName: 'theirAreaCode' }
// An upper bound for timestamps and town letters.
const LAST_ASCII_CHARACTER = '~'

function createFilterConditions({ band, mode }) {
  return [band && ['band = ?', band], mode && ['mode = ?', mode]].filter(Boolean)
}

/** Returns the log's distinct area codes that start with `prefix`. It seeks from code to code; DISTINCT would scan. */
async function listLoggedAreaCodes(executor, prefix) {
  const firstCodeSql = 'SELECT min(theirAreaCode) FROM qsos INDEXED BY qsosByAreaCode WHERE deleted = 0'
  const rows = await executor.query(
    `WITH RECURSIVE codes (areaCode) AS (
      ${firstCodeSql} AND theirAreaCode >= ?1
      UNION ALL
      SELECT (${firstCodeSql} AND theirAreaCode > areaCode) FROM codes WHERE areaCode < ?2
    )
    SELECT areaCode FROM codes WHERE areaCode < ?2`,
    [prefix, prefix + LAST_ASCII_CHARACTER]
  )
  return rows.map(({ areaCode }) => areaCode)
}

/**
 * Returns the `probes` that some contact matches, as `{ credits, isConfirmed }`. A probe is
 * `{ value, start, end, credits }`: a value of the indexed column, a period, and what such a contact counts for.
 * Unlike GROUP BY, EXISTS stops at the first match.
 */
async function runProbes(executor, { indexName, columnName }, probes, { band = null, mode = null }) {
  const contactsSql = `
    SELECT 1 FROM qsos INDEXED BY ${indexName}
    WHERE deleted = 0 AND ${columnName} = probe.value ->> 0
      AND datetimeUtc >= probe.value ->> 1 AND datetimeUtc < probe.value ->> 2
      AND (?2 IS NULL OR band = ?2) AND (?3 IS NULL OR mode = ?3)`
  const probeValues = probes.map(({ value, start, end }) => [value, start ?? '', end ?? LAST_ASCII_CHARACTER])
  const rows = await executor.query(
    `SELECT probe.key AS probeIndex, EXISTS (${contactsSql} AND qslRcvd) AS isConfirmed
    FROM json_each(?1) AS probe WHERE EXISTS (${contactsSql})`,
    [JSON.stringify(probeValues), band, mode]
  )
  return rows.map(({ probeIndex, isConfirmed }) => ({ credits: probes[probeIndex].credits, isConfirmed }))
}

/** Returns one probe for each distinct period among the credits of `areaCode`. */
function createAreaProbes(areaCode) {
  const probes = []
  for (const credit of getAreaCredits(areaCode)) {
    const probe = probes.find(({ start, end }) => start === credit.start && end === credit.end)
    if (probe) probe.credits.push(credit)
    else probes.push({ value: areaCode, start: credit.start, end: credit.end, credits: [credit] })
  }
  return probes
}

/** Returns the result of `calculateAwardProgress` for the contacts that match `filter` (optional `band`, `mode`). */
export async function getAwardProgress(executor, filter) {
  const areaCodes = await listLoggedAreaCodes(executor, '')
  const matches = await runProbes(executor, AREA_CODE_COLUMN, areaCodes.flatMap(createAreaProbes), filter)
  for (const [award, keyColumn] of Object.entries(KEY_COLUMNS_BY_AWARD)) {
    const probes = listAwardEntities(award).map(({ key }) => ({ value: key, credits: [{ award, entityKey: key }] }))
    matches.push(...(await runProbes(executor, keyColumn, probes, filter)))
  }
  return calculateAwardProgress(matches)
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

  const areaCodes = []
  const conditions = []
  // Every area code that counts for an entity starts with the entity's code.
  for (const areaCode of await listLoggedAreaCodes(executor, entityKey)) {
    const credit = getAreaCredits(areaCode).find((candidate) => candidate.entityKey === entityKey)
    if (!credit) continue
    areaCodes.push(areaCode)
    if (credit.start) conditions.push(['(theirAreaCode <> ? OR datetimeUtc >= ?)', areaCode, credit.start])
    if (credit.end) conditions.push(['(theirAreaCode <> ? OR datetimeUtc < ?)', areaCode, credit.end])
  }
  conditions.push(['theirAreaCode IN (SELECT value FROM json_each(?))', JSON.stringify(areaCodes)])
  return { indexName: AREA_CODE_COLUMN.indexName, conditions }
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
