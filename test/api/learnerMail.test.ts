import { leadingCourse, withPathwayDates } from '@pathlamp/domain/home/lead';
import { beforeEach, expect, test } from 'vitest';
import { verifyEmail } from '../support/accounts';
import { assign, finish, forGroups, makeGroup, makePathway } from '../support/groups';
import { linksIn, mailsTo, runMailAt, startMailingChurch, verified } from '../support/reminders';
import { MINUTE, startWorld } from '../support/server';
import { study } from '../support/tracking';

const world = await startWorld();
// A Monday.
beforeEach(() => void world.clock.set('2027-03-01T06:00Z'));

const runAt = (time, person) => runMailAt(world, `2027-${time}Z`, person);
const lessonPath = (course, index) => `/course/${course.id}/lesson/${course.lessons[index].id}`;
const lastLinks = (person) => linksIn(mailsTo(world, person).at(-1));
const ASSIGNED = 'A new course for you: Foundations of Faith';
const AWAY = 'Your place in “Foundations of Faith” is saved';

test('an assigned course is told once, from 09:00 to 20:00 on the person’s own clock, in one mail a day', async () => {
  const { church, ruth } = await startMailingChurch(world, 'Europe/London');
  await ruth.patch('/me', { timeZone: 'America/New_York' });
  const course = await church.course();
  expect(await runAt('03-01T13:59', ruth)).toEqual([]);
  expect(await runAt('03-02T01:00', ruth)).toEqual([]);
  expect(await runAt('03-02T14:00', ruth)).toEqual([ASSIGNED]);
  expect(lastLinks(ruth)[0]).toBe(`${lessonPath(course, 0)}?start=1`);

  await church.course({ title: 'Baptism' });
  world.clock.advance(MINUTE);
  const third = await church.course({ title: 'Rest <b>& play</b>' });
  expect(await runAt('03-02T15:00', ruth)).toEqual([]);
  expect(await runAt('03-04T00:59', ruth)).toEqual(['A new course for you: Baptism']);
  expect(lastLinks(ruth)[1]).toBe(`${lessonPath(third, 0)}?start=1`);
  expect(mailsTo(world, ruth).at(-1).html).not.toContain('<b>');
  expect(await runAt('03-04T14:00', ruth)).toEqual([]);
});

test('only a course that is theirs is told: not an optional one, another group’s, or a later step', async () => {
  const { church, admin, ruth } = await startMailingChurch(world);
  const [first, second, optional, youth] = await Promise.all(
    ['First', 'Second', 'Optional', 'Youth'].map((title) => church.course({ title })),
  );
  const friday = await makeGroup(church, 'Friday');
  await makePathway(church, [first, 'Baptised', second]);
  await assign(church, optional, { audience: 'optional' });
  await assign(church, youth, forGroups(friday));
  expect(await runAt('03-01T09:00', ruth)).toEqual(['A new course for you: First']);
  expect(mailsTo(world, ruth)[0].text).not.toMatch(/Second|Optional|Youth/);

  await finish(ruth, first);
  expect(await runAt('03-02T09:00', ruth)).toEqual(['A new course for you: Second']);
  expect(await runAt('03-03T09:00', ruth)).toEqual([]);
  await admin.put(`/groups/${friday.id}/members/${ruth.id}`, { leads: false });
  expect(await runAt('03-03T09:01', ruth)).toEqual(['A new course for you: Youth']);
});

test('a due date is told three days ahead on the church’s calendar, and again if it moves', async () => {
  const { church, ruth } = await startMailingChurch(world, 'Pacific/Auckland');
  const course = await church.course();
  await assign(church, course, { audience: 'everyone', dueOn: '2027-03-06' });
  await study(ruth, course, 1);
  expect(await runAt('03-01T20:00', ruth)).toEqual([]);
  expect(await runAt('03-02T20:00', ruth)).toEqual(['“Foundations of Faith” is due on Saturday 6 March']);
  expect(lastLinks(ruth)[0]).toBe(lessonPath(course, 1));
  expect(await runAt('03-03T20:00', ruth)).toEqual([]);
  await assign(church, course, { audience: 'everyone', dueOn: '2027-03-08' });
  expect(await runAt('03-04T20:00', ruth)).toEqual(['“Foundations of Faith” is due on Monday 8 March']);
});

