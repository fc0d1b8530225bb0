// Markdown's own rules drop words in several places. Each function here keeps those of one.
import type { StateCore, StateInline, Token } from 'markdown-it';
import { escapeText } from './richTextRuns';

const NOTE_LABEL = /^ {0,3}\[\^([^\s[\]]{1,50})(?=\]:)|\[\^([^\s[\]]{1,50})(?=\])/gm;

/** Where each chapter numbers its footnotes afresh, a mark belongs to the next note with its label. */
export function withOwnNoteLabels(text: string) {
  const [totals, passed] = [new Map<string, number>(), new Map<string, number>()];
  for (const [, defined] of text.matchAll(NOTE_LABEL))
    if (defined) totals.set(defined, (totals.get(defined) ?? 0) + 1);
  return text.replace(NOTE_LABEL, (whole, defined: string | undefined, marked: string) => {
    const label = defined ?? marked;
    const turn = Math.min(passed.get(label) ?? 0, (totals.get(label) ?? 1) - 1);
    if (defined) passed.set(label, turn + 1);
    return turn > 0 ? `${whole}~${turn}` : whole;
  });
}

/** A footnote that no mark refers to stays where it was written. */
export function keepUnmarkedNotes(state: StateCore) {
  const labelOf = ({ meta }: Token) => (meta as { label?: string }).label;
  const inline = state.tokens.flatMap(({ children }) => children ?? []);
  const marked = new Set(inline.filter(({ type }) => type === 'footnote_ref').map(labelOf));
  const open: boolean[] = [];
  state.tokens = state.tokens.filter((token) => {
    if (token.type === 'footnote_reference_close') return open.pop();
    if (token.type !== 'footnote_reference_open') return true;
    open.push(marked.has(labelOf(token)));
    return open.at(-1);
  });
}

/** “[All]: Amen.” is a line to say, and defines no link. */
export function keepSpokenLines({ tokens, src, env }: StateCore) {
  const lines = src.split('\n');
  const { references = {} } = env as { references?: Record<string, unknown> };
  for (const token of tokens) {
    if (token.type !== 'reference_definition' || !token.map) continue;
    const typed = lines.slice(...token.map).join(' ');
    if (/\]:\s*\S{0,100}[/#.:][\w/]/.test(typed)) continue;
    token.type = 'html_block';
    token.content = `<p>${escapeText(typed.slice(typed.indexOf('[')))}</p>`;
    references[(token.meta as { label: string }).label] = undefined;
  }
}

/** The cells for which a table's header has no column join the last one of their row. */
export function keepSurplusCells({ tokens, src }: StateCore) {
  const lines = src.replaceAll('\\|', '&#124;').split('\n');
  let typed: string[] = [];
  let cells: Token[] = [];
  for (const token of tokens) {
    if (token.type === 'tr_open' && token.map) {
      typed = lines[token.map[0]]?.replace(/^[\s>]*\|?/, '').split('|') ?? [];
      cells = [];
    }
    if (token.type === 'th_open') typed = [];
    if (token.type === 'inline') cells.push(token);
    const last = token.type === 'tr_close' && cells.at(-1);
    if (last) last.content = [last.content, ...typed.slice(cells.length)].join(' ').trim();
  }
}

/** Two blanks to fill in, as in “(____) or (____)”, would pass for the signs of bold type. */
export function keepBlank(state: StateInline, silent: boolean) {
  let end = state.pos;
  while (end < state.posMax && state.src[end] === '_') end++;
  if (end - state.pos < 4) return false;
  if (!silent) state.pending += state.src.slice(state.pos, end);
  state.pos = end;
  return true;
}

const HIDING_TAGS = { '!--': '-->', script: '</script', style: '</style', iframe: '</iframe' };

/** A comment or a “<script>” that never ends would hide the rest of the document. */
export function withUnclosedTagsAsWords(html: string) {
  return Object.entries(HIDING_TAGS).reduce((text, [opening, closing]) => {
    const closed = [...text.matchAll(new RegExp(closing, 'gi'))].at(-1)?.index ?? 0;
    return text.slice(0, closed) + text.slice(closed).replace(new RegExp(`<${opening}`, 'gi'), escapeText);
  }, html);
}
