const LIST_STYLES: Record<string, string> = {
  a: 'lower-alpha',
  A: 'upper-alpha',
  i: 'lower-roman',
  I: 'upper-roman',
};

/** The app's own styles reset every list, and no selector can tell `type="a"` from `type="A"`. */
export const listStyleOf = (type: string) => `list-style-type: ${LIST_STYLES[type] ?? 'decimal'}`;

/** Gives lists their markers, and lets each item, quotation and table run the way that its words do. */
export function withMarkers(bodyHtml: string) {
  return bodyHtml
    .replace(/<(li|blockquote|table)>/g, '<$1 dir="auto">')
    .replace(
      /(<ol[^>]* type="(\w)")>/g,
      (_tag, opening: string, type: string) => `${opening} style="${listStyleOf(type)}">`,
    );
}
