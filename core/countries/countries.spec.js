import fc from 'fast-check'

import {
  findCountry,
  getBaseCallsign,
  getCallArea,
  getCallAreaLabel,
  getCountryLabel,
  isJapaneseCallsign,
  isPortableCallsign,
  listCountries,
  resolveCountry
} from './index.js'

describe('resolveCountry', () => {
  test.each([
    ['JA1ABC', 'Japan'],
    ['7K1QRA', 'Japan'],
    ['8J100TV', 'Japan'],
    ['K1ABC', 'United States'],
    ['KH6QRA', 'Hawaii'],
    ['3DA0RU', 'Eswatini'],
    ['JD1QRA', 'Ogasawara'],
    ['IT9QRA', 'Italy']
  ])('resolves %s to %s by its longest prefix', (callsign, expectedName) => {
    expect(resolveCountry(callsign).name).toBe(expectedName)
  })

  test.each([
    ['JD1BMM', 'Minami Torishima'],
    ['JD1BMM/P', 'Minami Torishima'],
    ['8J1RL', 'Antarctica']
  ])('prefers the exact callsign %s (%s) to its prefix', (callsign, expectedName) => {
    expect(resolveCountry(callsign).name).toBe(expectedName)
  })

  test.each([
    ['JA1QRA/VP9', 'Bermuda'],
    ['KH6/JA1XYZ', 'Hawaii'],
    ['JA1XYZ/JD1', 'Ogasawara'],
    ['JA1XYZ/DS5', 'South Korea'],
    ['JA1XYZ/N6', 'United States'],
    ['JA1/W1AW', 'Japan'],
    ['W1AW/7K1', 'Japan'],
    ['JD1BMM/KH2', 'Guam'],
    ['K1AB/VP2E', 'Anguilla'],
    ['MM/JA1XYZ', 'Scotland'],
    ['M/JA1XYZ/P', 'England']
  ])('takes the country of %s (%s) from its location prefix', (callsign, expectedName) => {
    expect(resolveCountry(callsign).name).toBe(expectedName)
  })

  test.each(['7', 'P', 'M', 'MM', 'AM', 'QRP', '1/QRP', 'LH', 'YOTA', 'SOTA', 'Q', ''])(
    'does not read the suffix /%s as a country',
    (suffix) => {
      expect(resolveCountry(`JA1QRA/${suffix}`).name).toBe('Japan')
    }
  )

  test.each([
    ['KG4AB', 'Guantanamo Bay'],
    ['KG4AB/P', 'Guantanamo Bay'],
    ['KG4/W1QRA', 'Guantanamo Bay'],
    ['KG4ABC', 'United States']
  ])('resolves %s to %s by the length of its suffix', (callsign, expectedName) => {
    expect(resolveCountry(callsign).name).toBe(expectedName)
  })

  test('resolves an Ogasawara callsign with a call area digit to Japan', () => {
    expect(resolveCountry('JD1ZZZ/1').name).toBe('Japan')
  })

  test.each(['', '/', 'J', 'Q1ABC', '日本'])('returns null for %j', (callsign) => {
    expect(resolveCountry(callsign)).toBeNull()
  })
})

describe('getBaseCallsign', () => {
  test.each(['JA1XYZ', 'JA1XYZ/7', 'JA1XYZ/KH6', 'KH6/JA1XYZ', 'KH6/JA1XYZ/QRP', 'JA1XYZ/'])(
    'finds JA1XYZ in %s',
    (callsign) => {
      expect(getBaseCallsign(callsign)).toBe('JA1XYZ')
    }
  )

  test.each(['K1A/JR1', 'JR1/K1A', 'VP2E/K1A', 'K1A/QRPP'])('finds the short callsign K1A in %s', (callsign) => {
    expect(getBaseCallsign(callsign)).toBe('K1A')
  })
})

describe('isPortableCallsign', () => {
  test.each(['JA1XYZ/1', 'JA1XYZ/P', 'JA1XYZ/MM', 'KH6/JA1XYZ', 'JA1XYZ/7/QRP'])('accepts %s', (callsign) => {
    expect(isPortableCallsign(callsign)).toBe(true)
  })

  test.each(['JA1XYZ', 'JA1XYZ/QRP', ''])('rejects %j', (callsign) => {
    expect(isPortableCallsign(callsign)).toBe(false)
  })
})

describe('isJapaneseCallsign', () => {
  test.each(['JA1XYZ', 'JD1BMM', '7N4QRA', '8J1RL', 'KH6/JA1XYZ'])('accepts %s', (callsign) => {
    expect(isJapaneseCallsign(callsign)).toBe(true)
  })

  test.each(['JT1ABC', 'JA1/W1AW', ''])('rejects %j', (callsign) => {
    expect(isJapaneseCallsign(callsign)).toBe(false)
  })
})

describe('getCallArea', () => {
  test.each([
    ['JA3QRA', '3'],
    ['JH0QRA', '0'],
    ['7K1QRA', '1'],
    ['7N4QRA', '1'],
    ['7J3QRA', '3'],
    ['7N4QRA/4', '4'],
    ['JA1QRA/7/QRP', '7'],
    ['8J670FUK', '6'],
    ['W1AW/JR6', '6'],
    ['JA3QRA/JD1', '1']
  ])('gives %s the area %s', (callsign, expectedArea) => {
    expect(getCallArea(callsign)).toBe(expectedArea)
  })

  test.each(['W1AW', 'JA1QRA/KH6', 'JA1QRA/MM', '8J1RL', 'JA/W1AW', 'JA', ''])('gives %j no area', (callsign) => {
    expect(getCallArea(callsign)).toBeNull()
  })

  test('returns a digit or null for any partial callsign', () => {
    const partialCallsign = fc.string({ unit: fc.constantFrom(...'JAKDM7801/'), maxLength: 15 })
    fc.assert(
      fc.property(partialCallsign, (callsign) => {
        expect(String(getCallArea(callsign))).toMatch(/^(\d|null)$/)
      }),
      { seed: 1, numRuns: 1000 }
    )
  })
})

describe('names', () => {
  test('all 340 entities have a distinct Japanese name', () => {
    const japaneseNames = listCountries().map(({ name }) => getCountryLabel(name, 'ja'))
    expect(new Set(japaneseNames.filter((name) => /[ァ-鿿]/.test(name))).size).toBe(340)
  })

  test('an island is not named after its sovereign state', () => {
    expect(getCountryLabel('Hawaii', 'ja')).toBe('ハワイ')
  })

  test('an unknown country name is displayed unchanged', () => {
    expect(getCountryLabel('Czechoslovakia', 'ja')).toBe('Czechoslovakia')
  })

  test('a DXCC number gives its entity', () => {
    expect(findCountry(230).name).toBe('Germany')
  })

  test('a call area has a name in each language', () => {
    expect([getCallAreaLabel('3', 'en'), getCallAreaLabel('3', 'ja')]).toEqual(['Kinki', '近畿'])
  })
})
