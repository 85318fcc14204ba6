import { buildLookupResult, isPartialResult, isUnknownStation } from '@yamabiko/core/lookup'

import { storeApi } from '../apis/storeApi.js'
import { StoreError } from '../errors.js'
import { deleteCacheEntry, getCacheEntry, saveCacheEntry } from './lookupRepository.js'

const LOOKUP_TIMEOUT_MS = 8_000
const NOT_FOUND = { status: 'notFound' }

async function requestResult(backend, callsign, query) {
  let result
  try {
    result = await backend.sendRequest({ path: `/lookup/${callsign}`, query, timeoutMs: LOOKUP_TIMEOUT_MS })
  } catch (error) {
    if (error.code !== 'callsignNotFound') throw error
    return buildLookupResult(callsign, { mic: NOT_FOUND, jarl: NOT_FOUND })
  }
  if (result?.callsign === callsign && result.sources) return result
  throw new StoreError('invalidResponse', `The response body is not a lookup result for ${callsign}`)
}

async function updateCache({ database, dispatch }, entry) {
  // An unknown callsign is not cached, because a new licence reaches MIC's data within days.
  await database.runTransaction((transaction) =>
    isUnknownStation(entry.result)
      ? deleteCacheEntry(transaction, entry.result.callsign)
      : saveCacheEntry(transaction, entry)
  )
  dispatch(storeApi.util.invalidateTags(['Lookup']))
}

async function fetchEntry(services, callsign, query) {
  const result = await requestResult(services.backend, callsign, query)
  const entry = { result, fetchedAt: new Date().toISOString() }
  // A failed cache write, as on a full disk, loses no user data and must not hide the result.
  if (!isPartialResult(result)) await updateCache(services, entry).catch(() => {})
  return entry
}

/**
 * Looks up the base `callsign`, in the cache first. Returns `{ entry, errorCode }`, where `entry` is
 * `{ result, fetchedAt }`. With an `errorCode`, the lookup failed and `entry` is an earlier result, or null.
 */
export async function lookUpStation(services, { callsign, isOnline }) {
  const cachedEntry = await getCacheEntry(services.database, callsign)
  if (!isOnline) return { entry: cachedEntry, errorCode: 'offline' }
  if (cachedEntry?.isFresh) return { entry: cachedEntry, errorCode: null }
  try {
    return { entry: await fetchEntry(services, callsign), errorCode: null }
  } catch (error) {
    if (!(error instanceof StoreError)) throw error
    return { entry: cachedEntry, errorCode: error.code }
  }
}

/** Like `lookUpStation`, but bypasses the cache. It rejects unless every source answered. */
export async function refreshStation(services, callsign) {
  const entry = await fetchEntry(services, callsign, { refresh: true })
  if (isPartialResult(entry.result))
    throw new StoreError('lookupUnavailable', `A source did not answer for ${callsign}`)
  return { entry, errorCode: null }
}
