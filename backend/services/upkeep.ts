import type { Services } from '../context';
import { tallyScores } from '../queries/leaderboard';
import { deleteExpiredRows } from '../queries/upkeep';
import { sweepMedia } from './mediaStorage';
import { tellOperator } from './moderation';

const EVERY_MS = 60 * 60 * 1000;

/** Each chore is safe to run on several servers at once. */
const CHORES: ((services: Services) => Promise<void>)[] = [
  ({ db, clock }) => deleteExpiredRows(db, clock()),
  sweepMedia,
  ({ db }) => tallyScores(db),
  tellOperator,
];

export async function runUpkeep(services: Services) {
  for (const chore of CHORES) {
    await chore(services).catch((error: Error) =>
      services.log.error({ stack: error.stack }, 'Upkeep failed'),
    );
  }
}

export function scheduleUpkeep(services: Services) {
  const timer = setInterval(() => void runUpkeep(services), EVERY_MS);
  return () => clearInterval(timer);
}
