import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isWaiting } from '@/stores/progressQueue';
import { useAccount } from './services';

/** Progress that the server doesn't have: `waiting` to be sent, or `refused` by it. */
export function useUnsentProgress() {
  const entries = useStore(useAccount().queue.state, (state) => state.entries);
  return useMemo(() => {
    const waiting = entries.filter(isWaiting);
    const completions = waiting.filter(({ write }) => write.completed);
    const waitingLessons = new Set(completions.map(({ write }) => write.lessonId)).size;
    return { waiting, waitingLessons, refused: entries.filter((entry) => !isWaiting(entry)) };
  }, [entries]);
}
