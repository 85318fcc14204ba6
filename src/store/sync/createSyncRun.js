import { storeApi } from '../apis/storeApi.js'
import { StoreError } from '../errors.js'
import { reportProgress, selectSyncRun } from './syncSlice.js'

// Refetching the open screens after every page of a large pull would take longer than the pull.
const SCREEN_REFRESH_INTERVAL_MS = 10_000

/**
 * Returns the context through which one sync run reaches the server, the database and the screens.
 * Once the run is cancelled, its requests and transactions reject, so a late reply cannot touch
 * another account's state.
 */
export function createSyncRun({ dispatch, getState, database, backend, config, token }) {
  const staleTags = new Set()
  let lastRefreshMs = 0

  function throwIfCancelled() {
    if (selectSyncRun(getState()).isCancelled) throw new StoreError('cancelled', 'The sync run was cancelled')
  }

  function refreshScreens() {
    dispatch(storeApi.util.invalidateTags(['Sync', ...staleTags]))
    staleTags.clear()
    lastRefreshMs = Date.now()
  }

  return {
    database,
    appVersion: config.appVersion,
    async sendRequest(request) {
      throwIfCancelled()
      return backend.sendRequest({ ...request, token }).finally(throwIfCancelled)
    },
    runTransaction: (callback) =>
      database.runTransaction((transaction) => {
        throwIfCancelled()
        return callback(transaction)
      }),
    markStale: (tag) => staleTags.add(tag),
    refreshScreens,
    reportProgress(progress) {
      dispatch(reportProgress(progress))
      if (Date.now() - lastRefreshMs >= SCREEN_REFRESH_INTERVAL_MS) refreshScreens()
    }
  }
}
