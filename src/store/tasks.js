import { StoreError } from './errors.js'

const YIELD_INTERVAL_MS = 50

/**
 * Returns the `reportProgress(fraction)` of a long task, to be awaited between short steps. It calls `onProgress` and
 * yields to the event loop at intervals, and throws the StoreError `cancelled` once `signal` is aborted.
 */
export function createProgressReporter({ signal, onProgress } = {}) {
  let lastYieldMs = performance.now()
  return async (fraction) => {
    if (performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction)
      await new Promise((resolve) => setTimeout(resolve))
      lastYieldMs = performance.now()
    }
    if (signal?.aborted) throw new StoreError('cancelled', 'The task was cancelled through its signal')
  }
}

/** Returns a `reportProgress` for the part of a task between the fractions `start` and `end`. */
export function scaleProgress(reportProgress, start, end) {
  return (fraction) => reportProgress(start + (end - start) * fraction)
}

/** The number of contacts that one step reads or writes. */
export const TASK_PAGE_SIZE = 250

export async function processInPages(items, reportProgress, processPage) {
  for (let offset = 0; offset < items.length; offset += TASK_PAGE_SIZE) {
    await processPage(items.slice(offset, offset + TASK_PAGE_SIZE))
    await reportProgress(Math.min(1, (offset + TASK_PAGE_SIZE) / items.length))
  }
}
