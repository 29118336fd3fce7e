-- Up Migration

CREATE TABLE saved_places (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  revision integer NOT NULL,
  updated_at timestamptz NOT NULL,
  -- Null for a tombstone.
  content jsonb,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, revision)
);
