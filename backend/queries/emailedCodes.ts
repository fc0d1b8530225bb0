import type { Database } from '../platform/database';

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
