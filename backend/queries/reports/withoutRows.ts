import type { PeopleWithoutRows } from '@pathlamp/domain/reports';
import type { MemberFilter } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { nameOf } from '../churches/people';
import { hasStatusIn } from '../tracking/courseStatuses';
import type { MemberScope } from '../tracking/memberScope';
import { trackedMembers } from '../tracking/trackedMembers';

const MOST_NAMED = 20;

/** Those whom a filter covers and members.csv has no row for, by reason. */
export function selectWithoutRows(db: Database, scope: MemberScope, filter: MemberFilter, now: Date) {
  const { sql, values, bind } = trackedMembers(scope, { ...filter, joined: filter.joined ?? 'any' }, now);
  return db.rows<PeopleWithoutRows>(
    `SELECT reason, cardinality(ids) AS count, ARRAY(SELECT ${nameOf('person')} FROM unnest(ids[:${bind(MOST_NAMED)}]) person) AS names
     FROM (SELECT CASE WHEN ${hasStatusIn(filter)} THEN 'no-course' ELSE 'not-joined' END AS reason,
                  array_agg(m.user_id ORDER BY m.folded_name COLLATE "C") AS ids
           FROM (${sql}) m, assigned_courses($1, m.user_id, m.joined_at) assigned
           WHERE CASE WHEN NOT ${hasStatusIn(filter)} THEN true
                      WHEN assigned.to_everyone = '{}' THEN assigned.to_member = '{}'
                       AND NOT EXISTS (SELECT FROM enrollments e WHERE e.church_id = $1 AND e.user_id = m.user_id) END
           GROUP BY 1) missing
     ORDER BY reason`,
    values,
  );
}
