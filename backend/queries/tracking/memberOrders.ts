import type { Member, MemberFilter } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { memberColumns } from './members';
import { allOf, type Among, isLong, type MemberScope, trackedMembers, withDue } from './trackedMembers';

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

// `extract` works in decimals, which is several times slower.
const microsOf = (moment: string) => `(date_part('epoch', ${moment}) * 1e6)::bigint`;

const COLUMNS = {
  status: {
    value: `CASE status WHEN 'on-track' THEN 2 WHEN 'idle' THEN 1 WHEN 'done' THEN 3 ELSE 4 END`,
    rank: 'value::bigint',
  },
  activity: { value: `coalesce(last_activity_at, 'epoch')`, rank: microsOf('value') },
  followUp: { value: `coalesce(followed_up_at, 'epoch')`, rank: microsOf('value') },
};

type ColumnKey = [rank: number, ...NameKey];

/** Those who are level stay in order of name, whichever way the column runs. */
export function sortByColumn(
  db: Database,
  { scope, filter, now, limit, descending }: Listing,
  column: keyof typeof COLUMNS,
  after?: ColumnKey,
) {
  const { sql, values, bind } = trackedMembers(scope, filter, now);
  const { value, rank } = COLUMNS[column];
  const key = `${descending ? '-' : ''}${rank}, name, id`;
  const order = `ORDER BY value ${descending ? 'DESC' : 'ASC'}, name, id`;
  return db.rows<{ userId: string; key: ColumnKey }>(
    `SELECT id AS "userId", json_build_array(${key}) AS key FROM (
       SELECT * FROM (SELECT ${value} AS value, folded_name COLLATE "C" AS name, user_id AS id FROM (${sql}) m) m
       ${after ? `WHERE (${key}) > (${after.map(bind).join()})` : ''}
       ${order} LIMIT ${limit}) page ${order}`,
    values,
  );
}

type NeedKey = [tier: number, waitingSinceMicros: number, userId: string];

/** Only flagged members come before it. */
const NOT_CONTACTED_TIER = 1;

/** With fewer, a status or a course often leaves less than a page of them. */
const MANY_FLAGGED = 250;

/** In a large church the flagged fill the first pages, and then nobody else's status is needed. */
async function flaggedMayFillPage(db: Database, { scope, filter, now }: Listing) {
  if (!isLong(scope, filter)) return false;
  if (!filter.status && !filter.courseId) return true;
  const sql = `SELECT FROM flagged_members($1, $2, $3) OFFSET ${MANY_FLAGGED} LIMIT 1`;
  return (await db.run(sql, [scope.churchId, now, scope.viewerId])) > 0;
}

/** Those who most need a call come first. Ranking them works out all that a list shows, so they come whole. */
export async function selectMembersByNeed(db: Database, listing: Listing, after?: NeedKey) {
  if ((!after || after[0] < NOT_CONTACTED_TIER) && (await flaggedMayFillPage(db, listing))) {
    const flagged = await rankByNeed(db, listing, after, 'flagged');
    if (flagged.length === listing.limit) return flagged;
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
  const wanted = allOf([
    among === 'flagged' && `tier < ${NOT_CONTACTED_TIER}`,
    after &&
      `(tier, waiting_since, user_id) > (${tier}, timestamptz 'epoch' + ${micros} * interval '1 microsecond', ${userId})`,
  ]);
  const ranked = `
    SELECT *,
      CASE coalesce(due, status) WHEN 'on-track' THEN 3 WHEN 'not-contacted' THEN ${NOT_CONTACTED_TIER} WHEN 'idle' THEN 2
        WHEN 'done' THEN 4 WHEN 'not-joined' THEN 4 WHEN 'check-again' THEN -1 WHEN 'asked' THEN -2 ELSE 0 END AS tier,
      coalesce(${fromAsk('asked_at')}, greatest(quiet_since, followed_up_at)) AS waiting_since
    FROM (${withDue(sql)}) m`;
  return db.rows<Member & { key: NeedKey }>(
    `SELECT ${memberColumns(fromAsk)},
            json_build_array(m.tier, (extract(epoch FROM m.waiting_since) * 1e6)::bigint, m.user_id) AS key
     FROM (SELECT * FROM (${ranked}) m
           ${wanted && `WHERE ${wanted}`}
           ORDER BY tier, waiting_since, user_id LIMIT ${limit}) m
     ORDER BY m.tier, m.waiting_since, m.user_id`,
    values,
  );
}
