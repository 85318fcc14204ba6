import { buildLookupResult, getCallsignCompleteness, isLicenseExpired, isSearchableCallsign } from './index.js'

function summarizeLicenses(...licenses) {
  const record = licenses.map((license) => ({ isMobile: true, expiry: '2999-01-01', bands: [], ...license }))
  return buildLookupResult('JA1ABC', { mic: { status: 'found', record }, jarl: { status: 'disabled' } })
}

describe('isSearchableCallsign', () => {
  test.each(['JA1ABC', '7K1QRC', '8J670FUK', 'JA1TOKYO', 'KH6/JA1ABC'])('accepts %s', (callsign) => {
    expect(isSearchableCallsign(callsign)).toBe(true)
  })

  test.each(['', 'JA1', 'W1AW', 'JA1/W1AW', 'JA1 ABC', 'JA1ABCDEFGHIJ'])('rejects "%s"', (callsign) => {
    expect(isSearchableCallsign(callsign)).toBe(false)
  })
})

describe('getCallsignCompleteness', () => {
  test.each([
    ['JA1ABC', 'complete'],
    ['JA1ABC/', 'complete'],
    ['7K1QRC/7', 'complete'],
    ['JA1RL', 'ambiguous'],
    ['JR6AA', 'ambiguous'],
    ['8J1RL', 'ambiguous'],
    ['JH1AB', 'incomplete'],
    ['JA1A', 'incomplete'],
    ['DL1ABC', 'incomplete']
  ])('classifies %s as %s', (callsign, expectedCompleteness) => {
    expect(getCallsignCompleteness(callsign)).toBe(expectedCompleteness)
  })
})

describe('isLicenseExpired', () => {
  test('is false until the expiry date ends in Japan', () => {
    expect(isLicenseExpired({ expiry: '2027-05-31' }, new Date('2027-05-31T14:59:59Z'))).toBe(false)
  })

  test('is true from midnight in Japan', () => {
    expect(isLicenseExpired({ expiry: '2027-05-31' }, new Date('2027-05-31T15:00:00Z'))).toBe(true)
  })

  test('is false for an unknown expiry date', () => {
    expect(isLicenseExpired({ expiry: null })).toBe(false)
  })
})

describe('the summary of several licences', () => {
  test('takes the address of the fixed station', () => {
    expect(summarizeLicenses({ address: 'mobile' }, { address: 'fixed', isMobile: false }).address).toBe('fixed')
  })

  test('takes the latest expiry date', () => {
    expect(summarizeLicenses({ expiry: '2998-01-01' }, { expiry: '2997-01-01' }).expiry).toBe('2998-01-01')
  })

  test('lists each band once, in order of frequency', () => {
    const { bands } = summarizeLicenses({ bands: ['7MHz', '430MHz'] }, { bands: ['7MHz', '14MHz'] })
    expect(bands).toEqual(['7MHz', '14MHz', '430MHz'])
  })

  test('ignores an expired licence while another is valid', () => {
    const expiredLicense = { address: 'expired', isMobile: false, expiry: '2020-01-01', bands: ['14MHz'] }
    const result = summarizeLicenses(expiredLicense, { address: 'valid', bands: ['7MHz'] })
    expect(result).toMatchObject({ address: 'valid', bands: ['7MHz'] })
  })
})
