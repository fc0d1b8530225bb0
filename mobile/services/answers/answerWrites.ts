import { type Answer, answersApi, type AnswerWrite } from '@pathlamp/domain/answers';
import type { QueryClient } from '@tanstack/react-query';
import { t } from '@/lib/i18n';
import type { Caller } from '../client/caller';
import { refresh } from '../client/queries';
import { changeCachedWork } from '../questions/cachedWork';
import type { WriteKind } from '../sync/writes';

export interface UnsentAnswer {
  lessonTitle: string;
  write: AnswerWrite;
}

export type AnswerState = Pick<Answer, 'text' | 'shared' | 'groupLeaderIds'>;

export const answerSubject = ({ lessonId, questionId }: Pick<Answer, 'lessonId' | 'questionId'>) =>
  `${lessonId}/${questionId ?? 'note'}`;

function withWrite(answer: AnswerState, { write }: UnsentAnswer): AnswerState {
  const { text = answer.text, shared = answer.shared, groupLeaderIds = answer.groupLeaderIds } = write;
  return { text, shared, groupLeaderIds };
}

export function createAnswerWrites(
  { call }: Caller,
  queryClient: QueryClient,
): WriteKind<UnsentAnswer, AnswerState> {
  return {
    name: 'answer',
    subjectOf: ({ write }) => answerSubject(write),
    // What two tabs typed is sent separately, so that the server keeps both.
    merge: (older, newer) =>
      older.write.editId === newer.write.editId
        ? { ...newer, write: { ...older.write, ...newer.write } }
        : undefined,
    async send({ write }) {
      const saved = await call(answersApi.save, write);
      await changeCachedWork(queryClient, write.lessonId, (work) => ({
        ...work,
        answers: [...work.answers.filter(({ questionId }) => questionId !== saved.questionId), saved],
      }));
      await refresh(queryClient, [answersApi.mine], 'none');
    },
    overlay: (answer, unsent) => unsent.reduce(withWrite, answer),
    describeRefused: ({ lessonTitle }) => t('answers.refused', { title: lessonTitle }),
  };
}
