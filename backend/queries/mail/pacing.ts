import type { Database } from '../../platform/database';

export async function countMail(db: Database, now: Date, mostInAnHour: number) {
  return (await db.run('SELECT WHERE take_mail_slot($1, $2)', [now, mostInAnHour])) > 0;
}

export async function uncountMail(db: Database, countedAt: Date) {
  await db.run(
    `UPDATE mail_tallies SET mails = mails - 1 WHERE minute = date_trunc('minute', $1::timestamptz)`,
    [countedAt],
  );
}
