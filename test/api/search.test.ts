import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { emptyMarketplace, listCourses, titlesFound } from '../support/catalogue';
import { startWorld } from '../support/server';

const world = await startWorld();
const ruth = await world.person();
const search = (query, filters = {}) => titlesFound(ruth, query, filters);

const FINDS = {
  'Preparing for Baptism': [
    'baptsim',
    'BAPTISM',
    'bapt',
    'bpat',
    'baptism  preparing ',
    '"baptism"?',
    'ｂａｐｔｉｓｍ',
  ],
  'L’Évangile de Matthieu': ['evangile', 'E\u0301VANGILE', "l'évangile", 'mathieu'],
  "God's Covenant": ['gods', 'God’s covenant'],
  'Discipleship at Work': ['discipel', 'work\u00A0discipleship', 'wrok dicsipleship'],
  'Große Fragen, Łaska og Nøkler': ['grosse', 'GROẞE', 'laska', 'nokler'],
  'İman ve Işık': ['iman', 'ISIK', 'ışık'],
  'Đức Tin': ['duc tin'],
  'Крещение и вера': ['КРЕЩЕНИЕ', 'крещ', 'крешение'],
  'Ο Λόγος': ['ΛΟΓΟΣ', 'λογο'],
  'الصَّلاة اليومية': ['الصلاة'],
  'प्रार्थना का जीवन': ['प्रार्थना', 'जीव'],
  基督徒的洗礼入门: ['洗礼', '督', '的洗礼入', '入门 基督'],
  はじめてのバプテスマ講座: ['バプテスマ', 'ﾊﾞﾌﾟﾃｽﾏ'],
  '새신자 제자훈련': ['훈련'],
  การอธิษฐานประจำวัน: ['อธิษฐาน'],
  '100% Mercy': ['%', '100%'],
  snake_case: ['_', 'snake_case'],
  'Left\\Right': ['\\', 'left\\right'],
  'The “Narrow” Door': ['"', '"narrow"'],
  'Psalm 1189 🙏': ['1189', '🙏'],
};
const DECOYS = ['1000 Reasons', 'snakeXcase', '礼拜和洗脚', 'Psalm 1188'];
await listCourses(
  world,
  [...Object.keys(FINDS), ...DECOYS].map((title) => ({ title })),
);
const CASES = Object.entries(FINDS).flatMap(([title, queries]) => queries.map((query) => [query, title]));

test.each(CASES)('%s finds “%s” and nothing unrelated', async (query, title) => {
  expect(await search(query)).toEqual([title]);
});

test('a quote finds the titles that have one', async () => {
  expect((await search("'")).sort()).toEqual(["God's Covenant", 'L’Évangile de Matthieu']);
});

test('any one wrong, missing, extra or swapped letter is forgiven', async () => {
  const word = 'baptism';
  for (const at of Array(word.length).keys()) {
    const [before, letter, after] = [word.slice(0, at), word[at], word.slice(at + 1)];
    const endings = [`x${after}`, after, `${letter}x${after}`, after.slice(0, 1) + letter + after.slice(1)];
    for (const ending of endings)
      expect(await search(before + ending), ending).toEqual(['Preparing for Baptism']);
  }
  expect(await search('bxptxsm')).toEqual([]);
});

test.each(["LOCALE 'C'", "LOCALE 'C' LOCALE_PROVIDER icu ICU_LOCALE 'tr'"])(
  'a dump restored into a database with %s finds the same',
  async (locale) => {
    const url = new URL(world.environment.DATABASE_URL);
    const dump = execFileSync('pg_dump', ['--no-owner', url.href]);
    url.pathname += '_restored';
    await world.sql(`CREATE DATABASE ${url.pathname.slice(1)} TEMPLATE template0 ENCODING 'UTF8' ${locale}`);
    const restored = new pg.Pool({ connectionString: url.href });
    onTestFinished(async () => {
      await restored.end();
      await world.sql(`DROP DATABASE ${url.pathname.slice(1)}`);
    });
    execFileSync('psql', ['--set=ON_ERROR_STOP=1', '--single-transaction', '--file=-', url.href], {
      input: dump,
    });

    for (const [query, title] of CASES) {
      const { rows } = await restored.query(
        `SELECT title FROM search_courses($1, $2, NULL, NULL, 'en', '', '{}', NULL, NULL, NULL, 9)
         JOIN courses ON id = course_id`,
        [ruth.id, query],
      );
      expect(rows, query).toEqual([{ title }]);
    }
  },
);

test('a course is found by its own title, whatever that holds', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...`%_\\'"&|!():*<-> ab洗`),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const { id } = await world.course(ruth, { lessons: 1 });
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 3, maxLength: 30 }), async (typed) => {
      const saved = await ruth.send('PATCH', `/courses/${id}`, { title: typed });
      fc.pre(saved.status !== 400);
      expect(await search(typed)).toContain(saved.body.title);
    }),
    { numRuns: 60 },
  );
});

describe('in a catalogue of its own', () => {
  async function catalogue(courses) {
    await emptyMarketplace(world);
    return listCourses(world, courses);
  }

  test('titles come before descriptions, and the most taken first', async () => {
    await catalogue([
      { title: 'Fasting', description: 'Hunger and\nprayer.', learners: 900, topic: 'theology' },
      { title: 'Prayer for beginners', learners: 5 },
      { title: 'Praying the Psalms', learners: 40, topic: 'theology' },
      { title: 'Team Player', learners: 70 },
    ]);
    expect(await search('  ')).toEqual([
      'Fasting',
      'Team Player',
      'Praying the Psalms',
      'Prayer for beginners',
    ]);
    expect(await search('pray')).toEqual(['Praying the Psalms', 'Prayer for beginners', 'Fasting']);
    expect(await search('pray', { topic: 'theology' })).toEqual(['Praying the Psalms', 'Fasting']);
    expect(await search('', { topic: 'family' })).toEqual([]);
    expect(await search('hungre fasting')).toEqual(['Fasting']);
  });

  test('an author’s own misspelling doesn’t hide the courses that were meant', async () => {
    await catalogue([{ title: 'Baptism' }, { title: 'Water', description: 'On baptsim.' }]);
    expect(await search('baptsim')).toEqual(['Water', 'Baptism']);
  });

  test.each(['', 'grace', 'garce'])(
    'paging through “%s” repeats and skips nothing, however many tie',
    async (query) => {
      const courses = await catalogue(
        Array.from({ length: 150 }, (_, index) => ({
          title: index < 48 ? 'Grace' : 'Hope',
          description: 'All of grace.',
          learners: Number(index % 7 === 0),
        })),
      );
      const seen = [];
      let cursor = '';
      while (cursor !== null) {
        const page = await ruth.get(`/courses?query=${query}&cursor=${cursor}`);
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      }
      expect(seen.sort()).toEqual(courses.map(({ id }) => id).sort());
    },
  );
});

test('a search that is too long, an unknown topic and a broken cursor are refused', async () => {
  const farTier = Buffer.from(JSON.stringify([-2e9, 0, ruth.id])).toString('base64url');
  for (const filter of [
    `query=${'a'.repeat(101)}`,
    'topic=cooking',
    'cursor=nonsense',
    `cursor=${farTier}`,
  ]) {
    expect((await ruth.send('GET', `/courses?${filter}`)).status, filter).toBe(400);
  }
});
