import { useEffect } from 'react'
import { useStore } from 'react-redux'

import { runSync } from '../store/sync/runSync.js'
import { startSyncScheduler } from '../store/sync/startSyncScheduler.js'
import { syncApi } from '../store/sync/syncApi.js'
import { useForegroundListener } from './useForegroundListener.js'

const startPurge = () => syncApi.endpoints.purgeTombstones.initiate(undefined, { track: false })

/** Keeps sync running, and purges old tombstones on launch and on each return to the foreground. */
export function useSyncTriggers() {
  const store = useStore()

  useEffect(() => {
    store.dispatch(startPurge())
    return startSyncScheduler(store)
  }, [store])

  useForegroundListener(() => {
    store.dispatch(startPurge())
    store.dispatch(runSync())
  })
}
