import { execFileSync } from 'node:child_process'

const SUNDAY = 0
const SATURDAY = 6

/** Runs in a child process, because a test cannot change the time zone of its own process. */
function getNextTimeInZone(timeZone, setting, now) {
  const source = `
    import { getNextReminderTime } from '${new URL('./reminderTimes.js', import.meta.url)}'
    console.log(getNextReminderTime(${JSON.stringify(setting)}, new Date('${now}')).toISOString())`
  const options = { env: { TZ: timeZone }, encoding: 'utf8' }
  return new Date(execFileSync(process.execPath, ['--input-type=module', '--eval', source], options).trim())
}

describe('a reminder on Saturday at 08:00 in Tokyo', () => {
  test.each([
    ['is due later the same day', '2027-01-09T07:59+09:00', '2027-01-09T08:00+09:00'],
    ['moves to the next week at its own instant', '2027-01-09T08:00+09:00', '2027-01-16T08:00+09:00'],
    ['is six days after a Sunday', '2027-01-10T00:00+09:00', '2027-01-16T08:00+09:00'],
    ['crosses the end of a year', '2026-12-28T12:00+09:00', '2027-01-02T08:00+09:00']
  ])('%s', (_, now, expectedTime) => {
    expect(getNextTimeInZone('Asia/Tokyo', { weekday: SATURDAY, time: '08:00' }, now)).toEqual(new Date(expectedTime))
  })
})

test('Sunday 00:00 is one minute after Saturday 23:59', () => {
  expect(getNextTimeInZone('Asia/Tokyo', { weekday: SUNDAY, time: '00:00' }, '2027-01-09T23:59+09:00')).toEqual(
    new Date('2027-01-10T00:00+09:00')
  )
})

test.each([
  ['Asia/Tokyo', '2027-01-16T10:00+09:00'],
  ['Pacific/Honolulu', '2027-01-09T10:00-10:00']
])('the weekday and time are local to %s', (timeZone, expectedTime) => {
  expect(getNextTimeInZone(timeZone, { weekday: SATURDAY, time: '10:00' }, '2027-01-09T16:00Z')).toEqual(
    new Date(expectedTime)
  )
})

test('the local time holds across the start of daylight saving time', () => {
  expect(getNextTimeInZone('America/New_York', { weekday: SATURDAY, time: '10:00' }, '2027-03-13T11:00-05:00')).toEqual(
    new Date('2027-03-20T10:00-04:00')
  )
})
