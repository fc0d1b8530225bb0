import { message } from '@pathlamp/locales/message';
import { Piscina } from 'piscina';
import { Refusal } from '../refusal';

type Task = (input: never) => unknown;

export interface Workers<Tasks extends Record<string, Task>> {
  run<Name extends keyof Tasks>(
    task: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

interface Outcome {
  result: never;
  refusal?: ConstructorParameters<typeof Refusal>;
}

const TIME_LIMIT_MS = 120_000;

/** A task that runs out of time or memory loses its thread, and only its own request fails. */
function refuseIfExhausting(error: NodeJS.ErrnoException): never {
  const exhausting = error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
  throw exhausting ? new Refusal(413, 'too_large', message('media.errors.tooIntricate')) : error;
}

/** Threads start on first use and end when idle, so a quiet server pays nothing for them. */
export function openWorkers<Tasks extends Record<string, Task>>(entry: URL): Workers<Tasks> {
  const pool = new Piscina<unknown, Outcome>({
    filename: entry.href,
    minThreads: 0,
    maxThreads: 4,
    idleTimeout: 60_000,
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 },
  });
  return {
    async run(task, input) {
      const { result, refusal } = await pool
        .run({ task, input }, { signal: AbortSignal.timeout(TIME_LIMIT_MS) })
        .catch(refuseIfExhausting);
      if (refusal) throw new Refusal(...refusal);
      return result;
    },
    close: () => pool.destroy(),
  };
}
