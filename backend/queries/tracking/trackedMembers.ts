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

/** PostgreSQL expects few rows of an array, so it looks these people up one by one and doesn't read the whole church. */
const isAmong = (userId: string, people: string) => `${userId} IN (SELECT unnest(ARRAY(${people})))`;

/** Starts a statement about a scope's people. The church is `$1`, and `first` follows from `$2`. */
export function scoped({ churchId, groupIds }: MemberScope, ...first: unknown[]) {
  const values = [churchId, ...first];
  const bind: Bind = (value) => `$${values.push(value)}`;
  // As a subquery, the ids can't tempt PostgreSQL to plan afresh at each call, which takes longer than the call.
  const groups = groupIds && `(SELECT ${bind(groupIds)}::uuid[])::uuid[]`;
  const inScope: Condition = (userId) =>
    groups ? isAmong(userId, `SELECT user_id FROM group_members WHERE group_id = ANY(${groups})`) : 'true';
  return { values, bind, inScope };
}

/** For someone known to have joined the church `$1`. Those who have left are far fewer than those who haven't. */
export const hasNotLeft: Condition = (userId) =>
  `${userId} NOT IN (SELECT user_id FROM memberships WHERE church_id = $1 AND left_at IS NOT NULL)`;

/** Whether the membership `m` has one of the three statuses. */
export const HAS_STATUS = '(m.last_activity_at IS NOT NULL OR m.has_account)';

const JOINED = { true: 'm.has_account', false: 'NOT m.has_account', any: 'true' };

export const isForEveryone = (church: string, course: string) =>
  `(SELECT ${course}::uuid = ANY(published_courses(${church}, 'infinity', for_everyone => true)))`;

/** Whether the member `m` is meant to take a course. */
export const isMeantFor = (church: string, course: string) =>
  `(${isForEveryone(church, course)} OR m.user_id IN (SELECT people_chosen_for(${church}, ${course})))`;

/** Where a course's unfinished learners stand. The next lesson is found once for all who have done the same ones. */
export const stopsIn = (church: string, course: string, cutoff: string, inScope: Condition) => `
  SELECT alike.*, l.id AS lesson_id FROM (
    SELECT (array_agg(e.id))[1] AS one_of_them, array_agg(e.user_id) AS user_ids,
           count(*) FILTER (WHERE e.last_activity_at > ${cutoff}) AS active,
           count(*) FILTER (WHERE e.last_activity_at <= ${cutoff}) AS stalled
    FROM enrollments e
    WHERE e.course_id = ${course} AND e.church_id = ${church} AND e.completed_at IS NULL AND ${inScope('e.user_id')}
    GROUP BY completed_digest) alike, current_lesson(one_of_them, ${course}) l`;

export function named(query: string) {
  return String.raw`m.folded_name LIKE ALL(ARRAY(
    SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%' FROM string_to_table(fold_name(${query}), ' ') word))`;
}

/**
 * The members whom a leader sees under a filter, for use as a subquery. Its rows are those of `member_statuses`.
 * The enclosing statement may `bind` more values, and read `fromAsk`, the question with which such a row `m` is waiting.
 * `isFlagged` is a further condition, which leaves only the few who may be due for more than having gone quiet.
 */
export function trackedMembers(scope: MemberScope, filter: MemberFilter, now: Date) {
  const { values, bind, inScope } = scoped(scope);
  const [church, cutoff] = ['$1', bind(idleCutoff(now))];

  const chosenCourse = filter.courseId && bind(filter.courseId);

  function inCourse(course: string) {
    if (filter.stage === 'not-started')
      return `m.completed_digest IS NULL AND m.has_status AND ${isMeantFor(church, course)}`;
    return allOf([
      'm.completed_digest IS NOT NULL',
      filter.stage === 'active' && `m.last_activity_at > ${cutoff}`,
      filter.stage === 'completed' && 'm.completed_at IS NOT NULL',
      filter.lessonId &&
        isAmong(
          'm.user_id',
          `SELECT unnest(user_ids) FROM (${stopsIn(church, course, cutoff, inScope)}) stops WHERE lesson_id = ${bind(filter.lessonId)}`,
        ),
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
    // All who have a place in a course have a status, and so are listed.
    filter.joined ? JOINED[filter.joined] : !chosenCourse && 'm.listed',
    filter.role && `m.has_account AND m.role = ${bind(filter.role)}`,
    filter.userIds && `m.user_id = ANY(${bind(filter.userIds.split(','))})`,
    filter.query && named(bind(filter.query)),
    chosenCourse && inCourse(chosenCourse),
  ]);
  const [moment, viewer] = [bind(now), bind(scope.viewerId)];
  const viewpoint = [church, cutoff, moment, viewer].join();
  const statuses = chosenCourse
    ? `course_statuses(${viewpoint}, ${chosenCourse})`
    : `member_statuses(${viewpoint})`;
  const fromAsk = (value: string) =>
    `CASE WHEN m.due = 'asked' THEN (SELECT ${value} FROM waiting_ask(${church}, ${viewer}, m.user_id)) END`;
  const isFlagged = isAmong('m.user_id', `SELECT * FROM flagged_members(${church}, ${moment}, ${viewer})`);
  return {
    sql: `SELECT * FROM ${statuses} m WHERE ${conditions}`,
    values,
    bind,
    fromAsk,
    statuses,
    isFlagged,
  };
}
