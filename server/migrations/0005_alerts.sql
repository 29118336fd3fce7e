-- Up Migration

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  phenomenon_id text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, phenomenon_id)
);

-- A user without a row has the defaults.
CREATE TABLE alert_prefs (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  enabled boolean NOT NULL,
  kinds text[] NOT NULL,
  quiet_start text NOT NULL,
  quiet_end text NOT NULL,
  radius_km integer NOT NULL,
  min_verdict text NOT NULL,
  push_token text
);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The device that the alert was offered to.
  push_token text NOT NULL,
  phenomenon_id text NOT NULL,
  rarity text NOT NULL,
  window_id text NOT NULL,
  -- Days since 1970-01-01.
  observing_day integer NOT NULL,
  season_key text,
  kind text NOT NULL,
  fire_at timestamptz NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  state text NOT NULL DEFAULT 'offered' CHECK (state IN ('offered', 'scheduled', 'cancelled')),
  is_revoked boolean NOT NULL DEFAULT false,
  is_opened boolean NOT NULL DEFAULT false
);

CREATE INDEX ON alerts (user_id, fire_at);
