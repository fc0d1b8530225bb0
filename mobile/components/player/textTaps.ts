import { html } from '@pathlamp/domain/html';

/** Something in a lesson's text that the app answers. */
export interface TextTap {
  kind: 'picture' | 'passage';
  value: string;
  title: string;
}

/**
 * A button in a page that may run no script. Safari tells the app of no event there, so it is
 * a checkbox underneath, which the app can see has been ticked.
 */
export function tappable({ kind, value, title }: TextTap, label: string, content: string) {
  const box = html`<input
    type="checkbox"
    role="button"
    aria-pressed="false"
    aria-label="${label}"
    data-kind="${kind}"
    data-value="${value}"
    data-title="${title}"
  />`;
  return `<label class="tap ${kind}">${box.markup}${content}</label>`;
}

export const TAP_CSS = `
  .tap { position: relative; cursor: pointer; -webkit-tap-highlight-color: transparent; }
  .tap.passage { padding-block: 0.2em; }
  .tap:active { opacity: 0.7; }
  .tap input { position: absolute; width: 1px; height: 1px; margin: 0; opacity: 0; cursor: inherit; }
  .tap:has(:focus-visible) { outline: 2px solid; outline-offset: 2px; }`;
