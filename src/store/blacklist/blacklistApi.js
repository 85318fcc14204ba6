import { createReadQuery, createWriteQuery, storeApi } from '../apis/storeApi.js'
import { blacklistTable, findBlacklistEntry, listBlacklistEntries, saveBlacklistEntry } from './blacklistRepository.js'

export const blacklistApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    listBlacklistEntries: build.query({ query: createReadQuery(listBlacklistEntries), providesTags: ['Blacklist'] }),
    findBlacklistEntry: build.query({ query: createReadQuery(findBlacklistEntry), providesTags: ['Blacklist'] }),
    saveBlacklistEntry: build.mutation({ query: createWriteQuery(saveBlacklistEntry), invalidatesTags: ['Blacklist'] }),
    deleteBlacklistEntry: build.mutation({
      query: createWriteQuery((transaction, id) => blacklistTable.setDeleted(transaction, [id], true)),
      invalidatesTags: ['Blacklist']
    })
  })
})

export const { useListBlacklistEntriesQuery, useFindBlacklistEntryQuery } = blacklistApi
