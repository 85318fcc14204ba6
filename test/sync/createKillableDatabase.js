import { executeSql } from '../../dev/standIns/executeSql.js'

/**
 * An in-memory database service that simulates a killed process: `killAfter(statementCount)` fails every later
 * statement until the next `open`, which discards an unfinished transaction as SQLite's recovery does.
 */
export function createKillableDatabase(sqlite3) {
  const connection = new sqlite3.oo1.DB(':memory:')
  let remainingStatementCount = Infinity
  return {
    async open() {
      remainingStatementCount = Infinity
      if (!sqlite3.capi.sqlite3_get_autocommit(connection)) connection.exec('ROLLBACK')
    },
    async execute(sql, parameters) {
      if (remainingStatementCount === 0) throw new Error('The process was killed')
      remainingStatementCount -= 1
      return executeSql(sqlite3, connection, sql, parameters)
    },
    killAfter(statementCount) {
      remainingStatementCount = statementCount
    },
    close: () => connection.close()
  }
}
