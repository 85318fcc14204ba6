import { readQsos } from '../../../test/fixtures/logFiles.js'

test.each([
  ['2026.1.5', '903'],
  ['5-Jan-26', '9:03 AM'],
  ['January 5, 2026', '09:03:00'],
  ['令和8年1月5日(月)', '午前9時3分'],
  ['46027', '0.377083333'],
  ['46027.377083333', ''],
  ['2026-01-04', '11:03 PM -1000'],
  ['Monday, January 5th, 2026', '9:03 a.m.'],
  ['r8-1-5', '9:03 午前'],
  ['令和 8年 1月 5日月曜日', 'AM 9:03'],
  ['2026-01-05', '1900-01-01 09:03:00'],
  ['2026-01-05', '12/30/1899 9:03:00 AM']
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
  ['Mode', 'F2', { mode: 'CW', sourceFields: { csv: { mode: 'F2' } } }],
  ['QSL', 'N *', { qslRoute: 'none', qslRcvd: true }],
  ['QSL受領', '2026/3', { qslRcvd: true, qslRcvdDate: null, sourceFields: { csv: { qslRcvd: '2026/3' } } }],
  ['発行', 'H15.3', { qslSent: 'sent', qslSentDate: null }],
  ['QSL受領', '2月1日', { qslRcvd: true, qslRcvdDate: null }],
  ['QSLRDATE', '01/02/2026', { qslRcvd: true, qslRcvdDate: null }],
  ['QSLRDATE', '0000-00-00', { qslRcvd: false }],
  ['QSL受領', '◎', { qslRcvd: true }],
  ['QSL受領', '済', { qslRcvd: true }],
  ['QSL受領', '未', { qslRcvd: false }]
])('reads %s %s as %j', async (header, cell, expected) => {
  expect(await readQsos(`Call,Date,${header}\nJA1QRA,2026-01-05,"${cell}"`)).toMatchObject([expected])
})

test('a point groups thousands in a row that has a decimal comma', async () => {
  expect(await readQsos('Call;Date;Freq;Power\nJA1QRA;2026-01-05;7,025;1.000')).toMatchObject([{ powerW: 1000 }])
})

test('a hyphen between hour and minute is not a UTC offset', async () => {
  expect(await readQsos('Call,Date,Time\nJA1QRA,2026-01-05,09-03')).toEqual([])
})

test.each([
  ['JAφQRA', 'JA0QRA'],
  ['JA1QRA / 2', 'JA1QRA/2']
])('reads the callsign %s as %s', async (cell, callsign) => {
  expect(await readQsos(`Call,Date\n${cell},2026-01-05`)).toMatchObject([{ callsign }])
})

test.each([
  ['北海道足寄郡足寄町', '01002'],
  ['東京都八王子市', '1002']
])('the area code 1002 beside the QTH %s is %s', async (qth, theirAreaCode) => {
  expect(await readQsos(`Call,Date,JCC,QTH\nJA8QRA,2026-01-05,1002,${qth}`)).toMatchObject([{ theirAreaCode }])
})
