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
  shares_contact boolean NOT NULL DEFAULT false,
  phone text,
  -- A member list is filtered and sorted with no join, so the rest repeats what it needs from other tables.
  folded_name text COLLATE "C" NOT NULL DEFAULT '',
  last_activity_at timestamptz,
  open_courses integer NOT NULL DEFAULT 0,
  completed_courses integer NOT NULL DEFAULT 0,
  completed_course_ids uuid[] NOT NULL DEFAULT '{}',
  followed_up_at timestamptz,
  check_again_on date,
  check_again_at timestamptz,
  PRIMARY KEY (church_id, user_id),
  CHECK (shares_contact OR phone IS NULL)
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
  check_again_on date,
  -- When that day begins for the leader who chose it.
  check_again_at timestamptz,
  created_at timestamptz NOT NULL,
  -- Orders follow-ups that share a moment.
  sequence bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX follow_ups_by_member ON follow_ups (member_id, church_id, created_at);
CREATE INDEX follow_ups_by_leader ON follow_ups (leader_id);

CREATE FUNCTION name_membership() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.folded_name := fold_name((SELECT display_name FROM users WHERE id = NEW.user_id));
  RETURN NEW;
END $$;
CREATE TRIGGER named BEFORE INSERT ON memberships FOR EACH ROW EXECUTE FUNCTION name_membership();

CREATE FUNCTION rename_memberships() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE memberships SET folded_name = fold_name(NEW.display_name) WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER renamed AFTER UPDATE OF display_name ON users
FOR EACH ROW WHEN (OLD.display_name IS DISTINCT FROM NEW.display_name) EXECUTE FUNCTION rename_memberships();

CREATE TABLE notices (
  church_id uuid PRIMARY KEY REFERENCES churches,
  text text NOT NULL,
  posted_at timestamptz NOT NULL
);
