import type { UploadedMedia } from '@pathlamp/domain/media';
import type { Database } from '../platform/database';

export async function insertMedia(db: Database, media: UploadedMedia, ownerId: string, now: Date) {
  await db.run(
    'INSERT INTO media (key, media_type, bytes, owner_id, created_at) VALUES ($1, $2, $3, $4, $5)',
    [media.key, media.mediaType, media.bytes, ownerId, now],
  );
}

export function selectMedia(db: Database, key: string) {
  return db.maybe<UploadedMedia>('SELECT key, media_type AS "mediaType", bytes FROM media WHERE key = $1', [
    key,
  ]);
}
