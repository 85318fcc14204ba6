// One partial index for each list of the QSL tab, in that list's order. An imported card may have no date.
export default [
  `CREATE INDEX queuedCards ON qsos (qslRoute, bureauSortKey, datetimeUtc, id)
    WHERE deleted = 0 AND qslSent = 'queued'`,
  `CREATE INDEX sentCards ON qsos (ifnull(qslSentDate, ''), datetimeUtc, id) WHERE deleted = 0 AND qslSent = 'sent'`,
  `CREATE INDEX receivedCards ON qsos (ifnull(qslRcvdDate, ''), datetimeUtc, id) WHERE deleted = 0 AND qslRcvd = 1`,
  `CREATE INDEX sentCardsByStation ON qsos (baseCallsign, band, mode) WHERE deleted = 0 AND qslSent = 'sent'`
]
