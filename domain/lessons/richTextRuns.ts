import { isLessonLink } from './links';
import type { MarkupElement } from './markup';

/** How a stretch of text is set, under the names of the tags that say so. */
export interface Marks {
  a?: string;
  strong?: boolean;
  em?: boolean;
  s?: boolean;
  u?: boolean;
  sub?: boolean;
  sup?: boolean;
  /** Small or full capitals, which are written as capital letters. */
  capitals?: boolean;
}

/** In `text`, a newline is a line break. */
export interface Run {
  text: string;
  marks: Marks;
}

/** A style outranks its tag: Google Docs wraps all that it copies in a `b` of normal weight. */
export function marksInside({ tag, attributes, style }: MarkupElement, outer: Marks): Marks {
  const styled = (property: string, on: RegExp) => {
    const value = style.get(property);
    return value && value !== 'inherit' ? on.test(value) : undefined;
  };
  const decorated = (line: string) =>
    (style.get('text-decoration-line') ?? style.get('text-decoration') ?? '').includes(line);
  const address = attributes.href?.trim() ?? '';
  return {
    a: outer.a ?? (tag === 'a' && isLessonLink(address) ? address : undefined),
    strong: styled('font-weight', /^(bold|[6-9]00)/) ?? (tag === 'b' || tag === 'strong' || outer.strong),
    em: styled('font-style', /^(italic|oblique)/) ?? (tag === 'i' || tag === 'em' || outer.em),
    s: /^(s|strike|del)$/.test(tag) || decorated('line-through') || outer.s,
    u: tag === 'u' || decorated('underline') || outer.u,
    sub: tag === 'sub' || styled('vertical-align', /^sub/) || outer.sub,
    sup: tag === 'sup' || styled('vertical-align', /^super/) || outer.sup,
    capitals:
      styled('font-variant', /small-caps/) ||
      styled('font-variant-caps', /small-caps/) ||
      styled('text-transform', /^uppercase/) ||
      outer.capitals,
  };
}

const BLANK_LENGTH = { tab: 8, most: 60 };

/** Underlined spaces are a blank to fill in, unless they only indent the markup. */
function drawBlank(spaces: string) {
  const typed = /[\r\n]/.test(spaces) ? spaces.replace(/[^\u00A0]/g, '') : spaces;
  const length = typed.replace(/\t/g, ' '.repeat(BLANK_LENGTH.tab)).length;
  return length < 3 ? spaces : '_'.repeat(Math.min(length, BLANK_LENGTH.most));
}

/** A piece of the markup's text as it reads on the page. */
export function runOf(source: string, marks: Marks, keepsLines: boolean): Run {
  const drawn = marks.u ? source.replace(/\s+/g, drawBlank) : source;
  const lines = keepsLines ? drawn.split('\n') : [drawn];
  const text = lines.map((line) => line.replace(/[ \t\r\n\f\u00A0]{2,}|[\t\r\n\f]/g, ' ')).join('\n');
  // A link and a blank have a line of their own.
  const ownLine = marks.u && (marks.a !== undefined || /^_+$/.test(text));
  return {
    text: marks.capitals ? text.toUpperCase() : text,
    marks: ownLine ? { ...marks, u: false } : marks,
  };
}

export function escapeText(text: string) {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function writeAttributes(attributes: Record<string, string | number | undefined>) {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${escapeText(String(value)).replace(/"/g, '&quot;')}"`)
    .join('');
}

/** Neighbours that share a mark share its tag, however many spans they came in. */
function wrap(runs: Run[], [mark, ...inner]: (keyof Marks)[]): string {
  if (!mark) return escapeText(runs.map(({ text }) => text).join('')).replace(/\n/g, '<br>');
  const groups: { value: string | boolean; runs: Run[] }[] = [];
  for (const run of runs) {
    const value = run.marks[mark] ?? false;
    if (groups.at(-1)?.value !== value) groups.push({ value, runs: [] });
    groups.at(-1)?.runs.push(run);
  }
  return groups
    .map(({ value, runs: grouped }) => {
      const attribute = typeof value === 'string' ? writeAttributes({ href: value }) : '';
      return value ? `<${mark}${attribute}>${wrap(grouped, inner)}</${mark}>` : wrap(grouped, inner);
    })
    .join('');
}

/** One paragraph's runs as HTML, without spaces that are doubled or at its ends. */
export function writeRuns(runs: Run[]) {
  const kept: Run[] = [];
  for (const { text, marks } of runs) {
    const before = kept.at(-1)?.text.at(-1);
    const rest =
      before === undefined ? text.trimStart() : before.trim() ? text : text.replace(/^[ \u00A0]/, '');
    if (rest) kept.push({ text: rest, marks });
  }
  while (kept.at(-1)?.text.trim() === '') kept.pop();
  const last = kept.at(-1);
  if (last) last.text = last.text.trimEnd();
  return wrap(kept, ['a', 'strong', 'em', 's', 'u', 'sub', 'sup']);
}
