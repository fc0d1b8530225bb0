import type { LessonWithPassages } from '@pathlamp/domain/lessons';

/** A phone has no Print command of its own. */
export function PrintedLesson(_props: { courseTitle: string; lesson: LessonWithPassages }) {
  return null;
}
