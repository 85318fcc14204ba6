import { buildTimestamp, getLocalDate, getTimestampRange, splitTimestamp } from './dates.js'

test.each([
  ['UTC', { date: '2025-12-31', time: '23:30' }],
  ['JST', { date: '2026-01-01', time: '08:30' }]
])('splitTimestamp gives the date and time in %s', (timeZone, expected) => {
  expect(splitTimestamp('2025-12-31T23:30:59.000Z', timeZone)).toEqual(expected)
})

describe('buildTimestamp', () => {
  test('subtracts nine hours from JST', () => {
    expect(buildTimestamp({ year: 2026, month: 1, day: 1, hour: 8, minute: 59 }, 'JST')).toBe(
      '2025-12-31T23:59:00.000Z'
    )
  })

  test.each([{ month: 2, day: 29 }, { month: 13 }, { hour: 24 }, { minute: 60 }, { second: 60 }])(
    'returns null for %j',
    (fields) => {
      expect(buildTimestamp({ year: 2026, month: 1, day: 1, ...fields }, 'UTC')).toBeNull()
    }
  )
})

test('getTimestampRange spans whole days of the time zone', () => {
  expect(getTimestampRange({ fromDate: '2026-01-05', toDate: '2026-01-05' }, 'JST')).toEqual({
    start: '2026-01-04T15:00:00.000Z',
    end: '2026-01-05T15:00:00.000Z'
  })
})

test.each([0, 23])('getLocalDate returns the device’s date at hour %i', (hour) => {
  expect(getLocalDate(new Date(2026, 0, 5, hour, 30))).toBe('2026-01-05')
})
