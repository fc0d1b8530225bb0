import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { findMiscounts } from '../../bench/recount';
import { bearerOf } from '../support/accounts';
import { startSocialWorld } from '../support/socialWorld';
import { recordedRelease } from './release';
import { restore } from './restore';

const release = recordedRelease('1.0.0');
const world = await startSocialWorld({}, (sandbox) => restore(sandbox, release));

const sendAs = (name, method, path, body = undefined, headers = {}) =>
  world.visitor.send(method, path, body, { ...(name && bearerOf(release.people[name])), ...headers });

test('the released migrations are as they were released', () => {
  const released = readdirSync('backend/migrations').sort().slice(0, 12);
  const text = released.map((name) => readFileSync(`backend/migrations/${name}`, 'utf8')).join('');
  expect(hash('sha256', text)).toBe('31919477060da8e0afea593e52f6d885850d7c292f3ed583392178ab399e3f6b');
});

test('every file that 1.0.0 stored is served byte for byte', async () => {
  world.clock.set(release.recordedAt);
  const names = readdirSync(release.mediaFolder);
  expect(names).toHaveLength(5);
  for (const name of names) {
    const { body } = await sendAs('grace', 'GET', `/media/${name.replace('.small.webp', '?size=small')}`);
    expect(body.equals(readFileSync(`${release.mediaFolder}/${name}`)), name).toBe(true);
  }
});

test('a Google account that was linked in 1.0.0 still signs in', async () => {
  const { userId, ...claims } = release.google;
  expect((await world.signInWith({ ...claims, hd: undefined })).user.id).toBe(userId);
});

/** An exception that the changelog names: a Yes to showing one's name was only the default, and is now "not asked". */
function withNamesUnasked({ as, method, path, reply }) {
  if (method === 'PATCH' && path === '/me') return reply;
  const strangers =
    as === 'ruth' && path === '/leaderboard?scope=global' ? ['Peter Kamau', 'Walter Higgins'] : [];
  return JSON.parse(JSON.stringify(reply), (key, value) => {
    if (key === 'showsNameGlobally') return false;
    return key === 'name' && strangers.includes(value) ? 'A learner' : value;
  });
}

/** Two more: a leader who is idle isn't told to follow themselves up, and a removed learner is told why a course has closed. */
function withTruerAnswers({ as, path, status }, reply) {
  if (as === 'walter' && status === 404) return { error: { code: reply.error.code } };
  if (path.includes('/dashboard') && status === 200)
    return { ...reply, followUpsDue: reply.followUpsDue - 1 };
  if (as !== 'grace') return reply;
  return JSON.parse(JSON.stringify(reply), (_key, value) =>
    value?.userId === release.people.grace.id && value.due ? { ...value, due: null } : value,
  );
}

test('a stored No to showing one’s name stands, and a stored Yes is asked again', async () => {
  world.clock.set(release.recordedAt);
  const answered = async (name) => (await sendAs(name, 'GET', '/me')).body.user.answeredAboutName;
  expect([await answered('daniel'), await answered('grace')]).toEqual([true, false]);
});

test('the calls of 1.0.0 get all that they got then, from its data and with its sign-ins', async () => {
  world.clock.set(release.recordedAt);
  for (const { as, method, path, body, headers, status, reply } of release.calls) {
    const today = await sendAs(as, method, path, body, headers);
    const answer = Buffer.isBuffer(today.body) ? today.body.toString() : today.body;
    expect.soft({ status: today.status, reply: answer }, `${as} ${method} ${path}`).toMatchObject({
      status,
      reply: withTruerAnswers({ as, path, status }, withNamesUnasked({ as, method, path, reply })),
    });
  }
  expect(await findMiscounts(world.services.db, [])).toEqual([]);
});
