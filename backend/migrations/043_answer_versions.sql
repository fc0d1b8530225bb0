-- The highest version among the person's deleted answers. New ones start above it, so that a device which still
-- holds a deleted answer is never taken to have seen the one written in its place.
ALTER TABLE users ADD spent_answer_version integer NOT NULL DEFAULT 0;
