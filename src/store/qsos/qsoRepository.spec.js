import { createQsoInput } from '../../../test/fixtures/createQsoInput.js'
import { openTestStore } from '../../../test/store/openTestStore.js'
import { findDuplicateQso, getQso, insertQso, qsoTable, updateQso } from './qsoRepository.js'

let database
let qso

beforeEach(async () => {
  database = (await openTestStore()).database
  qso = await insertQso(
    database,
    createQsoInput({
      frequencyMhz: '7.0250',
      theirAreaCode: '0101',
      myQth: '35.681236,139.767125',
      powerW: 0.5,
      qslRcvd: true,
      remarks: '𠮷田 "TNX"\n73 \\ 📻',
      sourceFields: { adif: { SOTA_REF: 'JA/TK-001' } }
    })
  )
})

test('a stored contact reads back unchanged', async () => {
  expect(await getQso(database, qso.id)).toEqual(qso)
})

test('an edit marks a synced contact as pending', async () => {
  await qsoTable.writeRecords(database, [qso], { isPending: false })
  await updateQso(database, { id: qso.id, changes: { name: 'Bob' } })
  expect(await database.query('SELECT isPending FROM qsos')).toEqual([{ isPending: 1 }])
})

test('an edit keeps a field that another device changed meanwhile', async () => {
  await qsoTable.writeRecords(database, [{ ...qso, weather: 'Rain' }], { isPending: false })
  await updateQso(database, { id: qso.id, changes: { name: 'Bob' } })
  expect(await getQso(database, qso.id)).toMatchObject({ name: 'Bob', weather: 'Rain' })
})

test('an edit restores a contact that was deleted meanwhile', async () => {
  await qsoTable.setDeleted(database, [qso.id], true)
  await updateQso(database, { id: qso.id, changes: { name: 'Bob' } })
  expect(await getQso(database, qso.id)).toMatchObject({ name: 'Bob' })
})

test('a restore is newer than the deletion', async () => {
  await qsoTable.setDeleted(database, [qso.id], true)
  const [tombstone] = await qsoTable.getRecords(database, [qso.id])
  await qsoTable.setDeleted(database, [qso.id], false)
  const restoredQso = await getQso(database, qso.id)
  expect(Date.parse(restoredQso.updatedAt)).toBeGreaterThan(Date.parse(tombstone.updatedAt))
})

describe('findDuplicateQso', () => {
  test('finds a contact two minutes earlier', async () => {
    const newQso = { callsign: 'JA1ABC', band: '40m', datetimeUtc: '2026-01-05T01:02:00.000Z' }
    expect(await findDuplicateQso(database, newQso)).toMatchObject({ id: qso.id })
  })

  test('does not report a contact as its own duplicate', async () => {
    expect(await findDuplicateQso(database, qso)).toBeNull()
  })
})
