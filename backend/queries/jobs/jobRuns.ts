import type { Database } from '../../platform/database';

/** False if the job is running, or last started after `notSince`. A start in the future means that the clock was set back. */
export async function claimJob(db: Database, name: string, now: Date, notSince: Date, seconds: number) {
  const claimed = await db.run(
    `INSERT INTO job_runs AS j (name, started_at, claimed_until) VALUES ($1, $2, now() + make_interval(secs => $4))
     ON CONFLICT (name) DO UPDATE SET started_at = $2, claimed_until = excluded.claimed_until
     WHERE j.claimed_until <= now() AND (j.started_at <= $3 OR j.started_at > $2::timestamptz + interval '5 minutes')`,
    [name, now, notSince, seconds],
  );
  return claimed > 0;
}

export async function keepClaim(db: Database, name: string, seconds: number) {
  await db.run('UPDATE job_runs SET claimed_until = now() + make_interval(secs => $2) WHERE name = $1', [
    name,
    seconds,
  ]);
}
