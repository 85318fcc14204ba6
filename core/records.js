import { v5 as createNameBasedUuid, v7 as createTimeOrderedUuid } from 'uuid'

// Part of the stored format: devices derive the same blacklist entry id from this namespace.
const BLACKLIST_UUID_NAMESPACE = '6f1d0c52-8a4e-4b77-9d35-2c9b7e41a0f3'

export const PRESET_KINDS = ['radio', 'antenna']
export const PRESET_FIELDS = ['id', 'kind', 'name', 'detail', 'createdAt', 'updatedAt', 'deleted']
export const BLACKLIST_ENTRY_FIELDS = ['id', 'callsign', 'reason', 'addedAt', 'updatedAt', 'deleted']

/** Length limits of typed text. They keep a typed record far below `MAX_RECORD_BYTES`. */
export const MAX_LINE_LENGTH = 200
export const MAX_REMARKS_LENGTH = 4000

/** The largest record that sync accepts, measured as UTF-8 JSON. */
export const MAX_RECORD_BYTES = 64 * 1024

/** Returns the live record with `fields` and `identity` (`id`, `createdAt`, `updatedAt`). */
export function attachIdentity(fields, identity) {
  // Adding properties after a leading spread measured three times slower in the import benchmark.
  return Object.assign({ id: null, ...fields }, identity, { deleted: false })
}

/** Adds an id and timestamps to the `fields` of a new Qso or Preset. */
export function createRecord(fields, timestamp = new Date().toISOString()) {
  return attachIdentity(fields, { id: createTimeOrderedUuid(), createdAt: timestamp, updatedAt: timestamp })
}

export function createBlacklistEntry({ callsign, reason }, timestamp = new Date().toISOString()) {
  const id = createNameBasedUuid(callsign, BLACKLIST_UUID_NAMESPACE)
  return { id, callsign, reason, addedAt: timestamp, updatedAt: timestamp, deleted: false }
}

/** Applies `changes` to `record`. `updatedAt` always increases, even if the clock was set back. */
export function reviseRecord(record, changes, nowMs = Date.now()) {
  const updatedAtMs = Math.max(nowMs, Date.parse(record.updatedAt) + 1)
  return { ...record, ...changes, updatedAt: new Date(updatedAtMs).toISOString() }
}
