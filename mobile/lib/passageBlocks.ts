import type { Break, Verse } from '@pathlamp/domain/bibles/passage';

/** Words of one verse. The first of them carry its number. */
export interface Run {
  text: string;
  number?: string;
  verse?: Verse;
}

/** A paragraph, a line of poetry or a heading. */
export interface Block {
  kind: Exclude<Break['kind'], 'stanza'>;
  /** Whether it follows the block before with no gap, as the lines of a stanza do. */
  close: boolean;
  runs: Run[];
}

const isPoetry = (kind: Break['kind'] | undefined) => kind === 'line' || kind === 'indent';

/** Lays verses out as their Bible does. */
export function blocksOf(verses: Verse[]) {
  const blocks: Block[] = [];
  let open: Block | undefined;

  function begin({ kind, text }: Omit<Break, 'at'>) {
    const close = isPoetry(kind) && isPoetry(open?.kind);
    if (kind !== 'stanza') blocks.push({ kind, close, runs: text ? [{ text }] : [] });
    open = kind === 'stanza' || text ? undefined : blocks.at(-1);
  }

  for (const [index, verse] of verses.entries()) {
    const { chapter, lastVerse, breaks = [] } = verse;
    const turnsChapter = chapter !== (verses[index - 1] ?? verse).chapter;
    const number = `${turnsChapter ? `${chapter}:` : ''}${verse.verse}${lastVerse ? `–${lastVerse}` : ''}`;
    let from = 0;
    for (const next of [...breaks, undefined]) {
      const text = verse.text.slice(from, next?.at).trim();
      if (text && !open) begin({ kind: 'paragraph' });
      if (text) open?.runs.push({ text, verse, number: from === 0 ? number : undefined });
      if (!next) break;
      begin(next);
      from = next.at;
    }
  }
  // A Bible may open a paragraph and put a Psalm's title in it before any words.
  return blocks.filter(({ runs }) => runs.length > 0);
}
