import { idleCutoff, type MemberFilter } from '@pathlamp/domain/tracking';

/** A whole church when `groupIds` is null, else those groups' members. An `Oversight` is one. */
export interface MemberScope {
  churchId: string;
  groupIds: string[] | null;
}

/** Adds a value to a statement and gives its placeholder. */
export type Bind = (value: unknown) => string;

/** Starts a statement about a scope's people. The church is `$1`, and `first` follows from `$2`. */
export function scoped({ churchId, groupIds }: MemberScope, ...first: unknown[]) {
  const values = [churchId, ...first];
  const bind: Bind = (value) => `$${values.push(value)}`;
  const groups = groupIds && bind(groupIds);
  const inScope = (userId: string) =>
    groups ? `${userId} IN (SELECT user_id FROM group_members WHERE group_id = ANY(${groups}))` : 'true';
  return { values, bind, inScope };
}

/** The status of one course, from the enrollment `e`, whose row is missing if they never started. */
export function courseStatus(assignedAt: string, cutoff: string) {
  return `CASE WHEN e.completed_at IS NOT NULL THEN 'done'
               WHEN coalesce(e.last_activity_at, ${assignedAt}) <= ${cutoff} THEN 'idle' ELSE 'on-track' END`;
}

/** The id of the first lesson that the enrollment `e` has not completed. */
export const currentLesson = `(
  SELECT l.id FROM lessons l
  WHERE l.course_id = e.course_id AND l.id <> ALL(ARRAY(
    SELECT lesson_id FROM lesson_progress WHERE enrollment_id = e.id AND completed_at IS NOT NULL))
  ORDER BY l.position LIMIT 1)`;

// Asking `assignments` about each member would cost more than all the rest. So the courses meant for
// everyone are listed once, and it is asked only about people in a group with courses of its own.
const isDone = `
  m.open_courses = 0 AND m.completed_courses > 0
  AND (m.joined_at > $2 OR m.completed_course_ids @> ARRAY(
    SELECT course_id FROM course_audiences WHERE church_id = $1 AND group_id IS NULL AND since <= $2))
  AND NOT (
    m.user_id IN (SELECT user_id FROM group_members WHERE group_id = ANY(ARRAY(
      SELECT group_id FROM course_audiences WHERE church_id = $1 AND group_id IS NOT NULL AND since <= $2)))
    AND EXISTS (SELECT FROM assignments a WHERE a.church_id = $1 AND a.user_id = m.user_id
                AND a.assigned_at <= $2 AND a.course_id <> ALL(m.completed_course_ids)))`;

const quietSince = 'coalesce(m.last_activity_at, m.joined_at)';

const due = `
  CASE WHEN m.check_again_at <= $3 THEN 'check-again'
       WHEN s.status = 'idle' AND coalesce(m.followed_up_at < ${quietSince}, true) THEN 'not-contacted' END`;

function inCourse(course: string, { stage, lessonId }: MemberFilter, bind: Bind) {
  const learners = `SELECT e.user_id FROM enrollments e WHERE e.course_id = ${course} AND e.church_id = $1`;
  if (stage === 'not-started') {
    return `m.user_id IN (SELECT user_id FROM assignments WHERE church_id = $1 AND course_id = ${course}
                          EXCEPT ${learners})`;
  }
  const narrowed = [
    learners,
    stage === 'active' && 'e.last_activity_at > $2',
    stage === 'completed' && 'e.completed_at IS NOT NULL',
    lessonId && `e.completed_at IS NULL AND ${currentLesson} = ${bind(lessonId)}`,
  ];
  return `m.user_id IN (${narrowed.filter(Boolean).join(' AND ')})`;
}

export function named(query: string) {
  return String.raw`m.folded_name LIKE ALL(ARRAY(
    SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%' FROM string_to_table(fold_name(${query}), ' ') word))`;
}

/**
 * The one definition of whom a leader sees and how each of them stands, for use as a subquery.
 * Its rows are those of `memberships`, with `status`, `due` and `quiet_since`.
 * The enclosing statement may use `$1` (the church), `$2` (the idle cutoff) and `$3` (now), and `bind` more.
 */
export function trackedMembers(scope: MemberScope, filter: MemberFilter, now: Date) {
  const { values, bind, inScope } = scoped(scope, idleCutoff(now), now);
  const conditions = [
    'm.church_id = $1 AND m.left_at IS NULL',
    inScope('m.user_id'),
    filter.status && `s.status = ${bind(filter.status)}`,
    filter.followUp && `${due} IS NOT NULL`,
    filter.role && `m.role = ${bind(filter.role)}`,
    filter.query && named(bind(filter.query)),
    filter.courseId && inCourse(bind(filter.courseId), filter, bind),
  ];
  // OFFSET 0 has the status worked out once a row, however often it is used.
  const sql = `
    SELECT m.*, s.status, ${due} AS due, ${quietSince} AS quiet_since
    FROM memberships m, LATERAL (
      SELECT CASE WHEN ${isDone} THEN 'done' WHEN ${quietSince} <= $2 THEN 'idle' ELSE 'on-track' END AS status
      OFFSET 0) s
    WHERE ${conditions.filter(Boolean).join(' AND ')}`;
  return { sql, values, bind };
}
