export { getAreaCredits } from './areaCredits.js'
export { AWARDS, listAwardGroups, listDeletedEntities } from './awardGroups.js'
export { calculateAwardProgress, countStatuses, ENTITY_STATUSES, getEntityStatus } from './awardProgress.js'
