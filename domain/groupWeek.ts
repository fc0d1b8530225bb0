import { message } from '@pathlamp/locales/message';
import { endpoint, type Page, replies } from './endpoint';
import { id, idList, line } from './fields';
import { churchScope, type Group, type Person } from './groups';
import type { ChurchNotice } from './notices';
import * as z from './zod';

/** The Groups list looks this far back. */
export const HEALTH_DAYS = 30;

const WEEKDAY_HINT = message('groupWeek.errors.weekday');

export const meetingTime = z.object({
  /** From 1 for Monday. */
  weekday: z.int(WEEKDAY_HINT).min(1, WEEKDAY_HINT).max(7, WEEKDAY_HINT).nullable(),
  /** HH:mm on the church's clock. */
  time: z.iso.time({ precision: -1, error: message('groupWeek.errors.time') }).nullable(),
  note: line('note', { max: 80 }),
});
export type MeetingTime = z.output<typeof meetingTime>;

export interface LessonInCourse {
  id: string;
  title: string;
  position: number;
  /** Being there doesn't complete a test. */
  isTest: boolean;
  courseId: string;
  courseTitle: string;
  lessonCount: number;
}

/** A lesson as a group's leaders prepare it. */
export interface GroupLesson extends LessonInCourse {
  leaderNotes: string;
  questionCount: number;
  previousId: string | null;
  nextId: string | null;
  /** The group's members who have completed it. */
  doneIds: string[];
}

export interface GroupNews extends Group {
  meets: MeetingTime;
  notice: ChurchNotice | null;
}

/** A group as its members see it. */
export interface MyGroup extends GroupNews {
  lesson: LessonInCourse | null;
}

export interface MeetingGrid {
  /** The last few on which the group met, oldest first. */
  days: { heldOn: string; present: number }[];
  /** The first 200 by name. `came` has an entry for each day, which is null from before they joined. */
  people: (Person & { came: (boolean | null)[]; missing: boolean })[];
}

export interface GroupWeek extends GroupNews, MeetingGrid {
  lesson: GroupLesson | null;
  /** What its next meeting will be offered, if that isn't this week's lesson. */
  next: LessonInCourse | null;
  /** The courses for which it has a start of its own. */
  starts: { courseId: string; title: string; startsOn: string }[];
}

export interface GroupHealth {
  groupId: string;
  name: string;
  /** These three are as they stand today. `missing` have missed the last two meetings. */
  members: number;
  idle: number;
  missing: number;
  /** The days on which it met in the period, and how many came on all of them together. */
  meetings: number;
  attendances: number;
  lastMetOn: string | null;
}

/** To one decimal place. */
export const averageAttendance = ({ attendances, meetings }: GroupHealth) =>
  meetings && Math.round((10 * attendances) / meetings) / 10;

const oneGroup = z.object({ groupId: id });

export const groupWeekApi = {
  get: endpoint({
    method: 'GET',
    path: '/groups/:groupId/week',
    access: 'groupOverseer',
    input: oneGroup,
    reply: replies<GroupWeek>(),
  }),
  lesson: endpoint({
    method: 'GET',
    path: '/groups/:groupId/lessons/:lessonId',
    access: 'groupOverseer',
    input: oneGroup.extend({ lessonId: id }),
    reply: replies<GroupLesson>(),
  }),
  saveTime: endpoint({
    method: 'PUT',
    path: '/groups/:groupId/meeting-time',
    access: 'groupOverseer',
    input: meetingTime.extend({ groupId: id, replaces: meetingTime.optional() }),
    reply: replies(),
    repeatable: true,
  }),
  mine: endpoint({
    method: 'GET',
    path: '/churches/:churchId/my-groups',
    access: 'churchMember',
    input: z.object({ churchId: id }),
    reply: replies<Page<MyGroup>>(),
  }),
  health: endpoint({
    method: 'GET',
    path: '/churches/:churchId/group-health',
    access: 'overseer',
    // With `groupIds`, only those of the caller's groups.
    input: churchScope.extend({ groupIds: idList(100).optional() }),
    reply: replies<Page<GroupHealth>>(),
  }),
};
