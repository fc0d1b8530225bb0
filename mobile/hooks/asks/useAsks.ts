import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useClient } from '@/hooks/client/useServices';
import { useLessonWork, useLessonWrites } from '@/hooks/questions/useLessonWork';
import { useEnqueue } from '@/hooks/sync/useEnqueue';
import { useRefusedWrites } from '@/hooks/sync/useQueuedWrites';
import type { UnsentAsk } from '@/services/asks/askWrites';
import { isNamed } from '@/services/sync/writes';

/** What the learner has asked in a lesson, oldest first, with whatever is still unsent. */
export function useOwnAsks(lessonId: string, enabled = true) {
  const { ask } = useClient().writeKinds;
  return ask.overlay(useLessonWork(lessonId, enabled).data?.asks ?? [], useLessonWrites(ask, lessonId));
}

export function useAskLeaders({ id: lessonId, title: lessonTitle }: { id: string; title: string }) {
  const enqueue = useEnqueue(useClient().writeKinds.ask);
  // One id until the question is queued, so that a double tap asks once.
  const [askId, setAskId] = useState(randomUUID);
  return async (text: string, groupLeaderIds: string[]) => {
    const queued = await enqueue({ lessonTitle, write: { askId, lessonId, text, groupLeaderIds } });
    if (queued) setAskId(randomUUID());
    return queued;
  };
}

export function useRefusedAsks(lessonId: string) {
  const name = { kind: useClient().writeKinds.ask.name, subject: lessonId };
  return useRefusedWrites()
    .filter((write) => isNamed(write, name))
    .map(({ key, payload, refusal = '' }) => ({ key, refusal, text: (payload as UnsentAsk).write.text }));
}
