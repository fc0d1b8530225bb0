import { readdir } from 'node:fs/promises';
import { IncomingMessage } from 'node:http';
import { MEGABYTE } from '@pathlamp/domain/media';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  cell,
  heading,
  item,
  noteMark,
  paragraph,
  picture,
  run,
  styled,
  table,
  wordDocument,
} from '../../bench/wordDocuments';
import { startWorld } from '../support/server';
import { formWith, sampleFile } from '../support/world';

const world = await startWorld();
const church = await world.church();
const { admin } = church;
const photo = await sampleFile('image.jpg');
const text = (words) => paragraph(run(words));

const send = (file, { name = 'Study_guide.docx', query = '', headers = {} } = {}) =>
  admin.send('POST', `/courses/import?churchId=${church.id}${query}`, formWith(file, name), headers);

async function imported(file, options = {}) {
  const { status, body } = await send(file, options);
  expect([status, body.error]).toEqual([201, undefined]);
  const { lessons } = await admin.get(`/courses/${body.id}`);
  return { ...body, lessons: await Promise.all(lessons.map(({ id }) => admin.get(`/lessons/${id}`))) };
}

const GUIDE = wordDocument(
  [
    heading(0, 'Vida de oración'),
    text('Bienvenidos.'),
    heading(1, 'Semana 1'),
    paragraph(run('Lee.') + noteMark(1)),
    styled('Tema', 'Preguntas'),
    paragraph(picture(0, 'Un mapa')),
    styled('Semana', 'Semana 2'),
    paragraph(run('Ora.') + noteMark(0) + picture(1, 'Un gráfico')),
  ],
  { notes: ['Lucas 11', 'Mateo 6'], pictures: [photo, Buffer.from('a drawing that only Word can show')] },
);

test('a preview lists the lessons for each heading level, found by name or outline level', async () => {
  expect(await admin.post('/courses/import/preview', formWith(GUIDE, 'upload'))).toEqual({
    title: 'Vida de oración',
    pictures: 1,
    picturesLeftOut: 1,
    suggested: '1',
    splits: [
      { splitAt: 'none', titles: ['Vida de oración'] },
      { splitAt: '1', titles: ['Vida de oración', 'Semana 1', 'Semana 2'] },
      { splitAt: '2', titles: ['Vida de oración', 'Semana 1', 'Preguntas', 'Semana 2'] },
    ],
  });
});

test('a guide becomes a draft, with its opening, its pictures, and each footnote in its own lesson', async () => {
  const course = await imported(GUIDE);
  expect(course).toMatchObject({
    title: 'Vida de oración',
    visibility: 'draft',
    churchId: church.id,
    lessonCount: 3,
  });
  const [{ key, bytes }] = course.lessons[1].extraFiles;
  expect(course.lessons.map(({ bodyHtml }) => bodyHtml)).toEqual([
    '<p>Bienvenidos.</p>',
    `<p>Lee.<sup>[1]</sup></p><h2>Preguntas</h2><img src="/api/media/${key}" alt="Un mapa" width="600" height="338" /><hr /><p><sup>[1]</sup> Mateo 6</p>`,
    '<p>Ora.<sup>[2]</sup> Un gráfico</p><hr /><p><sup>[2]</sup> Lucas 11</p>',
  ]);
  expect(await admin.get(`/media/${key}`)).toHaveLength(bytes);
  expect(await imported(GUIDE, { query: '&splitAt=2&title=Orar' })).toMatchObject({
    title: 'Orar',
    lessonCount: 4,
  });
});

