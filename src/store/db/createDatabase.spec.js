import { setTimeout as waitMilliseconds } from 'node:timers/promises'

import { createMemoryDatabase } from '../../../dev/standIns/memoryDatabase.js'
import { sqlite3 } from '../../../test/store/openTestStore.js'
import { serializeError } from '../errors.js'
import { openDatabase } from './openDatabase.js'

let database

beforeEach(async () => {
  database = await openDatabase(createMemoryDatabase(sqlite3), [['CREATE TABLE notes (text TEXT)']])
})

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await transaction.query("INSERT INTO notes VALUES ('uncommitted')")
    await waitMilliseconds(10)
    throw new Error('Simulated failure')
  })
}

const listNotes = () => database.query('SELECT text FROM notes')

test('a failed transaction writes nothing', async () => {
  await Promise.allSettled([runFailingTransaction()])
  expect(await listNotes()).toEqual([])
})

test('a concurrent query does not read uncommitted rows', async () => {
  const [, notes] = await Promise.allSettled([runFailingTransaction(), waitMilliseconds(1).then(listNotes)])
  expect(notes.value).toEqual([])
})

test('a concurrent write survives another transaction’s rollback', async () => {
  await Promise.allSettled([
    runFailingTransaction(),
    waitMilliseconds(1).then(() => database.query("INSERT INTO notes VALUES ('kept')"))
  ])
  expect(await listNotes()).toEqual([{ text: 'kept' }])
})

test('a transaction that fills the disk fails with storageFull', async () => {
  await database.query('PRAGMA max_page_count = 4')
  const error = await database
    .runTransaction((transaction) => transaction.query('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]))
    .catch(serializeError)
  expect(error.code).toBe('storageFull')
})
