-- Both texts, unless one already holds the other.
CREATE FUNCTION join_texts(unseen text, written text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN strpos(written, unseen) > 0 THEN written
              WHEN strpos(unseen, written) > 0 THEN unseen
              ELSE unseen || E'\n\n* * *\n\n' || written END
$$;

-- One write of an answer or a note, in one round trip. In `sent`, version is the one that the text was begun from,
-- shared_with is the church that it could be shared with, and whatever is null stays as it is.
CREATE FUNCTION save_answer(
  sent answers, shared boolean, named_leaders uuid[], max_length integer, OUT saved answers, OUT refusal text
) LANGUAGE plpgsql AS $$
DECLARE
  most_in_a_lesson CONSTANT integer := 200;
  stored answers;
  asked record;
  unseen text;
  whole text;
BEGIN
  PERFORM take_lock('answers', sent.user_id::text);
  SELECT * INTO stored FROM answers
  WHERE user_id = sent.user_id AND lesson_id = sent.lesson_id AND question_id = sent.question_id FOR NO KEY UPDATE;
  IF sent.edit_id = stored.edit_id AND sent.edit_number <= stored.edit_number THEN
    saved := stored;
    RETURN;
  END IF;

  SELECT c.title AS course_title, coalesce(sent.lesson_title, l.title, stored.lesson_title) AS lesson_title,
         coalesce(l.position, stored.lesson_position, 0) AS lesson_position,
         coalesce(q.position, stored.position, 0) AS position,
         coalesce(sent.prompt, q.question ->> 'prompt', stored.prompt) AS prompt
  INTO asked
  FROM courses c LEFT JOIN lessons l ON l.id = sent.lesson_id
  LEFT JOIN jsonb_array_elements(l.questions) WITH ORDINALITY q (question, position)
    ON q.question ->> 'id' = sent.question_id::text AND q.question ->> 'kind' = 'open'
  WHERE c.id = sent.course_id;

  unseen := CASE WHEN stored.id IS NULL OR sent.version IS NULL OR sent.version = stored.version THEN ''
                 WHEN sent.edit_id = stored.edit_id THEN stored.unseen_text
                 ELSE stored.text END;
  whole := coalesce(join_texts(unseen, sent.text), stored.text, '');

  IF asked.prompt IS NULL OR asked.lesson_title IS NULL THEN refusal := 'no-question';
  ELSIF length(whole) > max_length THEN refusal := 'too-long';
  ELSIF stored.id IS NULL THEN
    SELECT 'too-many' INTO refusal FROM answers WHERE user_id = sent.user_id AND lesson_id = sent.lesson_id
    HAVING count(*) >= most_in_a_lesson;
  END IF;
  IF refusal IS NOT NULL THEN RETURN; END IF;

  -- Nobody shares private words that weren't on their screen.
  IF shared AND stored.shared_with IS NULL AND coalesce(whole <> sent.text, unseen <> '') THEN shared := false; END IF;
  IF shared IS NULL THEN sent.shared_with := stored.shared_with; ELSIF NOT shared THEN sent.shared_with := NULL; END IF;

  -- A change of sharing doesn't interrupt another sitting's typing.
  IF sent.text IS NULL AND stored.edit_id IS DISTINCT FROM sent.edit_id AND stored.id IS NOT NULL THEN
    SELECT stored.edit_id, stored.edit_number, stored.unseen_text INTO sent.edit_id, sent.edit_number, unseen;
  END IF;

  INSERT INTO answers AS a (user_id, course_id, lesson_id, question_id, course_title, lesson_title, lesson_position,
                            position, prompt, text, version, edit_id, edit_number, unseen_text, shared_with, shared_at,
                            created_at, updated_at)
  VALUES (sent.user_id, sent.course_id, sent.lesson_id, sent.question_id, asked.course_title, asked.lesson_title,
          asked.lesson_position, asked.position, asked.prompt, whole,
          coalesce(stored.version, (SELECT spent_answer_version + 1 FROM users WHERE id = sent.user_id)),
          sent.edit_id, sent.edit_number, unseen,
          sent.shared_with, CASE WHEN sent.shared_with IS NOT NULL THEN coalesce(stored.shared_at, sent.updated_at) END,
          sent.updated_at, sent.updated_at)
  ON CONFLICT (user_id, lesson_id, question_id) DO UPDATE SET
    (course_title, lesson_title, lesson_position, position, text, unseen_text, shared_with, shared_at) =
      (excluded.course_title, excluded.lesson_title, excluded.lesson_position, excluded.position, whole, unseen,
       excluded.shared_with, excluded.shared_at),
    edit_id = sent.edit_id,
    edit_number = sent.edit_number,
    prompt = CASE WHEN whole = a.text THEN a.prompt ELSE excluded.prompt END,
    updated_at = CASE WHEN whole = a.text THEN a.updated_at ELSE sent.updated_at END,
    version = a.version + (whole <> a.text)::integer
  RETURNING * INTO saved;

  IF saved.shared_with IS NULL AND stored.shared_with IS NOT NULL THEN
    DELETE FROM answer_readers WHERE answer_id = saved.id;
  ELSIF shared THEN
    INSERT INTO answer_readers (answer_id, leader_id)
    SELECT saved.id, leader FROM group_leaders_of(saved.shared_with, saved.user_id) leader
    WHERE named_leaders IS NULL OR leader = ANY(named_leaders) ON CONFLICT DO NOTHING;
  END IF;
END $$;

-- False if the answer stays, because it has changed since the version that was seen.
CREATE FUNCTION delete_answer(writer uuid, answer uuid, seen_version integer) RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE
  stored_version integer;
BEGIN
  PERFORM take_lock('answers', writer::text);
  SELECT version INTO stored_version FROM answers WHERE id = answer AND user_id = writer;
  IF stored_version <> seen_version THEN RETURN false; END IF;
  UPDATE users SET spent_answer_version = stored_version WHERE id = writer AND spent_answer_version < stored_version;
  DELETE FROM answers WHERE id = answer AND user_id = writer;
  RETURN true;
END $$;

-- Volatile, so that it sees the rows that `save_answer` has added in the same statement.
CREATE FUNCTION readers_of_answer(answer uuid) RETURNS uuid[] LANGUAGE plpgsql AS $$
BEGIN
  RETURN ARRAY(SELECT leader_id FROM answer_readers WHERE answer_id = answer ORDER BY leader_id);
END $$;

-- The answers that one of a church's leaders may read. A group's leader reads those that were shared with them by
-- people whom they still lead.
CREATE FUNCTION answers_shared_with(church uuid, reader uuid) RETURNS SETOF answers LANGUAGE sql STABLE AS $$
  SELECT * FROM answers a
  WHERE a.shared_with = church AND a.text <> ''
    -- Only a member can share, and far fewer have left than stayed.
    AND a.user_id NOT IN (SELECT user_id FROM memberships WHERE church_id = church AND left_at IS NOT NULL)
    AND ((SELECT has_leading_role(church, reader))
         OR EXISTS (SELECT FROM answer_readers WHERE answer_id = a.id AND leader_id = reader)
            AND reader IN (SELECT leader FROM group_leaders_of(church, a.user_id) leader))
$$;

CREATE FUNCTION unshare_answers(unshared uuid[]) RETURNS void LANGUAGE sql AS $$
  UPDATE answers SET shared_with = NULL, shared_at = NULL WHERE id = ANY(unshared);
  DELETE FROM answer_readers WHERE answer_id = ANY(unshared);
$$;

-- Coming back to a church shares nothing again.
CREATE FUNCTION unshare_on_leaving() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM unshare_answers(ARRAY(SELECT id FROM answers WHERE user_id = NEW.user_id AND shared_with = NEW.church_id));
  RETURN NULL;
END $$;
CREATE TRIGGER answers_unshared AFTER UPDATE OF left_at ON memberships
FOR EACH ROW WHEN (OLD.left_at IS DISTINCT FROM NEW.left_at) EXECUTE FUNCTION unshare_on_leaving();
