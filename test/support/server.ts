import { afterAll, afterEach } from 'vitest';
import { createSandbox } from '../../dev/sandbox';
import { startSourceServer } from '../../dev/sourceServer';
import { createWorld } from './world';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Starts the server for one test file, on a database of its own and with a clock that tests can stop. */
export async function startWorld(settings = {}, prepare = undefined) {
  const sandbox = await createSandbox('test');
  await prepare?.(sandbox);
  const logLines = [];
  let stoppedAt;
  const now = () => new Date(stoppedAt ?? Date.now());
  const server = await startSourceServer(
    { ...sandbox.environment, ...settings },
    {
      clock: now,
      schedule: () => undefined,
      logOutput: {
        write(line) {
          logLines.push(line);
          if (JSON.parse(line).level >= 50) console.error(line);
        },
      },
    },
  );
  const world = createWorld(sandbox);

  afterEach(() => {
    stoppedAt = undefined;
  });
  afterAll(async () => {
    await Promise.all([world.close(), server.stop()]);
    await sandbox.remove();
  });

  /** Takes back whatever the work's requests change, so that the next work finds the same world. */
  async function undone(work) {
    const { services } = server;
    const { db, listDb, mediaStore } = services;
    const done = {};
    await db
      .transaction(async (inner) => {
        Object.assign(services, {
          db: inner,
          listDb: inner,
          mediaStore: { ...mediaStore, remove: async () => undefined },
        });
        await inner.run('SET LOCAL lock_timeout = 0');
        done.result = await work();
        throw done;
      })
      .catch((thrown) => thrown === done || Promise.reject(thrown))
      .finally(() => Object.assign(services, { db, listDb, mediaStore }));
    return done.result;
  }

  return {
    ...world,
    undone,
    services: server.services,
    logLines,
    clock: {
      now,
      set: (time) => (stoppedAt = new Date(time).getTime()),
      advance: (ms) => (stoppedAt = now().getTime() + ms),
    },
  };
}
