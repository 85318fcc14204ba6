import { buildQso, editQso, getQsoChanges, getQsoInput, getTimestampRange } from '@yamabiko/core'

import { findDuplicateQso, insertQso, updateQso } from '../qsos/qsoRepository.js'

const DUPLICATE_KEY_FIELDS = ['callsign', 'band', 'datetimeUtc']

function findDuplicateOfForm(executor, form, nowMs) {
  const { editedQso } = form
  if (!editedQso) return findDuplicateQso(executor, buildQso(getQsoInput(form, nowMs)))
  const qso = editQso(editedQso, getQsoChanges(form))
  const hasSameKey = DUPLICATE_KEY_FIELDS.every((fieldName) => qso[fieldName] === editedQso[fieldName])
  return hasSameKey ? null : findDuplicateQso(executor, qso)
}

/**
 * Stores the valid `form`, whose Save was pressed at `nowMs`, and returns `{ qso }`.
 * Unless `allowsDuplicate`, it stores nothing and returns `{ duplicateQso }` if the form would create a duplicate.
 */
export async function saveForm(transaction, { form, nowMs, allowsDuplicate = false }) {
  const duplicateQso = allowsDuplicate ? null : await findDuplicateOfForm(transaction, form, nowMs)
  if (duplicateQso) return { duplicateQso }
  const qso = form.editedQso
    ? await updateQso(transaction, { id: form.editedQso.id, changes: getQsoChanges(form) })
    : await insertQso(transaction, getQsoInput(form, nowMs))
  return { qso }
}

/** Counts the contacts on `date` (`YYYY-MM-DD`) in `timeZone`. */
export async function countDayQsos(executor, { date, timeZone }) {
  const { start, end } = getTimestampRange({ fromDate: date, toDate: date }, timeZone)
  const [{ qsoCount }] = await executor.query(
    'SELECT count(*) AS qsoCount FROM qsos WHERE deleted = 0 AND datetimeUtc >= ? AND datetimeUtc < ?',
    [start, end]
  )
  return qsoCount
}
