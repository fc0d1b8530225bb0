import type { MemberSorting, PersonStatus } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import type { Listing } from './listing';
import { allOf, type Bind } from './memberScope';
import { daysOf, ofLearners, trackedMembers } from './trackedMembers';

type Column = Exclude<MemberSorting['order'], 'need' | undefined>;
/** The rank is negative in a falling column. Those who are level stay in order of name, whichever way it runs. */
type Key = [rank: number, foldedName: string, userId: string];

export interface Sorting extends Listing {
  column: Column;
  after?: Key;
}

export interface Sorted {
  userId: string;
  key: Key;
}

/** In the order of the type `member_status`. Each one's rank is its index. */
export const STATUSES: PersonStatus[] = ['idle', 'on-track', 'done', 'not-joined'];

// `extract` works in decimals, which is several times slower.
export const microsOf = (moment: string) => `(date_part('epoch', ${moment}) * 1e6)::bigint`;

const COLUMNS: Record<Column, { value: string; rank: (value: string) => string }> = {
  name: { value: '0', rank: () => '0' },
  status: {
    value: 'status',
    rank: (value) =>
      `CASE ${value} ${STATUSES.map((status, rank) => `WHEN '${status}' THEN ${rank}`).join(' ')} END::bigint`,
  },
  activity: { value: `coalesce(last_activity_at, 'epoch')`, rank: microsOf },
  followUp: { value: `coalesce(followed_up_at, 'epoch')`, rank: microsOf },
};

/** The SQL of an order, for rows of `member_statuses`. `value` is what it goes by. */
function orderOf({ column, descending, after }: Sorting, value = COLUMNS[column].value) {
  const way = descending ? 'DESC' : 'ASC';
  const name = 'folded_name COLLATE "C"';
  const rank = `${descending ? '-' : ''}${COLUMNS[column].rank(value)}`;
  const byName = column === 'name';
  return {
    by: byName ? `${name} ${way}, user_id ${way}` : `${value} ${way}, ${name}, user_id`,
    rank,
    isNext(bind: Bind) {
      if (!after) return 'true';
      if (byName) return `(${name}, user_id) ${descending ? '<' : '>'} (${after.slice(1).map(bind).join()})`;
      return `(${rank}, ${name}, user_id) > (${after.map(bind).join()})`;
    },
  };
}

/** The rank is worked out only for the rows of the page. */
async function selectPage(
  db: Database,
  { rank, by }: ReturnType<typeof orderOf>,
  page: string,
  values: unknown[],
) {
  const rows = await db.rows<{ userId: string; rank: number; name: string }>(
    `SELECT user_id AS "userId", ${rank} AS rank, folded_name AS name FROM (${page}) page ORDER BY ${by}`,
    values,
  );
  return rows.map((row): Sorted => ({ userId: row.userId, key: [row.rank, row.name, row.userId] }));
}

export function rankEveryone(db: Database, sorting: Sorting) {
  const { sql, values, bind } = trackedMembers(sorting.scope, sorting.filter, sorting.now);
  const order = orderOf(sorting, 'value');
  // OFFSET 0 keeps PostgreSQL from going through the whole church name by name.
  const members = `SELECT ${COLUMNS[sorting.column].value} AS value, folded_name, user_id FROM (${sql}) m OFFSET 0`;
  const page = `SELECT * FROM (${members}) m WHERE ${order.isNext(bind)} ORDER BY ${order.by} LIMIT ${sorting.limit}`;
  return selectPage(db, order, page, values);
}

/** What an index gives each order by. Whoever is in such a walk has the date. */
const INDEXED = { name: '0', status: 'status', activity: 'last_activity_at', followUp: 'indexed_follow_up' };

/** The most people that are tried, where those who pass may turn out to be few. */
const TRIED = 2500;

/**
 * Follows an index until the page is full, by name or among those who have the column's date.
 * It gives nothing if it stopped at `TRIED` people, or may have.
 */
export async function followIndex(db: Database, sorting: Sorting) {
  const { scope, filter, now, column, descending, limit, sizes } = sorting;
  const byDay = column === 'activity';
  const value = INDEXED[column];
  const order = orderOf(sorting, value);
  // Going by the day first changes no order, and lets the index give it.
  const day = byDay ? `active_on ${descending ? 'DESC NULLS LAST' : 'NULLS FIRST'},` : '';
  // Each row of the church's index then costs a look at an enrollment. By day, a course has an index of its own.
  const isBounded = filter.courseId !== undefined && !byDay && (sizes?.members ?? 0) > TRIED;
  const firstTried = (members: string, bind: Bind) => `(
    SELECT * FROM ${members} WHERE ${allOf([column !== 'name' && `${value} IS NOT NULL`, order.isNext(bind)])}
    ORDER BY ${order.by} LIMIT (SELECT ${TRIED}))`;
  // A busy day's learners are sorted before their names are looked up, which only those on the page then need.
  const byMoment = (learners: string) => `(
    SELECT * FROM ${learners} e WHERE ${daysOf(filter)} ORDER BY ${day} ${value} ${descending ? 'DESC' : ''} OFFSET 0)`;
  const ofCourse = byDay && ofLearners(filter);
  const { sql, values, bind } = trackedMembers(scope, filter, now, {
    walk: ofCourse
      ? { of: 'learners', through: byMoment }
      : { of: 'members', through: isBounded ? firstTried : undefined },
  });
  const next = `${allOf([sql, !isBounded && order.isNext(bind), byDay && !ofCourse && daysOf(filter)])}
                ORDER BY ${day} ${order.by} LIMIT ${limit}`;
  const page = await selectPage(db, order, next, values);
  return isBounded && page.length < limit ? undefined : page;
}
