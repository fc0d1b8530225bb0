import { html } from '@pathlamp/domain/html';
import { PICTURE_OPENING } from '@pathlamp/domain/lessons/pictures';
import { type PaletteName, PALETTES } from '@/constants/theme';
import { t } from '@/lib/i18n';
import { paragraphsOf } from '@/lib/paragraphs';
import { NO_PICTURE_YET } from './prose';
import { tappable } from './textTaps';

const PICTURE = new RegExp(`${PICTURE_OPENING.source}((?: \\w+="[^"]*")*) ?/?>`, 'g');
const LENS =
  '<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="11" cy="11" r="8"/><path d="M21 21l-4.4-4.4M11 8v6M8 11h6"/></svg>';

function frameOf(key: string, title: string, attributes: string) {
  const missing = html`<span>${t('player.pictureMissing')}</span>`.markup;
  const image = `<img src="${NO_PICTURE_YET}" data-key="${key}" data-state="waiting"${attributes}>`;
  return tappable({ kind: 'picture', value: key, title }, t('player.enlarge'), image + LENS + missing);
}

/** Holds each picture's room, so that nothing moves when the app hands the picture in. A tap enlarges it. */
export function withPictureFrames(bodyHtml: string) {
  return bodyHtml.replace(PICTURE, (_tag, key: string, attributes: string) =>
    frameOf(key, paragraphsOf(/ alt="([^"]*)"/.exec(attributes)?.[1] ?? '').join(''), attributes),
  );
}

/** A lesson's own picture comes with no size, so a frame of the usual shape stands in until it is there. */
export const leadPictureFrame = (key: string, title: string) =>
  frameOf(key, title, ` alt="${html`${title}`.markup}"`);

export const pictureFrameCss = (palette: PaletteName) => `
  .picture { display: block; width: fit-content; max-width: 100%; margin: 0 auto 0.9em; cursor: zoom-in; }
  .picture input { width: 100%; height: 100%; z-index: 1; }
  .prose .picture img { margin: 0; }
  header .picture { width: 100%; aspect-ratio: 3 / 2; max-height: 75vh; border-radius: 12px; background: ${PALETTES[palette].page}; }
  header .picture:has([data-state='shown']) { width: fit-content; aspect-ratio: auto; }
  .prose header .picture img { max-height: 75vh; }
  .prose header .picture img:not([data-state='shown']) { position: absolute; inset: 0; max-height: 100%; margin: auto; }
  .prose header .picture [data-state='shown'] { background: #fff; }
  .picture svg, .picture span { display: none; position: absolute; }
  .picture [data-state='shown'] ~ svg {
    display: block; right: 8px; bottom: 8px; width: min(18px, 10%); padding: min(8px, 4%); border-radius: 50%;
    background: rgba(0, 0, 0, 0.55); fill: none; stroke: #fff; stroke-width: 2; stroke-linecap: round;
  }
  .picture [data-state='missing'] ~ span {
    display: grid; inset: 0; place-content: center; padding: 1em; overflow: hidden; color: ${PALETTES[palette].soft}; font-size: 0.8em; text-align: center;
  }`;
