import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { ChurchReport, reportsApi } from '@pathlamp/domain/reports';
import type { ActivityWeek } from '@pathlamp/domain/tracking';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import type { UserCall } from '../../context';
import { selectCoursesInPeriod, selectPeopleInPeriod, selectScopeNames } from '../../queries/reports/reports';
import { selectCourseCounts, selectWeeklyActivity } from '../../queries/tracking/counts';
import { selectMemberCounts } from '../../queries/tracking/memberCounts';
import type { Oversight } from '../permissions/permissions';
import { answerElders } from './elders';
import { readPeriod } from './period';

type ReportRequest = ParsedInputOf<typeof reportsApi.church>;

const MOST_WEEKS = 53;
const FEWEST_WEEKS_OF_ALL_TIME = 12;

/** A young church's chart of all time shouldn't be mostly the year before it began. */
function sinceFirstActivity(weeks: ActivityWeek[]) {
  const latestStart = weeks.length - FEWEST_WEEKS_OF_ALL_TIME;
  return weeks.slice(weeks.findIndex(({ learners }, index) => learners > 0 || index >= latestStart));
}

/** Activity is kept by the day, so the chart goes by the days as the caller's calendar names them. */
async function chartWeeks(
  { db }: UserCall,
  { from, to }: ReportRequest,
  oversight: Oversight,
  today: string,
) {
  const dayOf = (moment: string) => new Date(moment.slice(0, 10));
  const last = dayOf(to && to < today ? to : today);
  if (!from) return sinceFirstActivity(await selectWeeklyActivity(db, oversight, last, MOST_WEEKS));
  const count = Math.max(0, differenceInWeeks(last, dayOf(from))) + 1;
  return selectWeeklyActivity(db, oversight, last, Math.min(count, MOST_WEEKS), from.slice(0, 10));
}

export async function getChurchReport(
  call: UserCall,
  request: ReportRequest,
  oversight: Oversight,
): Promise<ChurchReport> {
  const { db, now } = call;
  const period = await readPeriod(call, oversight.churchId, request);
  const { from, to, today } = period;
  const [people, inPeriod, weeks] = await Promise.all([
    selectPeopleInPeriod(db, oversight, { from, to }),
    selectCoursesInPeriod(db, oversight, { from, to }),
    chartWeeks(call, request, oversight, today),
  ]);
  const [names, { members }, courses] = await Promise.all([
    selectScopeNames(db, oversight),
    selectMemberCounts(db, oversight, {}, now),
    selectCourseCounts(db, oversight, now),
  ]);
  return {
    ...names,
    ...(await answerElders(call, oversight, period)),
    preparedAt: now.toISOString(),
    people,
    members,
    courses: courses.map((course) => ({ ...course, started: 0, finished: 0, ...inPeriod.get(course.id) })),
    weeks,
  };
}
