import { describe, expect, test, vi } from 'vitest';
import { addSmallBible, addWholeBible } from '../support/bibles';
import { startWorld } from '../support/server';

const world = await startWorld();
const church = await world.church();
const reader = await church.member();

const CITING = '<p>God is love (1 John 4:8). See Rom. 8:1–4, 28 and Juan 3:16. I am 3.</p>';

async function lessonOf(fields, course = {}) {
  const { id, lessons } = await church.course({ ...course, lessons: [fields] });
  await reader.enroll({ id });
  return { courseId: id, saved: lessons[0], read: () => reader.get(`/lessons/${lessons[0].id}`) };
}

const ask = (ref, more = {}) => reader.send('GET', `/passages?${new URLSearchParams({ ref, ...more })}`);
const passages = async (ref, more = {}) => (await ask(ref, more)).body.items;
const osisOf = (lesson) => lesson.passages.map(({ osis }) => osis);

const older = await lessonOf({ bodyHtml: CITING });
const withNoBible = { lesson: await older.read(), reply: await ask('John 3:16') };
await addWholeBible(world);
const spanish = await addSmallBible(world, { notice: 'Dominio público' });

describe('a lesson', () => {
  test('has plain references until there is a Bible, and then links, with its text unchanged', async () => {
    expect(withNoBible).toMatchObject({ lesson: { bible: null, passages: [] }, reply: { status: 404 } });
    const lesson = await older.read();
    expect(lesson).toMatchObject({ bodyHtml: CITING, version: 1, bible: { name: 'World English Bible' } });
    expect(osisOf(lesson)).toEqual(['1John.4.8', 'Rom.8.1-Rom.8.4', 'Rom.8.28', 'John.3.16']);
    expect(lesson.passages[0].verses).toEqual([
      { chapter: 4, verse: 8, text: expect.stringMatching(/is love\.$/) },
    ]);
    const linked = lesson.passageLinks.body.map(({ from, to }) => CITING.slice(from, to));
    expect(linked).toEqual(['1 John 4:8', 'Rom. 8:1–4, 28', 'Juan 3:16']);
  });

  test('is searched on another thread if a reference stands in a long paragraph', async () => {
    const run = vi.spyOn(world.services.workers, 'run');
    const { saved } = await lessonOf({ bodyHtml: `<p><em>John</em> 1:1. ${'So it is. '.repeat(300)}</p>` });
    expect(run).toHaveBeenCalledWith('findLessonReferences', expect.anything());
    run.mockRestore();
    expect(osisOf(saved)).toEqual(['John.1.1']);
  });

  test('follows its edits', async () => {
    const { saved, read } = await lessonOf({ bodyHtml: '<p>Jude 24</p>' });
    expect(osisOf(saved)).toEqual(['Jude.1.24']);
    const edited = await church.admin.patch(`/lessons/${saved.id}`, { bodyHtml: '<p>Salmo 23</p>' });
    expect([edited, await read()].map(osisOf)).toEqual([['Ps.23'], ['Ps.23']]);
  });

  test('links its questions, but gives away nothing of a test’s explanations', async () => {
    const options = [{ text: 'In Romans 5:8', right: true }, { text: 'Nowhere' }];
    const questions = [
      { kind: 'choice', prompt: 'Where is John 3:16 echoed?', options, explanation: 'Titus 3:5' },
    ];
    const { saved, read } = await lessonOf({ questions, passMark: 100 });
    expect(osisOf(saved)).toEqual(['John.3.16', 'Rom.5.8', 'Titus.3.5']);
    const lesson = await read();
    expect(lesson.passageLinks.questions[0].links).toEqual([{ from: 9, to: 18, osis: ['John.3.16'] }]);
    expect(JSON.stringify(lesson)).not.toContain('Titus');
  });

  test('comes in the Bible that its reader chose, or else in the course’s language', async () => {
    const { courseId, read } = await lessonOf({ bodyHtml: CITING }, { language: 'es' });
    expect((await read()).bible).toMatchObject({ name: 'Reina-Valera 1909', notice: 'Dominio público' });
    expect((await read()).passages[0]).toMatchObject({ verses: [], missing: ['1 Juan 4:8'] });

    const [english] = (await reader.get('/bibles')).items;
    await reader.put('/me/bible', { bibleId: english.id });
    expect((await read()).bible.id).toBe(english.id);
    expect((await reader.get(`/courses/${courseId}`)).lessons[0].bibleId).toBe(english.id);
    expect((await church.admin.get(`/courses/${courseId}`)).lessons[0].bibleId).toBe(spanish.id);
    expect((await reader.get('/me/data')).chosenBible).toEqual([{ name: english.name }]);

    await reader.put('/me/bible', { bibleId: null });
    expect((await reader.send('PUT', '/me/bible', { bibleId: courseId })).status).toBe(404);
    expect(await church.admin.patch(`/courses/${courseId}`, { title: 'Gracia' })).toMatchObject({
      language: 'es',
    });
    await church.admin.patch(`/courses/${courseId}`, { language: 'sw' });
    expect((await read()).bible.id).toBe(english.id);
  });

  test('stays small with whole books or 500 references, and keeps its short passages whole', async () => {
    const chapters = Array.from(
      { length: 500 },
      (_, n) => `Psalm ${(n % 140) + 1}–${(n % 140) + 2 + (n % 9)}`,
    );
    const lesson = await (
      await lessonOf({ bodyHtml: `<p>${chapters.join('. ')}. Genesis 1–50, John 3:16</p>` })
    ).read();
    expect(lesson.passageLinks.body).toHaveLength(502);
    expect(lesson.passages.flatMap(({ verses }) => verses)).toHaveLength(1500);
    expect(JSON.stringify(lesson).length).toBeLessThan(500_000);
    expect(lesson.passages.flatMap(({ missing }) => missing)).toEqual([]);
    expect(lesson.passages.slice(-2)).toMatchObject([
      { rest: 'Gen.1-Gen.50' },
      { verses: [{ verse: 16 }], rest: null },
    ]);
  });
});

