CREATE TABLE enrollments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES courses,
  -- Set only while the learner is a member of the course's church.
  church_id uuid REFERENCES churches,
  started_at timestamptz NOT NULL,
  last_activity_at timestamptz NOT NULL,
  completed_at timestamptz,
  completed_lessons integer NOT NULL DEFAULT 0,
  percent integer NOT NULL DEFAULT 0,
  UNIQUE (user_id, course_id)
) WITH (fillfactor = 85);
CREATE INDEX enrollments_by_course ON enrollments (course_id, church_id);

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

-- Which courses each current member is meant to take, and since when.
CREATE VIEW assignments AS
SELECT m.church_id, m.user_id, c.id AS course_id, greatest(m.joined_at, c.published_at) AS assigned_at
FROM memberships m
JOIN courses c ON c.church_id = m.church_id
WHERE m.left_at IS NULL AND c.visibility <> 'draft';
