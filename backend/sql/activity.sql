-- This file owns activity_days.gap and activity_tallies, from which the weekly chart is read.

-- Works out the gaps of one member's days, from `first` to `last`.
CREATE FUNCTION space_activity(church uuid, member uuid, first date, last date) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  is_current boolean;
BEGIN
  SELECT left_at IS NULL INTO is_current FROM memberships WHERE church_id = church AND user_id = member FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN; END IF;
  UPDATE activity_days d SET gap = spaced.gap
  FROM (SELECT day, CASE WHEN is_current THEN least(7, day - lag(day) OVER (ORDER BY day)) END AS gap
        FROM activity_days WHERE church_id = church AND user_id = member AND day BETWEEN first - 6 AND last) spaced
  WHERE d.church_id = church AND d.user_id = member AND d.day BETWEEN first AND last
    AND d.day = spaced.day AND d.gap IS DISTINCT FROM spaced.gap;
END $$;

CREATE FUNCTION space_around_day() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN PERFORM space_activity(OLD.church_id, OLD.user_id, OLD.day, OLD.day + 6); END IF;
  IF TG_OP <> 'DELETE' THEN PERFORM space_activity(NEW.church_id, NEW.user_id, NEW.day, NEW.day + 6); END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER days_spaced AFTER INSERT OR DELETE OR UPDATE OF user_id, day ON activity_days
FOR EACH ROW EXECUTE FUNCTION space_around_day();

CREATE FUNCTION space_all_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM space_activity(NEW.church_id, NEW.user_id, '-infinity', 'infinity');
  RETURN NULL;
END $$;

CREATE TRIGGER all_days_spaced AFTER UPDATE OF left_at ON memberships FOR EACH ROW EXECUTE FUNCTION space_all_days();

-- It only appends, so counting takes no place in the order of locks.
CREATE FUNCTION tally_activity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO activity_tallies (church_id, day, gap, people)
  SELECT OLD.church_id, OLD.day, OLD.gap, -1 WHERE OLD.gap IS NOT NULL
  UNION ALL
  SELECT NEW.church_id, NEW.day, NEW.gap, 1 WHERE NEW.gap IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER tallied AFTER INSERT ON activity_days FOR EACH ROW WHEN (NEW.gap IS NOT NULL) EXECUTE FUNCTION tally_activity();
CREATE TRIGGER retallied AFTER DELETE OR UPDATE OF day, gap ON activity_days FOR EACH ROW EXECUTE FUNCTION tally_activity();

-- Moves the changes into the settled rows, unless someone else is doing so. No sum differs before and after.
CREATE FUNCTION settle_activity_tallies() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF NOT try_lock('activity tallies') THEN RETURN; END IF;
  WITH moved AS (DELETE FROM activity_tallies WHERE NOT settled RETURNING *)
  INSERT INTO activity_tallies AS tally (church_id, day, gap, people, settled)
  SELECT church_id, day, gap, sum(people), true FROM moved GROUP BY church_id, day, gap HAVING sum(people) <> 0
  ON CONFLICT (church_id, day, gap) WHERE settled DO UPDATE SET people = tally.people + excluded.people;
END $$;
