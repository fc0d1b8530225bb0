import { expect, test } from 'vitest';
import { operatorOf } from '../../backend/operator';
import { readSettings } from '../../backend/settings';
import { isSignedIn, newEmail, openMail, outcome, tablesMentioning } from '../support/accounts';
import { DAY, startWorld } from '../support/server';
import { PASSWORD } from '../support/world';

const world = await startWorld({ OPERATOR_NAME: 'Riverside Chapel' });

const register = (email, password) => world.visitor.send('POST', '/auth/register', { email, password });
const logIn = (email, password) => world.visitor.send('POST', '/auth/login', { email, password });

test('a password is stored as argon2id, and neither it nor the token is stored as it is', async () => {
  const ruth = await world.person();
  const [stored] = await world.sql('SELECT password_hash FROM users WHERE id = $1', [ruth.id]);
  expect(stored.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(await tablesMentioning(world, PASSWORD, ruth.token)).toEqual([]);
});

test('the token’s subject is the user’s id, and no name is made from the email', async () => {
  const { body } = await register(newEmail(), PASSWORD);
  const [header, payload, signature] = body.token.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  expect(claims.sub).toBe(body.user.id);
  expect(body.user).toMatchObject({ displayName: null, emailVerified: false, totalPoints: 0 });

  const other = Buffer.from(JSON.stringify({ ...claims, sub: (await world.person()).id })).toString(
    'base64url',
  );
  expect(await isSignedIn(world, { token: [header, other, signature].join('.') })).toBe(false);
});

test('signing out revokes that device’s token alone, and any token ends after two years', async () => {
  const phone = await world.person();
  const tablet = await world.logIn(phone.email);
  await phone.post('/auth/logout');
  expect(await outcome(phone.send('GET', '/me'))).toBe('401 signed_out');
  world.clock.advance(729 * DAY);
  expect(await isSignedIn(world, tablet)).toBe(true);
  world.clock.advance(2 * DAY);
  expect(await isSignedIn(world, tablet)).toBe(false);
});

test('an email’s case and stray spaces don’t matter', async () => {
  const { body } = await register(' Ruth.Adeyemi@Example.ORG\u00A0', PASSWORD);
  expect(body.user.email).toBe('ruth.adeyemi@example.org');
  expect((await logIn('\u200BRUTH.adeyemi@example.org ', PASSWORD)).body.user.id).toBe(body.user.id);
  expect(await outcome(register('ruth.ADEYEMI@example.org', PASSWORD))).toBe('409 email_taken');
});

test.each([
  ['7 letters', 'x'.repeat(7), 400],
  ['8 spaces', ' '.repeat(8), 201],
  ['4 emoji', '🙏'.repeat(4), 400],
  ['128 emoji', '🙏'.repeat(128), 201],
  ['129 letters', 'x'.repeat(129), 400],
])('a password is any 8 to 128 characters: %s', async (_name, password, status) => {
  expect((await register(newEmail(), password)).status).toBe(status);
});

test('a password counts to its last character, however a keyboard encodes its accents', async () => {
  const [email, password] = [newEmail(), 'é'.repeat(100)];
  await register(email, password);
  expect((await logIn(email, password.normalize('NFD'))).status).toBe(200);
  expect((await logIn(email, `${password} `)).status).toBe(401);
});

test('ten wrong passwords slow an account, with the same replies for an address that has none', async () => {
  const [ruth, neighbour] = [await world.person(), await world.person()];
  const unknown = newEmail();
  for (let guess = 1; guess <= 11; guess++) {
    const [known, other] = [await logIn(ruth.email, 'not it'), await logIn(unknown, 'not it')];
    expect(known.status).toBe(guess <= 10 ? 401 : 429);
    expect([other.status, other.body]).toEqual([known.status, known.body]);
  }
  expect(await outcome(logIn(ruth.email.toUpperCase(), PASSWORD))).toBe('429 too_many_tries');
  for (let time = 0; time < 12; time++) await world.logIn(neighbour.email);
});

test('registering sends a code in a mail with a laid-out part and a plain one', async () => {
  const ruth = await world.person('<b>Win a prize</b>');
  const mail = await openMail(world, ruth.email, /Confirm your email/);
  expect(mail.html).toContain(`>${mail.code}</p>`);
  expect(mail.text).toContain('Sent by Riverside Chapel. Questions? Write to hello@pathlamp.example.');
  expect(mail.html + mail.text).not.toContain('prize');
  expect((await ruth.put('/me/email', { email: ruth.email, code: mail.code })).emailVerified).toBe(true);
});

test('text in a mail stays text', async () => {
  const to = newEmail();
  await world.services.mailer.send({
    to,
    subject: 'A <i>report</i>',
    paragraphs: ['<a href="x">Tom & Ann</a>'],
  });
  const mail = await openMail(world, to, /report/);
  expect(mail.html).not.toMatch(/<a |<i>/);
  expect(mail.text).toContain('<a href="x">Tom & Ann</a>');
});

test('with no provider set up, none is offered or accepted', async () => {
  expect(await world.visitor.get('/about')).toEqual({
    operator: { name: 'Riverside Chapel', email: 'hello@pathlamp.example' },
    providers: [],
    signUp: 'open',
  });
  const answer = { provider: 'google', idToken: 'a.b.c', nonce: 'n'.repeat(32) };
  expect(await outcome(world.visitor.send('POST', '/auth/social', answer))).toBe('400 invalid');
});

test.each([
  [{ MAIL_FROM: '"Grace, Leeds" <hi@grace.example>' }, 'Grace, Leeds', 'hi@grace.example'],
  [{ MAIL_FROM: 'hi@grace.example' }, 'hi@grace.example', 'hi@grace.example'],
  [{ OPERATOR_NAME: 'Grace', OPERATOR_EMAIL: 'office@grace.example' }, 'Grace', 'office@grace.example'],
])('the operator comes from the settings: %j', (given, name, email) => {
  expect(operatorOf(readSettings({ ...world.environment, ...given }))).toEqual({ name, email });
});

test('a broken or incomplete Apple key stops the server with the setting’s name', () => {
  const read = (given) => () => readSettings({ ...world.environment, ...given });
  expect(read({ APPLE_PRIVATE_KEY: 'AuthKey.p8' })).toThrow('APPLE_PRIVATE_KEY must hold');
  expect(read({ APPLE_TEAM_ID: 'TEAM' })).toThrow('APPLE_KEY_ID must be set with APPLE_TEAM_ID.');
});

test('a token without its signature opens nothing, and ends its own sign-in alone', async () => {
  const ruth = await world.person();
  const tablet = await world.logIn(ruth.email);
  const unsignedToken = ruth.token.replace(/\.[^.]*$/, '');
  expect(await isSignedIn(world, { token: unsignedToken })).toBe(false);

  await world.visitor.post('/auth/revoke', { unsignedToken });
  await world.visitor.post('/auth/revoke', { unsignedToken });

  expect([await isSignedIn(world, ruth), await isSignedIn(world, tablet)]).toEqual([false, true]);
});
