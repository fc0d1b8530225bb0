import { CAME_BACK_DAYS, type CareCounts } from '@pathlamp/domain/reports';
import type { Database } from '../../platform/database';
import type { Days } from '../groupWeek/health';
import { type MemberScope, scoped } from '../tracking/trackedMembers';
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

export function selectCareInPeriod(
  db: Database,
  scope: MemberScope,
  { from, to, first = '-infinity', last = 'infinity' }: Period & Days,
) {
  const { values, inScope } = scoped(scope, from, to, first, last);
  const current = `m.church_id = $1 AND m.left_at IS NULL AND ${inScope('m.user_id')}`;
  return db.one<CareCounts>(
    `SELECT (SELECT count(*) FROM memberships m WHERE ${current} AND EXISTS (
               SELECT FROM follow_ups f WHERE f.church_id = $1 AND f.member_id = m.user_id AND ${inPeriod('f.created_at')}
                 AND f.created_at < m.last_activity_at AND (${cameBack}))) AS "cameBack",
            (SELECT count(*) FROM memberships m WHERE ${current} AND m.user_id IN (
               SELECT user_id FROM attended WHERE church_id = $1 AND held_on BETWEEN $4 AND $5)) AS attended`,
    values,
  );
}

/** How many people had each real-life step ticked. */
export function selectStepsInPeriod(db: Database, scope: MemberScope, { from, to }: Period) {
  const { values, inScope } = scoped(scope, from, to);
  return db.rows<{ id: string; title: string; people: number }>(
    `SELECT s.id, s.title, count(*) AS people
     FROM milestones s JOIN milestones_reached r ON r.milestone_id = s.id
     JOIN memberships m ON m.church_id = $1 AND m.user_id = r.user_id AND m.left_at IS NULL
     WHERE s.church_id = $1 AND ${inPeriod('r.marked_at')} AND ${inScope('r.user_id')} GROUP BY s.id ORDER BY s.title`,
    values,
  );
}
