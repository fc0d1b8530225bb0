import type { ChurchNotice } from '@pathlamp/domain/notices';
import type { Database } from '../../platform/database';

export const noticeColumns = 'n.text, iso(n.posted_at) AS "postedAt"';

interface Board {
  churchId: string;
  groupId?: string;
}

const placeOf = ({ churchId, groupId }: Board) =>
  groupId
    ? { table: 'group_notices', key: 'group_id', id: groupId }
    : { table: 'notices', key: 'church_id', id: churchId };

export function saveNotice(db: Database, board: Board, text: string, now: Date) {
  const { table, key, id } = placeOf(board);
  return db.one<ChurchNotice>(
    `INSERT INTO ${table} AS n (${key}, text, posted_at) VALUES ($1, $2, $3)
     ON CONFLICT (${key}) DO UPDATE SET text = $2, posted_at = $3 RETURNING ${noticeColumns}`,
    [id, text, now],
  );
}

export async function deleteNotice(db: Database, board: Board) {
  const { table, key, id } = placeOf(board);
  await db.run(`DELETE FROM ${table} WHERE ${key} = $1`, [id]);
}

export function selectNotice(db: Database, board: Board) {
  const { table, key, id } = placeOf(board);
  return db.maybe<ChurchNotice>(`SELECT ${noticeColumns} FROM ${table} n WHERE ${key} = $1`, [id]);
}
