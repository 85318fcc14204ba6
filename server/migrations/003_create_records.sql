CREATE TABLE records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  list_name text COLLATE "C" NOT NULL,
  -- The record's ISO timestamp, from the device's clock. Its text order is its time order.
  updated_at text COLLATE "C" NOT NULL,
  revision bigint NOT NULL,
  -- JSON as text: jsonb refuses U+0000 and unpaired surrogates, which imported text can contain.
  content text NOT NULL,
  -- When the tombstone's content is due to be erased. Null for a live record and after the purge.
  purge_at timestamptz,
  PRIMARY KEY (account_id, id, list_name)
);
CREATE UNIQUE INDEX records_by_revision ON records (account_id, revision);
CREATE INDEX records_by_purge_time ON records (purge_at) WHERE purge_at IS NOT NULL;
