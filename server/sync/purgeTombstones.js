const PURGE_BATCH_SIZE = 5000

// SKIP LOCKED leaves a row to the push or the other server process that is writing it.
const PURGE_SQL = `
  UPDATE records
  SET content = json_build_object('id', id, 'updatedAt', updated_at, 'deleted', true)::text, purge_at = NULL
  WHERE (account_id, id, list_name) IN (
    SELECT account_id, id, list_name FROM records WHERE purge_at <= now() LIMIT $1 FOR UPDATE SKIP LOCKED
  )`

/** Erases the content of the expired tombstones. Id, `updatedAt` and revision remain for devices that were away. */
export async function purgeTombstones(pool) {
  let result
  do {
    result = await pool.query(PURGE_SQL, [PURGE_BATCH_SIZE])
  } while (result.rowCount >= PURGE_BATCH_SIZE)
}
