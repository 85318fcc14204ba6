const WRITE_PATTERN = /\b(INSERT|UPDATE|DELETE|CREATE)\b/

const isWrite = (sql) => WRITE_PATTERN.test(sql)
const isRead = (sql) => sql.includes('SELECT') && !isWrite(sql)

// The messages are SQLite's own.
const STATEMENT_FAULTS = {
  read: { matchesSql: isRead, message: 'disk I/O error' },
  write: { matchesSql: isWrite, message: 'disk I/O error' },
  diskFull: { matchesSql: isWrite, message: 'database or disk is full' }
}

/** Adds `getFault` and `setFault` to the SQLite `driver`. A fault is `open`, `read`, `write`, `diskFull` or null. */
export function addDatabaseFaults(driver, initialFault = null) {
  let fault = initialFault
  return {
    ...driver,
    async open() {
      if (fault === 'open') throw new Error('unable to open database file')
      await driver.open()
    },
    async execute(sql, parameters) {
      const statementFault = STATEMENT_FAULTS[fault]
      if (statementFault?.matchesSql(sql)) throw new Error(statementFault.message)
      return driver.execute(sql, parameters)
    },
    getFault: () => fault,
    setFault(nextFault) {
      fault = nextFault
    }
  }
}
