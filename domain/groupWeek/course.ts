import type { Pace } from '../pace';
import { turnsSince } from '../pace/plan';

/** What a group has had to do with one of its church's published courses. */
export interface GroupCourse {
  courseId: string;
  title: string;
  lessonCount: number;
  pathwayId: string | null;
  /** Whether it is assigned to this group by name. */
  forGroup: boolean;
  /** The furthest lesson that it has met on, and when it first did. Catching up changes neither. */
  met: { position: number; on: string; at: string } | null;
  /** The group's own start or, with no `chosen`, the church's. */
  plan: { every: Pace; startsOn: string; gaps: number[]; chosen: { on: string; at: string } | null } | null;
}

export interface LessonPlace {
  courseId: string;
  position: number;
}

function plannedPosition({ plan }: GroupCourse, day: string) {
  if (!plan) return undefined;
  const slot = Math.max(0, turnsSince(plan.every, plan.startsOn, day));
  return slot + 1 - plan.gaps.filter((gap) => gap < slot).length;
}

function placeIn({ courseId, lessonCount }: GroupCourse, position: number | undefined) {
  return position && position <= lessonCount ? { courseId, position } : undefined;
}

const nextIn = (course: GroupCourse, day: string) =>
  placeIn(course, course.met ? course.met.position + 1 : (plannedPosition(course, day) ?? 1));

/** When the group last took a course up or got further in it, as text that sorts. Empty if it never has. */
function lastMove({ met, plan }: GroupCourse, day: string) {
  const moves = met ? [met.on + met.at] : [''];
  if (plan?.chosen && plan.startsOn <= day)
    moves.push(plan.startsOn + plan.chosen.at, plan.chosen.on + plan.chosen.at);
  else if (plan && plan.startsOn <= day) moves.push(plan.startsOn);
  return moves.reduce((latest, move) => (move > latest ? move : latest));
}

const sortedBy = (courses: GroupCourse[], key: (course: GroupCourse) => string | undefined) =>
  courses.filter(key).sort((a, b) => ((key(a) ?? '') < (key(b) ?? '') ? -1 : 1));

/**
 * Where a group stands on a day, given its courses in the order of their pathways. `next` is what a meeting is
 * offered, and follows the group's meetings. `thisWeek` follows a plan while one runs, as its members' Home does.
 */
export function groupPlace(
  courses: GroupCourse[],
  day: string,
): { next?: LessonPlace; thisWeek?: LessonPlace } {
  const begun = sortedBy(courses, (course) => lastMove(course, day)).reverse();
  const [current] = begun;
  const coming = sortedBy(courses, ({ plan }) => (plan && plan.startsOn > day ? plan.startsOn : undefined));
  const onItsPathway = courses.filter(({ pathwayId }) => pathwayId && pathwayId === current?.pathwayId);
  const others = courses.filter((course) => !onItsPathway.includes(course));
  const firstOpen = (...candidates: GroupCourse[]) =>
    candidates.map((course) => nextIn(course, day)).find(Boolean);

  const meant = firstOpen(
    ...begun.slice(0, 1),
    ...coming,
    ...onItsPathway.slice(onItsPathway.findIndex((course) => course === current) + 1),
    ...begun,
    ...others.filter(({ forGroup }) => forGroup),
  );
  // Any other course is only a guess, which members aren't told is theirs.
  const next = meant ?? firstOpen(...others);
  if (!current) return { next, thisWeek: meant };

  const planned = nextIn(current, day) && placeIn(current, plannedPosition(current, day));
  const metToday = current.met?.on === day ? placeIn(current, current.met.position) : undefined;
  return { next, thisWeek: planned ?? metToday ?? meant };
}
