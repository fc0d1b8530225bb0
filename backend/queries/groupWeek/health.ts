import type { GroupHealth } from '@pathlamp/domain/groupWeek';
import type { Database } from '../../platform/database';
import { isGroupOf } from '../groups/groups';
import { type MemberScope, scoped } from '../tracking/memberScope';
import { seenFrom } from '../tracking/trackedMembers';

/** Both belong to it, and a missing one leaves it open. */
export interface Days {
  first?: string;
  last?: string;
}

/** With `recent`, it begins so that the church's today is the last of that many days. */
type Period = Days & { recent?: number };

function countPeople(db: Database, scope: MemberScope, now: Date) {
  const { statuses, values, bind } = seenFrom({ scope: { ...scope, groupIds: null }, now });
  return db.rows<Pick<GroupHealth, 'groupId' | 'missing' | 'idle'>>(
    `SELECT group_id AS "groupId", count(missing_since) AS missing, count(*) FILTER (WHERE status = 'idle') AS idle
     FROM groups g JOIN group_members gm ON gm.group_id = g.id JOIN ${statuses} m ON m.user_id = gm.user_id
     WHERE ${isGroupOf(scope, bind)} GROUP BY 1`,
    values,
  );
}

function countMeetings(
  db: Database,
  scope: MemberScope,
  { first = '-infinity', last = 'infinity', recent }: Period,
  now: Date,
) {
  const { values, bind } = scoped({ churchId: scope.churchId, groupIds: null }, first, last, recent, now);
  const start = '(SELECT greatest($2::date, church_day($1, $5) + 1 - $4::integer))';
  return db.rows<Omit<GroupHealth, 'missing' | 'idle'>>(
    `SELECT g.id AS "groupId", g.name, g.member_count AS members, met.meetings, met.attendances,
            coalesce(CASE WHEN $3 = date 'infinity' THEN met.latest END,
              (SELECT held_on FROM held_meetings WHERE group_id = g.id ORDER BY held_on DESC LIMIT 1)) AS "lastMetOn"
     FROM groups g, LATERAL (
       SELECT count(*) AS meetings, coalesce(sum(present), 0)::int AS attendances, max(held_on) AS latest
       FROM (SELECT held_on,
                    CASE count(*) WHEN 1 THEN (SELECT count(*) FROM attendance WHERE meeting_id = (array_agg(m.id))[1])
                    ELSE (SELECT count(DISTINCT user_id) FROM attendance WHERE meeting_id = ANY(array_agg(m.id))) END AS present
             FROM meetings m WHERE group_id = g.id AND held_on BETWEEN ${start} AND $3 GROUP BY held_on OFFSET 0) days
       WHERE present > 0) met
     WHERE ${isGroupOf(scope, bind)} ORDER BY g.folded_name, g.id`,
    values,
  );
}

export async function selectGroupHealth(
  db: Database,
  scope: MemberScope,
  days: Period,
  now: Date,
): Promise<GroupHealth[]> {
  const [people, groups] = await Promise.all([
    countPeople(db, scope, now),
    countMeetings(db, scope, days, now),
  ]);
  const peopleIn = new Map(people.map((counts) => [counts.groupId, counts]));
  return groups.map((group) => {
    const { missing = 0, idle = 0 } = peopleIn.get(group.groupId) ?? {};
    return Object.assign(group, { missing, idle });
  });
}
