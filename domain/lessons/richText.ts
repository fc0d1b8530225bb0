import { type MarkupElement, type MarkupNode, parseMarkup } from './markup';
import { type Marks, marksInside, type Run, writeRuns } from './richTextRuns';
import { isListMarker, withRealLists } from './wordLists';

const tags = (names: string) => new Set(names.split(' '));

const NOT_TEXT = tags(
  'script style title xml template noscript iframe object svg select textarea video audio',
);
const TEXT_BLOCKS = tags('p h2 h3 cite');
const LISTS = tags('ul ol');
const BLOCKS = tags('p h2 h3 cite ul ol li blockquote hr');
/** Blocks that a lesson lacks. Their words are kept, as paragraphs. */
const OTHER_BLOCKS = tags(
  'div section article header footer main aside address center figure figcaption pre table caption tr td th dl dt dd',
);

/** Lists and quotations within each other. Any deeper would leave a phone no room for words. */
const MAX_INDENT = 6;

interface HtmlBlock {
  /** Empty for text that came in no block. */
  tag: string;
  html: string;
  start?: number;
}

interface Setting {
  marks: Marks;
  indent: number;
  /** The nearest block around. */
  parent: string;
}

function lessonTagOf({ tag, attributes }: MarkupElement, { indent, parent }: Setting) {
  if (tag === 'h1' || attributes.class === 'MsoTitle') return 'h2';
  if (/^h[4-6]$/.test(tag)) return 'h3';
  if (tag === 'cite' && TEXT_BLOCKS.has(parent)) return 'span';
  if (tag === 'li' && !LISTS.has(parent)) return 'div';
  const meant = /^Mso(Intense)?Quote/.test(attributes.class ?? '') ? 'blockquote' : tag;
  return indents(meant) && indent >= MAX_INDENT ? 'div' : meant;
}

function indents(tag: string) {
  return LISTS.has(tag) || tag === 'blockquote';
}

function isBlock(tag: string) {
  return BLOCKS.has(tag) || OTHER_BLOCKS.has(tag);
}

function holdsBlock({ children }: MarkupElement, setting: Setting): boolean {
  return children.some(
    (child) =>
      typeof child !== 'string' && (isBlock(lessonTagOf(child, setting)) || holdsBlock(child, setting)),
  );
}

function write(blocks: HtmlBlock[]) {
  const written = blocks.map(({ tag, html, start }) => {
    if (tag === 'hr') return '<hr>';
    return tag ? `<${tag}${start ? ` start="${start}"` : ''}>${html}</${tag}>` : html;
  });
  return written.join('');
}

/** Google Docs puts an inner list beside the item that it belongs in. */
function asItems(blocks: HtmlBlock[]) {
  const items: HtmlBlock[] = [];
  for (const block of blocks) {
    const last = items.at(-1);
    if (last && LISTS.has(block.tag)) last.html += write([block]);
    else items.push(block.tag === 'li' ? block : { tag: 'li', html: write([block]) });
  }
  return items;
}

function enclose(tag: string, { attributes }: MarkupElement, inner: HtmlBlock[]): HtmlBlock[] {
  if (tag === 'hr') return [{ tag, html: '' }];
  if (inner.length === 0) return [];
  if (tag === 'li' || tag === 'blockquote') return [{ tag, html: write(inner) }];
  if (LISTS.has(tag)) {
    const start = tag === 'ol' && /^\d{1,6}$/.test(attributes.start ?? '') ? Number(attributes.start) : 1;
    return [{ tag, html: write(asItems(inner)), ...(start > 1 && { start }) }];
  }
  return inner.map((block) => (block.tag ? block : { ...block, tag: TEXT_BLOCKS.has(tag) ? tag : 'p' }));
}

function spaced(text: string, { parent }: Setting) {
  const lines = parent === 'pre' ? text.split('\n') : [text];
  return lines.map((line) => line.replace(/[ \t\r\n\f\u00A0]{2,}|[\t\r\n\f]/g, ' ')).join('\n');
}

function readBlocks(content: MarkupNode[], around: Setting) {
  const blocks: HtmlBlock[] = [];
  let runs: Run[] = [];

  function endText() {
    const html = writeRuns(runs);
    if (html) blocks.push({ tag: '', html });
    runs = [];
  }

  function readElement(element: MarkupElement, setting: Setting) {
    const tag = lessonTagOf(element, setting);
    const { style } = element;
    if (NOT_TEXT.has(element.tag) || style.get('display') === 'none') return;
    if (isListMarker(style) && setting.parent === 'li') return;
    const marks = marksInside(element, style, setting.marks);
    // Its address would be written again in each of any number of paragraphs.
    if (marks.a !== setting.marks.a && holdsBlock(element, setting)) marks.a = undefined;
    if (tag === 'br') runs.push({ text: '\n', marks });
    if (!isBlock(tag)) return read(element.children, { ...setting, marks });
    endText();
    const inside = { marks, parent: tag, indent: setting.indent + Number(indents(tag)) };
    for (const block of enclose(tag, element, readBlocks(element.children, inside))) blocks.push(block);
  }

  function read(nodes: MarkupNode[], setting: Setting): void {
    for (const node of withRealLists(nodes)) {
      if (typeof node === 'string') runs.push({ text: spaced(node, setting), marks: setting.marks });
      else readElement(node, setting);
    }
  }

  read(content, around);
  endText();
  return blocks;
}

/**
 * Rewrites any HTML, such as a paste from Word or Google Docs, in the few tags that a lesson has.
 * Gives nothing for markup that is too intricate to read.
 */
export function tidyRichText(html: string) {
  const nodes = parseMarkup(html);
  return nodes && write(readBlocks(nodes, { marks: {}, indent: 0, parent: '' }));
}
