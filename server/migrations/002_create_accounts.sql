CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  -- Part of every sync cursor. Changing it makes the account's devices upload their records again.
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The greatest revision assigned to one of the account's records.
  revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX auth_tokens_by_account ON auth_tokens (account_id);

-- Addresses are stored as HMACs here, because these rows also exist for people who have no account.
CREATE TABLE sign_in_codes (
  email_hmac text PRIMARY KEY,
  code_hmac text NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The last day's code requests and wrong codes, which the per-address limits count.
CREATE TABLE sign_in_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email_hmac text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('request', 'failure')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sign_in_events_by_email ON sign_in_events (email_hmac, kind, created_at);
