-- Up Migration

-- The chat list counts unread messages from this index alone, without reading their rows.
CREATE INDEX messages_unread_index ON messages (chat_id, sequence) INCLUDE (sender_id)
WHERE parent_id IS NULL AND deleted_at IS NULL;

-- An index-only scan skips only the rows of vacuumed pages, and unread messages are the newest.
-- By default, a table that is only appended to is vacuumed each time it has grown by a fifth.
ALTER TABLE messages SET (autovacuum_vacuum_insert_scale_factor = 0.002);
