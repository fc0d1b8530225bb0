import type { Meeting } from '@pathlamp/domain/attendance';
import type { Database } from '../../platform/database';
import { nameOf } from '../churches/people';
import { type MemberScope, scoped } from '../tracking/trackedMembers';

export async function lockEarners(db: Database, churchId: string, userIds: string[]) {
  await db.run('SELECT lock_earners($1, $2)', [churchId, userIds]);
}

interface Marking {
  userIds: string[];
  churchId: string;
  courseId: string;
  lessonId: string;
  markedBy: string;
  utcOffsetMin: number;
}

export async function recordAttendance(db: Database, marking: Marking, now: Date) {
  const { userIds, churchId, courseId, lessonId, markedBy, utcOffsetMin } = marking;
  await db.run(
    `SELECT complete_lesson(e, $3, $4, $5), record_activity(e, $4)
     FROM enrollments e WHERE user_id = ANY($1) AND course_id = $2`,
    [userIds, courseId, lessonId, now, utcOffsetMin],
  );
  await db.run(
    `INSERT INTO attendance (user_id, lesson_id, church_id, marked_by, marked_at)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5 ON CONFLICT DO NOTHING`,
    [userIds, lessonId, churchId, markedBy, now],
  );
}

/** The latest meetings, each with only those of its people who are in the scope. */
export function selectMeetings(db: Database, scope: MemberScope, limit: number) {
  const { values, inScope } = scoped(scope, limit);
  return db.rows<Meeting>(
    `SELECT l.id AS "lessonId", l.title AS "lessonTitle", c.id AS "courseId", c.title AS "courseTitle",
            g.marked_at AS "markedAt", ${nameOf('g.marked_by')} AS "markedBy",
            ARRAY(SELECT ${nameOf('present')} FROM unnest(g.user_ids) present ORDER BY 1) AS names
     FROM (SELECT a.marked_at, a.lesson_id, a.marked_by, array_agg(a.user_id) AS user_ids
           FROM attendance a JOIN memberships m USING (church_id, user_id)
           WHERE a.church_id = $1 AND m.left_at IS NULL AND ${inScope('a.user_id')}
           GROUP BY 1, 2, 3 ORDER BY 1 DESC, 2 DESC, 3 DESC LIMIT $2) g
     JOIN lessons l ON l.id = g.lesson_id JOIN courses c ON c.id = l.course_id
     ORDER BY g.marked_at DESC`,
    values,
  );
}
