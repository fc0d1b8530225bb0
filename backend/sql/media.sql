-- Every place where a course uses a file. Access, the sweep and takedowns all go by this.
CREATE VIEW media_uses (key, course_id, as_cover) AS
SELECT cover_key, id, true FROM courses WHERE cover_key IS NOT NULL
UNION ALL
SELECT media_key, course_id, false FROM lessons WHERE media_key IS NOT NULL;
