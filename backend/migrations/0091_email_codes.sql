-- Up Migration

-- A row outlives its code, so that a new code inherits the failed attempts and the lock.
CREATE TABLE email_codes (
  email text NOT NULL CHECK (email = lower(email)),
  -- The user who is adding the address. Null for a sign-in.
  requester_id uuid REFERENCES users ON DELETE CASCADE,
  code_hash text,
  expires_at timestamptz,
  failed_attempt_count integer NOT NULL DEFAULT 0 CHECK (failed_attempt_count >= 0),
  locked_until timestamptz,
  updated_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (email, requester_id),
  CHECK ((code_hash IS NULL) = (expires_at IS NULL))
);
CREATE INDEX email_codes_requester_index ON email_codes (requester_id);
