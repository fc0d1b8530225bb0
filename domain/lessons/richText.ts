import { type MarkupElement, type MarkupNode, parseMarkup } from './markup';
import { CELL, enclose, type HtmlBlock, LIST, pictureBlock, TEXT_BLOCK, writeBlocks } from './richTextBlocks';
import { type Marks, marksInside, type Run, runOf, writeRuns } from './richTextRuns';
import { inStandardTags } from './wordProcessors';

const tags = (names: string) => new Set(names.split(' '));

const CONTAINERS = tags('ul ol li blockquote hr table tr td th');
/** Blocks that a lesson lacks. Their words are kept, as paragraphs. */
const OTHER_BLOCKS = tags(
  'div section article header footer main nav aside address center figure figcaption pre caption dl dt dd details summary',
);

/** Lists, quotations and tables within each other. Any deeper would leave a phone no room for words. */
const MAX_INDENT = 6;

interface Setting {
  marks: Marks;
  indent: number;
  /** The nearest block around. */
  parent: string;
}

function indents(tag: string) {
  return LIST.test(tag) || tag === 'blockquote' || tag === 'table';
}

function isBlock(tag: string) {
  return TEXT_BLOCK.test(tag) || CONTAINERS.has(tag) || OTHER_BLOCKS.has(tag);
}

function isOutOfPlace({ tag, attributes }: MarkupElement, { indent, parent }: Setting) {
  if (tag === 'li') return !LIST.test(parent);
  if (tag === 'tr') return parent !== 'table';
  if (CELL.test(tag)) return parent !== 'tr';
  return (indents(tag) && indent >= MAX_INDENT) || (tag === 'table' && attributes.role === 'presentation');
}

function lessonTagOf(element: MarkupElement, setting: Setting) {
  const { tag, style } = element;
  if (tag === 'cite' && TEXT_BLOCK.test(setting.parent)) return 'span';
  if (isBlock(tag)) return isOutOfPlace(element, setting) ? 'div' : tag;
  return /^(block|flex|grid|list-item|table)/.test(style.get('display') ?? '') ? 'div' : tag;
}

function holdsBlock({ children }: MarkupElement, setting: Setting): boolean {
  return children.some(
    (child) =>
      typeof child !== 'string' && (isBlock(lessonTagOf(child, setting)) || holdsBlock(child, setting)),
  );
}

function readBlocks(content: MarkupNode[], around: Setting) {
  const blocks: HtmlBlock[] = [];
  let runs: Run[] = [];
  let pictures: HtmlBlock[] = [];

  function endText() {
    const html = writeRuns(runs);
    if (html) blocks.push({ tag: '', html });
    for (const picture of pictures) blocks.push(picture);
    [runs, pictures] = [[], []];
  }

  /** A picture stands between paragraphs. One in the middle of a line waits, so that the sentence stays whole. */
  function readPicture(element: MarkupElement) {
    const picture = pictureBlock(element);
    if (!picture) return;
    pictures.push(picture);
    const before = runs.at(-1)?.text ?? '';
    if (before === '\n' || (runs.length < 2 && !before.trim())) endText();
  }

  function readElement(element: MarkupElement, setting: Setting) {
    if (element.tag === 'img') return readPicture(element);
    const tag = lessonTagOf(element, setting);
    const marks = marksInside(element, setting.marks);
    // Its address would be written again in each of any number of paragraphs.
    if (marks.a !== setting.marks.a && holdsBlock(element, setting)) marks.a = undefined;
    if (tag === 'br') runs.push({ text: '\n', marks });
    if (!isBlock(tag)) return read(element.children, { ...setting, marks });
    endText();
    const inside = { marks, parent: tag, indent: setting.indent + Number(indents(tag)) };
    const inner = readBlocks(element.children, inside);
    for (const block of enclose(tag, element, inner, setting.parent)) blocks.push(block);
  }

  function read(nodes: MarkupNode[], setting: Setting): void {
    for (const node of nodes) {
      if (typeof node === 'string') runs.push(runOf(node, setting.marks, setting.parent === 'pre'));
      else readElement(node, setting);
    }
  }

  read(content, around);
  endText();
  return blocks;
}

/** The blocks of a document in a lesson's tags, but with each heading still at the level that the document gave it. */
export function tidyBlocks(nodes: MarkupNode[]) {
  return readBlocks(inStandardTags(nodes), { marks: {}, indent: 0, parent: '' });
}

/** A lesson's own title is its `h1`, so its headings count down from `h2`, and stay apart. */
export function rankHeadings(tidyHtml: string) {
  const levels = [...new Set(tidyHtml.match(/<h\d>/g))].sort();
  return tidyHtml.replace(
    /<(\/?)h(\d)>/g,
    (_tag, slash: string, level: string) => `<${slash}h${Math.min(6, 2 + levels.indexOf(`<h${level}>`))}>`,
  );
}

export function tidyMarkup(nodes: MarkupNode[]) {
  const html = writeBlocks(tidyBlocks(nodes));
  return /<h[01]>/.test(html) ? rankHeadings(html) : html;
}

/**
 * Rewrites any HTML, such as a paste from Word or Google Docs, in the few tags that a lesson has.
 * Gives nothing for markup that is too intricate to read.
 */
export function tidyRichText(html: string) {
  const nodes = parseMarkup(html);
  return nodes && tidyMarkup(nodes);
}
