import { createStoredQso } from '../../../test/fixtures/createStoredQso.js'
import { exportLog, formatAdifRecord, readLogContent, readQsos } from '../../../test/fixtures/logFiles.js'

test('starts with the byte order mark that Japanese Excel needs', () => {
  expect([...exportLog('csv', []).bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
})

test.each(['=1+1', '+A1', '-A1', '@JA1QRA', '＝1+1'])('keeps %s from being a formula', (remarks) => {
  expect(exportLog('csv', [createStoredQso({ remarks })]).text).toContain(`,'${remarks},`)
})

test('writes signed reports as they are', () => {
  expect(exportLog('csv', [createStoredQso({ rstSent: '-12', rstRcvd: '+03' })]).text).toContain(',-12,+03,')
})

test('writes an imported MFSK FT4 contact as FT4', async () => {
  const qsos = await readQsos(formatAdifRecord({ FREQ: '14.080', SUBMODE: 'FT4', MODE: 'MFSK' }))
  expect(exportLog('csv', qsos).text).toContain(',14.080,20m,FT4,,')
})

test('imports unchanged after Japanese Excel has saved it', async () => {
  const qso = createStoredQso({ name: '太郎', theirAreaCode: '0101', qslRcvd: true, qslRcvdDate: '2026-02-01' })
  const text = exportLog('csv', [qso]).text.replace(',0101,', ',101,').replace(',true,2026-02-01,', ',TRUE,2026/2/1,')
  expect(await readQsos(text, { fileEncoding: 'cp932' })).toEqual([qso])
})

test('a row without a valid id is a new contact', async () => {
  const qso = createStoredQso()
  const { rows } = await readLogContent(exportLog('csv', [qso]).text.replace(qso.id, '17'))
  expect(rows).toMatchObject([{ identity: null }])
})

test('a damaged sourceFields cell is kept as text', async () => {
  const { text } = exportLog('csv', [createStoredQso({ sourceFields: { adif: { CQZ: '25' } } })])
  const [qso] = await readQsos(text.replace('}}', ''))
  expect(qso.sourceFields).toEqual({ csv: { sourceFields: '{"adif":{"CQZ":"25"' } })
})

test('a card date that Excel rewrote in an unknown order is kept as text', async () => {
  const { text } = exportLog('csv', [createStoredQso({ qslRcvd: true, qslRcvdDate: '2026-02-01' })])
  expect(await readQsos(text.replace(',2026-02-01,', ',01.02.26,'))).toMatchObject([
    { qslRcvd: true, qslRcvdDate: null, sourceFields: { csv: { qslRcvdDate: '01.02.26' } } }
  ])
})
