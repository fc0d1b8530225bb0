import { beforeEach, expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { startGroups } from '../support/groups';
import { meetingsAs } from '../support/meetings';
import { mailsTo, runMailAt, verified } from '../support/reminders';
import { startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

world.clock.set('2027-02-02T12:00Z');
const { church, admin, joel, ruth, daniel, mei, tuesday } = await startGroups(world);
const anna = await church.member('Anna Berg', 'leader');
const [pastor, leader] = [trackingAs(admin, church), trackingAs(joel, church)];
beforeEach(() => void world.clock.set('2027-02-05T12:00Z'));

const CALLS = `/churches/${church.id}/calls`;
const handing = (taker, ...people) => ({
  leaderId: taker?.id ?? null,
  memberIds: people.map(({ id }) => id),
});
const hand = (...whom) => admin.put(CALLS, handing(...whom));
const alone = (name, work) => test(name, () => world.undone(work));

alone('their group’s leader is offered first, and nobody who doesn’t oversee them can be asked', async () => {
  const { items } = await admin.get(pastor.at('call-takers', { userIds: [ruth.id, daniel.id] }));
  expect(items).toMatchObject([
    { displayName: 'Joel Haddad', memberIds: [ruth.id], inTheirGroup: 1 },
    { displayName: 'Anna Berg', memberIds: [ruth.id, daniel.id], inTheirGroup: 0 },
    { displayName: 'Grace Mensah' },
  ]);
  expect((await admin.send('PUT', CALLS, handing(joel, ruth, daniel))).body.error).toMatchObject({
    code: 'not_overseen',
    memberIds: [daniel.id],
  });
  expect(await outcome(admin.send('PUT', CALLS, handing(mei, ruth)))).toBe('409 not_overseen');
  expect(await outcome(admin.send('PUT', CALLS, handing(joel, joel)))).toBe('409 not_overseen');
  expect(await pastor.names({ followUp: 'due' })).toEqual([]);
});

alone('a call shows who has it, is theirs under Mine, and ends with the next follow-up', async () => {
  await hand(joel, ruth);
  await hand(anna, joel, mei);
  expect(await pastor.member(ruth)).toMatchObject({
    due: 'handed',
    call: { leaderName: 'Joel Haddad', handedBy: 'Grace Mensah' },
  });
  expect([await leader.names({ followUp: 'mine' }), await pastor.names({ followUp: 'mine' })]).toEqual([
    ['Ruth Adeyemi'],
    [],
  ]);
  expect(await leader.member(joel)).toMatchObject({ due: null, call: null });

  const { id } = await pastor.followUp(ruth);
  expect(await leader.member(ruth)).toMatchObject({ due: null, call: null });
  await admin.delete(`/churches/${church.id}/members/${ruth.id}/followups/${id}`);
  expect(await leader.names({ followUp: 'mine' })).toEqual(['Ruth Adeyemi']);
  await hand(null, ruth, joel);
  expect(await pastor.names({ followUp: 'due' })).toEqual(['Mei Lin']);
});

for (const [loss, taker, lose] of [
  [
    'stops leading the group',
    joel,
    () => admin.put(`/groups/${tuesday.id}/members/${joel.id}`, { leads: false }),
  ],
  [
    'no longer has the person in their group',
    joel,
    () => admin.delete(`/groups/${tuesday.id}/members/${ruth.id}`),
  ],
  ['has their group deleted', joel, () => admin.delete(`/groups/${tuesday.id}`)],
  [
    'loses their role',
    anna,
    () => admin.patch(`/churches/${church.id}/members/${anna.id}`, { role: 'disciple' }),
  ],
  ['leaves', joel, () => joel.delete(`/churches/${church.id}/members/${joel.id}`)],
])
  alone(`a call returns to everyone when its leader ${loss}`, async () => {
    await hand(taker, ruth);
    await lose();
    expect(await pastor.members({ followUp: 'due' })).toMatchObject([
      { userId: ruth.id, call: { leaderId: null } },
    ]);
  });

test('Monday’s mail tells a leader of their calls, and the others who has them', async () => {
  await admin.patch(`/churches/${church.id}`, { timeZone: 'Europe/London' });
  await verified(world, admin, joel);
  for (const day of ['2027-02-03', '2027-02-04']) await meetingsAs(joel, tuesday).mark(day, null, joel);
  await hand(joel, ruth);
  await runMailAt(world, '2027-02-08T10:00Z', joel);
  const digestOf = (person) =>
    mailsTo(world, person)
      .at(-1)
      .text.replace(/[\s-]+/g, ' ');
  expect(digestOf(joel)).toContain('Calls handed to you Ruth Adeyemi');
  expect(digestOf(admin)).toContain('Missed the last two meetings Ruth Adeyemi Joel Haddad is to call');
});
