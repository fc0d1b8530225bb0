import type { Database } from '../../platform/database';

export async function claimKey(db: Database, userId: string, key: string, requestDigest: Buffer, now: Date) {
  const claimed = await db.run(
    `INSERT INTO idempotency_keys (user_id, key, request_digest, created_at)
     SELECT $1, $2, $3, $4 FROM lock_account($1, false) ON CONFLICT DO NOTHING`,
    [userId, key, requestDigest, now],
  );
  return claimed > 0;
}

export async function storeReply(db: Database, userId: string, key: string, reply: unknown) {
  await db.run('UPDATE idempotency_keys SET reply = $3 WHERE user_id = $1 AND key = $2', [
    userId,
    key,
    JSON.stringify(reply),
  ]);
}

export function selectKeyUse(db: Database, userId: string, key: string) {
  return db.one<{ requestDigest: Buffer; reply: unknown }>(
    'SELECT request_digest AS "requestDigest", reply FROM idempotency_keys WHERE user_id = $1 AND key = $2',
    [userId, key],
  );
}

/** The keys stay, so that a retry still doesn't repeat its write. */
export async function forgetRepliesMentioning(db: Database, id: string) {
  await db.run('UPDATE idempotency_keys SET reply = NULL WHERE ids_in(reply) @> ARRAY[$1]', [id]);
}
