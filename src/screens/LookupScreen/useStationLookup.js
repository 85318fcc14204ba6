import { getBaseCallsign } from '@yamabiko/core'
import { isPartialResult, isSearchableCallsign } from '@yamabiko/core/lookup'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../store/device/deviceSlice.js'
import { useLookUpStationQuery } from '../../store/lookup/lookupApi.js'

/** Subscribes to the lookup of the normalized `callsign`. Read `currentData`: `data` can be an earlier callsign's. */
export function useLookupQuery(callsign, isEnabled) {
  const isOnline = useSelector(selectIsOnline)
  return useLookUpStationQuery(
    { callsign: getBaseCallsign(callsign), isOnline },
    // Opening the sheet retries a background lookup that failed. A complete result comes from SQLite.
    { skip: !isEnabled, refetchOnMountOrArgChange: true }
  )
}

/**
 * Looks up the normalized `callsign` and returns what the cards show. `statuses` has a source status of the API,
 * or `loading`, for `mic` and `jarl`. After a failure, `result` is null until `showSavedEntry` is called.
 */
export function useStationLookup(callsign) {
  const isSearchable = isSearchableCallsign(callsign)
  const { currentData, error, isFetching, refetch } = useLookupQuery(callsign, isSearchable)
  const [isSavedEntryShown, setIsSavedEntryShown] = useState(false)

  const { entry = null, errorCode = error?.code ?? null } = currentData ?? {}
  const result = errorCode && !isSavedEntryShown ? null : (entry?.result ?? null)

  function getSourceStatus(source) {
    if (!isSearchable) return 'notApplicable'
    const status = result?.sources[source].status ?? 'unavailable'
    return status === 'unavailable' && isFetching ? 'loading' : status
  }

  return {
    result,
    fetchedAt: entry?.fetchedAt ?? null,
    errorCode,
    isFetching,
    isPartial: result !== null && isPartialResult(result),
    statuses: { mic: getSourceStatus('mic'), jarl: getSourceStatus('jarl') },
    retryLookup: () => refetch(),
    showSavedEntry: () => setIsSavedEntryShown(true)
  }
}
