-- These two own memberships.folded_name.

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
