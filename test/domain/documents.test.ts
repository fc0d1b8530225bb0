import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { MAX_BODY_BYTES } from '@pathlamp/domain/lessons';
import { looksLikeMarkdown, readMarkdown } from '@pathlamp/domain/lessons/markdown';
import { tidyRichText } from '@pathlamp/domain/lessons/richText';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { splitDocument } from '../../backend/services/imports/outline';
import { cell, heading, item, paragraph, run, styled, table, wordDocument } from '../../bench/wordDocuments';
import { wordListItem } from '../support/pastes';

const items = (...markers) => markers.map((marker) => wordListItem(marker, 1, 'x')).join('');
const online = (level, start, type, text) =>
  `<div class="ListContainerWrapper"><ol start="${start}" style="list-style-type:${type}"><li data-aria-level="${level}">${text}</li></ol></div>`;

test.each([
  [
    'a table’s empty and merged cells',
    '<table><caption>Plan</caption><thead><tr><th colspan=2>Day</th></tr></thead><tr><td><p><o:p>&nbsp;</o:p></p></td><td>Luke 11</td></tr></table>',
    '<p>Plan</p><table><tbody><tr><th colspan="2">Day</th></tr><tr><td></td><td>Luke 11</td></tr></tbody></table>',
  ],
  [
    'I., a note, II.',
    `${items('I.')}<p>note</p>${items('II.')}`,
    '<ol type="I"><li>x</li></ol><p>note</p><ol start="2" type="I"><li>x</li></ol>',
  ],
  ['h., i., j.', items('h.', 'i.', 'j.'), '<ol start="8" type="a"><li>x</li><li>x</li><li>x</li></ol>'],
  ['iv., v.', items('iv.', 'v.'), '<ol start="4" type="i"><li>x</li><li>x</li></ol>'],
  [
    '1, 2, 6, 7',
    items('1.', '2.', '6.', '7.'),
    '<ol><li>x</li><li>x</li></ol><ol start="6"><li>x</li><li>x</li></ol>',
  ],
  ['a second list', items('1.', '2.', '1.'), '<ol><li>x</li><li>x</li></ol><ol><li>x</li></ol>'],
  [
    'markers that no list can count',
    items('2.1', 'Step 3:', 'א.'),
    '<p>2.1 x</p><p>Step 3: x</p><p>א. x</p>',
  ],
  [
    'numbered lines to answer on',
    '<ol><li></li><li>&nbsp;</li><li>Why?</li></ol>',
    '<ol><li></li><li></li><li>Why?</li></ol>',
  ],
  [
    'no comment from Word',
    '<p>Pray<span class=MsoCommentReference><a class=msocomanchor>[GM1]</a></span></p><div style="mso-element:comment-list"><hr><p>Cut this?</p></div>',
    '<p>Pray</p>',
  ],
  [
    'no comment from Google Docs',
    '<p>Pray<sup><a href="#cmnt1">[a]</a></sup></p><div><p><a href="#cmnt_ref1">[a]</a>Cut this?</p></div>',
    '<p>Pray</p>',
  ],
  [
    'struck words',
    '<p>On <del>Sunday</del> <span style="text-decoration:line-through">Monday</span> Tuesday</p>',
    '<p>On <s>Sunday</s> <s>Monday</s> Tuesday</p>',
  ],
  [
    'a blank and small capitals',
    '<p>The <span style="font-variant:small-caps">Lord</span> is my <u>&nbsp;&nbsp;&nbsp;&nbsp; </u>.</p>',
    '<p>The LORD is my _____.</p>',
  ],
  [
    'a title and two headings apart',
    '<p class=MsoTitle>A</p><h1>B</h1><h2>C</h2>',
    '<h2>A</h2><h3>B</h3><h4>C</h4>',
  ],
  [
    'Word Online’s headings',
    '<p><span><span data-ccp-parastyle="Title">A</span></span></p><p role="heading" aria-level="1">B</p><p role="heading" aria-level="2">C</p>',
    '<h2>A</h2><h3>B</h3><h4>C</h4>',
  ],
  [
    'Word Online’s depth',
    online(1, 1, 'decimal', 'A') + online(2, 1, 'lower-alpha', 'B') + online(1, 2, 'decimal', 'C'),
    '<ol><li>A<ol type="a"><li>B</li></ol></li><li>C</li></ol>',
  ],
  [
    'three quotation paragraphs as one',
    '<p class=MsoQuote>A</p>\n'.repeat(3),
    `<blockquote>${'<p>A</p>'.repeat(3)}</blockquote>`,
  ],
  [
    'a list in a wrapper item',
    '<ol><li>A</li><li style="list-style-type:none"><ol><li>B</li></ol></li><li>C</li></ol>',
    '<ol><li>A<ol><li>B</li></ol></li><li>C</li></ol>',
  ],
  [
    'words apart that only a style parts',
    '<p>one<span style="display:block">two</span></p>',
    '<p>one</p><p>two</p>',
  ],
  [
    'Markdown',
    readMarkdown('###\u00A0Hello <your name>\n\n1. A\n1. B\n6. ~~C~~').html,
    '<h3>Hello &lt;your name&gt;</h3><ol><li>A</li><li>B</li></ol><ol start="6"><li><s>C</s></li></ol>',
  ],
])('a paste keeps %s', (_what, pasted, tidied) => {
  expect(tidyRichText(pasted)).toBe(tidied);
  expect(tidyRichText(tidied)).toBe(tidied);
});

