-- Owns mail_changes. Whatever can make a mail due sooner needs a trigger here.
-- They only append, and so take no place in the order of locks.

CREATE FUNCTION note_account_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO mail_changes (user_id) VALUES (NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER mail_may_change AFTER UPDATE OF email_verified_at, time_zone ON users FOR EACH ROW
WHEN (NEW.email_verified_at IS NOT NULL) EXECUTE FUNCTION note_account_changed();

CREATE FUNCTION note_person_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO mail_changes (user_id)
  SELECT id FROM users WHERE id = coalesce(NEW.user_id, OLD.user_id) AND email_verified_at IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER mail_may_change AFTER INSERT OR UPDATE ON mail_settings
FOR EACH ROW EXECUTE FUNCTION note_person_changed();
CREATE TRIGGER mail_may_change AFTER INSERT OR UPDATE OF role, left_at ON memberships
FOR EACH ROW EXECUTE FUNCTION note_person_changed();
CREATE TRIGGER mail_may_change AFTER INSERT OR UPDATE OR DELETE ON group_members
FOR EACH ROW EXECUTE FUNCTION note_person_changed();
CREATE TRIGGER mail_may_change AFTER INSERT ON personal_assignments
FOR EACH ROW EXECUTE FUNCTION note_person_changed();
CREATE TRIGGER mail_may_begin AFTER INSERT ON enrollments
FOR EACH ROW EXECUTE FUNCTION note_person_changed();
CREATE TRIGGER mail_may_change AFTER UPDATE ON enrollments FOR EACH ROW
WHEN ((OLD.active_on, OLD.percent, OLD.plan_starts_on) IS DISTINCT FROM (NEW.active_on, NEW.percent, NEW.plan_starts_on))
EXECUTE FUNCTION note_person_changed();

-- Its argument names the column that holds the church, group or course.
CREATE FUNCTION note_scope_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO mail_changes (scope_id) VALUES ((coalesce(to_jsonb(NEW), to_jsonb(OLD)) ->> TG_ARGV[0])::uuid);
  RETURN NULL;
END $$;

CREATE TRIGGER mail_may_change AFTER UPDATE ON churches FOR EACH ROW
WHEN ((OLD.time_zone, OLD.mail_since) IS DISTINCT FROM (NEW.time_zone, NEW.mail_since))
EXECUTE FUNCTION note_scope_changed('id');
CREATE TRIGGER mail_may_change
AFTER UPDATE OF visibility, audience, for_everyone_since, due_on, pace, starts_on, lesson_count ON courses FOR EACH ROW
WHEN (NEW.visibility <> 'draft'
      AND (OLD.visibility, OLD.audience, OLD.for_everyone_since, OLD.due_on, OLD.pace, OLD.starts_on, OLD.lesson_count)
      IS DISTINCT FROM (NEW.visibility, NEW.audience, NEW.for_everyone_since, NEW.due_on, NEW.pace, NEW.starts_on, NEW.lesson_count))
EXECUTE FUNCTION note_scope_changed('id');
CREATE TRIGGER mail_may_change AFTER INSERT ON group_reach
FOR EACH ROW EXECUTE FUNCTION note_scope_changed('group_id');
CREATE TRIGGER mail_may_change AFTER INSERT OR UPDATE OR DELETE ON group_starts
FOR EACH ROW EXECUTE FUNCTION note_scope_changed('group_id');
CREATE TRIGGER mail_may_change AFTER INSERT OR UPDATE OR DELETE ON pathways
FOR EACH ROW EXECUTE FUNCTION note_scope_changed('church_id');

-- Has everyone whom a change concerns looked at again.
CREATE FUNCTION take_mail_changes(moment timestamptz) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  people uuid[];
  scopes uuid[];
BEGIN
  WITH taken AS (DELETE FROM mail_changes RETURNING *)
  SELECT array_agg(DISTINCT user_id), array_agg(DISTINCT scope_id) INTO people, scopes FROM taken;
  IF people IS NULL THEN RETURN; END IF;

  INSERT INTO mail_looks AS l (user_id, look_at, timely)
  SELECT id, moment,
         EXISTS (SELECT FROM mail_settings WHERE user_id = u.id AND choices ->> 'reminder' IS NOT NULL
                 UNION ALL SELECT FROM memberships WHERE user_id = u.id AND left_at IS NULL AND role <> 'disciple'
                 UNION ALL SELECT FROM group_members WHERE user_id = u.id AND leads)
  FROM users u WHERE email_verified_at IS NOT NULL AND id = ANY(people || ARRAY(
    SELECT user_id FROM memberships
    WHERE church_id = ANY(scopes || ARRAY(SELECT church_id FROM courses WHERE id = ANY(scopes))) AND left_at IS NULL
    UNION SELECT user_id FROM group_members WHERE group_id = ANY(scopes)
    UNION SELECT user_id FROM enrollments WHERE course_id = ANY(scopes) AND church_id IS NULL AND completed_at IS NULL))
  ON CONFLICT (user_id) DO UPDATE SET look_at = least(l.look_at, moment), timely = excluded.timely
  WHERE l.look_at IS NULL OR l.look_at > moment OR l.timely <> excluded.timely;
END $$;
