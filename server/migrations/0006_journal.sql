-- Up Migration

-- A user's latest changes. Inserted under the lock on the user's row, so that revisions commit in order.
CREATE TABLE sync_revisions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision integer NOT NULL,
  -- A restored database reuses the revisions that it lost, but not their checkpoints.
  checkpoint uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  PRIMARY KEY (user_id, revision)
);

-- Every table of synced records has the first five columns.
CREATE TABLE journal_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  revision integer NOT NULL,
  updated_at timestamptz NOT NULL,
  -- Null for a tombstone.
  content jsonb,
  removed_photo_ids uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, revision)
);

CREATE TABLE photos (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  entry_id uuid NOT NULL,
  -- Random. It names the file.
  remote_key uuid NOT NULL UNIQUE,
  width integer NOT NULL,
  height integer NOT NULL,
  byte_count integer NOT NULL,
  upload_order bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, entry_id) REFERENCES journal_entries ON DELETE CASCADE
);

CREATE INDEX ON photos (user_id, entry_id);
