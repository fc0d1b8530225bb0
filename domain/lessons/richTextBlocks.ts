import type { MarkupElement } from './markup';
import { LIST_TYPES, type Numbering } from './numbering';
import { pictureKeyOf } from './pictures';
import { writeAttributes } from './richTextRuns';

export const TEXT_BLOCK = /^(p|h[0-6]|cite)$/;
export const LIST = /^[uo]l$/;
export const CELL = /^t[dh]$/;

const MAX_DESCRIPTION = 2000;

export interface HtmlBlock extends Partial<Numbering> {
  /** Empty for text that came in no block. */
  tag: string;
  html: string;
  attributes?: Record<string, string | number | undefined>;
}

export function writeBlocks(blocks: HtmlBlock[]) {
  const written = blocks.map(({ tag, html, attributes = {} }, index) => {
    if (!tag) return blocks[index - 1]?.tag === '' ? `<br>${html}` : html;
    const opening = `<${tag}${writeAttributes(attributes)}>`;
    return tag === 'hr' || tag === 'img' ? opening : `${opening}${html}</${tag}>`;
  });
  return written.join('');
}

function numberWithin(text: string | undefined, least: number, most: number) {
  const number = /^\d+$/.test(text ?? '') ? Number(text) : NaN;
  return number >= least && number <= most ? number : undefined;
}

const listNumber = (text: string | undefined) => numberWithin(text, 0, 999_999);

function listStyleOf({ style }: MarkupElement) {
  return style.get('list-style-type') ?? style.get('list-style') ?? '';
}

function listTypeOf(element: MarkupElement) {
  const types = Object.entries(LIST_TYPES);
  const styled = types.find(([name]) => listStyleOf(element).includes(name));
  return (styled ?? types.find(([, type]) => type === element.attributes.type))?.[1];
}

/** A list counts on by ones, so a jump in the numbers, or another kind of number, begins a new one. */
function asLists(tag: string, element: MarkupElement, inner: HtmlBlock[]) {
  const before: HtmlBlock[] = [];
  const lists: (Numbering & { items: HtmlBlock[] })[] = [];
  const usualType = listTypeOf(element) ?? '1';
  let next = listNumber(element.attributes.start) ?? 1;
  for (const block of inner) {
    const list = lists.at(-1);
    const last = list?.items.at(-1);
    // Google Docs puts an inner list beside the item that it belongs in.
    if (LIST.test(block.tag)) {
      if (last) last.html += writeBlocks([block]);
      else before.push(block);
      continue;
    }
    const { number = next, type = usualType } = block;
    if (!list || (tag === 'ol' && (number !== next || type !== list.type)))
      lists.push({ number, type, items: [] });
    lists.at(-1)?.items.push(block.tag === 'li' ? block : { tag: 'li', html: writeBlocks([block]) });
    next = number + 1;
  }
  return before.concat(
    lists.map(({ number, type, items }) => ({
      tag,
      html: writeBlocks(items),
      attributes:
        tag === 'ol'
          ? { start: number === 1 ? undefined : number, type: type === '1' ? undefined : type }
          : {},
    })),
  );
}

function asItem(element: MarkupElement, inner: HtmlBlock[], list: string): HtmlBlock[] {
  const onlyWraps = listStyleOf(element) === 'none' && inner.every(({ tag }) => LIST.test(tag));
  // A numbered item with no words is a line to answer on, and keeps the later numbers in place.
  if (onlyWraps || (inner.length === 0 && list === 'ul')) return inner;
  const number = listNumber(element.attributes.value);
  return [{ tag: 'li', html: writeBlocks(inner), number, type: listTypeOf(element) }];
}

const asParagraph = (block: HtmlBlock, tag = 'p') => (block.tag ? block : { ...block, tag });

/** What isn't a row, such as a caption, stands outside the table. */
function asTables(inner: HtmlBlock[]) {
  const parts: (HtmlBlock | HtmlBlock[])[] = [];
  for (const block of inner) {
    const rows = parts.at(-1);
    if (block.tag !== 'tr') parts.push(asParagraph(block));
    else if (Array.isArray(rows)) rows.push(block);
    else if (block.html) parts.push([block]);
  }
  return parts.map((part) =>
    Array.isArray(part) ? { tag: 'table', html: `<tbody>${writeBlocks(part)}</tbody>` } : part,
  );
}

/** Makes the blocks that an element becomes, out of those within it. */
export function enclose(
  tag: string,
  element: MarkupElement,
  inner: HtmlBlock[],
  parent: string,
): HtmlBlock[] {
  const { colspan, rowspan } = element.attributes;
  if (tag === 'hr') return [{ tag, html: '' }];
  if (tag === 'li') return asItem(element, inner, parent);
  if (CELL.test(tag)) {
    const attributes = { colspan: numberWithin(colspan, 2, 63), rowspan: numberWithin(rowspan, 2, 999) };
    return [{ tag, html: writeBlocks(inner), attributes }];
  }
  if (tag === 'tr') {
    const cells = inner.map((block) =>
      CELL.test(block.tag) ? block : { tag: 'td', html: writeBlocks([block]) },
    );
    return [{ tag, html: writeBlocks(cells) }];
  }
  if (inner.length === 0) return [];
  if (tag === 'table') return asTables(inner);
  if (tag === 'blockquote') return [{ tag, html: writeBlocks(inner) }];
  if (LIST.test(tag)) return asLists(tag, element, inner);
  return inner.map((block) => asParagraph(block, TEXT_BLOCK.test(tag) ? tag : 'p'));
}

/** Nothing, unless the picture is one of our own. */
export function pictureBlock({ attributes }: MarkupElement): HtmlBlock | undefined {
  const { src, alt = '', width, height } = attributes;
  if (!pictureKeyOf(src)) return undefined;
  const description = Array.from(alt.replace(/\s+/g, ' ').trim()).slice(0, MAX_DESCRIPTION).join('');
  const size = { width: numberWithin(width, 1, 9999), height: numberWithin(height, 1, 9999) };
  return { tag: 'img', html: '', attributes: { src, alt: description, ...size } };
}
