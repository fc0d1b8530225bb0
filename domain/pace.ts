import { message } from '@pathlamp/locales/message';
import { endpoint, replies } from './endpoint';
import { id } from './fields';
import * as z from './zod';

export const PACES = ['day', 'week'] as const;
export type Pace = (typeof PACES)[number];

/** Lessons in a row, each a day or a week after the one before. */
interface Stretch {
  position: number;
  plannedOn: string;
  count: number;
}

/** How one person is meant to go through a course. It guides, and never locks. */
export interface Plan {
  every: Pace;
  startsOn: string;
  /** It runs from their own start, so they may move it. */
  own: boolean;
  /** The group whose date it follows. */
  groupName: string | null;
  /** The lessons that they have yet to complete, in order. */
  left: Stretch[];
}

export interface PaceChoice {
  every: Pace | null;
  /** Null for each person's own start. */
  startsOn: string | null;
}

export interface CoursePace extends PaceChoice {
  /** The groups that have a start of their own, among those that the caller oversees. */
  groups: { groupId: string; name: string; every: Pace; startsOn: string }[];
}

/** The course's own choice or, with `groupId`, that group's. */
export function paceChoiceOf(pace: CoursePace, groupId?: string | null): PaceChoice {
  const chosen = groupId ? pace.groups.find((start) => start.groupId === groupId) : pace;
  return { every: chosen?.every ?? null, startsOn: chosen?.startsOn ?? null };
}

const START_HINT = message('pace.errors.startsOn');
const oneCourse = z.object({ courseId: id });

const choice = z.object({
  every: z.enum(PACES, message('pace.errors.every')).nullable(),
  startsOn: z.iso.date(START_HINT).startsWith('20', START_HINT).nullish(),
});

export const paceApi = {
  get: endpoint({
    method: 'GET',
    path: '/courses/:courseId/pace',
    access: 'courseOverseer',
    input: oneCourse,
    reply: replies<CoursePace>(),
  }),
  /** With `groupId` it sets that group's own start, or without `every` or `startsOn` takes that away. */
  save: endpoint({
    method: 'PUT',
    path: '/courses/:courseId/pace',
    access: 'courseOverseer',
    input: oneCourse.extend({ ...choice.shape, groupId: id.nullish(), replaces: choice.optional() }),
    reply: replies<CoursePace>(),
    repeatable: true,
  }),
  /** Moves the caller's own plan on, so that their first incomplete lesson falls today. */
  moveToToday: endpoint({
    method: 'POST',
    path: '/courses/:courseId/pace/today',
    access: 'courseLearner',
    input: oneCourse,
    reply: replies(),
    repeatable: true,
  }),
};
