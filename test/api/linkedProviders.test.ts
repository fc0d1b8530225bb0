import { expect, test } from 'vitest';
import {
  ageSessions,
  bearerOf,
  isSignedIn,
  newEmail,
  openMail,
  outcome,
  verifyEmail,
} from '../support/accounts';
import { startSocialWorld } from '../support/socialWorld';
import { PASSWORD } from '../support/world';

const world = await startSocialWorld();

const social = (input) => world.visitor.send('POST', '/auth/social', input);

test.each([
  ['google', 'office@church.org', undefined, '409 proof_needed'],
  ['google', 'office@notgmail.com', undefined, '409 proof_needed'],
  ['google', 'staff@church.org', 'church.org', '200'],
  ['google', 'ruth@gmail.com', undefined, '200'],
  ['apple', 'elder@church.org', undefined, '200'],
])('%s’s word for %s, with hd %s, gives %s', async (provider, email, hd, expected) => {
  await world.visitor.post('/auth/register', { email, password: PASSWORD });
  await verifyEmail(world, await world.logIn(email));
  expect(await outcome(social(await world.answer({ provider, email, hd })))).toBe(expected);
});

test('an unlinked provider no longer opens the account, and its sign-ins end', async () => {
  const ruth = await verifyEmail(world, await world.person());
  const identity = { email: ruth.email, sub: 'former-secretary' };
  const byGoogle = await world.signInWith(identity);

  await ruth.delete('/me/providers/google');
  await ruth.delete('/me/providers/google');

  expect((await ruth.get('/me/account')).providers).toEqual([]);
  expect(await isSignedIn(world, byGoogle)).toBe(false);
  expect(await outcome(social(await world.answer({ ...identity, hd: undefined })))).toBe('409 proof_needed');
  await openMail(world, ruth.email, /Google was unlinked/);
});

test('the last way in stays, also when two are unlinked at once, and unlinking needs a fresh sign-in', async () => {
  const email = newEmail();
  await world.signInWith({ email, provider: 'apple' });
  const session = await world.signInWith({ email });
  const unlink = (provider) =>
    outcome(world.visitor.send('DELETE', `/me/providers/${provider}`, undefined, bearerOf(session)));

  expect((await Promise.all(['google', 'apple'].map(unlink))).sort()).toEqual(['204', '409 only_way_in']);
  await ageSessions(world, email);
  expect(await unlink('google')).toBe('403 proof_needed');
});

test('proving an address says when that erased a password', async () => {
  async function prove(email) {
    const answer = await world.answer({ email, hd: undefined });
    await world.visitor.post('/auth/social/code', answer);
    const { code } = await openMail(world, email, /Finish signing in/);
    return (await world.visitor.post('/auth/social', { ...answer, code })).passwordErased;
  }
  expect(await prove((await world.person()).email)).toBe(true);
  expect(await prove((await verifyEmail(world, await world.person())).email)).toBeUndefined();
  expect(await prove(newEmail())).toBeUndefined();
});
