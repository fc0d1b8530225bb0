import { KEY_LIFETIME_DAYS } from '@pathlamp/domain/endpoint';
import type { Database } from '../../platform/database';

export async function deleteExpiredRows(db: Database, now: Date) {
  for (const table of [
    'sessions',
    'deleted_account_sessions',
    'email_confirmations',
    'upload_reservations',
    'mail_tallies',
  ])
    await db.run(`DELETE FROM ${table} WHERE expires_at <= $1`, [now]);
  await db.run(
    `DELETE FROM idempotency_keys WHERE created_at < $1::timestamptz - make_interval(days => $2)`,
    [now, KEY_LIFETIME_DAYS],
  );
  await db.run(`DELETE FROM emailed_codes WHERE expires_at < $1::timestamptz - interval '1 day'`, [now]);
  await db.run(`DELETE FROM spent_id_tokens WHERE expires_at < $1::timestamptz - interval '1 day'`, [now]);
  await db.run('DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
}

export async function compactTallies(db: Database) {
  await db.run('SELECT tally_scores()');
  await db.run('SELECT compact_enrollment_tallies()');
  await db.run('SELECT settle_activity_tallies()');
}

export async function pruneScoreTallies(db: Database) {
  await db.run('SELECT prune_score_tallies()');
}

export async function pruneKnownWords(db: Database) {
  await db.run('SELECT prune_known_words()');
}
