import { expect, test } from 'vitest';
import { parseCsv } from '../support/exports';
import { forGroups, makeGroup, makePathway, startGroups } from '../support/groups';
import { addPerson, mergePath } from '../support/people';
import { ask, TEST } from '../support/questions';
import { rosterOf } from '../support/roster';
import { startWorld } from '../support/server';
import { addSilentMembers, startCongregation, study, trackingAs } from '../support/tracking';

const world = await startWorld();

const recordsFor = async (leader, query = '') => parseCsv(await leader.get(`/reports/records.csv?${query}`));

test('members sort by each column both ways, and page without a gap or a repeat', async () => {
  const { church, lead } = await startCongregation(world);
  const firstNames = async (sorting) =>
    (await lead.names(sorting)).map((name) => name.split(' ')[0]).join(' ');
  expect(await firstNames({ order: 'name', descending: true })).toBe('Ruth Mei José Hannah Grace Daniel');
  expect(await firstNames({ order: 'status' })).toBe('Daniel José Mei Grace Ruth Hannah');
  expect(await firstNames({ order: 'activity' })).toBe('Grace Mei Daniel José Ruth Hannah');
  expect(await firstNames({ order: 'activity', descending: true })).toBe('Hannah Ruth José Daniel Grace Mei');
  expect(await firstNames({ order: 'followUp' })).toBe('Grace Hannah José Mei Ruth Daniel');

  await addSilentMembers(world, church, Array(60).fill('Sam Reid'), 20);
  for (const order of ['name', 'status', 'activity', 'followUp']) {
    const ids = (await lead.members({ order, descending: true })).map(({ userId }) => userId);
    expect([ids.length, new Set(ids).size]).toEqual([66, 66]);
  }
});

test('a church with pages of people who need a call lists them by their reasons', async () => {
  const { church, admin, daniel, tuesday, foundations } = await startGroups(world);
  const lead = trackingAs(admin, church);
  const add = (count, daysAgo) => addSilentMembers(world, church, Array(count).fill('Sam Reid'), daysAgo);
  const [quiet, toCheck, missing, handed] = [
    await add(5, 90),
    await add(25, 30),
    await add(25, 40),
    await add(25, 2),
  ];
  await world.sql(
    `UPDATE memberships SET followed_up_at = joined_at, check_again_on = joined_at::date, check_again_at = joined_at
     WHERE user_id = ANY($1)`,
    [toCheck],
  );
  await world.sql(
    `INSERT INTO group_members (group_id, user_id, joined_at, missing_since)
     SELECT $1, unnest($2::uuid[]), now() - interval '40 days', now() - interval '7 days'`,
    [tuesday.id, missing],
  );
  await admin.put(`/churches/${church.id}/calls`, { memberIds: [...handed, quiet[0]], leaderId: admin.id });
  await daniel.enroll(foundations);
  await ask(daniel, foundations.lessons[0]);

  const dues = (await lead.members()).map(({ due }) => due).filter(Boolean);
  expect(dues).toEqual([
    'asked',
    ...Array(25).fill('check-again'),
    ...Array(25).fill('missed-meetings'),
    ...Array(25).fill('handed'),
    ...Array(5).fill('not-contacted'),
  ]);
});

test('the table gets each member’s groups, current course and pathway step', async () => {
  const { church, lead, foundations, baptism, daniel } = await startCongregation(world);
  await makeGroup(church, 'Tuesday', { members: [daniel] });
  await makePathway(church, [baptism, foundations]);
  const placeOf = async (query) => (await lead.members({ query, withPlaces: true }))[0].place;
  expect(await placeOf('daniel')).toEqual({
    groups: ['Tuesday'],
    course: { title: 'Foundations of Faith', percent: 40 },
    step: { title: 'Foundations of Faith' },
  });
  expect(await placeOf('hannah')).toEqual({ groups: [], course: null, step: { title: null } });
});

