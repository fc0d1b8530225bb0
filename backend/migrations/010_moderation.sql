-- A block is of a church, or of the author of an independent course.
CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  church_id uuid REFERENCES churches ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE CASCADE,
  publisher_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(church_id, author_id)) STORED,
  -- An independent author's name is never shown, so they are listed by the course that led to the block.
  course_title text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, publisher_id)
);
CREATE INDEX blocks_by_author ON blocks (author_id);

CREATE TYPE report_reason AS ENUM ('abusive', 'explicit', 'spam', 'stolen', 'other');

CREATE TABLE content_reports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  -- No foreign key: deleting a course doesn't withdraw a report of it.
  course_id uuid,
  named_user_id uuid REFERENCES users ON DELETE CASCADE,
  -- The title or name as the reporter saw it.
  subject text NOT NULL,
  reason report_reason NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  -- When to tell the operator. Null once they have been told.
  notify_at timestamptz,
  closed_at timestamptz,
  CHECK (num_nonnulls(course_id, named_user_id) = 1)
);
CREATE UNIQUE INDEX content_reports_once ON content_reports
  (reporter_id, coalesce(course_id, named_user_id), reason, md5(note)) WHERE closed_at IS NULL;
CREATE INDEX content_reports_by_reporter ON content_reports (reporter_id);
CREATE INDEX content_reports_by_named_user ON content_reports (named_user_id);
