import { createReadQuery, createWriteQuery, remoteApi, storeApi } from '../apis/storeApi.js'
import { lookUpStation, refreshStation } from './lookupOperations.js'
import { addRecentLookup, clearRecentLookups, listRecentLookups } from './lookupRepository.js'

export const lookupApi = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    // The argument is `{ callsign, isOnline }`, so that the lookup runs again when the connection returns.
    lookUpStation: build.query({ query: (argument) => (services) => lookUpStation(services, argument) }),
    refreshStation: build.mutation({
      query: (callsign) => async (services) => {
        const lookup = await refreshStation(services, callsign)
        services.dispatch(lookupApi.util.updateQueryData('lookUpStation', { callsign, isOnline: true }, () => lookup))
      }
    })
  })
})

export const recentLookupApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    listRecentLookups: build.query({
      query: createReadQuery(listRecentLookups),
      providesTags: ['RecentLookup', 'Lookup']
    }),
    addRecentLookup: build.mutation({ query: createWriteQuery(addRecentLookup), invalidatesTags: ['RecentLookup'] }),
    clearRecentLookups: build.mutation({
      query: createWriteQuery(clearRecentLookups),
      invalidatesTags: ['RecentLookup']
    })
  })
})

export const { useLookUpStationQuery, useRefreshStationMutation } = lookupApi
export const { useListRecentLookupsQuery, useAddRecentLookupMutation } = recentLookupApi
