import { hash, randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  bearerOf,
  isSignedIn,
  newEmail,
  openMail,
  otherThan,
  outcome,
  recoveryMail,
  verifyEmail,
} from '../support/accounts';
import { startSocialWorld } from '../support/socialWorld';
import { PASSWORD } from '../support/world';

const world = await startSocialWorld();
const { answer, signInWith, providers } = world;

const exchange = (body) => world.visitor.send('POST', '/auth/social', body);
const linksOf = ({ id }) => world.sql('SELECT provider FROM identities WHERE user_id = $1', [id]);

async function linkingCode(from) {
  const { email } = await world.visitor.post('/auth/social/code', from);
  return (await openMail(world, email, /Finish signing in/)).code;
}

function changeSetting(name, value) {
  const { settings } = world.services;
  const before = settings[name];
  settings[name] = value;
  onTestFinished(() => void (settings[name] = before));
}

describe('the way to the provider and back', () => {
  const nonce = hash('sha256', 'secret');
  const start = (provider, redirect_uri) =>
    world.visitor.send(
      'GET',
      `/auth/social/${provider}/start?${new URLSearchParams({ redirect_uri, state: 'my-state', nonce })}`,
    );
  const post = (fields) =>
    fetch(`${world.origin}/api/auth/social/return`, {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });

  test.each([
    ['google', 'pathlamp://signing-in', 'id_token'],
    ['apple', `${world.origin}/signing-in`, 'code id_token'],
  ])(
    '%s answers to our server, which hands over to the app that asked',
    async (provider, app, response_type) => {
      const page = new URL((await start(provider, app)).headers.get('Location'));
      const question = Object.fromEntries(page.searchParams);
      expect(page.pathname).toBe(`/${provider}/authorize`);
      expect(question).toMatchObject({
        redirect_uri: `${world.origin}/api/auth/social/return`,
        response_mode: 'form_post',
        response_type,
        nonce,
      });
      const back = await post({ state: question.state, id_token: 'a.b.c', user: '{}' });
      expect(back.headers.get('Location')).toBe(`${app}#state=my-state&id_token=a.b.c`);
    },
  );

  test('Apple is asked for the name, with spaces written as %20', async () => {
    const address = (await start('apple', 'pathlamp://signing-in')).headers.get('Location');
    expect(address).toContain('response_type=code%20id_token&scope=name%20email');
    expect(address).not.toContain('+');
  });

  test.each([
    [{ name: { firstName: 'María José', lastName: 'O’Neil & Co' } }, 'María José O’Neil & Co'],
    [{ name: { lastName: '李' } }, '李'],
    [{ name: { firstName: 'Ruth', lastName: 'A'.repeat(40) } }, 'Ruth'],
    [{ name: { firstName: 7 } }, null],
    [{ name: {} }, null],
    [null, null],
    [undefined, null],
  ])('the user %j that Apple posts suggests the name %s', async (user, name) => {
    const back = await post({ state: 'web.my-state', id_token: 'a.b.c', user: JSON.stringify(user) });
    const answer = new URLSearchParams(new URL(back.headers.get('Location')).hash.slice(1));
    expect([answer.get('id_token'), answer.get('name')]).toEqual(['a.b.c', name]);
  });

  test('no other address is handed an answer', async () => {
    for (const address of [
      'https://other.example/signing-in',
      'other://signing-in',
      `${world.origin}/signing-in/..`,
    ]) {
      expect((await start('google', address)).status).toBe(400);
      const back = await post({ state: `${address}.my-state`, id_token: 'a.b.c' });
      expect(back.headers.get('Location')).toBe(`${world.origin}/signing-in#error=invalid_request`);
    }
  });

  test('only a provider that is set up is offered', async () => {
    expect((await world.visitor.get('/about')).providers).toEqual(['google', 'apple']);
    changeSetting('APPLE_CLIENT_ID', undefined);
    expect((await world.visitor.get('/about')).providers).toEqual(['google']);
    expect(await outcome(exchange(await answer({ provider: 'apple' })))).toBe('400 invalid');
  });

  test('a provider that is down is reported as that', async () => {
    changeSetting('GOOGLE_ISSUER', `${providers.environment.GOOGLE_ISSUER}/down`);
    expect((await start('google', 'pathlamp://signing-in')).headers.get('Location')).toMatch(
      /^pathlamp:.*error=/,
    );
    expect(await outcome(exchange(await answer()))).toBe('503 provider_unreachable');
  });
});

describe('an ID token is refused when it is', () => {
  const encode = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');
  const altered = (change) => async () => {
    const sound = await answer();
    return { ...sound, ...change(sound, sound.idToken.split('.')) };
  };
  const { GOOGLE_ISSUER: iss, GOOGLE_CLIENT_ID: aud } = providers.environment;

  test.each(
    Object.entries({
      expired: () => answer({ exp: Math.floor(Date.now() / 1000) - 1 }),
      'without an expiry': () => answer({ exp: undefined }),
      'for another audience': () => answer({ aud: 'another.app' }),
      'from another issuer': () => answer({ iss: 'https://other.example' }),
      'for another nonce': altered(() => ({ nonce: randomUUID() })),
      'without a nonce': () => answer({ nonce: undefined }),
      'sent with its own nonce claim in place of the secret': altered(({ nonce }) => ({
        nonce: hash('sha256', nonce),
      })),
      unsigned: altered((_sound, [, payload]) => ({ idToken: `${encode({ alg: 'none' })}.${payload}.` })),
      'stripped of its signature': altered((_sound, [header, payload]) => ({
        idToken: `${header}.${payload}.`,
      })),
      'signed with another key': async () => ({
        ...(await answer({ provider: 'apple', iss, aud })),
        provider: 'google',
      }),
      'no token at all': altered(() => ({ idToken: 'hello' })),
    }),
  )('%s', async (_name, make) => expect(await outcome(exchange(await make()))).toBe('400 bad_id_token'));

  test('replayed, also at the same moment', async () => {
    const once = await answer();
    const outcomes = await Promise.all([outcome(exchange(once)), outcome(exchange(once))]);
    expect(outcomes.sort()).toEqual(['200', '400 bad_id_token']);
    expect(await outcome(exchange(once))).toBe('400 bad_id_token');
  });
});

