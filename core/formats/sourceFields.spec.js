import { exportLog, formatAdifRecord, formatHamlogRow, readQsos } from '../../test/fixtures/logFiles.js'
import { editQso } from '../qsos/editQso.js'

async function editImportedQso(text, changes) {
  const [qso] = await readQsos(text)
  return editQso(qso, changes)
}

test.each([
  [{ qslRcvd: true }, 'EH*'],
  [{ qslRoute: 'direct' }, 'DH '],
  [{ qslSent: 'no' }, 'E  '],
  [{ name: '太郎' }, 'EH ']
])('after the edit %j the HAMLOG marks "EH " are exported as "%s"', async (changes, expected) => {
  const qso = await editImportedQso(formatHamlogRow({ qsl: 'EH ' }), changes)
  expect(exportLog('hamlog', [qso]).text).toContain(`"${expected}"`)
})

test('edited remarks replace both HAMLOG remarks cells', async () => {
  const qso = await editImportedQso(formatHamlogRow({ remarks1: 'one', remarks2: 'two' }), { remarks: 'new' })
  expect(exportLog('hamlog', [qso]).text).toContain('"new","","0"')
})

test('a new callsign drops only the tags about the other station', async () => {
  const text = formatAdifRecord({ CQZ: '25', EMAIL: 'taro@example.jp', MY_SOTA_REF: 'JA/TK-001' })
  const qso = await editImportedQso(text, { callsign: 'K1QRB' })
  expect(qso.sourceFields).toEqual({ adif: { MY_SOTA_REF: 'JA/TK-001' } })
})

test('an edit of a field drops the unreadable CSV cell of that field', async () => {
  const qso = await editImportedQso('Call,Date,Power\nJA1QRA,2026-01-05,QRP', { powerW: 5 })
  expect(qso.sourceFields).toBeNull()
})
