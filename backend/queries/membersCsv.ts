import { idleCutoff, type MemberFilter } from '@pathlamp/domain/tracking';
import type { Database } from '../platform/database';
import { memberName } from './memberships';
import { courseStatus, type MemberScope, trackedMembers } from './trackedMembers';

export function selectCourseTitles(db: Database, churchId: string, courseId: string | undefined) {
  return db.rows<{ id: string; title: string }>(
    `SELECT id, title FROM courses WHERE church_id = $1 AND id = coalesce($2, id)
     ORDER BY visibility = 'draft', published_at, title, id`,
    [churchId, courseId],
  );
}

/** Members' ids in order of name. Each batch stays an array literal, since only the database reads it. */
export async function selectMemberBatches(
  db: Database,
  scope: MemberScope,
  filter: MemberFilter,
  now: Date,
  size: number,
) {
  const { sql, values, bind } = trackedMembers(scope, filter, now);
  const step = bind(size);
  const batches = await db.rows<{ ids: string }>(
    `WITH roll AS MATERIALIZED (SELECT ARRAY(SELECT user_id FROM (${sql}) m ORDER BY folded_name, user_id) AS ids)
     SELECT ids[first : first + ${step} - 1]::text AS ids
     FROM roll, generate_series(1, cardinality(ids), ${step}) first ORDER BY first`,
    values,
  );
  return batches.map(({ ids }) => ids);
}

export interface MemberLines {
  name: string;
  /** "place:percent,lastActivityAt,status" for each course, parted by spaces. `place` is its index in `courseIds`. */
  courses: string;
}

interface Batch {
  churchId: string;
  userIds: string;
  courseIds: string[];
  now: Date;
}

/** One row a member and not one a line: the driver spends longer on a row than the database does. */
export function selectMemberLines(db: Database, { churchId, userIds, courseIds, now }: Batch) {
  return db.rows<MemberLines>(
    `WITH lines AS (
       SELECT user_id, string_agg(
         array_position($3::uuid[], course_id) - 1 || coalesce(':' || e.percent || ',' || iso(e.last_activity_at) || ',', ':0,,')
           || ${courseStatus('a.assigned_at', '$4')}, ' ') AS courses
       FROM (SELECT * FROM assignments WHERE church_id = $1 AND user_id = ANY($2)) a
       FULL JOIN (SELECT * FROM enrollments WHERE church_id = $1 AND user_id = ANY($2)) e USING (user_id, course_id)
       GROUP BY user_id)
     SELECT (SELECT ${memberName} FROM users u WHERE u.id = user_id) AS name, courses
     FROM unnest($2::uuid[]) WITH ORDINALITY roll (user_id, place) JOIN lines USING (user_id)
     WHERE courses IS NOT NULL ORDER BY place`,
    [churchId, userIds, courseIds, idleCutoff(now)],
  );
}
