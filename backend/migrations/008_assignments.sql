CREATE TABLE course_reach (
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  since timestamptz NOT NULL,
  PRIMARY KEY (course_id, group_id)
);
CREATE INDEX course_reach_by_group ON course_reach (group_id);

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
    INSERT INTO course_reach SELECT * FROM wanted ON CONFLICT DO NOTHING
  )
  UPDATE courses c SET for_everyone_since = CASE WHEN chosen.for_everyone THEN moment END
  FROM (SELECT course_id, bool_or(audience = 'everyone') AS for_everyone FROM choices GROUP BY course_id) chosen
  WHERE c.id = chosen.course_id AND chosen.for_everyone = (c.for_everyone_since IS NULL)
$$;

-- Whom each published course is meant for, and since when. A null group stands for everyone.
CREATE VIEW course_audiences AS
SELECT c.church_id, c.id AS course_id, r.group_id, greatest(c.published_at, c.for_everyone_since, r.since) AS since
FROM courses c LEFT JOIN course_reach r ON r.course_id = c.id AND c.for_everyone_since IS NULL
WHERE c.visibility <> 'draft' AND coalesce(c.for_everyone_since, r.since) IS NOT NULL;

-- The same, member by member. It has no GROUP BY, so a question about one member reads only their rows.
-- OFFSET 0 has it start from a member's few groups, and not from a course's many.
CREATE VIEW assignments AS
SELECT m.church_id, m.user_id, c.id AS course_id, greatest(m.joined_at, c.published_at, reach.since) AS assigned_at
FROM memberships m
JOIN courses c ON c.church_id = m.church_id,
LATERAL (SELECT coalesce(c.for_everyone_since, (
  SELECT min(greatest(r.since, gm.joined_at))
  FROM group_members gm, LATERAL (SELECT since FROM course_reach WHERE course_id = c.id AND group_id = gm.group_id OFFSET 0) r
  WHERE gm.user_id = m.user_id)) AS since) reach
WHERE m.left_at IS NULL AND c.visibility <> 'draft' AND c.audience IS DISTINCT FROM 'optional'
  AND reach.since IS NOT NULL;
