import { useEffect, useState } from 'react'

/** Returns the current time, and renders again every `intervalMs`. */
export function useCurrentTimeMs(intervalMs) {
  const [nowMs, setNowMs] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])
  return nowMs
}
