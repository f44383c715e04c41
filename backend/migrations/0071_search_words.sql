-- Up Migration

-- Splits text into folded words. Sentence punctuation only separates words. Any other symbol, such
-- as "%", "_" or an emoji, is a word, and so is each character of the scripts that have no spaces
-- (Thai, Chinese and Japanese).
CREATE FUNCTION split_words(input text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN array_remove(
  regexp_split_to_array(
    regexp_replace(fold_text(input), '[^[:alnum:] ]|[\u0E00-\u0E7F\u2E80-\u9FFF]', ' \& ', 'g'),
    '[\s.,:;!?''"()#/\uFE0F-]+'
  ),
  ''
);

-- The word with and without a plural "s", and each result of deleting one character from those.
-- Words that differ by one inserted, deleted, replaced or transposed character share a key.
CREATE FUNCTION list_typo_keys(word text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN ARRAY(
  SELECT overlay(form PLACING '' FROM deleted_index FOR 1)
  FROM unnest(ARRAY[word, rtrim(word, 's')]) AS form,
    generate_series(1, char_length(form) + 1) AS deleted_index
);

-- The vocabulary of public names and labels, from which typed words are completed and corrected.
CREATE TABLE search_words (word text COLLATE "C" PRIMARY KEY, use_count integer NOT NULL);
CREATE INDEX search_words_typo_index ON search_words USING gin (list_typo_keys(word))
  WITH (fastupdate = off);
CREATE INDEX search_words_infix_index ON search_words USING gin (word gin_trgm_ops)
  WITH (fastupdate = off);

-- Locks rows in word order, so that two statements cannot deadlock on each other's words.
CREATE FUNCTION count_search_words(added_words text[], removed_words text[]) RETURNS void
LANGUAGE sql AS $$
  INSERT INTO search_words (word, use_count)
  SELECT item, difference FROM list_count_changes(added_words, removed_words) ORDER BY item
  ON CONFLICT (word) DO UPDATE SET use_count = search_words.use_count + excluded.use_count;

  DELETE FROM search_words WHERE word = ANY(removed_words) AND use_count <= 0;
$$;

-- The 20 most similar words that contain typed_word or are one typo away from it. A word of four
-- or more characters is alphanumeric, so it holds no LIKE wildcard.
CREATE FUNCTION list_corrections(typed_word text) RETURNS SETOF text
LANGUAGE sql STABLE STRICT ROWS 5
BEGIN ATOMIC
  SELECT word FROM search_words
  WHERE char_length(typed_word) >= 4
    AND (list_typo_keys(word) && list_typo_keys(typed_word) OR word LIKE '%' || typed_word || '%')
  ORDER BY similarity(word, typed_word) DESC, word
  LIMIT 20;
END;

-- The text form of a tsvector quotes a word as tsquery expects.
CREATE FUNCTION quote_lexeme(word text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN array_to_tsvector(ARRAY[word])::text;

-- A tsquery expression for the words that start with prefix. It lists them if they are few: a GIN
-- index skips through the rows of a frequent word, but reads every row of a ":*" pattern.
CREATE FUNCTION expand_prefix(prefix text) RETURNS text LANGUAGE sql STABLE STRICT
RETURN (
  SELECT CASE
    WHEN count(*) BETWEEN 1 AND 20 THEN string_agg(quote_lexeme(word), ' | ')
    ELSE quote_lexeme(prefix) || ':*'
  END
  FROM (
    SELECT word FROM search_words WHERE word BETWEEN prefix AND prefix || U&'\+10FFFF'
    ORDER BY word LIMIT 21
  ) AS completions
);

-- Requires a completion or a correction of each word of input. Null if input has no words.
CREATE FUNCTION build_search_query(input text, allows_typos boolean) RETURNS tsquery
LANGUAGE sql STABLE STRICT
RETURN (
  SELECT string_agg('(' || concat_ws(' | ', completions, corrections) || ')', ' & ')::tsquery
  FROM (SELECT DISTINCT unnest(split_words(input))) AS typed_words (typed_word),
    expand_prefix(typed_word) AS completions,
    LATERAL (
      SELECT string_agg(quote_lexeme(word), ' | ') AS corrections
      FROM list_corrections(typed_word) AS word WHERE allows_typos
    ) AS corrected
);
