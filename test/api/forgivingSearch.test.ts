import { beforeEach, expect, test } from 'vitest';
import { emptyMarketplace, listCourses, titlesFound } from '../support/catalogue';
import { startWorld } from '../support/server';

const world = await startWorld();
const [ruth, ines, hillside] = [
  await world.person(),
  await world.person('Inés'),
  await world.church('Hillside Fellowship'),
];
await ines.patch('/me', { locale: 'es' });

beforeEach(async () => {
  await emptyMarketplace(world);
  await listCourses(world, [
    { title: 'Faith at Work', topic: 'leadership', churchId: hillside.id, learners: 9 },
    { title: 'Praying the Psalms', learners: 8 },
    { title: 'The Story of Sin', learners: 7 },
    { title: 'Orar con los Salmos', language: 'es', learners: 3 },
    { title: 'Antes de bautizarte', language: 'es', topic: 'family', learners: 2 },
    { title: 'Les Psaumes', language: 'fr', learners: 5 },
  ]);
});

test.each([
  ['faith and work', 'Faith at Work'],
  ['working faithfully', 'Faith at Work'],
  ['prayer psalms', 'Praying the Psalms'],
  ['prayers', 'Praying the Psalms'],
  ['stories', 'The Story of Sin'],
  ['about sin', 'The Story of Sin'],
  ['la oración', 'Orar con los Salmos'],
  ['orando', 'Orar con los Salmos'],
  ['el bautismo', 'Antes de bautizarte'],
  ['hillside fellowship', 'Faith at Work'],
  ['hilside faith', 'Faith at Work'],
  ['leadership', 'Faith at Work'],
  ['liderazgo', 'Faith at Work'],
  ['familias', 'Antes de bautizarte'],
  ['faith work mondays', 'Faith at Work'],
  ['faith work story', 'Faith at Work'],
  ['faiht work every monday', 'Faith at Work'],
])('%s finds “%s” alone', async (query, title) => {
  expect(await titlesFound(ruth, query)).toEqual([title]);
});

test('one word in three is not most of them, and small words count when they are all there is', async () => {
  expect(await titlesFound(ruth, 'faith quantum gardening')).toEqual([]);
  expect(await titlesFound(ruth, 'the')).toEqual(['Praying the Psalms', 'The Story of Sin']);
});

test('a church is found by its present name', async () => {
  const church = await world.church('Bethel');
  await church.course({ title: 'Jonah', visibility: 'public' });
  expect(await titlesFound(ruth, 'bethel')).toEqual(['Jonah']);
  await church.admin.patch(`/churches/${church.id}`, { name: 'Emaús' });
  expect([await titlesFound(ruth, 'bethel'), await titlesFound(ruth, 'emuas')]).toEqual([[], ['Jonah']]);
});

test('the viewer’s language comes first, and a filter keeps one language', async () => {
  const [english, spanish] = [
    ['Faith at Work', 'Praying the Psalms', 'The Story of Sin'],
    ['Orar con los Salmos', 'Antes de bautizarte'],
  ];
  expect(await titlesFound(ruth)).toEqual([...english, 'Les Psaumes', ...spanish]);
  expect(await titlesFound(ines)).toEqual([...spanish, ...english, 'Les Psaumes']);
  for (const viewer of [ruth, ines])
    expect(await titlesFound(viewer, '', { language: 'es' })).toEqual(spanish);
  expect(await titlesFound(ines, 'faith', { language: 'es' })).toEqual([]);
  expect((await ruth.send('GET', '/courses?language=Spanish')).status).toBe(400);
});

test.each(['', 'prayer', 'paryer', 'prayer zebras'])(
  'paging through “%s” in two languages repeats and skips nothing',
  async (query) => {
    await emptyMarketplace(world);
    const courses = await listCourses(
      world,
      Array.from({ length: 100 }, (_, index) => ({
        title: ['Prayer', 'Praying', 'Hope'][index % 3],
        description: 'On prayer.',
        language: index % 2 ? 'en' : 'es',
      })),
    );
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ines.get(`/courses?query=${query}&cursor=${cursor}`);
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(seen.map(({ id }) => id).sort()).toEqual(courses.map(({ id }) => id).sort());
    expect(seen.findIndex(({ language }) => language === 'en')).toBe(50);
  },
);
