import { beforeEach, expect, test } from 'vitest';
import { parseCsv } from '../support/exports';
import { finish, makeGroup } from '../support/groups';
import { startWorld } from '../support/server';

const world = await startWorld();
const NOTE = 'Going through a hard time';

// February in Los Angeles ends at 08:00 UTC on 1 March.
const FEBRUARY = { from: '2027-02-01T00:00:00-08:00', to: '2027-02-28T23:59:59.999-08:00' };
const MARCH = { from: '2027-03-01T00:00:00-08:00' };

world.clock.set('2027-02-24T12:00:00Z');
const church = await world.church();
const { admin } = church;
const [baptism, prayer, retired] = await Promise.all(
  ['Baptism', 'Prayer', 'Retired', 'Untouched'].map((title) =>
    church.course({ title, lessons: 1, visibility: 'public' }),
  ),
);
const [ann, ben, cho, leaver] = await Promise.all(
  ['Ann', 'Ben', 'Cho', 'Leaver'].map((name) => church.member(name)),
);
const followUp = (member) =>
  admin.post('/followups', { churchId: church.id, memberId: member.id, note: NOTE });

for (const member of [ann, ben, cho]) await member.enroll(baptism);
for (const outsider of [leaver, await world.person()]) await finish(outsider, baptism);
await followUp(leaver);
await leaver.delete(`/churches/${church.id}/members/${leaver.id}`);
world.clock.set('2027-03-01T07:59:00Z');
for (const course of [baptism, retired]) await finish(ann, course);
await admin.patch(`/courses/${retired.id}`, { visibility: 'draft' });
world.clock.set('2027-03-10T12:00:00Z');
await finish(ben, baptism);
await ann.enroll(prayer);
for (const member of [cho, cho]) await followUp(member);
await admin.post(`/courses/${baptism.id}/lessons`, { title: 'Added after they finished' });

beforeEach(() => void world.clock.set('2027-03-12T12:00:00Z'));

const report = (query = {}, leader = admin) => leader.get(`/reports/church?${new URLSearchParams(query)}`);
const column = (courses, ...counts) =>
  Object.fromEntries(courses.map((course) => [course.title, counts.map((count) => course[count])]));

test('enrolled and completed are the same in the CSV, the all-time report and the dashboard', async () => {
  const expected = { Baptism: [3, 2], Prayer: [1, 0], Retired: [1, 1], Untouched: [0, 0] };
  const fromCsv = {};
  for (const { course, lastActivityAt, status } of parseCsv(await admin.get('/reports/members.csv'))) {
    const [enrolled, completed] = fromCsv[course] ?? [0, 0];
    fromCsv[course] = [enrolled + (lastActivityAt !== ''), completed + (status === 'done')];
  }
  const dashboard = await admin.get(`/churches/${church.id}/dashboard`);
  const allTime = await report();

  expect(fromCsv).toEqual(expected);
  expect(column(dashboard.courses, 'enrolled', 'completed')).toEqual(expected);
  expect(column(allTime.courses, 'enrolled', 'completed')).toEqual(expected);
  expect(column(allTime.courses, 'started', 'finished')).toEqual(expected);
  expect(allTime.members).toEqual(dashboard.members);
});

test('a period follows the leader’s own calendar, and counts each current member once', async () => {
  const [february, march] = [await report(FEBRUARY), await report(MARCH)];
  expect(february.people).toEqual({ started: 3, finished: 1, followedUp: 0 });
  expect(march.people).toEqual({ started: 1, finished: 1, followedUp: 1 });
  expect(column(february.courses, 'started', 'finished')).toMatchObject({ Baptism: [3, 1], Prayer: [0, 0] });
  expect(column(march.courses, 'started', 'finished')).toMatchObject({ Baptism: [0, 1], Prayer: [1, 0] });
});

test('the chart spans the period, up to a year', async () => {
  expect((await report(FEBRUARY)).weeks).toEqual([
    { startsOn: '2027-02-01', learners: 0 },
    { startsOn: '2027-02-08', learners: 0 },
    { startsOn: '2027-02-15', learners: 0 },
    { startsOn: '2027-02-22', learners: 3 },
  ]);
  expect((await report()).weeks).toEqual((await admin.get(`/churches/${church.id}/activity`)).weeks);
  expect((await report({ from: '2020-01-01T00:00:00Z' })).weeks).toHaveLength(53);
});

test('it names no member and holds no note', async () => {
  expect(JSON.stringify(await report())).not.toMatch(new RegExp(`Ann|Ben|Cho|${NOTE}`));
});

test('a group leader’s report covers their own group alone', async () => {
  const group = await makeGroup(church, 'Tuesday', { leaders: [ben] });
  const theirs = await report({}, ben);
  expect(theirs).toMatchObject({
    groupNames: ['Tuesday'],
    people: { started: 1, finished: 1, followedUp: 0 },
    members: { onTrack: 1, idle: 0, done: 0 },
  });
  expect(column(theirs.courses, 'enrolled', 'started')).toEqual({
    Baptism: [1, 1],
    Prayer: [0, 0],
    Untouched: [0, 0],
  });
  expect(Math.max(...theirs.weeks.map(({ learners }) => learners))).toBe(1);
  expect(await report({ groupId: group.id })).toEqual(theirs);
});

test.each([{ from: 'yesterday' }, { to: '0000-01-01T00:00:00Z' }, { from: MARCH.from, to: FEBRUARY.to }])(
  'the period %j is refused',
  (period) => expect(report(period)).rejects.toThrow(/: 400 /),
);
