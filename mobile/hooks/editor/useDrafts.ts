import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useClient } from '@/hooks/client/useServices';
import { openKeyValueStore } from '@/services/device/keyValueStore';

/** A form's values as the server holds them. */
export interface Saved<Values> {
  values: Values;
  version: number;
}

/** Unsaved work, with the version that it was begun from. */
export interface Draft<Values> {
  base: Saved<Values>;
  values: Values;
}

/** Stands in an address or a draft's name for the id that a lesson doesn't have yet. */
export const NEW_LESSON = 'new';

/** A lesson's name begins with its course's. */
export const draftNames = {
  newCourse: (churchId = 'own') => `new-course/${churchId}`,
  course: (courseId: string) => courseId,
  lesson: (courseId: string, lessonId: string) => `${courseId}/${lessonId}`,
  newPathway: (churchId: string) => `new-pathway/${churchId}`,
  pathway: (pathwayId: string) => `pathway/${pathwayId}`,
  notice: (churchId: string) => `notice/${churchId}`,
};

export function useDraftStorage<Values>() {
  return openKeyValueStore<Draft<Values>>(useClient().userId, 'drafts');
}

/** The draft as it was when the screen opened. */
export function useStoredDraft<Values>(name: string) {
  const storage = useDraftStorage<Values>();
  return useQuery({
    queryKey: ['draft', name],
    queryFn: async () => ({ name, draft: await storage.read(name) }),
    staleTime: 'static',
    gcTime: 0,
  });
}

export type StoredDraft<Values> = { name: string; draft: Draft<Values> | undefined };

function useDraftsUnder(prefix: string) {
  const storage = useDraftStorage();
  return async () => (await storage.readAll()).filter(([name]) => name.startsWith(prefix));
}

/** The lessons of a course that have unsaved work on this device. */
export function useLessonDrafts(courseId: string) {
  const prefix = draftNames.lesson(courseId, '');
  const read = useDraftsUnder(prefix);
  const { data } = useQuery({
    queryKey: ['drafts', prefix],
    queryFn: async () =>
      (await read()).map(([name, { values }]) => ({
        lessonId: name.slice(prefix.length),
        title: (values as { title: string }).title,
      })),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
  return data ?? [];
}

/** For a course or lesson that has been deleted. */
export function useForgetDrafts(name: string) {
  const storage = useDraftStorage();
  const read = useDraftsUnder(name);
  return async () => storage.remove((await read()).map(([found]) => found));
}
