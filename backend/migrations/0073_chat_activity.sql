-- Up Migration

-- The refresh of chats.messages_24h reads the last day's messages and the chats that had any.
-- Messages are appended in time order, so a block range index adds almost nothing to a send.
CREATE INDEX messages_created_index ON messages
  USING brin (created_at timestamptz_minmax_multi_ops) WITH (autosummarize = on);
CREATE INDEX chats_active_index ON chats (id) WHERE messages_24h > 0;
