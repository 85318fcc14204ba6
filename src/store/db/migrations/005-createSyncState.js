export default [
  // One row. It lives beside the records so that a pulled page and its cursor commit together.
  `CREATE TABLE syncState (
    accountId TEXT,
    email TEXT,
    isEnabled INTEGER NOT NULL,
    cursor TEXT NOT NULL,
    lastSyncedAt TEXT
  ) STRICT`,
  "INSERT INTO syncState (isEnabled, cursor) VALUES (0, '')",

  // A rejection applies to one version of a record, so an edit queues the record again.
  `CREATE TABLE rejectedRecords (
    id TEXT NOT NULL PRIMARY KEY,
    updatedAt TEXT NOT NULL,
    reason TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  // Records from the server that failed the validation of appVersion. Another version pulls them again.
  'CREATE TABLE unreadableRecords (id TEXT NOT NULL PRIMARY KEY, appVersion TEXT NOT NULL) STRICT, WITHOUT ROWID',

  // Contacts pushed since the last completed sync. Like pending ones, they can duplicate a contact not yet pulled.
  'CREATE TABLE pushedQsos (id TEXT NOT NULL PRIMARY KEY) STRICT, WITHOUT ROWID',
  `CREATE TABLE duplicateQsos (
    localId TEXT NOT NULL PRIMARY KEY,
    pulledId TEXT NOT NULL UNIQUE
  ) STRICT, WITHOUT ROWID`,

  'CREATE INDEX pendingQsos ON qsos (isPending) WHERE isPending = 1',
  'CREATE INDEX unpurgedQsoTombstones ON qsos (updatedAt) WHERE deleted = 1 AND callsign IS NOT NULL'
]
