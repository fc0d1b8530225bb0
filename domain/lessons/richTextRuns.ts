import { isLessonLink } from './links';
import type { MarkupElement } from './markup';

/** How a stretch of text is set, under the names of the tags that say so. */
export interface Marks {
  a?: string;
  strong?: boolean;
  em?: boolean;
  sup?: boolean;
}

/** In `text`, a newline is a line break. */
export interface Run {
  text: string;
  marks: Marks;
}

/** A style outranks its tag: Google Docs wraps all that it copies in a `b` of normal weight. */
export function marksInside(
  { tag, attributes }: MarkupElement,
  style: Map<string, string>,
  outer: Marks,
): Marks {
  const styled = (property: string, on: RegExp) => {
    const value = style.get(property);
    return value && value !== 'inherit' ? on.test(value) : undefined;
  };
  const address = attributes.href?.trim() ?? '';
  return {
    a: outer.a ?? (tag === 'a' && isLessonLink(address) ? address : undefined),
    strong: styled('font-weight', /^(bold|[6-9]00)/) ?? (tag === 'b' || tag === 'strong' || outer.strong),
    em: styled('font-style', /^(italic|oblique)/) ?? (tag === 'i' || tag === 'em' || outer.em),
    sup: tag === 'sup' || styled('vertical-align', /^super/) || outer.sup,
  };
}

function escapeText(text: string) {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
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
      const attribute =
        typeof value === 'string' ? ` href="${escapeText(value).replace(/"/g, '&quot;')}"` : '';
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
  return wrap(kept, ['a', 'strong', 'em', 'sup']);
}
