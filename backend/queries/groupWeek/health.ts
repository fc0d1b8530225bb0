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
       SELECT id, name, folded_name FROM groups
       WHERE church_id = $1 AND ${scope.groupIds ? `id = ANY(${bind(scope.groupIds)})` : 'true'})
     SELECT g.id AS "groupId", g.name, people.*, met.*,
            (SELECT held_on FROM held_meetings WHERE group_id = g.id ORDER BY held_on DESC LIMIT 1) AS "lastMetOn"
     FROM shown g, LATERAL (
       SELECT count(*) AS members, count(missing_since) AS missing,
              count(*) FILTER (WHERE gm.user_id IN (SELECT user_id FROM (${sql}) m)) AS idle
       FROM group_members gm WHERE gm.group_id = g.id) people, LATERAL (
       SELECT count(nullif(present, 0)) AS meetings, coalesce(sum(present), 0)::int AS attendances
       FROM (SELECT CASE count(*) WHEN 1 THEN (SELECT count(*) FROM attendance WHERE meeting_id = (array_agg(m.id))[1])
                    ELSE (SELECT count(DISTINCT user_id) FROM attendance WHERE meeting_id = ANY(array_agg(m.id))) END AS present
             FROM meetings m WHERE group_id = g.id AND held_on BETWEEN ${bind(first)} AND ${bind(last)}
             GROUP BY held_on OFFSET 0) days) met
     ORDER BY g.folded_name, g.id`,
    values,
  );
}
