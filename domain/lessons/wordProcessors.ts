import { elementOf, isBlank, type MarkupElement, type MarkupNode } from './markup';
import { withRealLists } from './wordLists';

const NOT_TEXT = new Set(
  'script style title xml template noscript iframe object svg select textarea video audio'.split(' '),
);

/** A document's title ranks above its `h1`. */
export const TITLE_TAG = 'h0';
/** Google Docs marks a title by nothing but its size. */
const DOCS_TITLE_SIZE = '26pt';

/** An element, its first child, that one's first child and so on, for a few levels. */
function openingOf(element: MarkupElement, depth = 3): MarkupElement[] {
  const first = element.children.find((child) => !isBlank(child));
  return typeof first === 'object' && depth > 0 ? [element, ...openingOf(first, depth - 1)] : [element];
}

function isComment(element: MarkupElement) {
  const { tag, attributes, style } = element;
  return (
    /^msocom/i.test(attributes.class ?? '') ||
    style.get('mso-element')?.startsWith('comment') === true ||
    /^#cmnt\d/.test(attributes.href ?? '') ||
    (tag === 'div' && openingOf(element).some((inner) => inner.attributes.href?.startsWith('#cmnt_ref')))
  );
}

function isLeftOut(node: MarkupNode) {
  if (typeof node === 'string') return false;
  return NOT_TEXT.has(node.tag) || node.style.get('display') === 'none' || isComment(node);
}

/** Word names a paragraph's style in its class, and Word Online on the spans within it. */
function styleNameOf(element: MarkupElement) {
  if (element.tag !== 'p') return '';
  const online = openingOf(element).find(({ attributes }) => attributes['data-ccp-parastyle']);
  return (
    online?.attributes['data-ccp-parastyle'] ?? /^Mso(\w+)/.exec(element.attributes.class ?? '')?.[1] ?? ''
  );
}

function headingTagOf(element: MarkupElement, inDocs: boolean) {
  const { role, 'aria-level': level = '2' } = element.attributes;
  if (styleNameOf(element).startsWith('Title')) return TITLE_TAG;
  if (role === 'heading' && /^[1-9]$/.test(level)) return `h${Math.min(6, Number(level))}`;
  const titleSized = (child: MarkupNode) =>
    typeof child === 'object' && child.style.get('font-size') === DOCS_TITLE_SIZE;
  return inDocs && element.tag === 'p' && element.children.every(titleSized) ? TITLE_TAG : undefined;
}

/** Paragraphs in a quotation style that follow one another are one quotation. */
function withQuotations(siblings: MarkupNode[]) {
  const result: MarkupNode[] = [];
  let quotation: MarkupElement | undefined;
  for (const node of siblings) {
    if (typeof node === 'object' && /^(Intense ?)?Quote/.test(styleNameOf(node))) {
      if (!quotation) result.push((quotation = elementOf('blockquote')));
      quotation.children.push(node);
      continue;
    }
    if (!isBlank(node)) quotation = undefined;
    result.push(node);
  }
  return result;
}

/** Says in standard tags what Word, Word Online and Google Docs say in ways of their own, and drops what isn't the text. */
export function inStandardTags(siblings: MarkupNode[], inDocs = false): MarkupNode[] {
  const kept = siblings.filter((node) => !isLeftOut(node));
  for (const node of kept) if (typeof node === 'object') node.tag = headingTagOf(node, inDocs) ?? node.tag;
  const listed = withRealLists(kept);
  for (const node of listed) {
    if (typeof node === 'string') continue;
    node.children = inStandardTags(node.children, node.attributes.id?.startsWith('docs-internal-guid'));
  }
  return withQuotations(listed);
}
