import { css, html, type Markup } from '@pathlamp/domain/html';
import { t } from '@/lib/i18n';
import { LEADING, lineCount } from './measure';
import { INKS } from './parts';

export interface CourseRow {
  title: string;
  detail?: string;
  /** One line each. */
  cells: (Markup | string)[];
}

/** A table of courses. Their titles take the width that the other columns leave. */
export interface Table {
  columns: { label: string; when?: string; width: number }[];
  rows: CourseRow[];
  whenEmpty: string;
}

const HEAD_HEIGHT = 34;
const PADDING = { across: 8, down: 6 };
const TITLE_SIZE = 10;
const DETAIL_SIZE = 8.5;
const RULE = 0.75;

export const tableStyles = css`
  table {
    width: 100%;
    border-spacing: 0;
    table-layout: fixed;
    font-size: ${TITLE_SIZE}pt;
  }
  th,
  td {
    padding: ${PADDING.down}pt ${PADDING.across}pt ${PADDING.down}pt 0;
    text-align: right;
    white-space: nowrap;
  }
  th {
    height: ${HEAD_HEIGHT}pt;
    background: ${INKS.navy};
    color: ${INKS.white};
    font-size: 8.5pt;
    font-weight: 600;
  }
  td {
    border-bottom: ${RULE}pt solid ${INKS.line};
  }
  th:first-child,
  td:first-child {
    padding-left: ${PADDING.across}pt;
    text-align: left;
    white-space: normal;
  }
  .when {
    color: ${INKS.mist};
    font-size: 7.5pt;
    font-weight: 400;
  }
  .detail {
    font-size: ${DETAIL_SIZE}pt;
  }
`;

function heightOf({ title, detail }: CourseRow, width: number) {
  const heightAt = (text: string, size: number) => lineCount(text, size, width) * size * LEADING;
  return heightAt(title, TITLE_SIZE) + (detail ? heightAt(detail, DETAIL_SIZE) : 0) + 2 * PADDING.down + RULE;
}

function drawRow({ title, detail, cells }: CourseRow) {
  return html`<tr>
    <td><bdi>${title}</bdi>${detail && html`<p class="detail soft">${detail}</p>`}</td>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

function drawTable({ columns, rows, whenEmpty }: Table) {
  const nothing = html`<tr>
    <td class="soft" colspan="${columns.length + 1}">${whenEmpty}</td>
  </tr>`;
  return html`<table>
    <thead>
      <tr>
        <th>${t('reports.course')}</th>
        ${columns.map(({ label, when, width }) => html`<th style="width: ${width}pt">${label}${when && html`<p class="when">${when}</p>`}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.length > 0 ? rows.map(drawRow) : nothing}
    </tbody>
  </table>`;
}

/** One table for each page, with the header and as many whole rows as there is room for. */
export function splitTable(table: Table, width: number, roomOn: (page: number) => number) {
  const titleWidth = table.columns.reduce((left, column) => left - column.width, width - 2 * PADDING.across);
  const pages: CourseRow[][] = [[]];
  let used = HEAD_HEIGHT;
  for (const row of table.rows) {
    const height = heightOf(row, titleWidth);
    if (used + height > roomOn(pages.length - 1)) {
      pages.push([]);
      used = HEAD_HEIGHT;
    }
    pages.at(-1)?.push(row);
    used += height;
  }
  return pages.map((rows) => drawTable({ ...table, rows }));
}
