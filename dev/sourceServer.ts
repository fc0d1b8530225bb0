import { type ServerParts, startServer } from '../backend/server';
import { readSettings } from '../backend/settings';

/** Runs the server in this process, from its TypeScript source. */
export function startSourceServer(environment: Record<string, string>, parts: ServerParts = {}) {
  return startServer(readSettings(environment), {
    ...parts,
    workerEntry: new URL('worker.js', import.meta.url),
  });
}
