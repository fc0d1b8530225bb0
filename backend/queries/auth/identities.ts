import type { Provider } from '@pathlamp/domain/auth';
import type { Database } from '../../platform/database';

export interface Identity {
  provider: Provider;
  subject: string;
}

/** Takes the identity's lock, so that two first sign-ins make one account, and reads whose it is. */
export async function lockIdentityOwner(db: Database, { provider, subject }: Identity) {
  await db.run(`SELECT take_lock('identity', $1)`, [subject]);
  const sql = 'SELECT user_id AS "userId" FROM identities WHERE provider = $1 AND subject = $2';
  return (await db.maybe<{ userId: string }>(sql, [provider, subject]))?.userId;
}

export async function insertIdentity(
  db: Database,
  { provider, subject }: Identity,
  userId: string,
  now: Date,
) {
  const sql = 'INSERT INTO identities (provider, subject, user_id, linked_at) VALUES ($1, $2, $3, $4)';
  await db.run(sql, [provider, subject, userId, now]);
}

export async function saveRefreshToken(db: Database, { provider, subject }: Identity, refreshToken: string) {
  const sql = 'UPDATE identities SET refresh_token = $3 WHERE provider = $1 AND subject = $2';
  await db.run(sql, [provider, subject, refreshToken]);
}

/** Returns the refresh tokens that they held. */
export async function deleteIdentitiesOf(db: Database, userId: string, provider?: Provider) {
  const deleted = await db.rows<{ token: string | null }>(
    'DELETE FROM identities WHERE user_id = $1 AND provider = coalesce($2, provider) RETURNING refresh_token AS token',
    [userId, provider],
  );
  return deleted.flatMap(({ token }) => token ?? []);
}

/** False when a token with this nonce was accepted before. */
export async function spendNonce(db: Database, nonce: string, expiresAt: Date) {
  const sql = 'INSERT INTO spent_id_tokens (nonce, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING';
  return (await db.run(sql, [nonce, expiresAt])) > 0;
}
