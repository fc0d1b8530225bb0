CREATE VIEW course_reach AS SELECT unnest(course_ids) AS course_id, group_id, since FROM group_reach;

-- Owns group_reach and courses.for_everyone_since: works out whom some of a church's courses reach. Those whom one newly
-- reaches count from this moment, so that no change turns anyone idle overnight. The caller holds `lock_assignments`.
CREATE FUNCTION spread_courses(church uuid, changed uuid[], moment timestamptz) RETURNS void LANGUAGE sql AS $$
  WITH choices AS (
    SELECT c.id AS course_id, coalesce(p.id, c.id) AS chooser, coalesce(c.audience, p.audience, 'everyone') AS audience,
           coalesce(c.for_everyone_since, moment) AS since
    FROM courses c
    LEFT JOIN pathway_steps s ON s.course_id = c.id AND c.audience IS NULL
    LEFT JOIN pathways p ON p.id = s.pathway_id
    WHERE c.church_id = church AND c.id = ANY(changed)
  ), wanted AS (
    SELECT group_id, array_agg(chooser ORDER BY chooser) AS choosers
    FROM (SELECT id, unnest(group_ids) FROM pathways WHERE id IN (SELECT chooser FROM choices)
          UNION ALL SELECT id, unnest(group_ids) FROM courses WHERE id IN (SELECT chooser FROM choices)) named (chooser, group_id)
    GROUP BY group_id
  -- Groups that the same pathways and courses name are given the same, so that is worked out once for them all.
  ), alike AS MATERIALIZED (
    SELECT array_agg(group_id) AS group_ids, ARRAY(SELECT DISTINCT course_id FROM choices WHERE chooser = ANY(choosers)) AS course_ids
    FROM wanted GROUP BY choosers
  ), kept AS MATERIALIZED (
    SELECT r.ctid AS place, r.group_id, r.course_ids AS before,
           CASE WHEN given.course_ids @> r.course_ids THEN r.course_ids ELSE ARRAY(
             SELECT id FROM unnest(r.course_ids) id WHERE id NOT IN (SELECT unnest(changed)) OR id = ANY(given.course_ids)) END AS after
    FROM groups g JOIN group_reach r ON r.group_id = g.id
    LEFT JOIN (SELECT unnest(group_ids) AS group_id, course_ids FROM alike) given ON given.group_id = g.id
    WHERE g.church_id = church
  ), emptied AS (
    DELETE FROM group_reach WHERE ctid = ANY(ARRAY(SELECT place FROM kept WHERE after = '{}'))
  ), thinned AS (
    UPDATE group_reach r SET course_ids = after FROM kept WHERE r.ctid = place AND after NOT IN ('{}', before)
  ), added AS (
    INSERT INTO group_reach (group_id, since, course_ids)
    SELECT group_id, fresh.* FROM (SELECT unnest(group_ids) AS group_id, course_ids FROM alike) given, LATERAL (
      SELECT since, array_agg(course_id)
      FROM (SELECT unnest(given.course_ids) EXCEPT SELECT course_id FROM course_reach WHERE group_id = given.group_id) lacking (course_id)
      JOIN (SELECT DISTINCT course_id, since FROM choices) dated USING (course_id) GROUP BY since) fresh
  ), turned AS (
    SELECT id FROM courses c
    WHERE id = ANY(changed) AND church_id = church
      AND (id IN (SELECT course_id FROM choices WHERE audience = 'everyone')) = (for_everyone_since IS NULL)
    ORDER BY id FOR NO KEY UPDATE
  )
  UPDATE courses SET for_everyone_since = CASE WHEN for_everyone_since IS NULL THEN moment END WHERE id IN (TABLE turned)
$$;

-- The same for all of them. docs/groups.md offers it to whoever changes pathways or audiences by SQL.
CREATE FUNCTION spread_assignments(church uuid, moment timestamptz) RETURNS void LANGUAGE sql AS $$
  SELECT lock_assignments(church);
  SELECT spread_courses(church, ARRAY(SELECT id FROM courses WHERE church_id = church), moment);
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

