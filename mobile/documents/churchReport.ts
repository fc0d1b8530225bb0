import { css, html } from '@pathlamp/domain/html';
import type { Logo } from '@pathlamp/domain/logos';
import { CAME_BACK_DAYS, type ChurchReport } from '@pathlamp/domain/reports';
import { type ActivityWeek, headcount } from '@pathlamp/domain/tracking';
import { dotted, formatCount, formatDay, formatList, isoDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import { groupTable, pathwaySections, stepSections, tileStyles } from './eldersQuestions';
import type { Stationery } from './paper';
import { contentSize, INKS } from './parts';
import { describePeriod, type Period } from './periods';
import { figuresBlock, reportFile } from './report';
import { heading, type PageSection, type Table } from './table';

const TALLEST_BAR = 76;
// With more bars than this, only the tallest has room for its figure.
const MOST_LABELLED_BARS = 14;

const COUNTED_OVER = {
  started: 'period',
  finished: 'period',
  enrolled: 'allTime',
  active: 'fortnight',
  completed: 'allTime',
} as const;

const styles = css`
  .chart {
    display: flex;
    align-items: flex-end;
    height: 90pt;
    margin-bottom: 5pt;
    border-bottom: 0.75pt solid ${INKS.field};
  }
  .chart > p {
    flex: 1;
    align-self: center;
    text-align: center;
  }
  .week {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    gap: 2pt;
    min-width: 0;
    font-size: 8pt;
    white-space: nowrap;
  }
  .bar {
    width: 76%;
    border-radius: 3pt 3pt 0 0;
    background: ${INKS.navy};
  }
  .week:last-child .bar {
    background: ${INKS.gold};
  }
`;

function peopleSection({ people, care, before, members, preparedAt }: ChurchReport) {
  const count = headcount(members);
  return figuresBlock(
    t('reports.church.people'),
    [
      [t('reports.church.started'), people.started, before?.people.started],
      [t('reports.church.finished'), people.finished, before?.people.finished],
      [t('reports.church.attended'), care.attended, before?.care.attended],
      [t('reports.church.followedUp'), people.followedUp, before?.people.followedUp],
      [t('reports.church.cameBack'), care.cameBack, before?.care.cameBack],
    ],
    t('reports.church.today', {
      count,
      total: formatCount(count),
      onTrack: formatCount(members.onTrack),
      idle: formatCount(members.idle),
      done: formatCount(members.done),
    }),
    ...(before ? [t('reports.church.beforeIs', { span: describePeriod(before, preparedAt) })] : []),
    t('reports.church.cameBackIs', { days: CAME_BACK_DAYS }),
  );
}

function chartSection(weeks: ActivityWeek[]): PageSection {
  const counts = weeks.map(({ learners }) => learners);
  const most = Math.max(...counts);
  const bars = counts.map((count, index) => {
    const labelled = counts.length <= MOST_LABELLED_BARS || index === counts.lastIndexOf(most);
    return html`<div class="week">
      ${labelled && html`<p>${formatCount(count)}</p>`}
      <div class="bar" style="height: ${Math.ceil((count / most) * TALLEST_BAR)}pt"></div>
    </div>`;
  });
  const ends = [...weeks.slice(0, 1), ...weeks.slice(1).slice(-1)].map(
    ({ startsOn, learners }) =>
      html`<p>${t('reports.church.weekOf', { day: formatDay(startsOn), total: formatCount(learners) })}</p>`,
  );
  const content = html`${heading(t('tracking.weekly.title'))}
    <div class="chart soft">${most > 0 ? bars : html`<p>${t('reports.church.noActivity')}</p>`}</div>
    <div class="ends small soft">${ends}</div>`;
  return { height: 146, content };
}

function courseTable({ courses }: ChurchReport, allTime: boolean): Table {
  const counts = allTime
    ? (['enrolled', 'active', 'completed'] as const)
    : (['started', 'finished', 'enrolled', 'completed'] as const);
  return {
    title: t('reports.courses'),
    subject: t('reports.course'),
    columns: counts.map((count) => ({
      label: t(`reports.church.columns.${count}`),
      when: t(`reports.church.counted.${COUNTED_OVER[count]}`),
      width: 62,
    })),
    rows: courses.map((course) => ({
      title: course.title,
      detail:
        course.visibility === 'draft'
          ? t(`tracking.courses.${course.archived ? 'archived' : 'withdrawn'}`)
          : undefined,
      cells: counts.map((count) => formatCount(course[count])),
    })),
    whenEmpty: t('reports.church.noCourses'),
  };
}

export function churchReportFile(
  report: ChurchReport & { logo?: Logo },
  period: Period,
  { paper }: Stationery,
) {
  const { churchName, groupNames, preparedAt } = report;
  const kind = t(groupNames.length > 0 ? 'reports.church.groupTitle' : 'reports.church.title');
  const to = isoDay(period.to ?? preparedAt);
  const days = period.from ? t('reports.church.span', { from: isoDay(period.from), to }) : to;
  const groups = formatList(groupNames);
  const { width } = contentSize(paper);
  const [steps, pathways] = [stepSections(report, width), pathwaySections(report, width)];
  return reportFile(
    [kind, groups || churchName, days],
    {
      logo: report.logo,
      kind,
      subject: churchName,
      subtitle: dotted(describePeriod(period, preparedAt), groups),
      preparedAt,
      // The first page alone answers the elders, so whatever would crowd the groups off it comes after them.
      parts: [
        peopleSection(report),
        ...steps.first,
        ...pathways.first,
        ...(report.groups.length > 0 ? [groupTable(report)] : []),
        ...steps.later,
        ...pathways.later,
        chartSection(report.weeks),
        courseTable(report, !period.from),
      ],
      key: t('reports.church.key'),
      styles: [styles, tileStyles],
    },
    paper,
  );
}
