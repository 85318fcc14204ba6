import { selectIsOnline } from '../device/deviceSlice.js'
import { serializeError } from '../errors.js'
import { createSyncRun } from './createSyncRun.js'
import { finishDuplicateSearch } from './duplicateRepository.js'
import { pullChanges } from './pullChanges.js'
import { pushChanges } from './pushChanges.js'
import { hasRecordsSkippedByOtherVersion } from './serverRecords.js'
import { finishRun, requestRerun, selectSyncRun, startRun } from './syncSlice.js'
import { getSyncState, resetSyncProgress, updateSyncState } from './syncStateRepository.js'
import { readToken, removeToken } from './tokenStorage.js'

async function exchangeRecords(run) {
  // The pull comes first so that the device holds a cursor before any record is acknowledged.
  // Only a cursor can reveal that the server was later restored from a backup.
  await pullChanges(run, 'pull')
  while ((await pushChanges(run)) > 0) await pullChanges(run, 'recheck')
}

async function executeRun(run) {
  if (await hasRecordsSkippedByOtherVersion(run.database, run.appVersion)) await run.runTransaction(resetSyncProgress)
  try {
    await exchangeRecords(run)
  } catch (error) {
    if (error.status !== 409) throw error
    // The server was restored and may have lost records that it had acknowledged.
    await run.runTransaction(resetSyncProgress)
    await exchangeRecords(run)
  }

  await run.runTransaction(async (transaction) => {
    await finishDuplicateSearch(transaction)
    await updateSyncState(transaction, { lastSyncedAt: new Date().toISOString() })
  })
}

async function syncAccount(context) {
  const { accountId, isEnabled } = await getSyncState(context.database)
  const token = await readToken(context.credentialStorage, accountId)
  if (!isEnabled || !token) return

  const run = createSyncRun({ ...context, token })
  try {
    await executeRun(run)
  } catch (error) {
    if (error.status === 401) await removeToken(context.credentialStorage, accountId)
    else if (error.code !== 'cancelled') throw error
  } finally {
    run.refreshScreens()
  }
}

/**
 * Returns a thunk that syncs once, unless the device is offline, signed out or switched off. It never rejects: the
 * outcome is in the slice. During another run, it resolves at once and that run is followed by one more.
 */
export function runSync() {
  return async (dispatch, getState, services) => {
    if (!selectIsOnline(getState())) return
    if (selectSyncRun(getState()).isRunning) {
      dispatch(requestRerun())
      return
    }

    dispatch(startRun())
    const error = await syncAccount({ ...services, dispatch, getState }).then(() => null, serializeError)
    const { isCancelled, isRerunRequested } = selectSyncRun(getState())
    dispatch(finishRun(error))
    // After a cancellation, the account or switch may be usable again. After a failure, the backoff decides.
    if (isCancelled || (isRerunRequested && !error)) await dispatch(runSync())
  }
}
