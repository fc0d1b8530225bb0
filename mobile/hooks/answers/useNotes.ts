import { type Answer, answersApi } from '@pathlamp/domain/answers';
import { questionsApi } from '@pathlamp/domain/questions';
import { notesFile } from '@/documents/notes';
import { useMe } from '@/hooks/accounts/useMe';
import { usePages, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import type { DescribeFile } from '@/hooks/exports/useExport';
import { changeCachedWork } from '@/services/questions/cachedWork';

export const useNotes = (query: string) => usePages(answersApi.mine, { query });

export function useDeleteNote({ id, lessonId }: Answer) {
  const { queryClient } = useClient();
  return useWrite(answersApi.remove, {
    refreshes: [answersApi.mine],
    onSuccess: () =>
      changeCachedWork(queryClient, lessonId, (work) => ({
        ...work,
        answers: work.answers.filter((answer) => answer.id !== id),
      })),
  });
}

export const useChangeSharing = () =>
  useWrite(answersApi.save, { refreshes: [answersApi.mine, questionsApi.work] });

/** A PDF of the notes that match a search: those of one course, or of all. */
export function useNotesFile(query: string) {
  const { call } = useClient();
  const { displayName } = useMe().user;
  return (courseId?: string): DescribeFile =>
    async (stationery) => {
      const answers: Answer[] = [];
      let cursor: string | undefined;
      do {
        const page = await call(answersApi.mine, { query, courseId, cursor });
        answers.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return notesFile(answers, displayName, stationery);
    };
}