describe('a passage', () => {
  test('has its title and poetry, and names its Bible and its whole chapter', async () => {
    const [psalm] = await passages('psalm 23:1');
    expect(psalm).toMatchObject({
      label: 'Psalm 23:1',
      chapters: 'Ps.23',
      bible: { notice: 'Public domain' },
    });
    expect(psalm.verses[0].breaks).toContainEqual({ at: 0, kind: 'title', text: 'A Psalm by David.' });
    expect(psalm.verses[0].breaks.at(-1).kind).toBe('indent');
  });

  test.each([
    ['Acts 8:36-38', 'en', [36, 38], ['Acts 8:37']],
    ['John 3:35-40', 'en', [35, 36], ['John 3:37–40']],
    ['John 3:36-4:1', 'en', [36, 1], []],
    ['Tobit 1', 'en', [], ['Tobit 1']],
    ['Juan 3:18', 'es', [17], []],
    ['Juan 2-4', 'es', [16, 17, 20], ['Juan 2:1–3:15', 'Juan 3:19', 'Juan 4']],
  ])('%s in %s says what the Bible lacks', async (ref, language, numbers, missing) => {
    const [passage] = await passages(ref, { language });
    expect([passage.verses.map(({ verse }) => verse), passage.missing]).toEqual([numbers, missing]);
  });

  test('of a whole book comes in pages, with each verse once', async () => {
    const places = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await ask('Genesis; Jude', { cursor });
      const verses = body.items.flatMap(({ osis, verses }) =>
        verses.map((v) => `${osis[0]} ${v.chapter}:${v.verse}`),
      );
      expect(verses.length).toBeLessThanOrEqual(200);
      expect(body.items.flatMap(({ missing }) => missing)).toEqual([]);
      places.push(...verses);
      cursor = body.nextCursor;
    }
    expect([places.length, new Set(places).size]).toEqual([1533 + 25, 1533 + 25]);
  });

  test('that is cut at the end of a chapter goes on with the next', async () => {
    expect((await ask('Psalm 118:6–120:7')).body.nextCursor).toBe('Ps.120.1-Ps.120.7');
  });

  test.each(['hello', 'Mark 17', 'Genesis-Revelation', ' '])('“%s” is refused', async (ref) =>
    expect((await ask(ref)).status).toBe(400),
  );
});
