import { createReadQuery, storeApi } from '../apis/storeApi.js'
import { getStationHistory } from './stationHistory.js'
import { suggestStations } from './stationSuggestions.js'

export const stationApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    suggestStations: build.query({ query: createReadQuery(suggestStations), providesTags: ['Qso'] }),
    getStationHistory: build.query({ query: createReadQuery(getStationHistory), providesTags: ['Qso'] })
  })
})

export const { useSuggestStationsQuery, useGetStationHistoryQuery } = stationApi