-- The courses that have been for some members since `as_of`, and not for all.
CREATE FUNCTION chosen_courses(church uuid, as_of timestamptz, once_begun boolean) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM courses WHERE church_id = church AND for_everyone_since IS NULL) THEN RETURN '{}'; END IF;
  RETURN published_courses(church, as_of, for_everyone => false, other_than => courses_late_for_all(church, as_of, once_begun));
END $$;

-- Courses for everyone that some groups had started by `as_of`, and others hadn't.
CREATE FUNCTION staggered_courses(church uuid, as_of timestamptz, once_begun boolean) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  late CONSTANT uuid[] := courses_starting_after(church, as_of, once_begun);
BEGIN
  IF late = '{}' THEN RETURN late; END IF;
  RETURN ARRAY(SELECT unnest(late) INTERSECT SELECT unnest(
    published_courses(church, as_of, for_everyone => true, other_than => courses_late_for_all(church, as_of))));
END $$;

-- Those of both kinds that are a member's. One may come more than once.
CREATE FUNCTION courses_for_member(church uuid, member uuid, as_of timestamptz, once_begun boolean)
RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
  SELECT course_id FROM (
    SELECT course_id FROM (
      -- OFFSET 0 has it start from a member's few groups.
      SELECT course_id FROM group_members gm,
        LATERAL (SELECT course_id FROM course_reach WHERE group_id = gm.group_id AND since <= (SELECT as_of) OFFSET 0) reach
      WHERE gm.user_id = member AND gm.joined_at <= (SELECT as_of)
      UNION ALL SELECT course_id FROM personal_assignments WHERE user_id = member AND since <= (SELECT as_of)) chosen
    -- IS TRUE keeps it from becoming a join, so the church's courses are hashed once for a whole list of members.
    WHERE (course_id IN (SELECT unnest((SELECT chosen_courses(church, as_of, once_begun))))) IS TRUE
    UNION ALL SELECT unnest((SELECT staggered_courses(church, as_of, once_begun))) OFFSET 0) meant
  WHERE course_id <> ALL((SELECT courses_starting_after(church, as_of, once_begun))::uuid[])
     OR NOT starts_after(course_id, member, (SELECT church_day(church, as_of)))
$$;

-- The courses that a member has been meant to take since `as_of` or earlier: with `once_begun`, none before its start.
-- `to_everyone` is read once for a whole list of members, so test it before `to_member`, which is looked up for each.
-- Unless they `may_have_more`, `courses_for_member` has nothing for them.
CREATE FUNCTION assigned_courses(
  church uuid, member uuid, member_since timestamptz, as_of timestamptz DEFAULT 'infinity', once_begun boolean DEFAULT true
) RETURNS TABLE (to_everyone uuid[], to_member uuid[], may_have_more boolean) LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN member_since > as_of THEN '{}' ELSE (
           SELECT published_courses(church, as_of, for_everyone => true, other_than => courses_starting_after(church, as_of, once_begun))) END,
         CASE WHEN more THEN ARRAY(SELECT DISTINCT * FROM courses_for_member(church, member, as_of, once_begun)) ELSE '{}' END,
         more
  FROM (SELECT (SELECT chosen_courses(church, as_of, once_begun) <> '{}' OR staggered_courses(church, as_of, once_begun) <> '{}')
               AND member_since <= as_of AS more) differing
$$;

-- `assigned_courses` the other way round: the people whom a course that isn't for everyone is meant for today.
CREATE FUNCTION people_chosen_for(church uuid, course uuid) RETURNS SETOF uuid LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF course <> ALL(published_courses(church, 'infinity', for_everyone => false)) THEN RETURN; END IF;
  RETURN QUERY
  SELECT user_id FROM group_members WHERE group_id IN (
    SELECT id FROM groups g JOIN group_reach r ON r.group_id = g.id WHERE g.church_id = church AND course = ANY(r.course_ids))
  UNION ALL SELECT user_id FROM personal_assignments WHERE course_id = course;
END $$;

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
