-- One number for each question's first choice, which is far quicker to count than the choice itself.
CREATE FUNCTION choice_digest(question text, chosen jsonb) RETURNS bigint LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN hashtextextended(question || chosen::text, 0);

CREATE FUNCTION choice_digests(choices jsonb) RETURNS bigint[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT choice_digest(key, value) FROM jsonb_each(choices));

ALTER TABLE worksheets
  DROP first_choices_digest,
  ADD first_choice_digests bigint[] NOT NULL GENERATED ALWAYS AS (choice_digests(first_choices)) STORED;
