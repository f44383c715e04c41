-- Up Migration

-- A deleted message keeps its row, without content, so that a repeated send stays a repeat.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
  sequence integer NOT NULL CHECK (sequence > 0),
  sender_id uuid REFERENCES users,
  client_message_id uuid NOT NULL,
  parent_id uuid REFERENCES messages ON DELETE CASCADE,
  text text CHECK (char_length(text) BETWEEN 1 AND 2000),
  image_id text,
  reply_count integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
  thread_version integer NOT NULL DEFAULT 0,
  -- The totals of the reactions table by emoji, so that reading a page counts nothing.
  reaction_counts jsonb NOT NULL DEFAULT '{}',
  reaction_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  UNIQUE (chat_id, sequence),
  UNIQUE (sender_id, client_message_id),
  CHECK ((deleted_at IS NULL) = (text IS NOT NULL OR image_id IS NOT NULL)),
  CHECK (sender_id IS NOT NULL OR deleted_at IS NOT NULL)
);
CREATE INDEX messages_thread_index ON messages (parent_id, sequence) WHERE parent_id IS NOT NULL;
CALL add_image_reference('messages', 'image_id');

CREATE TABLE reactions (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  emoji text NOT NULL,
  PRIMARY KEY (message_id, user_id)
);
CREATE INDEX reactions_user_index ON reactions (user_id);

-- Read cursors in post discussions, for the channel's owner and for users who have commented.
CREATE TABLE discussion_reads (
  chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_read_sequence integer NOT NULL,
  PRIMARY KEY (chat_id, user_id)
);
CREATE INDEX discussion_reads_user_index ON discussion_reads (user_id);
