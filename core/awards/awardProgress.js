import { getAreaCredits } from './areaCredits.js'
import { AWARDS, listAwardEntities, listDeletedEntities } from './awardGroups.js'

export const ENTITY_STATUSES = ['confirmed', 'worked', 'needed']

/** Returns `confirmed` (a card arrived), `worked` (no card yet) or `needed`. */
export function getEntityStatus(entityKey, statusesByKey) {
  return statusesByKey[entityKey] ?? 'needed'
}

/** Returns the number of `entities` in each of `ENTITY_STATUSES`, and their `total`. */
export function countStatuses(entities, statusesByKey) {
  const counts = { confirmed: 0, worked: 0, needed: 0, total: entities.length }
  for (const entity of entities) counts[getEntityStatus(entity.key, statusesByKey)] += 1
  return counts
}

/** A credit has at most one limit, so it applies to some contact exactly if it applies to the first or the last. */
function appliesToAnyQso({ start, end }, firstTimestamp, lastTimestamp) {
  return firstTimestamp !== null && (!start || lastTimestamp >= start) && (!end || firstTimestamp < end)
}

function collectStatuses({ areaSummaries, callAreaSummaries, countrySummaries }) {
  const statusesByAward = Object.fromEntries(AWARDS.map((award) => [award, {}]))

  function recordStatus(award, entityKey, isConfirmed) {
    if (isConfirmed) statusesByAward[award][entityKey] = 'confirmed'
    else statusesByAward[award][entityKey] ??= 'worked'
  }

  for (const { entityKey, isConfirmed } of callAreaSummaries) recordStatus('ajd', entityKey, isConfirmed)
  for (const { entityKey, isConfirmed } of countrySummaries) recordStatus('countries', entityKey, isConfirmed)
  for (const { areaCode, firstWorkedAt, lastWorkedAt, firstConfirmedAt, lastConfirmedAt } of areaSummaries) {
    for (const credit of getAreaCredits(areaCode)) {
      if (!appliesToAnyQso(credit, firstWorkedAt, lastWorkedAt)) continue
      recordStatus(credit.award, credit.entityKey, appliesToAnyQso(credit, firstConfirmedAt, lastConfirmedAt))
    }
  }
  return statusesByAward
}

/**
 * Returns `{ statusesByKey, counts, deletedCounts }` for each of `AWARDS`. `counts` excludes deleted entities.
 * `logSummary` has one row per distinct value in the log: `callAreaSummaries` and `countrySummaries` with
 * `isConfirmed`, and `areaSummaries` with the times of the first and last contact and confirmed contact.
 */
export function calculateAwardProgress(logSummary) {
  const progressByAward = {}
  for (const [award, statusesByKey] of Object.entries(collectStatuses(logSummary))) {
    progressByAward[award] = {
      statusesByKey,
      counts: countStatuses(listAwardEntities(award), statusesByKey),
      deletedCounts: countStatuses(listDeletedEntities(award), statusesByKey)
    }
  }
  return progressByAward
}
