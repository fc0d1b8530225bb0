import type { CourseDetail, CourseLesson } from '@pathlamp/domain/courses';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useClient } from '@/hooks/client/useServices';
import { t } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import type { UserClient } from '@/services/client';
import {
  createLessonTracker,
  type Hint,
  type KnownProgress,
  type LessonTracker,
  SAVE_EVERY_MS,
  type TrackedProgress,
} from '@/services/progress/lessonTracker';

export interface Visit {
  course: CourseDetail;
  lesson: CourseLesson;
  preview: boolean;
}

async function queueProgress(
  { queue, writeKinds, sync, clock }: UserClient,
  { course, lesson }: Visit,
  progress: TrackedProgress,
) {
  const now = clock();
  const write = {
    ...progress,
    lessonId: lesson.id,
    mediaKey: lesson.mediaKey ?? undefined,
    occurredAt: now.toISOString(),
    completedAt: progress.completed ? now.toISOString() : undefined,
    utcOffsetMin: -now.getTimezoneOffset(),
  };
  try {
    await queue.add(writeKinds.progress, {
      courseId: course.id,
      lessonCount: course.lessons.length,
      lessonTitle: lesson.title,
      write,
    });
  } catch {
    toast(t('player.notStored'), 'error');
    return false;
  }
  void sync.run();
  return true;
}

/** Tracks a visit, and saves it every 10 s, on leaving and on going to the background. A preview saves nothing. */
export function useLessonTracker(visit: Visit & { lesson: KnownProgress }) {
  const { lesson, preview } = visit;
  const client = useClient();
  const [tracker] = useState(() =>
    createLessonTracker({
      progress: lesson,
      durationSec: lesson.durationSec,
      save: async (progress) => preview || queueProgress(client, visit, progress),
    }),
  );

  useEffect(() => tracker.adopt(lesson), [tracker, lesson]);

  useEffect(() => {
    const timer = setInterval(tracker.flush, SAVE_EVERY_MS);
    const appState = AppState.addEventListener('change', tracker.flush);
    return () => {
      clearInterval(timer);
      appState.remove();
      tracker.flush();
    };
  }, [tracker]);

  return tracker;
}

/** Tells a view to go to the tracker's place, when a newer one has come from another device. */
export function useRelocations(tracker: LessonTracker, relocate: () => void) {
  const onRelocated = useEffectEvent(relocate);
  useEffect(
    () =>
      tracker.state.subscribe((state, before) => {
        if (state.relocations !== before.relocations) onRelocated();
      }),
    [tracker],
  );
}

export function useHint({ state }: LessonTracker, hint: Hint | undefined) {
  useEffect(() => {
    if (!hint) return;
    state.setState({ hint });
    return () => state.setState({ hint: undefined });
  }, [state, hint]);
}
