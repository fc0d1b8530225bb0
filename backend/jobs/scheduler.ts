import { subSeconds } from 'date-fns/subSeconds';
import type { Services } from '../context';
import { claimJob, keepClaim } from '../queries/jobs/jobRuns';
import { type Job, JOBS } from '.';

const FIRST_TICK_MS = 3000;
const TICKS_A_MINUTE = 6;
/** Keeps a tick that comes a moment early from putting a job off until the next. */
const LEEWAY_SEC = 5;
const CLAIM_SEC = 90;

async function runIfDue(services: Services, { name, everyMinutes, run }: Job, stopping: AbortSignal) {
  const { db, clock } = services;
  const now = clock();
  if (!(await claimJob(db, name, now, subSeconds(now, everyMinutes * 60 - LEEWAY_SEC), CLAIM_SEC))) return;
  const renewal = setInterval(
    () => void keepClaim(db, name, CLAIM_SEC).catch(() => undefined),
    (CLAIM_SEC * 1000) / 3,
  );
  try {
    await run(services, stopping);
  } finally {
    clearInterval(renewal);
    await keepClaim(db, name, 0);
  }
}

/** Runs each job whose time has come, unless a server is at it already. */
export async function runDueJobs(services: Services, stopping = new AbortController().signal, jobs = JOBS) {
  for (const job of jobs) {
    if (stopping.aborted) return;
    await runIfDue(services, job, stopping).catch((error: Error) =>
      services.log.error({ job: job.name, stack: error.stack }, 'A job failed'),
    );
  }
}

/** Gives a function that stops the schedule, and waits for the jobs under way. */
export function scheduleJobs(services: Services) {
  const stopping = new AbortController();
  const running = new Set<Promise<unknown>>();
  let timer = setTimeout(tick, FIRST_TICK_MS, 0);

  function tick(turn: number) {
    timer = setTimeout(tick, 60_000 / TICKS_A_MINUTE, (turn + 1) % TICKS_A_MINUTE);
    const jobs = JOBS.filter(({ everyMinutes }) => turn === 0 || everyMinutes < 1);
    const run = runDueJobs(services, stopping.signal, jobs).finally(() => running.delete(run));
    running.add(run);
  }

  return async () => {
    clearTimeout(timer);
    stopping.abort();
    await Promise.all(running);
  };
}
