import { createSlice } from '@reduxjs/toolkit'

const IDLE_RUN = { isRunning: false, isCancelled: false, isRerunRequested: false, progress: null }

/** The current sync run and the outcome of the last one. Everything that outlives a restart is in SQLite. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { ...IDLE_RUN, error: null, failureCount: 0 },
  reducers: {
    startRun(state) {
      state.isRunning = true
    },
    requestRerun(state) {
      state.isRerunRequested = true
    },
    /** Call before the account or the switch changes. The current run then sends and writes nothing more. */
    cancelRun(state) {
      Object.assign(state, { isCancelled: state.isRunning, progress: null, error: null, failureCount: 0 })
    },
    /** `progress` is `{ phase: 'pull' | 'push' | 'recheck', recordCount }`, with `totalCount` for a push. */
    reportProgress(state, { payload: progress }) {
      // A large transfer on an unreliable connection retries quickly for as long as it advances.
      Object.assign(state, { progress, error: null, failureCount: 0 })
    },
    finishRun(state, { payload: error }) {
      Object.assign(state, { ...IDLE_RUN, error, failureCount: error ? state.failureCount + 1 : 0 })
    }
  },
  selectors: { selectSyncRun: (state) => state }
})

export const { startRun, requestRerun, cancelRun, reportProgress, finishRun } = syncSlice.actions
export const { selectSyncRun } = syncSlice.selectors
