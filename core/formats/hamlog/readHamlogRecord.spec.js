import { formatHamlogRow, readLogContent, readQsos } from '../../../test/fixtures/logFiles.js'

test('reads the zone and the no-card mark of each row', async () => {
  const text =
    'JA1QRA,2026/01/01,08:30J,599,599,7,CW,,,"N  ",,,,,0\nK1QRB,2026/01/01,08:30U,599,599,14,CW,,,"J  ",,,,,8'
  expect(await readQsos(text)).toMatchObject([
    { datetimeUtc: '2025-12-31T23:30:00.000Z', qslRoute: 'none', qslSent: 'no' },
    { datetimeUtc: '2026-01-01T08:30:00.000Z', qslRoute: 'bureau', qslSent: 'queued' }
  ])
})

test.each([
  [
    { his: '-10', my: '59+' },
    { rstSent: '-10', rstRcvd: '59+' }
  ],
  [{ date: '58/05/05' }, { datetimeUtc: '1958-05-05T01:00:00.000Z' }],
  [{ time: '10:00' }, { datetimeUtc: '2026-01-05T01:00:00.000Z' }],
  [{ frequency: '1295.1200' }, { frequencyMhz: '1295.1200', band: '23cm' }],
  [{ frequency: '1200' }, { frequencyMhz: null, band: '23cm' }],
  [{ frequency: '10.1G' }, { frequencyMhz: null, band: '3cm' }],
  [{ frequency: '145/435' }, { frequencyMhz: '145', band: '2m' }],
  [{ frequency: 'V/U' }, { frequencyMhz: 'V/U', band: null }],
  [{ mode: 'A3J' }, { mode: 'SSB', submode: null }],
  [{ mode: 'D-STAR' }, { mode: 'DV', submode: 'D-STAR' }],
  [{ mode: 'JT65' }, { mode: 'other', submode: 'JT65' }],
  [{ code: '18010A' }, { theirAreaCode: '18010A' }],
  [{ code: '784A' }, { theirAreaCode: null }],
  [{ qsl: 'J *' }, { qslRoute: 'bureau', qslSent: 'queued', qslRcvd: true }],
  [{ qsl: 'DN' }, { qslRoute: 'direct', qslSent: 'sent', qslRcvd: false }],
  [{ qsl: '  *' }, { qslRoute: 'none', qslSent: 'no', qslRcvd: true }],
  [{ remarks1: '山頂', remarks2: '%東京都%' }, { remarks: '山頂 %東京都%' }],
  [{ remarks2: '山頂,強風' }, { remarks: '山頂,強風' }],
  [{ remarks2: '%%' }, { remarks: null }]
])('reads %j as %j', async (cells, expected) => {
  expect(await readQsos(formatHamlogRow(cells))).toMatchObject([expected])
})

test.each([
  ['a record number', `12,${formatHamlogRow()}`],
  ['a user marker', formatHamlogRow({ userMarker: 'hQSL' })],
  ['both', `12,${formatHamlogRow({ userMarker: 'hQSL' })}`],
  ['missing trailing cells', 'JA1QRA,26/01/05,10:00J,599,579,7.012,CW'],
  ['a header that the user added', `Call,Date,Time,His,My,Freq,Mode\r\n${formatHamlogRow()}`]
])('reads a row with %s', async (_name, text) => {
  expect(await readLogContent(text)).toMatchObject({
    format: 'hamlog-csv',
    rows: [{ qso: { callsign: 'JA1QRA', frequencyMhz: '7.012', mode: 'CW' } }],
    failures: []
  })
})

test('an ordinary row needs no source fields', async () => {
  expect(await readQsos(formatHamlogRow({ qsl: 'J**', remarks1: 'TNX' }))).toMatchObject([{ sourceFields: null }])
})

test('a table whose header shows that columns were deleted is read by that header', async () => {
  const header = 'Call,Date,Time,His,My,Freq,Mode,QSL,Name,QTH,Remarks1,Remarks2'
  const qsos = await readQsos(`${header}\nJA1QRA,2026/1/5,10:00J,59,59,7.1,SSB,J,太郎,八王子市,,`)
  expect(qsos).toMatchObject([{ datetimeUtc: '2026-01-05T01:00:00.000Z', name: '太郎', theirAreaCode: null }])
})
