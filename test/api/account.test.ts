import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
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
import { MINUTE } from '../support/server';
import { startSocialWorld } from '../support/socialWorld';
import { PASSWORD } from '../support/world';

const world = await startSocialWorld({ LOG_LEVEL: 'debug' });
const NEW_PASSWORD = 'a lamp to my feet';

const keyed = () => ({ 'Idempotency-Key': randomUUID() });
const sendAs = (session) => (method, path, body) => world.visitor.send(method, path, body, bearerOf(session));

async function codeFor(person, email) {
  await person.post('/me/email/code', { email });
  return (await openMail(world, email, /Confirm your email/)).code;
}

test('an email changes only when the code sent to the new address is entered, and the old one is told', async () => {
  const ruth = await verifyEmail(world, await world.person());
  const email = newEmail();
  const code = await codeFor(ruth, email);
  const pendingRecovery = await recoveryMail(world, ruth.email);
  expect(await outcome(ruth.send('PUT', '/me/email', { email: newEmail(), code }))).toBe('400 wrong_code');
  expect(await outcome((await world.person()).send('PUT', '/me/email', { email, code }))).toBe(
    '400 wrong_code',
  );
  expect((await ruth.get('/me')).user.email).toBe(ruth.email);

  expect(await ruth.put('/me/email', { email, code })).toMatchObject({ email, emailVerified: true });
  expect((await openMail(world, ruth.email, /email was changed/)).text).toContain(email);
  await world.logIn(email);
  await expect(world.logIn(ruth.email)).rejects.toThrow('401');
  const late = { email: ruth.email, code: pendingRecovery.code, password: NEW_PASSWORD };
  expect((await world.visitor.send('POST', '/auth/recovery', late)).status).toBe(404);
});

test('another account’s email can’t be taken, and that is told only after its code', async () => {
  const [ruth, { email }] = [await world.person(), await verifyEmail(world, await world.person())];
  const code = await codeFor(ruth, email);
  expect(await outcome(ruth.send('PUT', '/me/email', { email, code }))).toBe('409 email_taken');
});

test('wrong codes are counted also when they carry idempotency keys', async () => {
  const ruth = await world.person();
  const { email } = ruth;
  const { code } = await openMail(world, email, /Confirm your email/);
  for (const typed of [...Array(5).fill(otherThan(code)), code])
    expect(await outcome(ruth.send('PUT', '/me/email', { email, code: typed }, keyed()))).toBe(
      '400 wrong_code',
    );
  world.clock.advance(60 * MINUTE);
  expect((await ruth.put('/me/email', { email, code: await codeFor(ruth, email) })).emailVerified).toBe(true);
});

test('a new password ends the other sign-ins and keeps this one', async () => {
  const phone = await verifyEmail(world, await world.person());
  const tablet = await world.logIn(phone.email);
  await phone.put('/me/password', { password: NEW_PASSWORD });
  expect([await isSignedIn(world, phone), await isSignedIn(world, tablet)]).toEqual([true, false]);
  await world.logIn(phone.email, NEW_PASSWORD);
  await expect(world.logIn(phone.email)).rejects.toThrow('401');
  await openMail(world, phone.email, /password was changed/);
});

test('when two devices change the password at once, one wins and stays signed in', async () => {
  const phone = await world.person();
  const devices = [phone, await world.logIn(phone.email)];
  const change = (device, index) =>
    outcome(device.send('PUT', '/me/password', { password: `password ${index}` }));
  const outcomes = await Promise.all(devices.map(change));
  const winner = outcomes.indexOf('204');
  expect(outcomes[1 - winner]).toBe('401 signed_out');
  expect(await isSignedIn(world, devices[winner])).toBe(true);
  await world.logIn(phone.email, `password ${winner}`);
});

test('signing out other devices leaves this one, and other people', async () => {
  const [phone, neighbour] = [await world.person(), await world.person()];
  const tablet = await world.logIn(phone.email);
  expect((await phone.get('/me/account')).otherDevices).toBe(1);
  await phone.delete('/me/other-sessions');
  expect((await phone.get('/me/account')).otherDevices).toBe(0);
  expect([await isSignedIn(world, tablet), await isSignedIn(world, neighbour)]).toEqual([false, true]);
});

