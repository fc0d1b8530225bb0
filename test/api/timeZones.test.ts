import { expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

test('a church takes its creator’s zone, and a person has their own', async () => {
  const grace = await world.person();
  expect(await grace.post('/churches', { name: 'Harbour', timeZone: 'Pacific/Auckland' })).toMatchObject({
    timeZone: 'Pacific/Auckland',
    sendsMail: true,
  });
  await grace.patch('/me', { timeZone: 'America/Argentina/Buenos_Aires' });
  expect(await grace.get('/me')).toMatchObject({
    user: { timeZone: 'America/Argentina/Buenos_Aires' },
    memberships: [{ timeZone: 'Pacific/Auckland' }],
  });
  expect((await grace.get('/time-zones')).items).toEqual(expect.arrayContaining(['Asia/Kolkata', 'UTC']));
  for (const timeZone of ['Mars/Olympus', '+05:00', 'EST', 'UTC+3', '', 5])
    expect(await outcome(grace.send('PATCH', '/me', { timeZone })), String(timeZone)).toBe('400 invalid');
});

test('charts and the day to check again follow the church’s calendar, and earlier activity keeps its UTC day', async () => {
  world.clock.set('2027-03-02T02:00Z');
  const church = await world.church();
  const lead = trackingAs(church.admin, church);
  const [course, ruth] = [await church.course(), await church.member()];
  await ruth.enroll(course);
  await church.admin.patch(`/churches/${church.id}`, { timeZone: 'America/New_York' });

  world.clock.set('2027-03-10T02:00Z');
  await ruth.complete(course.lessons[0]);
  expect((await ruth.get('/me/data')).churches[0].activeDays).toEqual(['2027-03-02', '2027-03-09']);
  expect((await lead.weeks()).slice(-2)).toEqual([
    { startsOn: '2027-02-24', learners: 1 },
    { startsOn: '2027-03-03', learners: 1 },
  ]);

  await lead.followUp(ruth, { checkAgainOn: '2027-03-15', utcOffsetMin: 60 });
  world.clock.set('2027-03-15T03:59Z');
  expect((await lead.member(ruth)).due).toBeNull();
  world.clock.set('2027-03-15T04:00Z');
  expect((await lead.member(ruth)).due).toBe('check-again');
});

test('a report’s days are the church’s', async () => {
  world.clock.set('2027-02-28T12:00Z');
  const church = await world.church();
  await church.admin.patch(`/churches/${church.id}`, { timeZone: 'Pacific/Auckland' });
  await church.admin.enroll(await church.course());
  const started = async (period) => (await church.admin.get(`/reports/church?${period}`)).people.started;
  expect(await started('from=2027-02-01&to=2027-02-28')).toBe(0);
  expect(await started('from=2027-03-01&to=2027-03-01')).toBe(1);
});
