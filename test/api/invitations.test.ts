import { expect, test } from 'vitest';
import { sendDueInvitations } from '../../backend/services/invitations/invitationMail';
import { newEmail, openMail, outcome, tablesMentioning, verifyEmail } from '../support/accounts';
import { startGroups } from '../support/groups';
import { addPerson, inviteByLink } from '../support/people';
import { DAY, MINUTE, startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';
import { PASSWORD } from '../support/world';

const world = await startWorld();

const accept = (person, link, contact = {}) => outcome(person.send('POST', `${link.path}/accept`, contact));

const mail = ({ id, admin }, ...people) =>
  admin.post(`/churches/${id}/invitation-mails`, { userIds: people.map((person) => person.id) });

const mailsTo = (email) => world.mails.filter(({ recipients }) => recipients.includes(email));

async function mailingChurch(name = undefined) {
  const church = await world.church(name);
  await verifyEmail(world, church.admin);
  return church;
}

async function withSettings(change, work) {
  const { settings } = world.services;
  const before = { ...settings };
  Object.assign(settings, change);
  await work().finally(() => Object.assign(settings, before));
}

test('a link names its record, and accepting it joins the church and takes the record over', async () => {
  const { church, admin, foundations, tuesday } = await startGroups(world);
  const record = await addPerson(church, 'Edna Pruitt', { phone: '202 555 0103', groupIds: [tuesday.id] });
  await admin.post('/attendance', { lessonId: foundations.lessons[0].id, memberIds: [record.id] });
  const link = await inviteByLink(church, record);
  expect(await inviteByLink(church, record)).toEqual(link);
  expect(await tablesMentioning(world, link.code)).toEqual([]);

  const edna = await world.person('Edna');
  expect(await edna.get(link.path)).toMatchObject({ displayName: 'Edna Pruitt', outcome: 'joins-church' });
  expect(await accept(edna, link)).toBe('200');
  expect((await edna.get('/me')).memberships).toMatchObject([{ role: 'disciple', points: 10 }]);
  const lead = trackingAs(admin, church);
  expect(await lead.member(edna)).toMatchObject({ joined: true, contact: null });
  expect(await lead.names({ groupId: tuesday.id })).toContain('Edna');
  expect(await lead.names({ joined: false })).toEqual([]);
});

test('of several who race for one link, one wins, and the others don’t join', async () => {
  const church = await world.church();
  const link = await inviteByLink(church, await addPerson(church));
  const racers = await Promise.all([1, 2, 3].map(() => world.person()));
  const outcomes = await Promise.all(racers.map((racer) => accept(racer, link)));
  expect(outcomes.sort()).toEqual(['200', '404 not_found', '404 not_found']);
  expect(await trackingAs(church.admin, church).names()).toHaveLength(2);
});

test.each(
  Object.entries({
    'thirty days pass': () => world.clock.advance(30 * DAY + 61 * MINUTE),
    'the address changes': ({ admin }, { path }) => admin.patch(path, { email: 'other@example.org' }),
    'the number changes': ({ admin }, { path }) => admin.patch(path, { phone: '202 555 0199' }),
    'the church’s code changes': ({ admin, id }) => admin.post(`/churches/${id}/invite-code`),
    'a leader cancels it': ({ admin }, { path }) => admin.delete(`${path}/invitation`),
  }),
)('a link dies when %s, and a new one doesn’t revive it', async (_when, change) => {
  const [church, edna] = [await world.church(), await world.person()];
  const contact = { email: 'edna@example.org', phone: '202 555 0103' };
  const record = await addPerson(church, 'Edna', contact);
  const link = await inviteByLink(church, record);
  await church.admin.patch(record.path, { displayName: 'Edna Pruitt', ...contact });
  expect(await outcome(edna.send('GET', link.path))).toBe('200');
  await change(church, record);
  const fresh = await inviteByLink(church, record);
  expect([await accept(edna, link), await accept(edna, fresh)]).toEqual(['404 not_found', '200']);
});

test('a link readmits no removed member, and an account claims one record a church', async () => {
  const { church, admin, ruth, daniel } = await startGroups(world);
  const newLink = async () => inviteByLink(church, await addPerson(church));
  await admin.delete(`/churches/${church.id}/members/${daniel.id}`);
  expect(await accept(daniel, await newLink())).toBe('403 forbidden');
  expect(await accept(ruth, await newLink())).toBe('200');
  expect(await accept(ruth, await newLink())).toBe('409 has_record');
});

test('a live link opens an account under SIGN_UP=invited', async () => {
  const church = await world.church();
  const link = await inviteByLink(church, await addPerson(church));
  const register = (email) =>
    outcome(
      world.visitor.send('POST', '/auth/register', { email, password: PASSWORD, inviteCode: link.code }),
    );
  await withSettings({ SIGN_UP: 'invited' }, async () => {
    const email = newEmail();
    expect(await register(email)).toBe('201');
    expect(await accept(await world.logIn(email), link)).toBe('200');
    expect(await register(newEmail())).toBe('403 invite_needed');
  });
});

test('only a verified address on exactly one record is offered it, and a No is remembered', async () => {
  const { church, admin, ruth, mei } = await startGroups(world);
  const path = `/churches/${church.id}/my-record`;
  const offered = async (person) => (await person.get(path)).record?.displayName;
  const answer = (person, { id }, isMe) => outcome(person.send('POST', path, { userId: id, isMe }));
  const namesake = await addPerson(church, 'Ruth Adeyemi');
  const record = await addPerson(church, 'Ruth A', { email: ruth.email });
  expect([await offered(ruth), await answer(ruth, record, true)]).toEqual([undefined, '404 not_found']);

  await verifyEmail(world, ruth);
  const spouse = await addPerson(church, 'Femi', { email: ruth.email });
  expect([await offered(ruth), await answer(ruth, record, true)]).toEqual([undefined, '404 not_found']);
  await admin.patch(spouse.path, { email: '' });
  expect([await offered(ruth), await answer(ruth, namesake, true)]).toEqual(['Ruth A', '404 not_found']);
  expect(await answer(ruth, record, true)).toBe('204');
  await admin.patch(spouse.path, { email: ruth.email });
  expect(await offered(ruth)).toBeUndefined();

  const mother = await addPerson(church, 'Mei’s mother', { email: (await verifyEmail(world, mei)).email });
  expect([await answer(mei, mother, false), await offered(mei)]).toEqual(['204', undefined]);
  expect(await trackingAs(admin, church).names({ joined: false, order: 'name' })).toEqual([
    'Femi',
    'Mei’s mother',
    'Ruth Adeyemi',
  ]);
});

test('a leader with a verified address mails links, whose names carry no link of their own', async () => {
  const church = await world.church('Win at evil.example/prize, call 1-800-555-0100');
  const email = newEmail();
  const people = [await addPerson(church, 'Edna', { email }), await addPerson(church, 'Tom'), church.admin];
  await expect(mail(church, ...people)).rejects.toThrow('403');
  await verifyEmail(world, church.admin);
  expect(await mail(church, ...people)).toMatchObject({
    queued: 1,
    skipped: [{ reason: 'noEmail' }, { reason: 'joined' }],
  });
  expect((await mail(church, people[0])).skipped).toMatchObject([{ reason: 'waiting' }]);
  await Promise.all([sendDueInvitations(world.services), sendDueInvitations(world.services)]);

  const { link, subject, text } = await openMail(world, email, /invited/);
  expect(subject + text).not.toMatch(/evil\.example|555-0100/);
  expect(link).toBe((await inviteByLink(church, people[0])).url);
  expect(mailsTo(email)).toHaveLength(1);
  expect(await church.admin.get(`${people[0].path}/invitation`)).toMatchObject({ mail: 'sent' });
});

test('everyone with an address can be invited at once, and nobody twice by asking again', async () => {
  const church = await mailingChurch();
  const first = await addPerson(church, 'Edna', { email: newEmail() });
  await Promise.all([addPerson(church, 'Tom', { email: newEmail() }), addPerson(church, 'Sam')]);
  await mail(church, first);
  const mailEveryone = () =>
    church.admin.post(`/churches/${church.id}/invitation-mails`, { userIds: 'uninvited' });
  expect(await mailEveryone()).toEqual({ queued: 1, skipped: [], more: false });
  await sendDueInvitations(world.services);
  expect(await mailEveryone()).toEqual({ queued: 0, skipped: [], more: false });
});

test('an address gets two invitations, however often it is erased and listed again', async () => {
  const email = newEmail();
  const queued = [];
  for (const church of [await mailingChurch(), await mailingChurch(), await mailingChurch()]) {
    const record = await addPerson(church, 'Edna', { email });
    queued.push((await mail(church, record)).queued);
    await sendDueInvitations(world.services);
    await church.admin.delete(record.path);
  }
  expect([queued, mailsTo(email).length]).toEqual([[1, 1, 0], 2]);
  expect(await tablesMentioning(world, email)).toEqual([]);
});

test('one click refuses more, also one that is waiting, and a scanner’s GET doesn’t', async () => {
  const [church, email] = [await mailingChurch(), newEmail()];
  const record = await addPerson(church, 'Edna', { email });
  await mail(church, record);
  await sendDueInvitations(world.services);
  const { url } = (await openMail(world, email, /invited/)).headers.get('list').unsubscribe;
  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  expect((await mail(church, record)).queued).toBe(1);

  const click = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
  });
  expect(click.status).toBe(200);
  await sendDueInvitations(world.services);
  expect((await mail(church, record)).skipped).toMatchObject([{ reason: 'noMore' }]);
  expect(mailsTo(email)).toHaveLength(1);
});

