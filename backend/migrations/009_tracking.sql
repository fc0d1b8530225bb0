-- A church's enrollments, counted by course and by the day of their last activity.
-- A count may be spread over several rows: only their sum means anything.
CREATE TABLE enrollment_tallies (
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  active_on date NOT NULL,
  enrolled integer NOT NULL,
  completed integer NOT NULL
) WITH (fillfactor = 80);
CREATE INDEX enrollment_tallies_by_day ON enrollment_tallies (course_id, active_on);

-- Adds a row sooner than wait for one, so that counting takes no place in the order of locks.
CREATE FUNCTION tally(enrollment enrollments, step integer) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  finished CONSTANT integer := step * (enrollment.completed_at IS NOT NULL)::integer;
BEGIN
  UPDATE enrollment_tallies SET enrolled = enrolled + step, completed = completed + finished
  WHERE ctid = (SELECT ctid FROM enrollment_tallies
                WHERE course_id = enrollment.course_id AND active_on = enrollment.active_on
                LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED);
  IF NOT FOUND THEN
    INSERT INTO enrollment_tallies VALUES (enrollment.course_id, enrollment.active_on, step, finished);
  END IF;
END $$;

CREATE FUNCTION retally() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.church_id IS NOT NULL THEN PERFORM tally(OLD, -1); END IF;
  IF NEW.church_id IS NOT NULL THEN PERFORM tally(NEW, 1); END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER tallied AFTER INSERT OR DELETE ON enrollments FOR EACH ROW EXECUTE FUNCTION retally();
CREATE TRIGGER retallied AFTER UPDATE ON enrollments FOR EACH ROW
WHEN (OLD.active_on <> NEW.active_on OR OLD.church_id IS DISTINCT FROM NEW.church_id
      OR OLD.completed_at IS DISTINCT FROM NEW.completed_at)
EXECUTE FUNCTION retally();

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
