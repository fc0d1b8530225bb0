-- The parts of a member's status that read assignments. As functions they are planned once and set up
-- only when reached, which spares every member list about a millisecond.

CREATE FUNCTION courses_for_everyone(church uuid, cutoff timestamptz) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(SELECT course_id FROM course_audiences WHERE church_id = church AND group_id IS NULL AND since <= cutoff);
END $$;

CREATE FUNCTION groups_with_courses(church uuid, cutoff timestamptz) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(SELECT group_id FROM course_audiences WHERE church_id = church AND group_id IS NOT NULL AND since <= cutoff);
END $$;

CREATE FUNCTION assigned_courses(church uuid, member uuid, cutoff timestamptz) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(SELECT course_id FROM assignments WHERE church_id = church AND user_id = member AND assigned_at <= cutoff);
END $$;
