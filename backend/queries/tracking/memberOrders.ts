import type { MemberFilter } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { type Bind, hasManyLearners, isCommon, type MemberScope, trackedMembers } from './trackedMembers';

export interface Listing {
  scope: MemberScope;
  filter: MemberFilter;
  now: Date;
  limit: number;
  descending?: boolean;
}

type NameKey = [foldedName: string, userId: string];

export function sortByName(
  db: Database,
  { scope, filter, now, limit, descending }: Listing,
  after?: NameKey,
) {
  const { sql, values, bind } = trackedMembers(scope, filter, now);
  const [beyond, way] = descending ? ['<', 'DESC'] : ['>', 'ASC'];
  return db.rows<{ userId: string; key: NameKey }>(
    `SELECT user_id AS "userId", json_build_array(name, user_id) AS key FROM (
       SELECT folded_name COLLATE "C" AS name, user_id FROM (${sql}) m
       ${after ? `WHERE (folded_name COLLATE "C", user_id) ${beyond} (${after.map(bind).join()})` : ''}
       ORDER BY name ${way}, user_id ${way} LIMIT ${limit}) page
     ORDER BY name ${way}, user_id ${way}`,
    values,
  );
}

type Column = 'status' | 'activity' | 'followUp';

// `extract` works in decimals, which is several times slower.
const microsOf = (moment: string) => `(date_part('epoch', ${moment}) * 1e6)::bigint`;

/** `least` is the rank that many share at the start of a rising column. */
const COLUMNS: Record<Column, { value: string; rank: string; least?: number }> = {
  status: {
    value: 'status',
    rank: `CASE value WHEN 'idle' THEN 1 WHEN 'on-track' THEN 2 WHEN 'done' THEN 3 ELSE 4 END::bigint`,
    least: 1,
  },
  activity: { value: `coalesce(last_activity_at, 'epoch')`, rank: microsOf('value') },
  followUp: { value: `coalesce(followed_up_at, 'epoch')`, rank: microsOf('value'), least: 0 },
};

type ColumnKey = [rank: number, ...NameKey];

/** How many names are tried for a page of people who are level. */
const NAMES_TRIED = 500;

/** Those who are level stay in order of name, whichever way the column runs. */
export async function sortByColumn(
  db: Database,
  { scope, filter, now, limit, descending }: Listing,
  column: Column,
  after?: ColumnKey,
) {
  const { value, rank, least } = COLUMNS[column];
  const walksIndex = isCommon(scope, filter) && !filter.status && !filter.stage && !filter.followUp;
  const byDay = walksIndex && column === 'activity' && !filter.courseId;
  const signedRank = `${descending ? '-' : ''}${rank}`;
  const key = `${signedRank}, name, id`;

  function select(order: string, source: (members: string, bind: Bind) => string) {
    const { sql, values, bind } = trackedMembers(scope, filter, now);
    const members = `SELECT ${value} AS value, ${byDay ? 'active_on,' : ''} folded_name COLLATE "C" AS name, user_id AS id FROM (${sql}) m`;
    return db.rows<{ userId: string; key: ColumnKey }>(
      `SELECT id AS "userId", json_build_array(${key}) AS key
       FROM (SELECT * FROM ${source(`(${members}) m`, bind)} ORDER BY ${order} LIMIT ${limit}) page ORDER BY ${order}`,
      values,
    );
  }

  // Nobody comes before those who are level with the page's start, so a full page of them is the page.
  const startRank = after?.[0] ?? (descending ? undefined : least);
  if (walksIndex && least !== undefined && startRank !== undefined) {
    const page = await select(
      'name, id',
      (members, bind) => `(
        SELECT * FROM ${members} ${after ? `WHERE (name, id) > (${after.slice(1).map(bind).join()})` : ''}
        ORDER BY name, id LIMIT ${NAMES_TRIED}) next
        WHERE ${signedRank} = ${bind(startRank)} AND ${hasManyLearners(filter, bind)}`,
    );
    if (page.length === limit) return page;
  }
  const way = descending ? 'DESC NULLS LAST' : 'NULLS FIRST';
  // Going by the day first changes no order, and lets an index give it.
  return select(
    `${byDay ? `active_on ${way}, ` : ''}value ${way}, name, id`,
    (members, bind) => `${members} ${after ? `WHERE (${key}) > (${after.map(bind).join()})` : ''}`,
  );
}
