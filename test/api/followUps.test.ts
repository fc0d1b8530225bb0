import { expect, test } from 'vitest';
import { DAY, MINUTE, startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

/** It is noon UTC on 21 March. Daniel stalled 20 days ago, and Mei 15. */
async function start() {
  world.clock.set('2027-03-01T12:00Z');
  const church = await world.church();
  const course = await church.course();
  const [daniel, mei] = [await church.member('Daniel'), await church.member('Mei')];
  await daniel.enroll(course);
  world.clock.advance(5 * DAY);
  await mei.enroll(course);
  world.clock.advance(15 * DAY);
  return { church, course, daniel, mei, lead: trackingAs(church.admin, church) };
}

test('a follow-up moves a member down the list but leaves them idle, until they resume and stall again', async () => {
  const { church, lead, course, daniel } = await start();
  const before = await lead.member(daniel);
  expect(await lead.followUp(daniel, { note: '  Called.\r\nWorking nights. ' })).toMatchObject({
    churchId: church.id,
    leaderId: church.admin.id,
    memberId: daniel.id,
    note: 'Called.\nWorking nights.',
    createdAt: '2027-03-21T12:00:00.000Z',
  });
  expect(await lead.member(daniel)).toMatchObject({
    status: 'idle',
    due: null,
    lastActivityAt: before.lastActivityAt,
    followUps: [{ leaderName: 'Grace Mensah', resumed: false }],
  });
  expect(await lead.names({ status: 'idle' })).toEqual(['Mei', 'Grace Mensah', 'Daniel']);
  expect(await lead.names({ followUp: 'due' })).not.toContain('Daniel');

  world.clock.advance(DAY);
  await daniel.stopAt(course.lessons[0], 30);
  expect(await lead.member(daniel)).toMatchObject({ status: 'on-track', followUps: [{ resumed: true }] });
  world.clock.advance(14 * DAY);
  expect(await lead.member(daniel)).toMatchObject({ status: 'idle', due: 'not-contacted' });
});

test('a day to check again brings the member to the top when it begins for the leader', async () => {
  const { lead, course, mei } = await start();
  await lead.followUp(mei, { checkAgainOn: '2027-03-24', utcOffsetMin: -7 * 60 });
  await mei.stopAt(course.lessons[0], 30);
  world.clock.set('2027-03-23T23:59-07:00');
  expect((await lead.names())[0]).toBe('Daniel');
  world.clock.advance(MINUTE);
  expect((await lead.members({ followUp: 'due' }))[0]).toMatchObject({
    userId: mei.id,
    status: 'on-track',
    due: 'check-again',
  });

  await lead.followUp(mei, { note: 'Doing well.' });
  expect(await lead.member(mei)).toMatchObject({
    due: null,
    checkAgainOn: null,
    followUps: [{ note: 'Doing well.' }, { note: '', checkAgainOn: '2027-03-24' }],
  });
});

test('a note holds 500 characters, and a day must be real and within the coming year', async () => {
  const { lead, daniel } = await start();
  await expect(lead.followUp(daniel, { note: 'a'.repeat(501) })).rejects.toThrow(
    '400 The note can have at most 500',
  );
  for (const checkAgainOn of ['2027-03-20', '2028-04-01', '2027-04-31', '0000-01-01', 'soon'])
    await expect(lead.followUp(daniel, { checkAgainOn })).rejects.toThrow('400');
  await lead.followUp(daniel, { note: '🙏'.repeat(500) });
  expect((await lead.member(daniel)).followUps).toMatchObject([{ note: '🙏'.repeat(500) }]);
});

test('several members are marked at once: all or none, and once however often it is retried', async () => {
  const { church, lead, daniel, mei } = await start();
  const mark = (people, headers) =>
    church.admin.post(
      '/followups/batch',
      { churchId: church.id, memberIds: people.map(({ id }) => id), note: 'Spoke on Sunday.' },
      headers,
    );
  await expect(mark([daniel, await world.person()])).rejects.toThrow('404');
  const retry = () => mark([daniel, mei, daniel], { 'Idempotency-Key': 'sunday' });
  expect(await Promise.all([retry(), retry()])).toEqual([{ marked: 2 }, { marked: 2 }]);
  for (const person of [daniel, mei])
    expect((await lead.member(person)).followUps).toMatchObject([{ note: 'Spoke on Sunday.' }]);
});

test('notes stay within their church, and from the person they are about even once they lead', async () => {
  const { church, lead, daniel } = await start();
  await lead.followUp(daniel, { note: 'A hard season at home.' });
  await church.admin.patch(`/churches/${church.id}/members/${daniel.id}`, { role: 'admin' });
  expect((await trackingAs(daniel, church).member(daniel)).followUps).toEqual([]);
  expect((await trackingAs(daniel, church).member({ id: daniel.id.toUpperCase() })).followUps).toEqual([]);

  const hillside = await world.church('Hillside Fellowship');
  await daniel.post('/churches/join', { code: hillside.inviteCode });
  expect(await trackingAs(hillside.admin, hillside).member(daniel)).toMatchObject({
    followUps: [],
    followedUpAt: null,
  });
  expect(world.logLines.join()).not.toContain('hard season');
});

test('a note outlives the account of the leader who wrote it', async () => {
  const { church, lead, daniel } = await start();
  const sam = await church.member('Sam', 'leader');
  await trackingAs(sam, church).followUp(daniel, { note: 'Visited.' });
  await world.sql('DELETE FROM users WHERE id = $1', [sam.id]);
  expect((await lead.member(daniel)).followUps).toMatchObject([{ leaderName: null, note: 'Visited.' }]);
});

test('its writer or an admin deletes a follow-up, and the member stands as they did before it', async () => {
  const { church, lead, daniel } = await start();
  const sam = await church.member('Sam', 'leader');
  const bySam = trackingAs(sam, church).followUp;
  const erase = (person, { id, memberId }) => person.delete(lead.at(`members/${memberId}/followups/${id}`));
  const untouched = await lead.member(daniel);
  const first = await lead.followUp(daniel, { checkAgainOn: '2027-03-22' });
  world.clock.advance(DAY);
  const reminded = await lead.member(daniel);
  for (const person of [sam, church.admin]) await erase(person, await bySam(daniel));
  expect(await lead.member(daniel)).toEqual({ ...reminded, due: 'check-again' });

  await expect(erase(sam, first)).rejects.toThrow('403');
  await expect(erase(church.admin, await bySam(church.admin))).rejects.toThrow('404');
  await erase(church.admin, first);
  expect(await lead.member(daniel)).toEqual(untouched);
});
