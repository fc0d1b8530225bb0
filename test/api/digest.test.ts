import { beforeEach, expect, test } from 'vitest';
import { finish, makeGroup, startGroups } from '../support/groups';
import { ask } from '../support/questions';
import { linksIn, mailsTo, runMailAt, startMailingChurch, verified } from '../support/reminders';
import { startWorld } from '../support/server';
import { addSilentMembers, trackingAs } from '../support/tracking';

const world = await startWorld();
beforeEach(() => void world.clock.set('2027-02-02T12:00Z'));

const runAt = (time, person) => runMailAt(world, `2027-${time}Z`, person);
const DIGEST = 'Your people this week at Riverside Chapel';
const asLeaderOnly = (person) => person.patch('/me/mail', { assigned: false, away: false });

/** The lines of a person's latest mail, less its opening, links and ending. */
const linesFor = (person) =>
  mailsTo(world, person)
    .at(-1)
    .text.split('\n-- ')[0]
    .split('\n')
    .slice(1)
    .filter((line) => !/^(-*$|http)/.test(line));

test('each leader gets one digest of those whom they may see, with no note, question or contact in it', async () => {
  const { church, admin, foundations, joel, ruth, daniel, mei, tuesday, friday } = await startGroups(world);
  await admin.patch(`/churches/${church.id}`, { timeZone: 'America/New_York' });
  await Promise.all([verified(world, admin, joel), asLeaderOnly(admin), asLeaderOnly(joel)]);
  for (const { id } of [tuesday, friday])
    await admin.put(`/groups/${id}/members/${admin.id}`, { leads: true });
  await daniel.put(`/churches/${church.id}/my-contact`, { sharesContact: true, phone: '07700 900123' });

  world.clock.set('2027-02-25T12:00Z');
  await trackingAs(admin, church).followUp(daniel, { note: 'On night shifts', checkAgainOn: '2027-03-01' });
  await finish(ruth, foundations);
  await ask(ruth, foundations.lessons[0], { text: 'Why is there suffering?' });

  expect(await runAt('03-01T13:59', admin)).toEqual([]);
  expect(await runAt('03-01T14:00', admin)).toEqual([DIGEST]);
  const asked = ['Asked something', 'Ruth Adeyemi'];
  const cheering = ['Came back', 'Ruth Adeyemi', 'Finished a course', 'Ruth Adeyemi', 'Foundations of Faith'];
  const waiting = [joel, mei].sort((a, b) => (a.id < b.id ? -1 : 1)).map(({ user }) => user.displayName);
  expect(linesFor(admin)).toEqual([
    ...asked,
    'Time to check again',
    'Daniel Okoro',
    'Waiting for a call',
    ...waiting,
    ...cheering,
  ]);
  expect(linesFor(joel)).toEqual([...asked, 'Waiting for a call', 'Grace Mensah', ...cheering]);
  const [mail] = mailsTo(world, admin);
  expect(linksIn(mail)).toContain(`/lead/members/${daniel.id}?churchId=${church.id}`);
  for (const secret of ['night shifts', 'suffering', '07700 900123', daniel.email])
    expect(mail.text + mail.html).not.toContain(secret);

  expect(await runAt('03-02T14:00', admin)).toEqual([]);
  expect(await runAt('03-08T14:00', joel)).toEqual([DIGEST]);
  expect(linesFor(joel)).toEqual([...asked, 'Waiting for a call', 'Grace Mensah']);

  await fetch(world.origin + linksIn(mail).at(-1), { method: 'POST' });
  await admin.put(`/groups/${tuesday.id}/members/${joel.id}`, { leads: false });
  await runAt('03-15T14:00', admin);
  expect([admin, joel].map((leader) => mailsTo(world, leader).length)).toEqual([2, 2]);
  expect(await admin.get('/me/mail')).toMatchObject({ digest: false, due: true });
});

test('with nothing to say on Monday, nothing is sent that week', async () => {
  const { church, ruth } = await startMailingChurch(world);
  const [course, daniel] = [await church.course(), await church.member('Daniel Okoro')];
  await makeGroup(church, 'Tuesday', { leaders: [ruth], members: [daniel] });
  await asLeaderOnly(ruth);
  expect(await runAt('02-08T09:00', ruth)).toEqual([]);
  world.clock.set('2027-02-08T10:00Z');
  await finish(daniel, course);
  await ruth.patch('/me', { timeZone: 'UTC' });
  expect(await runAt('02-09T09:00', ruth)).toEqual([]);
  expect(await runAt('02-15T09:00', ruth)).toEqual([DIGEST]);
  expect(linesFor(ruth)).toEqual(['Finished a course', 'Daniel Okoro', 'Foundations of Faith']);
});

test('a digest that missed Monday goes on Tuesday and no later, and counts those whom it has no room to name', async () => {
  const { church, admin } = await startMailingChurch(world);
  await verified(world, admin);
  await addSilentMembers(world, church, Array(19).fill('Edna Pruitt'), 36_500);
  expect(await runAt('02-24T09:00', admin)).toEqual([]);
  expect(await runAt('03-02T09:00', admin)).toEqual([DIGEST]);
  expect(linesFor(admin)).toEqual(['Waiting for a call', ...Array(12).fill('Edna Pruitt'), 'And 8 more']);
});
