import { normalizeCallsign, validateCallsign } from './callsigns.js'

describe('normalizeCallsign', () => {
  test.each([
    ['ja1abc', 'JA1ABC'],
    ['ｊａ１ａｂｃ／７', 'JA1ABC/7'],
    [' JA1ABC\u3000', 'JA1ABC']
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeCallsign(text)).toBe(expected)
  })
})

describe('validateCallsign', () => {
  test.each(['JA1', '7K1QRA', 'JA1XYZ/7', 'VP2E/JA1ABC/QRP'])('accepts %s', (callsign) => {
    expect(validateCallsign(callsign)).toBeNull()
  })

  test.each([
    ['', 'callsignRequired'],
    ['JA1-ABC', 'callsignCharacters'],
    ['JA1 ABC', 'callsignCharacters'],
    ['J1', 'callsignLength'],
    ['VP2E/JA1ABC/QRPP', 'callsignLength'],
    ['ABCDEF', 'callsignLetterAndDigit'],
    ['123/4', 'callsignLetterAndDigit']
  ])('rejects %j with %s', (callsign, expectedCode) => {
    expect(validateCallsign(callsign)).toBe(expectedCode)
  })
})
