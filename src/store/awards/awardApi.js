import { createReadQuery, CURSOR_PAGING, storeApi } from '../apis/storeApi.js'
import { findNewAwardKinds, getAwardProgress, listAwardQsos, listLoggedBands } from './awardRepository.js'

export const awardApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    getAwardProgress: build.query({ query: createReadQuery(getAwardProgress), providesTags: ['Qso'] }),
    listLoggedBands: build.query({ query: createReadQuery(listLoggedBands), providesTags: ['Qso'] }),
    listAwardQsos: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: createReadQuery((database, { queryArg, pageParam }) => listAwardQsos(database, queryArg, pageParam)),
      providesTags: ['Qso', 'Blacklist']
    }),
    findNewAwardKinds: build.query({ query: createReadQuery(findNewAwardKinds), providesTags: ['Qso'] })
  })
})

export const {
  useGetAwardProgressQuery,
  useListLoggedBandsQuery,
  useListAwardQsosInfiniteQuery,
  useFindNewAwardKindsQuery
} = awardApi
