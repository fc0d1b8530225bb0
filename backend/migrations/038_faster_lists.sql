-- The same for all who have completed the same lessons, in whatever order those now stand.
ALTER TABLE enrollments ADD completed_digest bigint NOT NULL DEFAULT 0;

UPDATE enrollments e SET completed_digest = done.digest
FROM (SELECT enrollment_id, bit_xor(uuid_hash_extended(lesson_id, 0)) AS digest
      FROM lesson_progress WHERE completed_at IS NOT NULL GROUP BY enrollment_id) done
WHERE e.id = done.enrollment_id;

ALTER TABLE groups ADD folded_name text NOT NULL GENERATED ALWAYS AS (fold_text(name)) STORED;

CREATE INDEX group_members_leading ON group_members (group_id) WHERE leads;
CREATE INDEX memberships_by_name ON memberships (church_id, folded_name, user_id) WHERE left_at IS NULL;
CREATE INDEX memberships_ended ON memberships (church_id) WHERE left_at IS NOT NULL;
CREATE INDEX memberships_removed ON memberships (church_id) WHERE removed;
CREATE INDEX answers_by_sharing ON answers (lesson_id, shared_at, id) WHERE shared_with IS NOT NULL;
