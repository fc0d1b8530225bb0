import type { Course } from '@pathlamp/domain/courses';
import type { Database } from '../../platform/database';
import { courseColumns } from '../courses/courses';
import { lockEnrollments } from '../enrollments/enrollments';

export function selectCourseFileKeys(db: Database, courseId: string) {
  return db.rows<{ key: string }>('SELECT DISTINCT key FROM media_uses WHERE course_id = $1', [courseId]);
}

const ofMembers = 'e.course_id = $1 AND m.church_id = $2 AND m.user_id = e.user_id AND m.left_at IS NULL';

/** Members who are already taking the course now take it with their church, as if they had just joined. */
export async function giveCourseToChurch(db: Database, courseId: string, churchId: string, now: Date) {
  const members = await db.rows<{ id: string }>(
    `SELECT e.user_id AS id FROM enrollments e, memberships m WHERE ${ofMembers}`,
    [courseId, churchId],
  );
  await lockEnrollments(
    db,
    members.map(({ id }) => id),
    courseId,
  );
  await db.run(
    `SELECT FROM enrollments e, memberships m WHERE ${ofMembers} ORDER BY m.user_id FOR NO KEY UPDATE OF m`,
    [courseId, churchId],
  );
  await db.run(`UPDATE enrollments e SET church_id = $2 FROM memberships m WHERE ${ofMembers}`, [
    courseId,
    churchId,
  ]);
  await db.run(
    `UPDATE memberships m SET last_activity_at = greatest(m.last_activity_at, e.last_activity_at)
     FROM enrollments e WHERE ${ofMembers}`,
    [courseId, churchId],
  );
  return db.one<Course>(
    `UPDATE courses c SET church_id = $2, updated_at = $3, version = version + 1 WHERE id = $1 RETURNING ${courseColumns}`,
    [courseId, churchId, now],
  );
}
