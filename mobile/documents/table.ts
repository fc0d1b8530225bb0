import { css, html, type Markup } from '@pathlamp/domain/html';
import { LEADING, lineCount } from './measure';
import { INKS } from './parts';

export interface CourseRow {
  title: string;
  detail?: string;
  /** One line each. */
  cells: (Markup | string)[];
}

/** A part of a page. Its height is fixed, so that pages can be filled without a browser. */
export interface PageSection {
  height: number;
  content: Markup;
}

export const heading = (text: string) => html`<h2 class="eyebrow">${text}</h2>`;

const HEADING_HEIGHT = 20;

export const headed = (title: string, { height, content }: PageSection): PageSection => ({
  height: HEADING_HEIGHT + height,
  content: html`${heading(title)}${content}`,
});

/** A table of courses or groups. Their titles take the width that the other columns leave. */
export interface Table {
  title: string;
  /** Heads the column of titles. */
  subject: string;
  columns: { label: string; when?: string; width: number }[];
  rows: CourseRow[];
  whenEmpty: string;
}

const HEAD_HEIGHT = 34;
const PADDING = { across: 8, down: 6 };
const TITLE_SIZE = 10;
const DETAIL_SIZE = 8.5;
const RULE = 0.75;
const SPACE_AFTER = 14;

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

function drawTable({ subject, columns, rows, whenEmpty }: Table) {
  const nothing = html`<tr>
    <td class="soft" colspan="${columns.length + 1}">${whenEmpty}</td>
  </tr>`;
  return html`<table>
    <thead>
      <tr>
        <th>${subject}</th>
        ${columns.map(({ label, when, width }) => html`<th style="width: ${width}pt">${label}${when && html`<p class="when">${when}</p>`}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.length > 0 ? rows.map(drawRow) : nothing}
    </tbody>
  </table>`;
}

/** One part for each page, with the header and as many whole rows as there is room for: what is `left`, then `whole` pages. */
export function splitTable(
  table: Table,
  width: number,
  room: { left: number; whole: number },
): PageSection[] {
  const titleWidth = table.columns.reduce((left, column) => left - column.width, width - 2 * PADDING.across);
  const heightWith = (rows: CourseRow[]) =>
    (rows.length > 0 ? rows : [{ title: table.whenEmpty, cells: [] }]).reduce(
      (sum, row) => sum + heightOf(row, titleWidth),
      HEAD_HEIGHT + SPACE_AFTER,
    );
  const startsHere = HEADING_HEIGHT + heightWith(table.rows.slice(0, 1)) <= room.left;
  const firstRoom = (startsHere ? room.left : room.whole) - HEADING_HEIGHT;

  const parts: CourseRow[][] = [[]];
  for (const row of table.rows) {
    const last = parts.at(-1) ?? [];
    if (heightWith([...last, row]) > (parts.length === 1 ? firstRoom : room.whole)) parts.push([row]);
    else last.push(row);
  }
  return parts.map((rows, index) => {
    const part = { height: heightWith(rows), content: drawTable({ ...table, rows }) };
    return index === 0 ? headed(table.title, part) : part;
  });
}
