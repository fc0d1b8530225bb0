-- Members in order of their last follow-up.
CREATE INDEX memberships_by_follow_up ON memberships (church_id, followed_up_at)
WITH (deduplicate_items = off) WHERE followed_up_at IS NOT NULL;

-- A course's learners in order of their last activity.
DROP INDEX enrollments_by_day;
CREATE INDEX enrollments_by_day ON enrollments (church_id, course_id, active_on NULLS FIRST)
WITH (deduplicate_items = off) WHERE church_id IS NOT NULL;

-- Those who may have one of the two statuses that few have.
CREATE INDEX memberships_not_joined ON memberships (church_id) WHERE NOT has_account;
CREATE INDEX memberships_by_open_courses ON memberships (church_id, open_courses)
WITH (deduplicate_items = off) WHERE completed_courses > 0;
