import { expect, test } from 'vitest';
import { Refused, Unreachable } from '@/services/api/errors';
import { createQueryClient } from '@/services/client/queries';
import { openReadCache } from '@/services/client/readCache';
import { memoryStore } from '../fakes/keyValueStore';

async function start(stored, files = new Map()) {
  const queryClient = createQueryClient();
  const cache = await openReadCache(queryClient, memoryStore(stored), memoryStore(files));
  async function read(name, queryFn, keep = { essential: () => false }) {
    await queryClient.prefetchQuery({ queryKey: [name], queryFn, staleTime: 0, meta: { keep } });
    await cache.settled();
  }
  return { read, held: (name) => queryClient.getQueryData([name]) };
}

test('the cache stays under half of Android’s storage, and evicts what is being learned last', async () => {
  const stored = new Map();
  const app = await start(stored);
  await app.read('enrolled', () => 'outline', { essential: () => true });
  for (let index = 0; index < 40; index++) await app.read(`browsed ${index}`, () => '课'.repeat(100_000));
  await app.read('unreadable on Android', () => '课'.repeat(700_000));

  expect(Buffer.byteLength(JSON.stringify([...stored.values()]))).toBeLessThan(3 * 1024 * 1024);
  const { held } = await start(stored);
  expect([held('enrolled'), held('browsed 0'), held('unreadable on Android')]).toEqual([
    'outline',
    undefined,
    undefined,
  ]);
});

test('a copy outlasts a lost connection but not a refusal, and nothing is stored unasked', async () => {
  const stored = new Map();
  const app = await start(stored);
  await app.read('notes', () => 'private', null);
  for (const name of ['open', 'closed']) await app.read(name, () => name);
  await app.read('open', () => Promise.reject(new Unreachable()));
  await app.read('closed', () => Promise.reject(new Refused(404, 'not_found', 'Course not found')));

  expect(app.held('closed')).toBeUndefined();
  expect([...stored.values()].map(({ data }) => data)).toEqual(['open']);
});

test('nine courses of 365 lessons are all kept, and no number of courses evicts Home or the profile', async () => {
  const [stored, files] = [new Map(), new Map()];
  const app = await start(stored, files);
  const keep = (name, length) => app.read(name, () => 'a'.repeat(length), { essential: () => true });
  const years = Array.from({ length: 9 }, (_, index) => `year ${index}`);
  await app.read('/me', () => ({ user: {}, memberships: [] }), { essential: () => true });
  await app.read('/home', () => ({ continueLearning: [], assigned: [] }), { essential: () => true });
  for (const name of years) await keep(name, 170_000);
  for (let index = 0; index < 80; index++) await keep(`short ${index}`, 19_000);

  const { held } = await start(stored, files);
  expect(['/me', '/home', ...years].filter((name) => !held(name))).toEqual([]);
  expect(JSON.stringify([...stored.values()]).length).toBeLessThan(1_001_000);
});
