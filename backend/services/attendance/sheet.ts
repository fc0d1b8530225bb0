import type { attendanceApi, AttendanceSheet } from '@pathlamp/domain/attendance';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { groupPlace } from '@pathlamp/domain/groupWeek/course';
import { shiftDay } from '@pathlamp/domain/timeZones/days';
import * as z from 'zod';
import type { UserCall } from '../../context';
import { selectDay, selectMeetings } from '../../queries/attendance/meetings';
import { peopleOf, selectPeople } from '../../queries/churches/people';
import { selectGroupCourses, selectLessonAt } from '../../queries/groupWeek/lessons';
import { pageOfPeople } from '../churches/people';
import { keyedPage } from '../common/paging';
import type { Oversight } from '../permissions/permissions';
import { reachOf } from './register';

type Input<Name extends keyof typeof attendanceApi> = ParsedInputOf<(typeof attendanceApi)[Name]>;

const MEETINGS_PAGE = 20;
/** A whole group comes at once, so that its list outlasts the signal. */
const ROLL_PAGE = 200;

const meetingKey = z.tuple([z.iso.date().startsWith('2'), z.int()]);

export function listMeetings({ db }: UserCall, { cursor }: Input<'recent'>, oversight: Oversight) {
  return keyedPage(cursor, meetingKey, MEETINGS_PAGE, (page) => selectMeetings(db, oversight, page));
}

export function listRoll({ db }: UserCall, search: Input<'roll'>, oversight: Oversight) {
  const everyone = peopleOf(oversight, () => 'true');
  return pageOfPeople(search, (page) => selectPeople(db, everyone, page), ROLL_PAGE);
}

export async function getSheet(
  { db }: UserCall,
  { churchId, groupId, heldOn }: Input<'sheet'>,
  oversight: Oversight,
): Promise<AttendanceSheet> {
  const [day, courses] = await Promise.all([
    selectDay(db, reachOf(oversight), groupId, heldOn),
    selectGroupCourses(db, { churchId, groupId }, shiftDay(heldOn, -1)),
  ]);
  return { ...day, offered: await selectLessonAt(db, groupPlace(courses, heldOn).next) };
}
