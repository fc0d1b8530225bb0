import { expect, test } from 'vitest';
import { routes } from '../../../backend/routes';
import { startWorld } from '../../support/server';
import { buildStage, EVERYONE } from './stage';

const world = await startWorld();

// Each row is `'METHOD /path': [roles admitted, (stage, caller) => [path, body?, headers?]]`.
const table = Object.assign(
  {},
  ...Object.values(import.meta.glob('./*.rows.ts', { eager: true, import: 'default' })),
);
const built = await buildStage(world);

function outcomeOf(status) {
  if (status < 400) return 'admitted';
  return { 401: 'asked to sign in', 403: 'refused', 404: 'refused' }[status] ?? `status ${status}`;
}

test('the table has a row for every route', () => {
  const served = routes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`);
  expect(Object.keys(table).sort()).toEqual(served.sort());
});

test.each(Object.entries(table))('%s admits only its roles', async (name, [admitted, request]) => {
  const [method] = name.split(' ');
  // What a row adds to the stage goes with its test.
  const stage = { ...built };
  const outcomes = {};
  const expected = {};
  await world.undone(async () => {
    // The refused go first, while whatever the request acts on is still there.
    for (const role of [...EVERYONE.filter((other) => !admitted.includes(other)), ...admitted]) {
      const caller = stage.callers[role];
      outcomes[role] = outcomeOf((await caller.send(method, ...(await request(stage, caller)))).status);
      expected[role] = admitted.includes(role) ? 'admitted' : outcomeOf(role === 'signedOut' ? 401 : 403);
    }
  });
  expect(outcomes).toEqual(expected);
});
