import { type LessonWork, NO_WORK, questionsApi } from '@pathlamp/domain/questions';
import type { QueryClient } from '@tanstack/react-query';
import { keyOf } from '../client/queries';

/** Puts the server's answer to a write into the cached work of its lesson, so that no read need follow it. */
export async function changeCachedWork(
  queryClient: QueryClient,
  lessonId: string,
  change: (work: LessonWork) => LessonWork,
) {
  const queryKey = keyOf(questionsApi.work, { lessonId });
  const before = queryClient.getQueryState(queryKey);
  const wasFresh = before?.data && !before.isInvalidated && before.fetchStatus === 'idle';
  // A read already under way may hold the state from before this write.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (work) => change(work ?? NO_WORK));
  if (!wasFresh) await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}
