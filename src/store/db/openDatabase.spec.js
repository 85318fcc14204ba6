import { createMemoryDatabase } from '../../../dev/standIns/memoryDatabase.js'
import { sqlite3 } from '../../../test/store/openTestStore.js'
import { openDatabase } from './openDatabase.js'

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('stored')"]
const ADD_AUTHOR = ['ALTER TABLE notes ADD COLUMN author TEXT']

let driver

beforeEach(async () => {
  driver = createMemoryDatabase(sqlite3)
  await openDatabase(driver, [CREATE_NOTES])
})

test('applies only the missing migrations', async () => {
  const database = await openDatabase(driver, [CREATE_NOTES, ADD_AUTHOR])
  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'stored', author: null }])
})

test('a failed migration leaves the schema and rows of the previous version', async () => {
  await expect(openDatabase(driver, [CREATE_NOTES, ADD_AUTHOR, ['DELETE FROM notes', 'INVALID SQL']])).rejects.toThrow(
    'syntax error'
  )
  const database = await openDatabase(driver, [CREATE_NOTES])
  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'stored' }])
})

test('refuses a database from a newer release', async () => {
  await expect(openDatabase(driver, [])).rejects.toMatchObject({ code: 'schemaTooNew' })
})

test('keeps temporary tables and sorts in memory', async () => {
  const TEMP_STORE_MEMORY = 2
  const database = await openDatabase(driver, [CREATE_NOTES])
  expect(await database.query('PRAGMA temp_store')).toEqual([{ temp_store: TEMP_STORE_MEMORY }])
})
