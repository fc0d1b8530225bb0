import type { Session } from '../../context';
import type { Database } from '../../platform/database';
import { churchAccessOf } from '../permissions/access';

export async function insertSession(
  db: Database,
  digest: Buffer,
  userId: string,
  now: Date,
  expiresAt: Date,
) {
  await db.run(
    'INSERT INTO sessions (token_digest, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [digest, userId, now, expiresAt],
  );
}

export function selectSession(db: Database, digest: Buffer, now: Date, withChurches: boolean) {
  const churches = `to_json(ARRAY(SELECT access FROM (${churchAccessOf('s.user_id')}) access)) AS churches,`;
  return db.maybe<Session>(
    `SELECT user_id AS "userId", token_digest AS "tokenDigest", ${withChurches ? churches : ''}
            coalesce(proven_at, created_at) AS "signedInAt"
     FROM sessions s WHERE token_digest = $1 AND expires_at > $2`,
    [digest, now],
  );
}

export async function deleteSession(db: Database, digest: Buffer) {
  await db.run('DELETE FROM sessions WHERE token_digest = $1', [digest]);
}

export async function deleteSessionsOf(db: Database, userId: string, except?: Buffer) {
  await db.run('DELETE FROM sessions WHERE user_id = $1 AND token_digest IS DISTINCT FROM $2', [
    userId,
    except,
  ]);
}

export async function markSessionProven(db: Database, digest: Buffer, now: Date) {
  await db.run('UPDATE sessions SET proven_at = $2 WHERE token_digest = $1', [digest, now]);
}

export async function noteAccountDeleted(db: Database, userId: string) {
  await db.run(
    `INSERT INTO deleted_account_sessions (token_digest, expires_at)
     SELECT token_digest, expires_at FROM sessions WHERE user_id = $1`,
    [userId],
  );
}

export async function wasAccountDeleted(db: Database, digest: Buffer) {
  return (await db.run('SELECT FROM deleted_account_sessions WHERE token_digest = $1', [digest])) > 0;
}
