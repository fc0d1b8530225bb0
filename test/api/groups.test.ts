import { MAX_GROUPS } from '@pathlamp/domain/groups';
import { expect, test } from 'vitest';
import { assign, finish, forGroups, makePathway, startGroups } from '../support/groups';
import { startWorld } from '../support/server';

const world = await startWorld();

test('no two groups of a church share a name, however it is typed', async () => {
  const { church, admin, tuesday, friday } = await startGroups(world);
  const create = (name) => admin.send('POST', `/churches/${church.id}/groups`, { name });
  const race = await Promise.all(['Café d’Été', " cafe  D'ETE"].map(create));
  expect(race.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await admin.send('PATCH', `/groups/${friday.id}`, { name: 'TUESDAY evening' })).body.error).toEqual(
    {
      code: 'name_taken',
      message: 'This church already has a group called “Tuesday evening”.',
    },
  );
  expect((await admin.patch(`/groups/${tuesday.id}`, { name: 'Tuesday Evening' })).name).toBe(
    'Tuesday Evening',
  );
});

test('leaders name a group, fill it, and choose who leads it', async () => {
  const { church, admin, joel, ruth, mei, tuesday } = await startGroups(world);
  const path = `/groups/${tuesday.id}`;
  const candidates = async (query = '') =>
    (await admin.get(`${path}/candidates?query=${query}`)).items.map(({ displayName }) => displayName);
  expect(await candidates()).toEqual(['Daniel Okoro', 'Grace Mensah', 'Mei Lin']);
  expect(await candidates(' LIN méi')).toEqual(['Mei Lin']);

  await admin.put(`${path}/members/${mei.id}`, { leads: true });
  await admin.put(`${path}/members/${joel.id}`, { leads: false });
  await admin.delete(`${path}/members/${ruth.id}`);
  expect(await admin.patch(path, { name: '  Wednesday   morning ' })).toMatchObject({
    name: 'Wednesday morning',
    memberCount: 2,
    leaders: [{ userId: mei.id, displayName: 'Mei Lin' }],
  });
  expect((await joel.send('GET', `/churches/${church.id}/dashboard`)).status).toBe(403);

  const stranger = await world.person();
  expect((await admin.send('PUT', `${path}/members/${stranger.id}`, { leads: false })).status).toBe(404);
  expect((await admin.send('PATCH', path, { name: ' ' })).status).toBe(400);

  await mei.delete(`/churches/${church.id}/members/${mei.id}`);
  expect(await mei.post('/churches/join', { code: church.inviteCode })).toMatchObject({ leadsGroup: false });
  expect(await admin.get(path)).toMatchObject({ memberCount: 1, leaders: [] });
});

test('a group’s code joins the church and the group, under the rules of the church’s code', async () => {
  const { church, admin, ruth, tuesday, friday } = await startGroups(world);
  const newcomer = await world.person('Amara Eze');
  const join = (person, code) => person.send('POST', '/churches/join', { code });
  expect((await join(newcomer, ` ${tuesday.inviteCode.toLowerCase()}`)).body).toMatchObject({
    churchId: church.id,
    role: 'disciple',
  });
  expect((await admin.get(`/groups/${tuesday.id}`)).memberCount).toBe(3);

  await admin.delete(`/churches/${church.id}/members/${ruth.id}`);
  expect((await join(ruth, tuesday.inviteCode)).status).toBe(403);

  await admin.post(`/churches/${church.id}/invite-code`);
  expect((await join(newcomer, friday.inviteCode)).body.error.message).toBe('Code not found');
  const renewed = await admin.get(`/groups/${friday.id}`);
  expect((await join(newcomer, renewed.inviteCode)).status).toBe(200);

  await admin.delete(`/groups/${friday.id}`);
  expect((await join(newcomer, renewed.inviteCode)).status).toBe(404);
});

test('removing a group loses nobody’s progress, and hands its courses to nobody else', async () => {
  const { church, admin, foundations, baptism, ruth, mei, tuesday } = await startGroups(world);
  await assign(church, baptism, forGroups(tuesday));
  await makePathway(church, [foundations], forGroups(tuesday));
  await finish(ruth, foundations);
  await ruth.enroll(baptism);
  await ruth.complete(baptism.lessons[0]);

  await admin.delete(`/groups/${tuesday.id}`);
  await makePathway(church, ['Baptised']);
  expect(await ruth.get('/home')).toMatchObject({
    points: 80,
    certificateCount: 1,
    continueLearning: [{ percent: 50 }],
  });
  expect((await mei.get('/home')).assigned).toEqual([]);
  expect(await admin.get(`/courses/${baptism.id}/assignment`)).toMatchObject(forGroups());
});

test('a church has a stated number of groups at most', async () => {
  const church = await world.church();
  await world.sql(
    `INSERT INTO groups (church_id, name, invite_code, created_at)
     SELECT $1, 'Group ' || n, gen_random_uuid(), now() FROM generate_series(1, $2) n`,
    [church.id, MAX_GROUPS],
  );
  const reply = await church.admin.send('POST', `/churches/${church.id}/groups`, { name: 'One more' });
  expect(reply.body.error.message).toBe('A church can have at most 2000 groups.');
});

test('a notice shows on Home to that church alone, until it is changed or removed', async () => {
  const [church, other] = [await world.church(), await world.church('Hillside Fellowship')];
  const [ruth, mei] = [await church.member(), await church.member('Mei Lin')];
  const path = `/churches/${church.id}/notice`;
  const seenBy = async (person) => (await person.get(`/home?churchId=${church.id}`)).notice?.text;

  await church.admin.put(path, { text: 'Baptisms are on Sunday.' });
  await church.admin.put(path, { text: ' Bring a <towel>.\r\nSee you there! ' });
  await mei.delete(`/churches/${church.id}/members/${mei.id}`);
  expect(await Promise.all([ruth, mei, other.admin].map(seenBy))).toEqual([
    'Bring a <towel>.\nSee you there!',
    undefined,
    undefined,
  ]);

  await church.admin.put(path, { text: '🙏'.repeat(280) });
  for (const text of [' ', 'a'.repeat(281)])
    expect((await church.admin.send('PUT', path, { text })).status).toBe(400);
  await church.admin.delete(path);
  expect(await seenBy(ruth)).toBeUndefined();
});
