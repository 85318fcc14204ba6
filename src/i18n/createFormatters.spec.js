import { createFormatters } from './createFormatters.js'

test.each([
  ['en', 'UTC', '31 Dec 2025 23:30 UTC'],
  ['ja', 'JST', '2026年1月1日 08:30 JST']
])('formatDateTime in %s labels the time in %s', (language, timeZone, expected) => {
  expect(createFormatters({ language, timeZone }).formatDateTime('2025-12-31T23:30:00.000Z')).toBe(expected)
})

test.each([
  ['en', 'Fri 3 May 2019'],
  ['ja', '2019年5月3日(金)']
])('formatWeekdayDate in %s includes a past year', (language, expected) => {
  expect(createFormatters({ language, timeZone: 'UTC' }).formatWeekdayDate('2019-05-03')).toBe(expected)
})
