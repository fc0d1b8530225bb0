-- Owns open_courses, completed_courses and completed_course_ids in memberships.
CREATE FUNCTION count_member_courses() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was_open CONSTANT boolean := OLD.church_id IS NOT NULL AND OLD.completed_at IS NULL;
  was_completed CONSTANT boolean := OLD.church_id IS NOT NULL AND NOT was_open;
  is_open CONSTANT boolean := NEW.church_id IS NOT NULL AND NEW.completed_at IS NULL;
  is_completed CONSTANT boolean := NEW.church_id IS NOT NULL AND NOT is_open;
BEGIN
  UPDATE memberships
  SET open_courses = open_courses - was_open::integer + is_open::integer,
      completed_courses = completed_courses - was_completed::integer + is_completed::integer,
      completed_course_ids = array_remove(completed_course_ids, OLD.course_id)
                             || CASE WHEN is_completed THEN ARRAY[NEW.course_id] END
  WHERE church_id = coalesce(NEW.church_id, OLD.church_id) AND user_id = coalesce(NEW.user_id, OLD.user_id);
  RETURN NULL;
END $$;

CREATE TRIGGER count_member_courses AFTER INSERT OR DELETE ON enrollments
FOR EACH ROW EXECUTE FUNCTION count_member_courses();
CREATE TRIGGER recount_member_courses AFTER UPDATE OF church_id, completed_at ON enrollments
FOR EACH ROW EXECUTE FUNCTION count_member_courses();

-- Owns courses.learner_count.
CREATE FUNCTION count_learners() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step CONSTANT integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  course record;
BEGIN
  FOR course IN SELECT course_id AS id, count(*) AS learners FROM changed GROUP BY 1 ORDER BY 1 LOOP
    UPDATE courses SET learner_count = learner_count + step * course.learners WHERE id = course.id;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER count_new_learners AFTER INSERT ON enrollments REFERENCING NEW TABLE AS changed
EXECUTE FUNCTION count_learners();
CREATE TRIGGER count_lost_learners AFTER DELETE ON enrollments REFERENCING OLD TABLE AS changed
EXECUTE FUNCTION count_learners();
