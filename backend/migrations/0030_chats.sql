-- Up Migration

-- Every message updates its chat's row. The fill factor leaves room for heap-only updates, which
-- also requires that last_sequence, message_count and last_activity_at stay out of every index.
CREATE TABLE chats (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('group', 'dm', 'selfie', 'postDiscussion')),
  type text NOT NULL CHECK (type IN ('regular', 'interview')),
  name text NOT NULL CHECK (char_length(name) <= 80),
  topic_labels text[] NOT NULL CHECK (cardinality(topic_labels) <= 5),
  privacy text NOT NULL CHECK (privacy IN ('public', 'private')),
  invite_token text UNIQUE,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
  last_sequence integer NOT NULL DEFAULT 0,
  -- Messages that are not deleted, thread replies included.
  message_count integer NOT NULL DEFAULT 0 CHECK (message_count >= 0),
  messages_24h integer NOT NULL DEFAULT 0 CHECK (messages_24h >= 0),
  -- Page cursors hold milliseconds, so a column that orders a list must not be more precise.
  last_activity_at timestamptz(3) NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK ((kind = 'group') = (invite_token IS NOT NULL)),
  -- Filtering on privacy = 'public' therefore also excludes DMs, selfie rooms and discussions.
  CHECK (kind = 'group' OR privacy = 'private')
) WITH (fillfactor = 80);
CREATE INDEX chats_creator_index ON chats (created_by);

-- Post discussions have no memberships: access to them follows the channel.
CREATE TABLE memberships (
  chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('admin', 'publisher', 'subscriber')),
  is_muted boolean NOT NULL DEFAULT false,
  last_read_sequence integer NOT NULL,
  last_read_at timestamptz NOT NULL,
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (chat_id, user_id)
);
CREATE INDEX memberships_user_index ON memberships (user_id);
-- The alphabetical order of the roles is also their rank.
CREATE INDEX memberships_rank_index ON memberships (chat_id, role, joined_at, user_id);

CREATE TABLE chat_bans (
  chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (chat_id, user_id)
);
CREATE INDEX chat_bans_user_index ON chat_bans (user_id);
