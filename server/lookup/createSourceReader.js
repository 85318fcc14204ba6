import { setTimeout as waitMilliseconds } from 'node:timers/promises'

import { HOUR_MS } from '@yamabiko/core'

import * as repository from './lookupRepository.js'
import { UpstreamError } from './upstreamRequests.js'

// This bounds the queue: at one request a second, at most four wait. It leaves the source time to answer.
const MAX_QUEUE_WAIT_MS = 4_000
const MAX_RETRY_AFTER_MS = HOUR_MS
const LEASE_POLL_INTERVAL_MS = 100

/**
 * Puts the cache, request coalescing, pacing and the timeout in front of `clients`, which is keyed by source.
 * A client is `{ fetchRecord(callsign, { signal, waitForSlot }) }`, or null if the source is disabled.
 * A `lookup` parameter is `{ source, callsign, maxAgeMs }`.
 */
export function createSourceReader({ pool, settings, log, clients }) {
  const readCachedAnswers = repository.createCacheReader(pool)
  const pendingAnswersByKey = new Map()

  async function waitForSlot(source, signal) {
    signal.throwIfAborted()
    const intervalMs = settings.LOOKUP_REQUEST_INTERVAL_MS
    const waitMs = await repository.reserveRequestSlot(pool, { source, intervalMs, maxWaitMs: MAX_QUEUE_WAIT_MS })
    if (waitMs === null) throw new UpstreamError(`No request slot is free within ${MAX_QUEUE_WAIT_MS} ms`)
    await waitMilliseconds(waitMs, undefined, { signal })
  }

  async function fetchAndCacheAnswer(lookup, signal) {
    const { source, callsign } = lookup
    let record
    try {
      record = await clients[source].fetchRecord(callsign, { signal, waitForSlot: () => waitForSlot(source, signal) })
    } catch (error) {
      if (error.isRefusal) {
        const delayMs = Math.max(settings.LOOKUP_BACKOFF_MS, Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS))
        await repository.postponeRequests(pool, { source, delayMs })
      }
      throw error
    }
    return repository.writeCachedAnswer(pool, lookup, record)
  }

  async function readCachedAnswer(lookup) {
    const answers = await readCachedAnswers(lookup)
    return answers[lookup.source]
  }

  async function waitForLeaseHolder(lookup, signal) {
    while (await repository.isLeaseHeld(pool, lookup)) {
      await waitMilliseconds(LEASE_POLL_INTERVAL_MS, undefined, { signal })
    }
    const answer = await readCachedAnswer(lookup)
    if (!answer) throw new UpstreamError('The process that held the lease received no answer')
    return answer
  }

  /** Coalesces lookups across processes: only the holder of the callsign's lease asks the source. */
  async function fetchAnswerUnderLease(lookup, signal) {
    const isLeaseHolder = await repository.acquireLease(pool, lookup, settings.LOOKUP_TIMEOUT_MS)
    if (!isLeaseHolder) return waitForLeaseHolder(lookup, signal)
    try {
      // The previous holder may have written the answer after this lookup's cache miss.
      return (await readCachedAnswer(lookup)) ?? (await fetchAndCacheAnswer(lookup, signal))
    } finally {
      await repository.releaseLease(pool, lookup)
    }
  }

  async function fetchAnswerWithTimeout(lookup) {
    const signal = AbortSignal.timeout(settings.LOOKUP_TIMEOUT_MS)
    try {
      return await fetchAnswerUnderLease(lookup, signal)
    } catch (error) {
      // Whatever failed, the other source's answer is still returned.
      log.warn({ err: error, source: lookup.source }, 'Lookup source unavailable')
      return { status: 'unavailable' }
    }
  }

  /** Coalesces lookups within this process. */
  function fetchAnswerOnce(lookup) {
    const key = `${lookup.source}:${lookup.callsign}`
    if (!pendingAnswersByKey.has(key)) {
      const pendingAnswer = fetchAnswerWithTimeout(lookup).finally(() => pendingAnswersByKey.delete(key))
      pendingAnswersByKey.set(key, pendingAnswer)
    }
    return pendingAnswersByKey.get(key)
  }

  /** Returns each source's `{ status, record, fetchedAt }`, from the cache if it is at most `maxAgeMs` old. */
  async function readSources(callsign, maxAgeMs) {
    const cachedAnswers = await readCachedAnswers({ callsign, maxAgeMs })
    function getAnswer(source) {
      if (!clients[source]) return { status: 'disabled' }
      return cachedAnswers[source] ?? fetchAnswerOnce({ source, callsign, maxAgeMs })
    }
    const [mic, jarl] = await Promise.all([getAnswer('mic'), getAnswer('jarl')])
    return { mic, jarl }
  }

  return { readSources }
}
