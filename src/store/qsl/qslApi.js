import { createReadQuery, createWriteQuery, CURSOR_PAGING, storeApi } from '../apis/storeApi.js'
import { countQueuedCards, listCardIds, listCards, searchCards } from './cardPages.js'
import { applyCardAction, revertCardEdits } from './cardRepository.js'

export const qslApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    countQueuedCards: build.query({ query: createReadQuery(countQueuedCards), providesTags: ['Qso'] }),
    listCards: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: createReadQuery((database, { queryArg, pageParam }) => listCards(database, queryArg, pageParam)),
      providesTags: ['Qso', 'Lookup']
    }),
    searchCards: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: createReadQuery((database, { queryArg, pageParam }) => searchCards(database, queryArg, pageParam)),
      providesTags: ['Qso']
    }),
    listCardIds: build.query({ query: createReadQuery(listCardIds) }),
    applyCardAction: build.mutation({ query: createWriteQuery(applyCardAction), invalidatesTags: ['Qso'] }),
    revertCardEdits: build.mutation({ query: createWriteQuery(revertCardEdits), invalidatesTags: ['Qso'] })
  })
})

export const { useCountQueuedCardsQuery, useListCardsInfiniteQuery, useSearchCardsInfiniteQuery } = qslApi
