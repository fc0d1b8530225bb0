import type { Person } from '@pathlamp/domain/groups';
import type { Database } from '../../platform/database';
import { objectOf } from '../common/json';
import { allOf, type Bind, type MemberScope, named, scoped } from '../tracking/memberScope';
import { memberName } from './memberships';

export interface PeoplePage {
  query: string | undefined;
  after: [foldedName: string, userId: string] | undefined;
  /** Null for all of them. */
  limit: number | null;
}

/** A condition on the membership `m`, with the values that it has bound. */
export interface PeopleFilter {
  where: string;
  values: unknown[];
  bind: Bind;
}

/** The current members of a scope, less those whom `narrow` rules out. */
export function peopleOf(scope: MemberScope, narrow: (bind: Bind) => string): PeopleFilter {
  const { values, bind, inScope } = scoped(scope);
  const where = `m.church_id = $1 AND m.left_at IS NULL AND ${inScope('m.user_id')} AND ${narrow(bind)}`;
  return { where, values, bind };
}

export function nameOf(userId: string) {
  return `(SELECT ${memberName} FROM users u WHERE u.id = ${userId})`;
}

/** One page of people in order of name. `columns` say more about each `m.user_id`. */
export function selectPeople<Row extends Person>(
  db: Database,
  { where, values, bind }: PeopleFilter,
  { query, after, limit }: PeoplePage,
  columns: string[] = [],
) {
  const conditions = [
    where,
    query && named(bind(query)),
    after && `(m.folded_name, m.user_id) > (${after.map(bind).join()})`,
  ];
  const shown = ['m.user_id AS "userId"', `${nameOf('m.user_id')} AS "displayName"`, ...columns];
  return db.rows<{ person: Row; foldedName: string }>(
    `SELECT ${objectOf(shown.join())} AS person, m.folded_name AS "foldedName"
     FROM (SELECT m.user_id, m.folded_name FROM memberships m WHERE ${allOf(conditions)}
           ORDER BY m.folded_name, m.user_id LIMIT ${bind(limit)}) m
     ORDER BY m.folded_name, m.user_id`,
    values,
  );
}

/** Those of the people who aren't current members within the scope. */
export async function selectOutsiders(db: Database, scope: MemberScope, userIds: string[]) {
  const { where, values, bind } = peopleOf(scope, () => 'm.user_id = named.id');
  const rows = await db.rows<{ id: string }>(
    `SELECT id FROM unnest((SELECT ${bind(userIds)}::uuid[])) named (id) WHERE NOT EXISTS (SELECT FROM memberships m WHERE ${where})`,
    values,
  );
  return rows.map(({ id }) => id);
}
