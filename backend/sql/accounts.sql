-- Only a program can join a church or take a course before its account has a name.
CREATE FUNCTION shown_name(display_name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT coalesce(display_name, 'A learner')
$$;
