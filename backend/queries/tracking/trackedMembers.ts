import { idleCutoff, type MemberFilter } from '@pathlamp/domain/tracking';
import { message } from '@pathlamp/locales/message';
import { invalid } from '../../refusal';

/** A whole church when `groupIds` is null, else those groups' members. An `Oversight` is one. */
export interface MemberScope {
  churchId: string;
  groupIds: string[] | null;
  /** Who is looking, and so is shown nothing of their own follow-ups. */
  viewerId?: string;
}

/** Adds a value to a statement and gives its placeholder. */
export type Bind = (value: unknown) => string;

/** Gives the SQL that tests a column. */
export type Condition = (column: string) => string;

export const allOf = (conditions: (string | false | undefined)[]) => conditions.filter(Boolean).join(' AND ');

/** Starts a statement about a scope's people. The church is `$1`, and `first` follows from `$2`. */
export function scoped({ churchId, groupIds }: MemberScope, ...first: unknown[]) {
  const values = [churchId, ...first];
  const bind: Bind = (value) => `$${values.push(value)}`;
  // As a subquery, the ids can't tempt PostgreSQL to plan afresh at each call, which takes longer than the call.
  const groups = groupIds && `(SELECT ${bind(groupIds)}::uuid[])::uuid[]`;
  const inScope: Condition = (userId) =>
    groups ? `${userId} IN (SELECT user_id FROM group_members WHERE group_id = ANY(${groups}))` : 'true';
  return { values, bind, inScope };
}

/** Whether the membership `m` has one of the three statuses. */
export const HAS_STATUS = '(m.has_account OR m.last_activity_at IS NOT NULL)';

export const LISTED_UNASKED = `(${HAS_STATUS} OR m.due IS NOT NULL)`;

const JOINED = { true: 'm.has_account', false: 'NOT m.has_account', any: 'true' };

const learnersOf = (church: string, course: string) =>
  `SELECT e.user_id FROM enrollments e WHERE e.course_id = ${course} AND e.church_id = ${church}`;

/** The `user_id` of each member who is meant to take a course and hasn't begun. */
export const yetToStart = (church: string, course: string, inScope: Condition) => `
  SELECT user_id FROM memberships m, assigned_courses(${church}, m.user_id, m.joined_at) assigned
  WHERE m.church_id = ${church} AND m.left_at IS NULL AND ${HAS_STATUS} AND ${inScope('m.user_id')}
    AND (${course} = ANY(assigned.to_everyone) OR ${course} = ANY(assigned.to_member))
    AND m.user_id NOT IN (${learnersOf(church, course)})`;

export function named(query: string) {
  return String.raw`m.folded_name LIKE ALL(ARRAY(
    SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%' FROM string_to_table(fold_name(${query}), ' ') word))`;
}

/**
 * The members whom a leader sees under a filter, for use as a subquery. Its rows are those of `member_statuses`.
 * The enclosing statement may `bind` more values.
 */
export function trackedMembers(scope: MemberScope, filter: MemberFilter, now: Date) {
  const { values, bind, inScope } = scoped(scope);
  const [church, cutoff] = ['$1', bind(idleCutoff(now))];

  function inCourse(course: string) {
    if (filter.stage === 'not-started') return yetToStart(church, course, inScope);
    return allOf([
      learnersOf(church, course),
      filter.stage === 'active' && `e.last_activity_at > ${cutoff}`,
      filter.stage === 'completed' && 'e.completed_at IS NOT NULL',
      filter.lessonId &&
        `e.completed_at IS NULL AND (SELECT id FROM current_lesson(e.id, e.course_id)) = ${bind(filter.lessonId)}`,
    ]);
  }

  if ((filter.stage || filter.lessonId) && !filter.courseId)
    throw invalid(message('tracking.errors.whichCourse'));
  const conditions = allOf([
    inScope('m.user_id'),
    filter.status && `m.status = ${bind(filter.status)}`,
    filter.followUp && 'm.due IS NOT NULL',
    filter.followUp === 'mine' &&
      `m.user_id IN (SELECT user_id FROM open_calls WHERE church_id = ${church} AND leader_id = ${bind(scope.viewerId)})`,
    filter.joined ? JOINED[filter.joined] : LISTED_UNASKED,
    filter.role && `m.has_account AND m.role = ${bind(filter.role)}`,
    filter.userIds && `m.user_id = ANY(${bind(filter.userIds.split(','))})`,
    filter.query && named(bind(filter.query)),
    filter.courseId && `m.user_id IN (${inCourse(bind(filter.courseId))})`,
  ]);
  const viewpoint = [bind(scope.viewerId), filter.courseId ? bind(filter.courseId) : 'NULL'].join();
  const sql = `SELECT * FROM member_statuses(${church}, ${cutoff}, ${bind(now)}, ${viewpoint}) m WHERE ${conditions}`;
  return { sql, values, bind };
}
