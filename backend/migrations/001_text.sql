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

-- A name is also found without its apostrophes and punctuation.
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(fold_text(coalesce(name, '')), '-,.''', '   ');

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

-- Timestamps nested in JSON get the same form as those that the driver parses.
CREATE FUNCTION iso(moment timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
