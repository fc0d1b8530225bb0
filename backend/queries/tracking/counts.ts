import { type ActivityWeek, type CourseCounts, idleCutoff, type LessonStop } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { type Condition, CUTOFF_DAY, type MemberScope, scoped, THE_CHURCH } from './memberScope';

// Tallies go by whole days, so the day on which the cutoff falls is counted from the enrollments themselves.
const churchCounts = (wanted: Condition) => `
  SELECT c.id AS course_id, enrolled, completed, coalesce(active, 0) + (
           SELECT count(*) FROM enrollments
           WHERE course_id = c.id AND church_id = c.church_id AND active_on = ${CUTOFF_DAY} AND last_activity_at > $2) AS active
  FROM courses c, LATERAL (
    SELECT sum(enrolled) AS enrolled, sum(enrolled) FILTER (WHERE active_on > ${CUTOFF_DAY}) AS active,
           sum(completed) AS completed
    FROM enrollment_tallies WHERE course_id = c.id) t
  WHERE c.church_id = ${THE_CHURCH} AND ${wanted('c.id')}`;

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
            coalesce(n.enrolled, 0)::int AS enrolled, coalesce(n.active, 0)::int AS active,
            coalesce(n.completed, 0)::int AS completed
     FROM courses c LEFT JOIN counts n ON n.course_id = c.id
     WHERE c.church_id = ${THE_CHURCH} AND ${wanted('c.id')} AND (c.visibility <> 'draft' OR n.enrolled > 0)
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
