import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { findMiscounts } from '../../bench/recount';
import { outcome, tablesMentioning } from '../support/accounts';
import { parseCsv } from '../support/exports';
import { makePathway, startGroups, tickPath } from '../support/groups';
import { addPerson } from '../support/people';
import { TEST } from '../support/questions';
import { DAY, startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

test('someone with no account and no activity is outside the statuses, the follow-up list and members.csv', async () => {
  const church = await world.church();
  const course = await church.course();
  const lead = trackingAs(church.admin, church);
  const edna = await addPerson(church, 'Edna Pruitt', { phone: '(202) 555-0103' });
  const inCsv = async () => parseCsv(await church.admin.get('/reports/members.csv')).map(({ name }) => name);
  world.clock.advance(30 * DAY);

  expect(await lead.names()).toEqual(['Grace Mensah']);
  expect(await lead.members({ joined: false })).toMatchObject([
    { joined: false, status: 'not-joined', due: null },
  ]);
  expect(await lead.counts()).toMatchObject({ members: { onTrack: 0, idle: 1 }, notJoined: 1 });
  expect(await lead.total()).toBe(1);
  expect(await lead.insight(course)).toMatchObject({ notStarted: 1 });
  expect(await inCsv()).toEqual(['Grace Mensah']);
  expect((await lead.member(edna)).contact).toEqual({ email: null, phone: '(202) 555-0103' });

  await church.admin.post('/attendance', { lessonId: course.lessons[0].id, memberIds: [edna.id] });
  expect(await lead.names({ status: 'on-track' })).toEqual(['Edna Pruitt']);
  expect(await inCsv()).toEqual(['Edna Pruitt', 'Grace Mensah']);
  world.clock.advance(14 * DAY);
  expect(await lead.names({ followUp: 'due' })).toContain('Edna Pruitt');
});

test('a day to check again brings someone who hasn’t joined onto the follow-up list', async () => {
  const church = await world.church();
  const lead = trackingAs(church.admin, church);
  const checkAgainOn = new Date(Date.now() + 2 * DAY).toISOString().slice(0, 10);
  await lead.followUp(await addPerson(church), { checkAgainOn });
  expect(await lead.names({ followUp: 'due' })).toEqual([]);
  world.clock.advance(3 * DAY);
  expect(await lead.names({ followUp: 'due' })).toEqual(['Edna Pruitt']);
  expect(await lead.counts({ followUp: 'due' })).toMatchObject({ followUpsDue: 1 });
  expect(await lead.total({ followUp: 'due' })).toBe(1);
});

test('they earn a certificate by attendance and a paper test, tick steps, and are on no leaderboard', async () => {
  const church = await world.church();
  const { admin } = church;
  const course = await church.course({ lessons: [{}, TEST] });
  const edna = await addPerson(church);
  await admin.post('/attendance', { lessonId: course.lessons[0].id, memberIds: [edna.id] });
  await admin.post('/attempts/paper', { lessonId: course.lessons[1].id, memberId: edna.id, right: 2 });
  const pathway = await makePathway(church, [course, 'Baptised']);
  await admin.put(tickPath(pathway, 'Baptised', edna), { done: true });

  const { status, courses } = await trackingAs(admin, church).member(edna);
  expect(status).toBe('done');
  expect(await world.visitor.get(`/certificates/${courses[0].certificate.serial}`)).toMatchObject({
    holderName: 'Edna Pruitt',
  });
  expect(await admin.get(`/pathways/${pathway.id}`)).toMatchObject({ finished: 1 });
  for (const scope of ['church', 'global'])
    expect(JSON.stringify(await admin.get(`/leaderboard?scope=${scope}`))).not.toMatch(/Edna|"points":70/);
  expect(await findMiscounts(world.services.db, [])).toEqual([]);
});

test('they hold no role, and go with a church that its last member closes', async () => {
  const church = await world.church();
  const { admin } = church;
  const group = await admin.post(`/churches/${church.id}/groups`, { name: 'Tuesday' });
  const edna = await addPerson(church);
  const asMember = (person) => `/churches/${church.id}/members/${person.id}`;
  expect(await outcome(admin.send('PATCH', asMember(edna), { role: 'admin' }))).toBe('400 invalid');
  expect(await outcome(admin.send('PUT', `/groups/${group.id}/members/${edna.id}`, { leads: true }))).toBe(
    '400 invalid',
  );
  await admin.delete(asMember(admin));
  expect(await tablesMentioning(world, edna.id)).toEqual([]);
});

test('a group’s leader adds a guest by name alone, to a group of their own', async () => {
  const { church, joel, tuesday, friday } = await startGroups(world);
  const add = (fields) =>
    outcome(joel.send('POST', `/churches/${church.id}/people`, { displayName: 'Sam', ...fields }));
  expect(await add({ email: 'sam@example.org' })).toBe('403 forbidden');
  expect(await add({ phone: '202 555 0100' })).toBe('403 forbidden');
  expect(await add({ groupIds: [friday.id] })).toBe('404 not_found');
  expect(await add({})).toBe('201');
  await addPerson(church, 'Friday guest', { groupIds: [friday.id] });
  expect(await trackingAs(joel, church).names({ joined: false })).toEqual(['Sam']);
  await expect(addPerson(await world.church(), 'Stray', { groupIds: [tuesday.id] })).rejects.toThrow('404');
});

test('a record is corrected and erased without trace, and an account can be neither', async () => {
  const { church, admin, ruth, foundations, tuesday } = await startGroups(world);
  const lead = trackingAs(admin, church);
  const zelda = await addPerson(church, 'Zleda', {
    email: 'Zelda@Example.org',
    phone: '55501',
    groupIds: [tuesday.id],
  });
  await admin.patch(zelda.path, { displayName: 'Zelda Quill', phone: null });
  expect(await lead.member(zelda)).toMatchObject({
    displayName: 'Zelda Quill',
    contact: { email: 'zelda@example.org', phone: null },
  });

  for (const { id } of foundations.lessons)
    await admin.post('/attendance', { lessonId: id, memberIds: [zelda.id] });
  const note = { churchId: church.id, memberId: zelda.id, note: 'Zelda is unwell' };
  await admin.post('/followups', note, { 'Idempotency-Key': randomUUID() });
  const other = await world.church();
  expect(await outcome(other.admin.send('DELETE', `/churches/${other.id}/people/${zelda.id}`))).toBe(
    '404 not_found',
  );
  await admin.delete(zelda.path);
  expect(await tablesMentioning(world, 'zelda', zelda.id)).toEqual([]);
  expect(await findMiscounts(world.services.db, [])).toEqual([]);

  const path = `/churches/${church.id}/people/${ruth.id}`;
  expect(await outcome(admin.send('PATCH', path, { displayName: 'X' }))).toBe('404 not_found');
  expect(await outcome(admin.send('DELETE', path))).toBe('404 not_found');
});
