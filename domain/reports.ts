import { message } from '@pathlamp/locales/message';
import { endpoint, type Page, replies } from './endpoint';
import { id } from './fields';
import type { GroupHealth } from './groupWeek';
import { type ActivityWeek, type CourseCounts, memberFilter, type MemberTotals } from './tracking';
import * as z from './zod';

/** Without the byte-order mark, Excel reads a file in the computer's own code page. */
export const CSV_HEADER = '\uFEFFname,course,percent,lastActivityAt,status\r\n';

export const RECORD_COLUMNS = [
  'id',
  'name',
  'groups',
  'course',
  'status',
  'percent',
  'startedAt',
  'lastActivityAt',
  'completedAt',
  'serial',
  'testScores',
  'joined',
  'formerIds',
] as const;
export const RECORDS_HEADER = `\uFEFF${RECORD_COLUMNS.join()}\r\n`;

export const STEP_PEOPLE_HEADER = '\uFEFFid,name,step,percent,tickedAt,tickedBy\r\n';

/** What happened within a report's period. */
export interface PeriodCounts {
  started: number;
  finished: number;
}

export const CAME_BACK_DAYS = 30;

export interface CareCounts {
  /** Those who were at any meeting. */
  attended: number;
  /** Those who were followed up, and were active within `CAME_BACK_DAYS` of it. */
  cameBack: number;
}

export interface ChurchReport {
  churchName: string;
  /** The groups that it is limited to, or none for the whole church. */
  groupNames: string[];
  preparedAt: string;
  /** Each person counts once, however many courses or follow-ups they had. */
  people: PeriodCounts & { followedUp: number };
  /** As they stand today, whatever the period. */
  members: MemberTotals;
  courses: (CourseCounts & PeriodCounts)[];
  weeks: ActivityWeek[];
  care: CareCounts;
  /** The same figures for as many days, or whole months, before the period. Null for one that has no start. */
  before: ({ from: string; to: string } & Pick<ChurchReport, 'people' | 'care'>) | null;
  /** How many people had each real-life step ticked, most first. */
  steps: { title: string; people: number; before: number | null }[];
  /** Where people stand today. */
  pathways: { title: string; steps: { title: string; standing: number }[]; finished: number }[];
  groups: GroupHealth[];
}

export interface PeopleWithoutRows {
  reason: 'no-course' | 'not-joined';
  count: number;
  /** The first few. */
  names: string[];
}

const NOT_A_MOMENT = message('reports.errors.time');
/** A moment, or a day on the church's calendar. */
const moment = z
  .union([z.iso.datetime({ offset: true }), z.iso.date()], NOT_A_MOMENT)
  .refine((text) => text.startsWith('2'), NOT_A_MOMENT);

export const reportsApi = {
  membersCsv: endpoint({
    method: 'GET',
    path: '/reports/members.csv',
    access: 'overseer',
    input: memberFilter.extend({ churchId: id.optional() }),
    reply: replies(),
  }),
  /** Unless `joined` says otherwise, it holds those who haven't joined too. */
  recordsCsv: endpoint({
    method: 'GET',
    path: '/reports/records.csv',
    access: 'overseer',
    input: memberFilter.extend({ churchId: id.optional() }),
    reply: replies(),
  }),
  /** Whom members.csv leaves out under the same filter. */
  withoutRows: endpoint({
    method: 'GET',
    path: '/reports/members-without-rows',
    access: 'overseer',
    input: memberFilter.extend({ churchId: id.optional() }),
    reply: replies<Page<PeopleWithoutRows>>(),
  }),
  church: endpoint({
    method: 'GET',
    path: '/reports/church',
    access: 'overseer',
    // Both ends belong to the period, and a missing one leaves it open.
    input: z
      .object({
        churchId: id.optional(),
        groupId: id.optional(),
        from: moment.optional(),
        to: moment.optional(),
      })
      .refine(
        ({ from, to }) => !(from && to && new Date(from) > new Date(to)),
        message('reports.errors.period'),
      ),
    reply: replies<ChurchReport>(),
  }),
};
