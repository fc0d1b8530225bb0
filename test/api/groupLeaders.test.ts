import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { routes } from '../../backend/routes';
import { parseCsv } from '../support/exports';
import { finish, makePathway, startGroups, tickPath } from '../support/groups';
import { DAY, startWorld } from '../support/server';

const world = await startWorld();

const READS = routes
  .map(({ endpoint }) => endpoint)
  .filter(({ method, access }) => method === 'GET' && /overseer/i.test(access))
  // It names the church's leaders on purpose, and calls.test.ts covers it.
  .filter(({ path }) => !path.endsWith('/call-takers'));

async function start() {
  const cast = await startGroups(world);
  const { church, foundations, ruth, tuesday } = cast;
  const pathway = await makePathway(church, [foundations, 'Baptised']);
  const known = {
    churchId: church.id,
    courseId: foundations.id,
    pathwayId: pathway.id,
    userId: ruth.id,
    groupId: tuesday.id,
    lessonId: foundations.lessons[0].id,
    heldOn: '2025-03-04',
  };
  const address = ({ path }, query) =>
    `${path.replace(/:(\w+)/g, (_match, name) => new URLSearchParams(query).get(name) ?? known[name])}?churchId=${church.id}&${query}`;
  return { ...cast, pathway, address };
}

test('nothing that people outside their groups are or do shows in any list, count, search or export of a group leader', async () => {
  const { church, admin, foundations, baptism, joel, ruth, daniel, mei, friday, pathway, address } =
    await start();
  const queries = [
    '',
    'query=daniel',
    'status=idle',
    'status=done',
    'followUp=due',
    'followUp=mine',
    `courseId=${foundations.id}&stage=not-started`,
    `stepId=${pathway.steps[1].id}&who=everyone`,
  ];
  async function everythingSeenBy(leader) {
    const paths = READS.flatMap((endpoint) => queries.map((query) => address(endpoint, query)));
    const replies = await Promise.all(paths.map((path) => leader.get(path)));
    return replies.map((reply) => (Buffer.isBuffer(reply) ? parseCsv(reply) : reply));
  }

  await ruth.enroll(foundations);
  world.clock.advance(20 * DAY);
  const before = await everythingSeenBy(joel);

  await (await world.person('Daniela Rossi')).post('/churches/join', { code: friday.inviteCode });
  await finish(daniel, foundations, baptism);
  await admin.put(tickPath(pathway, 'Baptised', daniel), { done: true });
  await admin.post('/followups', { churchId: church.id, memberId: mei.id, note: 'Private' });
  await admin.post('/attendance', {
    lessonId: foundations.lessons[0].id,
    memberIds: [mei.id],
    heldOn: '2025-03-04',
  });
  await admin.post('/attendance', {
    groupId: friday.id,
    lessonId: baptism.lessons[0].id,
    memberIds: [daniel.id],
    heldOn: '2025-03-03',
  });
  await admin.put(`/churches/${church.id}/calls`, { memberIds: [daniel.id], leaderId: admin.id });

  expect(await everythingSeenBy(joel)).toEqual(before);
  const [seen, seenByAdmin] = [before, await everythingSeenBy(admin)].map((all) => JSON.stringify(all));
  expect(seen).toContain('Ruth Adeyemi');
  for (const trace of ['Daniel', 'Mei Lin', 'Grace Mensah', daniel.id, mei.id, 'Friday youth']) {
    expect(seenByAdmin).toContain(trace);
    expect(seen).not.toContain(trace);
  }
  expect(seen).not.toContain('inviteCode');
});

test('by id, an outsider or another group looks to a group leader like one that doesn’t exist', async () => {
  const { church, admin, foundations, joel, ruth, daniel, tuesday, friday, pathway, address } = await start();
  const requestsAbout = ({ id }) => [
    ['GET', `/churches/${church.id}/members/${id}`],
    ['POST', '/followups', { churchId: church.id, memberId: id }],
    ['POST', '/followups/batch', { churchId: church.id, memberIds: [id] }],
    ['POST', '/attendance', { lessonId: foundations.lessons[0].id, memberIds: [id] }],
    ['PUT', tickPath(pathway, 'Baptised', { id }), { done: true }],
  ];
  const refusalsAbout = (person) =>
    Promise.all(requestsAbout(person).map(async (request) => (await joel.send(...request)).body.error));
  const unnamed = async (person) => JSON.stringify(await refusalsAbout(person)).replaceAll(person.id, '');

  const aboutNobody = await unnamed({ id: randomUUID() });
  expect(JSON.parse(aboutNobody)).toMatchObject(Array(5).fill({ code: 'not_found' }));
  expect(await unnamed(daniel)).toBe(aboutNobody);
  expect(await refusalsAbout(ruth)).toEqual(Array(5).fill(undefined));

  for (const endpoint of READS.filter(({ input }) => input.shape.groupId))
    expect((await joel.send('GET', address(endpoint, `groupId=${friday.id}`))).status, endpoint.path).toBe(
      404,
    );

  await admin.delete(`/groups/${tuesday.id}/members/${ruth.id}`);
  expect(await unnamed(ruth)).toBe(aboutNobody);
  expect((await joel.get(`/churches/${church.id}/attendance`)).items).toEqual([]);
});

test('a church leader narrows the dashboard, the members and the CSV to one group', async () => {
  const { church, admin, foundations, ruth, daniel, friday } = await start();
  await Promise.all([ruth.enroll(foundations), daniel.enroll(foundations)]);
  const inFriday = (path) => admin.get(`${path}?groupId=${friday.id}`);
  expect(await inFriday(`/churches/${church.id}/dashboard`)).toMatchObject({
    members: { onTrack: 1, idle: 0, done: 0 },
    courses: [{ enrolled: 1 }, { enrolled: 0 }],
  });
  expect((await inFriday(`/churches/${church.id}/members`)).items).toMatchObject([{ userId: daniel.id }]);
  expect(parseCsv(await inFriday('/reports/members.csv'))).toMatchObject(
    Array(2).fill({ name: 'Daniel Okoro' }),
  );
});
