import { isDuplicate } from './duplicates.js'

const QSO = { callsign: 'JA1ABC', band: '40m', datetimeUtc: '2026-01-05T01:00:00.000Z' }

test.each([
  ['120 s later', { datetimeUtc: '2026-01-05T01:02:00.000Z' }, true],
  ['120 s earlier', { datetimeUtc: '2026-01-05T00:58:00.000Z' }, true],
  ['121 s later', { datetimeUtc: '2026-01-05T01:02:01.000Z' }, false],
  ['on another band', { band: '20m' }, false],
  ['with a portable suffix', { callsign: 'JA1ABC/1' }, false]
])('isDuplicate for a contact %s', (_name, differences, expected) => {
  expect(isDuplicate(QSO, { ...QSO, ...differences })).toBe(expected)
})
