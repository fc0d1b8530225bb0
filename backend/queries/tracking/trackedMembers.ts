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

/** The `flag` of someone whose question is waiting. */
const ASKED = 1;

/** Whether a list has a good part of the church to go through. */
export const isLong = (scope: MemberScope, filter: MemberFilter) =>
  !scope.groupIds && !filter.query && !filter.lessonId && !filter.userIds;

/** Whether a good share of the church may pass a filter, so that its first page can be found without reading everyone. */
export const isCommon = (scope: MemberScope, filter: MemberFilter) =>
  isLong(scope, filter) &&
  !filter.role &&
  filter.status !== 'done' &&
  filter.stage !== 'completed' &&
  filter.followUp !== 'mine' &&
  filter.joined !== 'false';

/** The part of `isCommon` that only the database knows: a course's learners may be few. */
export const hasManyLearners = ({ courseId, stage }: MemberFilter, bind: Bind) =>
  courseId && stage !== 'not-started'
    ? `(SELECT learner_count >= 150 FROM courses WHERE id = ${bind(courseId)})`
    : 'true';

const JOINED = { true: 'm.has_account', false: 'NOT m.has_account', any: 'true' };

export const isForEveryone = (church: string, course: string) =>
  `(SELECT ${course}::uuid = ANY(published_courses(${church}, 'infinity', for_everyone => true)))`;

/** Whether the member `m` is meant to take a course. */
export const isMeantFor = (church: string, course: string) =>
  `(${isForEveryone(church, course)} OR m.user_id IN (SELECT people_chosen_for(${church}, ${course})))`;

/** Whether the name of `m` holds every word. One pattern is quicker to test than a list, so the longest goes first alone. */
export function named(query: string) {
  const patterns = String.raw`
    SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%' FROM string_to_table(fold_name(${query}), ' ') word`;
  return `m.folded_name LIKE (SELECT coalesce((${patterns} ORDER BY length(word) DESC LIMIT 1), '%'))
          AND m.folded_name LIKE ALL(ARRAY(${patterns}))`;
}

const DUE = 'due_of(m.flag, m.lapsed, m.status)';

/** Adds `due` to a query's rows of `member_statuses`. OFFSET 0 has each status worked out once, however often it is read. */
export const withDue = (members: string) => `SELECT *, ${DUE} AS due FROM (${members} OFFSET 0) m`;

export interface Viewpoint {
  scope: MemberScope;
  now: Date;
  /** Statuses are then those in this course. */
  courseId?: string;
}

/** Whom a statement reads. The `flagged` are those who may be due for more than having gone quiet. */
export type Among = 'many' | 'few' | 'flagged';

/** Starts a statement about a church's `statuses`. It may read `fromAsk`, the question with which such a row `m` is waiting. */
export function seenFrom({ scope, now, courseId }: Viewpoint, among: Among) {
  const start = scoped(scope, idleCutoff(now), now, scope.viewerId);
  const course = courseId && start.bind(courseId);
  return {
    ...start,
    course,
    statuses: `${course ? 'course' : 'member'}_statuses($1, $2, $3, $4, ${course ? `${course}, ` : ''}'${among}')`,
    fromAsk: (value: string) =>
      `CASE WHEN m.flag = ${ASKED} THEN (SELECT ${value} FROM waiting_ask($1, $4, m.user_id)) END`,
  };
}

/** The members whom a leader sees under a filter, for use as a subquery. Its rows are those of `member_statuses`. */
export function trackedMembers(scope: MemberScope, filter: MemberFilter, now: Date, among: Among = 'many') {
  const seen = seenFrom({ scope, now, courseId: filter.courseId }, among);
  const { values, bind, inScope, course: chosenCourse, fromAsk } = seen;
  const [church, cutoff] = ['$1', '$2'];

  // A few groups' people are looked at one by one. In a whole church, all who have done the same lessons go together.
  const isAt = (course: string, lesson: string) =>
    scope.groupIds
      ? `(SELECT id FROM current_lesson(m.enrollment_id, ${course})) = ${lesson}`
      : `m.completed_digest IN (SELECT * FROM digests_at(${church}, ${course}, ${lesson}))`;

  function inCourse(course: string) {
    if (filter.stage === 'not-started')
      return `m.completed_digest IS NULL AND m.has_status AND ${isMeantFor(church, course)}`;
    return allOf([
      'm.completed_digest IS NOT NULL',
      filter.stage === 'active' && `m.last_activity_at > ${cutoff}`,
      filter.stage === 'completed' && 'm.completed_at IS NOT NULL',
      filter.lessonId && `m.completed_at IS NULL AND ${isAt(course, bind(filter.lessonId))}`,
    ]);
  }

  if ((filter.stage || filter.lessonId) && !filter.courseId)
    throw invalid(message('tracking.errors.whichCourse'));
  const conditions = allOf([
    inScope('m.user_id'),
    filter.status && `m.status = ${bind(filter.status)}`,
    among === 'flagged' && isAmong('m.user_id', 'SELECT member FROM flagged_members($1, $3, $4)'),
    filter.followUp && `${DUE} IS NOT NULL`,
    filter.followUp === 'mine' &&
      `m.user_id IN (SELECT user_id FROM open_calls WHERE church_id = ${church} AND leader_id = ${bind(scope.viewerId)})`,
    // All who have a place in a course have a status, and so are listed.
    filter.joined ? JOINED[filter.joined] : !chosenCourse && 'm.listed',
    filter.role && `m.has_account AND m.role = ${bind(filter.role)}`,
    filter.userIds && `m.user_id = ANY(${bind(filter.userIds.split(','))})`,
    filter.query && named(bind(filter.query)),
    chosenCourse && inCourse(chosenCourse),
  ]);
  return { sql: `SELECT * FROM ${seen.statuses} m WHERE ${conditions}`, values, bind, fromAsk };
}
