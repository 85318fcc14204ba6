import createLog from './001-createLog.js'
import createStations from './002-createStations.js'
import createExportMarks from './003-createExportMarks.js'
import createLookupCache from './004-createLookupCache.js'
import createSyncState from './005-createSyncState.js'
import indexQslCards from './006-indexQslCards.js'
import indexAwards from './007-indexAwards.js'
import createGeocodeCache from './008-createGeocodeCache.js'

/** Each migration is a list of SQL statements. `PRAGMA user_version` counts the applied ones. Append only. */
export const MIGRATIONS = [
  createLog,
  createStations,
  createExportMarks,
  createLookupCache,
  createSyncState,
  indexQslCards,
  indexAwards,
  createGeocodeCache
]
