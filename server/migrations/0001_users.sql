-- Up Migration

-- Every table that holds personal data references users with ON DELETE CASCADE.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a guest. Trimmed and lower-case.
  email text UNIQUE,
  created_at timestamptz NOT NULL
);
