-- The last answer of each source. `record` is null if the source does not know the callsign. Failures are not stored.
CREATE TABLE lookup_cache (
  callsign text NOT NULL,
  source text NOT NULL,
  record jsonb,
  fetched_at timestamptz NOT NULL,
  PRIMARY KEY (callsign, source)
);
CREATE INDEX lookup_cache_fetched_at ON lookup_cache (fetched_at);

-- A row means that one process is fetching the callsign, and that the others wait for its answer.
CREATE TABLE lookup_leases (
  callsign text NOT NULL,
  source text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (callsign, source)
);

-- The earliest time at which any process may send the next request to a source.
CREATE TABLE lookup_pacing (
  source text PRIMARY KEY,
  next_request_at timestamptz NOT NULL
);
INSERT INTO lookup_pacing (source, next_request_at) VALUES ('mic', now()), ('jarl', now());
