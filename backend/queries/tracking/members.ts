import {
  idleCutoff,
  type Member,
  type MemberCourse,
  type MemberDetail,
  type MemberFilter,
} from '@pathlamp/domain/tracking';
import type { Database } from '../../platform/database';
import { callAbout } from '../calls/calls';
import { type MemberKey, memberName } from '../churches/memberships';
import { allOf, type MemberScope, trackedMembers } from './trackedMembers';

const ASK = `json_build_object('courseTitle', course_title, 'lessonTitle', lesson_title, 'text', text, 'askedAt', iso(asked_at))`;

const memberColumns = (fromAsk: (value: string) => string) => `
  m.user_id AS "userId", ${memberName} AS "displayName", m.role, m.status, m.last_activity_at AS "lastActivityAt",
  m.joined_at AS "joinedAt", m.followed_up_at AS "followedUpAt", m.check_again_on AS "checkAgainOn", m.due,
  m.has_account AS joined, ${fromAsk(ASK)} AS ask, CASE WHEN m.due IS NOT NULL THEN ${callAbout('m.user_id')} END AS call`;

interface Listing {
  scope: MemberScope;
  filter: MemberFilter;
  now: Date;
  limit: number;
  descending?: boolean;
}

type NameKey = [foldedName: string, userId: string];

