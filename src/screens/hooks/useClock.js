import { MINUTE_MS } from '@yamabiko/core'
import { useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 1000

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}

function getMinuteStartMs() {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS
}

/** Returns the start of the current minute in milliseconds, and renders again when it changes. */
export function useClock() {
  return useSyncExternalStore(subscribeToClock, getMinuteStartMs)
}
