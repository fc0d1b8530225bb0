-- When a member last became active after having been idle.
ALTER TABLE memberships ADD returned_at timestamptz;
