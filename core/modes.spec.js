import { getDefaultReport, normalizeReport, validateReport } from './modes.js'

test.each(['SSB', 'FM', 'AM', 'DV'])('the default report for %s is 59', (mode) => {
  expect(getDefaultReport(mode)).toBe('59')
})

test.each(['CW', 'RTTY', 'FT8', 'FT4', 'other'])('the default report for %s is 599', (mode) => {
  expect(getDefaultReport(mode)).toBe('599')
})

test.each([
  ['59', 'SSB', null],
  ['599', 'CW', null],
  ['-12', 'FT8', null],
  ['+3', 'other', null],
  ['5', 'SSB', 'reportDigits'],
  ['5999', 'CW', 'reportDigits'],
  ['-12', 'CW', 'reportDigits'],
  ['-123', 'FT4', 'reportDigitsOrDecibels']
])('validateReport(%j, %s) returns %s', (report, mode, expectedCode) => {
  expect(validateReport(report, mode)).toBe(expectedCode)
})

test.each(['−１２', 'ー12', '－12'])('normalizeReport reads %s as -12', (text) => {
  expect(normalizeReport(text)).toBe('-12')
})
