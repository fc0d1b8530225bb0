import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { parseCsv } from '../support/exports';
import { outcome, tablesMentioning } from '../support/accounts';
import { makePathway, startGroups, tickPath } from '../support/groups';
import { addGuest, meetingsAs } from '../support/meetings';
import { addPerson, mergePath } from '../support/people';
import { MINUTE, startWorld } from '../support/server';

const world = await startWorld();

const [MONDAY, TUESDAY] = ['2025-03-03', '2025-03-04'];
const listedFor = async (leader, church) => (await leader.get(`/churches/${church.id}/guests`)).userIds;

test('a group’s leader removes a mistyped guest without trace, once, and the rest of the meeting stays', async () => {
  const { church, foundations, joel, ruth, tuesday } = await startGroups(world);
  const [lesson] = foundations.lessons;
  await meetingsAs(joel, tuesday).mark(TUESDAY, lesson, ruth);
  const guest = await addGuest(joel, tuesday, TUESDAY, lesson);
  expect(await listedFor(joel, church)).toEqual([guest.id]);

  const key = { 'Idempotency-Key': randomUUID() };
  const remove = () => outcome(joel.send('DELETE', guest.path, undefined, key));
  expect([await remove(), await remove()]).toEqual(['204', '204']);
  expect(await tablesMentioning(world, guest.id)).toEqual([]);
  expect((await meetingsAs(joel, tuesday).week()).days).toEqual([{ heldOn: TUESDAY, present: 1 }]);
  expect(await ruth.points()).toBe(10);
  expect(await meetingsAs(joel, tuesday).change(TUESDAY, lesson, { add: [guest.id] })).toMatchObject({
    leftOut: [guest.id],
  });
});

test('a guest who was added away from a meeting can be removed, but no member, listed person or other group’s guest', async () => {
  const { church, admin, joel, ruth, tuesday, friday } = await startGroups(world);
  const remove = (id) => outcome(joel.send('DELETE', `/churches/${church.id}/guests/${id}`));
  const { userId } = await joel.post(`/churches/${church.id}/people`, { displayName: 'Sma Reid' });
  const listed = await addPerson(church, 'Edna Pruitt', { groupIds: [tuesday.id] });
  const fridays = await addGuest(admin, friday, TUESDAY);
  const elsewhere = await startGroups(world);
  const stranger = await addGuest(elsewhere.joel, elsewhere.tuesday, TUESDAY);
  expect(await listedFor(joel, church)).toEqual([userId]);

  for (const { id } of [ruth, listed]) expect(await remove(id)).toBe('409 not_new_guest');
  for (const { id } of [fridays, stranger]) expect(await remove(id)).toBe('404 not_found');
  expect(await remove(userId)).toBe('204');
});

test('a guest stays once more than a first visit is recorded about them', async () => {
  const { church, admin, foundations, joel, tuesday, friday } = await startGroups(world);
  const at = (path) => `/churches/${church.id}/${path}`;
  const pathway = await makePathway(church, ['Baptised']);
  const records = {
    'a second day': (guest) => meetingsAs(joel, tuesday).mark(MONDAY, null, guest),
    'another group’s meeting': (guest) => meetingsAs(admin, friday).mark(TUESDAY, null, guest),
    'another group': ({ id }) => admin.put(`/groups/${friday.id}/members/${id}`, { leads: false }),
    'a correction': ({ id }) => admin.patch(at(`people/${id}`), { displayName: 'Carmen Ortiz' }),
    'an invitation': ({ id }) => admin.put(at(`people/${id}/invitation`)),
    'a follow-up': ({ id }) => admin.post('/followups', { churchId: church.id, memberId: id, note: 'Rang' }),
    'a call': ({ id }) => admin.put(at('calls'), { memberIds: [id], leaderId: joel.id }),
    'a step': (guest) => admin.put(tickPath(pathway, 'Baptised', guest), { done: true }),
    'a course': ({ id }) => admin.put(at(`members/${id}/assignments/${foundations.id}`), { assigned: true }),
    'a merge': async (guest) =>
      admin.post(mergePath(church, guest), { fromId: (await addPerson(church)).id }),
  };
  for (const [name, record] of Object.entries(records)) {
    const guest = await addGuest(joel, tuesday, TUESDAY);
    expect(await listedFor(joel, church), name).toEqual([guest.id]);
    await record(guest);
    expect(await listedFor(joel, church), name).toEqual([]);
    expect(await outcome(joel.send('DELETE', guest.path)), name).toBe('409 not_new_guest');
    await admin.delete(at(`people/${guest.id}`));
  }
});

test('a guest who has come is listed among those yet to start a course, as they are counted', async () => {
  const { church, admin, foundations, joel, tuesday } = await startGroups(world);
  const guest = await addGuest(joel, tuesday, TUESDAY);
  await addPerson(church, 'Edna Pruitt');
  const at = (path) => admin.get(`/churches/${church.id}/${path}`);
  const filter = `courseId=${foundations.id}&stage=not-started`;
  const { notStarted } = await at(`courses/${foundations.id}/insight`);
  const listed = (await at(`members?${filter}`)).items.map(({ userId }) => userId);
  expect(listed).toContain(guest.id);
  expect(listed).toHaveLength(notStarted);
  expect((await at(`member-total?${filter}`)).total).toBe(notStarted);
  const exported = parseCsv(await admin.get(`/reports/members.csv?${filter}`));
  expect(new Set(exported.map(({ name }) => name)).size).toBe(notStarted);
});

test('the upgrade tells a meeting’s earlier guests from people who were listed and then came', async () => {
  const { church, joel, tuesday } = await startGroups(world);
  const listed = await addPerson(church, 'Edna Pruitt', { groupIds: [tuesday.id] });
  world.clock.advance(MINUTE);
  await meetingsAs(joel, tuesday).mark(TUESDAY, null, listed);
  const guest = await addGuest(joel, tuesday, TUESDAY);
  const migration = await readFile('backend/migrations/044_guests.sql', 'utf8');
  await world.sql(`ALTER TABLE people DROP is_guest; ${migration}`);
  expect(await listedFor(joel, church)).toEqual([guest.id]);
});
