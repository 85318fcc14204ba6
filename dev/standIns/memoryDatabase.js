import { executeSql } from './executeSql.js'

/** Real SQLite in memory, from the initialized sqlite-wasm module `sqlite3`. The data survives a second `open`. */
export function createMemoryDatabase(sqlite3) {
  let connection = null
  return {
    async open() {
      connection ??= new sqlite3.oo1.DB(':memory:')
    },
    execute: async (sql, parameters) => executeSql(sqlite3, connection, sql, parameters)
  }
}
