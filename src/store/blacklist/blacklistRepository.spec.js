import { openTestStore } from '../../../test/store/openTestStore.js'
import { blacklistTable, findBlacklistEntry, listBlacklistEntries, saveBlacklistEntry } from './blacklistRepository.js'

let database
let entry

beforeEach(async () => {
  database = (await openTestStore()).database
  entry = await saveBlacklistEntry(database, { callsign: 'JA1ABC', reason: 'QRM' })
})

test.each(['JA1ABC', 'JA1ABC/7', 'KH6/JA1ABC'])('%s matches its base callsign', async (callsign) => {
  expect(await findBlacklistEntry(database, callsign)).toEqual(entry)
})

test.each(['JA1AB', 'JA1ABCD'])('%s does not match', async (callsign) => {
  expect(await findBlacklistEntry(database, callsign)).toBeNull()
})

test('adding a listed callsign edits its entry', async () => {
  await saveBlacklistEntry(database, { callsign: 'JA1ABC/1', reason: 'Jamming' })
  expect(await listBlacklistEntries(database)).toMatchObject([
    { id: entry.id, addedAt: entry.addedAt, reason: 'Jamming' }
  ])
})

test('adding a callsign again replaces its purged tombstone', async () => {
  await blacklistTable.writeRecords(database, [{ id: entry.id, updatedAt: '2999-01-01T00:00:00.000Z', deleted: true }])
  await saveBlacklistEntry(database, { callsign: 'JA1ABC', reason: 'Again' })
  expect(await listBlacklistEntries(database)).toMatchObject([
    { callsign: 'JA1ABC', updatedAt: '2999-01-01T00:00:00.001Z' }
  ])
})

test('changing an entry’s callsign removes the old callsign', async () => {
  await saveBlacklistEntry(database, { callsign: 'JA1ABD', reason: 'QRM', editedId: entry.id })
  expect(await listBlacklistEntries(database)).toMatchObject([{ callsign: 'JA1ABD' }])
})
