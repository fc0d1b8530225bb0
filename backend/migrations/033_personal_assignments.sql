CREATE TABLE personal_assignments (
  church_id uuid NOT NULL,
  user_id uuid NOT NULL,
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  since timestamptz NOT NULL,
  PRIMARY KEY (user_id, course_id),
  FOREIGN KEY (church_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX personal_assignments_by_course ON personal_assignments (course_id);
