import { message } from '@pathlamp/locales/message';
import { endpoint, type Page, replies } from './endpoint';
import { cursor, id, listOf } from './fields';
import { churchScope, peopleSearch, type Person } from './groups';
import type { LessonInCourse } from './groupWeek';
import { personName } from './people';
import { progressApi } from './progress';
import * as z from './zod';

export const MAX_PRESENT = 200;
const MAX_GUESTS = 20;

export interface Meeting {
  id: string;
  groupId: string | null;
  groupName: string | null;
  heldOn: string;
  /** The lesson and its course are null for a meeting on none. A deleted lesson keeps its id and title. */
  lessonId: string | null;
  lessonTitle: string | null;
  courseId: string | null;
  courseTitle: string | null;
  markedAt: string;
  /** Null once that leader's account is deleted. */
  markedBy: string | null;
  names: string[];
}

export type MeetingLesson = LessonInCourse | { id: string; title: string | null; deleted: true };

export interface AttendanceSheet {
  /** One for each lesson of the day, in the order in which they were recorded. */
  meetings: { lesson: MeetingLesson | null; userIds: string[] }[];
  /** All who were at them. */
  people: Person[];
  /** What follows from the meetings before that day. */
  offered: LessonInCourse | null;
}

const DAY_HINT = message('attendance.errors.day');
const day = z.iso.date(DAY_HINT).startsWith('20', DAY_HINT);
const tooMany = message('attendance.errors.tooMany', { max: MAX_PRESENT });
const { utcOffsetMin } = progressApi.save.input.shape;

const occasion = z.object({ heldOn: day, lessonId: id.nullable() });

/** It names its meeting by group, day and lesson, and holds only what changes, so that two leaders' ticks add up. */
const change = churchScope.extend({
  ...occasion.shape,
  utcOffsetMin,
  add: listOf(id, MAX_PRESENT, { tooMany }).optional(),
  guestNames: listOf(personName, MAX_GUESTS, {
    tooMany: message('attendance.errors.tooMany', { max: MAX_GUESTS }),
  }).optional(),
  remove: listOf(id, MAX_PRESENT, { tooMany }).optional(),
  removeAll: z.boolean().optional(),
  /** A meeting that was recorded on the wrong day or lesson, whose people come over to this one. */
  movedFrom: occasion.optional(),
});
export type AttendanceChange = z.output<typeof change>;

export const attendanceApi = {
  /** It only adds. */
  mark: endpoint({
    method: 'POST',
    path: '/attendance',
    access: 'attendanceMarker',
    input: z.object({
      lessonId: id.nullish(),
      groupId: id.nullish(),
      heldOn: day.nullish(),
      utcOffsetMin,
      memberIds: listOf(id, MAX_PRESENT, { empty: message('attendance.errors.nobody'), tooMany }),
    }),
    reply: replies<{ id: string; marked: number }>(),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/attendance/:meetingId',
    access: 'meetingOverseer',
    input: z.object({ meetingId: id }),
    reply: replies(),
  }),
  untick: endpoint({
    method: 'DELETE',
    path: '/attendance/:meetingId/members/:userId',
    access: 'meetingOverseer',
    input: z.object({ meetingId: id, userId: id }),
    reply: replies(),
  }),
  /** `leftOut` are those of `add` who are no longer the caller's to mark. */
  change: endpoint({
    method: 'PATCH',
    path: '/churches/:churchId/attendance',
    access: 'overseer',
    input: change,
    reply: replies<{ guests: Person[]; leftOut: string[] }>(),
  }),
  recent: endpoint({
    method: 'GET',
    path: '/churches/:churchId/attendance',
    access: 'overseer',
    input: churchScope.extend({ cursor }),
    reply: replies<Page<Meeting>>(),
  }),
  sheet: endpoint({
    method: 'GET',
    path: '/churches/:churchId/attendance/:heldOn',
    access: 'overseer',
    input: churchScope.extend({ heldOn: day }),
    reply: replies<AttendanceSheet>(),
  }),
  roll: endpoint({
    method: 'GET',
    path: '/churches/:churchId/roll',
    access: 'overseer',
    input: churchScope.extend(peopleSearch.shape),
    reply: replies<Page<Person>>(),
  }),
};
