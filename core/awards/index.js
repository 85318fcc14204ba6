export { getAreaCredits } from './areaCredits.js'
export { AWARDS, listAwardEntities, listAwardGroups, listDeletedEntities } from './awardGroups.js'
export { calculateAwardProgress, countStatuses, ENTITY_STATUSES, getEntityStatus } from './awardProgress.js'
