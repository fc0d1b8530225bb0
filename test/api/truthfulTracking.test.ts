import { expect, test } from 'vitest';
import { parseCsv } from '../support/exports';
import { assign, finish, forGroups, makeGroup } from '../support/groups';
import { DAY, startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

async function start(moment = '2027-03-01T12:00Z') {
  world.clock.set(moment);
  const church = await world.church();
  const [course, ruth] = [await church.course(), await church.member('Ruth')];
  return { church, admin: church.admin, course, ruth, lead: trackingAs(church.admin, church) };
}

test('a day to check again outlasts another leader’s follow-ups, until it is changed or cancelled', async () => {
  const { church, ruth, lead } = await start();
  const sam = await church.member('Sam', 'leader');
  const { followUp } = trackingAs(sam, church);
  const day = async () => (await lead.member(ruth)).checkAgainOn;
  await lead.followUp(ruth, { checkAgainOn: '2027-03-08' });
  await followUp(ruth, { checkAgainOn: null });
  await sam.post('/followups/batch', { churchId: church.id, memberIds: [ruth.id] });
  expect(await day()).toBe('2027-03-08');

  world.clock.advance(7 * DAY);
  expect(await lead.names({ followUp: 'due' })).toEqual(['Ruth']);
  await followUp(ruth, { checkAgainOn: '2027-03-20' });
  expect(await day()).toBe('2027-03-20');
  await followUp(ruth, { cancelCheckAgain: true });
  expect(await day()).toBeNull();
});

test('a leader is never in their own waiting list, and sees nothing of a follow-up about themselves', async () => {
  const { church, admin, lead } = await start();
  const bySam = trackingAs(await church.member('Sam', 'leader'), church);
  world.clock.advance(15 * DAY);
  expect((await lead.names({ followUp: 'due' })).sort()).toEqual(['Ruth', 'Sam']);
  expect(await lead.dashboard()).toMatchObject({ followUpsDue: 2, members: { idle: 3 } });
  expect(await bySam.names({ followUp: 'due' })).toContain('Grace Mensah');

  await bySam.followUp(admin, { checkAgainOn: '2027-03-17' });
  world.clock.advance(2 * DAY);
  for (const own of [await lead.member(admin), ...(await lead.members({ query: 'grace' }))])
    expect(own).toMatchObject({ followedUpAt: null, checkAgainOn: null, due: null });
});

test('a course that was begun and has since been archived keeps nobody from being done', async () => {
  const { church, admin, course, ruth, lead } = await start();
  const [old, optional] = [
    await church.course({ title: 'Last year' }),
    await church.course({ title: 'Extra' }),
  ];
  await assign(church, optional, { audience: 'optional' });
  const mei = await church.member('Mei');
  await Promise.all([ruth.enroll(old), finish(ruth, course), finish(mei, old, course), mei.enroll(optional)]);
  await admin.delete(`/courses/${old.id}`);
  world.clock.advance(30 * DAY);
  expect([(await lead.member(ruth)).status, (await lead.member(mei)).status]).toEqual(['done', 'idle']);
});

test('those who have stalled in a course are idle in its list, however busy they are in another', async () => {
  const { church, course, ruth, lead } = await start();
  await ruth.enroll(course);
  world.clock.advance(20 * DAY);
  await ruth.enroll(await church.course({ title: 'Prayer' }));

  const stalled = { courseId: course.id, lessonId: course.lessons[0].id };
  expect((await lead.insight(course)).lessons[0].stalled).toBe(1);
  expect(await lead.members({ ...stalled, status: 'idle' })).toMatchObject([
    { userId: ruth.id, status: 'idle', lastActivityAt: '2027-03-01T12:00:00.000Z' },
  ]);
  expect((await lead.counts(stalled)).members).toMatchObject({ idle: 1, onTrack: 0 });
  expect((await lead.member(ruth)).status).toBe('on-track');
});

test('December’s chart holds nothing of November', async () => {
  const { admin, course, ruth } = await start('2026-11-29T12:00Z');
  await ruth.enroll(course);
  world.clock.set('2027-01-05T12:00Z');
  const { weeks } = await admin.get('/reports/church?from=2026-12-01T00:00:00Z&to=2026-12-31T23:59:59Z');
  expect(weeks[0]).toEqual({ startsOn: '2026-12-01', learners: 0 });
});

test('each person is in the CSV or else named as having no row, with the reason', async () => {
  const { church, admin, course, ruth } = await start();
  await (await church.member('Mei')).enroll(course);
  await church.member('Daniel');
  await admin.post(`/churches/${church.id}/people`, { displayName: 'Edna' });
  await assign(church, course, forGroups(await makeGroup(church, 'Tuesday', { members: [ruth] })));

  expect(parseCsv(await admin.get('/reports/members.csv')).map(({ name }) => name)).toEqual(['Mei', 'Ruth']);
  expect((await admin.get('/reports/members-without-rows')).items).toEqual([
    { reason: 'no-course', count: 2, names: ['Daniel', 'Grace Mensah'] },
    { reason: 'not-joined', count: 1, names: ['Edna'] },
  ]);
  expect((await admin.get(`/reports/members-without-rows?courseId=${course.id}`)).items).toEqual([]);
});

test('an admin of the course’s church corrects a name once, to the holder’s own, and the check says when', async () => {
  const { church, admin } = await start();
  const holder = await world.person('Rtuh');
  await finish(holder, await church.course({ visibility: 'public' }));
  const [before] = (await holder.get('/certificates')).items;
  async function correct(holderName, { id, admin: by } = { id: church.id, admin }) {
    return (await by.send('PUT', `/churches/${id}/certificates/${before.serial}/name`, { holderName })).body
      .error?.code;
  }
  expect(await correct('Rtuh')).toBe('name_is_right');

  world.clock.advance(3 * DAY);
  await holder.patch('/me', { displayName: 'Ruth' });
  expect(await correct('Ruth', await world.church('Hillside'))).toBe('not_found');
  expect([await correct('Naomi'), await correct('Ruth')]).toEqual(['name_changed', undefined]);
  await holder.patch('/me', { displayName: 'Naomi' });
  expect(await correct('Naomi')).toBe('already_corrected');

  const corrected = { holderName: 'Ruth', correctedOn: '2027-03-04' };
  expect((await holder.get('/certificates')).items).toEqual([{ ...before, ...corrected }]);
  expect(await world.visitor.get(`/certificates/${before.serial}`)).toMatchObject({
    ...corrected,
    issuedOn: '2027-03-01',
  });
});
