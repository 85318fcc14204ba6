import { mapRecordLists } from '@yamabiko/core/sync'

/** Converts `rows` of the `records` table to `{ qsos, presets, blacklistEntries }`. */
export function groupRecordRows(rows) {
  const recordLists = mapRecordLists(() => [])
  for (const row of rows) recordLists[row.list_name].push(JSON.parse(row.content))
  return recordLists
}
