import type { MemberSorting, PersonStatus } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { type Listing, worthTrying } from './listing';
import { allOf, type Among, CUTOFF_DAY, trackedMembers } from './trackedMembers';

export type Column = Exclude<MemberSorting['order'], 'need' | undefined>;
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
const MICROS = `(date_part('epoch', value) * 1e6)::bigint`;

const COLUMNS: Record<Column, { value: string; rank: string }> = {
  name: { value: '0', rank: 'value::bigint' },
  status: {
    value: 'status',
    rank: `CASE value ${STATUSES.map((status, rank) => `WHEN '${status}' THEN ${rank}`).join(' ')} END::bigint`,
  },
  activity: { value: `coalesce(last_activity_at, 'epoch')`, rank: MICROS },
  followUp: { value: `coalesce(followed_up_at, 'epoch')`, rank: MICROS },
};

const NAME_AND_ID = 'folded_name COLLATE "C" AS name, user_id AS id';

/** Starts a statement that sorts rows of `value`, `name` and `id`. */
function sortingBy({ scope, filter, now, descending, column, after }: Sorting, among: Among) {
  const { sql, values, bind } = trackedMembers(scope, filter, now, among);
  const rank = `${descending ? '-' : ''}${COLUMNS[column].rank}`;
  const [beyond, way] = descending ? ['<', 'DESC'] : ['>', 'ASC'];
  const cursor = (key: unknown[]) => `(${key.map(bind).join()})`;
  return {
    sql,
    values,
    bind,
    columns: `${COLUMNS[column].value} AS value, ${NAME_AND_ID}`,
    sorted: `id AS "userId", json_build_array(${rank}, name, id) AS key`,
    ...(column === 'name'
      ? {
          order: `name ${way}, id ${way}`,
          isNext: after ? `(name, id) ${beyond} ${cursor(after.slice(1))}` : 'true',
        }
      : {
          order: `value ${way}, name, id`,
          isNext: after ? `(${rank}, name, id) > ${cursor(after)}` : 'true',
        }),
  };
}

export function rankEveryone(db: Database, sorting: Sorting) {
  const { sql, values, columns, sorted, order, isNext } = sortingBy(sorting, 'many');
  // OFFSET 0 keeps PostgreSQL from going through the whole church name by name.
  return db.rows<Sorted>(
    `SELECT ${sorted} FROM (
       SELECT * FROM (SELECT ${columns} FROM (${sql}) m OFFSET 0) m WHERE ${isNext} ORDER BY ${order} LIMIT ${sorting.limit}) page
     ORDER BY ${order}`,
    values,
  );
}

/**
 * Follows an index until the page is full: a church's by name, or a church's or a course's by last activity.
 * Going by the day first changes no order, and lets the index give it.
 */
export function followIndex(db: Database, { filter: { status, ...filter }, ...sorting }: Sorting) {
  const { sql, values, bind, columns, sorted, order, isNext } = sortingBy({ ...sorting, filter }, 'in-turn');
  const byDay = sorting.column === 'activity';
  const passes = allOf([
    // Told only `=`, PostgreSQL expects one in 200 to pass, and so reads everyone.
    status ? `coalesce(status = ${bind(status)}, false)` : 'true',
    byDay && status === 'idle' && `active_on <= ${CUTOFF_DAY}`,
    byDay && (status === 'on-track' || filter.stage === 'active') && `active_on >= ${CUTOFF_DAY}`,
  ]);
  const day = byDay ? `active_on ${sorting.descending ? 'DESC NULLS LAST' : 'NULLS FIRST'},` : '';
  return db.rows<Sorted>(
    `SELECT ${sorted} FROM (
       SELECT * FROM (SELECT ${columns}, active_on FROM (${sql}) m WHERE ${passes}) m
       WHERE ${isNext} ORDER BY ${day} ${order} LIMIT ${sorting.limit}) page
     ORDER BY ${order}`,
    values,
  );
}

/**
 * Tests the next people in turn until the page is full: by name or, among those who have been followed up, by that date.
 * It gives nothing if the page isn't full by the last who is worth trying.
 */
export async function tryInTurn(db: Database, sorting: Sorting) {
  const { sql, values, bind, sorted, order, isNext } = sortingBy(sorting, 'in-turn');
  const indexed =
    sorting.column === 'name'
      ? `SELECT 0 AS value, ${NAME_AND_ID} FROM memberships WHERE church_id = $1 AND left_at IS NULL`
      : `SELECT followed_up_at AS value, ${NAME_AND_ID} FROM memberships WHERE church_id = $1 AND followed_up_at IS NOT NULL`;
  const last = worthTrying(sorting.filter, bind);
  const page = await db.rows<Sorted & { isLast: boolean }>(
    `SELECT ${sorted}, "isLast" FROM (
       SELECT *, row_number() OVER (ORDER BY ${order} ROWS CURRENT ROW) = ${last} AS "isLast" FROM (${indexed}) m
       WHERE ${isNext} ORDER BY ${order} LIMIT ${last}) candidate
     WHERE "isLast" OR EXISTS (SELECT FROM (${sql}) m WHERE user_id = candidate.id OFFSET 0)
     ORDER BY ${order} LIMIT ${sorting.limit}`,
    values,
  );
  return page.at(-1)?.isLast ? undefined : page;
}
