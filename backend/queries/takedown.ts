import type { Database } from '../platform/database';

export async function selectCopyIds(db: Database, sourceId: string) {
  const copies = await db.rows<{ id: string }>(
    'SELECT id FROM courses WHERE copied_from_id = $1 ORDER BY id',
    [sourceId],
  );
  return copies.map(({ id }) => id);
}

export interface CourseFile {
  key: string;
  /** The courses that use it besides those asked about. */
  otherCourseIds: string[];
}

export function selectCourseFiles(db: Database, courseIds: string[]) {
  return db.rows<CourseFile>(
    `WITH uses (course_id, key) AS NOT MATERIALIZED (
       SELECT id, cover_key FROM courses UNION ALL SELECT course_id, media_key FROM lessons)
     SELECT key, ARRAY(SELECT DISTINCT course_id FROM uses WHERE key = file.key AND course_id <> ALL ($1))
                 AS "otherCourseIds"
     FROM (SELECT DISTINCT key FROM uses WHERE course_id = ANY ($1) AND key IS NOT NULL) file ORDER BY key`,
    [courseIds],
  );
}

/** Removes all that the authors wrote, and the enrollments that could now never be finished. */
export async function emptyCourses(db: Database, courseIds: string[]) {
  await db.run(
    `WITH gone AS (DELETE FROM lessons WHERE course_id = ANY ($1) RETURNING id, course_id)
     INSERT INTO deleted_lessons (id, course_id) SELECT id, course_id FROM gone`,
    [courseIds],
  );
  await db.run('UPDATE enrollments SET completed_lessons = 0, percent = 0 WHERE course_id = ANY ($1)', [
    courseIds,
  ]);
  await db.run(
    `SELECT FROM memberships m JOIN enrollments e USING (church_id, user_id)
     WHERE e.course_id = ANY ($1) ORDER BY user_id FOR NO KEY UPDATE OF m`,
    [courseIds],
  );
  await db.run(
    `WITH gone AS (
       DELETE FROM enrollments WHERE course_id = ANY ($1) AND completed_at IS NULL RETURNING church_id, user_id)
     UPDATE memberships m SET open_courses = open_courses - closed.courses
     FROM (SELECT church_id, user_id, count(*) AS courses FROM gone GROUP BY church_id, user_id) closed
     WHERE (m.church_id, m.user_id) = (closed.church_id, closed.user_id)`,
    [courseIds],
  );
  return db.rows<{ id: string; learnerCount: number }>(
    `UPDATE courses c
     SET title = 'Removed course', description = '', cover_key = NULL, copied_from = NULL, lesson_count = 0,
         length_sec = 0, learner_count = (SELECT count(*) FROM enrollments WHERE course_id = c.id)
     WHERE id = ANY ($1) RETURNING id, learner_count AS "learnerCount"`,
    [courseIds],
  );
}

export async function deleteMediaRows(db: Database, keys: string[]) {
  await db.run('DELETE FROM media WHERE key = ANY ($1)', [keys]);
}
