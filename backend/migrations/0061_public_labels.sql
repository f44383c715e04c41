-- Up Migration

-- Text recognition drops spaces, punctuation and accents, so labels are searched without them.
-- The result holds no LIKE wildcard.
CREATE FUNCTION to_search_key(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN regexp_replace(fold_text(input), '[[:punct:][:space:]]', '', 'g');

-- The distinct labels of public chats and channels, maintained by the triggers below.
CREATE TABLE public_labels (
  label text PRIMARY KEY,
  search_key text NOT NULL GENERATED ALWAYS AS (to_search_key(label)) STORED,
  use_count integer NOT NULL
);
CREATE INDEX public_labels_key_index ON public_labels (search_key text_pattern_ops);
CREATE INDEX public_labels_trigram_index ON public_labels USING gin (search_key gin_trgm_ops);

-- The net change of each item, for the items that have one.
CREATE FUNCTION list_count_changes(added_items text[], removed_items text[])
RETURNS TABLE (item text, difference bigint)
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT item, sum(difference)
  FROM (
    SELECT unnest(added_items), 1 UNION ALL SELECT unnest(removed_items), -1
  ) AS changes (item, difference)
  WHERE item IS NOT NULL
  GROUP BY item HAVING sum(difference) <> 0
$$;

-- Locks rows in label order, so that two statements cannot deadlock on each other's labels.
CREATE FUNCTION count_public_labels(added_labels text[], removed_labels text[]) RETURNS void
LANGUAGE sql AS $$
  INSERT INTO public_labels (label, use_count)
  SELECT item, difference FROM list_count_changes(added_labels, removed_labels) ORDER BY item
  ON CONFLICT (label) DO UPDATE SET use_count = public_labels.use_count + excluded.use_count;

  DELETE FROM public_labels WHERE label = ANY(removed_labels) AND use_count <= 0;
$$;

CREATE FUNCTION count_chat_labels() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_OP
    WHEN 'INSERT' THEN PERFORM count_public_labels(
      ARRAY(SELECT unnest(topic_labels) FROM inserted_rows WHERE privacy = 'public'), NULL);
    WHEN 'DELETE' THEN PERFORM count_public_labels(
      NULL, ARRAY(SELECT unnest(topic_labels) FROM deleted_rows WHERE privacy = 'public'));
    WHEN 'UPDATE' THEN PERFORM count_public_labels(
      CASE WHEN NEW.privacy = 'public' THEN NEW.topic_labels END,
      CASE WHEN OLD.privacy = 'public' THEN OLD.topic_labels END);
  END CASE;
  RETURN NULL;
END $$;

CREATE FUNCTION count_channel_tags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_OP
    WHEN 'INSERT' THEN PERFORM count_public_labels(
      ARRAY(SELECT tag FROM inserted_rows WHERE privacy = 'public'), NULL);
    WHEN 'DELETE' THEN PERFORM count_public_labels(
      NULL, ARRAY(SELECT tag FROM deleted_rows WHERE privacy = 'public'));
    WHEN 'UPDATE' THEN PERFORM count_public_labels(
      CASE WHEN NEW.privacy = 'public' THEN ARRAY[NEW.tag] END,
      CASE WHEN OLD.privacy = 'public' THEN ARRAY[OLD.tag] END);
  END CASE;
  RETURN NULL;
END $$;

-- Inserts and deletes count once per statement, so that a bulk load writes each label once.
-- Updates count per row, because only a row trigger can skip the update that every message makes.
CREATE TRIGGER count_inserted_labels AFTER INSERT ON chats
  REFERENCING NEW TABLE AS inserted_rows EXECUTE FUNCTION count_chat_labels();
CREATE TRIGGER count_deleted_labels AFTER DELETE ON chats
  REFERENCING OLD TABLE AS deleted_rows EXECUTE FUNCTION count_chat_labels();
CREATE TRIGGER count_updated_labels AFTER UPDATE OF topic_labels, privacy ON chats FOR EACH ROW
  WHEN ((NEW.topic_labels, NEW.privacy) IS DISTINCT FROM (OLD.topic_labels, OLD.privacy))
  EXECUTE FUNCTION count_chat_labels();

CREATE TRIGGER count_inserted_tags AFTER INSERT ON channels
  REFERENCING NEW TABLE AS inserted_rows EXECUTE FUNCTION count_channel_tags();
CREATE TRIGGER count_deleted_tags AFTER DELETE ON channels
  REFERENCING OLD TABLE AS deleted_rows EXECUTE FUNCTION count_channel_tags();
CREATE TRIGGER count_updated_tag AFTER UPDATE OF tag, privacy ON channels FOR EACH ROW
  WHEN ((NEW.tag, NEW.privacy) IS DISTINCT FROM (OLD.tag, OLD.privacy))
  EXECUTE FUNCTION count_channel_tags();
