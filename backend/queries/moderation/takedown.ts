import { DEFAULT_LANGUAGE } from '@pathlamp/locales/languages';
import type { Database } from '../../platform/database';
import { withdrawWork } from '../answers/answers';
import { recountCourse } from '../courses/courses';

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
    `SELECT key, ARRAY(SELECT DISTINCT course_id FROM media_uses WHERE key = file.key AND course_id <> ALL ($1))
                 AS "otherCourseIds"
     FROM (SELECT DISTINCT key FROM media_uses WHERE course_id = ANY ($1)) file ORDER BY key`,
    [courseIds],
  );
}

/** Removes all that the authors wrote, and the enrollments that could now never be finished. */
export async function emptyCourses(
  db: Database,
  courseIds: string[],
  titleByLanguage: Record<string, string>,
  now: Date,
) {
  await db.run('SELECT delete_lessons(ARRAY(SELECT id FROM lessons WHERE course_id = ANY ($1)))', [
    courseIds,
  ]);
  await db.run('SELECT FROM enrollments WHERE course_id = ANY ($1) ORDER BY course_id FOR UPDATE', [
    courseIds,
  ]);
  await db.run(
    `SELECT FROM memberships m JOIN enrollments e USING (church_id, user_id)
     WHERE e.course_id = ANY ($1) ORDER BY user_id FOR NO KEY UPDATE OF m`,
    [courseIds],
  );
  await db.run('DELETE FROM enrollments WHERE course_id = ANY ($1) AND completed_at IS NULL', [courseIds]);
  await withdrawWork(db, courseIds);
  await db.run('UPDATE meetings SET lesson_title = NULL WHERE course_id = ANY ($1)', [courseIds]);
  for (const courseId of courseIds) await recountCourse(db, courseId, now);
  return db.rows<{ id: string; learnerCount: number }>(
    `UPDATE courses c
     SET title = coalesce($2::jsonb ->> language, $3), description = '', cover_key = NULL, copied_from = NULL
     WHERE id = ANY ($1) RETURNING id, learner_count AS "learnerCount"`,
    [courseIds, titleByLanguage, titleByLanguage[DEFAULT_LANGUAGE]],
  );
}

export async function deleteMediaRows(db: Database, keys: string[]) {
  await db.run('DELETE FROM media WHERE key = ANY ($1)', [keys]);
}
