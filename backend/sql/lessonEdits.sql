-- Owns lessons.stamp.
CREATE FUNCTION stamp_lesson() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.stamp := 1 + floor(random() * 999999999);
  RETURN NEW;
END $$;

CREATE TRIGGER stamp_lesson BEFORE UPDATE OF version ON lessons FOR EACH ROW EXECUTE FUNCTION stamp_lesson();

-- A place in one file, and what has played of it, say nothing of another. Completions stay.
CREATE FUNCTION forget_places_in_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE lesson_progress SET position_sec = 0, page = 1, played = '{}', unlocked = unlocked AND completed_at IS NOT NULL
  WHERE lesson_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER forget_places_in_file AFTER UPDATE OF media_key ON lessons FOR EACH ROW
WHEN (OLD.media_key IS NOT NULL AND OLD.media_key IS DISTINCT FROM NEW.media_key)
EXECUTE FUNCTION forget_places_in_file();
