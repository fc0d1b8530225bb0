-- A list compares each member's status several times, which is quicker than with text.
CREATE TYPE member_status AS ENUM ('idle', 'on-track', 'done', 'not-joined');

-- The indexes go by the day, so that only a member's first save of a day has to touch them.
ALTER TABLE memberships ADD COLUMN active_on date GENERATED ALWAYS AS ((last_activity_at AT TIME ZONE 'UTC')::date) STORED;

-- They hold those who have left too: PostgreSQL would else take them, on a young table, for a quick way to find one member.
CREATE INDEX memberships_by_day ON memberships (church_id, active_on NULLS FIRST) WITH (deduplicate_items = off);
CREATE INDEX memberships_by_quiet_day ON memberships (church_id, coalesce(active_on, (joined_at AT TIME ZONE 'UTC')::date))
WITH (deduplicate_items = off) WHERE active_on IS NOT NULL OR has_account;
