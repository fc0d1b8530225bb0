import { css, html, type Markup } from '@pathlamp/domain/html';
import { formatCount, formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { ExportFile, PageSize } from '@/services/exports/types';
import { contentSize, fitted, INKS, lampMark, pdfFile } from './parts';
import { splitTable, type Table, tableStyles } from './table';

/** A part of the first page. Its height is fixed, so that the table after it can be split without a browser. */
export interface PageSection {
  height: number;
  content: Markup;
}

interface Report {
  kind: string;
  subject: string;
  subtitle: string;
  preparedAt: string;
  sections: PageSection[];
  table: Table;
  /** How to read the table, at the foot of each page. */
  key: string;
  styles: Markup;
}

const FOOTER_HEIGHT = 40;

const reportStyles = css`
  h2 {
    margin-bottom: 8pt;
    font-size: 8.5pt;
  }
  header.centred {
    height: 100%;
    gap: 6pt;
    padding-bottom: 14pt;
  }
  .figures {
    display: flex;
    gap: 8pt;
    margin-bottom: 7pt;
  }
  .figure {
    flex: 1;
    padding: 9pt 4pt 10pt;
    border-radius: 8pt;
    background: ${INKS['gold-wash']};
    text-align: center;
  }
  .figure .strong {
    color: ${INKS.navy};
    font-size: 22pt;
  }
  .small {
    font-size: 9pt;
  }
  footer {
    margin-top: auto;
    font-size: 8pt;
  }
  .ends {
    display: flex;
    justify-content: space-between;
  }
  footer .ends {
    margin-top: 5pt;
    padding-top: 5pt;
    border-top: 0.75pt solid ${INKS.gold};
  }
`;

export function heading(text: string) {
  return html`<h2 class="eyebrow">${text}</h2>`;
}

export function figuresBlock(
  title: string,
  figures: [label: string, value: number][],
  note: string,
): PageSection {
  const cards = figures.map(
    ([label, value]) =>
      html`<div class="figure">
        <p class="strong">${formatCount(value)}</p>
        <p class="small soft">${label}</p>
      </div>`,
  );
  return {
    height: 118,
    content: html`${heading(title)}
      <div class="figures">${cards}</div>
      <p class="small soft">${note}</p>`,
  };
}

function masthead({ kind, subject, subtitle }: Report, width: number): PageSection {
  const content = html`<header class="centred">
    ${lampMark(32)}
    <p class="eyebrow">${kind}</p>
    ${fitted(subject, 'display', { width, height: 48, largest: 28 })}
    ${fitted(subtitle, 'soft', { width, height: 30, largest: 11 })}
  </header>`;
  return { height: 156, content };
}

/** An upright report: a masthead and sections, then a table that runs on over as many pages as it needs. */
export function reportFile(name: ExportFile['name'], report: Report, paper: PageSize) {
  const { width, height } = contentSize(paper);
  const opening = [
    masthead(report, width),
    ...report.sections,
    { height: 20, content: heading(t('reports.courses')) },
  ];
  const runningHead = [
    {
      height: 48,
      content: html`${heading(report.kind)}
      ${fitted(report.subject, 'display', { width, height: 22, largest: 13 })}`,
    },
  ];
  const sectionsOn = (page: number) => (page === 0 ? opening : runningHead);
  const roomOn = (page: number) =>
    sectionsOn(page).reduce((room, section) => room - section.height, height - FOOTER_HEIGHT);

  const pages = splitTable(report.table, width, roomOn).map(
    (table, page, all) => html`
      ${sectionsOn(page).map((section) => html`<div style="height: ${section.height}pt">${section.content}</div>`)}
      ${table}
      <footer class="soft">
        <p>${report.key}</p>
        <div class="ends">
          <p>${t('reports.prepared', { day: formatDay(report.preparedAt) })}</p>
          <p>${t('reports.page', { page: page + 1, pages: all.length })}</p>
        </div>
      </footer>
    `,
  );
  return pdfFile(name, { size: paper, styles: [reportStyles, tableStyles, report.styles], pages });
}
