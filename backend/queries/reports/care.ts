import { CAME_BACK_DAYS, type CareCounts } from '@pathlamp/domain/reports';
import type { Database } from '../../platform/database';
import type { Days } from '../groupWeek/health';
import { hasNotLeft, type MemberScope, scoped } from '../tracking/memberScope';
import { inPeriod, type Period } from './reports';

const soonAfter = (moment: string) =>
  `${moment} > f.created_at AND ${moment} <= f.created_at + interval '${CAME_BACK_DAYS} days'`;

// Earlier activity is kept only by the day, so the day of the follow-up itself is judged by the moments that are known.
// The church's day is within one of UTC's, and is asked for only when there was activity near enough.
const cameBack = `
  ${soonAfter('m.last_activity_at')} OR ${soonAfter('m.returned_at')} OR EXISTS (
    SELECT FROM activity_days WHERE church_id = $1 AND user_id = m.user_id
      AND day BETWEEN f.created_at::date AND f.created_at::date + ${CAME_BACK_DAYS + 1}
      AND day - church_day($1, f.created_at) BETWEEN 1 AND ${CAME_BACK_DAYS})`;

function countCameBack(db: Database, scope: MemberScope, { from, to }: Period) {
  const { values, inScope } = scoped(scope, from, to);
  return db.one<Pick<CareCounts, 'cameBack'>>(
    `SELECT count(*) AS "cameBack" FROM memberships m
     WHERE m.church_id = $1 AND m.left_at IS NULL AND ${inScope('m.user_id')} AND EXISTS (
       SELECT FROM follow_ups f WHERE f.church_id = $1 AND f.member_id = m.user_id AND ${inPeriod('f.created_at')}
         AND f.created_at < m.last_activity_at AND (${cameBack}))`,
    values,
  );
}

function countAttended(db: Database, scope: MemberScope, { first = '-infinity', last = 'infinity' }: Days) {
  const { values, inScope } = scoped(scope, first, last);
  return db.one<Pick<CareCounts, 'attended'>>(
    `SELECT count(*) AS attended FROM (
       SELECT DISTINCT user_id FROM attended a WHERE church_id = $1 AND held_on BETWEEN $2 AND $3 AND ${inScope('a.user_id')} OFFSET 0) came
     WHERE ${hasNotLeft('came.user_id')}`,
    values,
  );
}

export async function selectCareInPeriod(
  db: Database,
  scope: MemberScope,
  period: Period & Days,
): Promise<CareCounts> {
  const [returned, met] = await Promise.all([
    countCameBack(db, scope, period),
    countAttended(db, scope, period),
  ]);
  return { ...returned, ...met };
}

/** How many people had each real-life step ticked. */
export function selectStepsInPeriod(db: Database, scope: MemberScope, { from, to }: Period) {
  const { values, inScope } = scoped(scope, from, to);
  return db.rows<{ id: string; title: string; people: number }>(
    `SELECT s.id, s.title, count(*) AS people
     FROM milestones s JOIN milestones_reached r ON r.milestone_id = s.id
     WHERE s.church_id = $1 AND ${inPeriod('r.marked_at')} AND ${inScope('r.user_id')} AND ${hasNotLeft('r.user_id')}
     GROUP BY s.id ORDER BY s.title`,
    values,
  );
}
