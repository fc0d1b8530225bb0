import { expect, test } from 'vitest';
import { newEmail, openMail, outcome, verifyEmail } from '../support/accounts';
import { startSocialWorld } from '../support/socialWorld';
import { PASSWORD } from '../support/world';

const OPERATOR = 'pastor@example.org';
const world = await startSocialWorld({ SIGN_UP: 'invited', OPERATOR_EMAIL: 'Pastor@Example.org' });

const register = (email, inviteCode = undefined) =>
  outcome(world.visitor.send('POST', '/auth/register', { email, password: PASSWORD, inviteCode }));
const social = (input) => outcome(world.visitor.send('POST', '/auth/social', input));
const createChurch = (person) => person.send('POST', '/churches', { name: 'Riverside Chapel' });

await register(OPERATOR);
const pastor = await world.logIn(OPERATOR);
const whileUnverified = {
  creating: await outcome(createChurch(pastor)),
  changingEmail: await outcome(pastor.send('POST', '/me/email/code', { email: newEmail() })),
};
const { body: church } = await createChurch(await verifyEmail(world, pastor));

test('the operator’s address needs no code, but gives nothing until it is verified', () => {
  expect(whileUnverified).toEqual({ creating: '403 forbidden', changingEmail: '403 forbidden' });
  expect(church.name).toBe('Riverside Chapel');
});

test('registering needs a live church or group code, and without one reveals no account', async () => {
  const group = await pastor.post(`/churches/${church.id}/groups`, { name: 'Tuesday' });
  const { body: other } = await createChurch(pastor);
  await pastor.post(`/churches/${other.id}/invite-code`);
  const email = newEmail();

  for (const code of [undefined, '', 'AAAAAAAA', other.inviteCode])
    expect(await register(email, code)).toBe('403 invite_needed');
  expect(await register(email, ` ${church.inviteCode.toLowerCase()} `)).toBe('201');
  expect(await register(newEmail(), group.inviteCode)).toBe('201');
  expect(await register(email)).toBe('403 invite_needed');
});

test.each([{ provider: 'google' }, { provider: 'apple' }, { provider: 'apple', email: undefined }])(
  'a first sign-in with %j needs a code too, and later ones don’t',
  async (claims) => {
    const identity = { ...claims, sub: newEmail() };
    const answer = await world.answer(identity);
    expect(await social(answer)).toBe('403 invite_needed');
    expect(await social({ ...answer, inviteCode: church.inviteCode })).toBe('200');
    expect(await social(await world.answer(identity))).toBe('200');
  },
);

test('proving an address by mail is no way around it, and the refusal doesn’t use up the mailed code', async () => {
  const email = newEmail();
  const answer = await world.answer({ email, email_verified: false });
  await world.visitor.post('/auth/social/code', answer);
  const { code } = await openMail(world, email, /Finish signing in/);
  expect(await social({ ...answer, code })).toBe('403 invite_needed');
  expect(await social({ ...answer, code, inviteCode: church.inviteCode })).toBe('200');
});

test('a member creates a church only once they are an admin', async () => {
  const email = newEmail();
  await register(email, church.inviteCode);
  const ruth = await verifyEmail(world, await world.logIn(email));
  await ruth.post('/churches/join', { code: church.inviteCode });
  expect(await outcome(createChurch(ruth))).toBe('403 forbidden');
  await pastor.patch(`/churches/${church.id}/members/${ruth.id}`, { role: 'admin' });
  expect(await outcome(createChurch(ruth))).toBe('201');
});
