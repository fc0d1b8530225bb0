import { type LessonWork, questionsApi, ticksOf, type WorksheetWrite } from '@pathlamp/domain/questions';
import type { QueryClient } from '@tanstack/react-query';
import { t } from '@/lib/i18n';
import type { Caller } from '../client/caller';
import type { WriteKind } from '../sync/writes';
import { changeCachedWork } from './cachedWork';

interface UnsentWorksheet {
  lessonTitle: string;
  write: WorksheetWrite;
}

/** Leaders are shown how each question was first answered, and the learner how they left it. */
function firstAndLatest(choices: WorksheetWrite['choices']) {
  return choices.filter((choice) => {
    const alike = choices.filter(({ questionId }) => questionId === choice.questionId);
    return choice === alike[0] || choice === alike.at(-1);
  });
}

function withWrite(work: LessonWork, { write }: UnsentWorksheet): LessonWork {
  return { ...work, step: write.step, ticks: { ...work.ticks, ...ticksOf(write.choices) } };
}

export function createWorksheetWrites(
  { call }: Caller,
  queryClient: QueryClient,
  clock: () => Date,
): WriteKind<UnsentWorksheet, LessonWork> {
  return {
    name: 'worksheet',
    subjectOf: ({ write }) => write.lessonId,
    merge: (older, newer) => ({
      ...newer,
      write: { ...newer.write, choices: firstAndLatest([...older.write.choices, ...newer.write.choices]) },
    }),
    async send(unsent) {
      await call(questionsApi.saveWorksheet, { ...unsent.write, sentAt: clock().toISOString() });
      await changeCachedWork(queryClient, unsent.write.lessonId, (work) => withWrite(work, unsent));
    },
    overlay: (work, unsent) => unsent.reduce(withWrite, work),
    describeRefused: ({ lessonTitle }) => t('questions.placeRefused', { title: lessonTitle }),
  };
}
