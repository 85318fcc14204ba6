import { MINUTE_MS } from '@yamabiko/core'

import { selectIsOnline } from '../device/deviceSlice.js'
import { runSync } from './runSync.js'
import { syncApi } from './syncApi.js'
import { selectSyncRun } from './syncSlice.js'

// Collects a burst of edits into one push, and ends before the user can put the phone away.
export const CHANGE_DELAY_MS = 500
const FIRST_RETRY_DELAY_MS = 4000
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS

const selectStatusQuery = syncApi.endpoints.getSyncStatus.select()

/** Doubles with each consecutive failure. `jitter` (0 to 1) removes up to half, so that devices retry apart. */
export function getRetryDelayMs(failureCount, jitter = Math.random()) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (1 - jitter / 2)
}

function selectCanSync(state) {
  return selectIsOnline(state) && selectStatusQuery(state).data?.mode === 'on'
}

/** Returns why a run is due after a delay: `retry`, `change`, or null if none is. */
function selectTimerReason(state) {
  const { isRunning, failureCount } = selectSyncRun(state)
  if (isRunning || !selectCanSync(state)) return null
  if (failureCount > 0) return 'retry'
  return selectStatusQuery(state).data.pendingCount > 0 ? 'change' : null
}

/**
 * Syncs as soon as sync becomes possible (launch, reconnection, sign-in, switching on), shortly after a change, and
 * with backoff after a failure. Returns the function that stops it.
 */
export function startSyncScheduler(store) {
  const startSync = () => store.dispatch(runSync())
  let couldSync = false
  let timerReason = null
  let timer

  function updateTimer(state) {
    const reason = selectTimerReason(state)
    if (reason === timerReason) return
    timerReason = reason
    clearTimeout(timer)
    if (reason === 'change') timer = setTimeout(startSync, CHANGE_DELAY_MS)
    if (reason === 'retry') timer = setTimeout(startSync, getRetryDelayMs(selectSyncRun(state).failureCount))
  }

  function handleStateChange() {
    const state = store.getState()
    updateTimer(state)
    const canSync = selectCanSync(state)
    const hasBecomePossible = canSync && !couldSync
    couldSync = canSync
    if (hasBecomePossible) startSync()
  }

  const unsubscribeFromStore = store.subscribe(handleStateChange)
  const statusSubscription = store.dispatch(syncApi.endpoints.getSyncStatus.initiate())
  return () => {
    unsubscribeFromStore()
    statusSubscription.unsubscribe()
    clearTimeout(timer)
  }
}
