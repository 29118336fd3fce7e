-- Up Migration

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (user_id);

-- Tells a deleted user's other phones to clear their data, however late they connect.
-- It has no other column, so that nothing links a row to a person.
CREATE TABLE deleted_sessions (
  token_hash bytea PRIMARY KEY
);

-- Both hashes are HMACs under SECRET_KEY.
CREATE TABLE email_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE passkeys (
  -- The WebAuthn credential id, in base64url.
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz
);

CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  -- The user who is registering a passkey. Null for a sign-in.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible fixes these columns and their order. `expire` is in epoch ms.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
