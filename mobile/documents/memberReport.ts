import { css, html } from '@pathlamp/domain/html';
import type { Logo } from '@pathlamp/domain/logos';
import type { MemberCourse, MemberDetail } from '@pathlamp/domain/tracking';
import { dotted, formatDay, formatPercent, isoDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Stationery } from './paper';
import { INKS } from './parts';
import { figuresBlock, reportFile } from './report';
import type { CourseRow } from './table';

/** Follow-ups and contact details are left out: a file travels further than a leader's screen. */
interface MemberReport {
  member: Pick<MemberDetail, 'displayName' | 'status' | 'joined' | 'joinedAt' | 'lastActivityAt' | 'courses'>;
  churchName: string;
  logo?: Logo;
  preparedAt: string;
}

const styles = css`
  .progress {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .track {
    width: 64pt;
    height: 5pt;
    overflow: hidden;
    border-radius: 3pt;
    background: ${INKS.line};
    color: ${INKS.navy};
  }
  .track div {
    height: 100%;
    background: currentColor;
  }
  .status {
    font-size: 9pt;
    font-weight: 600;
  }
  .on-track {
    color: ${INKS.steady};
  }
  .idle {
    color: ${INKS.idle};
  }
  .done {
    color: ${INKS.done};
  }
`;

function lastActivity(moment: string | null) {
  return moment ? t('reports.member.lastActivity', { day: formatDay(moment) }) : t('tracking.notStarted');
}

function whereTheyAre({ completedAt, certificate, lesson, lastActivityAt }: MemberCourse) {
  if (completedAt)
    return t('tracking.member.completed', { day: formatDay(certificate?.issuedOn ?? completedAt) });
  return dotted(
    lastActivity(lastActivityAt),
    lastActivityAt && lesson && t('tracking.member.onLesson', lesson),
  );
}

function rowOf(course: MemberCourse): CourseRow {
  const { title, percent, status } = course;
  const progress = html`<div class="progress">
    <div class="track"><div class="${status === 'done' && status}" style="width: ${percent}%"></div></div>
    <p>${formatPercent(percent)}</p>
  </div>`;
  const standing = html`<p class="status ${status}">${t(`tracking.statuses.${status}`)}</p>`;
  return { title, detail: whereTheyAre(course), cells: [progress, standing] };
}

function summarySection({ courses, status, joined, joinedAt, lastActivityAt }: MemberReport['member']) {
  const started = courses.filter((course) => course.lastActivityAt).length;
  const completed = courses.filter((course) => course.completedAt).length;
  return figuresBlock(
    t('reports.member.summary'),
    [
      [t('reports.member.completed'), completed],
      [t('reports.member.inProgress'), started - completed],
      [t('tracking.notStarted'), courses.length - started],
    ],
    dotted(
      t(`tracking.statuses.${status}`),
      lastActivity(lastActivityAt),
      t(joined ? 'reports.member.joined' : 'tracking.addedOn', { day: formatDay(joinedAt) }),
    ),
  );
}

export function memberReportFile(
  { member, churchName, logo, preparedAt }: MemberReport,
  { paper }: Stationery,
) {
  const kind = t('reports.member.title');
  const columns = [
    { label: t('reports.member.progress'), width: 108 },
    { label: t('reports.member.status'), width: 80 },
  ];
  return reportFile(
    [kind, member.displayName, isoDay(preparedAt)],
    {
      logo,
      kind,
      subject: member.displayName,
      subtitle: churchName,
      preparedAt,
      parts: [
        summarySection(member),
        {
          title: t('reports.courses'),
          subject: t('reports.course'),
          columns,
          rows: member.courses.map(rowOf),
          whenEmpty: t('tracking.member.noCourses'),
        },
      ],
      key: t('reports.member.key'),
      styles: [styles],
    },
    paper,
  );
}
