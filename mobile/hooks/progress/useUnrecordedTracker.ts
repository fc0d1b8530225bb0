import { NO_PROGRESS } from '@pathlamp/domain/progress';
import { useState } from 'react';
import { createLessonTracker } from '@/services/progress/lessonTracker';

/** For a preview or a handout, where nothing is saved and nothing unlocks. */
export function useUnrecordedTracker(durationSec: number | null) {
  return useState(() =>
    createLessonTracker({ progress: NO_PROGRESS, durationSec, save: () => Promise.resolve(true) }),
  )[0];
}