test('an account has a daily limit on an open server, and the hour’s limit paces what it asked for', async () => {
  const church = await mailingChurch();
  const emails = [newEmail(), newEmail(), newEmail(), newEmail()];
  const people = await Promise.all(emails.map((email) => addPerson(church, 'Guest', { email })));
  const sendAndCount = () => sendDueInvitations(world.services).then(() => emails.flatMap(mailsTo).length);
  expect(world.services.settings.INVITATIONS_PER_DAY).toBe(50);
  world.clock.set(new Date(Date.now() + 2 * DAY).setUTCHours(9));

  await withSettings({ INVITATIONS_PER_DAY: 3, MAIL_PER_HOUR: 2 }, async () => {
    expect(await mail(church, ...people)).toMatchObject({ queued: 3, skipped: [{ reason: 'dailyLimit' }] });
    expect([await sendAndCount(), await sendAndCount()]).toEqual([2, 2]);
    world.clock.advance(61 * MINUTE);
    expect([await sendAndCount(), (await mail(church, people[3])).queued]).toEqual([3, 0]);
    world.clock.advance(DAY);
    expect([(await mail(church, people[3])).queued, await sendAndCount()]).toEqual([1, 4]);
  });
});

test('mail waits out a dead mail server, and an address that is refused is shown as failed', async () => {
  const [church, email] = [await mailingChurch(), newEmail()];
  const record = await addPerson(church, 'Edna', { email });
  async function stateAfter(failure) {
    const mailer = { send: () => Promise.reject(failure) };
    await sendDueInvitations({ ...world.services, mailer });
    return (await church.admin.get(`${record.path}/invitation`)).mail;
  }
  await mail(church, record);
  expect(await stateAfter({ code: 'ECONNECTION', command: 'CONN' })).toBe('waiting');
  expect(
    await stateAfter({ command: 'RCPT TO', responseCode: 550, response: '550 5.1.1 No such user' }),
  ).toBe('failed');
  expect((await mail(church, record)).queued).toBe(1);
});
