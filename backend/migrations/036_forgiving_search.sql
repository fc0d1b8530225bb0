-- What a public course is found by beside its own words: its church's name, and its topic in capitals, which no
-- folded word has. A trigger keeps it.
ALTER TABLE courses DROP all_words, ADD listing_words tsvector NOT NULL DEFAULT '';

UPDATE courses c
SET listing_words = words_of(coalesce((SELECT name FROM churches WHERE id = c.church_id), ''))
                    || array_to_tsvector(ARRAY[upper(topic::text COLLATE "C")])
WHERE visibility = 'public';

ALTER TABLE courses
  ADD all_words tsvector NOT NULL GENERATED ALWAYS AS (words_of(title || ' ' || description) || listing_words) STORED;

CREATE INDEX courses_by_word ON courses USING gin (all_words) WITH (gin_pending_list_limit = 256)
  WHERE visibility = 'public';

INSERT INTO known_words (word)
SELECT DISTINCT word FROM courses, unnest(tsvector_to_array(listing_words)) word
WHERE length(word) >= 3 AND word !~ '^[A-Z]' ON CONFLICT DO NOTHING;

-- Words of one family share one of these. The first two are PostgreSQL's own stems. The others join what those leave
-- apart: prayer and praying, leadership and lead, oración and orar, bautismo and bautizar.
CREATE FUNCTION stems_of(word text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(ARRAY[
  'en ' || (ts_lexize('english_stem', word))[1],
  'es ' || (ts_lexize('spanish_stem', word))[1],
  'en ' || (ts_lexize('english_stem', substring(word FROM '^(.{4,}?)(?:ership|ship|er)s?$')))[1],
  'es ' || substring(word FROM '^(.{2,}?)(?:aciones|acion|ando|iendo|ar|arte|arse)$'),
  'es ' || substring(word FROM '^(.{3,})ismos?$') || 'iz'
], NULL);

CREATE INDEX known_words_by_stem ON known_words USING gin (stems_of(word)) WITH (fastupdate = off);

ANALYZE courses, known_words;
