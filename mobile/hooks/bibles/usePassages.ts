import { biblesApi } from '@pathlamp/domain/bibles';
import { NO_SCRIPTURE } from '@pathlamp/domain/bibles/passage';
import { coursesApi } from '@pathlamp/domain/courses';
import type { InputOf } from '@pathlamp/domain/endpoint';
import { usePages, useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { keyOf } from '@/services/client/queries';

/** Passages that didn't come with a lesson. Without any `osis` it reads nothing. */
export function usePassages(osis: string[], bibleId: string) {
  const enabled = osis.length > 0;
  const query = usePages(biblesApi.passages, { ref: osis.join(';'), bibleId }, { enabled });
  return { ...query, data: enabled && !query.isPlaceholderData ? query.data : undefined };
}

/** The passages of a lesson that isn't saved yet. Until they come, its references are plain. */
export function usePreviewScripture(lesson: InputOf<typeof biblesApi.preview>) {
  return useRead(biblesApi.preview, lesson).data ?? NO_SCRIPTURE;
}

export function useChooseBible() {
  const { queryClient } = useClient();
  return useWrite(biblesApi.choose, {
    // A course names its lessons' Bible, and the device's copies of them follow.
    refreshes: [biblesApi.list, biblesApi.preview, coursesApi.get],
    onSuccess: (_reply, { bibleId }) =>
      queryClient.setQueryData(keyOf(biblesApi.list, {}), (list) => list && { ...list, chosenId: bibleId }),
  });
}
