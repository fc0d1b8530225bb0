ALTER TABLE groups ADD COLUMN member_count integer NOT NULL DEFAULT 0;
UPDATE groups g SET member_count = (SELECT count(*) FROM group_members WHERE group_id = g.id);
