ALTER TABLE groups
  -- From 1 for Monday, and HH:mm on the church's clock.
  ADD meets_on integer CHECK (meets_on BETWEEN 1 AND 7),
  ADD meets_at text,
  ADD meets_note text NOT NULL DEFAULT '';

CREATE TABLE group_notices (
  group_id uuid PRIMARY KEY REFERENCES groups ON DELETE CASCADE,
  text text NOT NULL,
  posted_at timestamptz NOT NULL
);

ALTER TABLE group_starts ADD chosen_at timestamptz NOT NULL DEFAULT 'epoch';

-- When they missed a second meeting in a row, until they come again.
ALTER TABLE group_members ADD missing_since timestamptz;
CREATE INDEX group_members_missing ON group_members (group_id) WHERE missing_since IS NOT NULL;
