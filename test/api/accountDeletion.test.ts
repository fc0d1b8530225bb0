import { createPublicKey, randomUUID, verify } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { runDueJobs } from '../../backend/jobs/scheduler';
import { bearerOf, isSignedIn, openMail, outcome } from '../support/accounts';
import { finish } from '../support/groups';
import { DAY } from '../support/server';
import { startSocialWorld } from '../support/socialWorld';

const world = await startSocialWorld();

test('someone with no password deletes their account, and is then on no board and in no report', async () => {
  const church = await world.church();
  const course = await church.course();
  const claims = { sub: randomUUID(), email: 'naomi@example.org' };
  const naomi = await world.signInWith(claims);
  const as = (verb, path, body = undefined) => world.visitor[verb](path, body, bearerOf(naomi));
  await as('patch', '/me', { displayName: 'Naomi Park' });
  await as('post', '/churches/join', { code: church.inviteCode });
  await as('post', '/enrollments', { courseId: course.id });
  for (const { id } of course.lessons)
    await as('put', '/progress', { lessonId: id, positionSec: 0, completed: true });
  const [{ serial }] = (await as('get', '/certificates')).items;

  const places = [
    '/leaderboard?scope=global',
    '/leaderboard?scope=church',
    `/churches/${church.id}/members`,
    '/reports/members.csv',
    `/certificates/${serial}`,
  ];
  async function showsHer(path) {
    const { body } = await church.admin.send('GET', path);
    return (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).includes('Naomi Park');
  }
  expect(await Promise.all(places.map(showsHer))).not.toContain(false);

  world.clock.advance(DAY);
  await expect(as('delete', '/me')).rejects.toThrow('403');
  await as('post', '/me/proof/code');
  await as('post', '/me/proof', { code: (await openMail(world, claims.email, /Confirm it’s you/)).code });
  await as('delete', '/me');

  expect(await Promise.all(places.map(showsHer))).not.toContain(true);
  expect((await church.admin.get('/leaderboard?scope=global')).me.rank).toBe(1);
  expect((await church.admin.get(`/churches/${church.id}/dashboard`)).courses).toMatchObject([
    { enrolled: 0, active: 0, completed: 0 },
  ]);
  expect((await church.admin.get(`/courses/${course.id}`)).learnerCount).toBe(0);
  expect(await isSignedIn(world, naomi)).toBe(false);
  await openMail(world, claims.email, /was deleted/);
  expect((await world.signInWith({ ...claims, exp: 2 ** 31 })).user).toMatchObject({
    displayName: null,
    totalPoints: 0,
  });
});

test('a last admin is told to hand over first and loses nothing, and a sole member’s church closes', async () => {
  const grace = await world.person();
  const alone = await grace.post('/churches', { name: 'House church' });
  const shared = await grace.post('/churches', { name: 'Hillside' });
  const ruth = await world.person();
  await ruth.post('/churches/join', { code: shared.inviteCode });
  expect((await grace.get('/me/account')).soleAdminOf).toMatchObject([
    { churchName: 'House church', hasOtherMembers: false },
    { churchName: 'Hillside', hasOtherMembers: true },
  ]);

  await expect(grace.delete('/me')).rejects.toThrow(
    '409 Hillside needs an admin. Make someone else an admin first.',
  );
  expect((await grace.get('/me')).memberships).toHaveLength(2);
  await grace.patch(`/churches/${shared.id}/members/${ruth.id}`, { role: 'admin' });
  await grace.delete('/me');
  await expect(ruth.post('/churches/join', { code: alone.inviteCode })).rejects.toThrow('Code not found');
});

test('when two admins delete their accounts at once, one stays', async () => {
  const church = await world.church();
  const admins = [church.admin, await church.member('Second', 'admin')];
  await church.member();
  const outcomes = await Promise.all(admins.map((admin) => outcome(admin.send('DELETE', '/me'))));
  expect(outcomes.sort()).toEqual(['204', '409 last_admin']);
});

test('what a church owns and what others are taking stay, and the rest goes with its files', async () => {
  const church = await world.church();
  const [author, learner] = [await church.member('Author', 'leader'), await world.person()];
  const write = (fields = {}) => world.course(author, { lessons: [{ file: 'one-page.pdf' }], ...fields });
  const [draft, taken, untaken] = [
    await write({ churchId: church.id, visibility: 'draft' }),
    await write(),
    await write(),
  ];
  const fileOf = (course) => course.lessons[0].mediaKey;
  await learner.enroll(taken);
  await author.enroll(untaken);
  await author.delete('/me');
  await runDueJobs(world.services);

  expect(await church.admin.get(`/courses/${draft.id}`)).toMatchObject({ authorId: null, canEdit: true });
  await church.admin.get(`/media/${fileOf(draft)}`);
  expect(await learner.get(`/courses/${taken.id}`)).toMatchObject({ authorId: null, archived: true });
  await learner.get(`/media/${fileOf(taken)}`);
  expect((await learner.complete(taken.lessons[0])).pointsAwarded).toBe(60);
  expect(await world.sql('SELECT FROM courses WHERE id = $1', [untaken.id])).toEqual([]);
  expect((await readdir(world.environment.MEDIA_DIR, { recursive: true })).join()).not.toContain(
    fileOf(untaken),
  );
});

