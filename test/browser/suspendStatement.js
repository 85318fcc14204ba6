/** Lets `passCount` statements that contain `sqlText` run, then suspends the next until `resumeStatement()`. */
export async function suspendStatement({ page }, sqlText, passCount) {
  await page.evaluate(
    ([text, count]) => {
      const { database } = globalThis.preview.services
      const { execute } = database
      let matchCount = 0
      database.execute = async (sql, parameters) => {
        if (sql.includes(text) && matchCount++ === count)
          await new Promise((resolve) => (globalThis.resumeStatement = resolve))
        return execute(sql, parameters)
      }
    },
    [sqlText, passCount]
  )
  return {
    waitUntilSuspended: () => page.waitForFunction(() => 'resumeStatement' in globalThis),
    resumeStatement: () => page.evaluate(() => globalThis.resumeStatement())
  }
}
