-- sql/pace.sql says how slots and gaps make a plan.
CREATE TYPE pace AS ENUM ('day', 'week');

ALTER TABLE courses
  ADD pace pace,
  -- Null for each person's own start.
  ADD starts_on date,
  ADD plan_gaps integer[] NOT NULL DEFAULT '{}';

CREATE TABLE group_starts (
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  -- Null follows the course's.
  pace pace,
  starts_on date NOT NULL,
  plan_gaps integer[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (course_id, group_id)
);
CREATE INDEX group_starts_by_group ON group_starts (group_id);

ALTER TABLE enrollments
  -- Null for the day of started_at on the learner's clock.
  ADD plan_starts_on date,
  ADD plan_gaps integer[] NOT NULL DEFAULT '{}';

ALTER TABLE lesson_progress ADD kept_slot integer;
