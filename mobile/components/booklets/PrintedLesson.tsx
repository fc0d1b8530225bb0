import type { Lesson } from '@pathlamp/domain/lessons';

/** A phone has no Print command of its own. */
export function PrintedLesson(_props: { courseTitle: string; lesson: Lesson }) {
  return null;
}