test('after 10 minutes, a new email, a new password and deletion need a proof on that device', async () => {
  world.clock.advance(0);
  const phone = await world.person();
  const tablet = await world.logIn(phone.email);
  const changeEmail = (device) => outcome(device.send('POST', '/me/email/code', { email: newEmail() }));
  world.clock.advance(10 * MINUTE);
  expect(await changeEmail(phone)).toBe('204');

  world.clock.advance(1000);
  expect(await changeEmail(phone)).toBe('403 proof_needed');
  expect(await outcome(phone.send('POST', '/me/proof', {}))).toBe('400 invalid');
  expect(await outcome(phone.send('POST', '/me/proof', { password: 'not it' }))).toBe('400 wrong_password');
  expect(await outcome(phone.send('POST', '/me/proof', { code: '123456' }))).toBe('400 wrong_code');
  expect(await outcome(phone.send('PUT', '/me/password', { password: NEW_PASSWORD }))).toBe(
    '403 proof_needed',
  );
  expect(await outcome(phone.send('DELETE', '/me'))).toBe('403 proof_needed');

  await phone.post('/me/proof', { password: PASSWORD });
  expect([await changeEmail(phone), await changeEmail(tablet)]).toEqual(['204', '403 proof_needed']);
});

test('guessing the password from a signed-in phone is slowed, and an emailed code still proves', async () => {
  const ruth = await world.person();
  world.clock.advance(11 * MINUTE);
  const guess = () => outcome(ruth.send('POST', '/me/proof', { password: 'a guess' }, keyed()));
  expect(await Promise.all(Array.from({ length: 11 }, guess))).toContain('429 too_many_tries');
  await ruth.post('/me/proof/code');
  await ruth.post('/me/proof', { code: (await openMail(world, ruth.email, /Confirm it’s you/)).code });
  await ruth.put('/me/password', { password: NEW_PASSWORD });
  await world.logIn(ruth.email, NEW_PASSWORD);
});

test('someone with only an Apple ID proves with it, not with another, and adds an email and a password', async () => {
  const claims = { provider: 'apple', sub: randomUUID(), email: undefined };
  const send = sendAs(await world.signInWith(claims));
  const someoneElse = { ...claims, sub: randomUUID() };
  await world.signInWith(someoneElse);
  world.clock.advance(11 * MINUTE);
  expect(await outcome(send('POST', '/me/proof', { answer: await world.answer(someoneElse) }))).toBe(
    '400 invalid',
  );
  const answer = await world.answer(claims);
  expect(await outcome(send('POST', '/me/proof', { answer }))).toBe('204');
  expect(await outcome(send('POST', '/me/proof', { answer }))).toBe('400 bad_id_token');

  const email = newEmail();
  expect(await outcome(send('PUT', '/me/password', { password: PASSWORD }))).toBe('400 invalid');
  await send('POST', '/me/email/code', { email });
  await send('PUT', '/me/email', { email, code: (await openMail(world, email, /Confirm your email/)).code });
  await send('PUT', '/me/password', { password: PASSWORD });
  expect(await (await world.logIn(email)).get('/me/account')).toMatchObject({ providers: ['apple'] });
});

test('no password, code, token or follow-up note appears in a log, even when requests fail', async () => {
  const church = await world.church();
  const ruth = await church.member();
  const { email } = ruth;
  const [mail, answer] = [await recoveryMail(world, email), await world.answer()];
  const note = 'Her mother is unwell';
  const followUp = { churchId: church.id, memberId: ruth.id, note };

  await church.admin.post('/followups', followUp);
  await world.visitor.send('POST', '/auth/login', { email, password: NEW_PASSWORD });
  await fetch(`${world.origin}/api/auth/social/return`, {
    method: 'POST',
    body: new URLSearchParams({ state: 'web.abcdefgh', id_token: answer.idToken }),
  });
  await world.visitor.send('POST', '/auth/social', { ...answer, provider: 'apple' });
  await fetch(`${world.origin}/api/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: `{"password": ${PASSWORD}`,
  });
  // PostgreSQL quotes the whole row that breaks a constraint.
  const tables = ['follow_ups', 'sessions'];
  for (const table of tables)
    await world.sql(`ALTER TABLE ${table} ADD CONSTRAINT broken CHECK (false) NOT VALID`);
  const quiet = vi.spyOn(console, 'error').mockReturnValue();
  const failures = [
    await church.admin.send('POST', '/followups', followUp),
    await world.visitor.send('POST', '/auth/login', { email, password: PASSWORD }),
    await world.visitor.send('POST', '/auth/social', answer),
    await world.visitor.send('POST', '/auth/recovery', { email, code: mail.code, password: NEW_PASSWORD }),
  ];
  quiet.mockRestore();
  for (const table of tables) await world.sql(`ALTER TABLE ${table} DROP CONSTRAINT broken`);

  expect(failures.map(({ status }) => status)).toEqual([500, 500, 500, 500]);
  const log = world.logLines.join('');
  expect(log).toContain('violates check constraint');
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${mail.code}\\b`));
  for (const secret of [
    PASSWORD,
    NEW_PASSWORD,
    note,
    ruth.token,
    church.admin.token,
    answer.idToken,
    answer.nonce,
    new URL(mail.link).hash.slice(1),
    email,
  ])
    expect(log).not.toContain(secret);
});
