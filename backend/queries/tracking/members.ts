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
import { type MemberScope, trackedMembers } from './trackedMembers';

const memberColumns = (ask: string) => `
  m.user_id AS "userId", ${memberName} AS "displayName", m.role, m.status, m.last_activity_at AS "lastActivityAt",
  m.joined_at AS "joinedAt", m.followed_up_at AS "followedUpAt", m.check_again_on AS "checkAgainOn", m.due,
  m.has_account AS joined, ${ask} AS ask, CASE WHEN m.due IS NOT NULL THEN ${callAbout('m.user_id')} END AS call`;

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
  const { sql, values, bind, ask } = trackedMembers(scope, filter, now);
  const [beyond, way] = descending ? ['<', 'DESC'] : ['>', 'ASC'];
  const order = `ORDER BY m.folded_name COLLATE "C" ${way}, m.user_id ${way}`;
  return db.rows<Member & { key: NameKey }>(
    `SELECT ${memberColumns(ask)}, json_build_array(m.folded_name, m.user_id) AS key
     FROM (SELECT * FROM (${sql}) m
           ${after ? `WHERE (folded_name COLLATE "C", user_id) ${beyond} (${after.map(bind).join()})` : ''}
           ${order} LIMIT ${limit}) m
     JOIN users u ON u.id = m.user_id ${order}`,
    values,
  );
}

// `extract` works in decimals, which is several times slower.
const microsOf = (moment: string) => `coalesce((date_part('epoch', ${moment}) * 1e6)::bigint, 0)`;

const RANKS = {
  status: `CASE status WHEN 'on-track' THEN 2 WHEN 'idle' THEN 1 WHEN 'done' THEN 3 ELSE 4 END::bigint`,
  activity: microsOf('last_activity_at'),
  followUp: microsOf('followed_up_at'),
};

type ColumnKey = [rank: number, ...NameKey];

/** Those who are level stay in order of name, whichever way the column runs. */
export function selectMembersByColumn(
  db: Database,
  { scope, filter, now, limit, descending }: Listing,
  column: keyof typeof RANKS,
  after?: ColumnKey,
) {
  const { sql, values, bind, ask } = trackedMembers(scope, filter, now);
  const key = 'm.rank, m.folded_name COLLATE "C", m.user_id';
  return db.rows<Member & { key: ColumnKey }>(
    `SELECT ${memberColumns(ask)}, json_build_array(${key}) AS key
     FROM (SELECT * FROM (SELECT *, ${descending ? '-' : ''}${RANKS[column]} AS rank FROM (${sql}) m) m
           ${after ? `WHERE (${key}) > (${after.map(bind).join()})` : ''}
           ORDER BY ${key} LIMIT ${limit}) m
     JOIN users u ON u.id = m.user_id ORDER BY ${key}`,
    values,
  );
}

type NeedKey = [tier: number, waitingSinceMicros: number, userId: string];

/** Those who most need a call come first. */
export function selectMembersByNeed(db: Database, { scope, filter, now, limit }: Listing, after?: NeedKey) {
  const { sql, values, bind, ask } = trackedMembers(scope, filter, now);
  const [tier, micros, userId] = after?.map(bind) ?? [];
  // OFFSET 0 has each status worked out once, however often the ranking reads it.
  const ranked = `
    SELECT *,
      CASE WHEN due IS NULL THEN CASE status WHEN 'on-track' THEN 3 WHEN 'idle' THEN 2 ELSE 4 END
           ELSE CASE due WHEN 'not-contacted' THEN 1 WHEN 'check-again' THEN -1 WHEN 'asked' THEN -2 ELSE 0 END END AS tier,
      coalesce((${ask} ->> 'askedAt')::timestamptz, greatest(quiet_since, followed_up_at)) AS waiting_since
    FROM (${sql} OFFSET 0) m`;
  return db.rows<Member & { key: NeedKey }>(
    `SELECT ${memberColumns(ask)},
            json_build_array(m.tier, (extract(epoch FROM m.waiting_since) * 1e6)::bigint, m.user_id) AS key
     FROM (SELECT * FROM (${ranked}) m
           ${after ? `WHERE (tier, waiting_since, user_id) > (${tier}, timestamptz 'epoch' + ${micros} * interval '1 microsecond', ${userId})` : ''}
           ORDER BY tier, waiting_since, user_id LIMIT ${limit}) m
     JOIN users u ON u.id = m.user_id ORDER BY m.tier, m.waiting_since, m.user_id`,
    values,
  );
}

export function selectMember(db: Database, scope: MemberScope, userId: string, now: Date) {
  const { sql, values, bind, ask } = trackedMembers(scope, { joined: 'any' }, now);
  return db.maybe<Omit<MemberDetail, 'courses' | 'followUps'>>(
    `SELECT ${memberColumns(ask)},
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