test('the table’s step is on the oldest unfinished pathway that is for the member’s group, or that they have begun', async () => {
  const { church, admin, tuesday, foundations, baptism, joel, ruth, daniel, mei } = await startGroups(world);
  const draft = await church.course({ title: 'Not ready', visibility: 'draft' });
  await makePathway(church, [draft]);
  await makePathway(church, [foundations], forGroups(tuesday));
  await makePathway(church, ['Baptised', baptism], { audience: 'optional' });
  await Promise.all([study(joel, foundations), study(ruth, foundations)]);
  await Promise.all([ruth.enroll(baptism), daniel.enroll(baptism)]);
  const table = await trackingAs(admin, church).members({ withPlaces: true });
  const stepOf = ({ id }) => table.find(({ userId }) => userId === id).place.step;
  expect([joel, ruth, daniel, mei].map(stepOf)).toEqual([
    { title: null },
    { title: 'Baptised' },
    { title: 'Baptised' },
    null,
  ]);
});

test('a selection is put in a group, whose leaders stay so, and whoever has gone is named', async () => {
  const { church, admin, joel, daniel, tuesday } = await startGroups(world);
  const edna = await addPerson(church);
  await daniel.delete(`/churches/${church.id}/members/${daniel.id}`);
  const userIds = [joel.id, edna.id, daniel.id];
  expect(await admin.post(`/groups/${tuesday.id}/members`, { userIds })).toEqual({ missing: [daniel.id] });
  expect(await admin.get(`/groups/${tuesday.id}`)).toMatchObject({
    memberCount: 3,
    leaders: [{ userId: joel.id }],
  });
});

test('full records give everyone a row, with dates, serial and scores', async () => {
  const church = await world.church();
  const { admin } = church;
  expect(await recordsFor(admin)).toMatchObject([
    { id: admin.id, course: '', status: 'on-track', percent: '' },
  ]);

  const course = await church.course({ lessons: [TEST] });
  const groupIds = [(await makeGroup(church, 'Tuesday')).id, (await makeGroup(church, 'Choir')).id];
  const [edna, tom] = [await addPerson(church, 'Edna Pruitt', { groupIds }), await addPerson(church, 'Tom')];
  for (const right of [1, 2])
    await admin.post('/attempts/paper', { lessonId: course.lessons[0].id, memberId: edna.id, right });
  const moment = expect.stringMatching(/^\d{4}-.*Z$/);
  expect(await recordsFor(admin)).toMatchObject([
    {
      id: edna.id,
      name: 'Edna Pruitt',
      groups: 'Choir; Tuesday',
      course: 'Foundations of Faith',
      status: 'done',
      percent: '100',
      startedAt: moment,
      lastActivityAt: moment,
      completedAt: moment,
      serial: expect.stringMatching(/^(\w{4}-){3}\w{4}$/),
      testScores: 'Keeping children safe: 2/2 passed',
      joined: 'false',
    },
    { name: 'Grace Mensah', course: 'Foundations of Faith', percent: '0', startedAt: '', joined: 'true' },
    { name: 'Tom', course: '', status: 'not-joined' },
  ]);

  await admin.post(mergePath(church, admin), { fromId: tom.id });
  expect(await recordsFor(admin, `userIds=${admin.id}`)).toMatchObject([{ id: admin.id, formerIds: tom.id }]);
});

test('a group’s leader gets the records of their own people, and no other group’s name', async () => {
  const { admin, joel, ruth, friday } = await startGroups(world);
  await admin.post(`/groups/${friday.id}/members`, { userIds: [ruth.id] });
  expect(new Set((await recordsFor(joel)).map(({ name, groups }) => `${name}, ${groups}`))).toEqual(
    new Set(['Joel Haddad, Tuesday evening', 'Ruth Adeyemi, Tuesday evening']),
  );
});

test('an imported formula stays text in the list and in both CSVs', async () => {
  const church = await world.church();
  const { admin } = church;
  const course = await church.course();
  const formula = '=HYPERLINK("http://x.example","Hi")';
  const { people } = await rosterOf(church).run(`Name;Group\n${formula};=1+1`);
  expect(people).toMatchObject([{ name: formula, outcome: 'add' }]);
  const [{ id }] = await recordsFor(admin, 'joined=false');
  await admin.post('/attendance', { lessonId: course.lessons[0].id, memberIds: [id] });
  expect(await recordsFor(admin, 'joined=false')).toMatchObject([{ name: `'${formula}`, groups: "'=1+1" }]);
  expect(parseCsv(await admin.get('/reports/members.csv?joined=false'))).toMatchObject([
    { name: `'${formula}` },
  ]);
});
