import type { MemberCounts, MemberFilter, MemberTotals } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { HAS_STATUS, isForEveryone, isYetToStart } from './courseStatuses';
import { type MemberScope, scoped } from './memberScope';
import { goesOnlyBy, isLong, ofLearners, trackedMembers } from './trackedMembers';

const UNCONTACTED = 'first_reason(NULL, lapsed, status)';

/** Those who are waiting for no other reason than their flag. */
async function countFlagged(db: Database, scope: MemberScope, filter: MemberFilter, now: Date) {
  const { sql, values } = trackedMembers(scope, filter, now, { among: 'flagged' });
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
              count(*) FILTER (WHERE NOT has_account) AS "notJoined"
       FROM (SELECT status, ${apart ? '' : 'flag,'} lapsed, has_account FROM (${sql}) m OFFSET 0) m`,
      values,
    ),
    apart ? countFlagged(db, scope, filter, now) : 0,
  ]);
  return { ...others, members: { onTrack, idle, done }, followUpsDue: others.followUpsDue + flagged };
}

/** Whoever has enrolled has a status, so a whole church's count for a course for everyone needs no look at who they are. */
export async function countYetToStart(db: Database, scope: MemberScope, courseId: string) {
  const { values, inScope } = scoped(scope, courseId);
  const members = (condition: string) =>
    `(SELECT count(*) FROM memberships m WHERE m.church_id = $1 AND m.left_at IS NULL AND ${inScope('m.user_id')} AND ${condition})`;
  const enrolled = '(SELECT coalesce(sum(enrolled), 0) FROM enrollment_tallies WHERE course_id = $2)';
  const { count } = await db.one<{ count: number }>(
    `SELECT CASE WHEN ${scope.groupIds ? 'false' : isForEveryone('$2')} THEN ${members(HAS_STATUS)} - ${enrolled}
                 ELSE ${members(isYetToStart('$2', scope.groupIds !== null))} END AS count`,
    values,
  );
  return count;
}

/** How many the member list holds under a filter. It works out no more about them than the filter asks. */
export async function countListed(db: Database, scope: MemberScope, filter: MemberFilter, now: Date) {
  const { courseId, stage, followUp } = filter;
  if (followUp === 'due' && !courseId)
    return (await selectMemberCounts(db, scope, { ...filter, followUp: undefined }, now)).followUpsDue;
  if (courseId && stage === 'not-started' && goesOnlyBy(filter, 'courseId', 'stage'))
    return countYetToStart(db, scope, courseId);
  const enrollmentsOnly = ofLearners(filter) && goesOnlyBy(filter, 'courseId', 'stage', 'status', 'lessonId');
  const { sql, values } = trackedMembers(scope, filter, now, { enrollmentsOnly });
  return (await db.one<{ count: number }>(`SELECT count(*) FROM (${sql}) m`, values)).count;
}
