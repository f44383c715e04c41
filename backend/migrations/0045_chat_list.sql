-- Up Migration

-- The chat list counts unread messages from this index alone, without reading their rows.
CREATE INDEX messages_unread_index ON messages (chat_id, sequence) INCLUDE (sender_id)
WHERE parent_id IS NULL AND deleted_at IS NULL;
