-- The courses that have been for a group since one moment. A course is in at most one of a group's rows.
-- A deleted course's id may stay behind, so readers match these against the church's courses.
CREATE TABLE group_reach (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  since timestamptz NOT NULL,
  course_ids uuid[] NOT NULL
);
CREATE INDEX group_reach_by_group ON group_reach (group_id);

INSERT INTO group_reach (group_id, since, course_ids)
SELECT group_id, since, array_agg(course_id) FROM course_reach GROUP BY group_id, since;

DROP TABLE course_reach;
