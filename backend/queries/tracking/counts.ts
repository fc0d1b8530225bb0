import {
  type ActivityWeek,
  type CourseCounts,
  idleCutoff,
  type LessonStop,
  type MemberCounts,
  type MemberFilter,
  type MemberTotals,
} from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import {
  type Condition,
  LISTED_UNASKED,
  type MemberScope,
  scoped,
  trackedMembers,
  yetToStart,
} from './trackedMembers';

export async function selectMemberCounts(
  db: Database,
  scope: MemberScope,
  filter: MemberFilter,
  now: Date,
): Promise<MemberCounts> {
  const { sql, values } = trackedMembers(scope, { ...filter, joined: filter.joined ?? 'any' }, now);
  // OFFSET 0 has each status worked out once, and not once for every count.
  const { onTrack, idle, done, ...others } = await db.one<MemberTotals & Omit<MemberCounts, 'members'>>(
    `SELECT count(*) FILTER (WHERE status = 'on-track') AS "onTrack", count(*) FILTER (WHERE status = 'idle') AS idle,
            count(*) FILTER (WHERE status = 'done') AS done, count(due) AS "followUpsDue",
            count(*) FILTER (WHERE NOT has_account) AS "notJoined",
            count(*) FILTER (WHERE ${filter.joined ? 'true' : LISTED_UNASKED}) AS listed
     FROM (SELECT status, due, has_account, last_activity_at FROM (${sql}) m OFFSET 0) m`,
    values,
  );
  return { members: { onTrack, idle, done }, ...others };
}

const cutoffDay = `($2::timestamptz AT TIME ZONE 'UTC')::date`;

// Tallies go by whole days, so the day on which the cutoff falls is counted from the enrollments themselves.
const churchCounts = (wanted: Condition) => `
  SELECT c.id AS course_id, t.* FROM courses c, LATERAL (
    SELECT sum(enrolled) AS enrolled, sum(enrolled) FILTER (WHERE active_on > ${cutoffDay}) AS active,
           sum(completed) AS completed
    FROM enrollment_tallies WHERE course_id = c.id) t
  WHERE c.church_id = $1 AND ${wanted('c.id')}
  UNION ALL
  SELECT course_id, 0, count(*), 0 FROM enrollments
  WHERE church_id = $1 AND ${wanted('course_id')} AND active_on = ${cutoffDay} AND last_activity_at > $2
  GROUP BY course_id`;

const countsAmong = (inScope: Condition, wanted: Condition) => `
  SELECT course_id, count(*) AS enrolled, count(*) FILTER (WHERE last_activity_at > $2) AS active,
         count(completed_at) AS completed
  FROM enrollments e WHERE church_id = $1 AND ${inScope('e.user_id')} AND ${wanted('course_id')} GROUP BY course_id`;

/** For all the church's courses, unless one is named. */
export function selectCourseCounts(db: Database, scope: MemberScope, now: Date, courseId?: string) {
  const { values, bind, inScope } = scoped(scope, idleCutoff(now));
  const course = courseId && bind(courseId);
  const wanted: Condition = (column) => (course ? `${column} = ${course}` : 'true');
  return db.rows<CourseCounts>(
    `WITH counts AS MATERIALIZED (${scope.groupIds ? countsAmong(inScope, wanted) : churchCounts(wanted)})
     SELECT c.id, c.title, c.topic, c.cover_key AS "coverKey", c.visibility, c.archived_at IS NOT NULL AS archived,
            coalesce(sum(n.enrolled), 0)::int AS enrolled, coalesce(sum(n.active), 0)::int AS active,
            coalesce(sum(n.completed), 0)::int AS completed
     FROM courses c LEFT JOIN counts n ON n.course_id = c.id
     WHERE c.church_id = $1 AND ${wanted('c.id')} GROUP BY c.id HAVING c.visibility <> 'draft' OR sum(n.enrolled) > 0
     ORDER BY c.visibility = 'draft', c.published_at, c.title, c.id`,
    values,
  );
}

/**
 * How many current members learned in each run of seven days, oldest first. The last run ends with `until`,
 * and the first is cut short where it would begin before the day `since`.
 * A member's weeks are the bits of a bigint, so there can be at most 63.
 */
export function selectWeeklyActivity(
  db: Database,
  scope: MemberScope,
  until: Date,
  weeks: number,
  since = '-infinity',
) {
  const { values, inScope } = scoped(scope, until.toISOString().slice(0, 10), weeks, since);
  return db.rows<ActivityWeek>(
    `WITH patterns AS MATERIALIZED (
       SELECT weeks, count(*) AS people FROM (
         SELECT user_id, bit_or(1::bigint << ($2::date - day) / 7) AS weeks FROM activity_days d
         WHERE church_id = $1 AND day > $2::date - 7 * $3::int AND day >= $4 AND day <= $2::date AND ${inScope('d.user_id')}
         GROUP BY user_id OFFSET 0) seen
       WHERE user_id NOT IN (SELECT user_id FROM memberships m
                             WHERE church_id = $1 AND left_at IS NOT NULL AND ${inScope('m.user_id')})
       GROUP BY weeks)
     SELECT greatest($2::date - 7 * ago - 6, $4::date) AS "startsOn",
            (SELECT coalesce(sum(people), 0)::int FROM patterns WHERE (weeks >> ago) & 1 = 1) AS learners
     FROM generate_series(0, $3::int - 1) ago ORDER BY ago DESC`,
    values,
  );
}

/** Most learners go in order, so the next lesson is found once for all who have done the same ones. */
export function selectLessonStops(db: Database, scope: MemberScope, courseId: string, now: Date) {
  const { values, inScope } = scoped(scope, idleCutoff(now), courseId);
  return db.rows<LessonStop>(
    `WITH alike AS MATERIALIZED (
       SELECT done, count(*) FILTER (WHERE e.last_activity_at > $2) AS active,
              count(*) FILTER (WHERE e.last_activity_at <= $2) AS stalled
       FROM enrollments e, completed_lesson_ids(e.id) done
       WHERE e.course_id = $3 AND e.church_id = $1 AND e.completed_at IS NULL AND ${inScope('e.user_id')} GROUP BY 1
     ), stops AS MATERIALIZED (
       SELECT l.id, sum(active)::int AS active, sum(stalled)::int AS stalled
       FROM alike, first_unfinished_lesson($3, done) l GROUP BY 1)
     SELECT id, position, title, coalesce(active, 0) AS active, coalesce(stalled, 0) AS stalled,
            question_count AS "questionCount"
     FROM lessons LEFT JOIN stops USING (id) WHERE course_id = $3 ORDER BY position`,
    values,
  );
}

export async function countYetToStart(db: Database, scope: MemberScope, courseId: string) {
  const { values, inScope } = scoped(scope, courseId);
  const { count } = await db.one<{ count: number }>(
    `SELECT count(*) FROM (${yetToStart('$1', '$2', inScope)}) waiting`,
    values,
  );
  return count;
}
