// Each index covers the award counts with their filters, and orders one entity's contacts by time.
// An entity can span many area codes. With `id`, SQLite stops reading each code once a page is full.
export default [
  `CREATE INDEX qsosByAreaCode ON qsos (theirAreaCode, datetimeUtc, id, band, mode, qslRcvd)
    WHERE deleted = 0 AND theirAreaCode IS NOT NULL`,
  `CREATE INDEX qsosByCallArea ON qsos (callArea, datetimeUtc, band, mode, qslRcvd)
    WHERE deleted = 0 AND callArea IS NOT NULL`,
  'CREATE INDEX qsosByCountry ON qsos (country, datetimeUtc, band, mode, qslRcvd) WHERE deleted = 0'
]
