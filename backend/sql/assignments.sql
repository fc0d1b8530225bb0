-- Works out whom each of a church's courses reaches. Those whom it newly reaches count from this moment,
-- so that no change turns anyone idle overnight. The caller holds the church's lock.
CREATE FUNCTION spread_assignments(church uuid, moment timestamptz) RETURNS void LANGUAGE sql AS $$
  WITH choices AS (
    SELECT c.id AS course_id, c.for_everyone_since, coalesce(c.audience, p.audience, 'everyone') AS audience,
           coalesce(p.group_ids, c.group_ids) AS group_ids
    FROM courses c
    LEFT JOIN pathway_steps s ON s.course_id = c.id AND c.audience IS NULL
    LEFT JOIN pathways p ON p.id = s.pathway_id
    WHERE c.church_id = church
  ), wanted AS (
    SELECT DISTINCT course_id, unnest(group_ids) AS group_id, coalesce(for_everyone_since, moment) AS since
    FROM choices
  ), dropped AS (
    DELETE FROM course_reach
    WHERE course_id IN (SELECT course_id FROM choices)
      AND (course_id, group_id) NOT IN (SELECT course_id, group_id FROM wanted)
  ), added AS (
    INSERT INTO course_reach (course_id, group_id, since)
    SELECT course_id, group_id, since FROM wanted ON CONFLICT DO NOTHING
  )
  UPDATE courses c SET for_everyone_since = CASE WHEN chosen.for_everyone THEN moment END
  FROM (SELECT course_id, bool_or(audience = 'everyone') AS for_everyone FROM choices GROUP BY course_id) chosen
  WHERE c.id = chosen.course_id AND chosen.for_everyone = (c.for_everyone_since IS NULL)
$$;

-- A church's courses that were published by a moment: those for everyone, or else the others.
CREATE FUNCTION published_courses(church uuid, as_of timestamptz, for_everyone boolean, other_than uuid[] DEFAULT '{}')
RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT id FROM courses
    WHERE church_id = church AND visibility <> 'draft' AND greatest(published_at, for_everyone_since) <= as_of
      AND (for_everyone_since IS NOT NULL) = for_everyone AND id <> ALL(other_than));
END $$;

-- The courses that a member has been meant to take since `as_of` or earlier: with `once_begun`, none before its start.
-- `to_everyone` is read once for a whole list of members, so test it before `to_member`, which is looked up for each.
CREATE FUNCTION assigned_courses(
  church uuid, member uuid, member_since timestamptz, as_of timestamptz DEFAULT 'infinity', once_begun boolean DEFAULT true
) RETURNS TABLE (to_everyone uuid[], to_member uuid[]) LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN member_since > as_of THEN '{}' ELSE published.for_everyone END,
         CASE WHEN member_since > as_of OR published.for_some = '{}' THEN '{}' ELSE ARRAY(
           SELECT r.course_id
           FROM (SELECT course_id, greatest(since, gm.joined_at) AS since
                 -- OFFSET 0 has it start from a member's few groups, and not from a course's many.
                 FROM group_members gm, LATERAL (SELECT * FROM course_reach WHERE group_id = gm.group_id OFFSET 0) reach
                 WHERE gm.user_id = member
                 UNION ALL SELECT course_id, since FROM personal_assignments WHERE user_id = member) r
           WHERE r.since <= as_of AND r.course_id = ANY(published.for_some)
           GROUP BY r.course_id
           HAVING r.course_id <> ALL(published.late) OR NOT starts_after(r.course_id, member, published.that_day)) END
         -- A late course for everyone has still begun for the groups that started it early.
         || CASE WHEN member_since > as_of OR published.late = '{}' THEN '{}' ELSE ARRAY(
           SELECT id FROM unnest(published.late) id
           WHERE id = ANY((SELECT published_courses(church, as_of, for_everyone => true))::uuid[])
             AND NOT starts_after(id, member, published.that_day)) END
  FROM (SELECT (SELECT published_courses(church, as_of, for_everyone => true,
                                         other_than => courses_starting_after(church, as_of, once_begun))) AS for_everyone,
               (SELECT published_courses(church, as_of, for_everyone => false)) AS for_some,
               (SELECT courses_starting_after(church, as_of, once_begun)) AS late,
               (SELECT church_day(church, as_of)) AS that_day) published
$$;

-- All of one member's assigned courses, and those of them that were assigned by `cutoff`.
CREATE FUNCTION member_assignments(church uuid, member uuid, cutoff timestamptz)
RETURNS TABLE (courses uuid[], long_ago uuid[]) LANGUAGE sql STABLE AS $$
  SELECT today.to_everyone || today.to_member, earlier.to_everyone || earlier.to_member
  FROM memberships m, assigned_courses(church, member, m.joined_at) today,
       assigned_courses(church, member, m.joined_at, as_of => cutoff) earlier
  WHERE m.church_id = church AND m.user_id = member AND m.left_at IS NULL OFFSET 0
$$;

CREATE FUNCTION drop_personal_assignments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM personal_assignments WHERE church_id = NEW.church_id AND user_id = NEW.user_id;
  RETURN NULL;
END $$;

CREATE TRIGGER assignments_dropped AFTER UPDATE OF left_at ON memberships FOR EACH ROW
WHEN (NEW.left_at IS NOT NULL) EXECUTE FUNCTION drop_personal_assignments();
