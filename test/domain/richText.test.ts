import { linkFrom } from '@pathlamp/domain/lessons/links';
import { tidyRichText } from '@pathlamp/domain/lessons/richText';
import { MEGABYTE, problemWithFile, TOO_LARGE_MESSAGE, WRONG_TYPE_MESSAGE } from '@pathlamp/domain/media';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wordListItem } from '../support/pastes';

test.each([
  [
    'Word’s nested and numbered lists',
    wordListItem('3.', 1, 'Read') + wordListItem('o', 2, 'Slowly') + wordListItem('4.', 1, 'Pray'),
    '<ol start="3"><li>Read<ul><li>Slowly</li></ul></li><li>Pray</li></ol>',
  ],
  [
    'Word’s title and quotation styles',
    '<p class=MsoTitle>Grace</p><p class=MsoQuote>Jesus wept.</p>',
    '<h2>Grace</h2><blockquote><p>Jesus wept.</p></blockquote>',
  ],
  [
    'the number of a Word heading',
    `<h1 style='mso-list:l0 level1 lfo1'><span style='mso-list:Ignore'>1.&nbsp;&nbsp; </span>Grace</h1>`,
    '<h2>1. Grace</h2>',
  ],
  [
    'an inner list from Google Docs',
    '<ul><li>Read</li><ul><li>Slowly</li></ul></ul>',
    '<ul><li>Read<ul><li>Slowly</li></ul></li></ul>',
  ],
  [
    'one span that is bold and italic, and a raised verse number',
    '<p><span style="vertical-align:super">16</span><span style="FONT-WEIGHT: Bold;font-style:italic">For</span></p>',
    '<p><sup>16</sup><strong><em>For</em></strong></p>',
  ],
  ['a word split over two tags', '<p><b>Gr</b><b>ace</b></p>', '<p><strong>Grace</strong></p>'],
  [
    'the words of tables and mail',
    '<table><tr><td>Monday</td><td>Psalm 1</td></tr></table><div>One</div><div><br></div><div>Two</div>',
    '<table><tbody><tr><td>Monday</td><td>Psalm 1</td></tr></tbody></table><p>One</p><p>Two</p>',
  ],
  ['lines of verse', '<p> The Lord <br>\n is my  shepherd<br></p>', '<p>The Lord <br>is my shepherd</p>'],
  ['preformatted lines', '<pre>One\nTwo</pre>', '<p>One<br>Two</p>'],
  ['a title cited within a sentence', '<p>Read <cite>Acts</cite> today</p>', '<p>Read Acts today</p>'],
  ['the words of a link within a document', '<p><a href="#_Toc1">Contents</a></p>', '<p>Contents</p>'],
  ['signs that look like markup', '<p>1 &lt; 2 &amp; &lt;b&gt;</p>', '<p>1 &lt; 2 &amp; &lt;b&gt;</p>'],
])('tidying keeps %s', (_what, pasted, tidied) => {
  expect(tidyRichText(pasted)).toBe(tidied);
  expect(tidyRichText(tidied)).toBe(tidied);
});

test('tidying loses no word, and indents at most six times', () => {
  const tags = 'p div b i ul ol li blockquote cite h1 h5 table tr td th caption s u span a'.split(' ');
  const piece = fc.constantFrom(
    'α',
    'β',
    'γ',
    ' ',
    '<br>',
    ...tags.flatMap((tag) => [`<${tag}>`, `</${tag}>`]),
  );
  const letters = (html) => html.replace(/[^αβγ]/g, '');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 90, size: 'max' }), (pieces) => {
      expect(letters(tidyRichText(pieces.join('')))).toBe(letters(pieces.join('')));
    }),
  );
  expect(tidyRichText(`${'<blockquote>'.repeat(40)}deep`).match(/<blockquote>/g)).toHaveLength(6);
});

test.each(['x<hr>', '<p>x</p>', 'x<a href="tel:1">y</a>'])(
  'a link around many of %s is not multiplied',
  (piece) => {
    const pasted = `<a href="https://example.org/${'a'.repeat(1000)}">${piece.repeat(500)}</a>`;
    expect(tidyRichText(pasted).length).toBeLessThanOrEqual(pasted.length);
  },
);

test.each([
  [' Example.org/john?v=3 ', 'https://Example.org/john?v=3'],
  ['HTTP://example.org', 'HTTP://example.org'],
  ['pastor@example.org', 'mailto:pastor@example.org'],
  ['+44 (113) 496-0000', 'tel:+441134960000'],
  ['javascript:alert(1.5)', undefined],
  ['John 3:16', undefined],
])('the link typed as %j is %j', (typed, link) => {
  expect(linkFrom(typed)).toBe(link);
});

test.each([
  ['Sermon.MP4', 500, 'video', undefined],
  ['IMG_1.JPEG', 25, 'image', undefined],
  ['John 3.16', 3, 'audio', undefined],
  ['sermon.mp4', 501, 'video', TOO_LARGE_MESSAGE],
  ['sermon.mp3', 26, 'video', TOO_LARGE_MESSAGE],
  ['Recording', 26, 'audio', TOO_LARGE_MESSAGE],
  ['IMG_1.HEIC', 2, 'image', WRONG_TYPE_MESSAGE],
])('before sending, %s of %d MB is judged by its name and size', (name, megabytes, kind, problem) => {
  expect(problemWithFile({ name, bytes: megabytes * MEGABYTE, kind })).toBe(problem);
});
