import { emailedCode } from '@pathlamp/domain/auth';
import { expect, test } from 'vitest';
import { deleteExpiredRows } from '../../backend/queries/jobs/cleanup';
import {
  isSignedIn,
  newEmail,
  openMail,
  otherThan,
  outcome,
  recoveryMail,
  verifyEmail,
} from '../support/accounts';
import { DAY, MINUTE, startWorld } from '../support/server';
import { PASSWORD } from '../support/world';

const world = await startWorld();
const NEW_PASSWORD = 'a lamp to my feet';

const ask = (email) => world.visitor.send('POST', '/auth/recovery/code', { email });
const recover = (email, code, password = NEW_PASSWORD) =>
  world.visitor.send('POST', '/auth/recovery', { email, code, password });
const keyOf = (mail) => new URL(mail.link).hash.slice(1);
const times = (count, request) => Promise.all(Array.from({ length: count }, () => outcome(request())));

test('a code resets the password once, signs in, and ends the other sign-ins', async () => {
  const ruth = await verifyEmail(world, await world.person());
  const mail = await recoveryMail(world, ruth.email);
  expect(await outcome(recover(ruth.email, mail.code, 'short'))).toBe('400 invalid');

  const { body } = await recover(ruth.email.toUpperCase(), mail.code);
  expect(body.user.id).toBe(ruth.id);
  expect([await isSignedIn(world, body), await isSignedIn(world, ruth)]).toEqual([true, false]);
  await world.logIn(ruth.email, NEW_PASSWORD);
  await expect(world.logIn(ruth.email, PASSWORD)).rejects.toThrow('401');
  for (const used of [mail.code, keyOf(mail)])
    expect(await outcome(recover(ruth.email, used))).toBe('400 wrong_code');
  await openMail(world, ruth.email, /password was changed/);
});

test('a code sent three times at once works once', async () => {
  const { email } = await world.person();
  const { code } = await recoveryMail(world, email);
  expect((await times(3, () => recover(email, code))).sort()).toEqual([
    '200',
    '400 wrong_code',
    '400 wrong_code',
  ]);
});

test('a code and its link last 30 minutes', async () => {
  const { email } = await world.person();
  const start = world.clock.advance(0);
  const mail = await recoveryMail(world, email);
  world.clock.set(start + 30 * MINUTE);
  for (const late of [mail.code, keyOf(mail)])
    expect(await outcome(recover(email, late))).toBe('400 wrong_code');
  world.clock.set(start + 29 * MINUTE);
  expect(await outcome(recover(email, mail.code))).toBe('200');
});

test('a code is good only for its own address and purpose, and until the next is sent', async () => {
  const [ruth, other] = [await world.person(), await world.person()];
  const verification = await openMail(world, ruth.email, /Confirm your email/);
  const earlier = await recoveryMail(world, ruth.email);
  const others = await recoveryMail(world, other.email);
  const latest = await recoveryMail(world, ruth.email);
  for (const code of [verification.code, earlier.code, keyOf(earlier), others.code, keyOf(others)])
    expect(await outcome(recover(ruth.email, code))).toBe('400 wrong_code');
  expect(await outcome(recover(ruth.email, latest.code))).toBe('200');
});

test('codes are stored as digests, with no address, and cleared away afterwards', async () => {
  const { email } = await world.person();
  const mail = await recoveryMail(world, email);
  const stored = (await world.sql('SELECT * FROM emailed_codes')).flatMap(Object.values).join();
  for (const secret of [mail.code, keyOf(mail), email]) expect(stored).not.toContain(secret);
  await deleteExpiredRows(world.services.db, new Date(Date.now() + 2 * DAY));
  expect(await world.sql('SELECT FROM emailed_codes')).toEqual([]);
});

test('recovery answers the same for an address with no account, and mails it nothing', async () => {
  async function replies(email) {
    const all = [];
    for (let time = 0; time < 6; time++) all.push(await ask(email), await recover(email, 'f'.repeat(32)));
    return all.map(({ status, body }) => [status, body]);
  }
  const [unknown, { email }] = [newEmail(), await world.person()];
  expect(await replies(unknown)).toEqual(await replies(email));
  await openMail(world, email, /Reset/);
  expect(world.mails.filter(({ recipients }) => recipients.includes(unknown))).toEqual([]);
});

test('a code allows five tries, also side by side, and a new one works again', async () => {
  const { email } = await world.person();
  const guessedAt = await recoveryMail(world, email);
  await times(5, () => recover(email, otherThan(guessedAt.code)));
  expect(await outcome(recover(email, guessedAt.code))).toBe('400 wrong_code');
  await times(40, () => recover(email, otherThan(guessedAt.code)));

  const { code } = await recoveryMail(world, email);
  await times(4, () => recover(email, otherThan(code)));
  expect(await outcome(recover(email, code))).toBe('200');
});

test('with every limit used up by someone else, the owner still gets back in by the mail’s link', async () => {
  const { email, id } = await world.person();
  world.clock.advance(0);
  expect(
    await times(11, () => world.visitor.send('POST', '/auth/login', { email, password: 'a guess' })),
  ).toContain('429 too_many_tries');
  for (let round = 0; round < 4; round++) {
    const { code } = await recoveryMail(world, email);
    await times(5, () => recover(email, otherThan(code)));
  }
  const newest = await recoveryMail(world, email);
  expect(await outcome(ask(email))).toBe('429 too_many_tries');
  expect(await outcome(recover(email, newest.code)), 'the 21st try of the day').toBe('400 wrong_code');

  expect((await recover(email, keyOf(newest))).body.user.id).toBe(id);
  expect((await world.logIn(email, NEW_PASSWORD)).id).toBe(id);
});

test('the day’s count of tries starts again the next day', async () => {
  const { email } = await world.person();
  await recoveryMail(world, email);
  await world.sql('UPDATE emailed_codes SET tries_today = 20');
  world.clock.advance(DAY);
  expect(await outcome(recover(email, (await recoveryMail(world, email)).code))).toBe('200');
});

test.each([' 012 789 ', '012-789\n', '012\u00A0789', '０１２７８９', '٠١٢٧٨٩', '۰۱۲۷۸۹'])(
  'a code can be typed or pasted as %j',
  (typed) => expect(emailedCode.parse(typed)).toBe('012789'),
);
