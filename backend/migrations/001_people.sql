-- Timestamps nested in JSON get the same form as those that the driver parses.
CREATE FUNCTION iso(moment timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  email_verified_at timestamptz,
  password_hash text,
  display_name text,
  shows_name_globally boolean NOT NULL DEFAULT true,
  total_points integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_digest bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE churches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  city text,
  invite_code text UNIQUE,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  CHECK ((closed_at IS NULL) = (invite_code IS NOT NULL))
);
CREATE INDEX churches_by_creator ON churches (created_by);

CREATE TYPE church_role AS ENUM ('disciple', 'leader', 'admin');

-- A row outlives leaving, so that rejoining restores its points.
CREATE TABLE memberships (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  church_id uuid NOT NULL REFERENCES churches,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role church_role NOT NULL,
  points integer NOT NULL DEFAULT 0,
  joined_at timestamptz NOT NULL,
  left_at timestamptz,
  removed boolean NOT NULL DEFAULT false,
  -- These three sum up the member's enrollments in this church, so that status needs no join.
  last_activity_at timestamptz,
  open_courses integer NOT NULL DEFAULT 0,
  completed_courses integer NOT NULL DEFAULT 0,
  PRIMARY KEY (church_id, user_id)
) WITH (fillfactor = 85);
CREATE INDEX memberships_by_user ON memberships (user_id);

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  church_id uuid NOT NULL REFERENCES churches,
  name text NOT NULL,
  invite_code text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX groups_by_church ON groups (church_id);

CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  leads boolean NOT NULL DEFAULT false,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX group_members_by_user ON group_members (user_id);

CREATE TABLE follow_ups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  church_id uuid NOT NULL REFERENCES churches,
  leader_id uuid REFERENCES users ON DELETE SET NULL,
  member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  note text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX follow_ups_by_member ON follow_ups (member_id, church_id, created_at);
CREATE INDEX follow_ups_by_leader ON follow_ups (leader_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_digest bytea NOT NULL,
  reply json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- The columns are those that rate-limiter-flexible expects, in its order.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
