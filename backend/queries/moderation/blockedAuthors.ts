import type { Course } from '@pathlamp/domain/courses';
import type { BlockedAuthor } from '@pathlamp/domain/moderation';
import type { Database } from '../../platform/database';

export function selectBlockedAuthors(db: Database, userId: string) {
  return db.rows<BlockedAuthor>(
    `SELECT b.publisher_id AS "publisherId", ch.name AS "churchName", b.course_title AS "courseTitle"
     FROM blocks b LEFT JOIN churches ch ON ch.id = b.church_id
     WHERE b.user_id = $1 ORDER BY b.created_at DESC, b.publisher_id`,
    [userId],
  );
}

export async function insertBlockedAuthor(db: Database, userId: string, course: Course, now: Date) {
  await db.run(
    `INSERT INTO blocks (user_id, church_id, author_id, course_title, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING`,
    [userId, course.churchId, course.churchId ? null : course.authorId, course.title, now],
  );
}

export async function deleteBlockedAuthor(db: Database, userId: string, publisherId: string) {
  await db.run('DELETE FROM blocks WHERE user_id = $1 AND publisher_id = $2', [userId, publisherId]);
}
