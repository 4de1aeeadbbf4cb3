-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL CHECK (provider IN ('mail', 'phone')),
  contact text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  deletion_requested_at timestamptz
);
-- A contact whose account awaits erasure is free to start a new one.
CREATE UNIQUE INDEX accounts_by_contact ON accounts (contact) WHERE deletion_requested_at IS NULL;
CREATE INDEX accounts_to_erase ON accounts (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_account ON sessions (account_id);

-- Tells a repeated deletion from one with a lapsed token, which must not be reported as done.
-- A receipt is a random token hashed twice, and says neither whose it was nor when.
CREATE TABLE deletion_receipts (
  receipt bytea PRIMARY KEY
);

-- Which contact was typed on a sign-in page, so that the page can be opened again.
CREATE TABLE sign_in_attempts (
  attempt_hash bytea PRIMARY KEY,
  contact text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  hash bytea PRIMARY KEY,
  salt bytea NOT NULL,
  contact text NOT NULL,
  guesses_left smallint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_by_contact ON sign_in_codes (contact);

-- OAuth's authorization codes.
CREATE TABLE sign_in_grants (
  grant_hash bytea PRIMARY KEY,
  contact text NOT NULL,
  challenge text NOT NULL,
  redirect_uri text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);

-- The columns are rate-limiter-flexible's. Unlogged, so that counting waits for no disk.
CREATE UNLOGGED TABLE counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
