import type { GroupHealth } from '@pathlamp/domain/groupWeek';
import type { Database } from '../../platform/database';
import { type MemberScope, trackedMembers } from '../tracking/trackedMembers';

/** Both belong to it, and a missing one leaves it open. */
export interface Days {
  first?: string;
  last?: string;
}

export function selectGroupHealth(
  db: Database,
  scope: MemberScope,
  { first = '-infinity', last = 'infinity' }: Days,
  now: Date,
) {
  const { sql, values, bind } = trackedMembers(scope, { status: 'idle' }, now);
  return db.rows<GroupHealth>(
    `WITH shown AS MATERIALIZED (
       SELECT id, name FROM groups WHERE church_id = $1 AND ${scope.groupIds ? `id = ANY(${bind(scope.groupIds)})` : 'true'}
     ), people AS MATERIALIZED (
       SELECT g.id, g.name, count(gm.user_id) AS members, count(gm.missing_since) AS missing,
              count(*) FILTER (WHERE gm.user_id IN (SELECT user_id FROM (${sql}) m)) AS idle
       FROM shown g LEFT JOIN group_members gm ON gm.group_id = g.id GROUP BY g.id, g.name)
     SELECT g.id AS "groupId", g.name, g.members, g.idle, g.missing, met.*,
            (SELECT held_on FROM held_meetings WHERE group_id = g.id ORDER BY held_on DESC LIMIT 1) AS "lastMetOn"
     FROM people g, LATERAL (
       SELECT count(DISTINCT held_on) AS meetings, count(*) AS attendances
       FROM (SELECT DISTINCT held_on, user_id FROM attended
             WHERE group_id = g.id AND held_on BETWEEN ${bind(first)} AND ${bind(last)}) came) met
     ORDER BY fold_name(g.name), g.id`,
    values,
  );
}
