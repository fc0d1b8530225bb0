import { describe, expect, test } from 'vitest';
import { dialable } from '../../domain/churches';
import { makeGroup } from '../support/groups';
import { startWorld } from '../support/server';
import { study, trackingAs } from '../support/tracking';

const world = await startWorld();

const join = (person, code, fields = {}) => person.post('/churches/join', { code, ...fields });
const preview = (person, code) => person.get(`/invitation?${new URLSearchParams({ code })}`);
const memberPath = (church, person) => `/churches/${church.id}/members/${person.id}`;
const leave = (person, church) => person.delete(memberPath(church, person));

describe('invitations', () => {
  test('a code works however it is typed, and previewing it joins nothing', async () => {
    const church = await world.church();
    const ruth = await world.person();
    const typed = ` ${church.inviteCode.slice(0, 4)} – ${church.inviteCode.slice(4)}\n`.toLowerCase();
    expect(await preview(ruth, typed)).toEqual({
      churchId: church.id,
      churchName: 'Riverside Chapel',
      churchCity: 'Leeds',
      churchLogo: null,
      groupName: null,
      outcome: 'joins-church',
    });
    expect((await ruth.get('/me')).memberships).toEqual([]);
    const membership = await join(ruth, typed);
    expect(await join(ruth, church.inviteCode)).toEqual(membership);
    expect(JSON.stringify([membership, await ruth.get('/me')])).not.toContain(church.inviteCode);

    const group = await makeGroup(church, 'Tuesday');
    expect(await preview(ruth, group.inviteCode)).toMatchObject({
      groupName: 'Tuesday',
      outcome: 'joins-group',
    });
    await join(ruth, group.inviteCode);
    expect((await preview(ruth, group.inviteCode)).outcome).toBe('already-in');
  });

  test('a regenerated code voids the old one', async () => {
    const church = await world.church();
    const { inviteCode } = await church.admin.post(`/churches/${church.id}/invite-code`);
    const ruth = await world.person();
    for (const attempt of [join, preview])
      await expect(attempt(ruth, church.inviteCode)).rejects.toThrow('404 Code not found');
    expect(await join(ruth, inviteCode)).toMatchObject({ churchId: church.id });
  });

  test('300 people register and join from one address, 30 mistyping once, while one who keeps guessing is stopped', async () => {
    const church = await world.church();
    const guesser = await world.person();
    for (let guess = 0; guess < 10; guess += 1)
      await expect((guess % 2 ? join : preview)(guesser, `WRONG${guess}`)).rejects.toThrow('404');
    for (const attempt of [join, preview])
      await expect(attempt(guesser, church.inviteCode)).rejects.toThrow('429');

    async function arrive(seat) {
      const person = await world.person();
      if (seat === 0) await expect(join(person, 'MISTYPED')).rejects.toThrow('Code not found');
      await join(person, church.inviteCode);
    }
    for (let pew = 0; pew < 30; pew += 1)
      await Promise.all(Array.from({ length: 10 }, (_, seat) => arrive(seat)));
    expect((await trackingAs(church.admin, church).dashboard()).members.onTrack).toBe(301);
  }, 300_000);
});

describe('contact details', async () => {
  const church = await world.church();
  const contactOf = async (person) => (await trackingAs(church.admin, church).member(person)).contact;
  const share = (person, fields) => person.put(`/churches/${church.id}/my-contact`, fields);

  test('nothing is shared or kept until the member says yes, and they can take it back', async () => {
    const ruth = await world.person();
    await join(ruth, church.inviteCode, { phone: '07700 900123' });
    expect(await contactOf(ruth)).toBeNull();
    expect(await ruth.get(`/churches/${church.id}/my-contact`)).toEqual({
      sharesContact: false,
      phone: null,
    });
    await share(ruth, { sharesContact: true, phone: '' });
    expect(await contactOf(ruth)).toEqual({ email: ruth.email, phone: null });
    expect(await share(ruth, { sharesContact: false, phone: '07700 900123' })).toEqual({
      sharesContact: false,
      phone: null,
    });
    expect(await contactOf(ruth)).toBeNull();
  });

  test('a yes is for one church, and ends on leaving', async () => {
    const hillside = await world.church('Hillside Fellowship');
    const ruth = await hillside.member();
    await join(ruth, church.inviteCode, { sharesContact: true, phone: '07700 900123' });
    await join(ruth, church.inviteCode, { sharesContact: false });
    expect(await contactOf(ruth)).toEqual({ email: ruth.email, phone: '07700 900123' });
    expect((await trackingAs(hillside.admin, hillside).member(ruth)).contact).toBeNull();
    await leave(ruth, church);
    await join(ruth, church.inviteCode);
    expect(await contactOf(ruth)).toBeNull();
  });

  test.each([
    ['(555) 010-0199', '5550100199'],
    ['\u202A+1 555\u2011010\u20110199\u202C', '+15550100199'],
    ['\u200E+44 (0)7700 900123', '+447700900123'],
    ['０９０－１２３４－５６７８', '09012345678'],
    ['06.12.34.56.78', '0612345678'],
  ])('%j dials %s', async (phone, dialled) => {
    expect(dialable((await share(church.admin, { sharesContact: true, phone })).phone)).toBe(dialled);
  });

  test.each(['call me', '123', '*21*5550100#', '5550100?body=hi', '1'.repeat(16)])(
    '%j is not a phone number',
    async (phone) => {
      await expect(share(church.admin, { sharesContact: true, phone })).rejects.toThrow(
        '400 Enter a phone number',
      );
    },
  );
});

