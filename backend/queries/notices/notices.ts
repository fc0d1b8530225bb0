import type { ChurchNotice } from '@pathlamp/domain/notices';
import type { Database } from '../../platform/database';

export const noticeColumns = 'n.text, iso(n.posted_at) AS "postedAt"';

export function saveNotice(db: Database, churchId: string, text: string, now: Date) {
  return db.one<ChurchNotice>(
    `INSERT INTO notices AS n (church_id, text, posted_at) VALUES ($1, $2, $3)
     ON CONFLICT (church_id) DO UPDATE SET text = $2, posted_at = $3 RETURNING ${noticeColumns}`,
    [churchId, text, now],
  );
}

export async function deleteNotice(db: Database, churchId: string) {
  await db.run('DELETE FROM notices WHERE church_id = $1', [churchId]);
}

export function selectNotice(db: Database, churchId: string) {
  return db.maybe<ChurchNotice>(`SELECT ${noticeColumns} FROM notices n WHERE n.church_id = $1`, [churchId]);
}
