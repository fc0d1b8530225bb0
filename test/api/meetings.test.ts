import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { forGroups, makePathway, startGroups } from '../support/groups';
import { meetingsAs } from '../support/meetings';
import { addPerson, mergePath } from '../support/people';
import { startWorld } from '../support/server';
import { study, trackingAs } from '../support/tracking';

const world = await startWorld();

// The Tuesdays of this March are the 2nd, 9th, 16th and 23rd.
world.clock.set('2027-03-01T12:00Z');
const { church, admin, foundations, baptism, joel, ruth, daniel, mei, tuesday, friday } =
  await startGroups(world);
const [one, two] = foundations.lessons;
const [tuesdays, fridays] = [meetingsAs(joel, tuesday), meetingsAs(admin, friday)];
const lead = trackingAs(joel, church);
beforeEach(() => void world.clock.set('2027-03-25T12:00Z'));

const alone = (name, work) => test(name, () => world.undone(work));
const join = (group, person) => admin.put(`/groups/${group.id}/members/${person.id}`, { leads: false });

alone('a meeting recorded for last Tuesday counts on that day of the church’s calendar', async () => {
  await admin.patch(`/churches/${church.id}`, { timeZone: 'Pacific/Auckland' });
  await joel.put(`/groups/${tuesday.id}/meeting-time`, { weekday: 2, time: '07:00', note: '' });
  await tuesdays.mark('2027-03-16', one, ruth);
  await tuesdays.mark('2027-03-23', two, ruth);
  await tuesdays.mark('2027-03-09', null, ruth, joel);

  expect((await lead.member(ruth)).lastActivityAt).toBe('2027-03-22T18:00:00.000Z');
  expect((await ruth.get('/me/data')).churches[0].activeDays).toEqual([
    '2027-03-09',
    '2027-03-16',
    '2027-03-23',
  ]);
  expect((await lead.weeks()).slice(-3).map(({ learners }) => learners)).toEqual([2, 1, 1]);
  expect((await ruth.get('/certificates')).items).toMatchObject([{ issuedOn: '2027-03-23' }]);
  expect(await joel.get('/home')).toMatchObject({ points: 0, continueLearning: [] });

  await tuesdays.mark('2027-03-26', null, ruth);
  await expect(tuesdays.mark('2027-03-27', null, ruth)).rejects.toThrow(
    '400 Choose today or an earlier day.',
  );
  expect(await outcome(joel.send('POST', '/attendance', { memberIds: [ruth.id] }))).toBe('400 invalid');
});

alone(
  'a day’s meeting reopens with its ticks and guests, and is recorded once whoever adds to it',
  async () => {
    const first = await tuesdays.mark('2027-03-23', one, ruth);
    expect(await meetingsAs(admin, tuesday).mark('2027-03-23', one, ruth, joel)).toEqual({
      id: first.id,
      marked: 2,
    });
    const key = { 'Idempotency-Key': randomUUID() };
    for (const headers of [key, key, {}])
      await tuesdays.change('2027-03-23', one, { guestNames: ['Carmen Ortiz'] }, headers);

    const { meetings, people } = await tuesdays.sheet('2027-03-23');
    expect(meetings).toMatchObject([{ lesson: { id: one.id }, userIds: { length: 3 } }]);
    expect(people.map(({ displayName }) => displayName).sort()).toEqual([
      'Carmen Ortiz',
      'Joel Haddad',
      'Ruth Adeyemi',
    ]);
    await tuesdays.mark('2027-03-23', two, ruth);
    expect(await tuesdays.week()).toMatchObject({
      memberCount: 3,
      days: [{ heldOn: '2027-03-23', present: 3 }],
    });
  },
);

alone('a change that waited offline leaves out whoever has gone, and outlasts its lesson', async () => {
  await admin.delete(`/lessons/${two.id}`);
  expect(await tuesdays.change('2027-03-23', two, { add: [ruth.id, daniel.id] })).toEqual({
    guests: [],
    leftOut: [daniel.id],
  });
  expect((await tuesdays.sheet('2027-03-23')).meetings).toMatchObject([
    { lesson: { deleted: true }, userIds: [ruth.id] },
  ]);
  expect(await ruth.points()).toBe(0);
});

