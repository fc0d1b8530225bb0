import { MAX_BODY_BYTES } from '@pathlamp/domain/lessons';
import { type MarkupNode, parseMarkup } from '@pathlamp/domain/lessons/markup';
import { MAX_PICTURES } from '@pathlamp/domain/lessons/pictures';
import { writeBlocks } from '@pathlamp/domain/lessons/richTextBlocks';
import { escapeText } from '@pathlamp/domain/lessons/richTextRuns';

/** A text that has to be split leaves its author room to add to each part. */
const PART_BYTES = MAX_BODY_BYTES * 0.8;

const countIn = (html: string, pattern: RegExp) => html.match(pattern)?.length ?? 0;

/** The allow-list writes `<br>` as `<br />`. */
const storedBytes = (html: string) => Buffer.byteLength(html) + 2 * countIn(html, /<(br|hr|img)/g);

const fitsLesson = (html: string) =>
  storedBytes(html) <= MAX_BODY_BYTES && countIn(html, /<img/g) <= MAX_PICTURES;

/** Pictures weigh so much that a part of the right weight can't have too many. */
const weightOf = (html: string) =>
  storedBytes(html) + (countIn(html, /<img/g) * MAX_BODY_BYTES) / MAX_PICTURES;

function pack<Item>(items: Item[], room: number, htmlOf: (item: Item) => string) {
  const groups: Item[][] = [];
  let used = Infinity;
  for (const [index, item] of items.entries()) {
    const weight = weightOf(htmlOf(item));
    const next = /^<h\d>/.test(htmlOf(item)) ? items[index + 1] : undefined;
    // A heading goes with what follows it.
    if (used + weight + (next ? weightOf(htmlOf(next)) : 0) > room) {
      groups.push([]);
      used = 0;
    }
    groups.at(-1)?.push(item);
    used += weight;
  }
  return groups;
}

/** Cuts a table between rows, a list between items and a paragraph between words. A list counts on. */
function cut(node: MarkupNode, room: number): string[] {
  if (typeof node === 'string') return (node.match(/\S{1,500}\s?|\s/gu) ?? []).map(escapeText);
  const { tag, attributes } = node;
  const wrap = (html: string, skipped = 0) => {
    const start = tag === 'ol' ? Number(attributes.start ?? 1) + skipped : undefined;
    return writeBlocks([{ tag, html, attributes: { ...attributes, start } }]);
  };
  const inside = room - weightOf(wrap(''));
  const pieces = node.children.flatMap((child, index) => cut(child, inside).map((html) => ({ html, index })));
  if (pieces.length === 0) return [wrap('')];
  return pack(pieces, inside, ({ html }) => html).map((group) =>
    wrap(group.map(({ html }) => html).join(''), group[0]?.index),
  );
}

function smallBlocks(blocks: string[]) {
  return blocks.flatMap((block) =>
    weightOf(block) <= PART_BYTES
      ? [block]
      : (parseMarkup(block, Infinity) ?? []).flatMap((node) => cut(node, PART_BYTES)),
  );
}

/** The texts of the lessons that these blocks fill: one, if they fit. Each ends with the footnotes that it refers to. */
export function bodiesOf(blocks: string[], notesIn: (html: string) => string[]) {
  function withNotes(text: string[]) {
    const notes = notesIn(text.join(''));
    return notes.length > 0 ? [...text, '<hr>', ...notes] : text;
  }
  const whole = withNotes(blocks).join('');
  if (fitsLesson(whole)) return [whole];
  return pack(smallBlocks(blocks), PART_BYTES, (block) => withNotes([block]).join(''))
    .flatMap((part) => pack(smallBlocks(withNotes(part)), PART_BYTES, (block) => block))
    .map((part) => part.join(''));
}
