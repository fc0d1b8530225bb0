import type { Database } from '../../platform/database';

export async function takeMailChanges(db: Database, now: Date) {
  await db.run('SELECT take_mail_changes($1)', [now]);
}

/** Those who have waited longest come first. */
export async function selectLooksDue(db: Database, now: Date, limit: number) {
  const rows = await db.rows<{ id: string }>(
    'SELECT user_id AS id FROM mail_looks WHERE look_at <= $1 ORDER BY look_at LIMIT $2',
    [now, limit],
  );
  return rows.map(({ id }) => id);
}

/** Takes each person's next time in milliseconds, or Infinity for never. */
export async function saveLooks(db: Database, looks: Map<string, number>) {
  await db.run(
    `UPDATE mail_looks SET look_at = ($2::timestamptz[])[array_position($1::uuid[], user_id)] WHERE user_id = ANY($1)`,
    [[...looks.keys()], [...looks.values()].map((time) => (Number.isFinite(time) ? new Date(time) : null))],
  );
}