test.each([
  ['(____) or (____), ___so___', '<p>(____) or (____), <strong><em>so</em></strong></p>'],
  [
    '[All]: Amen.\n\n[All] see [it]\n\n[it]: https://example.org/',
    '<p>[All]: Amen.</p><p>[All] see <a href="https://example.org/">it</a></p>',
  ],
  [
    '|A|\n|-|\n|B|C|\n|D\\|E|',
    '<table><tbody><tr><th>A</th></tr><tr><td>B C</td></tr><tr><td>D|E</td></tr></tbody></table>',
  ],
  ['Read the <script> aloud.\n\nPray.', '<p>Read the &lt;script&gt; aloud.</p><p>Pray.</p>'],
  ['<!-- Cut? -->\n\n<!-- Pray', '&lt;!-- Pray'],
])('Markdown loses no word of %j', (markdown, tidied) =>
  expect(tidyRichText(readMarkdown(markdown).html)).toBe(tidied),
);

test('only text with Markdown’s signs is taken for Markdown', () => {
  expect(
    ['### Pray', 'a **bold** word', '- one\n- two', 'a | b\n--- | ---'].filter(looksLikeMarkdown),
  ).toHaveLength(4);
  expect(['Hymn #12', '2 * 3 * 4', 'God is ____ and ____', '1. John'].filter(looksLikeMarkdown)).toEqual([]);
});

describe('no word of a document is lost or reordered', async () => {
  const folder = await mkdtemp(`${tmpdir()}/pathlamp-`);
  afterAll(() => rm(folder, { recursive: true }));

  const length = fc.oneof(
    { arbitrary: fc.integer({ min: 1, max: 4 }), weight: 40 },
    { arbitrary: fc.constant(30), weight: 8 },
    { arbitrary: fc.constant(7000), weight: 1 },
  );
  const kind = fc.constantFrom('heading', 'text', 'item', 'quotation', 'table');
  const documents = fc
    .array(fc.tuple(kind, fc.nat(2), length), { minLength: 1, maxLength: 25, size: 'max' })
    .map((blocks) => {
      let count = 0;
      return blocks.map(([kind, level, words]) => ({
        kind,
        level,
        text: Array.from({ length: words }, () => `λέξη${count++}`).join(' '),
      }));
    });
  const wordsIn = (html) =>
    html
      .replace(/<[^>]*>/g, ' ')
      .split(/\s+/)
      .filter((word) => word.includes('λ'));
  const write = (blocks, forms) => blocks.map(({ kind, level, text }) => forms[kind](text, level));

  const WORD = {
    heading: (text, level) => heading(level, text),
    text: (text) => paragraph(run(text.slice(0, 2)) + run(text.slice(2))),
    item: (text, level) => item(1 + (text.length % 3), level, text),
    quotation: (text) => styled('Cita', text),
    table: (text) => table(text.split(' ').map((word) => [cell(''), cell(word)])),
  };
  const MARKDOWN = {
    heading: (text, level) => `${'#'.repeat(level + 1)} ${text}`,
    text: (text) => `**${text}**`,
    item: (text, level) => `${' '.repeat(level)}- ${text}`,
    quotation: (text) => `> ${text}`,
    table: (text) => `| | |\n|-|-|\n${text.replace(/(\S+) ?/g, '| | $1 |\n')}`,
  };
  const CLIPBOARD = {
    heading: (text, level) => (level ? `<h${level}>${text}</h${level}>` : `<p class=MsoTitle>${text}</p>`),
    text: (text) => `<div><u>${text}</u></div>`,
    item: (text, level) => wordListItem(['·', '4.', 'b)', '1.2'][text.length % 4], level + 1, text),
    quotation: (text) => `<p class=MsoQuote>${text}</p>`,
    table: (text) => `<table><tr><td>${text.replaceAll(' ', '</td><td>')}</td></tr></table>`,
  };

  test.each([
    ['Word', (blocks) => wordDocument(write(blocks, WORD))],
    ['Markdown', (blocks) => write(blocks, MARKDOWN).join('\n\n')],
  ])('on importing %s', async (name, fileOf) => {
    async function check(blocks, splitAt) {
      const file = `${folder}/${name}`;
      await writeFile(file, fileOf(blocks));
      const { title = '', lessons } = await splitDocument({ file, splitAt, language: 'en' });
      // A title that is cut short, or names a further part, only repeats words.
      const read = lessons.map(
        (lesson) =>
          `${/…|\(part/.test(lesson.title) || lesson.title === title ? '' : lesson.title} ${lesson.bodyHtml}`,
      );
      const opening = lessons[0].bodyHtml === `<h2>${title}</h2>` ? '' : title;
      expect(wordsIn([opening, ...read].join(' ')).join(' ')).toBe(blocks.map(({ text }) => text).join(' '));
      for (const { bodyHtml } of lessons)
        expect(Buffer.byteLength(bodyHtml)).toBeLessThanOrEqual(MAX_BODY_BYTES);
    }
    await fc.assert(
      fc.asyncProperty(documents, fc.constantFrom(undefined, 'none', 'title', '1', '3'), check),
      { numRuns: 25, seed: 1 },
    );
  });

  test('on pasting', () => {
    const check = (blocks) =>
      void expect(wordsIn(tidyRichText(write(blocks, CLIPBOARD).join(''))).join(' ')).toBe(
        blocks.map(({ text }) => text).join(' '),
      );
    fc.assert(fc.property(documents, check), { numRuns: 50, seed: 1 });
  });
});
