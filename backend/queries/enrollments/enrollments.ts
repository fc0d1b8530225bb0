import type { Enrollment } from '@pathlamp/domain/enrollments';
import type { Database } from '../../platform/database';

export const enrollmentColumns = `
  e.id, e.user_id AS "userId", e.course_id AS "courseId", e.church_id AS "churchId",
  CASE WHEN e.completed_at IS NULL THEN 'active' ELSE 'completed' END AS status,
  iso(e.started_at) AS "startedAt", iso(e.last_activity_at) AS "lastActivityAt", iso(e.completed_at) AS "completedAt",
  e.completed_lessons AS "completedLessons", e.percent`;

/** Takes the learners' locks and reads their enrollments as they stand under them. */
export async function lockEnrollments(db: Database, userIds: string[], courseId: string) {
  await db.run('SELECT lock_learner(id) FROM unnest($1::uuid[]) id ORDER BY id', [userIds]);
  return db.rows<Enrollment>(
    `SELECT ${enrollmentColumns} FROM enrollments e WHERE user_id = ANY($1) AND course_id = $2
     ORDER BY user_id FOR NO KEY UPDATE`,
    [userIds, courseId],
  );
}

export async function insertEnrollments(db: Database, userIds: string[], courseId: string, now: Date) {
  const enrollments = await db.rows<Enrollment>(
    `INSERT INTO enrollments AS e (user_id, course_id, church_id, started_at, last_activity_at)
     SELECT learner, c.id, m.church_id, $3, $3
     FROM courses c CROSS JOIN unnest($1::uuid[]) learner
     LEFT JOIN memberships m ON m.church_id = c.church_id AND m.user_id = learner AND m.left_at IS NULL
     WHERE c.id = $2 RETURNING ${enrollmentColumns}`,
    [userIds, courseId, now],
  );
  await db.run('SELECT record_activity(e, $2) FROM enrollments e WHERE id = ANY($1)', [
    enrollments.map(({ id }) => id),
    now,
  ]);
  return enrollments;
}

/** An enrollment that only a meeting gave becomes the learner's own, and so outlasts the marking. */
export async function adoptEnrollment(db: Database, enrollmentId: string, now: Date) {
  await db.run('SELECT record_activity(e, $2) FROM enrollments e WHERE id = $1 AND isempty(own_span)', [
    enrollmentId,
    now,
  ]);
}
