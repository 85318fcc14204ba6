import { getBaseCallsign, getTimestampRange } from '@yamabiko/core'

/**
 * Summarizes the contacts with the base callsign of `callsign`, except the one with the optional `excludedQsoId`.
 * `today` is a date in `timeZone`. `isNewOnBand` is true only for a station that was worked on another band.
 */
export async function getStationHistory(executor, { callsign, band, today, timeZone, excludedQsoId = null }) {
  const { start, end } = getTimestampRange({ fromDate: today, toDate: today }, timeZone)
  const [row] = await executor.query(
    `SELECT
      count(*) AS qsoCount,
      max(datetimeUtc) AS lastDatetimeUtc,
      max(datetimeUtc >= ? AND datetimeUtc < ?) AS isWorkedToday,
      max(band = ?) AS isWorkedOnBand,
      max(qslSent = 'queued') AS hasQueuedCard,
      max(qslSent = 'sent') AS hasSentCard,
      max(qslRcvd) AS hasReceivedCard
    FROM qsos INDEXED BY qsosByStation
    WHERE deleted = 0 AND baseCallsign = ? AND id IS NOT ?`,
    [start, end, band, getBaseCallsign(callsign), excludedQsoId]
  )
  return {
    qsoCount: row.qsoCount,
    lastDatetimeUtc: row.lastDatetimeUtc,
    isWorkedToday: Boolean(row.isWorkedToday),
    isNewOnBand: band !== null && row.qsoCount > 0 && !row.isWorkedOnBand,
    hasQueuedCard: Boolean(row.hasQueuedCard),
    hasSentCard: Boolean(row.hasSentCard),
    hasReceivedCard: Boolean(row.hasReceivedCard)
  }
}
