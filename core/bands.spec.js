import { BANDS, getBand, getBandLabel, normalizeFrequency, validateFrequency } from './bands.js'

describe('getBand', () => {
  test.each(BANDS)('includes both edges of $name', ({ name, lowerMhz, upperMhz }) => {
    expect([getBand(lowerMhz), getBand(upperMhz)]).toEqual([name, name])
  })

  test.each([
    ['10', '30m'],
    ['18', '17m'],
    ['24.0', '12m'],
    ['1200', '23cm'],
    ['5600', '6cm']
  ])('counts the Japanese band name %s as %s', (frequencyMhz, expected) => {
    expect(getBand(frequencyMhz)).toBe(expected)
  })

  test('reads 10100 as megahertz', () => {
    expect(getBand('10100')).toBe('3cm')
  })

  test.each(['0.1356', '4.63', '7.301', 'V/U', '', null])('finds no band for %j', (frequencyMhz) => {
    expect(getBand(frequencyMhz)).toBeNull()
  })

  test('compares digits that a float cannot hold', () => {
    expect(getBand('7.30000000000000001')).toBeNull()
  })
})

describe('validateFrequency', () => {
  test.each(['0.1356', '7.025', '250000'])('accepts %s', (frequencyMhz) => {
    expect(validateFrequency(frequencyMhz)).toBeNull()
  })

  test.each([
    ['', 'frequencyRequired'],
    ['7.0.25', 'frequencyFormat'],
    ['7e3', 'frequencyFormat'],
    ['0.1355', 'frequencyRange'],
    ['250000.001', 'frequencyRange']
  ])('rejects %j with %s', (frequencyMhz, expectedCode) => {
    expect(validateFrequency(frequencyMhz)).toBe(expectedCode)
  })
})

test('normalizeFrequency converts a Japanese keyboard’s digits and keeps trailing zeros', () => {
  expect(normalizeFrequency('４３３。００')).toBe('433.00')
})

test.each([
  ['en', '40m'],
  ['ja', '7MHz']
])('getBandLabel names the band in %s as %s', (language, expected) => {
  expect(getBandLabel('40m', language)).toBe(expected)
})
