import { type MarkupElement, type MarkupNode, textOf } from './markup';

/** The bullet or number that Word types out at the start of a list item. */
export function isListMarker(style: Map<string, string>) {
  return style.get('mso-list') === 'ignore';
}

function markerOf(node: MarkupNode): string {
  // An item within this one has a marker of its own.
  if (typeof node === 'string' || levelOf(node) !== undefined) return '';
  return isListMarker(node.style) ? textOf(node).trim() : node.children.map(markerOf).join('');
}

function levelOf(element: MarkupElement) {
  const level = element.tag === 'p' && /level(\d)/.exec(element.style.get('mso-list') ?? '')?.[1];
  return level ? Number(level) : undefined;
}

function listFor(marker: string): MarkupElement {
  const numbered = /^\(?(\d|[a-z]+[.)])/i.test(marker);
  return {
    tag: numbered ? 'ol' : 'ul',
    attributes: { start: /^\d+(?=\W?$)/.exec(marker)?.[0] },
    style: new Map(),
    children: [],
  };
}

/** Word writes a list as paragraphs that each name their level. This makes real lists of them. */
export function withRealLists(siblings: MarkupNode[]) {
  const result: MarkupNode[] = [];
  let open: { level: number; list: MarkupElement }[] = [];
  for (const node of siblings) {
    const isText = typeof node === 'string';
    const level = isText ? undefined : levelOf(node);
    if (isText || level === undefined) {
      if (!isText || node.trim()) open = [];
      result.push(node);
      continue;
    }
    const list = listFor(node.children.map(markerOf).join(''));
    open = open.filter(
      (outer) => outer.level < level || (outer.level === level && outer.list.tag === list.tag),
    );
    if (open.at(-1)?.level !== level) {
      (open.at(-1)?.list.children ?? result).push(list);
      open.push({ level, list });
    }
    open.at(-1)?.list.children.push({ ...node, tag: 'li' });
  }
  return result;
}
