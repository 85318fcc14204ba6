/**
 * Wraps the SQLite `driver` so that calls run one at a time. A transaction holds the lock until it ends, so no
 * other caller reads its uncommitted rows.
 *
 * Repositories take an `executor`, which is either the returned database or the argument of `runTransaction`'s
 * callback. That callback must use only its argument: a call on the database would wait for the callback itself.
 */
export function createDatabase(driver) {
  const transaction = { query: (sql, parameters = []) => driver.execute(sql, parameters) }
  let lastTask = Promise.resolve()

  function enqueueTask(task) {
    const result = lastTask.then(task)
    lastTask = result.then(ignoreResult, ignoreResult)
    return result
  }

  async function executeTransaction(callback) {
    await transaction.query('BEGIN IMMEDIATE')
    try {
      const result = await callback(transaction)
      await transaction.query('COMMIT')
      return result
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK then fails.
      await transaction.query('ROLLBACK').catch(ignoreResult)
      throw error
    }
  }

  return {
    query: (sql, parameters) => enqueueTask(() => transaction.query(sql, parameters)),
    runTransaction: (callback) => enqueueTask(() => executeTransaction(callback))
  }
}

function ignoreResult() {}
