import { css, html, type Markup } from '@pathlamp/domain/html';
import type { Logo } from '@pathlamp/domain/logos';
import { LAMP_PATHS } from '@/constants/lamp';
import { FIXED_COLORS, PALETTES } from '@/constants/theme';
import { t } from '@/lib/i18n';
import type { ExportFile, PageSize } from '@/services/exports/types';
import { fontSizeFor, LEADING, type TextBox } from './measure';

export const INKS = { ...PALETTES.light, ...FIXED_COLORS };

/** Around a page's content: the edge of the paper, the double frame, and room inside it. */
const MARGIN = 54;

// A box as tall as the paper spills onto a blank sheet when a printer rounds up.
const SHORTFALL = 2;

export function contentSize({ width, height }: PageSize): PageSize {
  return { width: width - 2 * MARGIN, height: height - 2 * MARGIN - SHORTFALL };
}

function sharedStyles({ width, height }: PageSize, ground: string) {
  return css`
    @page {
      size: ${width}pt ${height}pt;
      margin: 0;
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    html {
      background: ${ground};
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    .page {
      position: relative;
      display: flex;
      flex-direction: column;
      overflow: hidden;
      width: ${width}pt;
      height: ${height - SHORTFALL}pt;
      padding: ${MARGIN}pt;
      background: ${ground};
      color: ${INKS.ink};
      font:
        10pt / ${LEADING} Inter,
        -apple-system,
        Roboto,
        system-ui,
        sans-serif;
      overflow-wrap: anywhere;
      break-inside: avoid;
      -webkit-text-size-adjust: none;
    }
    .page + .page {
      break-before: page;
    }
    .page > * {
      flex-shrink: 0;
    }
    .frame {
      position: absolute;
      inset: 20pt;
      border: 4pt solid ${INKS.navy};
    }
    .frame + .frame {
      inset: 29pt;
      border: 0.75pt solid ${INKS.gold};
    }
    .eyebrow {
      color: ${INKS['gold-ink']};
      font-weight: 600;
      letter-spacing: 0.22em;
      text-transform: uppercase;
    }
    .display {
      color: ${INKS.navy};
      font-family: Georgia, 'Noto Serif', serif;
    }
    .strong {
      font-weight: 700;
    }
    .soft {
      color: ${INKS.soft};
    }
    .rule {
      width: 260pt;
      border-top: 1pt solid ${INKS.gold};
    }
    .centred {
      display: flex;
      flex-direction: column;
      align-items: center;
      justify-content: center;
      gap: 10pt;
      text-align: center;
    }
    .centred > p {
      width: 100%;
      text-wrap: balance;
    }
    .grows {
      flex-grow: 1;
    }
    svg {
      display: block;
      flex-shrink: 0;
    }
  `;
}

interface DocumentParts {
  size: PageSize;
  ground?: string;
  styles: Markup[];
  pages: Markup[];
}

export function pdfFile(
  name: ExportFile['name'],
  { size, ground = INKS.white, styles, pages }: DocumentParts,
): ExportFile {
  const title = name.filter(Boolean).join(' - ');
  const framed = (page: Markup) =>
    html`<section class="page">
      <div class="frame"></div>
      <div class="frame"></div>
      ${page}
    </section>`;
  const { markup } = html`<!doctype html>
    <html lang="${t('formats.locale')}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${[sharedStyles(size, ground), ...styles]}
        </style>
      </head>
      <body>
        ${pages.map(framed)}
      </body>
    </html>`;
  return { name, format: 'pdf', document: { title, size, html: markup } };
}

/** Someone's own words, in their own direction, as large as their box allows. */
export function fitted(text: string, look: string, box: TextBox) {
  return html`<p dir="auto" class="${look}" style="font-size: ${fontSizeFor(text, box)}pt">${text}</p>`;
}

/** The church's logo, or else the lamp. */
export function emblem(logo: Logo | undefined, size: number) {
  if (logo) {
    const look = `flex-shrink: 0; width: ${size * logo.aspect}pt; height: ${size}pt; border-radius: ${size / 6}pt`;
    return html`<img src="${logo.image}" alt="" style="${look}" />`;
  }
  return html`<svg width="${size}pt" height="${size}pt" viewBox="0 0 48 48">
    <path d="${LAMP_PATHS.flame}" fill="${INKS.gold}" />
    <path
      d="${LAMP_PATHS.vessel}"
      fill="none"
      stroke="${INKS.navy}"
      stroke-width="2"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
}
