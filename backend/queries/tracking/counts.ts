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
  HAS_STATUS,
  isForEveryone,
  isLong,
  isMeantFor,
  type MemberScope,
  scoped,
  trackedMembers,
} from './trackedMembers';

const UNCONTACTED = 'first_reason(NULL, lapsed, status)';

/** Those who are waiting for no other reason than their flag. */
async function countFlagged(db: Database, scope: MemberScope, filter: MemberFilter, now: Date) {
  const { sql, values } = trackedMembers(scope, filter, now, 'flagged');
  const counted = `SELECT count(flag) FILTER (WHERE ${UNCONTACTED} IS NULL) AS people FROM (${sql} OFFSET 0) m`;
  return (await db.one<{ people: number }>(counted, values)).people;
}

export async function selectMemberCounts(
  db: Database,
  scope: MemberScope,
  asked: MemberFilter,
  now: Date,
): Promise<MemberCounts> {
  const filter = { ...asked, joined: asked.joined ?? 'any' };
  const { sql, values } = trackedMembers(scope, filter, now);
  // Looking for a flag on each member of a whole church would take half as long again, so its flagged are counted apart.
  const apart = isLong(scope, filter) && !filter.courseId && !filter.followUp;
  // OFFSET 0 has each status worked out once, and not once for every count.
  const [{ onTrack, idle, done, ...others }, flagged] = await Promise.all([
    db.one<MemberTotals & Omit<MemberCounts, 'members'>>(
      `SELECT count(*) FILTER (WHERE status = 'on-track') AS "onTrack", count(*) FILTER (WHERE status = 'idle') AS idle,
              count(*) FILTER (WHERE status = 'done') AS done,
              count(${apart ? UNCONTACTED : 'first_reason(flag, lapsed, status)'}) AS "followUpsDue",
              count(*) FILTER (WHERE NOT has_account) AS "notJoined",
              count(*) FILTER (WHERE ${asked.joined ? 'true' : 'listed'}) AS listed
       FROM (SELECT status, ${apart ? '' : 'flag,'} lapsed, has_account, listed FROM (${sql}) m OFFSET 0) m`,
      values,
    ),
    apart ? countFlagged(db, scope, filter, now) : 0,
  ]);
  return { ...others, members: { onTrack, idle, done }, followUpsDue: others.followUpsDue + flagged };
}

// As subqueries, these don't have PostgreSQL plan afresh at each call.
const cutoffDay = `(SELECT ($2::timestamptz AT TIME ZONE 'UTC')::date)`;
const theChurch = '(SELECT $1::uuid)';

// Tallies go by whole days, so the day on which the cutoff falls is counted from the enrollments themselves.
const churchCounts = (wanted: Condition) => `
  SELECT c.id AS course_id, t.* FROM courses c, LATERAL (
    SELECT sum(enrolled) AS enrolled, sum(enrolled) FILTER (WHERE active_on > ${cutoffDay}) AS active,
           sum(completed) AS completed
    FROM enrollment_tallies WHERE course_id = c.id) t
  WHERE c.church_id = ${theChurch} AND ${wanted('c.id')}
  UNION ALL
  SELECT course_id, 0, count(*), 0 FROM enrollments
  WHERE church_id = ${theChurch} AND ${wanted('course_id')} AND active_on = ${cutoffDay} AND last_activity_at > $2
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
     WHERE c.church_id = ${theChurch} AND ${wanted('c.id')} GROUP BY c.id HAVING c.visibility <> 'draft' OR sum(n.enrolled) > 0
     ORDER BY c.visibility = 'draft', c.published_at, c.title, c.id`,
    values,
  );
}

/**
 * How many current members learned in each run of seven days, oldest first. The last run ends with `until`,
 * and the first is cut short where it would begin before the day `since`.
 * A learner is counted on their first day in a run: the one whose gap reaches back beyond its start.
 */
export function selectWeeklyActivity(
  db: Database,
  scope: MemberScope,
  until: Date,
  weeks: number,
  since = '-infinity',
) {
  const { values, inScope } = scoped(scope, until.toISOString().slice(0, 10), weeks, since);
  const charted = 'church_id = $1 AND day BETWEEN greatest($2::date - 7 * $3::int + 1, $4::date) AND $2';
  const days = scope.groupIds
    ? `SELECT day, gap, 1 AS people FROM activity_days d WHERE ${charted} AND ${inScope('d.user_id')}`
    : `SELECT day, gap, people FROM activity_tallies WHERE ${charted} AND settled
       UNION ALL SELECT day, gap, people FROM activity_tallies WHERE ${charted} AND NOT settled`;
  const startOf = (weeksAgo: string) => `greatest($2::date - 7 * ${weeksAgo} - 6, $4::date)`;
  return db.rows<ActivityWeek>(
    `WITH counted AS MATERIALIZED (
       SELECT ago, sum(people)::int AS learners FROM (SELECT *, ($2::date - day) / 7 AS ago FROM (${days}) days) days
       WHERE day - gap < ${startOf('ago')} GROUP BY ago)
     SELECT ${startOf('ago')} AS "startsOn", coalesce(learners, 0) AS learners
     FROM generate_series(0, $3::int - 1) ago LEFT JOIN counted USING (ago) ORDER BY ago DESC`,
    values,
  );
}

/** The next lesson is found once for all who have done the same ones. */
export function selectLessonStops(db: Database, scope: MemberScope, courseId: string, now: Date) {
  const { values, inScope } = scoped(scope, idleCutoff(now), courseId);
  return db.rows<LessonStop>(
    `WITH stops AS MATERIALIZED (
       SELECT l.id, sum(active)::int AS active, sum(stalled)::int AS stalled FROM (
         SELECT (array_agg(e.id))[1] AS one_of_them, count(*) FILTER (WHERE e.last_activity_at > $2) AS active,
                count(*) FILTER (WHERE e.last_activity_at <= $2) AS stalled
         FROM enrollments e WHERE e.course_id = $3 AND e.church_id = $1 AND e.completed_at IS NULL AND ${inScope('e.user_id')}
         GROUP BY completed_digest) alike, current_lesson(one_of_them, $3) l GROUP BY 1)
     SELECT id, position, title, coalesce(active, 0) AS active, coalesce(stalled, 0) AS stalled,
            question_count AS "questionCount"
     FROM lessons LEFT JOIN stops USING (id) WHERE course_id = $3 ORDER BY position`,
    values,
  );
}

/** Whoever has enrolled has a status, so a whole church's count for a course for everyone needs no look at who they are. */
export async function countYetToStart(db: Database, scope: MemberScope, courseId: string) {
  const { values, inScope } = scoped(scope, courseId);
  const members = (condition: string) =>
    `(SELECT count(*) FROM memberships m WHERE m.church_id = $1 AND m.left_at IS NULL AND ${inScope('m.user_id')} AND ${condition})`;
  const yetToStart = `${HAS_STATUS} AND ${isMeantFor('$1', '$2')}
    AND m.user_id NOT IN (SELECT user_id FROM enrollments WHERE course_id = $2 AND church_id = $1)`;
  const enrolled = '(SELECT coalesce(sum(enrolled), 0) FROM enrollment_tallies WHERE course_id = $2)';
  const { count } = await db.one<{ count: number }>(
    `SELECT CASE WHEN ${scope.groupIds ? 'false' : isForEveryone('$1', '$2')} THEN ${members(HAS_STATUS)} - ${enrolled}
                 ELSE ${members(yetToStart)} END AS count`,
    values,
  );
  return count;
}
