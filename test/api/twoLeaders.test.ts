import { reachChanges } from '@pathlamp/domain/pathways/reach';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assign, forGroups, makePathway, startGroups, tickPath } from '../support/groups';
import { addPerson } from '../support/people';
import { startWorld } from '../support/server';

const world = await startWorld();

const codeOf = async (person, ...request) => (await person.send(...request)).body.error?.code;

test('a key that is used for another request tells what the first one made', async () => {
  const author = await world.person();
  const create = (title) =>
    author.send('POST', '/courses', { title, topic: 'other' }, { 'Idempotency-Key': 'k' });
  const first = await create('Prayer');
  expect((await create('Prayer at home')).body.error).toMatchObject({
    code: 'key_reused',
    earlierReply: first.body,
  });
});

test('a move or a deletion that would undo unseen work is refused', async () => {
  const church = await world.church();
  const { admin } = church;
  const course = await church.course({ lessons: 3 });
  const pathway = await makePathway(church, ['Baptised']);
  const [a, b, c] = course.lessons.map(({ id }) => id);
  const move = (...lessonIds) =>
    codeOf(admin, 'PUT', `/courses/${course.id}/lesson-order`, { lessonIds, replaces: [a, b, c] });
  expect([await move(b, a, c), await move(b, a, c), await move(a, c, b)]).toEqual([
    undefined,
    undefined,
    'lessons_changed',
  ]);

  await admin.patch(`/lessons/${a}`, { bodyHtml: '<p>An evening’s work.</p>' });
  await admin.patch(`/pathways/${pathway.id}`, { title: 'Next steps' });
  for (const path of [
    `/lessons/${a}?version=1`,
    `/courses/${course.id}?updatedAt=${course.updatedAt}`,
    `/pathways/${pathway.id}?version=1`,
  ])
    expect(await codeOf(admin, 'DELETE', path), path).toBe('stale_version');

  const { lessons, updatedAt } = await admin.get(`/courses/${course.id}`);
  expect(lessons.map(({ id }) => id)).toEqual([b, a, c]);
  expect(await codeOf(admin, 'DELETE', `/courses/${course.id}?updatedAt=${updatedAt}`)).toBeUndefined();
});

test('of two notices posted at once one is refused, and a notice is removed only as it was seen', async () => {
  const { id, admin } = await world.church();
  const path = `/churches/${id}/notice`;
  const post = (text) => codeOf(admin, 'PUT', path, { text, replaces: null });
  expect((await Promise.all(['Lunch', 'Baptisms'].map(post))).sort()).toEqual(['stale_version', undefined]);

  const { postedAt } = (await admin.get('/home')).notice;
  await admin.put(path, { text: 'Lunch and baptisms', replaces: postedAt });
  expect(await codeOf(admin, 'DELETE', `${path}?replaces=${postedAt}`)).toBe('stale_version');
});

test('a refused batch says for whom', async () => {
  const { church, admin, foundations, ruth, mei } = await startGroups(world);
  await mei.delete(`/churches/${church.id}/members/${mei.id}`);
  const batch = { churchId: church.id, lessonId: foundations.lessons[0].id, memberIds: [ruth.id, mei.id] };
  for (const path of ['/followups/batch', '/attendance'])
    expect((await admin.send('POST', path, batch)).body.error.memberIds).toEqual([mei.id]);
});

test('a step that takes a name that was ever used joins their ticks, and two steps can swap names', async () => {
  const church = await world.church();
  const { admin } = church;
  const [ruth, mei] = [await church.member('Ruth'), await church.member('Mei')];
  const old = await makePathway(church, ['Baptism']);
  const both = await makePathway(church, ['Baptism', 'Serving', 'Baptised']);
  const pathway = await makePathway(church, ['Baptised', 'Serving']);
  for (const [step, person] of [
    ['Baptism', mei],
    ['Baptism', ruth],
    ['Baptised', ruth],
    ['Baptised', admin],
  ])
    await admin.put(tickPath(both, step, person), { done: true });
  const rename = (...titles) =>
    admin.patch(`/pathways/${pathway.id}`, {
      steps: pathway.steps.map(({ id }, index) => ({ id, title: titles[index] })),
    });
  async function walkedBy(person) {
    const { pathways } = await person.get('/home');
    return pathways.map(({ steps }) => steps.map(({ title, done }) => (done ? `${title} ✓` : title)).join());
  }

  await rename('Baptism', 'Serving');
  for (const person of [ruth, mei, admin])
    expect(await walkedBy(person)).toEqual(['Baptism ✓', 'Baptism ✓,Serving', 'Baptism ✓,Serving']);
  expect((await admin.get(`/pathways/${old.id}`)).version).toBeGreaterThan(old.version);

  await rename('Serving', 'Baptism');
  await expect(rename('Serving', 'Serving')).rejects.toThrow('400');
  expect((await walkedBy(mei))[2]).toBe('Serving ✓,Baptism');
});

test('anyone can be ticked onto an optional pathway, and nobody has finished one of drafts', async () => {
  const church = await world.church();
  const { admin } = church;
  await church.member();
  const optional = await makePathway(church, ['Baptised'], { audience: 'optional' });
  const people = `/pathways/${optional.id}/people?stepId=${optional.steps[0].id}&who=everyone`;
  expect((await admin.get(people)).items).toHaveLength(2);

  const drafts = await makePathway(church, [await church.course({ visibility: 'draft' })]);
  expect((await admin.get(`/pathways/${drafts.id}`)).finished).toBe(0);
  expect((await admin.get(`/pathways/${drafts.id}/people`)).items).toEqual([]);
});

