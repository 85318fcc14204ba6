import { jest } from '@jest/globals'

// Sockets, SQLite and the testing library need real timers.
const REAL_TIMER_APIS = [
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'clearImmediate'],
  ...['nextTick', 'queueMicrotask', 'hrtime', 'performance', 'requestAnimationFrame', 'cancelAnimationFrame']
]

/**
 * Fixes `Date` at `now` in each test of the enclosing block, so that no test depends on the day or
 * crosses midnight.
 */
export function simulateDate(now) {
  beforeEach(() => {
    jest.useFakeTimers({ now, doNotFake: REAL_TIMER_APIS })
  })

  afterEach(() => {
    jest.useRealTimers()
  })
}
