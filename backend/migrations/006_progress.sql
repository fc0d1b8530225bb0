-- Progress is recorded by functions so that a write takes one round trip.
-- Every transaction locks in this order: account, church, course, learner, enrollments, users by id,
-- memberships, the course's counters.

-- Shared by a person's keyed writes, and exclusive while their account is deleted.
CREATE FUNCTION lock_account(account uuid, exclusive boolean) RETURNS void LANGUAGE sql
RETURN CASE WHEN exclusive THEN pg_advisory_xact_lock(50, uuid_hash(account))
            ELSE pg_advisory_xact_lock_shared(50, uuid_hash(account)) END;

-- Shared for learners' writes, exclusive for changes to the course or its lessons.
CREATE FUNCTION lock_course(course uuid, exclusive boolean) RETURNS void LANGUAGE sql
RETURN CASE WHEN exclusive THEN pg_advisory_xact_lock(1, uuid_hash(course))
            ELSE pg_advisory_xact_lock_shared(1, uuid_hash(course)) END;

-- Keeps a person's enrolling from crossing with their joining or leaving a church.
CREATE FUNCTION lock_learner(learner uuid) RETURNS void LANGUAGE sql
RETURN pg_advisory_xact_lock(2, uuid_hash(learner));

CREATE FUNCTION percent_of(completed integer, total integer) RETURNS integer LANGUAGE sql IMMUTABLE
RETURN CASE WHEN total = 0 THEN 0
            WHEN completed >= total THEN 100
            ELSE least(99, (completed * 200 + total) / (total * 2)) END;

CREATE FUNCTION spans_json(played int4multirange) RETURNS json LANGUAGE sql STABLE
RETURN translate(played::text, '{})', '[]]')::json;

CREATE FUNCTION record_activity(church uuid, learner uuid, moment timestamptz, earned integer)
RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
  UPDATE memberships SET last_activity_at = greatest(last_activity_at, moment), points = points + earned
  WHERE church_id = church AND user_id = learner;
  INSERT INTO activity_days VALUES (church, learner, (moment AT TIME ZONE 'UTC')::date) ON CONFLICT DO NOTHING;
END $$;

-- Completes, certifies and pays an enrollment that has all its lessons. Returns the bonus.
CREATE FUNCTION finish_enrollment(enrollment enrollments) RETURNS integer LANGUAGE plpgsql AS $$
DECLARE
  bonus CONSTANT integer := 50;
  finished_at timestamptz;
  offset_min integer;
BEGIN
  SELECT completed_at, utc_offset_min INTO STRICT finished_at, offset_min
  FROM lesson_progress WHERE enrollment_id = enrollment.id ORDER BY completed_at DESC LIMIT 1;

  UPDATE enrollments SET completed_at = finished_at WHERE id = enrollment.id;
  INSERT INTO awards VALUES (enrollment.user_id, enrollment.course_id, enrollment.church_id, bonus, finished_at);
  UPDATE users SET total_points = total_points + bonus WHERE id = enrollment.user_id;
  UPDATE memberships
  SET points = points + bonus, open_courses = open_courses - 1, completed_courses = completed_courses + 1
  WHERE church_id = enrollment.church_id AND user_id = enrollment.user_id;

  INSERT INTO certificates (enrollment_id, user_id, course_title, holder_name, church_name, issued_at, issued_on)
  SELECT enrollment.id, u.id, c.title, coalesce(u.display_name, 'A learner'), ch.name, finished_at,
         (finished_at AT TIME ZONE 'UTC' + make_interval(mins => offset_min))::date
  FROM users u, courses c LEFT JOIN churches ch ON ch.id = c.church_id
  WHERE u.id = enrollment.user_id AND c.id = enrollment.course_id;
  RETURN bonus;
END $$;

-- Brings a course's totals and all its enrollments in line with its lessons.
-- The caller holds the course's exclusive lock.
CREATE FUNCTION recount_course(course uuid, moment timestamptz) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  total integer;
  total_sec integer;
  finisher enrollments;
