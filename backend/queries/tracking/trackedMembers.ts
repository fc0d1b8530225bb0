import { idleCutoff, type MemberFilter, type PersonStatus } from '@pathlamp/domain/tracking';
import { message } from '@pathlamp/locales/message';
import { invalid } from '../../refusal';
import {
  finisherStatuses,
  learnersOf,
  learnerStatuses,
  membersLearning,
  ownIn,
  unstartedStatuses,
} from './courseStatuses';
import { allOf, type Bind, CUTOFF_DAY, isAmong, type MemberScope, named, scoped } from './memberScope';

/** A leader's filter, or a part of the list that it gives. */
export type TrackedFilter = Omit<MemberFilter, 'status'> & {
  status?: PersonStatus;
  followedUp?: boolean;
  everActive?: boolean;
};

/** The `flag` of someone whose question is waiting. */
const ASKED = 1;

/** Whether a list is of people who have enrolled in a course. */
export const ofLearners = ({ courseId, stage }: Pick<MemberFilter, 'courseId' | 'stage'>) =>
  Boolean(courseId) && stage !== 'not-started';

/** Whether a list has a good part of the church to go through. */
export const isLong = (scope: MemberScope, filter: TrackedFilter) =>
  !scope.groupIds && !filter.query && !filter.lessonId && !filter.userIds;

/** Whether a filter goes by nothing else. Its church and group are in the scope already. */
export const goesOnlyBy = (filter: MemberFilter, ...names: (keyof MemberFilter)[]) =>
  Object.entries<unknown>(filter).every(
    ([name, value]) => !value || ['churchId', 'groupId', ...names].includes(name),
  );

/** Someone who is on track can be due only by a flag. */
const mustBeFlagged = ({ followUp, status, courseId }: TrackedFilter) =>
  followUp === 'due' && !courseId && status === 'on-track';

/** Those who pass these are few, and an index finds them, so it is quick to rank them all. */
export const isRare = (filter: TrackedFilter) =>
  Boolean(filter.role) ||
  filter.joined === 'false' ||
  filter.followUp === 'mine' ||
  filter.status === 'not-joined' ||
  filter.everActive === false ||
  mustBeFlagged(filter);

const JOINED = { true: 'm.has_account', false: 'NOT m.has_account', any: 'true' };

const DUE = 'due_of(m.flag, m.lapsed, m.status)';

/** Adds `due` to a query's rows of `member_statuses`. OFFSET 0 has each status worked out once, however often it is read. */
export const withDue = (members: string) => `SELECT *, ${DUE} AS due FROM (${members} OFFSET 0) m`;

export interface Viewpoint {
  scope: MemberScope;
  now: Date;
  /** With a course, statuses are those in it, of its learners or of those who are yet to start it. */
  filter?: TrackedFilter;
}

/** For a statement that follows an index, of the church's members or of a course's learners, and stops early. */
interface Walk {
  of: 'members' | 'learners';
  /** May put those rows in order or cut them short, before the others are joined to them. */
  through?: (rows: string, bind: Bind) => string;
}

/** How a statement reads people. It changes only the speed. */
interface Reading {
  /** The `flagged` are those who may be due for more than having gone quiet. */
  among?: 'many' | 'few' | 'flagged';
  /** Among a few, a condition that holds only for someone in `flagged_members`. */
  isFlagged?: string;
  walk?: Walk;
  /** For a course's learners, when neither the filter nor the statement asks for more than `learnersOf` has. */
  enrollmentsOnly?: boolean;
}

/** Whether a list of a course's learners can be found in their memberships alone. */
const ofFinishers = (filter: TrackedFilter, { walk, enrollmentsOnly }: Reading) =>
  ofLearners(filter) &&
  (filter.stage === 'completed' || filter.status === 'done') &&
  !filter.lessonId &&
  walk?.of !== 'learners' &&
  !enrollmentsOnly;

/** Whether a course's list starts from a few members, and looks up their enrollments. */
function isOneByOne({ scope, filter = {} }: Viewpoint, { among, walk }: Reading) {
  if (walk) return walk.of === 'members';
  return among === 'few' || Boolean(scope.groupIds ?? filter.query ?? filter.userIds) || isRare(filter);
}

