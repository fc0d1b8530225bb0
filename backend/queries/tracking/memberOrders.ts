import type { MemberFilter } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { type Bind, isLong, type MemberScope, trackedMembers } from './trackedMembers';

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

/** `least` is the rank that many share at the start of a rising column. `day` lets an index give the order. */
const COLUMNS: Record<Column, { value: string; rank: string; least?: number; day?: string }> = {
  status: {
    value: 'status',
    rank: `CASE value WHEN 'idle' THEN 1 WHEN 'on-track' THEN 2 WHEN 'done' THEN 3 ELSE 4 END::bigint`,
    least: 1,
  },
  activity: { value: `coalesce(last_activity_at, 'epoch')`, rank: microsOf('value'), day: 'active_on' },
  followUp: { value: `coalesce(followed_up_at, 'epoch')`, rank: microsOf('value'), least: 0 },
};

type ColumnKey = [rank: number, ...NameKey];

/** How many names are tried for a page of people who are level. */
const NAMES_TRIED = 500;

/** Whether so many pass the filter that a walk along an index soon fills a page. */
const suitsWalking = (scope: MemberScope, filter: MemberFilter) =>
  isLong(scope, filter) &&
  !filter.status &&
  !filter.stage &&
  !filter.role &&
  !filter.followUp &&
  filter.joined !== 'false';

/** Those who are level stay in order of name, whichever way the column runs. */
export async function sortByColumn(
  db: Database,
  { scope, filter, now, limit, descending }: Listing,
  column: Column,
  after?: ColumnKey,
) {
  const { value, rank, least, day } = COLUMNS[column];
  const signedRank = `${descending ? '-' : ''}${rank}`;
  const key = `${signedRank}, name, id`;

  function select(order: string, source: (members: string, bind: Bind) => string) {
    const { sql, values, bind } = trackedMembers(scope, filter, now);
    const members = `SELECT ${value} AS value, ${day ? `${day} AS day,` : ''} folded_name COLLATE "C" AS name, user_id AS id FROM (${sql}) m`;
    return db.rows<{ userId: string; key: ColumnKey }>(
      `SELECT id AS "userId", json_build_array(${key}) AS key
       FROM (SELECT * FROM ${source(`(${members}) m`, bind)} ORDER BY ${order} LIMIT ${limit}) page ORDER BY ${order}`,
      values,
    );
  }

  const [level, ...lastName] = after ?? [descending ? undefined : least];
  const walks = suitsWalking(scope, filter);
  if (walks && !day && level !== undefined) {
    const page = await select(
      'name, id',
      (members, bind) => `(
        SELECT * FROM ${members} ${after ? `WHERE (name, id) > (${lastName.map(bind).join()})` : ''}
        ORDER BY name, id LIMIT ${NAMES_TRIED}) next WHERE ${signedRank} = ${bind(level)}`,
    );
    if (page.length === limit) return page;
  }
  const way = descending ? 'DESC' : 'ASC';
  // In a list for one course, either all have a day or none has.
  const nulls = filter.courseId ? '' : `NULLS ${descending ? 'LAST' : 'FIRST'}`;
  return select(
    `${walks && day ? `day ${way} ${nulls}, ` : ''}value ${way}, name, id`,
    (members, bind) => `${members} ${after ? `WHERE (${key}) > (${after.map(bind).join()})` : ''}`,
  );
}
