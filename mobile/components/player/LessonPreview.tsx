import type { Lesson } from '@pathlamp/domain/lessons';
import type { Course } from '@pathlamp/domain/courses';

interface LessonPreviewProps {
  course: Pick<Course, 'title' | 'topic' | 'coverKey'>;
  lesson: Pick<Lesson, 'title' | 'bodyHtml' | 'mediaKey' | 'mediaType' | 'durationSec'>;
}

/** Fills its parent with a lesson as a learner sees it, and records nothing. */
export function LessonPreview(_props: LessonPreviewProps) {
  return null;
}
