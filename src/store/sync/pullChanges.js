import { pullResponseSchema } from '@yamabiko/core/sync'

import { StoreError } from '../errors.js'
import { parseResponseBody } from './parseResponseBody.js'
import { applyPulledRecords } from './serverRecords.js'
import { SYNCED_LISTS } from './syncedLists.js'
import { getSyncState, updateSyncState } from './syncStateRepository.js'

// Each chunk awaits SQLite, which lets the JavaScript thread handle touches within a page.
const APPLY_CHUNK_SIZE = 100

async function fetchPage(run, cursor) {
  const body = await run.sendRequest({ path: '/sync/pull', query: { since: cursor } })
  const page = parseResponseBody(pullResponseSchema, body)
  if (page.hasMore && page.cursor === cursor) throw new StoreError('invalidResponse', 'The cursor did not advance')
  return page
}

async function applyPage(run, transaction, page) {
  for (const list of SYNCED_LISTS) {
    const allInputs = page[list.listName]
    for (let startIndex = 0; startIndex < allInputs.length; startIndex += APPLY_CHUNK_SIZE) {
      const inputs = allInputs.slice(startIndex, startIndex + APPLY_CHUNK_SIZE)
      const writtenCount = await applyPulledRecords(transaction, { list, inputs, appVersion: run.appVersion })
      if (writtenCount > 0) run.markStale(list.tag)
    }
  }
  await updateSyncState(transaction, { cursor: page.cursor })
}

/** Pulls and stores every page after the stored cursor, and reports its progress as `phase`. */
export async function pullChanges(run, phase) {
  let { cursor } = await getSyncState(run.database)
  let recordCount = 0
  let page
  do {
    page = await fetchPage(run, cursor)
    await run.runTransaction((transaction) => applyPage(run, transaction, page))
    cursor = page.cursor
    for (const { listName } of SYNCED_LISTS) recordCount += page[listName].length
    if (page.hasMore) run.reportProgress({ phase, recordCount })
  } while (page.hasMore)
}
