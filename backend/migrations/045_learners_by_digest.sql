-- Finds those who have done the same lessons with no look at the course's other learners.
DROP INDEX enrollments_by_course;
CREATE INDEX enrollments_by_course ON enrollments (course_id, church_id, completed_digest);
