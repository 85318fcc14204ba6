import { getBaseCallsign } from '@yamabiko/core'
import { createImportPlanner } from '@yamabiko/core/formats'

import { buildDuplicateWindowSql } from '../qsos/qsoRepository.js'
import { processInPages } from '../tasks.js'

const MATCH_COLUMNS = 'qsos.id, callsign, band, datetimeUtc, mode, updatedAt, deleted'

// One index seek for each row, so that the cost depends on the file's size and not on the log's.
const CANDIDATES_SQL = `
  SELECT ${MATCH_COLUMNS}
  FROM (SELECT DISTINCT value ->> 0 AS rowCallsign, value ->> 1 AS rowTime FROM json_each(?))
  CROSS JOIN qsos INDEXED BY qsosByStation
  WHERE deleted = 0 AND baseCallsign = rowCallsign AND datetimeUtc ${buildDuplicateWindowSql('rowTime')}
  UNION
  SELECT ${MATCH_COLUMNS} FROM qsos WHERE id IN (SELECT value FROM json_each(?))`

/** Returns the live contacts that could duplicate one of `rows`, and the records that have one of their ids. */
function selectCandidates(executor, rows) {
  const stationTimes = rows.map(({ qso }) => [getBaseCallsign(qso.callsign), qso.datetimeUtc])
  const ids = rows.filter((row) => row.identity).map((row) => row.identity.id)
  return executor.query(CANDIDATES_SQL, [JSON.stringify(stationTimes), JSON.stringify(ids)])
}

async function getChangeCount(executor) {
  const [{ changeCount }] = await executor.query('SELECT total_changes() AS changeCount')
  return changeCount
}

/** Divides the `rows` of a file into `newRows` and `skippedRows` by comparing them with the log. */
export async function planImport(executor, rows, reportProgress) {
  const plan = { changeCount: await getChangeCount(executor), newRows: [], skippedRows: [] }
  const planner = createImportPlanner(rows)
  await processInPages(rows, reportProgress, async (pageRows) => {
    planner.addStoredQsos(await selectCandidates(executor, pageRows))
    const { newRows, skippedRows } = planner.classifyRows(pageRows)
    plan.newRows.push(...newRows)
    plan.skippedRows.push(...skippedRows)
  })
  return plan
}

/** Tests that nothing, such as sync, has written to the database since `plan` was made. */
export async function isPlanCurrent(executor, plan) {
  return plan.changeCount === (await getChangeCount(executor))
}
