CREATE FUNCTION meeting_days(of_group uuid)
RETURNS TABLE (held_on date, roll_at timestamptz, meeting_ids uuid[], markers uuid[]) LANGUAGE sql STABLE AS $$
  SELECT held_on, min(roll_at), array_agg(id), array_agg(marked_by) FROM held_meetings WHERE group_id = of_group GROUP BY held_on
$$;

-- The meetings that say how far a group has come. Until it has any of its own, those are the ones that its leaders
-- recorded for its people alone without naming it, as 1.0.0 did. A null group follows the church's meetings of none.
CREATE FUNCTION meetings_followed(church uuid, of_group uuid) RETURNS SETOF meetings LANGUAGE sql STABLE AS $$
  SELECT * FROM held_meetings WHERE group_id = of_group
  UNION ALL
  SELECT * FROM held_meetings WHERE of_group IS NULL AND church_id = church AND group_id IS NULL
  UNION ALL
  SELECT m.* FROM group_members leader JOIN held_meetings m ON m.marked_by = leader.user_id AND m.group_id IS NULL
  WHERE leader.group_id = of_group AND leader.leads
    AND NOT EXISTS (SELECT FROM held_meetings WHERE group_id = of_group AND course_id IS NOT NULL)
    AND NOT EXISTS (SELECT user_id FROM attendance WHERE meeting_id = m.id
                    EXCEPT SELECT user_id FROM group_members WHERE group_id = of_group)
$$;

-- Owns group_members.missing_since, for some people or, with null, for all. Whoever recorded a meeting was at it.
CREATE FUNCTION recount_absences(of_group uuid, people uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  WITH days AS MATERIALIZED (SELECT * FROM meeting_days(of_group) ORDER BY held_on DESC),
  counted AS MATERIALIZED (
    SELECT gm.user_id, (
      SELECT roll_at FROM days WHERE roll_at >= gm.joined_at AND held_on > coalesce((
        SELECT held_on FROM days came
        WHERE gm.user_id = ANY(markers)
           OR EXISTS (SELECT FROM attendance WHERE meeting_id = ANY(came.meeting_ids) AND user_id = gm.user_id)
        LIMIT 1), '-infinity')
      ORDER BY held_on OFFSET 1 LIMIT 1) AS since
    FROM group_members gm WHERE gm.group_id = of_group AND (people IS NULL OR gm.user_id = ANY(people)))
  UPDATE group_members gm SET missing_since = since FROM counted
  WHERE gm.group_id = of_group AND gm.user_id = counted.user_id AND missing_since IS DISTINCT FROM since;
END $$;

-- Erasing the only person who was at a meeting leaves it unheld, and then nobody has missed it.
CREATE FUNCTION recount_after_erasure() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_absences(m.group_id, ARRAY(SELECT id FROM group_members JOIN users ON id = user_id WHERE group_id = m.group_id))
  FROM meetings m WHERE m.id = OLD.meeting_id AND NOT EXISTS (SELECT FROM attendance WHERE meeting_id = m.id);
  RETURN NULL;
END $$;

-- Only for a cascade: whoever unmarks people recounts once, afterwards.
CREATE TRIGGER attendee_erased AFTER DELETE ON attendance FOR EACH ROW
WHEN (pg_trigger_depth() > 0) EXECUTE FUNCTION recount_after_erasure();

-- Those who have missed the last two meetings of a group that the viewer oversees.
CREATE FUNCTION absences(church uuid, viewer uuid) RETURNS TABLE (absentee uuid, since timestamptz) LANGUAGE sql STABLE AS $$
  SELECT gm.user_id, gm.missing_since FROM group_members gm JOIN groups g ON g.id = gm.group_id
  WHERE g.church_id = (SELECT church) AND gm.missing_since IS NOT NULL
    AND ((SELECT viewer IS NULL OR has_leading_role(church, viewer))
         OR g.id IN (SELECT group_id FROM group_members WHERE user_id = (SELECT viewer) AND leads))
$$;
