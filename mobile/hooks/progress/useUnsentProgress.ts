import { useClient } from '../client/useServices';
import { usePendingWrites } from '../sync/useQueuedWrites';

export function useUnsentProgress() {
  const waiting = usePendingWrites(useClient().writeKinds.progress);
  const completions = waiting.filter(({ write }) => write.completed);
  return { waiting, waitingLessons: new Set(completions.map(({ write }) => write.lessonId)).size };
}
