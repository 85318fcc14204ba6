import { reviseRecord } from '@yamabiko/core'

/**
 * Returns the reads and writes that the synced tables share. Columns have the names of the record's fields.
 * `derivedColumns` maps each device-only column to a function of the record; it is null for a tombstone.
 */
export function createRecordTable({ tableName, fieldNames, booleanFields = [], jsonFields = [], derivedColumns = {} }) {
  const columnNames = [...fieldNames, ...Object.keys(derivedColumns)]
  const deriveFunctions = Object.values(derivedColumns)
  const allBooleanFields = ['deleted', ...booleanFields]
  const updatedColumnNames = [...columnNames, 'isPending'].filter((columnName) => columnName !== 'id')

  // The rows are bound as one JSON array, so one statement writes any number of them.
  // `->>` converts a JSON boolean to 0 or 1 and a JSON object to its text.
  // Without the materialized JSONB, SQLite would serialize and parse each row again for every column.
  const upsertSql = `
    WITH records AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?2))
    INSERT INTO ${tableName} (${columnNames.join(', ')}, isPending)
    SELECT ${columnNames.map((_, index) => `value ->> ${index}`).join(', ')}, ?1 FROM records WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updatedColumnNames.map((name) => `${name} = excluded.${name}`).join(', ')}`

  function encodeRecord(record) {
    const values = fieldNames.map((fieldName) => record[fieldName])
    for (const deriveValue of deriveFunctions) values.push(record.deleted ? null : deriveValue(record))
    return values
  }

  function decodeRow(row) {
    for (const fieldName of allBooleanFields) row[fieldName] = Boolean(row[fieldName])
    for (const fieldName of jsonFields) row[fieldName] = JSON.parse(row[fieldName])
    return row
  }

  /** Returns whole records. `clause` is the SQL after the table name, such as `WHERE deleted = 0 LIMIT ?`. */
  async function selectRecords(executor, clause, parameters, selectedFields = fieldNames) {
    const rows = await executor.query(`SELECT ${selectedFields.join(', ')} FROM ${tableName} ${clause}`, parameters)
    return rows.map(decodeRow)
  }

  /**
   * Returns the stored records among `ids`, tombstones included, in no particular order.
   * The optional `selectedFields` narrows them, and must include every boolean and JSON field.
   */
  function getRecords(executor, ids, selectedFields) {
    return selectRecords(
      executor,
      'WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(ids)],
      selectedFields
    )
  }

  /** Inserts or replaces `records` as given; an omitted field becomes null. Pulled records pass `isPending: false`. */
  async function writeRecords(executor, records, { isPending = true } = {}) {
    await executor.query(upsertSql, [Number(isPending), JSON.stringify(records.map(encodeRecord))])
  }

  /** Stores a local edit of existing `records` that affects only `editedColumns`, which may name derived columns. */
  async function writeColumns(executor, records, editedColumns) {
    const getters = [...editedColumns, 'id'].map((name) => derivedColumns[name] ?? ((record) => record[name]))
    const assignments = editedColumns.map((name, index) => `${name} = value ->> ${index}`)
    await executor.query(
      `UPDATE ${tableName} SET ${assignments.join(', ')}, isPending = 1
      FROM json_each(?) WHERE ${tableName}.id = value ->> ${editedColumns.length}`,
      [JSON.stringify(records.map((record) => getters.map((getValue) => getValue(record))))]
    )
  }

  /** Deletes or restores the records with `ids`. Either is an edit with a greater `updatedAt`. */
  async function setDeleted(transaction, ids, deleted) {
    const records = await getRecords(transaction, ids)
    const revisedRecords = records
      .filter((record) => record.deleted !== deleted)
      .map((record) => reviseRecord(record, { deleted }))
    await writeRecords(transaction, revisedRecords)
  }

  return { tableName, selectRecords, getRecords, writeRecords, writeColumns, setDeleted }
}
