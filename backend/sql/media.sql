-- Every place where a course uses a file. Access, the sweep and takedowns all go by this.
CREATE VIEW media_uses (key, course_id, as_cover) AS
SELECT cover_key, id, true FROM courses WHERE cover_key IS NOT NULL
UNION ALL
SELECT media_key, course_id, false FROM lessons WHERE media_key IS NOT NULL
UNION ALL
SELECT f.key, l.course_id, false FROM lesson_files f JOIN lessons l ON l.id = f.lesson_id;

-- Owns lesson_files.
CREATE FUNCTION list_lesson_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM lesson_files WHERE lesson_id = NEW.id;
  INSERT INTO lesson_files (lesson_id, key) SELECT NEW.id, file ->> 'key' FROM jsonb_array_elements(NEW.extra_files) file;
  RETURN NULL;
END $$;

CREATE TRIGGER list_new_files AFTER INSERT ON lessons
FOR EACH ROW WHEN (NEW.extra_files <> '[]') EXECUTE FUNCTION list_lesson_files();
CREATE TRIGGER list_changed_files AFTER UPDATE OF extra_files ON lessons
FOR EACH ROW WHEN (NEW.extra_files <> OLD.extra_files) EXECUTE FUNCTION list_lesson_files();
