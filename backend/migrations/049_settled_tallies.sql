-- Compacting looks only at the days that have changed since.
ALTER TABLE enrollment_tallies ADD COLUMN settled boolean NOT NULL DEFAULT false;
CREATE INDEX enrollment_tallies_unsettled ON enrollment_tallies (course_id) WHERE NOT settled;
