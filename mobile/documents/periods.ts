import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
import { formatDay, isoDay } from '@/lib/format';
import { t } from '@/lib/i18n';

export const PERIOD_NAMES = [
  'last30Days',
  'last90Days',
  'lastMonth',
  'thisYear',
  'lastYear',
  'allTime',
] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

export interface Period {
  from?: string;
  to?: string;
}

const BOUNDS: Record<PeriodName, (now: Date) => Date[]> = {
  last30Days: (now) => [subDays(now, 29)],
  last90Days: (now) => [subDays(now, 89)],
  lastMonth: (now) => [startOfMonth(subMonths(now, 1)), endOfMonth(subMonths(now, 1))],
  thisYear: (now) => [startOfYear(now)],
  lastYear: (now) => [startOfYear(subYears(now, 1)), endOfYear(subYears(now, 1))],
  allTime: () => [],
};

/** Its first and last days, on the church's calendar. */
export function periodOf(name: PeriodName, today: string): Period {
  const [from, to = today] = BOUNDS[name](parseISO(today)).map(isoDay);
  return { from, to };
}

export function describePeriod({ from, to }: Period, now: string) {
  const last = formatDay(to ?? now);
  if (!from) return t('reports.church.allTimeSpan', { to: last });
  return t('reports.church.span', { from: formatDay(from), to: last });
}

/** As 2027-07-03, so that files sort by date. */
