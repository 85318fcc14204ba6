const OLD_STATION_QSOS = 'FROM qsos WHERE deleted = 0 AND baseCallsign = OLD.baseCallsign AND callsign = OLD.callsign'

const ADD_NEW_QSO = `
  INSERT INTO stations SELECT NEW.callsign, NEW.baseCallsign, NEW.datetimeUtc WHERE NEW.deleted = 0
  ON CONFLICT (callsign) DO UPDATE SET lastDatetimeUtc = NEW.datetimeUtc WHERE lastDatetimeUtc < NEW.datetimeUtc;`

const REMOVE_OLD_QSO = `
  DELETE FROM stations WHERE OLD.deleted = 0 AND callsign = OLD.callsign AND NOT EXISTS (SELECT 1 ${OLD_STATION_QSOS});
  UPDATE stations SET lastDatetimeUtc = (SELECT datetimeUtc ${OLD_STATION_QSOS} ORDER BY datetimeUtc DESC LIMIT 1)
  WHERE OLD.deleted = 0 AND callsign = OLD.callsign;`

// `stations` has one row for each callsign in the log. Triggers maintain it, so that no writer of `qsos` can miss it.
// `stationSuffixes` has every suffix of two or more characters, which makes a substring search a range scan.
export default [
  `CREATE TABLE stations (
    callsign TEXT PRIMARY KEY,
    baseCallsign TEXT NOT NULL,
    lastDatetimeUtc TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX stationsByTime ON stations (lastDatetimeUtc)',
  'CREATE TABLE stationSuffixes (suffix TEXT, callsign TEXT, PRIMARY KEY (suffix, callsign)) STRICT, WITHOUT ROWID',

  // A trigger cannot contain a recursive query, so the start positions within a 15-character callsign are a table.
  'CREATE TABLE suffixPositions (position INTEGER PRIMARY KEY) STRICT',
  'INSERT INTO suffixPositions VALUES (1), (2), (3), (4), (5), (6), (7), (8), (9), (10), (11), (12), (13), (14)',

  `CREATE TRIGGER addStationSuffixes AFTER INSERT ON stations BEGIN
    INSERT INTO stationSuffixes
    SELECT substr(NEW.callsign, position), NEW.callsign FROM suffixPositions WHERE position < length(NEW.callsign);
  END`,
  `CREATE TRIGGER removeStationSuffixes AFTER DELETE ON stations BEGIN
    DELETE FROM stationSuffixes
    WHERE callsign = OLD.callsign AND suffix IN (SELECT substr(OLD.callsign, position) FROM suffixPositions);
  END`,

  `CREATE TRIGGER updateStationsAfterInsert AFTER INSERT ON qsos BEGIN ${ADD_NEW_QSO} END`,
  `CREATE TRIGGER updateStationsAfterDelete AFTER DELETE ON qsos BEGIN ${REMOVE_OLD_QSO} END`,
  `CREATE TRIGGER updateStationsAfterUpdate AFTER UPDATE OF callsign, datetimeUtc, deleted ON qsos
  WHEN (OLD.callsign, OLD.datetimeUtc, OLD.deleted) IS NOT (NEW.callsign, NEW.datetimeUtc, NEW.deleted)
  BEGIN ${REMOVE_OLD_QSO} ${ADD_NEW_QSO} END`
]