export function selectMembersByName(
  db: Database,
  { scope, filter, now, limit, descending }: Listing,
  after?: NameKey,
) {
  const { sql, values, bind, fromAsk } = trackedMembers(scope, filter, now);
  const [beyond, way] = descending ? ['<', 'DESC'] : ['>', 'ASC'];
  const order = `ORDER BY m.folded_name COLLATE "C" ${way}, m.user_id ${way}`;
  return db.rows<Member & { key: NameKey }>(
    `SELECT ${memberColumns(fromAsk)}, json_build_array(m.folded_name, m.user_id) AS key
     FROM (SELECT * FROM (${sql}) m
           ${after ? `WHERE (folded_name COLLATE "C", user_id) ${beyond} (${after.map(bind).join()})` : ''}
           ${order} LIMIT ${limit}) m
     JOIN users u ON u.id = m.user_id ${order}`,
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
export function selectMembersByColumn(
  db: Database,
  { scope, filter, now, limit, descending }: Listing,
  column: keyof typeof COLUMNS,
  after?: ColumnKey,
) {
  const { sql, values, bind, fromAsk, statuses } = trackedMembers(scope, filter, now);
  const { value, rank } = COLUMNS[column];
  const key = `${descending ? '-' : ''}${rank}, name, id`;
  const order = `ORDER BY value ${descending ? 'DESC' : 'ASC'}, name, id`;
  // Only what decides the order is sorted. The rest is worked out for the page.
  return db.rows<Member & { key: ColumnKey }>(
    `SELECT ${memberColumns(fromAsk)}, page.key
     FROM (SELECT *, json_build_array(${key}) AS key FROM (
             SELECT * FROM (SELECT ${value} AS value, folded_name COLLATE "C" AS name, user_id AS id FROM (${sql}) m) m
             ${after ? `WHERE (${key}) > (${after.map(bind).join()})` : ''}
             ${order} LIMIT ${limit}) page) page,
          LATERAL (SELECT * FROM ${statuses} m WHERE m.user_id = page.id OFFSET 0) m
     JOIN users u ON u.id = m.user_id ORDER BY value ${descending ? 'DESC' : 'ASC'}, name, page.id`,
    values,
  );
}

type NeedKey = [tier: number, waitingSinceMicros: number, userId: string];

/** Only flagged members come before it. */
const NOT_CONTACTED_TIER = 1;

/** Those who most need a call come first. */
export async function selectMembersByNeed(db: Database, listing: Listing, after?: NeedKey) {
  const { scope, filter, limit } = listing;
  const isLong = !scope.groupIds && !filter.query && !filter.lessonId && !filter.userIds;
  // In a large church the flagged fill the first pages, and then nobody else's status is needed.
  if (isLong && (!after || after[0] < NOT_CONTACTED_TIER)) {
    const flagged = await rankByNeed(db, listing, after, { flaggedOnly: true });
    if (flagged.length === limit) return flagged;
  }
  return rankByNeed(db, listing, after, { flaggedOnly: false });
}

function rankByNeed(
  db: Database,
  { scope, filter, now, limit }: Listing,
  after: NeedKey | undefined,
  { flaggedOnly }: { flaggedOnly: boolean },
) {
  const { sql, values, bind, fromAsk, isFlagged } = trackedMembers(scope, filter, now);
  const [tier, micros, userId] = after?.map(bind) ?? [];
  const wanted = allOf([
    flaggedOnly && `tier < ${NOT_CONTACTED_TIER}`,
    after &&
      `(tier, waiting_since, user_id) > (${tier}, timestamptz 'epoch' + ${micros} * interval '1 microsecond', ${userId})`,
  ]);
  // OFFSET 0 has each status worked out once, however often the ranking reads it.
  const ranked = `
    SELECT *,
      CASE WHEN due IS NULL THEN CASE status WHEN 'on-track' THEN 3 WHEN 'idle' THEN 2 ELSE 4 END
           ELSE CASE due WHEN 'not-contacted' THEN ${NOT_CONTACTED_TIER} WHEN 'check-again' THEN -1 WHEN 'asked' THEN -2 ELSE 0 END END AS tier,
      coalesce(${fromAsk('asked_at')}, greatest(quiet_since, followed_up_at)) AS waiting_since
    FROM (${allOf([sql, flaggedOnly && isFlagged])} OFFSET 0) m`;
  return db.rows<Member & { key: NeedKey }>(
    `SELECT ${memberColumns(fromAsk)},
            json_build_array(m.tier, (extract(epoch FROM m.waiting_since) * 1e6)::bigint, m.user_id) AS key
     FROM (SELECT * FROM (${ranked}) m
           ${wanted && `WHERE ${wanted}`}
           ORDER BY tier, waiting_since, user_id LIMIT ${limit}) m
     JOIN users u ON u.id = m.user_id ORDER BY m.tier, m.waiting_since, m.user_id`,
    values,
  );
}

export function selectMember(db: Database, scope: MemberScope, userId: string, now: Date) {
  const { sql, values, bind, fromAsk } = trackedMembers(scope, { joined: 'any' }, now);
  return db.maybe<Omit<MemberDetail, 'courses' | 'followUps'>>(
    `SELECT ${memberColumns(fromAsk)},
            (SELECT json_build_object('email', u.email, 'phone', phone) FROM memberships
             WHERE church_id = ${bind(scope.churchId)} AND user_id = u.id AND shares_contact
             UNION ALL SELECT json_build_object('email', email, 'phone', phone) FROM people WHERE user_id = u.id) AS contact
     FROM (${sql} AND m.user_id = ${bind(userId)} OFFSET 0) m JOIN users u ON u.id = m.user_id`,
    values,
  );
}

/** The church's courses that a member has started or is meant to: open ones, then unstarted, then finished. */
export function selectMemberCourses(db: Database, { churchId, userId }: MemberKey, now: Date) {
  return db.rows<MemberCourse>(
    `SELECT c.id AS "courseId", c.title,
            course_status(e.completed_at, coalesce(e.last_activity_at <= $3, c.id = ANY(assigned.long_ago))) AS status,
            coalesce(e.percent, 0) AS percent, e.last_activity_at AS "lastActivityAt", e.completed_at AS "completedAt",
            (SELECT json_build_object('position', position, 'title', title) FROM current_lesson(e.id, e.course_id)
             WHERE e.completed_at IS NULL) AS lesson,
            (SELECT json_build_object('serial', serial, 'issuedOn', issued_on, 'holderName', holder_name,
                                      'correctedOn', corrected_on) FROM certificates
             WHERE enrollment_id = e.id) AS certificate
     FROM courses c
     LEFT JOIN enrollments e ON e.course_id = c.id AND e.user_id = $2
     CROSS JOIN member_assignments($1, $2, $3) assigned
     WHERE c.church_id = $1 AND (e.id IS NOT NULL OR c.id = ANY(assigned.courses))
     ORDER BY e.completed_at DESC NULLS FIRST, e.last_activity_at DESC NULLS LAST, c.published_at, c.title, c.id`,
    [churchId, userId, idleCutoff(now)],
  );
}
