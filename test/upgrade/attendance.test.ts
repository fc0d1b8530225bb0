import { expect, test } from 'vitest';
import { bearerOf } from '../support/accounts';
import { startWorld } from '../support/server';
import { recordedRelease } from './release';
import { restore } from './restore';

const release = recordedRelease('1.0.0');
const world = await startWorld({}, (sandbox) => restore(sandbox, release));
const get = (name, path) => world.visitor.get(path, undefined, bearerOf(release.people[name]));

test('a marking from 1.0.0 loses only its record', async () => {
  world.clock.set(release.recordedAt);
  const before = await get('daniel', '/me/data');
  const [{ churchId }] = (await get('grace', '/me')).memberships;
  const [{ id }] = (await get('grace', `/churches/${churchId}/attendance`)).items;
  await world.visitor.delete(`/attendance/${id}`, undefined, bearerOf(release.people.grace));

  expect(before.attendance).toHaveLength(1);
  expect(await get('daniel', '/me/data')).toEqual({ ...before, attendance: [] });
});
