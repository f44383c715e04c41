-- Up Migration

-- Only the latest request in each direction is kept. An accepted one links the pair to their DM.
CREATE TABLE dm_requests (
  id uuid PRIMARY KEY,
  from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
  chat_id uuid UNIQUE REFERENCES chats ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  resolved_at timestamptz,
  UNIQUE (from_id, to_id),
  CHECK (from_id <> to_id),
  CHECK ((status = 'accepted') = (chat_id IS NOT NULL)),
  CHECK ((status = 'pending') = (resolved_at IS NULL))
);
CREATE INDEX dm_requests_receiver_index ON dm_requests (to_id, status, created_at, id);
-- Two users share at most one pending request or one DM.
CREATE UNIQUE INDEX dm_requests_pair_index
ON dm_requests (least(from_id, to_id), greatest(from_id, to_id)) WHERE status <> 'declined';
