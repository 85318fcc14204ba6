import { createApi } from '@reduxjs/toolkit/query/react'

import { serializeError } from '../errors.js'

async function runOperation(operation, { extra, dispatch, getState, signal }) {
  try {
    return { data: (await operation({ ...extra, dispatch, getState, signal })) ?? null }
  } catch (error) {
    return { error: serializeError(error) }
  }
}

/**
 * The RTK Query API into which each feature injects its endpoints. An endpoint's `query` returns an operation:
 * an async function of the services (`database`, `backend`, …), `dispatch`, `getState` and `signal`.
 */
export const storeApi = createApi({
  baseQuery: runOperation,
  tagTypes: ['Qso', 'Preset', 'Blacklist', 'Lookup', 'RecentLookup', 'ExportMark', 'Sync'],
  // SQLite answers within a frame, so a result without a subscriber is not worth its memory.
  keepUnusedDataFor: 0,
  endpoints: () => ({})
})

/**
 * The API for endpoints that wait on the network. RTK Query defers tag invalidation while any request of the same
 * API is pending, so a slow request in `storeApi` would keep a saved contact out of every list until it ended.
 */
export const remoteApi = createApi({
  reducerPath: 'remoteApi',
  baseQuery: runOperation,
  keepUnusedDataFor: 0,
  endpoints: () => ({})
})

/** Makes an endpoint's `query` from `readRows(executor, argument)`. */
export function createReadQuery(readRows) {
  return (argument) => (services) => readRows(services.database, argument)
}

/** Makes an endpoint's `query` that runs `writeRows(transaction, argument)` in one transaction. */
export function createWriteQuery(writeRows) {
  return (argument) => (services) => services.database.runTransaction((transaction) => writeRows(transaction, argument))
}

/** The `infiniteQueryOptions` for pages that have a `nextCursor`, which is null on the last page. */
export const CURSOR_PAGING = { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor }
