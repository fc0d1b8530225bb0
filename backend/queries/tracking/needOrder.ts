import type { Member } from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { expectedCount, isCommon, type Listing, withSizes } from './listing';
import { memberColumns } from './members';
import { microsOf } from './sortedMembers';
import { ofLearners, type TrackedFilter, trackedMembers, withDue } from './trackedMembers';

type NeedKey = [tier: number, waitingSinceMicros: number, userId: string];

/** The last `need_tier` of those who are waiting for a follow-up. */
const NOT_CONTACTED_TIER = 1;

/** If one in twenty is waiting, they fill the first page of a list this long. */
const LONG_LIST = 600;

/** Whether those who are waiting may fill a page. Nobody else's status is then needed. */
async function mayAllBeWaiting(db: Database, listing: Listing) {
  if (listing.filter.status === 'done' && !listing.filter.courseId) return false;
  const sized = await withSizes(db, listing);
  return isCommon(sized) && expectedCount(sized) >= LONG_LIST;
}

/** Those who most need a call come first. Ranking them works out all that a list shows, so they come whole. */
export async function selectMembersByNeed(db: Database, listing: Listing, after?: NeedKey) {
  if ((!after || after[0] <= NOT_CONTACTED_TIER) && (await mayAllBeWaiting(db, listing))) {
    const waiting = await followTurns(db, listing, after);
    if (waiting.length === listing.limit) return waiting;
  }
  return rankByNeed(db, listing, after);
}

/** How many of those who have gone quiet are tried for a page. */
function lapsedTried({ status, stage, courseId }: TrackedFilter) {
  if (status === 'on-track' || stage === 'active') return 0;
  return courseId ? 200 : 40;
}

type Tracked = ReturnType<typeof trackedMembers>;

function cursorAt({ bind }: Tracked, key: NeedKey) {
  const [tier, micros, userId] = key.map(bind);
  return `${tier}::integer, timestamptz 'epoch' + ${micros} * interval '1 microsecond', ${userId}::uuid`;
}

const ranked = ({ sql, fromAsk }: Tracked, condition = 'true') => `
  SELECT *, need_tier(first_reason(flag, lapsed, status), status) AS tier,
         coalesce(${fromAsk('asked_at')}, greatest(quiet_since, followed_up_at)) AS waiting_since
  FROM (${sql} AND ${condition} OFFSET 0) m`;

function selectPage(db: Database, tracked: Tracked, page: string) {
  return db.rows<Member & { key: NeedKey }>(
    `SELECT ${memberColumns(tracked)}, json_build_array(m.tier, ${microsOf('m.waiting_since')}, m.user_id) AS key
     FROM (${withDue(page)}) m ORDER BY m.tier, m.waiting_since, m.user_id`,
    tracked.values,
  );
}

/** Tests the turns one by one until the page is full. An ORDER BY would have the second kind found even when it isn't needed. */
function followTurns(db: Database, { scope, filter, now, limit }: Listing, after?: NeedKey) {
  // Whoever has a true turn is due, and has had their status in the church worked out. Neither need be asked twice.
  const churchStatus = ofLearners(filter) ? undefined : filter.status;
  const rest = { ...filter, followUp: undefined, status: churchStatus ? undefined : filter.status };
  const tracked = trackedMembers(scope, rest, now, {
    among: 'few',
    isFlagged: `turn.tier < ${NOT_CONTACTED_TIER}`,
  });
  const cursor = after ? `, ${cursorAt(tracked, after)}` : '';
  return selectPage(
    db,
    tracked,
    `SELECT m.* FROM (SELECT * FROM flagged_turns($1, $3, $4${cursor})
                      UNION ALL SELECT * FROM lapsed_turns($1, $2, ${tracked.bind(lapsedTried(filter))}${cursor})) turn,
       LATERAL (${ranked(tracked, 'm.user_id = turn.member')} OFFSET 0) m
     WHERE (m.tier, m.waiting_since) = (turn.tier, turn.waiting_since)
       ${churchStatus ? `AND m.status = ${tracked.bind(churchStatus)}` : ''} LIMIT ${limit}`,
  );
}

function rankByNeed(db: Database, { scope, filter, now, limit }: Listing, after?: NeedKey) {
  const tracked = trackedMembers(scope, filter, now);
  const isNext = after ? `(tier, waiting_since, user_id) > (${cursorAt(tracked, after)})` : 'true';
  const order = 'tier, waiting_since, user_id';
  return selectPage(
    db,
    tracked,
    `SELECT * FROM (${ranked(tracked)}) m WHERE ${isNext} ORDER BY ${order} LIMIT ${limit}`,
  );
}
