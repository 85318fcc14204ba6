import { createReadQuery, createWriteQuery, storeApi } from '../apis/storeApi.js'
import { countDayQsos, saveForm } from './entryRepository.js'

export const entryApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    saveForm: build.mutation({
      query: createWriteQuery(saveForm),
      invalidatesTags: (result) => (result?.qso ? ['Qso'] : [])
    }),
    countDayQsos: build.query({ query: createReadQuery(countDayQsos), providesTags: ['Qso'] })
  })
})

export const { useCountDayQsosQuery } = entryApi
