CREATE TABLE enrollments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES courses,
  -- Set only while the learner is a member of the course's church.
  church_id uuid REFERENCES churches,
  started_at timestamptz NOT NULL,
  last_activity_at timestamptz NOT NULL,
  -- Indexing the day and not the moment leaves every index alone on all but a learner's first write of a day.
  active_on date NOT NULL GENERATED ALWAYS AS ((last_activity_at AT TIME ZONE 'UTC')::date) STORED,
  completed_at timestamptz,
  completed_lessons integer NOT NULL DEFAULT 0,
  percent integer NOT NULL DEFAULT 0,
  UNIQUE (user_id, course_id)
) WITH (fillfactor = 85);
CREATE INDEX enrollments_by_course ON enrollments (course_id, church_id);
CREATE INDEX enrollments_by_day ON enrollments (church_id, active_on) WHERE church_id IS NOT NULL;

CREATE TABLE lesson_progress (
  enrollment_id uuid NOT NULL REFERENCES enrollments ON DELETE CASCADE,
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  position_sec integer NOT NULL DEFAULT 0,
  scroll_ratio double precision NOT NULL DEFAULT 0,
  page integer NOT NULL DEFAULT 1,
  -- When the place above was reached.
  occurred_at timestamptz NOT NULL,
  played int4multirange NOT NULL DEFAULT '{}',
  unlocked boolean NOT NULL DEFAULT false,
  completed_at timestamptz,
  utc_offset_min integer NOT NULL DEFAULT 0,
  PRIMARY KEY (enrollment_id, lesson_id)
) WITH (fillfactor = 90);
CREATE INDEX lesson_progress_by_lesson ON lesson_progress (lesson_id);

-- The source is a lesson or a course. It has no foreign key: points outlive a deleted lesson.
CREATE TABLE awards (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  source_id uuid NOT NULL,
  church_id uuid,
  points integer NOT NULL,
  awarded_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, source_id)
);

-- 80 random bits, as four groups of four characters.
CREATE FUNCTION new_serial() RETURNS text LANGUAGE sql VOLATILE AS $$
  SELECT string_agg(
    substr('ABCDEFGHJKLMNPQRSTUVWXYZ23456789', get_byte(random.bytes, i) % 32 + 1, 1)
      || CASE WHEN i IN (3, 7, 11) THEN '-' ELSE '' END,
    '' ORDER BY i)
  FROM (SELECT sha256(uuid_send(gen_random_uuid())) AS bytes) random, generate_series(0, 15) i
$$;

CREATE TABLE certificates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  enrollment_id uuid NOT NULL UNIQUE REFERENCES enrollments ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_title text NOT NULL,
  holder_name text NOT NULL,
  church_name text,
  issued_at timestamptz NOT NULL,
  issued_on date NOT NULL,
  serial text NOT NULL UNIQUE DEFAULT new_serial()
);
CREATE INDEX certificates_by_user ON certificates (user_id);

-- The UTC days on which a member worked on one of their church's courses.
CREATE TABLE activity_days (
  church_id uuid NOT NULL,
  user_id uuid NOT NULL,
  day date NOT NULL,
  PRIMARY KEY (church_id, user_id, day),
  FOREIGN KEY (church_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

-- The rows of one gathering share their lesson, marker and moment.
CREATE TABLE attendance (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  church_id uuid NOT NULL REFERENCES churches,
  marked_by uuid REFERENCES users ON DELETE SET NULL,
  marked_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, lesson_id, marked_at)
);
CREATE INDEX attendance_by_church ON attendance (church_id, marked_at, lesson_id, marked_by);
CREATE INDEX attendance_by_lesson ON attendance (lesson_id);
CREATE INDEX attendance_by_marker ON attendance (marked_by);

CREATE FUNCTION list_completed_courses() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.completed_course_ids := ARRAY(
    SELECT course_id FROM enrollments
    WHERE user_id = NEW.user_id AND church_id = NEW.church_id AND completed_at IS NOT NULL);
  RETURN NEW;
END $$;
CREATE TRIGGER completed_courses_counted BEFORE INSERT OR UPDATE OF completed_courses ON memberships
FOR EACH ROW WHEN (NEW.completed_courses > 0) EXECUTE FUNCTION list_completed_courses();
