import { nextStep } from '@pathlamp/domain/pathways';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { finish, forGroups, makeGroup, makePathway, startGroups, tickPath } from '../support/groups';
import { startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

const titles = (items) => items.map(({ title }) => title);
const pathwaysOf = async (person) => (await person.get('/home')).pathways;
const doneBy = async (person) => titles((await pathwaysOf(person))[0].steps.filter(({ done }) => done));

async function counts(leader, pathway, query = '') {
  const { steps, finished } = await leader.get(`/pathways/${pathway.id}?${query}`);
  return [...steps.map(({ standing }) => standing), finished];
}

test('a church that uses none of this has a Home without it', async () => {
  const church = await world.church();
  await church.course();
  expect(await church.admin.get('/home')).toMatchObject({
    assigned: [{ dueOn: null }],
    optional: [],
    pathways: [],
    notice: null,
  });
});

test('a real-life step counts those who have done it, also while nobody stands at it', async () => {
  const { church, admin, foundations, ruth, daniel, tuesday } = await startGroups(world);
  const forAll = await makePathway(church, [foundations, 'Baptised']);
  const forTuesday = await makePathway(church, ['Baptised'], { title: 'Tuesday’s', ...forGroups(tuesday) });
  for (const { id } of [ruth, daniel])
    await admin.put(`/pathways/${forAll.id}/steps/${forAll.steps[1].id}/members/${id}`, { done: true });
  const ticked = async ({ id }, query = '') =>
    (await admin.get(`/pathways/${id}?${query}`)).steps.map((step) => step.ticked);

  expect((await counts(admin, forAll))[1]).toBe(0);
  expect(await ticked(forAll)).toEqual([null, 2]);
  expect(await ticked(forAll, `groupId=${tuesday.id}`)).toEqual([null, 1]);
  expect(await ticked(forTuesday)).toEqual([1]);
  await ruth.delete(`/churches/${church.id}/members/${ruth.id}`);
  expect(await ticked(forAll)).toEqual([null, 1]);
});

test('a learner walks a pathway, and leaders see who stands at each step', async () => {
  const { church, admin, foundations, baptism, joel, ruth, daniel, tuesday, friday } =
    await startGroups(world);
  const pathway = await makePathway(church, [foundations, baptism, 'Baptised'], forGroups(tuesday));
  const people = async (query) => (await admin.get(`/pathways/${pathway.id}/people?${query}`)).items;
  const next = async () => nextStep((await pathwaysOf(ruth))[0])?.title;

  expect(await daniel.get('/home')).toMatchObject({ pathways: [], assigned: [] });
  expect(await next()).toBe('Foundations of Faith');
  await finish(ruth, foundations);
  await ruth.enroll(baptism);
  await ruth.complete(baptism.lessons[0]);
  expect(await next()).toBe('Preparing for Baptism');
  expect(await counts(admin, pathway)).toEqual([1, 1, 0, 0]);
  expect(await counts(admin, pathway, `groupId=${friday.id}`)).toEqual([0, 0, 0, 0]);
  expect(await people(`stepId=${baptism.id}`)).toMatchObject([{ userId: ruth.id, percent: 50 }]);

  await finish(ruth, baptism);
  expect(await next()).toBe('Baptised');
  await joel.put(tickPath(pathway, 'Baptised', ruth), { done: true });
  expect(await next()).toBeUndefined();
  expect(await people('')).toMatchObject([{ userId: ruth.id }]);
  expect(await people(`stepId=${pathway.steps[2].id}&who=everyone`)).toMatchObject([
    { userId: joel.id, markedAt: null, markedBy: null },
    { userId: ruth.id, markedBy: 'Joel Haddad' },
  ]);

  await admin.put(tickPath(pathway, 'Baptised', ruth), { done: false });
  expect(await counts(admin, pathway)).toEqual([1, 0, 1, 0]);
  expect((await admin.send('PUT', tickPath(pathway, baptism.title, joel), { done: true })).status).toBe(400);
});

test('for any order of steps, leaders count and list each person at the step that their Home marks', async () => {
  const { church, admin, foundations, baptism, joel, ruth, daniel, mei } = await startGroups(world);
  const draft = await church.course({ title: 'Not ready', visibility: 'draft' });
  const pathway = await makePathway(church, [foundations, baptism, draft, 'Baptised', 'Serving']);
  await Promise.all([finish(ruth, foundations, baptism), finish(daniel, baptism), finish(mei, foundations)]);
  await joel.enroll(foundations);
  for (const [step, person] of [
    ['Baptised', ruth],
    ['Baptised', joel],
    ['Serving', mei],
  ])
    await admin.put(tickPath(pathway, step, person), { done: true });

  const orders = fc.shuffledSubarray(pathway.steps, { minLength: 2 });
  const property = fc.asyncProperty(orders, async (steps) => {
    await admin.patch(`/pathways/${pathway.id}`, { steps });
    const people = [admin, joel, ruth, daniel, mei];
    const homes = await Promise.all(people.map(pathwaysOf));
    const standingAt = (step) => homes.filter(([mine]) => nextStep(mine)?.id === step?.id).length;
    expect(await counts(admin, pathway)).toEqual([...steps, undefined].map(standingAt));
    const table = await trackingAs(admin, church).members({ withPlaces: true });
    expect(people.map(({ id }) => table.find(({ userId }) => userId === id).place.step)).toEqual(
      homes.map(([mine]) => ({ title: nextStep(mine)?.title ?? null })),
    );
  });
  await fc.assert(property, { numRuns: 15 });
});

test('removing a step or a pathway loses nobody’s progress, ticks included', async () => {
  const { church, admin, foundations, baptism, ruth } = await startGroups(world);
  const pathway = await makePathway(church, [foundations, 'Baptized', baptism]);
  const path = `/pathways/${pathway.id}`;
  await finish(ruth, foundations);
  await admin.put(tickPath(pathway, 'Baptized', ruth), { done: true });

  await admin.patch(path, { steps: [{ id: pathway.steps[1].id, title: 'Baptised' }] });
  expect(await doneBy(ruth)).toEqual(['Baptised']);
  await admin.patch(path, { steps: [{ courseId: baptism.id }] });
  await admin.delete(path);
  expect(await ruth.get('/home')).toMatchObject({ points: 70, certificateCount: 1, pathways: [] });

  await makePathway(church, [' BAPTISED ', baptism, foundations]);
  expect(await doneBy(ruth)).toEqual(['Baptised', 'Foundations of Faith']);
});

test('a draft is hidden from learners until it is published, and a deleted course leaves its pathways', async () => {
  const { church, admin, foundations, ruth, daniel, tuesday } = await startGroups(world);
  const draft = await church.course({ title: 'Not ready', visibility: 'draft' });
  await makePathway(church, [draft, foundations], forGroups(tuesday));
  expect(titles((await pathwaysOf(ruth))[0].steps)).toEqual(['Foundations of Faith']);
  await admin.delete(`/courses/${foundations.id}`);
  expect(await pathwaysOf(ruth)).toEqual([]);

  await admin.patch(`/courses/${draft.id}`, { visibility: 'church' });
  expect(titles((await pathwaysOf(ruth))[0].steps)).toEqual(['Not ready']);
  expect(titles((await daniel.get('/home')).assigned)).toEqual(['Preparing for Baptism']);
});

test('an optional pathway is offered to all, and counts only members who have begun it', async () => {
  const { church, admin, foundations, ruth, daniel, mei } = await startGroups(world);
  const pathway = await makePathway(church, [foundations], { audience: 'optional' });
  await Promise.all([ruth.enroll(foundations), daniel.enroll(foundations)]);
  await daniel.delete(`/churches/${church.id}/members/${daniel.id}`);
  expect(await pathwaysOf(mei)).toMatchObject([{ optional: true }]);
  expect(await pathwaysOf(daniel)).toEqual([]);
  expect(await counts(admin, pathway)).toEqual([1, 0]);
});

test('the people at a step come in pages, each of them once', async () => {
  const church = await world.church();
  const pathway = await makePathway(church, ['Baptised']);
  await world.sql(
    `WITH added AS (INSERT INTO users (display_name, created_at) SELECT 'Sam', now() FROM generate_series(1, 70) RETURNING id)
     INSERT INTO memberships (church_id, user_id, role, joined_at) SELECT $1, id, 'disciple', now() FROM added`,
    [church.id],
  );
  const path = `/pathways/${pathway.id}/people?stepId=${pathway.steps[0].id}`;
  const first = await church.admin.get(path);
  const second = await church.admin.get(`${path}&cursor=${first.nextCursor}`);
  const ids = [...first.items, ...second.items].map(({ userId }) => userId);
  expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([71, 71, null]);
});

test('a faulty save is refused and changes nothing, here or in another church', async () => {
  const [church, other] = [await world.church(), await world.church('Hillside Fellowship')];
  const theirs = await makePathway(other, ['Confirmed']);
  const pathway = await makePathway(church, ['Baptised']);
  const path = `/pathways/${pathway.id}`;
  const refusals = [
    [{ steps: [] }, 'Add at least one step.'],
    [{ steps: [{}] }, 'Each step needs a course or a name.'],
    [{ steps: Array(51).fill({ title: 'Again' }) }, 'A pathway can have at most 50 steps.'],
    [
      { steps: [{ title: 'Lord’s table' }, { title: "LORD'S TABLE" }] },
      'A pathway can hold each step only once.',
    ],
    [{ steps: [{ courseId: (await other.course({ visibility: 'public' })).id }] }, 'Course not found'],
    [forGroups(await makeGroup(other, 'Theirs')), 'Group not found'],
    [forGroups(), 'Choose at least one group.'],
    [{ dueOn: '2027-02-30' }, 'Choose a due date between the years 2000 and 2099.'],
    [{ dueOn: '0000-01-01' }, 'Choose a due date between the years 2000 and 2099.'],
    [{ version: 7 }, 'Someone else saved this pathway after you opened it.'],
  ];
  for (const [change, message] of refusals)
    expect((await church.admin.send('PATCH', path, { title: 'Changed', ...change })).body.error.message).toBe(
      message,
    );
  expect(await church.admin.get(path)).toMatchObject(pathway);

  await church.admin.patch(path, { steps: [{ id: theirs.steps[0].id, title: 'Taken over' }] });
  expect(await other.admin.get(`/pathways/${theirs.id}`)).toMatchObject(theirs);
});

test('an older edit of another pathway can’t undo a step’s renaming unnoticed', async () => {
  const church = await world.church();
  const [adults, youth] = [await makePathway(church, ['Baptised']), await makePathway(church, ['Baptised'])];
  const save = ({ id, version, steps }, title) =>
    church.admin.send('PATCH', `/pathways/${id}`, { version, steps: [{ id: steps[0].id, title }] });
  expect((await save(youth, 'Baptized')).status).toBe(200);
  expect((await save(adults, 'Baptised')).status).toBe(409);
});