test('the pathway editor warns of just the courses that someone then loses', async () => {
  const { church, admin, foundations, baptism, ruth, daniel, mei, tuesday, friday } =
    await startGroups(world);
  const prayer = await church.course({ title: 'Prayer' });
  await assign(church, prayer, { audience: 'everyone' });
  const pathways = [
    await makePathway(church, [foundations, baptism, prayer]),
    await makePathway(church, [baptism]),
  ];
  const ownAudience = (await admin.get(`/churches/${church.id}/assignments`)).courseIds;
  const assigned = () =>
    Promise.all(
      [ruth, daniel, mei].map(async (person) =>
        (await person.get('/home')).assigned.map(({ title }) => title),
      ),
    );
  const audiences = [
    { audience: 'everyone' },
    { audience: 'optional' },
    forGroups(tuesday),
    forGroups(friday),
    forGroups(tuesday, friday),
  ];
  const edits = [fc.nat(1), fc.subarray(pathways[0].steps, { minLength: 1 }), fc.constantFrom(...audiences)];

  const property = fc.asyncProperty(...edits, async (which, steps, audience) => {
    const [before, had] = [[...pathways], await assigned()];
    pathways[which] = await admin.patch(`/pathways/${pathways[which].id}`, { steps, ...audience });
    const has = await assigned();
    const { narrows, widens } = reachChanges({ before, after: pathways, ownAudience });
    expect(new Set(narrows)).toEqual(
      new Set(had.flatMap((titles, person) => titles.filter((title) => !has[person].includes(title)))),
    );
    expect(new Set(widens)).toEqual(new Set(has[2].filter((title) => !had[2].includes(title))));
    expect(has[2]).toContain('Prayer');
  });
  await fc.assert(property, { numRuns: 20 });
});

test.each(
  Object.entries({
    'a course’s audience': ({ foundations, tuesday }) => [
      ['PUT', `/courses/${foundations.id}/assignment`],
      { audience: 'pathways', groupIds: [], dueOn: null },
      { ...forGroups(tuesday), dueOn: '2031-05-01' },
      { audience: 'optional' },
    ],
    'the church’s details': ({ church }) => [
      ['PATCH', `/churches/${church.id}`],
      { name: church.name, city: church.city },
      { name: church.name, city: 'Whitby' },
      { name: 'Harbour Chapel', city: '' },
    ],
    'the church’s time zone': async ({ church, admin }) => [
      ['PATCH', `/churches/${church.id}`],
      { timeZone: (await admin.get(`/churches/${church.id}`)).timeZone },
      { timeZone: 'America/Lima' },
      { timeZone: 'Africa/Lagos' },
    ],
    'a group’s name': ({ tuesday }) => [
      ['PATCH', `/groups/${tuesday.id}`],
      { name: tuesday.name },
      { name: 'Tuesday at Joel’s' },
      { name: 'Wednesday evening' },
    ],
    'a person’s details': async ({ church }) => [
      ['PATCH', (await addPerson(church)).path],
      { displayName: 'Edna Pruitt', phone: null },
      { displayName: 'Edna Pruitt', phone: '202 555 0103' },
      { displayName: 'Edna Prewitt', phone: '' },
    ],
    'a course’s pace': ({ foundations }) => [
      ['PUT', `/courses/${foundations.id}/pace`],
      { every: null, startsOn: null },
      { every: 'week', startsOn: null },
      { every: 'day' },
    ],
    'a group’s start': ({ foundations, tuesday }) => [
      ['PUT', `/courses/${foundations.id}/pace`],
      { every: null, startsOn: null },
      { groupId: tuesday.id, every: 'week', startsOn: '2031-05-01' },
      { groupId: tuesday.id, every: null },
    ],
  }),
)('a change to %s is replaced only by someone who has seen it', async (_name, changesOf) => {
  const stage = await startGroups(world);
  const [request, seen, first, second] = await changesOf(stage);
  const save = (fields, replaces) => codeOf(stage.admin, ...request, { ...fields, replaces });
  expect(await save(first, seen)).toBeUndefined();
  expect(await save(second, seen)).toBe('stale_version');
  expect(await save(first, seen), 'the same change again').toBeUndefined();
  expect(await save(second, first)).toBeUndefined();
  expect(await save(first, undefined), 'from an app that doesn’t say what it saw').toBeUndefined();
});

test('two leaders can correct different details of one person, and both can erase the same one', async () => {
  const church = await world.church();
  const { id, path } = await addPerson(church, 'Edna', { email: 'edna@example.org' });
  await church.admin.patch(path, { displayName: 'Edna Pruitt', replaces: { displayName: 'Edna' } });
  for (const email of ['', null])
    await church.admin.patch(path, { email, replaces: { email: 'edna@example.org' } });
  expect(await church.admin.get(`/churches/${church.id}/members/${id}`)).toMatchObject({
    displayName: 'Edna Pruitt',
    contact: { email: null },
  });
});
