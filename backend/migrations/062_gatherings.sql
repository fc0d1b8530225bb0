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

CREATE TABLE notices (
  church_id uuid PRIMARY KEY REFERENCES churches,
  text text NOT NULL,
  posted_at timestamptz NOT NULL
);