/** Starts a statement about a church's `statuses`, with the SQL that looks up more about such a row `m`. */
export function seenFrom({ scope, now, filter = {} }: Viewpoint, reading: Reading = {}) {
  const { among = 'many', isFlagged, walk, enrollmentsOnly } = reading;
  const start = scoped(scope, idleCutoff(now), ...(enrollmentsOnly ? [] : [now, scope.viewerId]));
  const course = filter.courseId && start.bind(filter.courseId);
  const walked = (side: Walk['of'], rows: string) =>
    (walk?.of === side && walk.through?.(rows, start.bind)) || rows;
  const kind = isFlagged ? `CASE WHEN ${isFlagged} THEN 'flagged' ELSE '${among}' END` : `'${among}'`;
  const inChurch = walked('members', `member_statuses($1, $2, $3, $4, ${kind})`);

  function inCourse(course: string) {
    if (enrollmentsOnly) return learnersOf(course);
    const oneByOne = isOneByOne({ scope, now, filter }, reading);
    if (!ofLearners(filter)) return unstartedStatuses(inChurch, course, oneByOne);
    if (ofFinishers(filter, reading)) return finisherStatuses(inChurch, course);
    if (oneByOne) return membersLearning(inChurch, course);
    return learnerStatuses(inChurch, walked('learners', learnersOf(course)));
  }

  return {
    ...start,
    course,
    statuses: course ? inCourse(course) : inChurch,
    /** Reads the question with which they are waiting. */
    fromAsk: (value: string) =>
      `CASE WHEN m.flag = ${ASKED} THEN (SELECT ${value} FROM waiting_ask($1, $4, m.user_id)) END`,
    /** For the rows that are shown, so that ranking the others needs no enrollment. */
    lastActivity:
      course && ofFinishers(filter, reading)
        ? `(SELECT last_activity_at FROM ${ownIn(course)})`
        : 'm.last_activity_at',
  };
}

/** Days that learners or members with this filter must have been last active on. */
export function daysOf({ status, stage }: TrackedFilter) {
  if (status === 'idle') return `active_on <= ${CUTOFF_DAY}`;
  return status === 'on-track' || stage === 'active' ? `active_on >= ${CUTOFF_DAY}` : 'true';
}

/** Conditions that add nothing to a filter, but that an index or a cheap test can answer. */
function shortcutsFor(filter: TrackedFilter, reading: Reading) {
  const { among, walk } = reading;
  return [
    filter.status === 'not-joined' && 'NOT m.has_account',
    filter.followedUp && 'm.indexed_follow_up IS NOT NULL',
    filter.role && filter.role !== 'disciple' && `m.role <> 'disciple'`,
    filter.status === 'done' && !filter.courseId && !walk && 'm.may_be_done',
    ofLearners(filter) && !ofFinishers(filter, reading) && !walk && daysOf(filter),
    (among === 'flagged' || mustBeFlagged(filter)) &&
      isAmong('m.user_id', 'SELECT member FROM flagged_members($1, $3, $4)'),
  ];
}

/** The members whom a leader sees under a filter, for use as a subquery. Its rows are those of `member_statuses`. */
export function trackedMembers(scope: MemberScope, filter: TrackedFilter, now: Date, reading: Reading = {}) {
  const seen = seenFrom({ scope, now, filter }, reading);
  const { bind, inScope, course, statuses } = seen;
  const finishers = ofFinishers(filter, reading);
  const [church, cutoff] = ['$1', '$2'];

  // A few groups' people are looked at one by one. In a whole church, all who have done the same lessons go together.
  const isAt = (lesson: string) =>
    scope.groupIds
      ? `(SELECT id FROM current_lesson(m.enrollment_id, ${course})) = ${lesson}`
      : `m.completed_digest IN (SELECT * FROM digests_at(${church}, ${course}, ${lesson}))`;

  if ((filter.stage || filter.lessonId) && !course) throw invalid(message('tracking.errors.whichCourse'));
  const hasStatus = filter.status && `m.status = ${bind(filter.status)}`;
  const conditions = allOf([
    inScope('m.user_id'),
    ...shortcutsFor(filter, reading),
    // Told only `=`, PostgreSQL expects one in 200 to pass, and so won't follow an index.
    hasStatus && (reading.walk ? `coalesce(${hasStatus}, false)` : hasStatus),
    filter.followedUp !== undefined &&
      `(m.followed_up_at IS NOT NULL) = (SELECT ${bind(filter.followedUp)}::boolean)`,
    filter.everActive !== undefined && `m.active_on IS ${filter.everActive ? 'NOT' : ''} NULL`,
    filter.followUp && `${DUE} IS NOT NULL`,
    filter.followUp === 'mine' &&
      `m.user_id IN (SELECT user_id FROM open_calls WHERE church_id = ${church} AND leader_id = ${bind(scope.viewerId)})`,
    // All who have a place in a course have a status, and so are listed.
    filter.joined ? JOINED[filter.joined] : !course && 'm.listed',
    filter.role && `m.has_account AND m.role = (SELECT ${bind(filter.role)}::church_role)`,
    filter.userIds && `m.user_id = ANY(${bind(filter.userIds.split(','))})`,
    filter.query && named(bind(filter.query)),
    filter.stage === 'active' && `m.last_activity_at > ${cutoff}`,
    filter.stage === 'completed' && !finishers && 'm.completed_at IS NOT NULL',
    filter.lessonId && ofLearners(filter) && `m.completed_at IS NULL AND ${isAt(bind(filter.lessonId))}`,
  ]);
  return { ...seen, sql: `SELECT * FROM ${statuses} m WHERE ${conditions}` };
}