describe('membership', () => {
  test('finishing a course, leaving, rejoining and enrolling again gives one enrollment and nothing new', async () => {
    const church = await world.church();
    const lead = trackingAs(church.admin, church);
    const course = await church.course();
    const ruth = await church.member('Ruth', 'leader');
    await study(ruth, course);
    const enrollment = await ruth.enroll(course);
    await leave(ruth, church);
    expect(await lead.dashboard()).toMatchObject({ members: { done: 0 }, courses: [{ enrolled: 0 }] });
    await expect(lead.member(ruth)).rejects.toThrow('404');

    expect(await join(ruth, church.inviteCode)).toMatchObject({ role: 'disciple', points: 70 });
    expect(await ruth.enroll(course)).toEqual(enrollment);
    await study(ruth, course);
    expect(await ruth.get('/me')).toMatchObject({ user: { totalPoints: 70 }, memberships: [{ points: 70 }] });
    expect((await ruth.get('/certificates')).items).toHaveLength(1);
    expect(await lead.dashboard()).toMatchObject({
      members: { done: 1 },
      courses: [{ enrolled: 1, completed: 1 }],
    });
  });

  test('when two admins demote each other at once, one admin remains', async () => {
    const church = await world.church();
    const admins = [church.admin, await church.member('Sam', 'admin')];
    for (let round = 0; round < 10; round += 1) {
      const replies = await Promise.all(
        admins.map((admin, index) =>
          admin.send('PATCH', memberPath(church, admins[1 - index]), { role: 'leader' }),
        ),
      );
      expect(await trackingAs(church.admin, church).members({ role: 'admin' })).toHaveLength(1);
      const winner = replies.findIndex(({ status }) => status === 200);
      await admins[winner].patch(memberPath(church, admins[1 - winner]), { role: 'admin' });
    }
  });

  test('the last admin can leave only as the last member, which closes the church', async () => {
    const church = await world.church();
    const ruth = await church.member();
    await expect(leave(church.admin, church)).rejects.toThrow('409 Riverside Chapel needs an admin');
    await leave(ruth, church);
    await leave(church.admin, church);
    await expect(join(ruth, church.inviteCode)).rejects.toThrow('Code not found');
  });

  test('a removed member stays out until an admin lets them back in', async () => {
    const church = await world.church();
    const [ruth, mei] = [await church.member(), await church.member('Mei')];
    const removed = `/churches/${church.id}/removed-members`;
    await leave(mei, church);
    await church.admin.delete(memberPath(church, ruth));
    expect((await preview(ruth, church.inviteCode)).outcome).toBe('removed');
    await expect(join(ruth, church.inviteCode)).rejects.toThrow('403 You were removed');
    expect((await church.admin.get(removed)).items).toMatchObject([
      { userId: ruth.id, displayName: 'Ruth Adeyemi' },
    ]);

    await church.admin.delete(`${removed}/${ruth.id}`);
    expect((await church.admin.get(removed)).items).toEqual([]);
    expect((await ruth.get('/me')).memberships).toEqual([]);
    expect(await join(ruth, church.inviteCode)).toMatchObject({ role: 'disciple' });
  });
});

test('a church’s name and city change one at a time, and a city can be cleared', async () => {
  const { id, admin } = await world.church();
  const change = (fields) => admin.patch(`/churches/${id}`, fields);
  expect(await change({ name: '  New   Life ' })).toMatchObject({ name: 'New Life', city: 'Leeds' });
  expect(await change({ city: ' ' })).toMatchObject({ name: 'New Life', city: null });
  await expect(change({ name: ' ' })).rejects.toThrow('400 Church name is required.');
});

test('a removal can renew the code with it, and leaving can’t', async () => {
  const church = await world.church();
  const [walter, ruth] = [await church.member(), await church.member()];
  const code = async () => (await church.admin.get(`/churches/${church.id}`)).inviteCode;

  await ruth.delete(`/churches/${church.id}/members/${ruth.id}?renewCode=true`);
  expect(await code()).toBe(church.inviteCode);
  await church.admin.delete(`/churches/${church.id}/members/${walter.id}?renewCode=true`);
  await expect(church.member('Walter again')).rejects.toThrow('Code not found');
});
