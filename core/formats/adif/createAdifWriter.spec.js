import { createStoredQso } from '../../../test/fixtures/createStoredQso.js'
import { exportLog, formatAdifRecord, formatZlogRow, readQsos } from '../../../test/fixtures/logFiles.js'

const exportQso = (overrides, presets) => exportLog('adif', [createStoredQso(overrides)], presets).text

test('the file starts with text and has one <EOH> and one <EOR>', () => {
  const text = exportQso()
  expect(text[0]).not.toBe('<')
  expect(text.match(/<EO[HR]>/g)).toEqual(['<EOH>', '<EOR>'])
})

test.each([
  [{}, '<CALL:6>JA1ABC <QSO_DATE:8>20260105 <TIME_ON:6>010000 <RST_SENT:3>599 <RST_RCVD:3>599 '],
  [{}, '<FREQ:5>7.025 <BAND:3>40m <MODE:2>CW <QSL_SENT:1>Q <QSL_SENT_VIA:1>B <QSL_RCVD:1>N '],
  [{ mode: 'FT4' }, '<MODE:4>MFSK <SUBMODE:3>FT4 '],
  [{ mode: 'DV', submode: 'D-STAR' }, '<MODE:12>DIGITALVOICE <SUBMODE:5>DSTAR '],
  [{ mode: 'other', submode: 'psk31' }, '<MODE:3>PSK <SUBMODE:5>PSK31 '],
  [{ theirGrid: 'PM74', myCallsign: 'JA1QRZ/1' }, '<GRIDSQUARE:4>PM74 <STATION_CALLSIGN:8>JA1QRZ/1 '],
  [{ theirAreaCode: '18010A' }, '<STATE:2>18 <CNTY:5>18010 <DXCC:3>339 '],
  [{ powerW: 0.5 }, '<TX_PWR:3>0.5 '],
  [{ qslSent: 'sent', qslSentDate: '2026-02-01' }, '<QSLSDATE:8>20260201 '],
  [{ myLat: 35.9999999, myLon: -139.76 }, '<MY_LAT:11>N036 00.000 <MY_LON:11>W139 45.600 '],
  [{ remarks: 'a\nb' }, '<COMMENT:3>a b <NOTES:4>a\r\nb '],
  [{ name: '太郎', remarks: 'TNX' }, '<COMMENT:3>TNX <NAME:2>太郎 <EOR>']
])('writes %j as %s', (overrides, expected) => {
  expect(exportQso(overrides)).toContain(expected)
})

test('writes equipment by name', () => {
  expect(exportQso({ radioPresetId: 'radio' }, [{ id: 'radio', name: 'IC-705' }])).toContain('<MY_RIG:6>IC-705 ')
})

test.each([
  ['a band name typed as the frequency', { frequencyMhz: '1200' }, '<FREQ:'],
  ['the centre of a grid square', { theirGrid: 'PM74' }, '<LAT:'],
  ['mode other without a submode', { mode: 'other' }, '<MODE:']
])('leaves out %s', (_name, overrides, tagStart) => {
  expect(exportQso(overrides)).not.toContain(tagStart)
})

test('writes the kHz of zLog as MHz', async () => {
  const qsos = await readQsos(formatZlogRow({ frequencyKhz: '7012.5' }))
  expect(exportLog('adif', qsos).text).toContain('<FREQ:6>7.0125 <BAND:3>40m ')
})

test.each([
  ['SOTA_REF', 'JA/TK-001'],
  ['QSL_RCVD', 'R'],
  ['QSL_SENT_VIA', 'E'],
  ['TX_PWR', 'QRP'],
  ['CNTY', 'NY,SULLIVAN'],
  ['NOTES', 'private']
])('writes the imported %s %s back', async (name, value) => {
  const qsos = await readQsos(formatAdifRecord({ [name]: value }))
  expect(exportLog('adif', qsos).text).toContain(`<${name}:${value.length}>${value} `)
})
