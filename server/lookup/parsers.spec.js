import { createFakeLicense } from '../../test/lookup/fakeStations.js'
import { formatJarlResults } from '../../test/lookup/startFakeJarl.js'
import { formatMicRecord } from '../../test/lookup/startFakeMic.js'
import { parseRadioSpec } from './micBands.js'
import { parseHiddenFields, parseMembership } from './parseJarlPage.js'
import { convertRecordToLicense, getRecordCallsigns, parseMicPage } from './parseMicPage.js'
import { UpstreamError } from './upstreamRequests.js'

const createMicRecord = (overrides) => formatMicRecord(createFakeLicense({ callsign: 'JA1ABC', ...overrides }))
const formatMicPage = (musen, totalCount) => JSON.stringify({ musen, musenInformation: { totalCount } })
const parseMicRecord = (record) => parseMicPage(formatMicPage([record], '1')).records[0]

describe('parseMicPage', () => {
  test.each([[undefined], [[]]])('reads a reply without matches whose list is %j', (musen) => {
    expect(parseMicPage(formatMicPage(musen, '0'))).toEqual({ totalCount: 0, records: [] })
  })

  test.each([
    ['an HTML page', '<html></html>'],
    ['an error body', '{"errs":{"errPost":"ERR","errCount":"1"},"err":[{"errCd":"EQ90000"}]}'],
    ['a count reply', formatMicPage({ count: '1' }, '1')]
  ])('rejects %s', (description, text) => {
    expect(() => parseMicPage(text)).toThrow(UpstreamError)
  })

  test('finds the callsign of a record without detailInfo', () => {
    const { listInfo } = createMicRecord({ name: '山彦（株）クラブ' })
    expect(getRecordCallsigns(parseMicRecord({ listInfo }))).toEqual(['JA1ABC'])
  })

  test('rejects a record without a callsign', () => {
    expect(() => getRecordCallsigns(parseMicRecord({ listInfo: {} }))).toThrow(UpstreamError)
  })

  test('takes the first line of a multi-line location', () => {
    const record = parseMicRecord(createMicRecord({ location: String.raw`北海道函館市\n北海道北見市` }))
    expect(convertRecordToLicense(record).address).toBe('北海道函館市')
  })

  test('keeps a location that is not in the municipality table', () => {
    const record = parseMicRecord(createMicRecord({ location: '南極昭和基地' }))
    expect(convertRecordToLicense(record)).toMatchObject({ address: '南極昭和基地', areaCode: null, lat: null })
  })

  test('gives no expiry for a date that does not exist', () => {
    const record = parseMicRecord(createMicRecord({ expiry: '9999-99-99' }))
    expect(convertRecordToLicense(record).expiry).toBeNull()
  })
})

describe('parseRadioSpec', () => {
  test.each([
    ['1AF', ['7MHz', '10MHz', '14MHz', '18MHz']],
    ['2AM', ['7MHz', '10MHz', '14MHz', '18MHz']],
    ['3AM', ['7MHz', '18MHz']],
    ['4AF', ['7MHz']],
    ['ATR', []]
  ])('gives class %s the bands %j between 7 and 18 MHz', (symbol, expectedBands) => {
    const bands = parseRadioSpec(symbol).bands.filter((bandName) => /^(7|1\d)MHz$/.test(bandName))
    expect(bands).toEqual(expectedBands)
  })

  test('reads kHz, MHz and GHz in the older format', () => {
    const radioSpec = String.raw`3LA\t136.75 kHz\t50   W\n3VA\t28.85 MHz\t50   W\n\t10.125 GHz\t`
    expect(parseRadioSpec(radioSpec)).toEqual({ licenseClass: null, bands: ['135kHz', '28MHz', '10GHz'] })
  })

  test('reads a frequency range in the older format', () => {
    expect(parseRadioSpec(String.raw`F3E\t1291.02 MHz から 1292.98 MHz まで\t1 W`).bands).toEqual(['1200MHz'])
  })

  test('gives no bands for an unrecognized symbol', () => {
    expect(parseRadioSpec('5AM')).toEqual({ licenseClass: null, bands: [] })
  })
})

describe('parseMembership', () => {
  function parseResultText(resultText, listViewId) {
    return parseMembership(formatJarlResults([{ callsign: 'JA1ABC', resultText }], listViewId), 'JA1ABC')
  }

  test.each([
    ['○ Yes', true, null],
    ['○ YES', true, null],
    ['○&nbsp;<b>Ｙｅｓ</b>', true, null],
    ['○ No', false, null],
    ['○ NO', false, null],
    ['○ Yes via JA3QRG', true, 'JA3QRG'],
    ['○ YES **/JA1ABC/** via JA3QRG', true, 'JA3QRG']
  ])('reads "%s" as a member', (resultText, bureauForwarding, forwardingCallsign) => {
    expect(parseResultText(resultText)).toEqual({ bureauForwarding, forwardingCallsign })
  })

  test('reads × as not listed', () => {
    expect(parseResultText('&#215;')).toBeNull()
  })

  test('reads the element ids of the English page', () => {
    expect(parseResultText('○ Yes', 'ListView2').bureauForwarding).toBe(true)
  })

  test.each(['', '○', '○ Not yet', '× エラー'])('rejects the result text "%s"', (resultText) => {
    expect(() => parseResultText(resultText)).toThrow(UpstreamError)
  })

  test('rejects a page that answers for another callsign', () => {
    const html = formatJarlResults([{ callsign: 'JA1ABD', resultText: '×' }])
    expect(() => parseMembership(html, 'JA1ABC')).toThrow(UpstreamError)
  })
})

describe('parseHiddenFields', () => {
  test('decodes character references in a value', () => {
    const html = `<input value='a&#43;b' name='__VIEWSTATE' type='hidden'>`
    expect(parseHiddenFields(html)).toEqual({ __VIEWSTATE: 'a+b' })
  })
})
