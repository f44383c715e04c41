-- Up Migration

-- One row for each user who is waiting or matched. Deleting a row releases its selfie, and deleting
-- a selfie room deletes both of its rows.
CREATE TABLE selfie_entries (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  image_id text NOT NULL,
  matched_chat_id uuid REFERENCES chats ON DELETE CASCADE,
  enqueued_at timestamptz NOT NULL,
  -- When a matched user was first found to have no socket. Null while connected.
  disconnected_at timestamptz,
  CHECK (disconnected_at IS NULL OR matched_chat_id IS NOT NULL)
);
CREATE INDEX selfie_entries_waiting_index ON selfie_entries (enqueued_at)
  WHERE matched_chat_id IS NULL;
CREATE INDEX selfie_entries_chat_index ON selfie_entries (matched_chat_id)
  WHERE matched_chat_id IS NOT NULL;
CALL add_image_reference('selfie_entries', 'image_id');
