import type { BibleCredit, Passage, PassageLink, Scripture } from '@pathlamp/domain/bibles/passage';
import { html } from '@pathlamp/domain/html';
import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type Block, blocksOf } from '@/lib/passageBlocks';

function blockHtml({ kind, runs }: Block, next: Block | undefined, language: string) {
  const words = runs.map(({ number, text }) => html`${number && html`<sup>${number}&nbsp;</sup>`}${text} `);
  return html`<p class="bible ${kind} ${next?.close && 'runs-on'}" lang="${language}" dir="auto">
    ${words}
  </p>`;
}

function readingHtml({ label, verses, missing }: Passage, bible: BibleCredit, lessonTitle: string) {
  return html`${label !== lessonTitle && html`<h2 dir="auto">${label}</h2>`}
  ${blocksOf(verses).map((block, index, all) => blockHtml(block, all[index + 1], bible.language))}
  ${missing.map((passage) => html`<p class="bible note">${t('bibles.missing', { passage })}</p>`)}`.markup;
}

type Linker = (osis: string[], markup: string) => string;

/** A lesson's text with a plan's readings in full, and with each reference as `link` marks it up. */
export function withScripture(
  { title, bodyHtml, bible, passages, passageLinks }: Scripture & { title: string; bodyHtml: string },
  link?: Linker,
) {
  if (!bible) return bodyHtml;

  const inFull = ({ osis }: PassageLink) =>
    osis
      .flatMap((each) => passages.find((passage) => passage.osis === each) ?? [])
      .map((passage) => {
        const more =
          passage.rest && link ? `<p>${link([passage.rest], html`${t('bibles.readOn')}`.markup)}</p>` : '';
        const credit = html`<p class="bible note" dir="auto">${dotted(bible.name, bible.notice)}</p>`;
        return readingHtml(passage, bible, title) + more + credit.markup;
      })
      .join('');

  const changes = [
    ...passageLinks.readings.map((part) => ({ ...part, markup: inFull(part) })),
    ...passageLinks.body.flatMap((part) =>
      link ? { ...part, markup: link(part.osis, bodyHtml.slice(part.from, part.to)) } : [],
    ),
  ].sort((a, b) => a.from - b.from);
  const changed = changes.map(
    ({ from, markup }, index) => bodyHtml.slice(changes[index - 1]?.to, from) + markup,
  );
  return changed.join('') + bodyHtml.slice(changes.at(-1)?.to);
}
