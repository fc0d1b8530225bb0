import type { Topic } from '@pathlamp/domain/courses';
import { editorApi } from '@pathlamp/domain/editor';
import { cleanLine } from '@pathlamp/domain/fields';
import { marketplaceApi, MAX_QUERY_LENGTH } from '@pathlamp/domain/marketplace';
import { useMemo } from 'react';
import { usePages, useRead, useWrite } from '@/hooks/client/useRequests';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { Unreachable } from '@/services/api/errors';
import { useConnection } from '@/stores/connection';
import { useKeepMostTaken, useSavedCourses, withoutRepeats } from './useSavedCourses';

/** The courses for what is being typed: the server's or, offline, those on this device. */
export function useMarketplace(typed: string, topic: Topic | undefined, language: string | undefined) {
  const query = useDebounced(Array.from(cleanLine(typed)).slice(0, MAX_QUERY_LENGTH).join(''));
  const pages = usePages(marketplaceApi.search, { query, topic, language });
  const online = useConnection((connection) => connection.online);
  const offline = !online || (!pages.data && pages.error instanceof Unreachable && !pages.error.timedOut);

  // A course moves down the list, and so onto a second page, when it loses learners meanwhile.
  const listed = useMemo(() => pages.data && withoutRepeats(pages.data), [pages.data]);
  useKeepMostTaken(query || topic || language || pages.isPlaceholderData ? undefined : listed);
  const saved = useSavedCourses(offline, query, topic, language);
  return { query, topic, language, offline, pages, courses: offline ? saved : { ...pages, data: listed } };
}

export type MarketplaceSearch = ReturnType<typeof useMarketplace>;

/** The copy of a course that a church has made before. Nothing is read without a church. */
export function useEarlierCopy(copyOf: string, churchId: string | undefined) {
  const copies = useRead(editorApi.courses, { churchId, copyOf }, { enabled: Boolean(churchId) });
  return copies.data?.items.find(({ archived }) => !archived);
}

export function useCopyCourse() {
  return useWrite(marketplaceApi.copy, { refreshes: [editorApi.courses], refetchType: 'none' });
}
