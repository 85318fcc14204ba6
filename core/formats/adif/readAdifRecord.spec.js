import { formatAdifRecord, readLogContent, readQsos } from '../../../test/fixtures/logFiles.js'

const START = '<CALL:6>JA1QRA <QSO_DATE:8>20260105 <TIME_ON:4>0100 '

describe('syntax', () => {
  test.each([
    ['UTF-8 characters', 'utf-8', '<QTH:3>見本市 ', '見本市'],
    ['UTF-8 bytes', 'utf-8', '<QTH:9>見本市', '見本市'],
    ['CP932 bytes', 'cp932', '<QTH:6>見本市', '見本市'],
    ['code points', 'utf-8', '<QTH:3>𠮷野町 ', '𠮷野町'],
    ['bytes, with angle brackets in the value', 'cp932', '<QTH:9>Rig#9<あ>', 'Rig#9<あ>'],
    ['bytes, before a comment', 'utf-8', '<QTH:9>見本市 // a city\n', '見本市'],
    ['bytes of the encoding before a conversion', 'utf-8', '<QTH:6>見本市', '見本市'],
    ['ASCII that quotes a tag', 'utf-8', '<QTH:9>a <EOR> b ', 'a <EOR> b']
  ])('reads a length in %s', async (_name, fileEncoding, field, theirQth) => {
    const qsos = await readQsos(`${START}${field}<FREQ:5>7.025 <MODE:2>CW <EOR>`, { fileEncoding })
    expect(qsos).toMatchObject([{ theirQth, frequencyMhz: '7.025' }])
  })

  test('reads a file without a header', async () => {
    const text = '<CALL:6>JA1QRA\n  <QSO_DATE:8>20260105 <TIME_ON:6>000500 <BAND:4>70CM <MODE:2>FM\n<EOR>\n'
    expect(await readQsos(text)).toMatchObject([{ datetimeUtc: '2026-01-05T00:05:00.000Z', band: '70cm', mode: 'FM' }])
  })

  test.each([
    ['a header that starts with a tag', `<PROGRAMID:4>Test<EOH>${START}<EOR>`],
    ['a mail address in the header', `From <taro@example.jp> a < b\n<eoh>${START}<eor>`],
    ['lower case, types and empty fields', '<call:6:S>ja1qra<qso_date:8:D>20260105<name:0><eor>'],
    ['comments and a closing tag', `${START}// UTC\n<EOR>\n<APP_LoTW_EOF>`],
    ['a last record without <EOR>', START]
  ])('accepts %s', async (_name, text) => {
    expect(await readQsos(text)).toMatchObject([{ callsign: 'JA1QRA', sourceFields: null }])
  })

  test.each([
    ['a file that ends inside a value', '<QSO_DATE:8>20260105 <CALL:6>JA1Q'],
    ['two contacts without <EOR> between them', START + formatAdifRecord({ CALL: 'JA1QRB' })],
    ['a header after a contact without <EOR>', `${START}Export <EOH>`]
  ])('reports %s', async (_name, text) => {
    expect(await readLogContent(text)).toMatchObject({ rows: [], failures: [{ line: 1, reason: 'recordIncomplete' }] })
  })
})

test.each([
  [
    { MODE: 'MFSK', SUBMODE: 'FT4' },
    { mode: 'FT4', submode: null }
  ],
  [
    { MODE: 'SSB', SUBMODE: 'FT4' },
    { mode: 'SSB', submode: null }
  ],
  [
    { MODE: 'DIGITALVOICE', SUBMODE: 'C4FM' },
    { mode: 'DV', submode: 'C4FM' }
  ],
  [
    { MODE: 'PSK', SUBMODE: 'PSK31' },
    { mode: 'other', submode: 'PSK31' }
  ],
  [{ BAND: '40M' }, { band: '40m', frequencyMhz: null }],
  [
    { FREQ: '10120', BAND: '30m' },
    { band: '30m', frequencyMhz: '10.12' }
  ],
  [
    { FREQ: '0', BAND: '2m' },
    { band: '2m', frequencyMhz: null }
  ],
  [{ TIME_ON: '', TIME_OFF: '0203' }, { datetimeUtc: '2026-01-05T02:03:00.000Z' }],
  [{ RST_SENT: '59+20' }, { rstSent: '59+20', rstRcvd: null }],
  [
    { QSL_SENT: '*', QSL_RCVD: 'V' },
    { qslSent: 'sent', qslRcvd: true }
  ],
  [
    { QSL_SENT: 'R', QSL_SENT_VIA: 'D' },
    { qslSent: 'queued', qslRoute: 'direct' }
  ],
  [{ QSL_SENT: 'Q' }, { qslSent: 'queued', qslRoute: 'bureau' }],
  [
    { QSL_SENT: 'N', QSL_SENT_VIA: 'B' },
    { qslSent: 'no', qslRoute: 'bureau' }
  ],
  [{ QSL_RCVD: 'R' }, { qslRcvd: false }],
  [
    { LAT: 'N035 40.800', LON: 'W139 45.600' },
    { theirLat: 35.68, theirLon: -139.76 }
  ],
  [{ LAT: 'N000 00.000', LON: 'E000 00.000' }, { theirLat: null }],
  [{ CNTY: '0101' }, { theirAreaCode: '0101' }],
  [{ STATE: '25' }, { theirAreaCode: '25' }],
  [{ CALL: 'F5QRA', STATE: '25', CNTY: '11,9' }, { theirAreaCode: null }],
  [{ CALL: 'JD1QRA', DXCC: '177' }, { country: 'Minami Torishima' }]
])('reads %j as %j', async (tags, expected) => {
  expect(await readQsos(formatAdifRecord(tags))).toMatchObject([expected])
})
