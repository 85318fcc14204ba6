export default [
  // The server's answer for each QTH that this device has sent. `lat` and `lon` are null if it found no place.
  `CREATE TABLE geocodedQths (
    qth TEXT NOT NULL,
    isInJapan INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    PRIMARY KEY (qth, isInJapan)
  ) STRICT, WITHOUT ROWID`
]
