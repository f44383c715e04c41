-- Up Migration

-- An image is "released" once it has been attached and no row refers to it any more. A released
-- image is never served or attached again, and its files are purged.
CREATE TABLE images (
  id text PRIMARY KEY CHECK (id ~ '^[0-9a-f]{32}$'),
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  is_selfie boolean NOT NULL DEFAULT false,
  reference_count integer NOT NULL DEFAULT 0 CHECK (reference_count >= 0),
  was_attached boolean NOT NULL DEFAULT false,
  is_released boolean NOT NULL GENERATED ALWAYS AS (
    reference_count = 0 AND (was_attached OR uploader_id IS NULL)
  ) STORED,
  created_at timestamptz NOT NULL
);
CREATE INDEX images_uploader_index ON images (uploader_id);
CREATE INDEX images_released_index ON images (id) WHERE is_released;
CREATE INDEX images_unattached_index ON images (created_at) WHERE NOT was_attached;

-- Maintains images.reference_count for the column named by the trigger's argument. As a trigger,
-- it also covers rows that a cascade deletes.
CREATE FUNCTION count_image_references() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_image_id text := to_jsonb(OLD) ->> TG_ARGV[0];
  new_image_id text := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  UPDATE images SET reference_count = reference_count + 1, was_attached = true
  WHERE id = new_image_id AND NOT is_released;
  IF new_image_id IS NOT NULL AND NOT FOUND THEN
    RAISE foreign_key_violation USING MESSAGE = format('Image %s is released', new_image_id);
  END IF;
  UPDATE images SET reference_count = reference_count - 1 WHERE id = old_image_id;
  RETURN NULL;
END $$;

-- Makes a column a counted reference to images. Call it for every column that holds an image id.
CREATE PROCEDURE add_image_reference(table_name text, column_name text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($statements$
    ALTER TABLE %1$I ADD FOREIGN KEY (%2$I) REFERENCES images;
    CREATE INDEX ON %1$I (%2$I) WHERE %2$I IS NOT NULL;
    CREATE TRIGGER count_inserted_image AFTER INSERT ON %1$I FOR EACH ROW
      WHEN (NEW.%2$I IS NOT NULL) EXECUTE FUNCTION count_image_references(%2$L);
    CREATE TRIGGER count_replaced_image AFTER UPDATE OF %2$I ON %1$I FOR EACH ROW
      WHEN (NEW.%2$I IS DISTINCT FROM OLD.%2$I) EXECUTE FUNCTION count_image_references(%2$L);
    CREATE TRIGGER count_deleted_image AFTER DELETE ON %1$I FOR EACH ROW
      WHEN (OLD.%2$I IS NOT NULL) EXECUTE FUNCTION count_image_references(%2$L);
  $statements$, table_name, column_name);
END $$;

CALL add_image_reference('users', 'avatar_image_id');
