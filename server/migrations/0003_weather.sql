-- Up Migration

-- The run with the highest id is in use.
CREATE TABLE weather_runs (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  issued_at timestamptz NOT NULL,
  checked_at timestamptz NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now(),
  -- A RunLayout: the grid, hours and variables of the run's tiles.
  layout jsonb NOT NULL
);

CREATE TABLE weather_tiles (
  run_id integer NOT NULL REFERENCES weather_runs ON DELETE CASCADE,
  tile_index integer NOT NULL,
  -- The series of consecutive grid points, concatenated.
  series bytea NOT NULL,
  PRIMARY KEY (run_id, tile_index)
);

-- Uncompressed, so that substring() reads one series without the rest of its tile.
ALTER TABLE weather_tiles ALTER series SET STORAGE EXTERNAL;

CREATE TABLE kp_forecast (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  revision integer NOT NULL DEFAULT 1,
  checked_at timestamptz NOT NULL,
  intervals jsonb NOT NULL
);
