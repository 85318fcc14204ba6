// sqlite-wasm's `Stmt.bind` and `Stmt.get` convert values in JavaScript, which in an interpreted benchmark costs
// more than most queries. Text and columns therefore go through its C-style API. As in op-sqlite, numbers are doubles.

const textEncoder = new TextEncoder()

function bindParameter({ capi, wasm }, statement, parameterIndex, value) {
  if (typeof value !== 'string') {
    statement.bind(parameterIndex, value)
    return
  }
  // A UTF-16 code unit takes at most 3 bytes, and an allocation cannot be empty.
  const capacity = value.length * 3 + 1
  const pointer = wasm.alloc(capacity)
  const { written } = textEncoder.encodeInto(value, wasm.heap8u().subarray(pointer, pointer + capacity))
  statement.db.checkRc(
    capi.sqlite3_bind_text(statement.pointer, parameterIndex, pointer, written, capi.SQLITE_WASM_DEALLOC)
  )
}

function readColumn({ capi, wasm }, statementPointer, index) {
  const columnType = wasm.exports.sqlite3_column_type(statementPointer, index)
  if (columnType === capi.SQLITE_NULL) return null
  if (columnType === capi.SQLITE_TEXT) return wasm.cstrToJs(wasm.exports.sqlite3_column_text(statementPointer, index))
  return wasm.exports.sqlite3_column_double(statementPointer, index)
}

/** Runs `sql` on a `connection` of the sqlite-wasm module `sqlite3` and returns the rows as plain objects. */
export function executeSql(sqlite3, connection, sql, parameters) {
  const statement = connection.prepare(sql)
  try {
    parameters.forEach((value, index) => bindParameter(sqlite3, statement, index + 1, value))
    const { pointer } = statement
    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : []
    const rows = []
    while (statement.step()) {
      const row = {}
      for (let index = 0; index < columnNames.length; index += 1) {
        row[columnNames[index]] = readColumn(sqlite3, pointer, index)
      }
      rows.push(row)
    }
    return rows
  } finally {
    statement.finalize()
  }
}
