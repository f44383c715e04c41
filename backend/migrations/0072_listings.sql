-- Up Migration

-- A listing is a public chat or channel. Suggestions, Discover and search rank only listings, so
-- they cannot return anything private, and sending a message touches none of their indexes.
CREATE VIEW listing_sources AS
SELECT id, kind, member_count, messages_24h, lat, lng, labels, fold_text(name) AS folded_name,
  -- Each Chinese character is a word. More than 150 could exceed the size of an index row.
  array_to_tsvector((split_words(name || ' ' || array_to_string(labels, ' ')))[:150]) AS words
FROM (
  SELECT id, 'chat' AS kind, member_count, messages_24h, lat, lng, topic_labels AS labels, name
  FROM chats WHERE privacy = 'public'
  UNION ALL
  SELECT id, 'channel', follower_count, 0, lat, lng, array_remove(ARRAY[tag], NULL), name
  FROM channels WHERE privacy = 'public'
) AS source;

-- The rows of listing_sources, kept current by the triggers below.
CREATE TABLE listings (
  id uuid PRIMARY KEY,
  kind text COLLATE "C" NOT NULL,
  member_count integer NOT NULL,
  messages_24h integer NOT NULL,
  lat double precision,
  lng double precision,
  labels text[] NOT NULL,
  folded_name text COLLATE "C" NOT NULL,
  words tsvector NOT NULL
);
CREATE INDEX listings_size_index ON listings (kind, member_count, id) INCLUDE (lat, lng, words);
CREATE INDEX listings_activity_index ON listings (kind, messages_24h, member_count, id)
  INCLUDE (lat, lng);
CREATE INDEX listings_position_index ON listings (kind, lat, lng)
  INCLUDE (messages_24h, member_count, id) WHERE lat IS NOT NULL;
CREATE INDEX listings_name_index ON listings (folded_name, kind, member_count, id);
CREATE INDEX listings_chat_words_index ON listings USING gin (words) WITH (fastupdate = off)
  WHERE kind = 'chat';
CREATE INDEX listings_channel_words_index ON listings USING gin (words) WITH (fastupdate = off)
  WHERE kind = 'channel';

-- A key for each subset of labels: its labels in sorted order, each followed by a line break.
CREATE FUNCTION list_label_sets(labels text[]) RETURNS SETOF text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT ROWS 8 AS $$
DECLARE
  label_sets text[] := ARRAY[''];
  label_set text;
  label text;
BEGIN
  FOR label IN SELECT DISTINCT unnest(labels) COLLATE "C" ORDER BY 1 LOOP
    FOREACH label_set IN ARRAY label_sets LOOP
      label_sets := label_sets || (label_set || label || E'\n');
    END LOOP;
  END LOOP;
  RETURN QUERY SELECT unnest(label_sets);
END $$;

-- One row for each subset of a listing's labels, at most 32. The largest listings that have all
-- of several labels are therefore adjacent in an index.
CREATE TABLE listing_label_sets (
  id uuid NOT NULL,
  lat double precision,
  lng double precision,
  member_count integer NOT NULL,
  label_set text COLLATE "C" NOT NULL,
  PRIMARY KEY (id, label_set)
);
CREATE INDEX listing_label_sets_size_index ON listing_label_sets (label_set, member_count, id)
  INCLUDE (lat, lng);
CREATE INDEX listing_label_sets_position_index ON listing_label_sets (label_set, lat, lng)
  INCLUDE (member_count, id) WHERE lat IS NOT NULL;

CREATE FUNCTION replace_listing() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_words tsvector;
  listing listings;
BEGIN
  DELETE FROM listings WHERE id = OLD.id RETURNING words INTO old_words;
  DELETE FROM listing_label_sets WHERE id = OLD.id;

  INSERT INTO listings SELECT * FROM listing_sources WHERE id = NEW.id RETURNING * INTO listing;
  IF FOUND THEN
    INSERT INTO listing_label_sets (id, lat, lng, member_count, label_set)
    SELECT listing.id, listing.lat, listing.lng, listing.member_count,
      list_label_sets(listing.labels);
  END IF;
  PERFORM count_search_words(tsvector_to_array(listing.words), tsvector_to_array(old_words));
  RETURN NULL;
END $$;

CREATE FUNCTION update_listing_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  counts record;
BEGIN
  SELECT member_count, messages_24h INTO counts FROM listing_sources WHERE id = NEW.id;
  IF FOUND THEN
    UPDATE listings SET member_count = counts.member_count, messages_24h = counts.messages_24h
    WHERE id = NEW.id;
    UPDATE listing_label_sets SET member_count = counts.member_count
    WHERE id = NEW.id AND member_count <> counts.member_count;
  END IF;
  RETURN NULL;
END $$;

-- Triggers fire in name order. change_listing precedes the triggers that count public labels, so
-- an update locks search_words and public_labels in the same order as an insertion.
CREATE TRIGGER insert_listing AFTER INSERT ON chats
  FOR EACH ROW WHEN (NEW.privacy = 'public') EXECUTE FUNCTION replace_listing();
CREATE TRIGGER delete_listing AFTER DELETE ON chats
  FOR EACH ROW WHEN (OLD.privacy = 'public') EXECUTE FUNCTION replace_listing();
CREATE TRIGGER change_listing AFTER UPDATE OF name, topic_labels, privacy, lat, lng ON chats
  FOR EACH ROW EXECUTE FUNCTION replace_listing();
CREATE TRIGGER update_listing_counts AFTER UPDATE OF member_count, messages_24h ON chats
  FOR EACH ROW WHEN (NEW.privacy = 'public') EXECUTE FUNCTION update_listing_counts();

CREATE TRIGGER insert_listing AFTER INSERT ON channels
  FOR EACH ROW WHEN (NEW.privacy = 'public') EXECUTE FUNCTION replace_listing();
CREATE TRIGGER delete_listing AFTER DELETE ON channels
  FOR EACH ROW WHEN (OLD.privacy = 'public') EXECUTE FUNCTION replace_listing();
CREATE TRIGGER change_listing AFTER UPDATE OF name, tag, privacy, lat, lng ON channels
  FOR EACH ROW EXECUTE FUNCTION replace_listing();
CREATE TRIGGER update_listing_counts AFTER UPDATE OF follower_count ON channels
  FOR EACH ROW WHEN (NEW.privacy = 'public') EXECUTE FUNCTION update_listing_counts();
