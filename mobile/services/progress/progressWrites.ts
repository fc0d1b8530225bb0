import type { CourseDetail } from '@pathlamp/domain/courses';
import { enrollmentsApi } from '@pathlamp/domain/enrollments';
import { progressApi, type ProgressWrite } from '@pathlamp/domain/progress';
import { withWrites } from '@pathlamp/domain/progress/completion';
import { joinSpans, MAX_SPANS, type Span } from '@pathlamp/domain/progress/playback';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { t } from '@/lib/i18n';
import { isRefusal } from '../api/errors';
import type { Caller } from '../client/caller';
import type { WriteKind } from '../sync/writes';
import { PLACE_PARTS } from './lessonTracker';
import { applySavedProgress } from './savedProgress';

export interface UnsentProgress {
  courseId: string;
  /** The course's length, as far as the learner knew. */
  lessonCount: number;
  lessonTitle: string;
  write: ProgressWrite;
}

function longestSpans(spans: Span[]) {
  const byLength = joinSpans(spans).sort((a, b) => b[1] - b[0] - (a[1] - a[0]));
  return joinSpans(byLength.slice(0, MAX_SPANS));
}

/**
 * The newest place, with all that the write it replaces had earned. A completion is never
 * replaced, nor is a part of the place that hasn't moved again, which must keep its own time.
 */
function merge({ write: older }: UnsentProgress, { write: newer, ...about }: UnsentProgress) {
  const movedAgain = PLACE_PARTS.every((part) => older[part] === undefined || newer[part] !== undefined);
  if (older.completed || !movedAgain || older.mediaKey !== newer.mediaKey) return undefined;
  const played = longestSpans([...(older.played ?? []), ...(newer.played ?? [])]);
  return { ...about, write: { ...older, ...newer, played, unlocked: older.unlocked || newer.unlocked } };
}

export function createProgressWrites({ call }: Caller, queryClient: QueryClient, clock: () => Date) {
  /** The courses that were finished as this device knew them, and had grown meanwhile. */
  const lengthened = createStore<string[]>(() => []);
  const kind: WriteKind<UnsentProgress, CourseDetail> = {
    name: 'progress',
    subjectOf: ({ write }) => write.lessonId,
    merge,
    async send({ courseId, lessonCount, write }, key) {
      const played = write.played && longestSpans(write.played);
      const save = () => call(progressApi.save, { ...write, played, sentAt: clock().toISOString() }, key);
      const saved = await save().catch((error: unknown) => {
        // A leader has taken back the marking that enrolled them, but what they did meanwhile is their own.
        if (!isRefusal(error, 'forbidden')) throw error;
        return call(enrollmentsApi.enroll, { courseId }).then(save);
      });
      const { status, completedLessons } = saved.enrollment;
      if (status === 'active' && completedLessons >= lessonCount)
        lengthened.setState((ids) => [...ids, courseId], true);
      await applySavedProgress(queryClient, courseId, write, saved);
    },
    overlay: (course, unsent) =>
      withWrites(
        course,
        unsent.flatMap(({ courseId, write }) => (courseId === course.id ? write : [])),
      ),
    describeRefused: ({ lessonTitle }) => t('offline.refused', { title: lessonTitle }),
  };
  return { ...kind, lengthened };
}
