import { readQsos } from '../../../test/fixtures/logFiles.js'

/** Reads one contact on 2026-01-05 for each of `cells` under `header`. */
function readColumn(header, cells) {
  return readQsos(`Call,Date,${header}\n${cells.map((cell) => `JA1QRA,2026-01-05,${cell}\n`).join('')}`)
}

test.each([
  ['500', ['90300', '123000'], '00:05'],
  ['9.3', ['10:15'], '09:30'],
  ['9', ['10.15', '11.45'], '09:00'],
  ['0.3', ['10.15', '11.45'], '00:30'],
  ['0.25', ['0.377083333'], '06:00'],
  ['9:50-10:00', ['10:05-10:12'], '09:50'],
  ['0950〜1000', [], '09:50'],
  ['9:50-10:00', ['13:05-10:00', '18:40-10:00'], '19:50']
])('the time %s beside %j is %s', async (time, otherTimes, expected) => {
  const [qso] = await readColumn('Time', [time, ...otherTimes])
  expect(qso.datetimeUtc).toBe(`2026-01-05T${expected}:00.000Z`)
})

test('the end of a time range is kept as a source field', async () => {
  const [qso] = await readColumn('Time', ['9:03-9:10'])
  expect(qso.sourceFields).toEqual({ csv: { datetimeUtc: '9:03-9:10' } })
})

test('five digits among YYMMDD dates are not a serial number', async () => {
  const qsos = await readQsos('Call,Date\nJA1QRA,991231\nJA1QRB,30105')
  expect(qsos.map((qso) => qso.datetimeUtc.slice(0, 10))).toEqual(['1999-12-31', '2003-01-05'])
})

test.each([
  ['Band', '10', ['40'], '10m'],
  ['Band', '10', ['7'], '30m'],
  ['Band', '10M', ['430M'], '30m'],
  ['Band', '10m', ['6m', '7', '430'], '10m'],
  ['Freq', '10M', ['7M'], '30m'],
  ['Freq', '40', ['20'], '40m']
])('%s %s beside %j is %s', async (header, cell, otherCells, expected) => {
  const [qso] = await readColumn(header, [cell, ...otherCells])
  expect(qso.band).toBe(expected)
})
