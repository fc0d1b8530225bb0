-- Someone with no row gets every kind of mail, and no reminder.
CREATE TABLE mail_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  choices jsonb NOT NULL,
  reminder_set_at timestamptz
);

-- What a person has been told, so that they aren't told again. The subject is a course, a church or the person.
CREATE TABLE mail_stamps (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  occasion text NOT NULL,
  stamped_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, kind, subject_id, occasion)
);

-- Nobody is mailed about an absence that began before this release.
INSERT INTO mail_stamps (user_id, kind, subject_id, occasion, stamped_at)
SELECT user_id, 'away', course_id, to_char(last_activity_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), last_activity_at
FROM enrollments WHERE completed_at IS NULL;

-- These two only spare a run from looking at everyone. What is due is always worked out afresh.

-- The first moment at which the passing of time alone could make a mail due. Null for never.
CREATE TABLE mail_looks (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  look_at timestamptz
);
CREATE INDEX mail_looks_by_time ON mail_looks (look_at) WHERE look_at IS NOT NULL;

-- Whose facts have changed since the last run: a person's, or those of a whole church, group or course.
CREATE TABLE mail_changes (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  scope_id uuid
);
