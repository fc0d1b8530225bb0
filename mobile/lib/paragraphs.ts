const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&nbsp;': ' ',
};

/** Enough for the plain markup that the editor and the server write. */
export function paragraphsOf(html: string) {
  return html
    .split(/<\/(?:p|h[2-6]|li|td|th|cite|blockquote)>|<br ?\/?>/)
    .map((part) => part.replace(/<[^>]*>|&\w+;/g, (markup) => ENTITIES[markup] ?? '').trim())
    .filter(Boolean);
}

/** Those of `lines` that `others` lacks. A refrain that stood twice and now stands once is lacked once. */
export function lackedBy(others: string[], lines: string[]) {
  const left = new Map<string, number>();
  for (const line of others) left.set(line, (left.get(line) ?? 0) + 1);
  return lines.filter((line) => {
    const count = left.get(line) ?? 0;
    left.set(line, count - 1);
    return line !== '' && count <= 0;
  });
}