test.each([
  ['America/New_York', '2027-03-07', ['03-07T14:00', '03-14T13:00', '03-21T13:00']],
  ['America/New_York', '2027-10-31', ['10-31T13:00', '11-07T14:00', '11-14T14:00']],
  ['Pacific/Auckland', '2027-03-28', ['03-27T20:00', '04-03T21:00', '04-10T21:00']],
  ['Pacific/Auckland', '2027-09-19', ['09-18T21:00', '09-25T20:00', '10-02T20:00']],
])(
  'in %s, a weekly plan from %s keeps Sunday at 09:00 as the clocks change',
  async (zone, startsOn, times) => {
    const { church, admin, ruth } = await startMailingChurch(world, zone);
    const course = await church.course({ lessons: 3 });
    await admin.put(`/courses/${course.id}/pace`, { every: 'week', startsOn });
    await ruth.enroll(course);
    for (const [index, time] of times.entries()) {
      expect(await runMailAt(world, Date.parse(`2027-${time}Z`) - MINUTE, ruth)).toEqual([]);
      expect(await runAt(time, ruth)).toEqual([`This week: Lesson ${index + 1}`]);
      expect(lastLinks(ruth)[0]).toBe(lessonPath(course, index));
    }
  },
);

test('on their own plan, nobody is told of a lesson that they began, did early, or moved to today', async () => {
  const { church, admin, ruth } = await startMailingChurch(world);
  const course = await church.course({ lessons: 4 });
  await admin.put(`/courses/${course.id}/pace`, { every: 'week' });
  await ruth.enroll(course);
  expect(await runAt('03-01T09:00', ruth)).toEqual([]);
  await study(ruth, course, 2);
  expect(await runAt('03-08T12:00', ruth)).toEqual([]);
  expect(await runAt('03-15T09:00', ruth)).toEqual(['This week: Lesson 3']);
  expect(await runAt('03-22T09:00', ruth)).toEqual(['This week: Lesson 4']);
  expect(await runAt('03-24T09:00', ruth)).toEqual([]);
  await ruth.post(`/courses/${course.id}/pace/today`);
  expect(await runAt('03-24T09:01', ruth)).toEqual([]);
  expect(await runAt('03-31T09:00', ruth)).toEqual(['This week: Lesson 4']);
});

test('seven days away is told once, whatever else they left open, until they return', async () => {
  const [author, ruth] = [await world.person(), await world.person()];
  const [course, other] = [await world.course(author), await world.course(author, { title: 'Psalms' })];
  await verified(world, ruth);
  await study(ruth, course, 1);
  world.clock.set('2027-03-03T12:00Z');
  await ruth.enroll(other);
  expect(await runAt('03-07T19:00', ruth)).toEqual([]);
  expect(await runAt('03-08T09:00', ruth)).toEqual([AWAY]);
  expect(lastLinks(ruth)[0]).toBe(lessonPath(course, 1));
  expect(await runAt('04-01T12:00', ruth)).toEqual([]);

  await ruth.stopAt(course.lessons[1], 5);
  expect(await runAt('04-08T11:59', ruth)).toEqual([]);
  expect(await runAt('04-08T12:00', ruth)).toEqual([AWAY]);
});

test('a reminder comes on the chosen days at the chosen time, and is that day’s one mail', async () => {
  const { church, ruth } = await startMailingChurch(world, 'America/New_York');
  const course = await church.course();
  await ruth.enroll(course);
  expect((await ruth.get('/me/mail')).reminder).toBeNull();
  await ruth.patch('/me/mail', { away: false, reminder: { days: [2, 7], time: '21:30' } });
  expect(await runAt('03-02T02:30', ruth)).toEqual([]);

  const baptism = await church.course({ title: 'Baptism' });
  const reminder = ['Time for “Foundations of Faith”'];
  expect(await runAt('03-02T14:00', ruth)).toEqual([]);
  expect(await runAt('03-03T02:29', ruth)).toEqual([]);
  expect(await runAt('03-03T02:30', ruth)).toEqual(reminder);
  expect(mailsTo(world, ruth)[0].text).toContain('Baptism\nNew from Riverside Chapel');
  expect(await runAt('03-08T14:00', ruth), 'Sunday’s is no longer true on Monday').toEqual([]);
  expect(await runAt('03-15T01:30', ruth), 'after the clocks change').toEqual(reminder);

  await finish(ruth, course, baptism);
  expect(await runAt('03-17T01:30', ruth)).toEqual([]);
});

test('a reminder that is set after its time waits for the next day', async () => {
  const { church, ruth } = await startMailingChurch(world);
  await ruth.enroll(await church.course());
  world.clock.set('2027-03-01T15:00Z');
  await ruth.patch('/me/mail', { reminder: { days: [1, 2], time: '07:00' } });
  expect(await runAt('03-01T15:01', ruth)).toEqual([]);
  expect(await runAt('03-02T07:00', ruth)).toHaveLength(1);
});

