import { createReadQuery, createWriteQuery, storeApi } from '../apis/storeApi.js'
import {
  countDuplicatePairs,
  dismissDuplicatePairs,
  hasDuplicatePairs,
  mergeDuplicatePairs
} from './duplicateRepository.js'
import { clearRejections, countPendingRecords, getRejectionSummary } from './pendingRepository.js'
import { purgeTombstones } from './purgeTombstones.js'
import { countUnreadableRecords } from './serverRecords.js'
import { cancelRun } from './syncSlice.js'
import { getSyncState, updateSyncState } from './syncStateRepository.js'
import { readToken } from './tokenStorage.js'

/**
 * `mode` is `on`, `off` (signed in, switched off), `signedOut`, or `expired`: sync was on, but the server refused
 * the token or the phone was restored without it. A signed-out status has no other field than `email`.
 */
async function getSyncStatus({ database, credentialStorage }) {
  const { accountId, email, isEnabled, lastSyncedAt } = await getSyncState(database)
  const hasToken = (await readToken(credentialStorage, accountId)) !== null
  if (!hasToken && !isEnabled) return { mode: 'signedOut', email }

  const enabledMode = hasToken ? 'on' : 'expired'
  return {
    mode: isEnabled ? enabledMode : 'off',
    email,
    lastSyncedAt,
    pendingCount: await countPendingRecords(database),
    ...(await getRejectionSummary(database)),
    unreadableCount: await countUnreadableRecords(database),
    hasDuplicates: await hasDuplicatePairs(database)
  }
}

function setSyncEnabled({ database, dispatch }, isEnabled) {
  dispatch(cancelRun())
  return updateSyncState(database, { isEnabled })
}

export const syncApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    getSyncStatus: build.query({ query: () => getSyncStatus, providesTags: ['Sync', 'Qso', 'Preset', 'Blacklist'] }),
    setSyncEnabled: build.mutation({
      query: (isEnabled) => (context) => setSyncEnabled(context, isEnabled),
      invalidatesTags: ['Sync']
    }),
    retryRejectedRecords: build.mutation({ query: createWriteQuery(clearRejections), invalidatesTags: ['Sync'] }),
    countDuplicates: build.query({ query: createReadQuery(countDuplicatePairs), providesTags: ['Qso'] }),
    mergeDuplicates: build.mutation({
      query: () => (context) => mergeDuplicatePairs(context.database),
      invalidatesTags: ['Qso']
    }),
    dismissDuplicates: build.mutation({ query: createWriteQuery(dismissDuplicatePairs), invalidatesTags: ['Sync'] }),
    purgeTombstones: build.mutation({ query: () => (context) => purgeTombstones(context.database) })
  })
})

export const { useGetSyncStatusQuery, useCountDuplicatesQuery } = syncApi
