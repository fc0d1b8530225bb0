-- A name is also found without its apostrophes and punctuation. memberships.folded_name stores the result.
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT translate(fold_text(coalesce(name, '')), '-,.''', '   ')
$$;

-- Timestamps nested in JSON get the same form as those that the driver parses.
CREATE FUNCTION iso(moment timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;
