-- Up Migration

-- Finds a rare part of a username without reading every member of a large chat.
CREATE INDEX users_username_search_index ON users USING gin (username gin_trgm_ops);
