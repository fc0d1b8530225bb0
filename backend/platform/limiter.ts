import { hash } from 'node:crypto';
import { message } from '@pathlamp/locales/message';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../refusal';
import { DatabaseUnavailable } from './database';

interface Limit {
  name: string;
  tries: number;
  minutes: number;
}

/** A limit, and whom or what it counts. */
type Allowance = [Limit, string];

export interface Limiter {
  /** Counts one try against each allowance, and refuses once any is used up. */
  spend(...allowances: Allowance[]): Promise<void>;
  /** As `spend`, but a guess that proves right costs nothing. */
  guess<Result>(allowances: Allowance[], attempt: () => Promise<Result>): Promise<Result>;
}

export class TooManyTries extends Refusal {
  constructor(readonly waitSec: number) {
    super(
      429,
      'too_many_tries',
      message('request.errors.tooManyTries', { count: Math.ceil(waitSec / 60) || 1 }),
    );
  }
}

export function createLimiter(pool: pg.Pool): Limiter {
  const counterFor = ({ name, tries, minutes }: Limit) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: tries,
      duration: minutes * 60,
    });

  async function spend(...allowances: Allowance[]) {
    try {
      for (const [limit, subject] of allowances) await counterFor(limit).consume(hash('sha256', subject));
    } catch (error) {
      if (error instanceof RateLimiterRes) throw new TooManyTries(Math.ceil(error.msBeforeNext / 1000));
      throw new DatabaseUnavailable((error as Error).message);
    }
  }

  return {
    spend,
    async guess(allowances, attempt) {
      // Paid in advance, so that guesses sent side by side are counted too.
      await spend(...allowances);
      const result = await attempt();
      // The work is done by now, so a refund that fails must not fail the request.
      await Promise.allSettled(
        allowances.map(([limit, subject]) => counterFor(limit).reward(hash('sha256', subject))),
      );
      return result;
    },
  };
}
