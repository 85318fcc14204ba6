import { readLogContent, readQsos } from '../../../test/fixtures/logFiles.js'

const QSO = { callsign: 'JA1QRA', datetimeUtc: '2026-01-05T09:03:00.000Z', frequencyMhz: '7.025' }

test.each([
  ['English headers', 'Callsign,Date,Time (UTC),Frequency (MHz)\nJA1QRA,2026-01-05,09:03,7.025'],
  ['Japanese headers', '周波数,時刻（JST）,日付,コールサイン\n７．０２５,18時03分,2026年1月5日,ｊａ１ｑｒａ'],
  ['ADIF tags', 'call,QSO_DATE,Time_On,FREQ\nJA1QRA,20260105,0903,7.025'],
  ['date and time in one cell', 'Call,Date,Freq\nJA1QRA,2026/1/5 9:03,7.025'],
  ['semicolons and a decimal comma', 'sep=;\nCall;Date;Time;Freq\nJA1QRA;2026-01-05;09:03;7,025'],
  ['tabs', 'Call\tDate\tTime\tFreq\tNotes\nJA1QRA\t2026-01-05\t09:03\t7.025\ta, b'],
  ['tabs and a callsign after a comma', 'Date\tCall\tFreq\tNotes\n2026-01-05 09:03\tJA1QRA\t7.025\tnet, JA1QRB'],
  ['the end time first', 'Call,Date,Time (End),Time (Start),Freq\nJA1QRA,2026-01-05,09:10,09:03,7.025'],
  ['a title and empty rows', 'My log, 2026\n,,\nCall,Date,Time,Freq\n\nJA1QRA,2026-01-05,09:03,7.025\n,,,\n'],
  ['CR line endings', 'Call,Date,Time,Freq\rJA1QRA,2026-01-05,09:03,7.025\r'],
  ['spaces after separators', 'Call, Notes, Date, Time, Freq\nJA1QRA, "a, b", 2026-01-05, 09:03, 7.025']
])('reads a table with %s', async (_name, text) => {
  expect(await readLogContent(text)).toMatchObject({ format: 'generic-csv', rows: [{ qso: QSO }], failures: [] })
})

test('reads AirHamLog', async () => {
  const text = `id,callsign,portable,qso_at,sent_rst,received_rst,sent_qth,received_qth,received_qra,frequency,mode,card
,JA1QRA,2,2026-01-05T18:03:00+09:00,59,57,高尾山,富士山,太郎,7MHz,SSB(LSB),JARL`
  const station = { callsign: 'JA1QRA/2', name: '太郎', myQth: '高尾山', theirQth: '富士山', qslRoute: 'bureau' }
  const signal = { datetimeUtc: QSO.datetimeUtc, frequencyMhz: null, band: '40m', mode: 'SSB', rstRcvd: '57' }
  expect(await readQsos(text)).toMatchObject([{ ...station, ...signal }])
})

test('reads HAM Support without taking my position for theirs', async () => {
  const text = `Callsign,Portable,Time,Time End,Frequency,QSL Card,Latitude,Longitude,Other Information
JA1QRA,,2026-01-05 09:03:00 +0000,2026-01-05 09:09:00 +0000,7.012.5,BURO,35.6,139.7,初交信`
  const expected = { ...QSO, frequencyMhz: '7.0125', qslRoute: 'bureau', theirLat: null, remarks: '初交信' }
  expect(await readQsos(text)).toMatchObject([expected])
})

