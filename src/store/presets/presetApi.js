import { createReadQuery, createWriteQuery, storeApi } from '../apis/storeApi.js'
import { insertPreset, listPresets, presetTable, updatePreset } from './presetRepository.js'

export const presetApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    listPresets: build.query({ query: createReadQuery(listPresets), providesTags: ['Preset'] }),
    createPreset: build.mutation({ query: createWriteQuery(insertPreset), invalidatesTags: ['Preset'] }),
    updatePreset: build.mutation({ query: createWriteQuery(updatePreset), invalidatesTags: ['Preset'] }),
    deletePreset: build.mutation({
      query: createWriteQuery((transaction, id) => presetTable.setDeleted(transaction, [id], true)),
      invalidatesTags: ['Preset']
    })
  })
})

export const { useListPresetsQuery } = presetApi
