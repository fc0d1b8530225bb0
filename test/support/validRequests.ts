import { readdirSync } from 'node:fs';
import { buildStage } from '../api/roles/stage';

const ROLES = new URL('../api/roles/', import.meta.url);
const rows = {};
for (const file of readdirSync(ROLES).filter((name) => name.endsWith('.rows.ts'))) {
  Object.assign(rows, (await import(new URL(file, ROLES).href)).default);
}

/**
 * Borrows a request that succeeds for any route from the table of roles. A stage is slow to build,
 * so one serves until a request has used up something that the next one needs.
 */
export function validRequests(world) {
  let stage;

  async function attempt(name, send) {
    const [[role], row] = rows[name];
    stage ??= await buildStage(world);
    const caller = stage.callers[role];
    const [path, body, headers] = await row(stage, caller);
    const request = { caller, path, body, headers };
    const reply = await send(request);
    if (reply.status >= 400) throw new Error(`${name} refused a valid request with ${reply.status}.`);
    return { request, reply };
  }

  return (name, send) =>
    attempt(name, send).catch(() => {
      stage = undefined;
      return attempt(name, send);
    });
}
