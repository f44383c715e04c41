-- Up Migration

CREATE TABLE channels (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  description text NOT NULL CHECK (char_length(description) <= 500),
  privacy text NOT NULL CHECK (privacy IN ('public', 'private')),
  invite_token text NOT NULL UNIQUE,
  tag text CHECK (char_length(tag) BETWEEN 1 AND 80),
  image_id text,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  last_sequence integer NOT NULL DEFAULT 0,
  last_activity_at timestamptz(3) NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX channels_owner_index ON channels (owner_id);
CALL add_image_reference('channels', 'image_id');

-- The owner has no row here.
CREATE TABLE follows (
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  is_muted boolean NOT NULL DEFAULT false,
  last_read_sequence integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (channel_id, user_id)
);
CREATE INDEX follows_user_index ON follows (user_id);
CREATE INDEX follows_recency_index ON follows (channel_id, created_at, user_id);

CREATE TABLE channel_bans (
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (channel_id, user_id)
);
CREATE INDEX channel_bans_user_index ON channel_bans (user_id);

-- Deleting the discussion's chat deletes the post, so that neither outlives the other.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  channel_id uuid NOT NULL REFERENCES channels,
  sequence integer NOT NULL CHECK (sequence > 0),
  client_post_id text NOT NULL CHECK (char_length(client_post_id) BETWEEN 1 AND 100),
  text text NOT NULL CHECK (char_length(text) <= 5000),
  image_id text,
  discussion_chat_id uuid NOT NULL UNIQUE REFERENCES chats ON DELETE CASCADE,
  is_pinned boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  UNIQUE (channel_id, sequence),
  UNIQUE (channel_id, client_post_id),
  CHECK (text <> '' OR image_id IS NOT NULL)
);
CREATE UNIQUE INDEX posts_pinned_index ON posts (channel_id) WHERE is_pinned;
CALL add_image_reference('posts', 'image_id');
