-- Search uses no extension and names its collation, so it gives the same results in any database locale.
-- Functions that columns and indexes call have SQL-standard bodies, which a restore runs without a search_path.

-- Drops case, accents, Hebrew and Arabic vowel marks, and the differences between keyboards.
CREATE FUNCTION fold_text(typed text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN normalize(
  replace(replace(replace(translate(
    regexp_replace(
      lower(normalize(translate(typed, '´`', ''''''), NFKD) COLLATE "und-x-icu"),
      '[\u0300-\u036F\u0591-\u05BD\u05BF-\u05C7\u0640\u064B-\u065F\u0670\u200C-\u200F\uFE0F]', '', 'g'),
    'øđðłħıςیىک‘’ʼʻ“”„«»‐–—', 'oddlhiσييك''''''''"""""---'),
  'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), NFC);

-- Each symbol is a word of its own. Scripts that put no spaces between words (Chinese, Japanese, Thai and
-- their neighbours, and Korean compounds) become overlapping pairs: ABC gives A, AB, BC and C.
CREATE FUNCTION split_words(folded text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT left(word, 40)
  FROM (VALUES ('[\u0E00-\u0FFF\u1000-\u109F\u1780-\u17FF\u3005\u3041-\u30FA\u30FC-\u30FF\u3400-\u9FFF\uAC00-\uD7A3\U00020000-\U0003FFFF]'))
         script (unspaced),
       regexp_replace(folded COLLATE "und-x-icu", '[^[:alnum:] \u0900-\u109F\u1780-\u17FF]', ' \& ', 'g') symbols_apart,
       regexp_replace(symbols_apart, unspaced || '+', ' \& ', 'g') scripts_apart,
       regexp_replace(scripts_apart, unspaced, '\& \&', 'g') paired,
       string_to_table(paired, ' ') word
  WHERE word NOT IN ('', E'\n'));

-- A word with an apostrophe is found by its parts and as a whole: "l'eau" gives l, eau and leau.
CREATE FUNCTION words_of(content text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(split_words(regexp_replace(fold_text(content) COLLATE "C", '([^ '']+)''([^ '']+)', '\& \1\2', 'g')));

ALTER TABLE courses
  ADD title_words tsvector NOT NULL GENERATED ALWAYS AS (words_of(title)) STORED,
  ADD all_words tsvector NOT NULL GENERATED ALWAYS AS (words_of(title || ' ' || description)) STORED;

-- Every search reads the list of pending entries whole, so it is kept short.
CREATE INDEX courses_by_title_word ON courses USING gin (title_words) WITH (gin_pending_list_limit = 64)
  WHERE visibility = 'public';
CREATE INDEX courses_by_word ON courses USING gin (all_words) WITH (gin_pending_list_limit = 256)
  WHERE visibility = 'public';
CREATE INDEX courses_most_taken_by_topic ON courses (topic, learner_count, id) WHERE visibility = 'public';

-- Every word that a public course has used. It only proposes spellings and is never shown, so an old word is harmless.
CREATE TABLE known_words (word text COLLATE "C" PRIMARY KEY);

-- A word's first four letters, less each in turn. Two words that are one typo apart share one of these.
CREATE FUNCTION typo_keys(word text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY[substr(word, 2, 3), left(word, 1) || substr(word, 3, 2), left(word, 2) || substr(word, 4, 1), left(word, 3)];

CREATE INDEX known_words_by_typo_key ON known_words USING gin (typo_keys(word)) WITH (fastupdate = off);

-- A tsvector is sorted, so two authors who publish the same new words can't deadlock.
CREATE FUNCTION learn_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO known_words SELECT word FROM unnest(tsvector_to_array(NEW.all_words)) word WHERE length(word) >= 3
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER learn_words AFTER INSERT OR UPDATE OF title, description, visibility ON courses
FOR EACH ROW WHEN (NEW.visibility = 'public') EXECUTE FUNCTION learn_words();
