// Served unbundled, because sqlite-wasm needs `import.meta`, which Metro does not support.
import { executeSql } from '/standIns/executeSql.js'
import initializeSqlite from '/vendor/sqlite/sqlite3.mjs'

const RETRY_INTERVAL_MS = 50

let sqlite3 = null
let pool = null
let connection = null

/**
 * After a reload, the previous page's worker holds its files for a moment longer than the page held the Web Lock.
 * sqlite-wasm deletes its storage if it fails to open a file, so every file must be free first.
 */
async function waitForFileAccess(handle) {
  if (handle.kind === 'directory') {
    for await (const childHandle of handle.values()) await waitForFileAccess(childHandle)
    return
  }
  try {
    const accessHandle = await handle.createSyncAccessHandle()
    accessHandle.close()
  } catch (error) {
    if (error.name !== 'NoModificationAllowedError') throw error
    await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS))
    await waitForFileAccess(handle)
  }
}

async function openPool() {
  await waitForFileAccess(await navigator.storage.getDirectory())
  // The only warning is about the `opfs` VFS, which is not used.
  globalThis.sqlite3ApiConfig = { warn: () => {} }
  sqlite3 = await initializeSqlite()
  return sqlite3.installOpfsSAHPoolVfs({})
}

const OPERATIONS = {
  async open() {
    if (connection) return
    pool ??= await openPool()
    connection = new pool.OpfsSAHPoolDb('/yamabiko.sqlite')
    // Without shared memory, SQLite supports WAL only in this mode.
    connection.exec('PRAGMA locking_mode = EXCLUSIVE')
    // Each file access is slow in a browser, so larger pages shorten a bulk write.
    connection.exec('PRAGMA page_size = 32768')
  },
  execute: (sql, parameters) => executeSql(sqlite3, connection, sql, parameters),
  async deleteFiles() {
    pool ??= await openPool()
    connection?.close()
    await pool.wipeFiles()
  }
}

addEventListener('message', async ({ data: { operationName, operationArguments }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: await OPERATIONS[operationName](...operationArguments) })
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message })
  }
})
