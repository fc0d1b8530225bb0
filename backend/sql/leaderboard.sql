-- Owns users.total_points and memberships.points.
CREATE FUNCTION count_points() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  earner CONSTANT uuid := coalesce(NEW.user_id, OLD.user_id);
  gain CONSTANT integer := coalesce(NEW.points, -OLD.points);
BEGIN
  UPDATE users SET total_points = total_points + gain WHERE id = earner;
  -- The awards of a deleted account go with its memberships.
  IF NOT FOUND THEN RETURN NULL; END IF;
  UPDATE memberships SET points = points + gain WHERE church_id = coalesce(NEW.church_id, OLD.church_id) AND user_id = earner;
  RETURN NULL;
END $$;

CREATE TRIGGER count_points AFTER INSERT OR DELETE ON awards FOR EACH ROW EXECUTE FUNCTION count_points();

-- A church's board goes by the church's id.
CREATE FUNCTION global_board() RETURNS uuid LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT '00000000-0000-0000-0000-000000000000'::uuid
$$;

CREATE FUNCTION entry_day(entered_at timestamptz) RETURNS timestamptz LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT date_trunc('day', entered_at, 'UTC')
$$;

-- In both triggers, OLD is null on an insert and NEW on a delete.
CREATE FUNCTION note_global_score() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO score_changes (board, points, people, day)
  SELECT global_board(), OLD.total_points, -1, entry_day(OLD.created_at) WHERE NOT OLD.hidden_from_board
  UNION ALL
  SELECT global_board(), NEW.total_points, 1, entry_day(NEW.created_at) WHERE NOT NEW.hidden_from_board;
  RETURN NULL;
END $$;

CREATE TRIGGER note_score AFTER INSERT OR DELETE OR UPDATE OF total_points, created_at, hidden_from_board ON users
FOR EACH ROW EXECUTE FUNCTION note_global_score();

CREATE FUNCTION note_church_score() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO score_changes (board, points, people, day)
  SELECT OLD.church_id, OLD.points, -1, entry_day(OLD.joined_at) WHERE OLD.has_account AND OLD.left_at IS NULL
  UNION ALL
  SELECT NEW.church_id, NEW.points, 1, entry_day(NEW.joined_at) WHERE NEW.has_account AND NEW.left_at IS NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER note_member AFTER INSERT OR DELETE ON memberships FOR EACH ROW EXECUTE FUNCTION note_church_score();
CREATE TRIGGER note_score AFTER UPDATE ON memberships FOR EACH ROW
WHEN ((OLD.points, OLD.joined_at, OLD.left_at) IS DISTINCT FROM (NEW.points, NEW.joined_at, NEW.left_at))
EXECUTE FUNCTION note_church_score();

-- Moves the changes into the tallies, unless someone else is doing so. No rank differs before and after.
CREATE FUNCTION tally_scores() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF NOT try_lock('score tallies') THEN RETURN; END IF;
  WITH moved AS (DELETE FROM score_changes RETURNING *),
  by_day AS (
    INSERT INTO score_day_tallies AS tally (board, points, people, day)
    SELECT board, points, sum(people), day FROM moved GROUP BY board, points, day HAVING sum(people) <> 0
    ORDER BY board, points, day
    ON CONFLICT (board, points, day) DO UPDATE SET people = tally.people + excluded.people)
  INSERT INTO score_tallies AS tally (board, points, people)
  SELECT board, points, sum(people) FROM moved GROUP BY board, points HAVING sum(people) <> 0 ORDER BY board, points
  ON CONFLICT (board, points) DO UPDATE SET people = tally.people + excluded.people;
END $$;

CREATE FUNCTION prune_score_tallies() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF NOT try_lock('score tallies') THEN RETURN; END IF;
  DELETE FROM score_tallies WHERE people = 0;
  DELETE FROM score_day_tallies WHERE people = 0;
END $$;