test.each([
  [
    'numbers its outline as Word does',
    [
      item(1, 0, 'A'),
      item(1, 1, 'B'),
      item(1, 2, 'C'),
      text('Note'),
      item(1, 0, 'D'),
      item(1, 1, 'E'),
      item(3, 0, 'F'),
      item(2, 0, 'G'),
    ],
    '<ol type="I"><li>A<ol type="a"><li>B<p>I.a.1 C</p></li></ol></li></ol><p>Note</p><ol start="2" type="I"><li>D<ol type="a"><li>E</li></ol></li></ol><ol start="6" type="I"><li>F</li></ol><ul><li>G</li></ul>',
  ],
  [
    'keeps merged and empty cells',
    [
      table([
        [cell('A', '<w:vMerge w:val="restart"/>'), cell('B', '<w:gridSpan w:val="2"/>')],
        [cell('', '<w:vMerge/>'), cell(''), cell('C')],
      ]),
    ],
    '<table><tbody><tr><td rowspan="2"><p>A</p></td><td colspan="2"><p>B</p></td></tr><tr><td></td><td><p>C</p></td></tr></tbody></table>',
  ],
  [
    'keeps small capitals, blanks and struck words',
    [
      paragraph(
        run('Lord', '<w:smallCaps/>') +
          run(' <is> ', '<w:b w:val="0"/>') +
          run('    ', '<w:u w:val="single"/>') +
          run('no', '<w:strike/>'),
      ),
    ],
    '<p>LORD &lt;is&gt; ____<s>no</s></p>',
  ],
  [
    'takes tracked changes as made, and leaves hidden words out',
    [
      paragraph(
        `<w:del>${run('Monday')}</w:del><w:ins>${run('Tuesday')}</w:ins>${run('The answer', '<w:vanish/>')}`,
      ),
    ],
    '<p>Tuesday</p>',
  ],
  [
    'reads a text box once',
    [
      paragraph(
        `${run('Text')}<w:r><mc:AlternateContent><mc:Choice><w:drawing><w:txbxContent>${text('Box')}</w:txbxContent></w:drawing></mc:Choice><mc:Fallback><w:pict><w:txbxContent>${text('Box')}</w:txbxContent></w:pict></mc:Fallback></mc:AlternateContent></w:r>`,
      ),
    ],
    '<p>Text</p><p>Box</p>',
  ],
  [
    'makes a link of a field',
    [
      paragraph(
        `<w:r><w:fldChar w:fldCharType="begin"/><w:instrText>HYPERLINK "https://example.org/"</w:instrText></w:r>${run('Here')}<w:r><w:fldChar w:fldCharType="end"/></w:r>${run('.')}`,
      ),
    ],
    '<p><a href="https://example.org/">Here</a>.</p>',
  ],
])('an import %s', async (_what, blocks, bodyHtml) => {
  expect(await imported(wordDocument(blocks))).toMatchObject({
    title: 'Study guide',
    lessons: [{ bodyHtml }],
  });
});

test('what was cropped off a picture is not stored', async () => {
  const { lessons } = await imported(
    wordDocument([paragraph(picture(0, '', '<a:srcRect l="50000"/>'))], { pictures: [photo] }),
  );
  const stored = await sharp(await admin.get(`/media/${lessons[0].extraFiles[0].key}`)).metadata();
  expect(stored.width).toBe(Math.floor((await sharp(photo).metadata()).width / 2));
});

test('Markdown brings its own pictures, and only links to those on other sites', async () => {
  const markdown = `---\ntitle: "Prayer"\n---\n# One\n![A map](data:image/jpeg;base64,${photo.toString('base64')})\n# Two\n![A chart](https://example.org/chart.png)[^a]\n\n[^a]: From Luke.`;
  expect(await imported(markdown, { name: 'guide.md' })).toMatchObject({
    title: 'Prayer',
    lessons: [
      { title: 'One', extraFiles: [{ key: expect.stringMatching(/jpg$/) }] },
      {
        title: 'Two',
        bodyHtml:
          '<p><a href="https://example.org/chart.png">A chart</a> <sup>[1]</sup></p><hr /><p><sup>[1]</sup> From Luke.</p>',
      },
    ],
  });
});

test('a part over 50 KB is split, and its list counts on', async () => {
  const { lessons } = await imported(`# Short\nA\n# Long\n${`1. ${'Why? '.repeat(200)}\n`.repeat(60)}`, {
    name: 'guide.md',
  });
  expect(lessons.map(({ title }) => title)).toEqual(['Short', 'Long', 'Long (part 2)']);
  expect(lessons[2].bodyHtml).toContain(`<ol start="${lessons[1].bodyHtml.split('<li>').length}">`);
});

