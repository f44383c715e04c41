-- Up Migration

CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL
);
CREATE INDEX push_tokens_user_index ON push_tokens (user_id);

-- One row per device that has not received the notification. A newer one for the same path
-- replaces it. The preview is read from the message or post, so deleting that removes the text.
CREATE TABLE notifications (
  id uuid NOT NULL,
  session_id uuid NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('dmRequest', 'directMessage', 'reply', 'post')),
  source_name text NOT NULL,
  path text NOT NULL,
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, path)
);
CREATE INDEX notifications_message_index ON notifications (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX notifications_post_index ON notifications (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX notifications_source_index ON notifications (source_name) WHERE type <> 'post';

-- Posts whose followers are still being notified, in the order of their user ids.
CREATE TABLE post_fanouts (
  post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  last_user_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  batch_count integer NOT NULL DEFAULT 0
);
