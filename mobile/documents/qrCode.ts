import { html } from '@pathlamp/domain/html';
import { create as createQr } from 'qrcode';
import { INKS } from './parts';

/** It has no margin of its own, and a camera needs one: leave a tenth of its size clear around it. */
export function qrCode(link: string, size: number) {
  const { modules } = createQr(link);
  const squares = Array.from(modules.data, (dark, index) =>
    dark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  );
  return html`<svg width="${size}pt" height="${size}pt" viewBox="0 0 ${modules.size} ${modules.size}">
    <path d="${squares.join('')}" fill="${INKS.navy}" />
  </svg>`;
}
