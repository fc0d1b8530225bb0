CREATE VIEW open_calls AS SELECT * FROM handed_calls WHERE ended_by IS NULL;

CREATE FUNCTION may_call(church uuid, leader uuid, member uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN leader <> member AND (has_leading_role(church, leader) OR leader IN (SELECT group_leaders_of(church, member)));
END $$;

CREATE FUNCTION end_call() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE open_calls SET ended_by = NEW.id WHERE church_id = NEW.church_id AND user_id = NEW.member_id;
  RETURN NULL;
END $$;

CREATE TRIGGER call_ended AFTER INSERT ON follow_ups FOR EACH ROW EXECUTE FUNCTION end_call();

-- A call returns to everyone when its leader no longer oversees the person.
CREATE FUNCTION return_calls() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE handed_calls SET leader_id = NULL
  WHERE (leader_id = OLD.user_id OR user_id = OLD.user_id) AND leader_id IS NOT NULL AND NOT may_call(church_id, leader_id, user_id);
  RETURN NULL;
END $$;

CREATE TRIGGER calls_returned AFTER UPDATE OF role, left_at ON memberships FOR EACH ROW EXECUTE FUNCTION return_calls();
CREATE TRIGGER calls_returned AFTER UPDATE OF leads OR DELETE ON group_members FOR EACH ROW EXECUTE FUNCTION return_calls();

CREATE FUNCTION drop_call() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM handed_calls WHERE church_id = NEW.church_id AND user_id = NEW.user_id;
  RETURN NULL;
END $$;

CREATE TRIGGER call_dropped AFTER UPDATE OF left_at ON memberships FOR EACH ROW
WHEN (NEW.left_at IS NOT NULL) EXECUTE FUNCTION drop_call();
