CREATE FUNCTION choice_revisions(questions jsonb) RETURNS jsonb LANGUAGE sql IMMUTABLE AS $$
  SELECT jsonb_object_agg(question ->> 'id', question -> 'revision')
  FROM jsonb_array_elements(questions) question WHERE question ->> 'kind' = 'choice'
$$;

-- Owns question_count and choices_version in lessons.
CREATE FUNCTION describe_questions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.question_count := jsonb_array_length(NEW.questions);
  IF choice_revisions(NEW.questions) IS DISTINCT FROM choice_revisions(OLD.questions) THEN
    NEW.choices_version := NEW.version;
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER questions_described BEFORE INSERT OR UPDATE OF questions ON lessons
FOR EACH ROW EXECUTE FUNCTION describe_questions();

-- From the third failure on, each further try waits an hour.
CREATE FUNCTION test_standing(learner uuid, lesson uuid)
RETURNS TABLE (passed boolean, failures integer, retry_at timestamptz) LANGUAGE sql STABLE AS $$
  SELECT passed, failures, CASE WHEN failures >= 3 AND NOT passed THEN last_made_at + interval '1 hour' END
  FROM (SELECT coalesce(bool_or(a.passed), false) AS passed, count(*) FILTER (WHERE NOT a.passed)::integer AS failures,
               max(a.made_at) AS last_made_at
        FROM attempts a WHERE a.user_id = learner AND a.lesson_id = lesson) tried
$$;

-- Whether a test stands between a learner and completing a lesson. One that was added afterwards doesn't.
CREATE FUNCTION lacks_pass(enrollment enrollments, lesson uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM lessons WHERE id = lesson AND pass_mark IS NOT NULL)
     AND NOT EXISTS (SELECT FROM attempts WHERE user_id = enrollment.user_id AND lesson_id = lesson AND passed)
     AND NOT EXISTS (SELECT FROM lesson_progress
                     WHERE enrollment_id = enrollment.id AND lesson_id = lesson AND completed_at IS NOT NULL);
END $$;

-- `secondsToUnlock` in TypeScript is its twin.
CREATE FUNCTION seconds_to_unlock(played int4multirange, duration_sec integer) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT greatest(0, (whole * 9 + 9) / 10 - (
    SELECT coalesce(sum(upper(span) - lower(span)), 0) FROM unnest(played * int4multirange(int4range(0, whole))) span))
  FROM greatest(1, duration_sec) whole
$$;

-- Whether a recording that must be played has been neither played nor watched together.
-- Its stored length may have been rounded up, and a device counts only the whole seconds.
CREATE FUNCTION lacks_playing(enrollment enrollments, lesson uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM lessons l LEFT JOIN lesson_progress p ON p.enrollment_id = enrollment.id AND p.lesson_id = l.id
    WHERE l.id = lesson AND l.must_play AND p.completed_at IS NULL AND seconds_to_unlock(p.played, l.duration_sec - 1) > 0
      AND NOT was_present(enrollment.user_id, lesson));
END $$;

CREATE FUNCTION was_present(learner uuid, lesson uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM attended WHERE user_id = learner AND lesson_id = lesson);
END $$;

CREATE FUNCTION note_first_choices(learner uuid, lesson uuid, chosen jsonb) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO worksheets AS w (user_id, lesson_id, first_choices) SELECT learner, id, chosen FROM lessons WHERE id = lesson
  ON CONFLICT (user_id, lesson_id) DO UPDATE SET first_choices = w.first_choices || (
    -- A reworded question is met for the first time again.
    SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each(chosen)
    WHERE value -> 'revision' > coalesce(w.first_choices -> key -> 'revision', '0'));
END $$;

-- The latest place wins, and so do the latest ticks of each question. Practice gives its feedback at once, so there
-- a tick is also a choice.
CREATE FUNCTION save_worksheet(sent worksheets) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  asked jsonb;
  is_practice boolean;
  outdated text[];
BEGIN
  SELECT choice_revisions(questions), pass_mark IS NULL INTO asked, is_practice
  FROM lessons WHERE id = sent.lesson_id FOR KEY SHARE;
  IF NOT FOUND THEN RETURN; END IF;
  outdated := ARRAY(SELECT key FROM jsonb_each(sent.ticks) WHERE value -> 'revision' IS DISTINCT FROM asked -> key);

  INSERT INTO worksheets AS w (user_id, lesson_id, step, ticks, occurred_at)
  VALUES (sent.user_id, sent.lesson_id, sent.step, sent.ticks - outdated, sent.occurred_at)
  ON CONFLICT (user_id, lesson_id) DO UPDATE SET
    step = CASE WHEN sent.occurred_at >= w.occurred_at THEN sent.step ELSE w.step END,
    ticks = CASE WHEN sent.occurred_at >= w.occurred_at THEN w.ticks || excluded.ticks ELSE excluded.ticks || w.ticks END,
    occurred_at = greatest(w.occurred_at, sent.occurred_at);
  IF is_practice THEN PERFORM note_first_choices(sent.user_id, sent.lesson_id, sent.first_choices - outdated); END IF;
END $$;

-- Keeps a marked attempt, unless it comes too soon or after a pass, when the key is already known.
CREATE FUNCTION record_attempt(
  sent attempts, chosen jsonb, OUT outcome text, OUT failures integer, OUT retry_at timestamptz
) LANGUAGE plpgsql AS $$
DECLARE
  enrollment enrollments;
  had_passed boolean;
BEGIN
  PERFORM lock_course(sent.course_id, exclusive => false);
  SELECT * INTO enrollment FROM enrollments WHERE user_id = sent.user_id AND course_id = sent.course_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN; END IF;

  SELECT s.* INTO had_passed, failures, retry_at FROM test_standing(sent.user_id, sent.lesson_id) s;
  outcome := CASE WHEN had_passed THEN 'passed-before'
                  WHEN retry_at > sent.made_at AND NOT sent.on_paper THEN 'too-soon'
                  ELSE 'kept' END;
  IF outcome <> 'kept' THEN RETURN; END IF;

  INSERT INTO attempts (user_id, course_id, lesson_id, lesson_title, right_count, total, pass_mark, passed, questions,
                        on_paper, entered_by, made_at)
  VALUES (sent.user_id, sent.course_id, sent.lesson_id, sent.lesson_title, sent.right_count, sent.total, sent.pass_mark,
          sent.passed, sent.questions, sent.on_paper, sent.entered_by, sent.made_at);
  IF NOT sent.on_paper THEN PERFORM note_first_choices(sent.user_id, sent.lesson_id, chosen); END IF;
  PERFORM record_activity(enrollment, sent.made_at);
  SELECT s.failures, s.retry_at INTO failures, retry_at FROM test_standing(sent.user_id, sent.lesson_id) s;
END $$;
