-- The requests that all processes have sent to a metered provider in the current UTC day and minute.
CREATE TABLE provider_usage (
  provider text PRIMARY KEY,
  day_start timestamptz NOT NULL,
  day_request_count integer NOT NULL,
  minute_start timestamptz NOT NULL,
  minute_request_count integer NOT NULL
);
