import {
  addMilliseconds,
  buildQso,
  createRecord,
  DUPLICATE_WINDOW_MS,
  editQso,
  getBaseCallsign,
  getBureauSortKey,
  getCallArea,
  isDuplicate,
  normalizeSearchText,
  QSO_FIELDS
} from '@yamabiko/core'

import { createRecordTable } from '../db/createRecordTable.js'
import { StoreError } from '../errors.js'

function buildSearchText({ callsign, name, frequencyMhz, theirQth, theirAreaCode, theirGrid, remarks }) {
  const values = [callsign, name, frequencyMhz, theirQth, theirAreaCode, theirGrid, remarks]
  return normalizeSearchText(values.filter(Boolean).join(' '))
}

export const qsoTable = createRecordTable({
  tableName: 'qsos',
  fieldNames: QSO_FIELDS,
  booleanFields: ['qslRcvd'],
  jsonFields: ['sourceFields'],
  derivedColumns: {
    baseCallsign: (qso) => getBaseCallsign(qso.callsign),
    callArea: (qso) => getCallArea(qso.callsign),
    bureauSortKey: (qso) => (qso.qslSent === 'queued' ? getBureauSortKey(qso) : null),
    searchText: buildSearchText
  }
})

/** Returns the contact with `id`, or null if it is deleted or unknown. */
export async function getQso(executor, id) {
  const [qso] = await qsoTable.selectRecords(executor, 'WHERE id = ? AND deleted = 0', [id])
  return qso ?? null
}

export async function insertQso(transaction, input) {
  const qso = createRecord(buildQso(input))
  await qsoTable.writeRecords(transaction, [qso])
  return qso
}

/**
 * Applies `changes` to the stored contact, so that fields which sync changed meanwhile are kept.
 * If another device deleted the contact meanwhile, this newer edit restores it.
 */
export async function updateQso(transaction, { id, changes }) {
  const [storedQso] = await qsoTable.getRecords(transaction, [id])
  if (!storedQso?.callsign) throw new StoreError('qsoNotFound', `No Qso content is stored for id ${id}`)
  const editedQso = editQso(storedQso, changes)
  if (editedQso === storedQso) return storedQso
  const qso = { ...editedQso, deleted: false }
  await qsoTable.writeRecords(transaction, [qso])
  return qso
}

/** Returns the SQL `BETWEEN … AND …` for the times at which a contact duplicates one at `timeColumn`. */
export function buildDuplicateWindowSql(timeColumn) {
  const shiftTime = (offsetMs) => `strftime('%Y-%m-%dT%H:%M:%fZ', ${timeColumn}, '${offsetMs / 1000} seconds')`
  return `BETWEEN ${shiftTime(-DUPLICATE_WINDOW_MS)} AND ${shiftTime(DUPLICATE_WINDOW_MS)}`
}

/** Returns another stored contact that duplicates `qso` (`callsign`, `band`, `datetimeUtc`, optional `id`), or null. */
export async function findDuplicateQso(executor, qso) {
  const candidates = await qsoTable.selectRecords(
    executor,
    'WHERE deleted = 0 AND baseCallsign = ? AND datetimeUtc BETWEEN ? AND ?',
    [
      getBaseCallsign(qso.callsign),
      addMilliseconds(qso.datetimeUtc, -DUPLICATE_WINDOW_MS),
      addMilliseconds(qso.datetimeUtc, DUPLICATE_WINDOW_MS)
    ]
  )
  return candidates.find((candidate) => candidate.id !== qso.id && isDuplicate(candidate, qso)) ?? null
}

export async function countStationQsos(executor, baseCallsign) {
  const [{ qsoCount }] = await executor.query(
    'SELECT count(*) AS qsoCount FROM qsos WHERE deleted = 0 AND baseCallsign = ?',
    [baseCallsign]
  )
  return qsoCount
}