test('another leader’s retried write is not repeated after the person in its reply has gone', async () => {
  const church = await world.church();
  const author = await church.member('Author', 'leader');
  const { id } = await world.course(author, { churchId: church.id, lessons: 1 });
  const rename = () =>
    church.admin.send('PATCH', `/courses/${id}`, { title: 'Renamed' }, { 'Idempotency-Key': id });
  const { version } = (await rename()).body;
  await author.delete('/me');
  expect(await outcome(rename())).toBe('204');
  expect((await church.admin.get(`/courses/${id}`)).version).toBe(version);
});

test('accounts deleted while they learn and lessons change cause no deadlock, and counts stay right', async () => {
  const church = await world.church();
  const course = await church.course({ lessons: 3 });
  const people = await Promise.all(Array.from({ length: 8 }, () => church.member()));
  const written = await Promise.all(people.map((person) => world.course(person, { lessons: 1 })));
  await Promise.all(
    people.map((person) =>
      finish(person, { ...course, lessons: [course.lessons[0]] }, ...written.slice(0, 4)),
    ),
  );

  const keyed = () => ({ 'Idempotency-Key': randomUUID() });
  const replies = await Promise.all([
    church.admin.send('DELETE', `/lessons/${course.lessons[2].id}`),
    ...people.flatMap((person, index) => [
      person.send('PUT', '/progress', { lessonId: course.lessons[1].id, positionSec: 0, completed: true }),
      ...(index % 4 === 0 ? [] : [person.send('DELETE', '/me'), person.send('DELETE', '/me')]),
      person.send('POST', '/enrollments', { courseId: written[4 + (index % 4)].id }, keyed()),
    ]),
  ]);
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  expect((await church.admin.get(`/churches/${church.id}/dashboard`)).courses).toMatchObject([
    { enrolled: 2, completed: 2 },
  ]);
  expect(
    await world.sql(
      'SELECT id FROM courses c WHERE learner_count <> (SELECT count(*) FROM enrollments WHERE course_id = c.id)',
    ),
  ).toEqual([]);
});

test('deletion revokes the app’s access to an Apple ID, under a secret signed with the operator’s key', async () => {
  const { APPLE_ISSUER, APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_PRIVATE_KEY } = world.providers.environment;
  let granted;
  world.providers.apple.service.once('beforeResponse', ({ body }) => (granted = body.refresh_token));
  const answer = { ...(await world.answer({ provider: 'apple' })), authorizationCode: 'from-apple' };
  const session = await world.visitor.post('/auth/social', answer);
  const requests = vi.spyOn(globalThis, 'fetch');
  await world.visitor.delete('/me', undefined, bearerOf(session));

  const [, { body }] = requests.mock.calls.find(([url]) => url === `${APPLE_ISSUER}/revoke`);
  requests.mockRestore();
  expect(Object.fromEntries(body)).toMatchObject({ token: granted, client_id: APPLE_CLIENT_ID });
  const [header, payload, signature] = body.get('client_secret').split('.');
  expect(JSON.parse(Buffer.from(payload, 'base64url').toString())).toMatchObject({
    iss: APPLE_TEAM_ID,
    sub: APPLE_CLIENT_ID,
    aud: APPLE_ISSUER,
  });
  const key = { key: createPublicKey(APPLE_PRIVATE_KEY), dsaEncoding: 'ieee-p1363' };
  expect(
    verify('sha256', Buffer.from(`${header}.${payload}`), key, Buffer.from(signature, 'base64url')),
  ).toBe(true);
});

test('requests that cross a deletion, or repeat it, are told that the account is gone', async () => {
  const church = await world.church();
  const ruth = await church.member();
  const requests = () => [
    ruth.send('PATCH', '/me', { displayName: 'Ruth A.' }),
    ruth.send('GET', '/me'),
    ruth.send('GET', '/home'),
  ];
  let deleted = false;
  const deletion = ruth.delete('/me').then(() => (deleted = true));
  const replies = [];
  while (!deleted) replies.push(...(await Promise.all(requests())));
  await deletion;

  expect(replies.filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);
  expect((await ruth.send('DELETE', '/me')).body.error).toMatchObject({
    code: 'signed_out',
    accountDeleted: true,
  });
});
