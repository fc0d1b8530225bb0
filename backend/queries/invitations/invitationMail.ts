import type { Language } from '@pathlamp/locales/languages';
import type { Database } from '../../platform/database';
import { liveInvitations } from './invitations';

const MAILS_PER_ADDRESS = 2;
const MOST_FAILURES = 3;

/** Takes the account's row, so that two of its requests can't both spend the day's last mails. */
export async function lockInvitedCount(db: Database, userId: string, day: string) {
  const { count } = await db.one<{ count: number }>(
    'SELECT CASE WHEN invited_on = $2 THEN invited_count ELSE 0 END AS count FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId, day],
  );
  return count;
}

export async function saveInvitedCount(db: Database, userId: string, day: string, count: number) {
  await db.run('UPDATE users SET invited_on = $2, invited_count = $3 WHERE id = $1', [userId, day, count]);
}

/** In no fixed order, so that addresses which take no more can't fill every batch. */
export async function selectUninvited(db: Database, churchId: string, now: Date, limit: number) {
  const people = await db.rows<{ id: string }>(
    `SELECT id FROM (
       SELECT user_id AS id FROM people WHERE church_id = $2 AND email IS NOT NULL
       EXCEPT SELECT i.user_id FROM ${liveInvitations} WHERE ch.id = $2 AND i.address_digest IS NOT NULL) uninvited
     ORDER BY random() LIMIT $3`,
    [now, churchId, limit],
  );
  return people.map(({ id }) => id);
}

/** Mails that are waiting count with those that were sent. */
export async function takesMoreMail(db: Database, addressDigest: Buffer, now: Date) {
  const { takes } = await db.one<{ takes: boolean }>(
    `SELECT coalesce((SELECT CASE WHEN refused THEN $3 ELSE mails END FROM invited_addresses WHERE digest = $2), 0)
            + (SELECT count(*) FROM ${liveInvitations} WHERE i.address_digest = $2 AND i.mail_due_at IS NOT NULL)
            < $3 AS takes`,
    [now, addressDigest, MAILS_PER_ADDRESS],
  );
  return takes;
}

export async function markMailDue(
  db: Database,
  userId: string,
  addressDigest: Buffer,
  language: Language,
  now: Date,
) {
  await db.run(
    'UPDATE invitations SET address_digest = $2, mail_language = $3, mail_due_at = $4, mail_failures = 0 WHERE user_id = $1',
    [userId, addressDigest, language, now],
  );
}

export interface DueInvitation {
  userId: string;
  seed: string;
  email: string;
  addressDigest: Buffer;
  language: Language;
  name: string;
  churchId: string;
  churchName: string;
  dueAt: string;
  failures: number;
  mailedAt: string | null;
}

export function selectDueInvitation(db: Database, now: Date) {
  return db.maybe<DueInvitation>(
    `SELECT i.user_id AS "userId", i.seed, p.email, i.address_digest AS "addressDigest", i.mail_language AS language,
            u.display_name AS name, ch.id AS "churchId", ch.name AS "churchName",
            i.mail_due_at AS "dueAt", i.mail_failures AS failures, i.mailed_at AS "mailedAt"
     FROM ${liveInvitations} WHERE i.mail_due_at <= $1 ORDER BY i.mail_due_at LIMIT 1`,
    [now],
  );
}

/** False if another server has the mail, or its address takes no more. Either way it is no longer due. */
export function stampMailed(
  db: Database,
  { userId, seed, addressDigest }: DueInvitation,
  now: Date,
  expiresAt: Date,
) {
  return db.transaction(async (inner) => {
    const taken = await inner.run(
      `UPDATE invitations SET mail_due_at = NULL, mail_failures = mail_failures + 1
       WHERE user_id = $1 AND seed = $2 AND mail_due_at <= $3`,
      [userId, seed, now],
    );
    const counted =
      taken &&
      (await inner.run(
        `INSERT INTO invited_addresses AS a (digest, mails) VALUES ($1, 1)
         ON CONFLICT (digest) DO UPDATE SET mails = a.mails + 1 WHERE a.mails < $2 AND NOT a.refused`,
        [addressDigest, MAILS_PER_ADDRESS],
      ));
    if (!counted) return false;
    await inner.run(
      'UPDATE invitations SET mailed_at = $2, expires_at = $3, mail_failures = 0 WHERE user_id = $1',
      [userId, now, expiresAt],
    );
    return true;
  });
}

export function clearMailed(
  db: Database,
  { userId, seed, addressDigest, dueAt, failures, mailedAt }: DueInvitation,
) {
  return db.run(
    `WITH uncounted AS (UPDATE invited_addresses SET mails = mails - 1 WHERE digest = $3)
     UPDATE invitations SET mail_due_at = $4, mail_failures = $5, mailed_at = $6 WHERE user_id = $1 AND seed = $2`,
    [userId, seed, addressDigest, dueAt, failures, mailedAt],
  );
}

export async function noteMailFailure(db: Database, { userId, seed }: DueInvitation, retryAt: Date | null) {
  await db.run(
    `UPDATE invitations
     SET mail_failures = mail_failures + 1, mail_due_at = CASE WHEN mail_failures + 1 < $4 THEN $3::timestamptz END
     WHERE user_id = $1 AND seed = $2`,
    [userId, seed, retryAt, MOST_FAILURES],
  );
}

export async function markRefused(db: Database, addressDigest: Buffer) {
  return (await db.run('UPDATE invited_addresses SET refused = true WHERE digest = $1', [addressDigest])) > 0;
}
