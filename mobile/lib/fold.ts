/** Text as a search compares it: without accents, apostrophes or capitals. */
export function fold(text: string) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase();
}
