-- These rows are often rewritten. A read can strike an old version from an index, unless it was merged with the live one.
ALTER INDEX memberships_pkey SET (deduplicate_items = off);
ALTER INDEX memberships_by_user SET (deduplicate_items = off);
ALTER INDEX memberships_by_name SET (deduplicate_items = off);
ALTER INDEX enrollments_pkey SET (deduplicate_items = off);
ALTER INDEX enrollments_user_id_course_id_key SET (deduplicate_items = off);
ALTER INDEX enrollments_by_course SET (deduplicate_items = off);
ALTER INDEX lesson_progress_pkey SET (deduplicate_items = off);
ALTER INDEX users_pkey SET (deduplicate_items = off);
