import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useClient } from '@/hooks/client/useServices';
import { openKeyValueStore } from '@/services/device/keyValueStore';
import { branchName } from '@/services/editor/draftWriter';

/** A form's values as the server holds them. */
export interface Saved<Values> {
  values: Values;
  version: number;
}

/** Unsaved work, with the version that it was begun from. */
export interface Draft<Values> {
  base: Saved<Values>;
  values: Values;
  /** Lasts until it is saved or discarded. Drafts from 1.0.0 have none. */
  id?: string;
  /** The fields that have been in a save that wasn't heard to succeed. */
  sent?: string[];
  /** The last save was turned down, so nothing about it is in doubt. */
  refused?: boolean;
  /** The name of a file whose upload began and hasn't ended well. */
  uploading?: string;
  /** Changes each time that it is stored. */
  stamp?: string;
}

/** What a write needs of the draft that it saves. */
export interface DraftSaving {
  id: string | undefined;
  markSaved: () => void;
  markRefused: () => void;
}

/** For `amend`: a change to the version that one's own earlier save made, unless it is already to a later one. */
export function afterEarlier<Input extends { version?: number }>(earlier: { version: number }, input: Input) {
  return { ...input, version: Math.max(earlier.version, input.version ?? 0) };
}

/** Begins the name that stands, in an address or a draft's name, for the id that a lesson doesn't have yet. */
export const NEW_LESSON = 'new';

/** A lesson's name begins with its course's. */
export const draftNames = {
  newCourse: (churchId = 'own') => `new-course/${churchId}`,
  course: (courseId: string) => courseId,
  lesson: (courseId: string, lessonId: string) => `${courseId}/${lessonId}`,
  newPathway: (churchId: string) => `new-pathway/${churchId}`,
  pathway: (pathwayId: string) => `pathway/${pathwayId}`,
  notice: (churchId: string, groupId?: string) => `notice/${churchId}${groupId ? `/${groupId}` : ''}`,
};

export function useDraftStorage<Values>() {
  return openKeyValueStore<Draft<Values>>(useClient().userId, 'drafts');
}

/** The draft as it was when the screen opened. */
export function useStoredDraft<Values>(subject: string) {
  // Read once, since an open form that branches only notes that in the address, for a reload.
  const [{ branch }] = useState(useLocalSearchParams<{ branch?: string }>());
  const name = branchName(subject, branch);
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

/** The unsaved work on this device. */
export function useDrafts(prefix = '') {
  const read = useDraftsUnder(prefix);
  return useQuery({
    queryKey: ['drafts', prefix],
    queryFn: async () => (await read()).map(([name, draft]) => ({ name, draft })),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

/** The lessons of a course that have unsaved work on this device. */
export function useLessonDrafts(courseId: string) {
  const prefix = draftNames.lesson(courseId, '');
  return (useDrafts(prefix).data ?? []).map(({ name, draft }) => ({
    name,
    lessonId: name.slice(prefix.length),
    title: (draft.values as { title: string }).title,
    sent: draft.sent !== undefined && !draft.refused,
  }));
}

/** For a course or lesson that has been deleted. */
export function useForgetDrafts(name: string) {
  const storage = useDraftStorage();
  const read = useDraftsUnder(name);
  return async () => storage.remove((await read()).map(([found]) => found));
}