BEGIN
  SELECT count(*), coalesce(sum(length_sec), 0) INTO total, total_sec FROM lessons WHERE course_id = course;

  UPDATE enrollments SET percent = percent_of(completed_lessons, total)
  WHERE course_id = course AND percent <> percent_of(completed_lessons, total);

  FOR finisher IN
    SELECT * FROM enrollments
    WHERE course_id = course AND completed_at IS NULL AND completed_lessons = total ORDER BY user_id
  LOOP
    PERFORM finish_enrollment(finisher);
  END LOOP;

  UPDATE courses SET lesson_count = total, length_sec = total_sec, updated_at = moment WHERE id = course;
END $$;

-- Merges one write into a learner's progress and pays for what it newly completes.
-- A null position leaves the saved place alone; a null finished_at completes nothing.
CREATE FUNCTION record_progress(
  learner uuid, course uuid, lesson uuid, moment timestamptz, finished_at timestamptz, offset_min integer,
  at_second integer DEFAULT NULL, at_ratio double precision DEFAULT NULL, at_page integer DEFAULT NULL,
  spans int4multirange DEFAULT '{}', unlocks boolean DEFAULT false,
  OUT enrollment enrollments, OUT progress lesson_progress, OUT earned integer
) LANGUAGE plpgsql AS $$
DECLARE
  total integer;
BEGIN
  earned := 0;
  PERFORM lock_course(course, false);
  SELECT * INTO enrollment FROM enrollments WHERE user_id = learner AND course_id = course FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN; END IF;

  INSERT INTO lesson_progress AS p
  SELECT enrollment.id, id, coalesce(at_second, 0), coalesce(at_ratio, 0), coalesce(at_page, 1),
         CASE WHEN at_second IS NULL THEN '-infinity' ELSE moment END,
         spans, unlocks OR finished_at IS NOT NULL, finished_at, offset_min
  FROM lessons WHERE id = lesson AND course_id = course
  ON CONFLICT (enrollment_id, lesson_id) DO UPDATE SET
    position_sec = coalesce(CASE WHEN moment >= p.occurred_at THEN at_second END, p.position_sec),
    scroll_ratio = coalesce(CASE WHEN moment >= p.occurred_at THEN at_ratio END, p.scroll_ratio),
    page = coalesce(CASE WHEN moment >= p.occurred_at THEN at_page END, p.page),
    occurred_at = greatest(p.occurred_at, excluded.occurred_at),
    played = p.played + spans,
    unlocked = p.unlocked OR excluded.unlocked,
    completed_at = greatest(p.completed_at, finished_at),
    utc_offset_min = CASE WHEN finished_at > coalesce(p.completed_at, '-infinity')
                          THEN offset_min ELSE p.utc_offset_min END
  RETURNING * INTO progress;
  IF NOT FOUND THEN RETURN; END IF;

  IF finished_at IS NOT NULL THEN
    INSERT INTO awards VALUES (learner, lesson, enrollment.church_id, 10, finished_at)
    ON CONFLICT DO NOTHING RETURNING points INTO earned;
    IF FOUND THEN
      SELECT lesson_count INTO total FROM courses WHERE id = course;
      enrollment.completed_lessons := enrollment.completed_lessons + 1;
      enrollment.percent := percent_of(enrollment.completed_lessons, total);
      UPDATE users SET total_points = total_points + earned WHERE id = learner;
    ELSE
      earned := 0;
    END IF;
  END IF;

  UPDATE enrollments
  SET last_activity_at = greatest(last_activity_at, moment),
      completed_lessons = enrollment.completed_lessons, percent = enrollment.percent
  WHERE id = enrollment.id RETURNING * INTO enrollment;
  PERFORM record_activity(enrollment.church_id, learner, greatest(moment, enrollment.started_at), earned);

  IF enrollment.completed_at IS NULL AND enrollment.completed_lessons = total THEN
    earned := earned + finish_enrollment(enrollment);
    SELECT * INTO enrollment FROM enrollments WHERE id = enrollment.id;
  END IF;
END $$;
