import { createWriteQuery, storeApi } from '../../src/store/apis/storeApi.js'
import { insertQso } from '../../src/store/qsos/qsoRepository.js'

/** Stores a `buildQso` input as the app's `saveForm` does, but without a form or the duplicate check. */
export const createQsoEndpoint = storeApi.injectEndpoints({
  endpoints: (build) => ({
    createQso: build.mutation({ query: createWriteQuery(insertQso), invalidatesTags: ['Qso'] })
  })
}).endpoints.createQso
