import { expect, test } from 'vitest';
import { startWorld } from '../support/server';

const world = await startWorld();
const titles = (courses) => courses.map(({ title }) => title);

test('enrolling again, even five times at once, gives the one enrollment', async () => {
  const church = await world.church();
  const [course, ruth] = await Promise.all([church.course(), church.member()]);
  const [first, ...repeats] = await Promise.all(Array.from({ length: 5 }, () => ruth.enroll(course)));
  expect(first).toMatchObject({ churchId: church.id, status: 'active', percent: 0 });
  expect(repeats).toEqual(Array(4).fill(first));
  expect((await ruth.get(`/courses/${course.id}`)).learnerCount).toBe(1);
});

test('joining a course’s church later attaches the enrollment, and earlier points stay global only', async () => {
  const church = await world.church();
  const [course, ruth] = await Promise.all([church.course({ visibility: 'public' }), world.person()]);
  expect((await ruth.post('/enrollments', { courseId: course.id, churchId: church.id })).churchId).toBeNull();
  await ruth.complete(course.lessons[0]);
  await ruth.post('/churches/join', { code: church.inviteCode });

  expect((await ruth.complete(course.lessons[1])).enrollment.churchId).toBe(church.id);
  expect(await ruth.get('/me')).toMatchObject({ user: { totalPoints: 70 }, memberships: [{ points: 60 }] });
});

test('Home continues courses of every church, and assigns the selected church’s that are not started', async () => {
  const [riverside, hillside] = await Promise.all([world.church(), world.church('Hillside')]);
  const ruth = await riverside.member();
  await ruth.post('/churches/join', { code: hillside.inviteCode });
  await riverside.course({ title: 'For the church' });
  await riverside.course({ title: 'For everyone', visibility: 'public' });
  await riverside.course({ title: 'A draft', visibility: 'draft' });
  await hillside.course({ title: 'Waiting at Hillside' });
  await ruth.enroll(await riverside.course({ title: 'Started here' }));
  await ruth.enroll(await hillside.course({ title: 'Started there' }));

  const home = await ruth.get(`/home?churchId=${riverside.id}`);
  expect(titles(home.assigned)).toEqual(['For the church', 'For everyone']);
  expect(titles(home.continueLearning.map(({ course }) => course))).toEqual([
    'Started there',
    'Started here',
  ]);
  expect((await hillside.admin.get(`/home?churchId=${riverside.id}`)).assigned).toEqual([]);
});

test('leaving a church closes its courses that are not public, and only those', async () => {
  const church = await world.church();
  const ruth = await church.member();
  const [inside, open] = [
    await church.course(),
    await church.course({ title: 'Open', visibility: 'public' }),
  ];
  for (const course of [inside, open]) await ruth.enroll(course);
  await ruth.delete(`/churches/${church.id}/members/${ruth.id}`);

  await expect(ruth.complete(inside.lessons[0])).rejects.toThrow('404');
  expect(await ruth.complete(open.lessons[0])).toMatchObject({
    pointsAwarded: 10,
    enrollment: { churchId: null },
  });
  expect((await ruth.get('/home')).continueLearning).toMatchObject([{ courseId: open.id }]);
});

test('a create that is retried under its idempotency key, even at once, makes one thing', async () => {
  const grace = await world.person();
  const create = (name) => grace.send('POST', '/churches', { name }, { 'Idempotency-Key': 'once' });
  const replies = await Promise.all([create('New Life'), create('New Life'), create('New Life')]);
  expect(new Set(replies.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);
  expect((await create('Another')).body.error.code).toBe('key_reused');
  expect((await grace.get('/me')).memberships).toHaveLength(1);
});
