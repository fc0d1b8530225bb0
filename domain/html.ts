/** HTML that is already safe. Any plain string put into a template is escaped. */
export interface Markup {
  markup: string;
}

type Part = Markup | Markup[] | string | number | false | null | undefined;

function render(part: Part): string {
  if (part === false || part === null || part === undefined) return '';
  if (Array.isArray(part)) return part.map(render).join('');
  if (typeof part === 'object') return part.markup;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function html(texts: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: texts.map((text, index) => text + render(parts[index])).join('') };
}

/** Takes only the app's own colours and lengths. */
export function css(texts: TemplateStringsArray, ...parts: (string | number)[]) {
  return html(texts, ...parts);
}
