-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  username text NOT NULL UNIQUE CHECK (username ~ '^[a-z0-9_]{3,20}$'),
  -- Only a verified address is stored.
  email text UNIQUE CHECK (email = lower(email)),
  avatar_image_id text,
  profile_shared boolean NOT NULL DEFAULT false,
  adult_confirmed boolean NOT NULL DEFAULT false,
  suspended_at timestamptz,
  -- Set from the request to delete the account until the row is deleted.
  deletion_started_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX users_deletion_index ON users (deletion_started_at)
  WHERE deletion_started_at IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id);
