import { type LessonWork, questionsApi } from '@pathlamp/domain/questions';
import { useRead } from '@/hooks/client/useRequests';
import { usePendingWrites } from '@/hooks/sync/useQueuedWrites';
import type { WriteKind } from '@/services/sync/writes';

const KEEP_BEGUN = {
  essential: ({ step, answers, asks }: LessonWork) => step !== null || answers.length + asks.length > 0,
};

/** The server's last word on what the learner has done in a lesson. */
export function useLessonWork(lessonId: string, enabled = true) {
  return useRead(questionsApi.work, { lessonId }, { keep: KEEP_BEGUN, enabled });
}

export function useLessonWrites<Payload extends { write: { lessonId: string } }>(
  kind: WriteKind<Payload>,
  lessonId: string,
) {
  return usePendingWrites(kind).filter(({ write }) => write.lessonId === lessonId);
}
