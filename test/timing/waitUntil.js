import { setTimeout as waitMilliseconds } from 'node:timers/promises'

const POLL_INTERVAL_MS = 20
const TIMEOUT_MS = 30_000

/** Polls `checkCondition` until it returns or resolves to a truthy value. */
export async function waitUntil(checkCondition) {
  const deadlineMs = Date.now() + TIMEOUT_MS
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) throw new Error(`The condition was still false after ${TIMEOUT_MS} ms`)
    await waitMilliseconds(POLL_INTERVAL_MS)
  }
}
