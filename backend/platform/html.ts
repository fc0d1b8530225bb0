import { escapeUTF8 } from 'entities';

export interface Html {
  markup: string;
}

type Part = string | Html | Html[] | undefined;

function markupOf(part: Part = ''): string {
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return typeof part === 'string' ? escapeUTF8(part) : part.markup;
}

/** A template in which every string stays text. */
export function html(template: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: template }, ...parts.map(markupOf)) };
}
