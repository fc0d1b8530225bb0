-- The parts of a member's status that are the same for a whole church. As functions they are planned
-- once, and set up only when a row needs them.

CREATE FUNCTION courses_for_everyone(church uuid, cutoff timestamptz) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(SELECT DISTINCT course_id FROM course_audiences
               WHERE church_id = church AND group_id IS NULL AND since <= cutoff);
END $$;

CREATE FUNCTION people_with_group_courses(church uuid, cutoff timestamptz) RETURNS SETOF uuid LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN QUERY SELECT user_id FROM group_members WHERE group_id = ANY(ARRAY(
    SELECT group_id FROM course_audiences WHERE church_id = church AND group_id IS NOT NULL AND since <= cutoff));
END $$;
