import { message } from '@pathlamp/locales/message';
import { subHours } from 'date-fns/subHours';
import type { Ask } from './asks';
import type { Certificate } from './certificates';
import { type Role, ROLES } from './churches';
import type { Course } from './courses';
import { endpoint, type Page, replies } from './endpoint';
import { cursor, id, idList, line } from './fields';
import { type FollowUp, MAX_MARKED_AT_ONCE } from './followUps';
import { churchScope } from './groups';
import * as z from './zod';

export const MEMBER_STATUSES = ['on-track', 'idle', 'done'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** Someone with no account has none of the three until they have some activity. */
export type PersonStatus = MemberStatus | 'not-joined';

const IDLE_DAYS = 14;

/** Whoever was last active at this moment or before it is idle. */
export function idleCutoff(now: Date) {
  return subHours(now, IDLE_DAYS * 24);
}

export const COURSE_STAGES = ['not-started', 'active', 'completed'] as const;

export const memberFilter = z.object({
  status: z.enum(MEMBER_STATUSES, message('tracking.errors.status')).optional(),
  query: line('search', { max: 100 }).optional(),
  /** Alone, those enrolled in the course. Each member's status and last activity are then that course's. */
  courseId: id.optional(),
  /** With `courseId`. "not-started" is those who are meant to take it and have not enrolled. */
  stage: z.enum(COURSE_STAGES, message('tracking.errors.stage')).optional(),
  /** With `courseId`: those whose first incomplete lesson this is. */
  lessonId: id.optional(),
  groupId: id.optional(),
  /** Those who need a call, or those whose call was handed to the caller. */
  followUp: z.enum(['due', 'mine']).optional(),
  role: z.enum(ROLES, message('churches.errors.role')).optional(),
  /** Whether they have an account. Without it, those who have one of the three statuses or are due a call. */
  joined: z.enum(['true', 'false', 'any'], message('tracking.errors.joined')).optional(),
  /** A selection of people, parted by commas. */
  userIds: idList(MAX_MARKED_AT_ONCE).optional(),
});
export type MemberFilter = z.output<typeof memberFilter>;

export interface MemberTotals {
  onTrack: number;
  idle: number;
  done: number;
}

/** How many have the status or, without one, how many there are in all. */
export function headcount({ onTrack, idle, done }: MemberTotals, status?: MemberStatus) {
  return status ? { 'on-track': onTrack, idle, done }[status] : onTrack + idle + done;
}

export interface MemberCounts {
  members: MemberTotals;
  followUpsDue: number;
  /** Those with no account, whether or not they have a status. */
  notJoined: number;
}

export interface CourseCounts extends Pick<
  Course,
  'id' | 'title' | 'topic' | 'coverKey' | 'visibility' | 'archived'
> {
  enrolled: number;
  active: number;
  completed: number;
}

export interface Dashboard extends MemberCounts {
  /** Every published course, and any withdrawn one that still has learners. */
  courses: CourseCounts[];
}

export interface ActivityWeek {
  /** The first of seven days on the church's calendar, as YYYY-MM-DD. */
  startsOn: string;
  learners: number;
}

const MEMBER_ORDERS = ['need', 'name', 'status', 'activity', 'followUp'] as const;

export const memberSorting = z.object({
  /** By status, idle comes first. By a date, those who have none and then the oldest. */
  order: z.enum(MEMBER_ORDERS, message('tracking.errors.order')).optional(),
  /** Reverses any order but need. */
  descending: z.stringbool().or(z.boolean()).optional(),
});
export type MemberSorting = z.output<typeof memberSorting>;

export interface MemberPlace {
  /** Names, of those groups that the caller is looking at. */
  groups: string[];
  /** The open course that they last worked on. */
  course: { title: string; percent: number } | null;
  /** Null if they are on no pathway. Its title is null once they have finished all of theirs. */
  step: { title: string | null } | null;
}

interface HandedCall {
  /** Both are null once that leader has lost access, and the call is anyone's. */
  leaderId: string | null;
  leaderName: string | null;
  handedBy: string | null;
  handedAt: string;
}

export interface Member {
  /** In a list that was asked for `withPlaces`. */
  place?: MemberPlace;
  userId: string;
  displayName: string;
  role: Role;
  /** False for a person with no account, whose role is always disciple and means nothing. */
  joined: boolean;
  status: PersonStatus;
  /** Null for someone who has not started. */
  lastActivityAt: string | null;
  joinedAt: string;
  followedUpAt: string | null;
  checkAgainOn: string | null;
  /** Their longest-waiting question that the caller may read. */
  ask: Pick<Ask, 'courseTitle' | 'lessonTitle' | 'text' | 'askedAt'> | null;
  /**
   * The first reason why they need a call: they asked, the day to check again has come, nobody has been in touch
   * since they missed two meetings or since they stalled, or a leader has asked for one.
   */
  due: 'asked' | 'check-again' | 'missed-meetings' | 'not-contacted' | 'handed' | null;
  call: HandedCall | null;
}

export interface MemberCourse {
  courseId: string;
  title: string;
  status: MemberStatus;
  percent: number;
  /** Null for an assigned course that they have not started. */
  lastActivityAt: string | null;
  completedAt: string | null;
  /** Their first incomplete lesson, while the course is open. */
  lesson: { position: number; title: string } | null;
  certificate: Pick<Certificate, 'serial' | 'issuedOn' | 'holderName' | 'correctedOn'> | null;
}

export interface MemberDetail extends Member {
  /** Null until the member agrees to share it. For a person with no account, what their leaders entered. */
  contact: { email: string | null; phone: string | null } | null;
  courses: MemberCourse[];
  /** The latest 50, newest first. Always empty when the caller asks about themselves. */
  followUps: FollowUp[];
}

export interface LessonStop {
  id: string;
  position: number;
  title: string;
  /** Learners whose first incomplete lesson this is, by whether they have worked on the course lately. */
  active: number;
  stalled: number;
  questionCount: number;
}

export interface CourseInsight extends CourseCounts {
  notStarted: number;
  lessons: LessonStop[];
}

const filtered = memberFilter.extend({ churchId: id });

export const trackingApi = {
  dashboard: endpoint({
    method: 'GET',
    path: '/churches/:churchId/dashboard',
    access: 'overseer',
    input: churchScope,
    reply: replies<Dashboard>(),
  }),
  activity: endpoint({
    method: 'GET',
    path: '/churches/:churchId/activity',
    access: 'overseer',
    input: churchScope,
    reply: replies<{ weeks: ActivityWeek[] }>(),
  }),
  members: endpoint({
    method: 'GET',
    path: '/churches/:churchId/members',
    access: 'overseer',
    input: filtered.extend({
      ...memberSorting.shape,
      withPlaces: z.stringbool().or(z.boolean()).optional(),
      cursor,
    }),
    reply: replies<Page<Member>>(),
  }),
  memberCounts: endpoint({
    method: 'GET',
    path: '/churches/:churchId/member-counts',
    access: 'overseer',
    input: filtered,
    reply: replies<MemberCounts>(),
  }),
  /** How many `members` lists under the same filter. */
  memberTotal: endpoint({
    method: 'GET',
    path: '/churches/:churchId/member-total',
    access: 'overseer',
    input: filtered,
    reply: replies<{ total: number }>(),
  }),
  member: endpoint({
    method: 'GET',
    path: '/churches/:churchId/members/:userId',
    access: 'overseer',
    input: churchScope.extend({ userId: id }),
    reply: replies<MemberDetail>(),
  }),
  courseInsight: endpoint({
    method: 'GET',
    path: '/churches/:churchId/courses/:courseId/insight',
    access: 'overseer',
    input: churchScope.extend({ courseId: id }),
    reply: replies<CourseInsight>(),
  }),
};