describe('columns', () => {
  const TEXT = 'Who,Date,Summit,QTH\nJA1QRA,2026-01-05,高尾山,八王子'

  test('unrecognized columns and missing fields are reported', async () => {
    const { table } = await readLogContent(TEXT)
    expect(table.columns[0]).toEqual({ index: 0, header: 'Who', sample: 'JA1QRA', field: null, isRecognized: false })
    expect(table.missingFields).toEqual(['callsign'])
  })

  test('the values of an unassigned column are kept', async () => {
    const [qso] = await readQsos(TEXT, { columnFields: { 0: 'callsign' } })
    expect(qso.sourceFields).toEqual({ csv: { Summit: '高尾山' } })
  })

  test('an assignment takes the field from a recognized column', async () => {
    const qsos = await readQsos(TEXT, { columnFields: { 0: 'callsign', 2: 'theirQth' } })
    expect(qsos).toMatchObject([{ theirQth: '高尾山', sourceFields: { csv: { QTH: '八王子' } } }])
  })

  test('a specific header takes precedence over an ambiguous one', async () => {
    const text =
      'Station,Sent,Time Off,Zone,Call,RST Sent,Date,Time On,Freq\nJA1QRZ,Y,0910,25,JA1QRA,59,20260105,0903,7.025'
    expect(await readQsos(text)).toMatchObject([{ ...QSO, rstSent: '59' }])
  })

  test('an owner in parentheses decides whose field a column is', async () => {
    const text =
      'コールサイン(自局),コールサイン(相手),日付,QTH(自局),運用地(相手),出力(相手)\nJA1QRZ,JA2QRA,2026/1/5,高尾山,富士山,5'
    expect(await readQsos(text)).toMatchObject([
      { myCallsign: 'JA1QRZ', callsign: 'JA2QRA', myQth: '高尾山', theirQth: '富士山', powerW: null }
    ])
  })

  test('a longer header further down does not hide the contacts above it', async () => {
    const qsos = await readQsos('Call,Date\nJA1QRA,2025-01-05\n\nCall,Date,Name\nJA1QRB,2026-01-05,Taro')
    expect(qsos.map((qso) => qso.callsign)).toEqual(['JA1QRA', 'JA1QRB'])
  })

  test('separate JCC and JCG columns both give the area code', async () => {
    const qsos = await readQsos('Call,Date,JCC,JCG\nJA1QRA,2026-01-05,1002,\nJA1QRB,2026-01-05,,11003')
    expect(qsos.map((qso) => qso.theirAreaCode)).toEqual(['1002', '11003'])
  })

  test('a table without a header can be assigned', async () => {
    const columnFields = { 0: 'date', 1: 'callsign', 2: 'frequencyMhz' }
    expect(await readQsos('2026-01-05 09:03,JA1QRA,7.025', { columnFields })).toMatchObject([QSO])
  })
})

describe('date order', () => {
  const formatTable = (...dates) => `Call,Date\n${dates.map((date) => `JA1QRA,${date}\n`).join('')}`

  test('is asked when the file does not settle it', async () => {
    const { table } = await readLogContent(formatTable('01/01/2026', '01/02/2026'))
    const choices = [
      { dateOrder: 'DMY', date: '2026-02-01' },
      { dateOrder: 'MDY', date: '2026-01-02' }
    ]
    expect(table.dateQuestion).toEqual({ line: 3, value: '01/02/2026', choices })
  })

  test.each([
    ['alone', ['01/02/2026']],
    ['with a two-digit year', ['26/01/05']],
    ['among rows that contradict each other', ['01/02/2026', '13/01/2026', '01/13/2026']]
  ])('is not guessed for an ambiguous date %s', async (_name, dates) => {
    const { failures } = await readLogContent(formatTable(...dates))
    expect(failures[0]).toEqual({ line: 2, reason: 'dateAmbiguous', value: dates[0] })
  })

  test('follows the answer', async () => {
    const [qso] = await readQsos(formatTable('01/02/2026'), { dateOrder: 'MDY' })
    expect(qso.datetimeUtc).toBe('2026-01-02T00:00:00.000Z')
  })

  test('follows a later row that only one order can read', async () => {
    const [qso] = await readQsos(formatTable('01/02/2026', '13/02/2026'))
    expect(qso.datetimeUtc).toBe('2026-02-01T00:00:00.000Z')
  })
})

describe('time zone', () => {
  test.each([
    ['Date,Time', '09:03', 'UTC'],
    ['Date,Time JST', '09:03', 'JST'],
    ['日付,時刻', '09:03', 'JST'],
    ['日付,時刻(UTC)', '09:03', 'UTC'],
    ['日付,時刻', '09:03-09:10', 'JST'],
    ['Date,Time', '09:03+09:00', null]
  ])('the choice for %s with %s is preset to %s', async (headers, time, expected) => {
    const { table } = await readLogContent(`Call,${headers}\nJA1QRA,2026-01-05,${time}`)
    expect(table.timeZone).toBe(expected)
  })

  test('of two time columns, the one in the zone of the date is read', async () => {
    const qsos = await readQsos('Call,Date (UTC),JST,UTC\nJA1QRA,2026-01-04,08:03,23:03')
    expect(qsos).toMatchObject([{ datetimeUtc: '2026-01-04T23:03:00.000Z' }])
  })

  test('the choice applies only to rows without an offset', async () => {
    const qsos = await readQsos('Call,Date\nJA1QRA,2026-01-05 18:03\nJA1QRA,2026-01-05T09:03Z', { timeZone: 'JST' })
    expect(qsos.map((qso) => qso.datetimeUtc)).toEqual([QSO.datetimeUtc, QSO.datetimeUtc])
  })
})
