import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBible } from '../../backend/services/bibles/bibleFiles';
import { sampleBibleFiles } from '../../dev/bible';
import { addSmallBible, addWholeBible } from '../support/bibles';
import { startWorld } from '../support/server';

const world = await startWorld();
const church = await world.church();
const { admin } = church;
const files = await sampleBibleFiles();
const { books: BIBLE } = readBible(files);

const create = (source, headers = {}) =>
  admin.post('/reading-plans', { churchId: church.id, title: 'A plan', ...source }, headers);
const preview = async (source) => (await admin.post('/reading-plans/preview', source)).days;

async function daysOf(plan) {
  const { lessons } = await admin.get(`/courses/${plan.id}`);
  return Promise.all(lessons.map(({ id }) => admin.get(`/lessons/${id}`)));
}

const named = (book, verses) => verses.map(({ chapter, verse }) => `${book} ${chapter}:${verse}`);
const versesIn = (books) =>
  BIBLE.filter(({ osis }) => books.includes(osis)).flatMap(({ osis, verses }) => named(osis, verses));

/** The verses that a day shows in full. */
function shownOn({ passageLinks, passages }) {
  return passageLinks.readings
    .flatMap(({ osis }) => osis)
    .flatMap((osis) => named(osis.split('.')[0], passages.find((passage) => passage.osis === osis).verses));
}

const madeWithNoBible = await create({ books: ['Ruth'], days: 2 });
const readWithNoBible = await daysOf(madeWithNoBible);
await addWholeBible(world);

test('with no Bible a plan names its readings, which fill in once there is one', async () => {
  expect(readWithNoBible.map(({ bodyHtml }) => bodyHtml)).toEqual([
    '<p>Read Ruth 1–2.</p>',
    '<p>Read Ruth 3–4.</p>',
  ]);
  expect((await daysOf(madeWithNoBible)).flatMap(shownOn)).toEqual(versesIn(['Ruth']));
});

test('a plan holds every verse of its books once, in order, and each day opens a chapter or paragraph', async () => {
  const choices = fc.record({
    books: fc.subarray(
      BIBLE.map(({ osis }) => osis),
      { minLength: 1, maxLength: 3 },
    ),
    wanted: fc.integer({ min: 8, max: 40 }),
    language: fc.constantFrom('en', 'es'),
  });
  const holds = fc.asyncProperty(choices, async ({ books, wanted, language }) => {
    const count = Math.min(wanted, Math.ceil(versesIn(books).length / 12));
    const days = await daysOf(await create({ books, days: count, language }));
    expect(days).toHaveLength(count);
    expect(days.flatMap(shownOn)).toEqual(versesIn(books));
    for (const [{ verse, breaks }] of days.map(({ passages }) => passages[0].verses))
      expect(verse === 1 || breaks[0].at === 0).toBe(true);
  });
  await fc.assert(holds, { seed: 119, numRuns: 12 });
});

test('Mark in 30 days is a daily draft with days of about equal length, made once', async () => {
  const key = { 'Idempotency-Key': randomUUID() };
  const plan = await create({ books: ['Mark'], days: 30 }, key);
  expect(plan).toMatchObject({ visibility: 'draft', pace: 'day', lessonCount: 30, isReadingPlan: true });
  expect(await create({ books: ['Mark'], days: 30 }, key)).toEqual(plan);
  for (const { lengthSec } of (await admin.get(`/courses/${plan.id}`)).lessons)
    expect(Math.abs(lengthSec / (plan.lengthSec / 30) - 1)).toBeLessThan(0.35);
});

test('the whole Bible in a year', { timeout: 60_000 }, async () => {
  const books = BIBLE.map(({ osis }) => osis);
  const plan = await create({ books, days: 365 });
  const days = await daysOf(plan);
  expect(days.flatMap(shownOn).join()).toBe(versesIn(books).join());
  for (const { lengthSec } of days)
    expect(Math.abs(lengthSec / (plan.lengthSec / 365) - 1)).toBeLessThan(0.35);
});

test('a pasted list makes a day of each line, and a day can be edited and copied like any lesson', async () => {
  const plan = await create({ list: 'Day 1: Gen 1-2; Ps 8\r\n\r\nDay 2: jude', language: 'es' });
  const [first, second] = await daysOf(plan);
  expect(first).toMatchObject({
    title: 'Génesis 1–2; Salmo 8',
    bodyHtml: '<p>Lee Génesis 1–2.</p><p>Lee Salmo 8.</p>',
  });
  expect(shownOn(second)).toEqual(versesIn(['Jude']));

  const edited = await admin.patch(`/lessons/${first.id}`, {
    bodyHtml: `${first.bodyHtml}<p>Mira Juan 1:1.</p>`,
  });
  expect(shownOn(edited)).toEqual(shownOn(first));
  expect(edited.passageLinks.body).toMatchObject([{ osis: ['John.1.1'] }]);
  expect(edited.lengthSec).toBeGreaterThanOrEqual(first.lengthSec);

  const copy = await admin.post(`/courses/${plan.id}/duplicate`, {});
  expect(copy).toMatchObject({ language: 'es', isReadingPlan: true });
});

test.each([
  [{ list: 'Mark 1\n\nMarc 17' }, 'Line 3 isn’t a passage of the Bible: “Marc 17”'],
  [{ list: ' \n' }, 'at least one reading'],
  [{ list: 'Mark 1\n'.repeat(1001) }, 'at most 1000 days'],
  [{ books: ['Ps'], days: 1 }, 'Day 1 would have over 1400 verses'],
  [{ books: ['Jude'], days: 25 }, 'that reading makes at most'],
  [{ books: ['Tob'], days: 5 }, 'Tobit isn’t in this Bible'],
  [{ days: 5 }, 'Choose books'],
])('a plan that can’t be made says why, and leaves nothing (%#)', async (source, reason) => {
  await expect(create({ ...source, title: 'Refused' })).rejects.toThrow(reason);
  expect(await world.sql(`SELECT FROM courses WHERE title = 'Refused'`)).toEqual([]);
});

test('another Bible’s extra verses are read too, and one without paragraphs borrows them', async () => {
  const english = await create({ books: ['Rom'], days: 40 });
  const text = `${files.find(({ name }) => name === 'ROM.usfm').text.replace(/\\(p|q\d|b)\b/g, '')}
    \\v 26 Y más. \\v 27 Amén. \\v 28 Fin.`;
  const { id: bibleId, verseCount } = await addSmallBible(world, { files: [{ name: 'ROM.usfm', text }] });

  const paragraphs = BIBLE.find(({ osis }) => osis === 'Rom').verses.filter(
    ({ breaks }) => breaks?.[0].at === 0,
  );
  for (const { title } of await preview({ books: ['Rom'], days: 30, language: 'es' }))
    if (/:(?!1\b)/.test(title.split('–')[0]))
      expect(named('Romanos', paragraphs)).toContain(title.split('–')[0]);

  await admin.put('/me/bible', { bibleId });
  const shown = (await daysOf(english)).flatMap(shownOn);
  expect([shown.length, new Set(shown).size, shown.at(-1)]).toEqual([verseCount, verseCount, 'Rom 16:28']);
});
