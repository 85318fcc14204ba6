import { createReadQuery, createWriteQuery, storeApi } from '../apis/storeApi.js'
import { countFilteredQsos, getExportCounts, getLastExportFormat, markSnapshotExported } from './exportRepository.js'

export const exportApi = storeApi.injectEndpoints({
  endpoints: (build) => ({
    getLastExportFormat: build.query({ query: createReadQuery(getLastExportFormat), providesTags: ['ExportMark'] }),
    getExportCounts: build.query({ query: createReadQuery(getExportCounts), providesTags: ['Qso', 'ExportMark'] }),
    countFilteredQsos: build.query({ query: createReadQuery(countFilteredQsos), providesTags: ['Qso', 'ExportMark'] }),
    /** Marks the contacts of the last `writeExport` as exported in the given format. */
    markExported: build.mutation({ query: createWriteQuery(markSnapshotExported), invalidatesTags: ['ExportMark'] })
  })
})

export const { useGetLastExportFormatQuery, useGetExportCountsQuery, useCountFilteredQsosQuery } = exportApi