test.each(
  Object.entries({
    finished: ({ ruth, course }) => finish(ruth, course),
    left: ({ ruth, church }) => ruth.delete(`/churches/${church.id}/members/${ruth.id}`),
    'was removed': ({ admin, ruth, church }) => admin.delete(`/churches/${church.id}/members/${ruth.id}`),
    'turned those kinds off': ({ ruth }) =>
      ruth.patch('/me/mail', { away: false, due: false, lesson: false }),
    'deleted their account': async ({ ruth }) => (await world.logIn(ruth.email)).delete('/me'),
    'had their church’s mail turned off': ({ admin, church }) =>
      admin.patch(`/churches/${church.id}`, { sendsMail: false }),
    'had their course archived': ({ admin, course }) => admin.delete(`/courses/${course.id}`),
  }),
)('someone who %s a minute ago gets nothing', async (_name, change) => {
  const scene = await startMailingChurch(world);
  const { church, admin, ruth } = scene;
  const course = await church.course({ visibility: 'public' });
  await assign(church, course, { audience: 'everyone', dueOn: '2027-03-11' });
  await admin.put(`/courses/${course.id}/pace`, { every: 'week' });
  await ruth.enroll(course);
  await runAt('03-08T08:59', ruth);
  expect(await world.sql('SELECT look_at FROM mail_looks WHERE user_id = $1', [ruth.id])).toEqual([
    { look_at: new Date('2027-03-08T09:00Z') },
  ]);
  await change({ ...scene, course });
  expect(await runAt('03-08T09:00', ruth)).toEqual([]);
});

test('an address gets nothing until its code has been entered in its own account', async () => {
  const { church } = await startMailingChurch(world);
  const daniel = await church.member('Daniel Okoro');
  await church.course();
  await daniel.patch('/me/mail', { reminder: { days: [1], time: '08:00' } });
  expect(await runAt('03-01T09:00', daniel)).toEqual([]);
  world.clock.set('2027-03-01T06:01Z');
  await verifyEmail(world, daniel);
  expect(await runAt('03-02T09:00', daniel)).toEqual([ASSIGNED]);
});

test('a church with no time zone sends nothing, and then nothing about what came before', async () => {
  const church = await world.church();
  const ruth = await church.member();
  await verified(world, ruth);
  await ruth.enroll(await church.course());
  await church.course({ title: 'Earlier' });
  expect(await runAt('03-10T09:00', ruth)).toEqual([]);
  await church.admin.patch(`/churches/${church.id}`, { timeZone: 'UTC' });
  expect(await runAt('03-10T09:01', ruth)).toEqual([]);
  await church.course({ title: 'Later' });
  expect(await runAt('03-10T09:02', ruth)).toEqual(['A new course for you: Later']);
});

test('one click unsubscribes with no sign-in, and a scanner’s GET or a changed link does nothing', async () => {
  const { church, admin, ruth } = await startMailingChurch(world);
  await church.course();
  await runAt('03-01T09:00', ruth);
  const [mail] = mailsTo(world, ruth);
  const url = world.origin + linksIn(mail).at(-1);
  expect(mail.headerLines.map(({ line }) => line)).toEqual(
    expect.arrayContaining([
      `List-Unsubscribe: <${url}>`,
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ]),
  );
  const click = (address) =>
    fetch(address, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });

  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  expect((await click(url.replace(ruth.id, admin.id))).status).toBe(404);
  expect((await click(url.replace('learning', 'leading'))).status).toBe(404);
  const cutShort = await fetch(url.slice(0, -3), { headers: { Accept: 'text/html' } });
  expect([cutShort.status, await cutShort.text()]).toEqual([
    404,
    expect.stringContaining('Nothing was changed'),
  ]);
  expect(await ruth.get('/me/mail')).toMatchObject({ assigned: true, digest: true });

  await church.course({ title: 'Baptism' });
  await runAt('03-02T08:59', ruth);
  expect([(await click(url)).status, (await click(url)).status]).toEqual([200, 200]);
  expect(await runAt('03-02T09:00', ruth)).toEqual([]);
  expect(await ruth.patch('/me/mail', { due: true })).toEqual({
    assigned: false,
    due: true,
    lesson: false,
    away: false,
    digest: true,
    reminder: null,
  });
});

test('Home and the reminder lead with the same course when only its pathway is due', async () => {
  const { church, ruth } = await startMailingChurch(world);
  const [baptism, other] = [await church.course({ title: 'Baptism' }), await church.course()];
  await makePathway(church, [baptism], { dueOn: '2027-03-28' });
  for (const course of [baptism, other]) {
    world.clock.advance(MINUTE);
    await ruth.enroll(course);
  }
  await ruth.patch('/me/mail', { reminder: { days: [1], time: '08:00' } });
  expect(await runAt('03-01T08:00', ruth)).toEqual(['Time for “Baptism”']);
  expect(leadingCourse(withPathwayDates(await ruth.get('/home')), '2027-03-01')).toMatchObject({
    courseId: baptism.id,
    dueOn: '2027-03-28',
  });
});
