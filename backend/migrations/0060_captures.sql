-- Up Migration

-- What was read from a photo. The photo itself, and text that is not a label, are never stored.
CREATE TABLE captures (
  id uuid PRIMARY KEY,
  -- Orders a user's captures, also when several share a timestamp.
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  labels text[] NOT NULL CHECK (cardinality(labels) <= 5),
  alternative_labels text[] NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  created_at timestamptz NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX captures_user_index ON captures (user_id, sequence);
CREATE INDEX captures_age_index ON captures (created_at);
