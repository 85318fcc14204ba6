import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store/device/deviceSlice.js'
import { selectSyncRun } from '../../store/sync/syncSlice.js'

function selectSyncCondition(state, status) {
  if (status.mode !== 'on') return status.mode === 'expired' ? 'expired' : 'off'
  if (!selectIsOnline(state)) return 'offline'
  const { isRunning, error } = selectSyncRun(state)
  if (isRunning) return 'running'
  if (error) return 'failed'
  if (status.pendingCount > 0 || !status.lastSyncedAt) return 'waiting'
  return status.rejectedCount + status.unreadableCount > 0 ? 'incomplete' : 'synced'
}

/** Returns the key under `sync.status` that summarizes the stored `status` and the current run, once it has loaded. */
export function useSyncCondition(status) {
  return useSelector((state) => status && selectSyncCondition(state, status))
}
