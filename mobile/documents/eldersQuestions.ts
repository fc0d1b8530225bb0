import { shortened } from '@pathlamp/domain/fields';
import { averageAttendance, type GroupHealth } from '@pathlamp/domain/groupWeek';
import { css, html, type Markup } from '@pathlamp/domain/html';
import type { ChurchReport } from '@pathlamp/domain/reports';
import { formatCount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { fitted, INKS } from './parts';
import { beforeLine } from './report';
import { headed, type PageSection, type Table } from './table';

const TILES_ACROSS = 6;
const TILE = { gap: 5, padding: 4, label: 21, letters: 34 };

export const tileStyles = css`
  .tiles {
    display: flex;
    gap: ${TILE.gap}pt;
  }
  .tile {
    flex: 1;
    min-width: 0;
    padding: ${TILE.padding}pt;
    border: 0.75pt solid ${INKS.field};
    border-radius: 6pt;
    text-align: center;
  }
  .tile .strong {
    color: ${INKS.navy};
    font-size: 14pt;
  }
`;

interface Tile {
  title: string;
  count: number;
  before?: number | null;
}

/** Counts under names that the church chose, in as many rows as they need. */
function tileRows(tiles: Tile[], pageWidth: number): PageSection[] {
  const rows = Array.from({ length: Math.ceil(tiles.length / TILES_ACROSS) }, (_, row) =>
    tiles.slice(row * TILES_ACROSS, (row + 1) * TILES_ACROSS),
  );
  return rows.map((row) => {
    const width = (pageWidth + TILE.gap) / row.length - TILE.gap - 2 * TILE.padding - 2;
    const drawn = row.map(
      ({ title, count, before }) =>
        html`<div class="tile">
          <p class="strong">${formatCount(count)}</p>
          ${fitted(shortened(title, TILE.letters), 'soft', { width, height: TILE.label, largest: 8.5 })}
          ${beforeLine(before)}
        </div>`,
    );
    return {
      height: typeof row[0]?.before === 'number' ? 65 : 55,
      content: html`<div class="tiles">${drawn}</div>`,
    };
  });
}

const under = (title: Markup, height: number, [first, ...rest]: PageSection[]) =>
  first
    ? [
        {
          height: height + first.height,
          content: html`<div style="height: ${height}pt">${title}</div>
            ${first.content}`,
        },
        ...rest,
      ]
    : [];

/** So many rows for the first page, and the rest for later, each part under the heading. */
function parted(title: string, rows: PageSection[], onFirstPage: number) {
  const withHeading = ([first, ...rest]: PageSection[]) => (first ? [headed(title, first), ...rest] : []);
  return { first: withHeading(rows.slice(0, onFirstPage)), later: withHeading(rows.slice(onFirstPage)) };
}

export function stepSections({ steps }: ChurchReport, width: number) {
  const tiles = steps.map(({ title, people, before }) => ({ title, count: people, before }));
  return parted(t('reports.church.steps'), tileRows(tiles, width), 1);
}

export function pathwaySections({ pathways }: ChurchReport, width: number) {
  const rows = pathways.flatMap(({ title, steps, finished }) => {
    const tiles = [
      ...steps.map((step) => ({
        title: t('reports.church.nextStep', { title: step.title }),
        count: step.standing,
      })),
      { title: t('reports.church.columns.finished'), count: finished },
    ];
    return under(
      fitted(shortened(title, 60), 'strong', { width, height: 13, largest: 9.5 }),
      16,
      tileRows(tiles, width),
    );
  });
  return parted(t('reports.church.pathways'), rows, 2);
}

export function groupTable({ groups }: ChurchReport): Table {
  const columns = [
    ['members', 'today', ({ members }) => members],
    ['meetings', 'period', ({ meetings }) => meetings],
    ['attendance', 'average', averageAttendance],
    ['missing', 'today', ({ missing }) => missing],
    ['idle', 'today', ({ idle }) => idle],
  ] as const satisfies [string, string, (group: GroupHealth) => number][];
  const row = (title: string, some: GroupHealth[]) => ({
    title,
    cells: columns.map(([, , count]) => formatCount(some.reduce((sum, group) => sum + count(group), 0))),
  });
  return {
    title: t('groups.groups'),
    subject: t('groups.group'),
    columns: columns.map(([name, when]) => ({
      label: t(`reports.church.columns.${name}`),
      when: t(`reports.church.counted.${when}`),
      width: 62,
    })),
    // The sum comes first, so that it is on the first page however many groups follow.
    rows: [
      ...(groups.length > 1 ? [row(t('reports.church.allGroups'), groups)] : []),
      ...groups.map((group) => row(group.name, [group])),
    ],
    whenEmpty: t('groups.none'),
  };
}
