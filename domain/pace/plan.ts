import type { CourseLesson } from '../courses';
import type { Pace, Plan } from '../pace';
import { daysBetween } from '../timeZones/days';

const DAYS_APART: Record<Pace, number> = { day: 1, week: 7 };

/** How many days or weeks a lesson's turn lies behind today: 0 while it lasts, and less before it comes. */
export const turnsSince = (every: Pace, plannedOn: string, today: string) =>
  Math.floor(daysBetween(plannedOn, today) / DAYS_APART[every]);

/** The position of today's or this week's lesson, unless it is done or there is none. */
export function currentPosition(plan: Plan | null, today: string) {
  if (!plan) return undefined;
  for (const { position, plannedOn, count } of plan.left) {
    const turns = turnsSince(plan.every, plannedOn, today);
    if (turns >= 0 && turns < count) return position + turns;
  }
  return undefined;
}

/** Where the first incomplete lesson stands against today. */
export function standingOn({ every, left: [next] }: Plan, today: string) {
  if (!next) return 'finished';
  const turns = turnsSince(every, next.plannedOn, today);
  if (turns === 0) return 'current';
  return turns < 0 ? 'ahead' : 'behind';
}

/** A plan with the completions that a device has yet to send. Completing a lesson moves no other. */
export function planAmong(plan: Plan | null, lessons: CourseLesson[]): Plan | null {
  const left = lessons.flatMap(({ position, plannedOn, completed }) =>
    plannedOn && !completed ? [{ position, plannedOn, count: 1 }] : [],
  );
  return plan && { ...plan, left };
}