alone('a meeting moves to the right lesson and day with its people', async () => {
  await tuesdays.mark('2027-03-25', one, ruth);
  await tuesdays.change('2027-03-25', baptism.lessons[0], {
    movedFrom: { heldOn: '2027-03-25', lessonId: one.id },
  });
  await tuesdays.change('2027-03-23', baptism.lessons[0], {
    movedFrom: { heldOn: '2027-03-25', lessonId: baptism.lessons[0].id },
  });
  const noon = '2027-03-23T12:00:00.000Z';
  expect(await ruth.get('/me/data')).toMatchObject({
    churches: [{ points: 10, lastActivityAt: noon, activeDays: ['2027-03-23'] }],
    enrollments: [{ course: 'Preparing for Baptism', startedAt: noon, lastActivityAt: noon }],
    lessonProgress: [{ completedAt: noon }],
  });
  await tuesdays.change('2027-03-23', baptism.lessons[0], { removeAll: true });
  expect([await ruth.points(), (await tuesdays.week()).days]).toEqual([0, []]);
});

alone(
  'the lesson offered follows the group’s own meetings, through a catch-up and on to its next course',
  async () => {
    const prayer = await church.course({ title: 'Prayer', lessons: 3 });
    await makePathway(church, [prayer, 'Baptised', baptism], forGroups(tuesday));
    const offered = async () => (await tuesdays.sheet('2027-03-25')).offered.id;
    await join(friday, ruth);
    await tuesdays.mark('2027-03-02', prayer.lessons[0], ruth);
    await fridays.mark('2027-03-05', one, ruth);
    expect(await offered()).toBe(prayer.lessons[1].id);
    await tuesdays.mark('2027-03-09', prayer.lessons[1], ruth);
    await tuesdays.mark('2027-03-10', prayer.lessons[0], joel);
    expect(await offered()).toBe(prayer.lessons[2].id);
    await tuesdays.mark('2027-03-16', prayer.lessons[2], ruth);
    expect(await offered()).toBe(baptism.lessons[0].id);
    await joel.put(`/courses/${foundations.id}/pace`, {
      groupId: tuesday.id,
      every: 'week',
      startsOn: '2027-03-16',
    });
    expect(await offered()).toBe(two.id);
  },
);

alone(
  'until a group has meetings of its own, it carries on from what its leader marked without one',
  async () => {
    await joel.post('/attendance', {
      lessonId: baptism.lessons[0].id,
      memberIds: [ruth.id],
      heldOn: '2027-03-16',
    });
    expect((await tuesdays.sheet('2027-03-25')).offered.id).toBe(baptism.lessons[1].id);
  },
);

alone('the leader’s page has the notes and who has done the lesson, and a member’s has neither', async () => {
  await admin.patch(`/lessons/${two.id}`, { leaderNotes: 'Leave time to pray.' });
  expect((await tuesdays.week()).lesson).toBeNull();
  await joel.put(`/courses/${foundations.id}/pace`, {
    groupId: tuesday.id,
    every: 'week',
    startsOn: '2027-03-16',
  });
  await joel.put(`/groups/${tuesday.id}/meeting-time`, { weekday: 2, time: '19:30', note: 'At Joel’s' });
  await joel.put(`/churches/${church.id}/notice`, { groupId: tuesday.id, text: 'Bring soup.' });
  await study(ruth, foundations);

  expect((await tuesdays.week()).lesson).toMatchObject({
    id: two.id,
    leaderNotes: 'Leave time to pray.',
    doneIds: [ruth.id],
    previousId: one.id,
    nextId: null,
  });
  const groupsOf = async (person) => (await person.get(`/churches/${church.id}/my-groups`)).items;
  expect(await groupsOf(ruth)).toMatchObject([
    {
      name: 'Tuesday evening',
      leaders: [{ displayName: 'Joel Haddad' }],
      meets: { time: '19:30' },
      notice: { text: 'Bring soup.' },
      lesson: { id: two.id },
    },
  ]);
  expect(JSON.stringify([await groupsOf(ruth), await ruth.get(`/lessons/${two.id}`)])).not.toMatch(
    /Leave time|doneIds/,
  );
  expect(
    JSON.stringify([await groupsOf(daniel), await groupsOf(mei), await daniel.get('/home')]),
  ).not.toContain('soup');
});

