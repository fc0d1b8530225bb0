import type { Stamp } from '@pathlamp/domain/reminders/reader';
import type { Database } from '../../platform/database';

const given = `SELECT * FROM json_to_recordset($2) given (kind text, "subjectId" uuid, occasion text)`;

/** The first stands for the mail itself. If someone else has set that one, this sets none and gives false. */
export async function setStamps(
  db: Database,
  userId: string,
  [first, ...others]: [Stamp, ...Stamp[]],
  now: Date,
) {
  const columns = 'mail_stamps (user_id, kind, subject_id, occasion, stamped_at)';
  const won = await db.run(
    `WITH won AS (INSERT INTO ${columns} VALUES ($1, $4, $5, $6, $3) ON CONFLICT DO NOTHING RETURNING user_id),
          rest AS (INSERT INTO ${columns} SELECT user_id, other.*, $3 FROM won, (${given}) other ON CONFLICT DO NOTHING)
     SELECT FROM won`,
    [userId, JSON.stringify(others), now, first.kind, first.subjectId, first.occasion],
  );
  return won > 0;
}

/** Takes back those of these stamps that were set at this moment. */
export async function clearStamps(db: Database, userId: string, stamps: Stamp[], setAt: Date) {
  await db.run(
    `DELETE FROM mail_stamps WHERE user_id = $1 AND stamped_at = $3 AND (kind, subject_id, occasion) IN (${given})`,
    [userId, JSON.stringify(stamps), setAt],
  );
}

/** Only the latest of each kind and subject is ever needed. */
export async function pruneStamps(db: Database, userIds: string[]) {
  await db.run(
    `DELETE FROM mail_stamps WHERE ctid = ANY(ARRAY(
       SELECT ctid FROM (SELECT ctid, rank() OVER (PARTITION BY user_id, kind, subject_id ORDER BY stamped_at DESC)
                         FROM mail_stamps WHERE user_id = ANY($1)) ranked WHERE rank > 1))`,
    [userIds],
  );
}

/** Someone who has just moved a lesson to today needs no mail to say that it has come. */
export async function stampTodaysLesson(db: Database, userId: string, courseId: string, now: Date) {
  await db.run(
    `INSERT INTO mail_stamps (user_id, kind, subject_id, occasion, stamped_at)
     VALUES ($1, 'lesson', $2, person_day($1, $3)::text, $3) ON CONFLICT DO NOTHING`,
    [userId, courseId, now],
  );
}
