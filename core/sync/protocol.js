import { z } from 'zod'

import { DAY_MS } from '../dates.js'
import { MAX_RECORD_BYTES } from '../records.js'

/** The keys under which a push or a pulled page lists its records. */
const RECORD_LIST_NAMES = ['qsos', 'presets', 'blacklistEntries']

/** The limits of one push and of one pulled page. */
export const MAX_BATCH_RECORD_COUNT = 500
export const MAX_BATCH_BYTES = 2 * 1024 * 1024

export const OVERSIZED_RECORD_REASON = `record: Larger than ${MAX_RECORD_BYTES} bytes`

/** How long a tombstone keeps its content. Its id and `updatedAt` are kept indefinitely. */
export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS

/** Returns an object with the value `createValue(listName)` for each of `RECORD_LIST_NAMES`. */
export function mapRecordLists(createValue) {
  return Object.fromEntries(RECORD_LIST_NAMES.map((listName) => [listName, createValue(listName)]))
}

// Messages leave their records to `parseRecord`, so that an invalid record does not block the others.
const recordListsSchema = z.object(
  mapRecordLists(() =>
    z
      .array(z.unknown())
      .nullish()
      .transform((records) => records ?? [])
  )
)

// Ignoring an unknown list would acknowledge records that were not stored.
export const pushRequestSchema = z.strictObject(recordListsSchema.shape)

export const pullResponseSchema = recordListsSchema.extend({ cursor: z.string().min(1), hasMore: z.boolean() })

export const pushResponseSchema = z.object({
  superseded: recordListsSchema,
  rejected: z.array(z.object({ id: z.string().nullable(), reason: z.string() })).default([])
})
