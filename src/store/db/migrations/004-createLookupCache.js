export default [
  `CREATE TABLE lookupResults (
    callsign TEXT PRIMARY KEY,
    forwardingCallsign TEXT,
    bureauMayNotForward INTEGER NOT NULL,
    result TEXT NOT NULL,
    fetchedAt TEXT NOT NULL
  ) STRICT`
]
