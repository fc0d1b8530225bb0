ALTER TABLE lessons
  ADD handouts jsonb NOT NULL DEFAULT '[]',
  -- The key and size of each handout, and of each picture in the text.
  ADD extra_files jsonb NOT NULL DEFAULT '[]';

-- The same keys, so that a file's uses can be looked up, and it can't be deleted under a lesson.
CREATE TABLE lesson_files (
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  key text NOT NULL REFERENCES media,
  PRIMARY KEY (lesson_id, key)
);
CREATE INDEX lesson_files_by_key ON lesson_files (key);
