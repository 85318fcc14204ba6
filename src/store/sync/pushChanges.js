import { MAX_RECORD_BYTES } from '@yamabiko/core'
import { MAX_BATCH_RECORD_COUNT, OVERSIZED_RECORD_REASON, pushResponseSchema } from '@yamabiko/core/sync'

import { savePushedQsoIds } from './duplicateRepository.js'
import { parseResponseBody } from './parseResponseBody.js'
import {
  acknowledgeRecords,
  countPendingRecords,
  getPurgedForm,
  listPendingRecords,
  saveRejections
} from './pendingRepository.js'
import { applySupersedingRecords } from './serverRecords.js'
import { SYNCED_LISTS } from './syncedLists.js'

// A full batch would exceed the request timeout on a throttled mobile plan. Batches therefore start small and
// double after each fast request. The maximum is below the default body limit of common reverse proxies.
const MIN_BATCH_BYTES = MAX_RECORD_BYTES
const MAX_BATCH_BYTES = 1_000_000
const FAST_REQUEST_MS = 2500

function measureRecordBytes(record) {
  return new TextEncoder().encode(JSON.stringify(record)).length
}

/** Returns the leading `pendingRecords` that fit `maxBytes`, and a rejection for each one that no push can carry. */
function createBatch(pendingRecords, maxBytes) {
  const records = []
  const rejections = []
  let totalBytes = 0
  for (const record of pendingRecords) {
    const recordBytes = measureRecordBytes(record)
    if (recordBytes <= MAX_RECORD_BYTES) {
      totalBytes += recordBytes
      if (totalBytes > maxBytes) break
      records.push(record)
    } else if (record.deleted) {
      records.push(getPurgedForm(record))
    } else {
      rejections.push({ id: record.id, updatedAt: record.updatedAt, reason: OVERSIZED_RECORD_REASON })
    }
  }
  return { records, rejections }
}

async function applyPushResponse(run, transaction, { list, records, response }) {
  const reasonsById = new Map(response.rejected.map(({ id, reason }) => [id, reason]))
  const acceptedRecords = records.filter(({ id }) => !reasonsById.has(id))
  const rejections = records
    .filter(({ id }) => reasonsById.has(id))
    .map(({ id, updatedAt }) => ({ id, updatedAt, reason: reasonsById.get(id) }))
  await saveRejections(transaction, rejections)
  await acknowledgeRecords(transaction, list, acceptedRecords)
  if (list.listName === 'qsos') await savePushedQsoIds(transaction, acceptedRecords)

  const inputs = response.superseded[list.listName]
  const writtenCount = await applySupersedingRecords(transaction, { list, inputs, appVersion: run.appVersion })
  if (writtenCount > 0) run.markStale(list.tag)
}

/** Pushes `records` of `list`, stores the outcome and returns the duration of the request in milliseconds. */
async function pushBatch(run, list, records) {
  const startMs = Date.now()
  const body = await run.sendRequest({ method: 'POST', path: '/sync/push', body: { [list.listName]: records } })
  const durationMs = Date.now() - startMs
  const response = parseResponseBody(pushResponseSchema, body)
  await run.runTransaction((transaction) => applyPushResponse(run, transaction, { list, records, response }))
  return durationMs
}

/** Pushes every pending record and returns the number sent. */
export async function pushChanges(run) {
  const totalCount = await countPendingRecords(run.database)
  let recordCount = 0
  let batchBytes = MIN_BATCH_BYTES
  for (const list of SYNCED_LISTS) {
    for (;;) {
      const pendingRecords = await listPendingRecords(run.database, list)
      if (pendingRecords.length === 0) break
      const { records, rejections } = createBatch(pendingRecords, batchBytes)
      if (rejections.length > 0) await run.runTransaction((transaction) => saveRejections(transaction, rejections))
      if (records.length === 0) continue

      const durationMs = await pushBatch(run, list, records)
      const wasBatchFull = records.length + rejections.length < pendingRecords.length
      if (wasBatchFull && durationMs < FAST_REQUEST_MS) batchBytes = Math.min(batchBytes * 2, MAX_BATCH_BYTES)
      recordCount += records.length
      if (totalCount > MAX_BATCH_RECORD_COUNT) {
        run.reportProgress({ phase: 'push', recordCount, totalCount: Math.max(totalCount, recordCount) })
      }
    }
  }
  return recordCount
}
