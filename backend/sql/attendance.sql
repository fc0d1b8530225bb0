-- A meeting whose last tick was taken away keeps its id, and counts nowhere.
CREATE VIEW held_meetings AS
SELECT * FROM meetings m WHERE EXISTS (SELECT FROM attendance WHERE meeting_id = m.id OFFSET 0);

CREATE VIEW attended AS
SELECT a.*, m.church_id, m.group_id, m.held_on, m.course_id, m.lesson_id, m.lesson_title
FROM attendance a JOIN meetings m ON m.id = a.meeting_id;

-- The lessons that only meetings have completed. A meeting unlocks nothing, so that stays the learner's own doing.
CREATE FUNCTION lessons_given(enrollment uuid) RETURNS uuid[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY(SELECT lesson_id FROM lesson_progress WHERE enrollment_id = enrollment AND completed_at IS NOT NULL AND NOT unlocked)
$$;

CREATE FUNCTION own_span_of(e enrollments) RETURNS tstzrange LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce(e.own_span, tstzrange(least(e.started_at, e.last_activity_at), e.last_activity_at, '[]'))
$$;

-- Takes, after the courses' own, every lock that marking or unmarking these people needs.
CREATE FUNCTION lock_attendees(church uuid, course_ids uuid[], people uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_learner(id) FROM unnest(people) id ORDER BY id;
  PERFORM FROM enrollments WHERE user_id = ANY(people) AND course_id = ANY(course_ids) ORDER BY course_id, user_id FOR UPDATE;
  PERFORM lock_earners(church, people);
  IF cardinality(course_ids) > 1 THEN
    PERFORM FROM courses WHERE id = ANY(course_ids) ORDER BY id FOR NO KEY UPDATE;
  END IF;
END $$;

-- Counts current members as active at `moment`, enrolls them, and completes the meeting's lesson for them.
-- `offset_min` dates a certificate in a church that has no time zone.
CREATE FUNCTION mark_present(meeting meetings, people uuid[], moment timestamptz, offset_min integer, recorded_at timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  church_offset CONSTANT integer := (
    SELECT extract(epoch FROM timezone(time_zone, moment) - timezone('UTC', moment)) / 60 FROM churches WHERE id = meeting.church_id);
  enrollment enrollments;
BEGIN
  INSERT INTO attendance AS a (meeting_id, user_id, marked_at, counted_at) SELECT meeting.id, unnest(people), recorded_at, moment
  ON CONFLICT (meeting_id, user_id) DO UPDATE SET counted_at = greatest(a.counted_at, moment);
  PERFORM record_member_activity(meeting.church_id, person, moment, meeting.held_on, at_meeting => true) FROM unnest(people) person;
  IF NOT EXISTS (SELECT FROM lessons WHERE id = meeting.lesson_id) THEN RETURN; END IF;

  FOR enrollment IN
    INSERT INTO enrollments AS e (user_id, course_id, church_id, started_at, last_activity_at, own_span)
    SELECT unnest(people), meeting.course_id, meeting.church_id, moment, moment, 'empty'
    ON CONFLICT (user_id, course_id) DO UPDATE
    SET own_span = own_span_of(e), started_at = least(e.started_at, moment), last_activity_at = greatest(e.last_activity_at, moment)
    RETURNING *
  LOOP
    PERFORM complete_lesson(enrollment, meeting.lesson_id, moment, coalesce(church_offset, offset_min), at_meeting => true);
  END LOOP;
END $$;

-- Opens a finished course again, without its bonus. Its serials are kept for when it is finished once more.
CREATE FUNCTION unfinish(enrollment enrollments) RETURNS void LANGUAGE sql AS $$
  INSERT INTO void_certificates (serial, user_id, course_id, holder_name, issued_on)
  SELECT printed.serial, enrollment.user_id, enrollment.course_id, printed.holder_name, printed.issued_on
  FROM certificates c, LATERAL (
    SELECT c.serial, c.holder_name, c.issued_on
    UNION ALL SELECT serial, holder_name, issued_on FROM merged_certificates WHERE certificate_id = c.id) printed
  WHERE c.enrollment_id = enrollment.id ORDER BY printed.serial <> c.serial;

  DELETE FROM certificates WHERE enrollment_id = enrollment.id;
  DELETE FROM awards WHERE user_id = enrollment.user_id AND source_id = enrollment.course_id;
  UPDATE enrollments SET completed_at = NULL, finished_with = '{}' WHERE id = enrollment.id AND completed_at IS NOT NULL;
$$;

-- Once these enrollments have certificates, every serial that was void for them checks again.
CREATE FUNCTION revive_serials(enrollment_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  WITH revived AS (
    DELETE FROM void_certificates v USING enrollments e JOIN certificates c ON c.enrollment_id = e.id
    WHERE e.id IN (SELECT unnest(enrollment_ids)) AND v.user_id = e.user_id AND v.course_id = e.course_id
    RETURNING v.serial, c.id, c.course_title, v.holder_name, c.church_name, v.issued_on, c.serial AS own_serial)
  INSERT INTO merged_certificates (serial, certificate_id, course_title, holder_name, church_name, issued_on)
  SELECT serial, id, course_title, holder_name, church_name, issued_on FROM revived WHERE serial <> own_serial;
END $$;

-- After a marking has gone: takes back the completion and its points, unless the learner or another meeting earns them.
CREATE FUNCTION take_back_lesson(learner uuid, course uuid, lesson uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  given_at CONSTANT timestamptz := (SELECT min(counted_at) FROM attended WHERE user_id = learner AND lesson_id = lesson);
  enrollment enrollments;
  given lesson_progress;
BEGIN
  SELECT * INTO enrollment FROM enrollments WHERE user_id = learner AND course_id = course;
  SELECT * INTO given FROM lesson_progress
  WHERE enrollment_id = enrollment.id AND lesson_id = lesson AND lesson = ANY(lessons_given(enrollment.id));

  IF given_at IS NOT NULL THEN
    UPDATE lesson_progress SET completed_at = given_at WHERE enrollment_id = given.enrollment_id AND lesson_id = lesson;
    UPDATE enrollments e SET completed_at = (SELECT max(completed_at) FROM lesson_progress WHERE enrollment_id = e.id)
    WHERE id = enrollment.id AND completed_at = given.completed_at;
    RETURN;
  END IF;

  DELETE FROM awards WHERE user_id = learner AND source_id = lesson AND (by_meeting OR given.lesson_id IS NOT NULL);
  IF NOT FOUND THEN RETURN; END IF;

  -- Only a row that a device has written to holds a place.
  DELETE FROM lesson_progress
  WHERE enrollment_id = enrollment.id AND lesson_id = lesson AND occurred_at = '-infinity' AND scrolled_at IS NULL;
  UPDATE lesson_progress SET completed_at = NULL, kept_slot = NULL WHERE enrollment_id = enrollment.id AND lesson_id = lesson;
  UPDATE enrollments e SET completed_lessons = cardinality(done), percent = percent_of(cardinality(done), c.lesson_count)
  FROM courses c, completed_lesson_ids(enrollment.id) done WHERE e.id = enrollment.id AND c.id = course RETURNING e.* INTO enrollment;

  IF NOT FOUND OR lesson <> ALL(enrollment.finished_with) THEN RETURN; END IF;
  IF enrollment.percent < 100 THEN PERFORM unfinish(enrollment);
  ELSE UPDATE enrollments SET finished_with = lessons_given(id) WHERE id = enrollment.id;
  END IF;
END $$;

-- Likewise the enrollment's dates, and the enrollment itself if nothing is left of it. Whoever has shared an answer or
-- asked a question needs it still, to take the sharing back or to read the reply.
CREATE FUNCTION take_back_enrollment(learner uuid, course uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  enrollment enrollments;
  first_at timestamptz;
  last_at timestamptz;
BEGIN
  SELECT * INTO enrollment FROM enrollments WHERE user_id = learner AND course_id = course AND own_span IS NOT NULL;
  IF NOT FOUND THEN RETURN; END IF;
  SELECT least(min(moment), lower(enrollment.own_span)), greatest(max(moment), upper(enrollment.own_span))
  INTO first_at, last_at
  FROM (SELECT counted_at FROM attended WHERE user_id = learner AND course_id = course
        UNION ALL SELECT shared_at FROM answers WHERE user_id = learner AND course_id = course
        UNION ALL SELECT asked_at FROM asks WHERE user_id = learner AND course_id = course) done (moment);

  IF first_at IS NULL THEN
    PERFORM unfinish(enrollment);
    DELETE FROM enrollments WHERE id = enrollment.id;
  ELSE
    UPDATE enrollments SET started_at = first_at, last_activity_at = last_at WHERE id = enrollment.id;
  END IF;
END $$;

CREATE FUNCTION last_activity_in(church uuid, member uuid) RETURNS timestamptz LANGUAGE sql STABLE AS $$
  SELECT greatest(
    (SELECT max(e.last_activity_at) FROM enrollments e JOIN courses c ON c.id = e.course_id
     WHERE e.user_id = member AND c.church_id = church),
    (SELECT max(counted_at) FROM attended WHERE user_id = member AND church_id = church))
$$;

-- Takes people out of a meeting, with all that being there gave them.
CREATE FUNCTION unmark(meeting meetings, people uuid[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  gone attendance;
BEGIN
  FOR gone IN DELETE FROM attendance WHERE meeting_id = meeting.id AND user_id = ANY(people) RETURNING * LOOP
    CONTINUE WHEN gone.counted_at IS NULL;
    PERFORM take_back_lesson(gone.user_id, meeting.course_id, meeting.lesson_id);
    PERFORM take_back_enrollment(gone.user_id, meeting.course_id);

    DELETE FROM activity_days d
    WHERE church_id = meeting.church_id AND user_id = gone.user_id AND day = meeting.held_on AND by_meeting
      AND NOT EXISTS (SELECT FROM attended WHERE user_id = d.user_id AND church_id = d.church_id AND held_on = d.day);
    UPDATE memberships
    SET last_activity_at = CASE WHEN last_activity_at > gone.counted_at THEN last_activity_at ELSE latest END,
        returned_at = CASE WHEN returned_at IS DISTINCT FROM gone.counted_at THEN returned_at
                           WHEN latest >= returned_at THEN latest END
    FROM last_activity_in(meeting.church_id, gone.user_id) latest
    WHERE church_id = meeting.church_id AND user_id = gone.user_id;
  END LOOP;
END $$;

-- Before lessons are deleted, keeps what their meetings will need: each title, and whose points a meeting gave.
CREATE FUNCTION keep_meetings_of(doomed uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE meetings m SET lesson_title = l.title FROM lessons l WHERE l.id = ANY(doomed) AND m.lesson_id = l.id;
  IF NOT FOUND THEN RETURN; END IF;

  UPDATE awards a SET by_meeting = true FROM lesson_progress p JOIN enrollments e ON e.id = p.enrollment_id
  WHERE p.lesson_id = ANY(doomed) AND NOT p.unlocked AND a.user_id = e.user_id AND a.source_id = p.lesson_id;

  -- Whoever has done all the rest would have finished now in any case.
  UPDATE enrollments SET finished_with = ARRAY(SELECT unnest(finished_with) EXCEPT SELECT unnest(doomed))
  WHERE course_id IN (SELECT course_id FROM lessons WHERE id = ANY(doomed)) AND finished_with && doomed
    AND percent = 100 AND completed_lessons > cardinality(doomed) AND lessons_given(id) <@ finished_with;
END $$;
