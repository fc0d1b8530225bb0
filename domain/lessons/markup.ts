import { Parser } from 'htmlparser2';

export interface MarkupElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  /** Its inline style, in lower case. */
  style: Map<string, string>;
  children: MarkupNode[];
}
export type MarkupNode = MarkupElement | string;

/** Several times what a word processor writes. Parsing slows with the square of the depth. */
export const MAX_NESTING = 100;
export const MAX_ELEMENTS = 20_000;

/** Gives nothing for markup that is past those limits. Comments are left out. */
export function parseMarkup(html: string, maxElements = MAX_ELEMENTS): MarkupNode[] | undefined {
  const root: MarkupNode[] = [];
  const open = [root];
  let elements = 0;
  let tooMuch = false;
  const parser = new Parser({
    onopentag(tag, attributes) {
      const children: MarkupNode[] = [];
      open.at(-1)?.push({ tag, attributes, style: parseStyle(attributes.style), children });
      tooMuch ||= open.length > MAX_NESTING || ++elements > maxElements;
      if (tooMuch) parser.pause();
      open.push(children);
    },
    onclosetag: () => void open.pop(),
    ontext(text) {
      // The parser hands over each entity by itself.
      const siblings = open.at(-1) ?? root;
      const last = siblings.at(-1);
      if (typeof last === 'string') siblings[siblings.length - 1] = last + text;
      else siblings.push(text);
    },
  });
  parser.end(html);
  return tooMuch ? undefined : root;
}

function parseStyle(style: string | undefined) {
  const declarations = style?.toLowerCase().split(';') ?? [];
  return new Map(
    declarations.map((declaration) => {
      const [property = '', value = ''] = declaration.split(':');
      return [property.trim(), value.trim()];
    }),
  );
}

export function textOf(node: MarkupNode): string {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}

export function elementOf(tag: string, children: MarkupNode[] = [], attributes = {}): MarkupElement {
  return { tag, attributes, style: new Map(), children };
}

export const isBlank = (node: MarkupNode) => typeof node === 'string' && !node.trim();

/** Every element with this tag, in the document's order. */
export function elementsIn(nodes: MarkupNode[], tag: string, found: MarkupElement[] = []) {
  for (const node of nodes) {
    if (typeof node === 'string') continue;
    if (node.tag === tag) found.push(node);
    elementsIn(node.children, tag, found);
  }
  return found;
}
