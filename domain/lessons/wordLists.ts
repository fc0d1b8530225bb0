import { elementOf, isBlank, type MarkupElement, type MarkupNode, textOf } from './markup';
import { type Numbering, readMarker } from './numbering';

interface FlatItem {
  level: number;
  /** An empty list of the kind that the item belongs in. */
  list: MarkupElement;
  item: MarkupElement;
}

function levelOf(element: MarkupElement) {
  const level = element.tag === 'p' && /level(\d)/.exec(element.style.get('mso-list') ?? '')?.[1];
  return level ? Number(level) : undefined;
}

/** Takes out the bullet or number that Word types at the start of an item. */
function takeMarker(node: MarkupNode): string {
  // An item within this one has a marker of its own.
  if (typeof node === 'string' || levelOf(node) !== undefined) return '';
  if (node.style.get('mso-list') !== 'ignore') return node.children.map(takeMarker).join('');
  return node.children.splice(0).map(textOf).join('').trim();
}

function wordItem(paragraph: MarkupElement, level: number, latest: (Numbering | undefined)[]): FlatItem {
  const marker = paragraph.children.map(takeMarker).join('');
  const numbering = readMarker(marker, latest[level]);
  latest.length = level;
  latest[level] = numbering;
  // No list counts “1.2” or “Step 3”, so such a marker stays as words. A lone letter is a bullet in a symbol font.
  if (!numbering && /[\p{L}\p{N}]/u.test(marker) && !/^[a-zÀ-ÿ]$/.test(marker)) {
    return { level, list: elementOf('div'), item: elementOf('p', [`${marker} `, ...paragraph.children]) };
  }
  const attributes = numbering ? { type: numbering.type, value: String(numbering.number) } : {};
  return { level, list: elementOf(numbering ? 'ol' : 'ul'), item: { ...paragraph, tag: 'li', attributes } };
}

/** Word Online gives each item a list of its own, often in a wrapper, and notes its depth. */
function onlineItems(element: MarkupElement): FlatItem[] {
  const content = element.children.filter((child) => !isBlank(child));
  const [only] = content;
  if (element.tag === 'div' && content.length === 1 && typeof only === 'object') return onlineItems(only);
  const items = content.flatMap((item) => {
    const level = typeof item === 'object' && item.tag === 'li' && Number(item.attributes['data-aria-level']);
    return level ? [{ level, list: elementOf(element.tag), item }] : [];
  });
  if (items.length < content.length) return [];
  const type = element.style.get('list-style-type');
  if (type) for (const { item } of items) item.style.set('list-style-type', type);
  if (items[0]) items[0].item.attributes.value = element.attributes.start;
  return items;
}

/** Word writes a list as a row of items that each name their level. This makes real lists of them. */
export function withRealLists(siblings: MarkupNode[]) {
  const result: MarkupNode[] = [];
  const latest: (Numbering | undefined)[] = [];
  let open: FlatItem[] = [];

  function itemsOf(element: MarkupElement) {
    const level = levelOf(element);
    return level ? [wordItem(element, level, latest)] : onlineItems(element);
  }

  function place(flat: FlatItem) {
    const { level, list, item } = flat;
    open = open.filter(
      (outer) => outer.level < level || (outer.level === level && outer.list.tag === list.tag),
    );
    if (open.at(-1)?.level !== level) {
      const outerItem = open.at(-1)?.list.children.at(-1);
      (typeof outerItem === 'object' ? outerItem.children : result).push(list);
      open.push(flat);
    }
    delete item.attributes['data-aria-level'];
    open.at(-1)?.list.children.push(item);
  }

  for (const node of siblings) {
    const items = typeof node === 'string' ? [] : itemsOf(node);
    items.forEach(place);
    if (items.length > 0) continue;
    if (!isBlank(node)) open = [];
    result.push(node);
  }
  return result;
}
