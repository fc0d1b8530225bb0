import type { ChurchReport, PeriodCounts } from '@pathlamp/domain/reports';
import type { Database } from '../../platform/database';
import { type MemberScope, scoped } from '../tracking/memberScope';

export interface Period {
  from?: Date;
  to?: Date;
}

export const inPeriod = (moment: string) =>
  `${moment} BETWEEN coalesce($2::timestamptz, '-infinity') AND coalesce($3::timestamptz, 'infinity')`;

export function selectScopeNames(db: Database, { churchId, groupIds }: MemberScope) {
  return db.one<Pick<ChurchReport, 'churchName' | 'groupNames'>>(
    `SELECT name AS "churchName", ARRAY(SELECT name FROM groups WHERE id = ANY($2) ORDER BY name) AS "groupNames"
     FROM churches WHERE id = $1`,
    [churchId, groupIds],
  );
}

export function selectPeopleInPeriod(db: Database, scope: MemberScope, { from, to }: Period) {
  const { values, inScope } = scoped(scope, from, to);
  return db.one<ChurchReport['people']>(
    `SELECT count(*) FILTER (WHERE started) AS started, count(*) FILTER (WHERE finished) AS finished,
            (SELECT count(*) FROM memberships m
             WHERE church_id = $1 AND left_at IS NULL AND ${inScope('m.user_id')} AND user_id IN (
               SELECT member_id FROM follow_ups WHERE church_id = $1 AND ${inPeriod('created_at')})) AS "followedUp"
     FROM (SELECT bool_or(${inPeriod('started_at')}) AS started, bool_or(${inPeriod('completed_at')}) AS finished
           FROM enrollments e WHERE church_id = $1 AND ${inScope('e.user_id')} GROUP BY user_id) learners`,
    values,
  );
}

export async function selectCoursesInPeriod(db: Database, scope: MemberScope, { from, to }: Period) {
  const { values, inScope } = scoped(scope, from, to);
  const rows = await db.rows<PeriodCounts & { id: string }>(
    `SELECT course_id AS id, count(*) FILTER (WHERE ${inPeriod('started_at')}) AS started,
            count(*) FILTER (WHERE ${inPeriod('completed_at')}) AS finished
     FROM enrollments e WHERE church_id = $1 AND ${inScope('e.user_id')} GROUP BY course_id`,
    values,
  );
  return new Map(rows.map(({ id, ...counts }) => [id, counts]));
}
