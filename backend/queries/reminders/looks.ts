import type { Database } from '../../platform/database';

export async function takeMailChanges(db: Database, now: Date) {
  await db.run('SELECT take_mail_changes($1)', [now]);
}

export interface Look {
  userId: string;
  /** They have a reminder of their own or a leader's summary, and neither can wait for a backlog. */
  timely: boolean;
}

/** The timely come first, and then those who have waited longest. */
export function selectLooksDue(db: Database, now: Date, limit: number) {
  return db.rows<Look>(
    `SELECT user_id AS "userId", turn.timely FROM unnest(ARRAY[true, false]) turn (timely),
       LATERAL (SELECT * FROM mail_looks WHERE timely = turn.timely AND look_at <= $1 ORDER BY look_at LIMIT $2) due
     ORDER BY turn.timely DESC, look_at LIMIT $2`,
    [now, limit],
  );
}

/** Takes each person's next time in milliseconds, or Infinity for never. */
export async function saveLooks(db: Database, looks: Map<string, number>) {
  await db.run(
    `UPDATE mail_looks SET look_at = ($2::timestamptz[])[array_position($1::uuid[], user_id)] WHERE user_id = ANY($1)`,
    [[...looks.keys()], [...looks.values()].map((time) => (Number.isFinite(time) ? new Date(time) : null))],
  );
}
