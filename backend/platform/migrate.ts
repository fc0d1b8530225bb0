import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

export async function migrate(databaseUrl: string, log: Logger) {
  const applied = await runner({
    databaseUrl,
    // The same relative path holds from this file and from the bundle in dist/.
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
  if (applied.length > 0) log.info({ migrations: applied.map(({ name }) => name) }, 'Applied migrations');
}
