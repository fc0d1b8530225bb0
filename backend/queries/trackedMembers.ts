import { idleCutoff, type MemberFilter, type MemberStatus } from '@pathlamp/domain/tracking';
import { invalid } from '../refusal';
import { currentLesson } from './courseProgress';

/** A whole church when `groupIds` is null, else those groups' members. An `Oversight` is one. */
export interface MemberScope {
  churchId: string;
  groupIds: string[] | null;
}

/** Adds a value to a statement and gives its placeholder. */
export type Bind = (value: unknown) => string;

/** Gives the SQL that tests a column. */
export type Condition = (column: string) => string;

/** Starts a statement about a scope's people. The church is `$1`, and `first` follows from `$2`. */
export function scoped({ churchId, groupIds }: MemberScope, ...first: unknown[]) {
  const values = [churchId, ...first];
  const bind: Bind = (value) => `$${values.push(value)}`;
  const groups = groupIds && bind(groupIds);
  const inScope: Condition = (userId) =>
    groups ? `${userId} IN (SELECT user_id FROM group_members WHERE group_id = ANY(${groups}))` : 'true';
  return { values, bind, inScope };
}

// Asking `assignments` member by member would cost more than all the rest. This gives the same answer
// from the church's `course_audiences`, with the cheapest tests first.
const isDone = `
  CASE WHEN m.open_courses > 0 OR m.completed_courses = 0 THEN false
       WHEN m.joined_at > $2 THEN true
       WHEN m.completed_courses < (SELECT cardinality(courses_for_everyone($1, $2))) THEN false
       WHEN NOT m.completed_course_ids @> (SELECT courses_for_everyone($1, $2)) THEN false
       WHEN m.user_id NOT IN (SELECT people_with_group_courses($1, $2)) THEN true
       ELSE NOT EXISTS (
         SELECT FROM group_members gm, LATERAL (SELECT * FROM course_audiences WHERE group_id = gm.group_id OFFSET 0) a
         WHERE gm.user_id = m.user_id AND a.church_id = $1 AND greatest(a.since, gm.joined_at) <= $2
           AND a.course_id <> ALL(m.completed_course_ids)) END`;

const quietSince = 'coalesce(m.last_activity_at, m.joined_at)';

const HAS_STATUS: Record<MemberStatus, string> = {
  done: isDone,
  idle: `${quietSince} <= $2 AND NOT (${isDone})`,
  'on-track': `${quietSince} > $2 AND NOT (${isDone})`,
};

const anyStatus = `CASE WHEN ${isDone} THEN 'done' WHEN ${quietSince} <= $2 THEN 'idle' ELSE 'on-track' END`;

const dueWhen = (idle: string) => `
  CASE WHEN m.check_again_at <= $3 THEN 'check-again'
       WHEN (m.followed_up_at IS NULL OR m.followed_up_at < ${quietSince}) AND ${idle} THEN 'not-contacted' END`;

const learnersOf = (course: string) =>
  `SELECT e.user_id FROM enrollments e WHERE e.course_id = ${course} AND e.church_id = $1`;

/** The `user_id` of each member of the church `$1` who is meant to take a course and hasn't begun. */
export const yetToStart = (course: string, inScope: Condition) => `
  SELECT user_id FROM assignments a WHERE church_id = $1 AND course_id = ${course} AND ${inScope('a.user_id')}
  EXCEPT ${learnersOf(course)}`;

function inCourse(course: string, { stage, lessonId }: MemberFilter, bind: Bind, inScope: Condition) {
  if (stage === 'not-started') return `m.user_id IN (${yetToStart(course, inScope)})`;
  const narrowed = [
    learnersOf(course),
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
  if ((filter.stage || filter.lessonId) && !filter.courseId)
    throw invalid('Say which course with “courseId”.');
  const { values, bind, inScope } = scoped(scope, idleCutoff(now), now);
  // Under a status filter, no row's status needs working out a second time.
  const status = filter.status ? `${bind(filter.status)}::text` : anyStatus;
  const due = dueWhen(filter.status ? `${status} = 'idle'` : HAS_STATUS.idle);
  const conditions = [
    'm.church_id = $1 AND m.left_at IS NULL',
    inScope('m.user_id'),
    filter.status && HAS_STATUS[filter.status],
    filter.followUp && `${due} IS NOT NULL`,
    filter.role && `m.role = ${bind(filter.role)}`,
    filter.query && named(bind(filter.query)),
    filter.courseId && inCourse(bind(filter.courseId), filter, bind, inScope),
  ];
  const sql = `
    SELECT m.*, ${status} AS status, ${due} AS due, ${quietSince} AS quiet_since
    FROM memberships m WHERE ${conditions.filter(Boolean).join(' AND ')}`;
  return { sql, values, bind };
}
