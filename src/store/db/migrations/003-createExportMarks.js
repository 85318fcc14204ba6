export default [
  // A mark says that a file in `format` has held the contact. Marks are local to this device and outlast a deletion.
  `CREATE TABLE exportMarks (
    format TEXT NOT NULL,
    qsoId TEXT NOT NULL,
    PRIMARY KEY (format, qsoId)
  ) STRICT, WITHOUT ROWID`,
  // The format of the last completed export, in at most one row.
  'CREATE TABLE lastExport (id INTEGER PRIMARY KEY CHECK (id = 1), format TEXT NOT NULL) STRICT',
  // Tombstones are few, so live contacts and their marks are counted by subtracting them.
  'CREATE INDEX deletedQsos ON qsos (id) WHERE deleted = 1'
]
