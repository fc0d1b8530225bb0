import type { UploadedMedia } from '@pathlamp/domain/media';
import type { Database } from '../../platform/database';

type StoredMedia = Omit<UploadedMedia, 'playsEverywhere'>;

/** Any course counts, so a copy keeps the files that it shares with its source. */
const unused = 'NOT EXISTS (SELECT FROM media_uses WHERE key = m.key)';

/** Once saved in a course, and since taken out of it. */
const released = `(m.was_attached AND ${unused})`;

export async function insertMedia(db: Database, media: StoredMedia, ownerId: string, now: Date) {
  await db.run(
    `INSERT INTO media (key, media_type, bytes, duration_sec, owner_id, created_at, unused_since)
     VALUES ($1, $2, $3, $4, $5, $6, $6)`,
    [media.key, media.mediaType, media.bytes, media.durationSec, ownerId, now],
  );
}

export function markAttached(db: Database, key: string) {
  return db.maybe<StoredMedia>(
    `UPDATE media SET was_attached = true, unused_since = NULL WHERE key = $1
     RETURNING key, media_type AS "mediaType", bytes, duration_sec AS "durationSec"`,
    [key],
  );
}

/** Keeps two uploads of one account from both taking its last space. */
export async function lockStorage(db: Database, ownerId: string) {
  await db.run(`SELECT take_lock('storage', $1)`, [ownerId]);
}

export function selectStoredBytes(db: Database, ownerId: string, now: Date) {
  return db.one<{ usedBytes: number; diskBytes: number }>(
    `SELECT coalesce(sum(bytes) FILTER (WHERE NOT ${released}), 0)
              + (SELECT coalesce(sum(bytes), 0) FROM upload_reservations WHERE owner_id = $1 AND expires_at > $2)
              AS "usedBytes",
            coalesce(sum(bytes), 0) AS "diskBytes"
     FROM media m WHERE owner_id = $1`,
    [ownerId, now],
  );
}

export async function insertReservation(db: Database, ownerId: string, bytes: number, expiresAt: Date) {
  const sql =
    'INSERT INTO upload_reservations (owner_id, bytes, expires_at) VALUES ($1, $2, $3) RETURNING id';
  return (await db.one<{ id: string }>(sql, [ownerId, bytes, expiresAt])).id;
}

export async function deleteReservation(db: Database, id: string | undefined) {
  await db.run('DELETE FROM upload_reservations WHERE id = $1', [id]);
}

export async function noteUnusedMedia(db: Database, now: Date) {
  await db.run(`UPDATE media m SET unused_since = NULL WHERE unused_since IS NOT NULL AND NOT ${unused}`);
  await db.run(`UPDATE media m SET unused_since = $1 WHERE unused_since IS NULL AND ${unused}`, [now]);
}

/** Passes over a file that is being attached at this moment. */
async function deleteMediaWhere(db: Database, condition: string, values: unknown[]) {
  const rows = await db.rows<{ key: string }>(
    `DELETE FROM media WHERE key IN (SELECT key FROM media m WHERE ${condition} FOR UPDATE SKIP LOCKED)
     RETURNING key`,
    values,
  );
  return rows.map(({ key }) => key);
}

export function deleteUnsavedUpload(db: Database, ownerId: string, key: string) {
  return deleteMediaWhere(db, `owner_id = $1 AND key = $2 AND NOT was_attached AND ${unused}`, [
    ownerId,
    key,
  ]);
}

export function deleteReleasedMedia(db: Database, ownerId: string) {
  return deleteMediaWhere(db, `owner_id = $1 AND ${released}`, [ownerId]);
}

/** A deleted account has no drafts, so its files don't wait. */
export function deleteMediaUnusedSince(db: Database, cutoff: Date) {
  return deleteMediaWhere(
    db,
    `unused_since IS NOT NULL AND (unused_since <= $1 OR owner_id IS NULL) AND ${unused}`,
    [cutoff],
  );
}
