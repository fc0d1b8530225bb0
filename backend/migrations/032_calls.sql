CREATE TABLE handed_calls (
  church_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- Null once it has returned to everyone.
  leader_id uuid REFERENCES users ON DELETE SET NULL,
  handed_by uuid REFERENCES users ON DELETE SET NULL,
  handed_at timestamptz NOT NULL,
  -- Deleting that follow-up opens the call again.
  ended_by uuid REFERENCES follow_ups ON DELETE SET NULL,
  PRIMARY KEY (user_id, church_id),
  FOREIGN KEY (church_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX handed_calls_open ON handed_calls (church_id) WHERE ended_by IS NULL;
CREATE INDEX handed_calls_by_leader ON handed_calls (leader_id);
CREATE INDEX handed_calls_by_asker ON handed_calls (handed_by);
CREATE INDEX handed_calls_by_follow_up ON handed_calls (ended_by) WHERE ended_by IS NOT NULL;