test('a first sign-in makes a verified account with no name, which its identifier finds again', async () => {
  const sub = randomUUID();
  const { user } = await signInWith({ sub, email: 'Naomi@Example.org', name: 'Naomi' });
  expect(user).toMatchObject({ email: 'naomi@example.org', emailVerified: true, displayName: null });
  const bareIssuer = providers.environment.GOOGLE_ISSUER.replace('http://', '');
  expect((await signInWith({ sub, email: newEmail(), iss: bareIssuer })).user).toEqual(user);
  await expect(world.logIn(user.email)).rejects.toThrow('401 That email and password don’t match.');
});

test('two first sign-ins at once with an Apple ID that shares no email make one account', async () => {
  const claims = { provider: 'apple', sub: randomUUID(), email: undefined };
  const [first, second] = await Promise.all([signInWith(claims), signInWith(claims)]);
  expect(first.user).toMatchObject({ id: second.user.id, email: null });
  expect((await signInWith({ ...claims, sub: randomUUID() })).user.id).not.toBe(first.user.id);
});

test('a verified account with 70 points has its 70 through a provider with the same verified address', async () => {
  const church = await world.church();
  const [ruth, course] = [await verifyEmail(world, await church.member()), await church.course()];
  await ruth.enroll(course);
  for (const lesson of course.lessons) await ruth.complete(lesson);

  for (const claims of [{ provider: 'google' }, { provider: 'apple', email_verified: 'true' }]) {
    const { user } = await signInWith({ ...claims, email: ruth.email.toUpperCase() });
    expect(user).toMatchObject({ id: ruth.id, totalPoints: 70 });
  }
  expect(await ruth.get('/me/account')).toMatchObject({ hasPassword: true, providers: ['google', 'apple'] });
});

test('an unverified account is linked only once its password is given, and keeps that password', async () => {
  const ruth = await world.person();
  const from = await answer({ email: ruth.email });
  expect(await outcome(exchange(from))).toBe('409 proof_needed');
  expect(await outcome(exchange({ ...from, password: 'not it' }))).toBe('400 wrong_password');
  expect(await linksOf(ruth)).toEqual([]);

  const { body } = await exchange({ ...from, password: PASSWORD });
  expect(body.user).toMatchObject({ id: ruth.id, emailVerified: true });
  expect(await isSignedIn(world, ruth)).toBe(true);
  await world.logIn(ruth.email);
  expect(await outcome(exchange({ ...from, password: PASSWORD }))).toBe('400 bad_id_token');
});

test.each([false, 'false', undefined])(
  'an address whose email_verified is %j is linked only by proof',
  async (flag) => {
    const ruth = await verifyEmail(world, await world.person());
    const from = await answer({ email: ruth.email, email_verified: flag });
    expect(await outcome(exchange(from))).toBe('409 proof_needed');
    const code = await linkingCode(from);
    expect(await outcome(exchange({ ...from, code: otherThan(code) }))).toBe('400 wrong_code');
    expect(await linksOf(ruth)).toEqual([]);

    expect((await exchange({ ...from, code })).body.user.id).toBe(ruth.id);
    expect(await ruth.get('/me/account')).toMatchObject({ hasPassword: true, providers: ['google'] });
  },
);

test('an unverified address needs proof even with no account, so the refusal reveals nothing', async () => {
  const from = await answer({ email_verified: false });
  expect(await outcome(exchange(from))).toBe('409 proof_needed');
  expect(await outcome(exchange({ ...from, password: PASSWORD }))).toBe('400 wrong_password');
  expect((await exchange({ ...from, code: await linkingCode(from) })).body.user.emailVerified).toBe(true);
});

test.each(
  Object.entries({
    async linking(email) {
      const from = await answer({ email });
      return (await exchange({ ...from, code: await linkingCode(from) })).body;
    },
    async recovery(email) {
      const { code } = await recoveryMail(world, email);
      return world.visitor.post('/auth/recovery', { email, code, password: 'my own password' });
    },
  }),
)('proving an unverified address by a %s code ends every earlier way in', async (_name, prove) => {
  const stranger = await world.person();
  const theirs = { provider: 'apple', sub: randomUUID(), email: stranger.email, email_verified: false };
  const linked = (await exchange({ ...(await answer(theirs)), password: PASSWORD })).body;
  expect(linked.user).toMatchObject({ id: stranger.id, emailVerified: false });

  const owner = await prove(stranger.email);
  expect((await world.visitor.get('/me', undefined, bearerOf(owner))).user.emailVerified).toBe(true);
  expect([await isSignedIn(world, stranger), await isSignedIn(world, linked)]).toEqual([false, false]);
  await expect(world.logIn(stranger.email)).rejects.toThrow('401');
  expect(await outcome(exchange(await answer(theirs)))).toBe('409 proof_needed');
});
