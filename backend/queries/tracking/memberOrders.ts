import type { Member, MemberFilter } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { memberColumns } from './members';
import {
  type Among,
  type Bind,
  isLong,
  isWholeChurch,
  type MemberScope,
  trackedMembers,
  withDue,
} from './trackedMembers';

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
  if (!day && level !== undefined && isWholeChurch(scope, filter)) {
    const page = await select(
      'name, id',
      (members, bind) => `(
        SELECT * FROM ${members} ${after ? `WHERE (name, id) > (${lastName.map(bind).join()})` : ''}
        ORDER BY name, id LIMIT ${NAMES_TRIED}) next WHERE ${signedRank} = ${bind(level)}`,
    );
    if (page.length === limit) return page;
  }
  const way = descending ? 'DESC NULLS LAST' : 'NULLS FIRST';
  return select(
    `${day ? `day ${way}, ` : ''}value ${way}, name, id`,
    (members, bind) => `${members} ${after ? `WHERE (${key}) > (${after.map(bind).join()})` : ''}`,
  );
}

type NeedKey = [tier: number, waitingSinceMicros: number, userId: string];

/** The last tier of those who are waiting for a follow-up. */
const NOT_CONTACTED_TIER = 1;

/** Whether a good share of those who are waiting will pass the filter. */
const suitsWaiting = ({ scope, filter }: Listing) =>
  isLong(scope, filter) && filter.status !== 'done' && !filter.role && filter.followUp !== 'mine';

/** Those who most need a call come first. Ranking them works out all that a list shows, so they come whole. */
export async function selectMembersByNeed(db: Database, listing: Listing, after?: NeedKey) {
  // In a church of some size those who are waiting fill the first pages, and then nobody else's status is needed.
  if ((!after || after[0] <= NOT_CONTACTED_TIER) && suitsWaiting(listing)) {
    const waiting = await rankByNeed(db, listing, after, 'few');
    if (waiting.length === listing.limit) return waiting;
  }
  return rankByNeed(db, listing, after, 'many');
}

function rankByNeed(
  db: Database,
  { scope, filter, now, limit }: Listing,
  after: NeedKey | undefined,
  among: Among,
) {
  const { sql, values, bind, fromAsk } = trackedMembers(scope, filter, now, among);
  const [tier, micros, userId] = after?.map(bind) ?? [];
  const start =
    after && `${tier}::integer, timestamptz 'epoch' + ${micros} * interval '1 microsecond', ${userId}::uuid`;
  const ranked = (members: string) => `
    SELECT *, need_tier(first_reason(flag, lapsed, status), status) AS tier,
           coalesce(${fromAsk('asked_at')}, greatest(quiet_since, followed_up_at)) AS waiting_since
    FROM (${members} OFFSET 0) m`;
  const page =
    among === 'few'
      ? `SELECT m.* FROM places_in_need($1, ${filter.status === 'on-track' ? 'NULL' : '$2'}, $3, $4${start ? `, ${start}` : ''}) WITH ORDINALITY place,
           LATERAL (${ranked(`${sql} AND m.user_id = place.member`)} OFFSET 0) m
         WHERE (m.tier, m.waiting_since) = (place.tier, place.waiting_since) ORDER BY ordinality`
      : `SELECT * FROM (${ranked(sql)}) m ${start ? `WHERE (tier, waiting_since, user_id) > (${start})` : ''}
         ORDER BY tier, waiting_since, user_id`;
  return db.rows<Member & { key: NeedKey }>(
    `SELECT ${memberColumns(fromAsk)},
            json_build_array(m.tier, (extract(epoch FROM m.waiting_since) * 1e6)::bigint, m.user_id) AS key
     FROM (${withDue(`${page} LIMIT ${limit}`)}) m ORDER BY m.tier, m.waiting_since, m.user_id`,
    values,
  );
}
