ALTER TABLE media
  ADD duration_sec integer,
  -- Until a file has been saved in a course, only a draft on its owner's device points to it.
  ADD was_attached boolean NOT NULL DEFAULT false,
  -- Since when no course or lesson has used it, as far as the hourly sweep has seen.
  ADD unused_since timestamptz;

CREATE INDEX media_unused ON media (unused_since) WHERE unused_since IS NOT NULL;
