import { css, html, type Markup } from '@pathlamp/domain/html';
import { FIXED_COLORS, PALETTES } from '@/constants/theme';
import { t } from '@/lib/i18n';
import type { ExportFile, PageSize } from '@/services/exports/types';

export const FLOW_MARGIN = 54;

const { ink, soft, 'gold-ink': goldInk } = PALETTES.light;
const { gold, navy, white } = FIXED_COLORS;

export const flowStyles = css`
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
  }
  .flow {
    color: ${ink};
    font:
      11pt / 1.5 Inter,
      -apple-system,
      Roboto,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  .flow + .flow {
    break-before: page;
  }
  .flow header {
    margin-bottom: 16pt;
    padding-bottom: 10pt;
    border-bottom: 1pt solid ${gold};
  }
  .flow header,
  .flow :is(h2, h3, h4, h5, h6) {
    break-inside: avoid;
    break-after: avoid;
  }
  .flow h1 {
    margin: 4pt 0 0;
    color: ${navy};
    font:
      400 24pt / 1.2 Georgia,
      'Noto Serif',
      serif;
  }
  .flow .eyebrow {
    margin: 0;
    color: ${goldInk};
    font-size: 8.5pt;
    font-weight: 600;
    letter-spacing: 0.16em;
    text-transform: uppercase;
  }
  .flow .soft {
    color: ${soft};
    font-size: 9.5pt;
  }
  .flow .typed {
    white-space: pre-line;
  }
  .flow li.continued {
    list-style: none;
  }
  .page {
    position: relative;
    background: ${white};
  }
  .page::after {
    content: attr(data-number);
    position: absolute;
    inset: auto 0 24pt;
    color: ${soft};
    font:
      9pt Inter,
      sans-serif;
    text-align: center;
  }
`;

export function flowHeader(eyebrow: string, title: string) {
  return html`<header>
    <p dir="auto" class="eyebrow">${eyebrow}</p>
    <h1 dir="auto">${title}</h1>
  </header>`;
}

/** A document of running text. Each of its `.flow` sections starts a page, and takes as many as it needs. */
export function flowingFile(
  name: ExportFile['name'],
  { size, styles, sections }: { size: PageSize; styles: Markup[]; sections: Markup[] },
): ExportFile {
  const title = name.filter(Boolean).join(' - ');
  const page = css`
    @page {
      size: ${size.width}pt ${size.height}pt;
      margin: ${FLOW_MARGIN}pt;
    }
  `;
  const { markup } = html`<!doctype html>
    <html lang="${t('formats.locale')}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
        />
        <title>${title}</title>
        <style>
          ${[page, ...styles]}
        </style>
      </head>
      <body>
        ${sections}
      </body>
    </html>`;
  return { name, format: 'pdf', document: { title, size, html: markup, margin: FLOW_MARGIN } };
}
