import type { Home } from '../home';
import type { Plan } from '../pace';
import { currentPosition } from '../pace/plan';
import { shiftDay } from '../timeZones/days';

/** A course that was due longer ago than this stops being held over a person. */
const OVERDUE_DAYS = 14;

/** The open courses. One with no due date of its own is due with its pathway, as it is in mail. */
export function withPathwayDates({
  continueLearning,
  pathways,
}: Pick<Home, 'continueLearning' | 'pathways'>) {
  return continueLearning.map((open) => {
    const [soonest = null] = pathways
      .filter(({ steps }) => steps.some(({ courseId }) => courseId === open.courseId))
      .flatMap(({ dueOn }) => dueOn ?? [])
      .sort();
    return { ...open, dueOn: open.dueOn ?? soonest };
  });
}

/**
 * Among courses given last opened first: the one with today's or this week's lesson still to do, or else the one due
 * soonest, or else the first.
 */
export function leadingCourse<Course extends { plan: Plan | null; dueOn: string | null }>(
  courses: Course[],
  today: string,
) {
  const current = courses.filter(({ plan }) => currentPosition(plan, today));
  const [soonest] = courses
    .flatMap(({ dueOn }) => (dueOn && dueOn >= shiftDay(today, -OVERDUE_DAYS) ? dueOn : []))
    .sort();
  return (
    current.find(({ plan }) => plan?.every === 'day') ??
    current[0] ??
    courses.find(({ dueOn }) => dueOn === soonest) ??
    courses[0]
  );
}
