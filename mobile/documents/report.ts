import { css, html, type Markup } from '@pathlamp/domain/html';
import type { Logo } from '@pathlamp/domain/logos';
import { formatCount, formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { ExportFile, PageSize } from '@/services/exports/types';
import { contentSize, fitted, INKS, emblem, pdfFile } from './parts';
import { heading, type PageSection, splitTable, type Table, tableStyles } from './table';

interface Report {
  logo: Logo | undefined;
  kind: string;
  subject: string;
  subtitle: string;
  preparedAt: string;
  parts: (PageSection | Table)[];
  /** How to read it, at the foot of each page. */
  key: string;
  styles: Markup[];
}

const FOOTER_HEIGHT = 40;

const reportStyles = css`
  h2 {
    margin-bottom: 8pt;
    font-size: 8.5pt;
  }
  header.centred {
    height: 100%;
    gap: 4pt;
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
  .before {
    color: ${INKS['gold-ink']};
    font-size: 8pt;
    font-weight: 600;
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

/** The same count for the period before, if there is one. */
export function beforeLine(count: number | null | undefined) {
  return (
    typeof count === 'number' &&
    html`<p class="before">${t('reports.church.before', { total: formatCount(count) })}</p>`
  );
}

export function figuresBlock(
  title: string,
  figures: [label: string, value: number, before?: number][],
  ...notes: string[]
): PageSection {
  const cards = figures.map(
    ([label, value, before]) =>
      html`<div class="figure">
        <p class="strong">${formatCount(value)}</p>
        <p class="small soft">${label}</p>
        ${beforeLine(before)}
      </div>`,
  );
  const lines = notes.length + Number(figures.some(([, , before]) => before !== undefined));
  return {
    height: 106 + 12 * lines,
    content: html`${heading(title)}
      <div class="figures">${cards}</div>
      ${notes.map((note) => html`<p class="small soft">${note}</p>`)}`,
  };
}

function masthead({ logo, kind, subject, subtitle }: Report, width: number): PageSection {
  const content = html`<header class="centred">
    ${emblem(logo, logo ? 32 : 26)}
    <p class="eyebrow">${kind}</p>
    ${fitted(subject, 'display', { width, height: 34, largest: 25 })}
    ${fitted(subtitle, 'soft', { width, height: 22, largest: 11 })}
  </header>`;
  return { height: 122, content };
}

/** An upright report: a masthead, then sections and tables that run on over as many pages as they need. */
export function reportFile(name: ExportFile['name'], report: Report, paper: PageSize) {
  const { width, height } = contentSize(paper);
  const runningHead = {
    height: 48,
    content: html`${heading(report.kind)}
    ${fitted(report.subject, 'display', { width, height: 22, largest: 13 })}`,
  };
  const roomAfter = (sections: PageSection[] = []) =>
    sections.reduce((room, section) => room - section.height, height - FOOTER_HEIGHT);

  const filled = [[masthead(report, width)]];
  for (const part of report.parts) {
    const room = { left: roomAfter(filled.at(-1)), whole: roomAfter([runningHead]) };
    for (const section of 'rows' in part ? splitTable(part, width, room) : [part]) {
      if (section.height > roomAfter(filled.at(-1))) filled.push([runningHead]);
      filled.at(-1)?.push(section);
    }
  }

  const pages = filled.map(
    (sections, page, all) => html`
      ${sections.map((section) => html`<div style="height: ${section.height}pt">${section.content}</div>`)}
      <footer class="soft">
        <p>${report.key}</p>
        <div class="ends">
          <p>${t('reports.prepared', { day: formatDay(report.preparedAt) })}</p>
          <p>${t('reports.page', { page: page + 1, pages: all.length })}</p>
        </div>
      </footer>
    `,
  );
  return pdfFile(name, { size: paper, styles: [reportStyles, tableStyles, ...report.styles], pages });
}
