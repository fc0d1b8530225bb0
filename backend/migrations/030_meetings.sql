-- A gathering, on one lesson or none. A group that does two lessons in a day has two, which count as one day.
CREATE TABLE meetings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  church_id uuid NOT NULL REFERENCES churches,
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  held_on date NOT NULL,
  course_id uuid REFERENCES courses ON DELETE SET NULL,
  -- A meeting outlives its lesson, whose title it keeps from then on.
  lesson_id uuid,
  lesson_title text,
  -- Whoever had joined the group by this moment was expected.
  roll_at timestamptz NOT NULL,
  marked_by uuid REFERENCES users ON DELETE SET NULL,
  marked_at timestamptz NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX meetings_by_church ON meetings (church_id, held_on, sequence);
CREATE INDEX meetings_by_group ON meetings (group_id, held_on);
CREATE INDEX meetings_by_course ON meetings (course_id);
CREATE INDEX meetings_by_lesson ON meetings (lesson_id);
CREATE INDEX meetings_by_marker ON meetings (marked_by);

INSERT INTO meetings (church_id, held_on, course_id, lesson_id, roll_at, marked_by, marked_at)
SELECT DISTINCT a.church_id, (a.marked_at AT TIME ZONE 'UTC')::date, l.course_id, l.id, a.marked_at, a.marked_by, a.marked_at
FROM attendance a JOIN lessons l ON l.id = a.lesson_id ORDER BY 5;

ALTER TABLE attendance
  ADD meeting_id uuid REFERENCES meetings,
  -- The moment at which it counts as activity. Null for a marking of 1.0.0, which didn't note what it gave.
  ADD counted_at timestamptz;
UPDATE attendance a SET meeting_id = m.id FROM meetings m
WHERE m.lesson_id = a.lesson_id AND m.marked_at = a.marked_at AND m.marked_by IS NOT DISTINCT FROM a.marked_by;
ALTER TABLE attendance DROP lesson_id, DROP church_id, DROP marked_by, ADD PRIMARY KEY (meeting_id, user_id);
CREATE INDEX attendance_by_user ON attendance (user_id);

-- The rest tells what meetings gave from what a person did, so that a marking can be taken back.

ALTER TABLE enrollments
  -- From the learner's own first activity to their last, and empty without any. Null until a meeting touches it.
  ADD own_span tstzrange,
  -- The lessons that only meetings had completed when the course was finished.
  ADD finished_with uuid[] NOT NULL DEFAULT '{}';

ALTER TABLE activity_days ADD by_meeting boolean NOT NULL DEFAULT false;

-- Set when a lesson is deleted. Until then its progress says so, by being complete and not unlocked.
ALTER TABLE awards ADD by_meeting boolean NOT NULL DEFAULT false;

-- A course's first comes back when it is finished again. Any others were printed for records that were merged.
CREATE TABLE void_certificates (
  serial text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  holder_name text NOT NULL,
  issued_on date NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX void_certificates_by_user ON void_certificates (user_id, course_id);
CREATE INDEX void_certificates_by_course ON void_certificates (course_id);
