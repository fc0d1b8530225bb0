CREATE FUNCTION knows_time_zone(zone text) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN timezone(zone, now()) IS NOT NULL;
EXCEPTION WHEN invalid_parameter_value THEN
  RETURN false;
END $$;

CREATE FUNCTION church_day(church uuid, moment timestamptz) RETURNS date LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN timezone(coalesce((SELECT time_zone FROM churches WHERE id = church), 'UTC'), moment)::date;
END $$;

-- Until a device of theirs has named one, a person is taken to live where their church is.
CREATE FUNCTION person_zone(person uuid) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN coalesce(
    (SELECT time_zone FROM users WHERE id = person),
    (SELECT ch.time_zone FROM memberships m JOIN churches ch ON ch.id = m.church_id
     WHERE m.user_id = person AND m.left_at IS NULL AND ch.time_zone IS NOT NULL ORDER BY m.joined_at, ch.id LIMIT 1),
    'UTC');
END $$;

CREATE FUNCTION person_day(person uuid, moment timestamptz) RETURNS date LANGUAGE sql STABLE AS $$
  SELECT timezone(person_zone(person), moment)::date
$$;
