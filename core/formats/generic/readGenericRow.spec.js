import { readQsos } from '../../../test/logFiles.js'

test.each([
  ['2026.1.5', '903'],
  ['5-Jan-26', '9:03 AM'],
  ['January 5, 2026', '09:03:00'],
  ['令和8年1月5日(月)', '午前9時3分'],
  ['46027', '0.377083333'],
  ['46027.377083333', ''],
  ['2026-01-04', '11:03 PM -1000']
])('reads the date %s with the time "%s"', async (date, time) => {
  const [qso] = await readQsos(`Call,Date,Time\nJA1QRA,"${date}",${time}`)
  expect(qso.datetimeUtc).toBe('2026-01-05T09:03:00.000Z')
})

test.each([
  ['Freq', '10120', { frequencyMhz: '10.12' }],
  ['Freq', '10000', { band: '3cm' }],
  ['Freq (MHz)', '10120', { band: '3cm' }],
  ['Freq', '7025 kHz', { frequencyMhz: '7.025' }],
  ['Freq', '1,295.12', { frequencyMhz: '1295.12' }],
  ['Freq', '433.00', { frequencyMhz: '433.00' }],
  ['Freq', '1.4074E+01', { frequencyMhz: '14.074' }],
  ['JCC', '101', { theirAreaCode: '0101' }],
  ['JCC', '10103', { theirAreaCode: '010103' }],
  ['JCC', '1002', { theirAreaCode: '1002' }],
  ['JCC', '=""0101""', { theirAreaCode: '0101' }],
  ['RST Sent', '599.0', { rstSent: '599' }],
  ['Power', '500mW', { powerW: 0.5 }],
  ['Power', '1,000', { powerW: 1000 }],
  ['Power', 'QRP', { powerW: null, sourceFields: { csv: { powerW: 'QRP' } } }],
  ['QSL', 'ダイレクト', { qslRoute: 'direct', qslSent: 'queued' }],
  ['QSL', 'J**', { qslRoute: 'bureau', qslSent: 'sent', qslRcvd: true }],
  ['QSL', 'LoTW', { qslRoute: 'none', sourceFields: { csv: { qslRoute: 'LoTW' } } }],
  ['QSL発送', '2026/2/1', { qslSent: 'sent', qslSentDate: '2026-02-01' }],
  ['QSL受領', '済', { qslRcvd: true }],
  ['QSL受領', '未', { qslRcvd: false }]
])('reads %s %s as %j', async (header, cell, expected) => {
  expect(await readQsos(`Call,Date,${header}\nJA1QRA,2026-01-05,"${cell}"`)).toMatchObject([expected])
})

test('a point groups thousands in a row that has a decimal comma', async () => {
  expect(await readQsos('Call;Date;Freq;Power\nJA1QRA;2026-01-05;7,025;1.000')).toMatchObject([{ powerW: 1000 }])
})
