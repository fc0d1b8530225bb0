import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCsv } from '../support/exports';
import { assign, finish, forGroups, makePathway, startGroups } from '../support/groups';
import { DAY, startWorld } from '../support/server';

const world = await startWorld();

/** Everyone has finished Foundations, so only the Baptism course can make anyone idle. */
async function startCaughtUp() {
  const cast = await startGroups(world);
  const { church, admin, foundations, joel, ruth, daniel, mei } = cast;
  await Promise.all([admin, joel, ruth, daniel, mei].map((person) => finish(person, foundations)));

  async function expectIdle(...names) {
    const { items } = await admin.get(`/churches/${church.id}/members?status=idle&order=name`);
    const rows = parseCsv(await admin.get('/reports/members.csv'));
    expect(items.map(({ displayName }) => displayName)).toEqual(names);
    expect(rows.filter(({ status }) => status === 'idle').map(({ name }) => name)).toEqual(names);
    expect((await admin.get(`/churches/${church.id}/dashboard`)).members.idle).toBe(names.length);
  }
  return { ...cast, expectIdle };
}

test('an optional course, or another group’s, makes nobody idle, on the dashboard or in the CSV', async () => {
  const { church, baptism, friday, expectIdle } = await startCaughtUp();
  world.clock.advance(15 * DAY);
  await expectIdle('Daniel Okoro', 'Grace Mensah', 'Joel Haddad', 'Mei Lin', 'Ruth Adeyemi');
  await assign(church, baptism, forGroups(friday));
  await expectIdle('Daniel Okoro');
  await assign(church, baptism, { audience: 'optional' });
  await makePathway(church, [baptism]);
  world.clock.advance(15 * DAY);
  await expectIdle();
});

test('whoever a course newly reaches has 14 days to start it', async () => {
  const { church, admin, baptism, mei, friday, expectIdle } = await startCaughtUp();
  const pathway = await makePathway(church, [baptism], { audience: 'optional' });
  world.clock.advance(15 * DAY);

  await admin.patch(`/pathways/${pathway.id}`, forGroups(friday));
  world.clock.advance(14 * DAY - 1);
  await expectIdle();
  world.clock.advance(1);
  await admin.put(`/groups/${friday.id}/members/${mei.id}`, { leads: false });
  await admin.patch(`/pathways/${pathway.id}`, { title: 'Renamed', steps: pathway.steps });
  await expectIdle('Daniel Okoro');

  await admin.delete(`/pathways/${pathway.id}`);
  await expectIdle();
});

test('a course’s own audience decides; without one it follows its pathways, or is for everyone', async () => {
  const { church, admin, baptism, joel, ruth, daniel, mei, tuesday, friday } = await startGroups(world);
  await admin.put(`/groups/${friday.id}/members/${joel.id}`, { leads: false });
  const groupsOf = new Map([
    [joel, [tuesday, friday]],
    [ruth, [tuesday]],
    [daniel, [friday]],
    [mei, []],
  ]);
  const pathways = [await makePathway(church, ['Baptised']), await makePathway(church, ['Baptised'])];

  const audiences = [
    { audience: 'everyone' },
    { audience: 'optional' },
    forGroups(tuesday),
    forGroups(friday),
    forGroups(tuesday, friday),
  ];
  const choice = fc.option(fc.constantFrom(...audiences), { freq: 2 });
  const property = fc.asyncProperty(choice, fc.tuple(choice, choice), async (own, ofPathways) => {
    await assign(church, baptism, own ?? { audience: 'pathways' });
    for (const [index, chosen] of ofPathways.entries()) {
      const steps = [chosen ? { courseId: baptism.id } : { title: 'Baptised' }];
      await admin.patch(`/pathways/${pathways[index].id}`, { ...chosen, steps });
    }
    const deciding = own ? [own] : ofPathways.filter(Boolean);
    for (const [person, groups] of groupsOf) {
      const reaches = ({ audience, groupIds }) =>
        audience === 'everyone' || groups.some(({ id }) => groupIds?.includes(id));
      const { assigned, optional } = await person.get('/home');
      expect(assigned.filter(({ id }) => id === baptism.id)).toHaveLength(
        Number(deciding.length === 0 || deciding.some(reaches)),
      );
      expect(optional).toHaveLength(Number(own?.audience === 'optional'));
    }
  });
  await fc.assert(property, { numRuns: 30 });
});

test('a due date shows to those whom the course is for, before and after they start it', async () => {
  const { church, baptism, ruth, daniel, tuesday } = await startGroups(world);
  await assign(church, baptism, { ...forGroups(tuesday), dueOn: '2030-04-21' });
  expect((await ruth.get('/home')).assigned).toMatchObject([
    { id: baptism.id, dueOn: '2030-04-21' },
    { dueOn: null },
  ]);

  await Promise.all([ruth.enroll(baptism), daniel.enroll(baptism)]);
  expect((await ruth.get('/home')).continueLearning).toMatchObject([{ dueOn: '2030-04-21' }]);
  expect((await daniel.get('/home')).continueLearning).toMatchObject([{ dueOn: null }]);
  expect(await assign(church, baptism, { audience: 'optional', dueOn: '2030-04-21' })).toMatchObject({
    groupIds: [],
    dueOn: null,
  });
});

test('a course of no church can’t be assigned', async () => {
  const author = await world.person();
  const course = await world.course(author);
  expect(
    (await author.send('PUT', `/courses/${course.id}/assignment`, { audience: 'optional' })).status,
  ).toBe(400);
});
