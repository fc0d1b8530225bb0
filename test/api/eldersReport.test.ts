import { beforeEach, expect, test } from 'vitest';
import { makePathway, startGroups, tickPath } from '../support/groups';
import { meetingsAs } from '../support/meetings';
import { startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

world.clock.set('2027-01-20T12:00Z');
const { church, admin, foundations, joel, ruth, daniel, mei, tuesday, friday } = await startGroups(world);
await admin.patch(`/churches/${church.id}`, { timeZone: 'America/New_York' });
const pathway = await makePathway(church, [foundations, 'Baptised', 'Serving']);
const [one, two] = foundations.lessons;
const [tuesdays, fridays] = [meetingsAs(joel, tuesday), meetingsAs(admin, friday)];
const { followUp } = trackingAs(admin, church);
const baptise = (person) => admin.put(tickPath(pathway, 'Baptised', person), { done: true });

for (const [when, happen] of [
  ['02-01T18:00', () => followUp(mei)],
  ['02-09T18:00', () => tuesdays.mark(undefined, one, ruth, joel)],
  ['02-20T18:00', () => followUp(daniel)],
  // Still February in New York.
  ['03-01T03:00', () => baptise(joel)],
  ['03-04T18:00', () => tuesdays.mark('2027-02-23', null, joel)],
  ['03-05T18:00', () => fridays.mark(undefined, one, daniel)],
  ['03-08T18:00', () => followUp(ruth)],
  ['03-09T18:00', () => tuesdays.mark(undefined, two, ruth)],
  // Too long after her call to count as coming back from it.
  ['03-10T18:00', () => mei.enroll(foundations)],
  ['03-14T18:00', () => Promise.all([baptise(ruth), baptise(daniel)])],
  ['03-23T18:00', () => tuesdays.mark(undefined, null, ruth, joel)],
  ['03-29T18:00', () => followUp(mei)],
]) {
  world.clock.set(`2027-${when}Z`);
  await happen();
}
beforeEach(() => void world.clock.set('2027-04-02T12:00Z'));

const report = (query, leader = admin) => leader.get(`/reports/church?${new URLSearchParams(query)}`);
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const TUESDAY = {
  name: 'Tuesday evening',
  members: 2,
  meetings: 2,
  attendances: 3,
  lastMetOn: '2027-03-23',
  idle: 0,
  missing: 0,
};
const FRIDAY = {
  name: 'Friday youth',
  members: 1,
  meetings: 1,
  attendances: 1,
  lastMetOn: '2027-03-05',
  idle: 1,
  missing: 0,
};

test('March, beside February, is as worked out by hand', async () => {
  expect(await report(MARCH)).toMatchObject({
    // Daniel and Mei started, Ruth finished, and Ruth and Mei were called.
    people: { started: 2, finished: 1, followedUp: 2 },
    // Ruth, Joel and Daniel came to meetings, and Ruth came the day after her call.
    care: { attended: 3, cameBack: 1 },
    before: {
      from: '2027-02-01',
      to: '2027-02-28',
      people: { started: 2, finished: 0, followedUp: 2 },
      // Daniel came 13 days after his call.
      care: { attended: 2, cameBack: 1 },
    },
    steps: [
      { title: 'Baptised', people: 2, before: 1 },
      { title: 'Serving', people: 0, before: 0 },
    ],
    // Only Ruth has finished the course, and she is baptised.
    pathways: [
      { title: 'First steps', steps: [{ standing: 4 }, { standing: 0 }, { standing: 1 }], finished: 0 },
    ],
    groups: [FRIDAY, TUESDAY],
  });
});

test('the Groups list has the same health, for the last 30 days', async () => {
  expect((await admin.get(`/churches/${church.id}/group-health`)).items).toMatchObject([FRIDAY, TUESDAY]);
});

test('health is given for the groups that are asked for, if the caller oversees them', async () => {
  const healthOf = async (leader, ...ids) =>
    (await leader.get(`/churches/${church.id}/group-health?groupIds=${ids}`)).items;
  const hillside = await startGroups(world);
  expect(await healthOf(admin, friday.id, hillside.tuesday.id)).toMatchObject([FRIDAY]);
  expect(await healthOf(joel, friday.id, tuesday.id.toUpperCase())).toMatchObject([TUESDAY]);
  expect(await healthOf(joel, friday.id)).toEqual([]);
});

test('a group leader’s figures are of their own people, and name nobody', async () => {
  const theirs = await report(MARCH, joel);
  expect(theirs).toMatchObject({
    care: { attended: 2, cameBack: 1 },
    before: { care: { cameBack: 0 } },
    steps: [{ people: 1, before: 1 }, { people: 0 }],
    groups: [TUESDAY],
  });
  expect(JSON.stringify(theirs)).not.toMatch(/Ruth|Joel/);
});

test.each([
  [{ from: '2027-03-24' }, { from: '2027-03-14', to: '2027-03-23' }],
  [
    { from: '2026-01-01', to: '2026-12-31' },
    { from: '2025-01-01', to: '2025-12-31' },
  ],
  [{}, null],
])('the period before %j is %j', async (period, before) => {
  expect(await report(period)).toMatchObject({ before });
});
