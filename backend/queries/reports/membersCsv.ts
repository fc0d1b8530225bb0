import { idleCutoff, type MemberFilter } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { nameOf } from '../churches/people';
import { hasStatusIn } from '../tracking/courseStatuses';
import type { MemberScope } from '../tracking/memberScope';
import { trackedMembers } from '../tracking/trackedMembers';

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
    `WITH roll AS MATERIALIZED (
       SELECT ARRAY(SELECT user_id FROM (${sql}) m WHERE ${hasStatusIn(filter)} ORDER BY folded_name COLLATE "C", user_id) AS ids)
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

const linesOf = (cells: string) =>
  `string_agg(array_position($3::uuid[], course_id) - 1 || ':' || ${cells}, ' ') AS lines`;

const started = `
  SELECT ${linesOf(`percent || ',' || iso(last_activity_at) || ',' || course_status(completed_at, last_activity_at <= $4)`)},
         coalesce(array_agg(course_id), '{}') AS course_ids
  FROM enrollments e WHERE church_id = $1 AND user_id = roll.user_id`;

const unstarted = `
  SELECT ${linesOf(`'0,,' || course_status(NULL, course_id = ANY(assigned.long_ago))`)}
  FROM member_assignments($1, roll.user_id, $4) assigned, LATERAL (SELECT unnest(assigned.courses)) course (course_id)
  WHERE course_id <> ALL(started.course_ids)`;

/**
 * One row a member and not one a line: the driver spends longer on a row than the database does.
 * It looks up member by member, because PostgreSQL plans a join as if any batch held ten members.
 */
export function selectMemberLines(db: Database, { churchId, userIds, courseIds, now }: Batch) {
  return db.rows<MemberLines>(
    `SELECT ${nameOf('roll.user_id')} AS name, concat_ws(' ', started.lines, unstarted.lines) AS courses
     FROM unnest($2::uuid[]) WITH ORDINALITY roll (user_id, place),
          LATERAL (${started}) started, LATERAL (${unstarted}) unstarted
     WHERE coalesce(started.lines, unstarted.lines) IS NOT NULL ORDER BY place`,
    [churchId, userIds, courseIds, idleCutoff(now)],
  );
}
