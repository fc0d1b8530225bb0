import type { Database } from '../../platform/database';

const ownCourses = 'SELECT id FROM courses WHERE author_id = $1 AND church_id IS NULL';

/** Takes, in the order that every transaction keeps, each lock that comes before the user's own. */
export async function lockBelongings(db: Database, userId: string) {
  const locks = [
    'SELECT lock_account($1, true)',
    `SELECT FROM churches WHERE id IN (SELECT church_id FROM memberships WHERE user_id = $1 AND left_at IS NULL)
     ORDER BY id FOR NO KEY UPDATE`,
    'SELECT lock_assignments(church_id) FROM (SELECT DISTINCT church_id FROM courses WHERE author_id = $1 ORDER BY 1) written',
    `SELECT lock_course(id, id IN (${ownCourses}))
     FROM (${ownCourses} UNION SELECT course_id FROM enrollments WHERE user_id = $1 ORDER BY id) affected`,
    'SELECT lock_learner($1)',
    'SELECT FROM enrollments WHERE user_id = $1 ORDER BY course_id FOR UPDATE',
  ];
  for (const sql of locks) await db.run(sql, [userId]);
}

export async function deleteEnrollmentsOf(db: Database, userId: string) {
  await db.run('DELETE FROM enrollments WHERE user_id = $1', [userId]);
}

/** Those that belong to no church. */
export function selectOwnCourses(db: Database, userId: string) {
  return db.rows<{ id: string }>(ownCourses, [userId]);
}

export async function deleteUser(db: Database, userId: string) {
  await db.run('DELETE FROM users WHERE id = $1', [userId]);
}
