import type { InputOf } from '@pathlamp/domain/endpoint';
import { type LessonWork, questionsApi } from '@pathlamp/domain/questions';
import type { QueryClient } from '@tanstack/react-query';
import { t } from '@/lib/i18n';
import { isRefusal, Refused } from '../api/errors';
import type { Caller } from '../client/caller';
import type { WriteQueue } from '../sync/queue';
import { isNamed, isRefused, type WriteKind, type WriteName } from '../sync/writes';
import { changeCachedWork } from './cachedWork';

interface UnsentAttempt {
  lessonTitle: string;
  write: InputOf<typeof questionsApi.attempt>;
}

export async function forgetRefused(queue: WriteQueue, name: WriteName) {
  for (const write of queue.state.getState().writes)
    if (isRefused(write) && isNamed(write, name)) await queue.remove(write.key);
}

/** The queue would sit out the hour between tries, and hold back everything behind it. */
function withoutRetry(error: unknown): never {
  throw isRefusal(error, 'too_many_tries') ? new Refused(409, error.code, error.message) : error;
}

export function createAttemptWrites(
  { call }: Caller,
  queryClient: QueryClient,
  queue: WriteQueue,
): WriteKind<UnsentAttempt, LessonWork & { awaitsMarking?: boolean }> {
  return {
    name: 'attempt',
    subjectOf: ({ write }) => write.lessonId,
    merge: () => undefined,
    async send({ write }, key) {
      const { test } = await call(questionsApi.attempt, write, key).catch(withoutRetry);
      await changeCachedWork(queryClient, write.lessonId, (work) => ({ ...work, test }));
      if (test.passed) await forgetRefused(queue, { kind: 'progress', subject: write.lessonId });
    },
    overlay: (work, unsent) => ({ ...work, awaitsMarking: unsent.length > 0 }),
    describeRefused: ({ lessonTitle }) => t('questions.attemptRefused', { title: lessonTitle }),
    refusalIsFinal: true,
  };
}
