import { expect, test } from 'vitest';
import { parseCsv } from '../support/exports';
import { assign, finish, makePathway, startGroups, tickPath } from '../support/groups';
import { meetingsAs } from '../support/meetings';
import { ask } from '../support/questions';
import { DAY, startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();
const { church, admin, foundations, baptism, joel, ruth, daniel, mei, tuesday } = await startGroups(world);
const pastor = trackingAs(admin, church);
const about = (person, rest) => `/churches/${church.id}/members/${person.id}/${rest}`;

test('a timeline tells a member’s whole story, newest first, and keeps their follow-ups from them', async () => {
  const pathway = await makePathway(church, [foundations, 'Baptised', 'Serving']);
  for (const happen of [
    () => meetingsAs(joel, tuesday).mark(undefined, foundations.lessons[0], ruth),
    () => ask(ruth, foundations.lessons[1], { text: 'Why?' }),
    () => pastor.followUp(ruth, { note: 'Met for coffee.' }),
    () => finish(ruth, foundations),
    () => joel.put(tickPath(pathway, 'Baptised', ruth), { done: true }),
    () => pastor.followUp(joel),
  ]) {
    world.clock.advance(DAY);
    await happen();
  }
  expect((await joel.get(about(ruth, 'timeline'))).items).toMatchObject([
    { kind: 'step', title: 'Baptised', markedBy: 'Joel Haddad' },
    { kind: 'finished', title: 'Foundations of Faith' },
    { kind: 'followedUp', followUp: { note: 'Met for coffee.', resumed: true } },
    { kind: 'asked', title: 'Lesson 2', text: 'Why?' },
    { kind: 'attended', title: 'Lesson 1', groupName: 'Tuesday evening' },
    { kind: 'started', title: 'Foundations of Faith' },
    { kind: 'joinedGroup', title: 'Tuesday evening' },
    { kind: 'joined' },
  ]);
  expect(await joel.get(about(ruth, 'places'))).toMatchObject({
    groups: [{ name: 'Tuesday evening', leads: false }],
    pathways: [{ steps: [{ done: true }, { done: true }, { title: 'Serving', done: false }] }],
  });
  expect((await joel.get(about(joel, 'timeline'))).items).toMatchObject([
    { kind: 'joinedGroup' },
    { kind: 'joined' },
  ]);
});

test('a long history comes in pages, each follow-up once though many share a moment, and an old one can be deleted', async () => {
  await world.sql(
    `INSERT INTO follow_ups (church_id, leader_id, member_id, note, created_at)
     SELECT $1, $2, $3, n, now() + n / 30 * interval '1 microsecond' FROM generate_series(1, 90) n`,
    [church.id, admin.id, mei.id],
  );
  const followUps = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.get(about(mei, `timeline?cursor=${cursor}`));
    expect(page.items.length).toBeLessThanOrEqual(20);
    followUps.push(...page.items.flatMap(({ followUp }) => followUp ?? []));
    cursor = page.nextCursor;
  }
  expect(followUps.map(({ note }) => Number(note))).toEqual(
    Array.from({ length: 90 }, (_, index) => 90 - index),
  );
  expect((await pastor.member(mei)).followUps).toHaveLength(50);
  expect((await admin.send('DELETE', about(mei, `followups/${followUps.at(-1).id}`))).status).toBe(204);
});

test('a course assigned to one person is theirs alone, on Home, on their page and in the CSV, until they leave', async () => {
  await assign(church, baptism, { audience: 'optional' });
  const give = (assigned) => admin.put(about(daniel, `assignments/${baptism.id}`), { assigned });
  const has = async (person) => (await person.get('/home')).assigned.some(({ id }) => id === baptism.id);
  await give(true);
  await give(true);
  expect([await has(daniel), await has(mei)]).toEqual([true, false]);
  expect((await pastor.member(daniel)).courses.map(({ title }) => title)).toContain('Preparing for Baptism');
  const rows = parseCsv(await admin.get('/reports/members.csv'));
  expect(rows.filter(({ course }) => course === 'Preparing for Baptism')).toMatchObject([
    { name: 'Daniel Okoro' },
  ]);
  await give(false);
  expect(await has(daniel)).toBe(false);

  await give(true);
  await daniel.delete(`/churches/${church.id}/members/${daniel.id}`);
  await daniel.post('/churches/join', { code: church.inviteCode });
  expect(await has(daniel)).toBe(false);
  const foreign = await world.course(mei);
  expect(
    (await admin.send('PUT', about(daniel, `assignments/${foreign.id}`), { assigned: true })).status,
  ).toBe(404);
});
