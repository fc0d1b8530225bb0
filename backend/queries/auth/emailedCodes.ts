import type { Database } from '../../platform/database';

interface NewCode {
  slot: Buffer;
  codeDigest: Buffer;
  linkDigest: Buffer;
  expiresAt: Date;
}

/** Replaces the slot's earlier code, and keeps the day's count of tries. */
export async function saveCode(db: Database, { slot, codeDigest, linkDigest, expiresAt }: NewCode) {
  await db.run(
    `INSERT INTO emailed_codes AS c (slot, code_digest, link_digest, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (slot) DO UPDATE
     SET code_digest = $2, link_digest = $3, expires_at = $4, tries = 0,
         tries_today = CASE WHEN c.expires_at::date = excluded.expires_at::date THEN c.tries_today ELSE 0 END`,
    [slot, codeDigest, linkDigest, expiresAt],
  );
}

/** False when the slot has no live code with a try left. */
export async function countTry(
  db: Database,
  slot: Buffer,
  most: { perCode: number; perDay: number },
  now: Date,
) {
  const counted = await db.run(
    `UPDATE emailed_codes SET tries = tries + 1, tries_today = tries_today + 1
     WHERE slot = $1 AND tries < $2 AND tries_today < $3 AND expires_at > $4`,
    [slot, most.perCode, most.perDay, now],
  );
  return counted > 0;
}

export async function takeCode(db: Database, slot: Buffer, digest: Buffer, now: Date) {
  const sql =
    'DELETE FROM emailed_codes WHERE slot = $1 AND $2 IN (code_digest, link_digest) AND expires_at > $3';
  return (await db.run(sql, [slot, digest, now])) > 0;
}

export async function isCodeLive(db: Database, { slot, codeDigest }: NewCode, now: Date) {
  const sql = 'SELECT FROM emailed_codes WHERE slot = $1 AND code_digest = $2 AND expires_at > $3';
  return (await db.run(sql, [slot, codeDigest, now])) > 0;
}

/** Does nothing if the code has been used by now. */
export async function noteConfirmationSent(db: Database, userId: string, email: string, slot: Buffer) {
  await db.run(
    `INSERT INTO email_confirmations (user_id, email, expires_at)
     SELECT $1, $2, expires_at FROM emailed_codes WHERE slot = $3 FOR SHARE
     ON CONFLICT (user_id) DO UPDATE SET email = excluded.email, expires_at = excluded.expires_at`,
    [userId, email, slot],
  );
}

export async function deleteConfirmation(db: Database, userId: string) {
  await db.run('DELETE FROM email_confirmations WHERE user_id = $1', [userId]);
}