test.each([
  ['a PDF', () => sampleFile('one-page.pdf'), 'upload', 415, 'A PDF can’t'],
  ['a photo', () => photo, 'guide.docx', 415, 'Only a Word document'],
  ['plain text', () => 'Notes', 'notes.txt', 415, 'Only a Word document'],
  [
    'another kind of zip',
    () => zipSync({ 'content.xml': Buffer.from('<a/>') }),
    'guide.docx',
    415,
    'Only a Word document',
  ],
  ['a document with a password', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'guide.docx', 415, 'password'],
  ['half a document', () => GUIDE.subarray(0, 1500), 'guide.docx', 400, 'damaged'],
  ['an empty one', () => wordDocument([text(' ')]), 'guide.docx', 400, 'empty'],
  ['one of 26 MB', () => Buffer.alloc(26 * MEGABYTE), 'guide.docx', 413, '25 MB'],
  [
    'one that unpacks to 101 MB',
    () => wordDocument([], { pictures: [Buffer.alloc(101 * MEGABYTE)] }),
    'guide.docx',
    413,
    'unpacked',
  ],
  [
    'one whose second picture is damaged',
    () => wordDocument([paragraph(picture(0) + picture(1))], { pictures: [photo, photo.subarray(0, 100)] }),
    'guide.docx',
    400,
    'Picture 2',
  ],
  ['1,001 lessons', () => '# Day\nPray\n'.repeat(1001), 'guide.md', 400, '1000 lessons'],
])('%s is refused by its cause, and leaves nothing behind', async (_what, make, name, status, cause) => {
  const stored = () =>
    Promise.all([
      readdir(world.environment.MEDIA_DIR, { recursive: true }),
      world.sql('SELECT count(*) FROM media UNION ALL SELECT count(*) FROM courses'),
    ]);
  const before = await stored();
  const reply = await send(await make(), { name, query: '&splitAt=1' });
  expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringContaining(cause)]);
  expect(await stored()).toEqual(before);
});

test('an import that is sent again after a lost reply happens once', async () => {
  const again = async () => [
    (await send(GUIDE, { headers: { 'Idempotency-Key': 'guide' } })).body,
    await admin.get('/me/storage'),
  ];
  const first = await again();
  expect(first[0].lessonCount).toBe(3);
  expect(await again()).toEqual(first);
});

test('an import is refused by its cause before the app stops waiting, and leaves nothing behind', async () => {
  const { mediaStore, clock } = world.services;
  const before = await admin.get('/me/storage');
  const patience = vi.spyOn(IncomingMessage.prototype, 'setTimeout');
  const kept = vi.spyOn(mediaStore, 'keep');
  const slowed = vi
    .spyOn(world.services, 'clock')
    .mockImplementation(() => new Date(clock().getTime() + kept.mock.calls.length * 130_000));
  onTestFinished(() => [patience, kept, slowed].forEach((spy) => spy.mockRestore()));
  const reply = await send(wordDocument([paragraph(picture(0) + picture(1))], { pictures: [photo, photo] }));
  expect(patience).toHaveBeenCalledWith(5 * 60_000);
  expect([reply.status, reply.body.error.message]).toEqual([413, expect.stringContaining('took too long')]);
  expect(await admin.get('/me/storage')).toEqual(before);
});

test.each([
  ['its front matter', '---\ntitle: Prayer\nauthor: Ann\n---\nText', ['<p>author: Ann</p><p>Text</p>']],
  [
    'a note within a note, and one with no mark',
    'A[^1]\n\n[^1]: B[^2]\n\n[^2]: C\n\n[^3]: D',
    ['<p>A<sup>[1]</sup></p><p>D</p><hr /><p><sup>[1]</sup> B<sup>[2]</sup></p><p><sup>[2]</sup> C</p>'],
  ],
  [
    'notes that each chapter numbers afresh',
    '# One\nA[^1]: so\n\n[^1]: B\n\n# Two\nC[^1]\n\n[^1]: D',
    [
      '<p>A<sup>[1]</sup>: so</p><hr /><p><sup>[1]</sup> B</p>',
      '<p>C<sup>[2]</sup></p><hr /><p><sup>[2]</sup> D</p>',
    ],
  ],
])('Markdown keeps %s', async (_what, markdown, bodies) => {
  const { lessons } = await imported(markdown, { name: 'guide.md' });
  expect(lessons.map(({ bodyHtml }) => bodyHtml)).toEqual(bodies);
});
