import { createReadQuery, createWriteQuery, CURSOR_PAGING, storeApi } from '../apis/storeApi.js'
import { listQsos } from './qsoPages.js'
import { countStationQsos, getQso, qsoTable, updateQso } from './qsoRepository.js'

export const qsoApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    listQsos: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: createReadQuery((database, { queryArg, pageParam }) => listQsos(database, queryArg, pageParam)),
      providesTags: ['Qso', 'Blacklist']
    }),
    getQso: build.query({ query: createReadQuery(getQso), providesTags: ['Qso'] }),
    countStationQsos: build.query({ query: createReadQuery(countStationQsos), providesTags: ['Qso'] }),
    updateQso: build.mutation({ query: createWriteQuery(updateQso), invalidatesTags: ['Qso'] }),
    setQsoDeleted: build.mutation({
      query: createWriteQuery((transaction, { id, deleted }) => qsoTable.setDeleted(transaction, [id], deleted)),
      invalidatesTags: ['Qso']
    })
  })
})

export const { useListQsosInfiniteQuery, useGetQsoQuery, useCountStationQsosQuery } = qsoApi
