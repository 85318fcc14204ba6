// Content columns are nullable because a purged tombstone retains only id, updatedAt and deleted.
// isPending marks a local change that the server has not acknowledged.
export default [
  `CREATE TABLE qsos (
    id TEXT NOT NULL PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    isPending INTEGER NOT NULL,
    createdAt TEXT,
    callsign TEXT,
    datetimeUtc TEXT,
    frequencyMhz TEXT,
    band TEXT,
    mode TEXT,
    submode TEXT,
    rstSent TEXT,
    rstRcvd TEXT,
    name TEXT,
    theirQth TEXT,
    theirAreaCode TEXT,
    theirGrid TEXT,
    theirLat REAL,
    theirLon REAL,
    country TEXT,
    myCallsign TEXT,
    myQth TEXT,
    myAreaCode TEXT,
    myGrid TEXT,
    myLat REAL,
    myLon REAL,
    myAltitudeM REAL,
    weather TEXT,
    distanceKm REAL,
    radioPresetId TEXT,
    antennaPresetId TEXT,
    powerW REAL,
    qslRoute TEXT,
    qslSent TEXT,
    qslSentDate TEXT,
    qslRcvd INTEGER,
    qslRcvdDate TEXT,
    baseCallsign TEXT,
    callArea TEXT,
    bureauSortKey TEXT,
    remarks TEXT,
    searchText TEXT,
    sourceFields TEXT,
    CHECK (deleted = 1 OR (callsign IS NOT NULL AND datetimeUtc IS NOT NULL))
  ) STRICT`,
  // The trailing columns let a search or QSL filter reject a row without reading the table.
  'CREATE INDEX qsosByTime ON qsos (datetimeUtc, id, qslSent, qslRcvd, searchText) WHERE deleted = 0',
  // The trailing columns cover the summary of a station's history.
  'CREATE INDEX qsosByStation ON qsos (baseCallsign, datetimeUtc, id, band, qslSent, qslRcvd) WHERE deleted = 0',

  `CREATE TABLE presets (
    id TEXT NOT NULL PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    isPending INTEGER NOT NULL,
    createdAt TEXT,
    kind TEXT,
    name TEXT,
    detail TEXT
  ) STRICT`,

  `CREATE TABLE blacklistEntries (
    id TEXT NOT NULL PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    isPending INTEGER NOT NULL,
    addedAt TEXT,
    callsign TEXT,
    reason TEXT
  ) STRICT`,
  'CREATE INDEX blacklistEntriesByCallsign ON blacklistEntries (callsign) WHERE deleted = 0'
]
