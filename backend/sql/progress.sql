-- This file owns a learner's last activity, and an enrollment's completed_lessons, completed_digest, percent and completed_at.
-- attendance.sql adds what meetings give them, and takes that back.

CREATE FUNCTION percent_of(completed integer, total integer) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN total = 0 THEN 0
              WHEN completed >= total THEN 100
              ELSE least(99, (completed * 200 + total) / (total * 2)) END
$$;

CREATE FUNCTION spans_json(played int4multirange) RETURNS json LANGUAGE sql STABLE AS $$
  SELECT translate(played::text, '{})', '[]]')::json
$$;

CREATE FUNCTION completed_lesson_ids(enrollment uuid) RETURNS SETOF uuid[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY(SELECT lesson_id FROM lesson_progress WHERE enrollment_id = enrollment AND completed_at IS NOT NULL)
$$;

-- Whoever completes a lesson or takes one back sets completed_lessons afterwards.
CREATE FUNCTION digest_completed_lessons() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT coalesce(bit_xor(uuid_hash_extended(lesson_id, 0)), 0) INTO NEW.completed_digest
  FROM lesson_progress WHERE enrollment_id = NEW.id AND completed_at IS NOT NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER digested BEFORE UPDATE OF completed_lessons ON enrollments
FOR EACH ROW EXECUTE FUNCTION digest_completed_lessons();

-- Where Resume leads, and where a leader sees a learner stand.
CREATE FUNCTION first_unfinished_lesson(course uuid, completed uuid[]) RETURNS SETOF lessons LANGUAGE sql STABLE AS $$
  SELECT * FROM lessons WHERE course_id = course AND id <> ALL(completed) ORDER BY position LIMIT 1
$$;

CREATE FUNCTION current_lesson(enrollment uuid, course uuid) RETURNS SETOF lessons LANGUAGE sql STABLE AS $$
  SELECT lesson.*
  FROM (SELECT ids FROM completed_lesson_ids(enrollment) ids OFFSET 0) completed,
       first_unfinished_lesson(course, completed.ids) lesson
$$;

CREATE FUNCTION record_member_activity(church uuid, member uuid, active_at timestamptz, on_day date, at_meeting boolean)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE memberships
  SET last_activity_at = greatest(last_activity_at, active_at),
      returned_at = CASE WHEN active_at - coalesce(last_activity_at, joined_at) >= interval '14 days'
                         THEN active_at ELSE returned_at END
  WHERE church_id = church AND user_id = member;
  INSERT INTO activity_days (church_id, user_id, day, by_meeting) SELECT church, member, on_day, at_meeting
  WHERE NOT EXISTS (SELECT FROM activity_days
                    WHERE church_id = church AND user_id = member AND day = on_day AND (at_meeting OR NOT by_meeting))
  ON CONFLICT (church_id, user_id, day) DO UPDATE SET by_meeting = false;
END $$;

CREATE FUNCTION record_activity(INOUT enrollment enrollments, moment timestamptz) LANGUAGE plpgsql AS $$
DECLARE
  active_at CONSTANT timestamptz := greatest(moment, enrollment.started_at);
BEGIN
  UPDATE enrollments
  SET last_activity_at = greatest(last_activity_at, active_at), own_span = range_merge(own_span, tstzrange(active_at, active_at, '[]'))
  WHERE id = enrollment.id RETURNING * INTO enrollment;
  IF enrollment.church_id IS NULL THEN RETURN; END IF;
  PERFORM record_member_activity(
    enrollment.church_id, enrollment.user_id, active_at, church_day(enrollment.church_id, active_at), at_meeting => false);
END $$;

-- The latest place in the file wins, and apart from it the latest in the text. What was played or unlocked adds up.
-- Null if the lesson has been deleted.
CREATE FUNCTION save_place(place lesson_progress, OUT saved lesson_progress) LANGUAGE plpgsql AS $$
DECLARE
  file_at CONSTANT timestamptz := CASE WHEN num_nonnulls(place.position_sec, place.page) > 0 THEN place.occurred_at ELSE '-infinity' END;
  text_at CONSTANT timestamptz := CASE WHEN place.scroll_ratio IS NOT NULL THEN place.occurred_at ELSE '-infinity' END;
BEGIN
  INSERT INTO lesson_progress AS p (
    enrollment_id, lesson_id, position_sec, scroll_ratio, page, occurred_at, scrolled_at, played, unlocked)
  SELECT place.enrollment_id, id, coalesce(place.position_sec, 0), coalesce(place.scroll_ratio, 0), coalesce(place.page, 1),
         file_at, text_at, place.played, place.unlocked
  FROM lessons WHERE id = place.lesson_id
  ON CONFLICT (enrollment_id, lesson_id) DO UPDATE SET
    position_sec = coalesce(CASE WHEN file_at >= p.occurred_at THEN place.position_sec END, p.position_sec),
    scroll_ratio = coalesce(CASE WHEN text_at >= coalesce(p.scrolled_at, p.occurred_at) THEN place.scroll_ratio END, p.scroll_ratio),
    page = coalesce(CASE WHEN file_at >= p.occurred_at THEN place.page END, p.page),
    occurred_at = greatest(p.occurred_at, file_at),
    scrolled_at = greatest(coalesce(p.scrolled_at, p.occurred_at), text_at),
    played = p.played + place.played,
    unlocked = p.unlocked OR place.unlocked
  RETURNING * INTO saved;
END $$;

-- Completes, pays and certifies enrollments that have all their lessons. Returns the bonus that each one got.
CREATE FUNCTION finish_enrollments(finishers uuid[]) RETURNS integer LANGUAGE plpgsql AS $$
DECLARE
  bonus CONSTANT integer := 50;
BEGIN
  WITH finished AS (
    UPDATE enrollments e SET completed_at = latest.completed_at, finished_with = CASE WHEN own_span IS NULL THEN '{}' ELSE lessons_given(e.id) END
    FROM unnest(finishers) finisher,
         LATERAL (SELECT completed_at, utc_offset_min FROM lesson_progress
                  WHERE enrollment_id = finisher ORDER BY completed_at DESC LIMIT 1) latest
    WHERE e.id = finisher RETURNING e.*, latest.utc_offset_min
  ), paid AS (
    INSERT INTO awards (user_id, source_id, church_id, points, awarded_at)
    SELECT user_id, course_id, church_id, bonus, completed_at FROM finished
  )
  INSERT INTO certificates (enrollment_id, user_id, course_title, holder_name, church_name, issued_at, issued_on, serial)
  SELECT f.id, f.user_id, c.title, (SELECT shown_name(display_name) FROM users WHERE id = f.user_id),
         (SELECT name FROM churches WHERE id = c.church_id), f.completed_at,
         (f.completed_at AT TIME ZONE 'UTC' + make_interval(mins => f.utc_offset_min))::date,
         coalesce((SELECT serial FROM void_certificates WHERE user_id = f.user_id AND course_id = c.id ORDER BY sequence LIMIT 1),
                  new_serial())
  FROM finished f JOIN courses c ON c.id = f.course_id;
  PERFORM revive_serials(finishers);
  RETURN bonus;
END $$;

-- Returns the points that it newly pays. The caller holds the course's shared lock, and the enrollment's.
CREATE FUNCTION complete_lesson(
  enrollment enrollments, lesson uuid, finished_at timestamptz, offset_min integer, at_meeting boolean DEFAULT false
) RETURNS integer LANGUAGE plpgsql AS $$
DECLARE
  reward CONSTANT integer := 10;
BEGIN
  IF lacks_pass(enrollment, lesson) THEN RETURN 0; END IF;
  INSERT INTO lesson_progress AS p (enrollment_id, lesson_id, occurred_at, unlocked, completed_at, utc_offset_min)
  VALUES (enrollment.id, lesson, '-infinity', NOT at_meeting, finished_at, offset_min)
  ON CONFLICT (enrollment_id, lesson_id) DO UPDATE
  SET unlocked = p.unlocked OR NOT at_meeting, completed_at = greatest(p.completed_at, finished_at),
      utc_offset_min = CASE WHEN p.completed_at >= finished_at THEN p.utc_offset_min ELSE offset_min END
  WHERE p.completed_at IS NULL OR NOT at_meeting;

  INSERT INTO awards (user_id, source_id, church_id, points, awarded_at)
  VALUES (enrollment.user_id, lesson, enrollment.church_id, reward, finished_at) ON CONFLICT DO NOTHING;
  IF NOT FOUND THEN RETURN 0; END IF;

  UPDATE enrollments e SET completed_lessons = completed_lessons + 1, percent = percent_of(completed_lessons + 1, c.lesson_count)
  FROM courses c WHERE e.id = enrollment.id AND c.id = enrollment.course_id RETURNING e.* INTO enrollment;
  IF enrollment.percent < 100 OR enrollment.completed_at IS NOT NULL THEN RETURN reward; END IF;
  RETURN reward + finish_enrollments(ARRAY[enrollment.id]);
END $$;

-- One write from a device, in one round trip: its place and, if it has a completed_at, its completion.
CREATE FUNCTION save_progress(
  learner uuid, course uuid, sent lesson_progress, sent_media_key text DEFAULT NULL,
  OUT enrollment enrollments, OUT progress lesson_progress, OUT earned integer
) LANGUAGE plpgsql AS $$
BEGIN
  earned := 0;
  PERFORM lock_course(course, exclusive => false);
  SELECT * INTO enrollment FROM enrollments WHERE user_id = learner AND course_id = course FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN; END IF;

  sent.enrollment_id := enrollment.id;
  IF sent_media_key IS NOT NULL AND NOT EXISTS (SELECT FROM lessons WHERE id = sent.lesson_id AND media_key = sent_media_key) THEN
    SELECT NULL, NULL, '{}', false INTO sent.position_sec, sent.page, sent.played, sent.unlocked;
  END IF;
  progress := save_place(sent);
  IF progress IS NULL THEN RETURN; END IF;

  IF sent.completed_at IS NOT NULL AND NOT lacks_playing(enrollment, sent.lesson_id) THEN
    earned := complete_lesson(enrollment, sent.lesson_id, sent.completed_at, sent.utc_offset_min);
    SELECT * INTO progress FROM lesson_progress WHERE enrollment_id = enrollment.id AND lesson_id = sent.lesson_id;
  END IF;
  enrollment := record_activity(enrollment, sent.occurred_at);
END $$;

-- Their points stay. The caller holds the course's exclusive lock, and recounts it next.
CREATE FUNCTION delete_lessons(doomed uuid[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  completers uuid[];
  losses bigint[];
BEGIN
  PERFORM keep_meetings_of(doomed);

  SELECT array_agg(enrollment_id), array_agg(lessons) INTO completers, losses
  FROM (SELECT enrollment_id, count(*) AS lessons FROM lesson_progress
        WHERE lesson_id = ANY(doomed) AND completed_at IS NOT NULL GROUP BY enrollment_id) lost;

  WITH gone AS (DELETE FROM lessons WHERE id = ANY(doomed) RETURNING id, course_id)
  INSERT INTO deleted_lessons (id, course_id) SELECT id, course_id FROM gone;

  UPDATE enrollments e SET completed_lessons = completed_lessons - lost.lessons
  FROM unnest(completers, losses) lost (id, lessons) WHERE e.id = lost.id;
END $$;

-- Brings a course's totals and all its enrollments in line with its lessons.
-- The caller holds the course's exclusive lock.
CREATE FUNCTION recount_course(course uuid, moment timestamptz) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  total integer;
  total_sec integer;
  finishers uuid[];
  earners uuid[];
BEGIN
  SELECT count(*), coalesce(sum(length_sec), 0) INTO total, total_sec FROM lessons WHERE course_id = course;

  UPDATE enrollments SET percent = percent_of(completed_lessons, total)
  WHERE course_id = course AND percent <> percent_of(completed_lessons, total);

  SELECT array_agg(id), array_agg(user_id) INTO finishers, earners
  FROM enrollments WHERE course_id = course AND completed_at IS NULL AND percent = 100;
  IF finishers IS NOT NULL THEN
    PERFORM lock_earners((SELECT church_id FROM courses WHERE id = course), earners);
    PERFORM finish_enrollments(finishers);
  END IF;

  UPDATE courses SET lesson_count = total, length_sec = total_sec, updated_at = moment WHERE id = course;
END $$;
