import markdownIt, { type StateCore, type Token } from 'markdown-it';
// @ts-expect-error: the plugin comes without types.
import footnotes from 'markdown-it-footnote';
import {
  keepBlank,
  keepSpokenLines,
  keepSurplusCells,
  keepUnmarkedNotes,
  withOwnNoteLabels,
  withUnclosedTagsAsWords,
} from './markdownLosses';
import { escapeText } from './richTextRuns';

const HTML_TAGS =
  'a abbr b big blockquote br caption center cite code col colgroup dd del details div dl dt em figcaption figure font h[1-6] hr i iframe img ins kbd li mark ol p pre q s script section small span strike strong style sub summary sup table tbody td tfoot th thead tr u ul';
const REAL_TAG = new RegExp(`^<(!--|/?(${HTML_TAGS.replaceAll(' ', '|')})(\\s*/?>|\\s[^=>]{0,40}=))`, 'i');

/** Markdown takes “<your name>” for a tag, which would then vanish. */
function keepWordsInBrackets(tokens: Token[], index: number) {
  const pieces = tokens[index]?.content.split(/(?=<)/) ?? [];
  return pieces.map((piece) => (REAL_TAG.test(piece) ? piece : piece.replace('<', escapeText))).join('');
}

/** Markdown counts on from a list's first number. A typed number that jumps ahead is kept. */
function keepTypedNumbers({ tokens }: StateCore) {
  const counts: number[] = [];
  for (const token of tokens) {
    if (token.type === 'ordered_list_open') counts[token.level + 1] = -1;
    if (token.type !== 'list_item_open' || !token.info) continue;
    const number = Math.max(Number(token.info), (counts[token.level] ?? 0) + 1);
    counts[token.level] = number;
    token.attrSet('value', String(number));
  }
}

const markdown = markdownIt({ html: true, linkify: true }).use(footnotes as () => void);
markdown.linkify.set({ fuzzyLink: false });
// Tidying decides which links and pictures stay.
markdown.validateLink = () => true;
markdown.core.ruler.push('typed_numbers', keepTypedNumbers);
markdown.core.ruler.after('block', 'spoken_lines', keepSpokenLines);
markdown.core.ruler.after('block', 'surplus_cells', keepSurplusCells);
markdown.core.ruler.after('inline', 'unmarked_notes', keepUnmarkedNotes);
markdown.inline.ruler.before('emphasis', 'blank', keepBlank);

/** Markdown turns this character into another, so no text can hold it. */
const BEFORE_NOTE = '\0';

Object.assign(markdown.renderer.rules, {
  html_inline: keepWordsInBrackets,
  html_block: keepWordsInBrackets,
  footnote_ref: (tokens: Token[], index: number) => noteMark((tokens[index]?.meta as { id: number }).id + 1),
  footnote_open: () => BEFORE_NOTE,
  footnote_close: () => '',
  footnote_anchor: () => '',
  footnote_block_open: () => '',
  footnote_block_close: () => '',
});

/** In brackets, so that it isn't taken for a verse number. */
export const noteMark = (number: number) => `<sup>[${number}]</sup>`;

export function markedNote(html: string, number: number) {
  return html.replace(/^(<p>)?/, `<p>${noteMark(number)} `);
}

/** HTML that is yet to be tidied, and the footnotes in the order of their marks. */
export function readMarkdown(text: string, { keepsLines = false } = {}) {
  // Text from a web page often has no-break spaces, after which a line's opening sign wouldn't count.
  const spaced = text.replace(/^[\u00A0 #>*+\-\d.)]+/gm, (opening) => opening.replaceAll('\u00A0', ' '));
  const rendered = markdown.set({ breaks: keepsLines }).render(withOwnNoteLabels(spaced));
  const [html = '', ...notes] = rendered.split(BEFORE_NOTE).map(withUnclosedTagsAsWords);
  return { html, notes: notes.map((note, index) => markedNote(note, index + 1)) };
}

const MARKDOWN_SIGNS = [
  /^#{1,6}[ \u00A0]+\S/m,
  /^> ?\S/m,
  /^ {0,3}([-*+]|\d{1,3}\.) .+\r?\n\s{0,8}([-*+]|\d{1,3}\.) /m,
  /\| ?:?-{3}|-{3}:? ?\|/,
  /(\*\*|~~)[^\s*~][^\n*~]{0,200}\1/,
  /\]\(https?:\/\//,
];

export const looksLikeMarkdown = (text: string) => MARKDOWN_SIGNS.some((sign) => sign.test(text));
