-- A member list is filtered and sorted from memberships alone, so what it needs is kept there.
ALTER TABLE memberships
  ADD followed_up_at timestamptz,
  -- When the latest follow-up's day to check again begins for the leader who chose it.
  ADD check_again_at timestamptz,
  ADD check_again_on date,
  ADD shares_contact boolean NOT NULL DEFAULT false,
  ADD completed_course_ids uuid[] NOT NULL DEFAULT '{}',
  ADD folded_name text COLLATE "C" NOT NULL DEFAULT '',
  ADD phone text,
  ADD CHECK (shares_contact OR phone IS NULL);

ALTER TABLE follow_ups
  ADD check_again_at timestamptz,
  ADD check_again_on date,
  -- Orders follow-ups that share a moment.
  ADD sequence bigint GENERATED ALWAYS AS IDENTITY;

CREATE EXTENSION IF NOT EXISTS unaccent;

-- A name without case, accents, apostrophes or punctuation.
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN translate(lower(unaccent(normalize(coalesce(name, ''), NFKD)) COLLATE "und-x-icu"), 'ς-,.''', 'σ   ');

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

CREATE FUNCTION list_completed_courses() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.completed_course_ids := ARRAY(
    SELECT course_id FROM enrollments
    WHERE user_id = NEW.user_id AND church_id = NEW.church_id AND completed_at IS NOT NULL);
  RETURN NEW;
END $$;
CREATE TRIGGER completed_courses_counted BEFORE INSERT OR UPDATE OF completed_courses ON memberships
FOR EACH ROW WHEN (NEW.completed_courses > 0) EXECUTE FUNCTION list_completed_courses();

-- Whom each published course is meant for, and since when. A null group stands for everyone.
CREATE VIEW course_audiences AS
SELECT church_id, id AS course_id, NULL::uuid AS group_id, published_at AS since
FROM courses WHERE visibility <> 'draft';
