import { expect, test } from 'vitest';
import { readBible, usfmFilesIn } from '../../backend/services/bibles/bibleFiles';
import { usfmFiles, zipOf } from '../support/bibles';

const usfm = String.raw;
const read = (...books) => readBible(usfmFiles(...books));
const versesOf = (body) => read(usfm`\id PSA A test` + `\n${body}`).books[0].verses;

test.each([
  [usfm`God\f + \fr 1:1 \ft Or \fq gods\fq*\f* made`, 'God made'],
  [usfm`God\f + A note\f*made`, 'God made'],
  [usfm`said,\x - \xo 1:1 \xt Malachi 4:6\xt*\x*“Go”`, 'said, “Go”'],
  [usfm`light \f + A note\f*.`, 'light.'],
  [usfm`神\f + 注\f*创造`, '神创造'],
  [usfm`\w In|strong="H1"\w* \w the|strong="H2"\w*`, 'In the'],
  [usfm`\add \+w son|strong="H4"\+w* de\add* Dios`, 'son de Dios'],
  [usfm`Dad\add nos\add* agua`, 'Dadnos agua'],
  [usfm`\add Then \add*the \nd Lord\nd*’s \wj word\wj*`, 'Then the Lord’s word'],
  [usfm`\zaln-s |x-strong="G1"\*\w Paul|x-n="1"\w*\zaln-e\*,` + '\r\n' + usfm`\w a|x-n="1"\w*`, 'Paul, a'],
  [usfm`one\fig A map|src="a.jpg"\fig* two//three \rq Isaiah 1\rq*`, 'one two three'],
  [usfm`one\q2 two\nb three \tr \tc1 Judah\tcr2 74,600`, 'one two three Judah 74,600'],
  [usfm`\va 3\va* \vp 1b\vp* one \qs Selah\qs*`, 'one Selah'],
])('%s reads “%s”', (marked, text) => expect(versesOf(usfm`\c 1 \p \v 1 ${marked}`)[0].text).toBe(text));

test('paragraphs, poetry, titles and headings are kept apart from the words', () => {
  const body = usfm`\mt Psalms \ip An introduction. \c 3 \s1 Trust \r (2 Samuel 15) \d By David.
    \q1 \v 1 How many \q2 are my foes! \b \q1 \v 2 Many say, \sp Foes \p No help. \d For the director.
    \c 4 \v 1 Answer me.`;
  expect(versesOf(body).map(({ text, breaks = [] }) => [text, ...breaks.map(Object.values)])).toEqual([
    ['How many are my foes!', [0, 'heading', 'Trust'], [0, 'title', 'By David.'], [0, 'line'], [9, 'indent']],
    [
      'Many say, No help.',
      [0, 'stanza'],
      [0, 'line'],
      [10, 'heading', 'Foes'],
      [10, 'paragraph'],
      [18, 'title', 'For the director.'],
    ],
    ['Answer me.'],
  ]);
});

test('verses may be joined, in parts, out of order or only a footnote', () => {
  const body = usfm`\c 1 \v 1-2 Both. \v 3a One \v 3b more. \v 4 \f + Omitted.\f* \v 7 Last. \v 5${'\u200F'}-6 ב`;
  expect(versesOf(body)).toEqual([
    { chapter: 1, verse: 1, lastVerse: 2, text: 'Both.' },
    { chapter: 1, verse: 3, text: 'One more.' },
    { chapter: 1, verse: 5, lastVerse: 6, text: 'ב' },
    { chapter: 1, verse: 7, text: 'Last.' },
  ]);
});

test('extra books come in, and a glossary and a Mac’s hidden files don’t', () => {
  const zip = zipOf([
    { name: 'usfm/48-LJE.usfm', text: '\uFEFF' + usfm`\id LJE \c 6 \v 1 A copy.` },
    { name: 'usfm/DAG.SFM', text: usfm`\id DAG \c 13 \v 1 Susanna.` },
    { name: 'usfm/GLO.usfm', text: usfm`\id GLO \ili Abba` },
    { name: '__MACOSX/usfm/._DAG.SFM', text: '\0\x05' },
    { name: 'copr.htm', text: '<p>Public domain</p>' },
  ]);
  expect(readBible(usfmFilesIn(zip))).toMatchObject({
    books: [
      { osis: 'Dan', verses: [{ chapter: 13 }] },
      { osis: 'EpJer', verses: [{ chapter: 1 }] },
    ],
    leftOut: ['usfm/GLO.usfm'],
  });
});

test.each([
  [usfm`\v two Words`, usfm`\v must be followed by a verse’s number.`],
  [usfm`\v 1 Again`, 'Verse 1:1 is there twice.'],
  [usfm`\v2 Words`, usfm`\v2 isn’t a marker`],
  [usfm`\c`, usfm`\c must be followed by a chapter’s number`],
  [usfm`\v 2 Words\f + A note`, usfm`\f is never closed.`],
  ['\\v 2 Jehov\uFFFD', 'This isn’t UTF-8 text.'],
])('the fault in “%s” is named with its book and line', (line, reason) => {
  const book = [usfm`\id MRK`, usfm`\c 1`, usfm`\v 1 The beginning.`, line, usfm`\v 3 More\f + Note\f*`];
  expect(() => read(book.join('\r\n'))).toThrow(`Mark (MRK), line 4 of 1.usfm: ${reason}`);
});

test('a book twice, a file that is no book, and no zip at all are refused', () => {
  const mark = usfm`\id MRK \c 1 \v 1 The beginning.`;
  expect(() => read(mark, mark)).toThrow('2.usfm, line 1: MRK is also in 1.usfm.');
  expect(() => read(mark, 'Dear reader')).toThrow('2.usfm, line 1');
  expect(() => read()).toThrow('holds no book');
  expect(() => usfmFilesIn(Buffer.from(mark))).toThrow('isn’t a zip');
});
