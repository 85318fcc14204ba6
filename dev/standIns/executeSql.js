/** Runs `sql` on a sqlite-wasm `connection` and returns the rows as plain objects. */
export function executeSql(connection, sql, parameters) {
  const statement = connection.prepare(sql)
  try {
    if (parameters.length > 0) statement.bind(parameters)
    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : []
    const rows = []
    while (statement.step()) {
      const row = {}
      for (let index = 0; index < columnNames.length; index += 1) row[columnNames[index]] = statement.get(index)
      rows.push(row)
    }
    return rows
  } finally {
    statement.finalize()
  }
}
