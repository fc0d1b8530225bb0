import type { Ask, MyLeaders } from '@pathlamp/domain/asks';
import type { Database } from '../../platform/database';
import type { MemberKey } from '../churches/memberships';
import { nameOf } from '../churches/people';

const LEADERS_NAMED = 12;

export const askColumns = `
  a.id, a.course_id AS "courseId", a.course_title AS "courseTitle", a.lesson_id AS "lessonId",
  a.lesson_title AS "lessonTitle", a.text, iso(a.asked_at) AS "askedAt", a.group_left_out AS "groupLeftOut",
  iso(a.closed_at) AS "closedAt", ${nameOf('a.closed_by')} AS "closedBy", a.reply`;

const otherLeaders = `
  memberships m WHERE m.church_id = $1 AND m.user_id <> $2 AND m.role <> 'disciple' AND m.left_at IS NULL`;

export function selectLeadersOf(db: Database, { churchId, userId }: MemberKey) {
  return db.one<MyLeaders>(
    `SELECT ARRAY(SELECT ${nameOf('m.user_id')} FROM ${otherLeaders}
                  ORDER BY m.role DESC, m.folded_name, m.user_id LIMIT $3) AS "churchLeaders",
            (SELECT count(*) FROM ${otherLeaders}) AS "churchLeaderCount",
            ARRAY(SELECT json_build_object('userId', leader, 'displayName', name, 'leadsChurch', has_leading_role($1, leader))
                  FROM group_leaders_of($1, $2) leader, LATERAL ${nameOf('leader')} named (name)
                  ORDER BY name, leader) AS "groupLeaders"`,
    [churchId, userId, LEADERS_NAMED],
  );
}

/** Takes the learner's turn to ask, and counts what they have asked. */
export async function lockAsksOf(db: Database, { churchId, userId }: MemberKey, lessonId: string) {
  await db.run(`SELECT take_lock('asks', $1)`, [userId]);
  return db.one<{ waiting: number; inLesson: number }>(
    `SELECT count(*) FILTER (WHERE closed_at IS NULL) AS waiting, count(*) FILTER (WHERE lesson_id = $3) AS "inLesson"
     FROM asks WHERE church_id = $1 AND user_id = $2`,
    [churchId, userId, lessonId],
  );
}

export function selectOwnAsk(db: Database, userId: string, askId: string) {
  return db.maybe<Ask>(`SELECT ${askColumns} FROM asks a WHERE a.id = $2 AND a.user_id = $1`, [
    userId,
    askId,
  ]);
}

interface NewAsk extends MemberKey, Pick<Ask, 'id' | 'courseId' | 'lessonId' | 'text' | 'groupLeftOut'> {
  readerIds: string[];
}

/** Gives nothing if the id is taken. */
export function insertAsk(db: Database, ask: NewAsk, now: Date) {
  return db.maybe<Ask>(
    `WITH a AS (
       INSERT INTO asks (id, church_id, user_id, course_id, lesson_id, course_title, lesson_title, text,
                         group_left_out, asked_at)
       SELECT $1, $2, $3, id, $5, title, (SELECT title FROM lessons WHERE id = $5), $6, $7, $8
       FROM courses WHERE id = $4 ON CONFLICT DO NOTHING RETURNING *),
     readers AS (INSERT INTO ask_readers (ask_id, leader_id) SELECT id, unnest($9::uuid[]) FROM a)
     SELECT ${askColumns} FROM a`,
    [
      ask.id,
      ask.churchId,
      ask.userId,
      ask.courseId,
      ask.lessonId,
      ask.text,
      ask.groupLeftOut,
      now,
      ask.readerIds,
    ],
  );
}

export async function selectOtherAdminIds(db: Database, { churchId, userId }: MemberKey) {
  const admins = await db.rows<{ id: string }>(
    `SELECT m.user_id AS id FROM ${otherLeaders} AND m.role = 'admin'`,
    [churchId, userId],
  );
  return admins.map(({ id }) => id);
}

type AskKey = [waiting: boolean, sequence: number];

export function selectMemberAsks(
  db: Database,
  reader: MemberKey,
  memberId: string,
  { after, limit }: { after?: AskKey; limit: number },
) {
  const order = 'a.closed_at IS NULL, a.sequence';
  return db.rows<Ask & { key: AskKey }>(
    `SELECT ${askColumns}, json_build_array(${order}) AS key FROM asks_put_to($1, $2) a
     WHERE a.user_id = $3 AND ($4::boolean IS NULL OR (${order}) < ($4, $5::bigint))
     ORDER BY (${order}) DESC LIMIT $6`,
    [reader.churchId, reader.userId, memberId, after?.[0], after?.[1], limit],
  );
}

export function selectAskPutTo(db: Database, { churchId, userId }: MemberKey, askId: string) {
  return db.maybe<Ask & { askerId: string }>(
    `SELECT ${askColumns}, a.user_id AS "askerId" FROM asks_put_to($1, $2) a WHERE a.id = $3`,
    [churchId, userId, askId],
  );
}

/** A reply can follow "dealt with", and nothing can follow a reply. Says whether anything changed. */
export async function saveReply(
  db: Database,
  leader: MemberKey,
  askId: string,
  reply: string | null,
  now: Date,
) {
  const closed = await db.run(
    `UPDATE asks SET reply = $4, closed_by = $2, closed_at = $5
     WHERE id = (SELECT id FROM asks_put_to($1, $2) WHERE id = $3)
       AND reply IS NULL AND (closed_at IS NULL OR $4::text IS NOT NULL)`,
    [leader.churchId, leader.userId, askId, reply, now],
  );
  return closed > 0;
}
