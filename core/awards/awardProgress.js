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

function collectStatuses(matches) {
  const statusesByAward = Object.fromEntries(AWARDS.map((award) => [award, {}]))
  for (const { credits, isConfirmed } of matches) {
    for (const { award, entityKey } of credits) {
      if (isConfirmed) statusesByAward[award][entityKey] = 'confirmed'
      else statusesByAward[award][entityKey] ??= 'worked'
    }
  }
  return statusesByAward
}

/**
 * Returns `{ statusesByKey, counts, deletedCounts }` for each of `AWARDS`. `counts` excludes deleted entities.
 * Each of `matches` is `{ credits, isConfirmed }`: the `{ award, entityKey }` pairs that some contacts count for,
 * and whether any of those contacts has a card.
 */
export function calculateAwardProgress(matches) {
  const progressByAward = {}
  for (const [award, statusesByKey] of Object.entries(collectStatuses(matches))) {
    progressByAward[award] = {
      statusesByKey,
      counts: countStatuses(listAwardEntities(award), statusesByKey),
      deletedCounts: countStatuses(listDeletedEntities(award), statusesByKey)
    }
  }
  return progressByAward
}
