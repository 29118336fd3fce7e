-- Up Migration

CREATE TABLE sighting_reports (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  phenomenon_id text NOT NULL,
  site_id text NOT NULL,
  observing_date date NOT NULL,
  is_seen boolean NOT NULL,
  reported_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, phenomenon_id, site_id, observing_date)
);

CREATE INDEX ON sighting_reports (phenomenon_id, reported_at);
