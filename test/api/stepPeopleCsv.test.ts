import { expect, test } from 'vitest';
import { addMembers, parseCsv } from '../support/exports';
import { finish, makePathway, startGroups, tickPath } from '../support/groups';
import { startWorld } from '../support/server';

const world = await startWorld();

test('a step’s list is exported whole, as it is filtered, and within what the leader may see', async () => {
  const { church, admin, foundations, joel, ruth, daniel, mei, friday } = await startGroups(world);
  const pathway = await makePathway(church, [foundations, 'Baptised']);
  await addMembers(world, church, ['=1+1', ...Array.from({ length: 600 }, (_, index) => `Zoe ${index}`)]);
  await daniel.enroll(foundations);
  await daniel.complete(foundations.lessons[0]);
  for (const person of [ruth, mei]) await finish(person, foundations);
  await admin.put(tickPath(pathway, 'Baptised', mei), { done: true });
  const rows = async (query, leader = admin) =>
    parseCsv(await leader.get(`/pathways/${pathway.id}/people.csv?${query}`));
  const names = async (...request) => (await rows(...request)).map(({ name }) => name);
  const [course, baptised] = pathway.steps.map(({ id }) => `stepId=${id}`);

  const all = await names(course);
  expect([all.length, all[0]]).toEqual([604, `'=1+1`]);
  expect(await rows(`${course}&groupId=${friday.id}`)).toEqual([
    {
      id: daniel.id,
      name: 'Daniel Okoro',
      step: foundations.title,
      percent: '50',
      tickedAt: '',
      tickedBy: '',
    },
  ]);
  expect(await names(baptised)).toEqual(['Ruth Adeyemi']);
  expect(await rows(`${baptised}&who=everyone&query=mei`)).toMatchObject([
    { name: 'Mei Lin', tickedAt: expect.stringMatching(/^20.*Z$/), tickedBy: 'Grace Mensah' },
  ]);
  expect(await rows('')).toMatchObject([{ name: 'Mei Lin', step: 'Finished' }]);
  expect(await names(`${baptised}&who=everyone`, joel)).toEqual(['Joel Haddad', 'Ruth Adeyemi']);
});