alone(
  'missing the last two meetings is a reason to call, until a follow-up, a return or an undoing',
  async () => {
    await study(ruth, baptism, 1);
    const reason = async (viewer = lead) => (await viewer.member(ruth)).due;
    await tuesdays.mark('2027-03-09', null, ruth);
    await tuesdays.mark('2027-03-16', one, joel);
    await tuesdays.mark('2027-03-16', two, joel);
    expect(await reason()).toBeNull();
    await join(tuesday, mei);
    const last = await tuesdays.mark('2027-03-23', null, joel);
    expect((await lead.members({ followUp: 'due' })).map(({ due }) => due)).toEqual([
      'missed-meetings',
      'not-contacted',
    ]);
    expect((await tuesdays.week()).people).toMatchObject([
      { came: [false, true, true], missing: false },
      { displayName: 'Mei Lin', came: [null, null, null], missing: false },
      { came: [true, false, false], missing: true },
    ]);

    await join(friday, ruth);
    await admin.put(`/groups/${friday.id}/members/${daniel.id}`, { leads: true });
    expect(await reason(trackingAs(daniel, church))).toBeNull();

    await tuesdays.mark('2027-03-23', null, ruth);
    expect(await reason()).toBeNull();
    await tuesdays.untick(last, ruth);
    expect(await reason()).toBe('missed-meetings');
    await tuesdays.untick(last, joel);
    expect(await reason()).toBeNull();
    const guest = await addPerson(church, 'Ruthie', { groupIds: [tuesday.id] });
    await tuesdays.mark('2027-03-23', null, guest, joel);
    await admin.post(mergePath(church, ruth), { fromId: guest.id });
    expect(await reason()).toBeNull();
    await tuesdays.untick(last, guest);
    expect(await reason()).toBe('missed-meetings');
    await lead.followUp(ruth);
    expect(await reason()).toBeNull();
  },
);

alone(
  'a group’s leader reaches nothing of another group, even through a member whom they share',
  async () => {
    await join(friday, ruth);
    const theirs = await fridays.mark('2027-03-19', one, ruth, daniel);
    const mixed = await admin.post('/attendance', { lessonId: two.id, memberIds: [ruth.id, daniel.id] });
    const groupId = friday.id;
    const at = `/churches/${church.id}`;
    for (const request of [
      ['POST', '/attendance', { groupId, memberIds: [ruth.id] }],
      ['POST', '/attendance', { groupId: tuesday.id, memberIds: [daniel.id] }],
      ['DELETE', `/attendance/${theirs.id}`],
      ['DELETE', `/attendance/${theirs.id}/members/${ruth.id}`],
      ['DELETE', `/attendance/${mixed.id}`],
      ['DELETE', `/attendance/${mixed.id}/members/${daniel.id}`],
      ['PATCH', `${at}/attendance`, { groupId, heldOn: '2027-03-19', lessonId: one.id, removeAll: true }],
      ['PUT', `/groups/${groupId}/meeting-time`, { weekday: 1, time: null, note: '' }],
      ['PUT', `${at}/notice`, { groupId, text: 'Cancelled' }],
      ['DELETE', `${at}/notice?groupId=${groupId}`],
      ['GET', `${at}/members/${daniel.id}/timeline`],
      ['GET', `${at}/members/${daniel.id}/places`],
      ['PUT', `${at}/members/${daniel.id}/assignments/${baptism.id}`, { assigned: true }],
      ['GET', `${at}/call-takers?userIds=${daniel.id}`],
      ['PUT', `${at}/calls`, { memberIds: [daniel.id], leaderId: admin.id }],
    ])
      expect(await outcome(joel.send(...request)), request.join(' ')).toBe('404 not_found');

    await joel.patch(`${at}/attendance`, { heldOn: '2027-03-25', lessonId: two.id, removeAll: true });
    expect([await ruth.points(), await daniel.points()]).toEqual([10, 70]);
    for (const path of [
      'attendance',
      `members/${ruth.id}/timeline`,
      `members/${ruth.id}/places`,
      'group-health',
    ])
      expect(JSON.stringify(await joel.get(`${at}/${path}`))).not.toMatch(/Friday|heldOn/);
  },
);

alone('a meeting time isn’t saved over another leader’s change that hasn’t been seen', async () => {
  const path = `/groups/${tuesday.id}/meeting-time`;
  const { meets: replaces } = await tuesdays.week();
  await admin.put(path, { weekday: 3, time: '20:00', note: '', replaces });
  expect(await outcome(joel.send('PUT', path, { weekday: 2, time: null, note: '', replaces }))).toBe(
    '409 stale_version',
  );
  expect((await tuesdays.week()).meets).toEqual({ weekday: 3, time: '20:00', note: '' });
});
