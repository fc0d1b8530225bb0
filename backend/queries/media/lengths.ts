import type { Database } from '../../platform/database';

export function selectUnmeasured(db: Database, limit: number) {
  return db.rows<{ key: string; durationSec: number | null }>(
    'SELECT key, duration_sec AS "durationSec" FROM unmeasured_recordings JOIN media USING (key) LIMIT $1',
    [limit],
  );
}

/** A length that a lesson's author gave by hand stays. Gives the courses that use the file. */
export async function correctLength(db: Database, key: string, durationSec: number) {
  const courses = await db.rows<{ id: string }>(
    `SELECT id, lock_course(id, true) FROM (SELECT DISTINCT course_id AS id FROM lessons WHERE media_key = $1 ORDER BY 1) used`,
    [key],
  );
  await db.run(
    `UPDATE lessons l SET duration_sec = $2, version = version + 1 FROM media m
     WHERE m.key = $1 AND l.media_key = m.key AND l.duration_sec IS NOT DISTINCT FROM m.duration_sec`,
    [key, durationSec],
  );
  await db.run('UPDATE media SET duration_sec = $2 WHERE key = $1', [key, durationSec]);
  return courses;
}

export async function markMeasured(db: Database, key: string) {
  await db.run('DELETE FROM unmeasured_recordings WHERE key = $1', [key]);
}
