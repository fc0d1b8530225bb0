import { afterAll, afterEach, expect, test } from 'vitest';
import { startMailReceiver } from '../../dev/mailReceiver';
import { isSignedIn, newEmail, openMail, outcome } from '../support/accounts';
import { startWorld } from '../support/server';
import { PASSWORD } from '../support/world';

const mails = [];
const faults = { connecting: undefined, recipients: new Map() };
const reply = (line) => line && Object.assign(new Error(line.slice(4)), { responseCode: parseInt(line) });
const smtp = await startMailReceiver((mail) => mails.push(mail), {
  maxClients: 3,
  onConnect: (_session, done) => done(reply(faults.connecting)),
  onRcptTo: ({ address }, _session, done) => done(reply(faults.connecting ?? faults.recipients.get(address))),
});
afterAll(smtp.stop);
afterEach(() => void (faults.connecting = undefined));
const world = { ...(await startWorld({ SMTP_URL: smtp.url })), mails };

const register = (email) => world.visitor.post('/auth/register', { email, password: PASSWORD });
const failuresLogged = () =>
  world.logLines.filter((line) => line.includes('A mail could not be sent')).length;

test('a crowd’s codes all pass through a mail server that allows three connections', async () => {
  const emails = Array.from({ length: 30 }, newEmail);
  await Promise.all(emails.map(register));
  for (const email of emails) await openMail(world, email, /Confirm/);
  expect(mails).toHaveLength(30);
});

test('after a 451 the newest code arrives by itself, and the address isn’t blamed', async () => {
  const email = newEmail();
  faults.recipients.set(email, '451 4.7.1 Greylisted');
  await register(email);
  await expect.poll(failuresLogged).toBeGreaterThan(0);
  const ruth = await world.logIn(email);

  const { status, body } = await ruth.send('POST', '/me/email/code', { email });
  expect([status, body.error.message]).toEqual([503, expect.stringContaining('keep trying')]);
  expect((await ruth.get('/me/account')).codeSentTo).toBeNull();

  faults.recipients.delete(email);
  const { code } = await openMail(world, email, /Confirm/);
  await expect.poll(async () => (await ruth.get('/me/account')).codeSentTo).toBe(email);
  expect((await ruth.put('/me/email', { email, code })).emailVerified).toBe(true);
  expect((await ruth.get('/me/account')).codeSentTo).toBeNull();
});

test.each([
  ['550 5.1.1 No such user', '400 invalid'],
  ['553 5.1.8 Sender domain not found', '503 mail_failed'],
  ['554 5.7.1 Relay access denied', '503 mail_failed'],
  ['550 Go away', '503 mail_failed'],
])('“%s” is reported as %s', async (line, expected) => {
  const [ruth, email] = [await world.person(), newEmail()];
  faults.recipients.set(email, line);
  expect(await outcome(ruth.send('POST', '/me/email/code', { email }))).toBe(expected);
});

test('with mail down, registering signs in, and recovery says so whether or not there is an account', async () => {
  faults.connecting = '554 5.3.2 Closed';
  const ruth = await world.person();
  const recover = async (email) => {
    const { status, body } = await world.visitor.send('POST', '/auth/recovery/code', { email });
    return { status, body };
  };
  expect(await isSignedIn(world, ruth)).toBe(true);
  expect(await outcome(ruth.send('POST', '/me/email/code', { email: ruth.email }))).toBe('503 mail_failed');
  expect(await recover(ruth.email)).toEqual({ ...(await recover(newEmail())), status: 503 });
});
