import type { Enrollment } from '@pathlamp/domain/enrollments';
import type { Database } from '../platform/database';

export const enrollmentColumns = `
  e.id, e.user_id AS "userId", e.course_id AS "courseId", e.church_id AS "churchId",
  CASE WHEN e.completed_at IS NULL THEN 'active' ELSE 'completed' END AS status,
  iso(e.started_at) AS "startedAt", iso(e.last_activity_at) AS "lastActivityAt", iso(e.completed_at) AS "completedAt",
  e.completed_lessons AS "completedLessons", e.percent`;

/** Takes the learner's lock and reads their enrollment as it stands under it. */
export async function lockEnrollment(db: Database, userId: string, courseId: string) {
  await db.run('SELECT lock_learner($1)', [userId]);
  return db.maybe<Enrollment>(
    `SELECT ${enrollmentColumns} FROM enrollments e WHERE user_id = $1 AND course_id = $2`,
    [userId, courseId],
  );
}

export async function insertEnrollment(db: Database, userId: string, courseId: string, now: Date) {
  const enrollment = await db.one<Enrollment>(
    `INSERT INTO enrollments AS e (user_id, course_id, church_id, started_at, last_activity_at)
     SELECT $1, c.id, m.church_id, $3, $3
     FROM courses c LEFT JOIN memberships m ON m.church_id = c.church_id AND m.user_id = $1 AND m.left_at IS NULL
     WHERE c.id = $2 RETURNING ${enrollmentColumns}`,
    [userId, courseId, now],
  );
  if (enrollment.churchId) {
    const member = [enrollment.churchId, userId];
    await db.run(
      'UPDATE memberships SET open_courses = open_courses + 1 WHERE church_id = $1 AND user_id = $2',
      member,
    );
    await db.run('SELECT record_activity($1, $2, $3, 0)', [...member, now]);
  }
  await db.run('UPDATE courses SET learner_count = learner_count + 1 WHERE id = $1', [courseId]);
  return enrollment;
}
