-- Up Migration

-- A report outlives what it concerns, so target_id and chat_id are not foreign keys and the
-- evidence is a copy. The image is stored here, not in images, so that no URL serves it.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  target_kind text NOT NULL CHECK (target_kind IN ('user', 'message', 'post', 'chat', 'channel')),
  target_id uuid NOT NULL,
  -- The reported user, or the author of the reported content.
  target_user_id uuid REFERENCES users ON DELETE SET NULL,
  chat_id uuid,
  reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 1000),
  evidence jsonb,
  evidence_image bytea,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX reports_reporter_index ON reports (reporter_id, target_user_id);
CREATE INDEX reports_target_user_index ON reports (target_user_id);
CREATE INDEX reports_open_index ON reports (created_at) WHERE resolved_at IS NULL;
CREATE INDEX reports_evidence_index ON reports (resolved_at) WHERE evidence IS NOT NULL;

-- The queue from the operator's tool to the servers, which hold the sockets. A row is deleted once
-- its action is complete.
CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN (
    'removeMessage', 'removePost', 'removeChat', 'removeChannel', 'removeAvatar',
    'removeUserContent', 'removeAccount', 'disconnectUser'
  )),
  target_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  claimed_at timestamptz
);
