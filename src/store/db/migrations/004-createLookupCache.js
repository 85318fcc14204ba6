// Both tables are keyed by base callsign, stay on the device and are not synced.
export default [
  `CREATE TABLE lookupResults (
    callsign TEXT PRIMARY KEY,
    forwardingCallsign TEXT,
    bureauMayNotForward INTEGER NOT NULL,
    result TEXT NOT NULL,
    fetchedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX lookupResultsByTime ON lookupResults (fetchedAt, callsign)',
  'CREATE TABLE recentLookups (sequenceNumber INTEGER PRIMARY KEY, callsign TEXT NOT NULL UNIQUE) STRICT'
]
