import { usersApi } from '@pathlamp/domain/accounts/user';
import { enrollmentsApi } from '@pathlamp/domain/enrollments';
import { homeApi } from '@pathlamp/domain/home';
import { afterEach, expect, test, vi } from 'vitest';
import { withHeadStart } from '@/services/api/headStart';

afterEach(() => vi.useRealTimers());

async function launched({ token = 'ruth', fails = false } = {}) {
  const sent = [];
  async function call({ path }) {
    const number = sent.push(path);
    if (fails && number === 1) throw new Error('No signal');
    return { number, memberships: [{ churchId: 'riverside' }] };
  }
  const api = withHeadStart({ call }, Promise.resolve(token));
  await new Promise(setImmediate);
  const home = async (as = token) =>
    (await api.call(homeApi.get, { churchId: 'riverside' }, { token: as })).number;
  return { api, sent, home };
}

test('the account and Home are read before anyone asks, and each reply serves once', async () => {
  const { sent, home } = await launched();
  expect(sent).toEqual(['/me', '/home']);
  expect([await home(), await home()]).toEqual([2, 3]);
});

test('nothing is read for someone who is signed out', async () => {
  expect((await launched({ token: null })).sent).toEqual([]);
});

test('a reply serves no other account', async () => {
  expect(await (await launched()).home('samuel')).toBe(3);
});

test('a reply from before a write is never used', async () => {
  const { api, home } = await launched();
  await api.call(enrollmentsApi.enroll, {}, { token: 'ruth' });
  expect(await home()).toBe(4);
});

test('nor is one that has grown old', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const { home } = await launched();
  vi.setSystemTime(Date.now() + 5000);
  expect(await home()).toBe(3);
});

test('a failure is not handed on', async () => {
  const { api } = await launched({ fails: true });
  expect(await api.call(usersApi.me, {}, { token: 'ruth' })).toMatchObject({ number: 2 });
});
