import { biblesApi } from '@pathlamp/domain/bibles';
import type { BibleCredit, Passage } from '@pathlamp/domain/bibles/passage';
import { html } from '@pathlamp/domain/html';
import { useClient } from '@/hooks/client/useServices';
import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type Block, blocksOf } from '@/lib/passageBlocks';
import { messageOf } from '@/services/api/errors';
import { useBibles } from './useBibles';

/** Gives a passage as a lesson's HTML, or says why not. It never rejects, since the answer may cross a bridge. */
export type QuotePassage = (reference: string) => Promise<{ html: string } | { refusal: string }>;

function blockHtml({ kind, runs }: Block, numbered: boolean) {
  const words = runs
    .map(({ number, text }) => html`${numbered && number && html`<sup>${number}</sup>&nbsp;`}${text}`.markup)
    .join(' ');
  return kind === 'title' || kind === 'heading' ? `<em>${words}</em>` : words;
}

function quotationOf({ verses, label, bible }: Passage & { bible: BibleCredit }) {
  const paragraphs: string[][] = [];
  for (const block of blocksOf(verses)) {
    if (!block.close) paragraphs.push([]);
    paragraphs.at(-1)?.push(blockHtml(block, verses.length > 1));
  }
  const source = html`<cite>${dotted(label, bible.name, bible.notice)}</cite>`;
  return `<blockquote>${paragraphs.map((lines) => `<p>${lines.join('<br>')}</p>`).join('')}${source.markup}</blockquote>`;
}

/** Quotes from a Bible in this language. Undefined where the server has no Bible. */
export function useQuotation(language: string): QuotePassage | undefined {
  const client = useClient();
  if (!useBibles().data?.items.length) return undefined;
  return async (ref) => {
    try {
      const { items, nextCursor } = await client.call(biblesApi.passages, { ref, language });
      const absent = items.find(({ verses }) => verses.length === 0);
      if (absent) return { refusal: t('bibles.missing', { passage: absent.label }) };
      return nextCursor ? { refusal: t('bibles.insert.tooLong') } : { html: items.map(quotationOf).join('') };
    } catch (error) {
      return { refusal: messageOf(error) };
    }
  };
}
