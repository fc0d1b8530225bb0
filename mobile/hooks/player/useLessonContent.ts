import type { Lesson } from '@pathlamp/domain/lessons';
import { isChoice } from '@pathlamp/domain/questions/question';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from '@/hooks/client/useServices';
import type { StoredFile } from '@/services/device/deviceFiles';
import type { LessonVersion } from '@/services/offline/lessonTexts';

/** Loaded once for each visit: what is open must not change under the learner. */
export const FOR_THE_VISIT = { staleTime: 'static', gcTime: 0 } as const;

const hasItsKey = ({ questions }: Lesson) =>
  questions.filter(isChoice).every(({ options }) => options.some(({ right }) => right));

/** A copy from before its test was `passed` lacks the passages that the explanations cite, and is fetched again. */
export function useLessonText({ id, version, stamp, bibleId }: LessonVersion, passed = false) {
  const { texts } = useClient().library;
  return useQuery({
    queryKey: ['lesson-text', id, version, stamp, bibleId, passed],
    queryFn: () => texts.read({ id, version, stamp, bibleId }, (copy) => !passed || hasItsKey(copy)),
    placeholderData: (olderVersion) => olderVersion,
    ...FOR_THE_VISIT,
  });
}

/** The address of a file's copy on the device, or null when it has to be streamed. */
export function useHeldFile({ name }: StoredFile) {
  const { media, files } = useClient().library;
  return useQuery({
    queryKey: ['held-file', name],
    queryFn: () => (media.has(name) ? files.addressOf(name) : null),
    ...FOR_THE_VISIT,
  });
}

/** Fetches a file if need be, keeps it if it can, and gives its address on the device. */
export function useKeptFile(file: StoredFile) {
  const { media } = useClient().library;
  const [arrived, setArrived] = useState(0);
  const query = useQuery({
    queryKey: ['kept-file', file.name],
    queryFn: () => media.open(file, { onProgress: setArrived }),
    ...FOR_THE_VISIT,
  });
  return { ...query, percent: (arrived / file.bytes) * 100 };
}
