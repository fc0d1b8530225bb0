import { type Course, coursesApi, type Topic } from '@pathlamp/domain/courses';
import type { Page } from '@pathlamp/domain/endpoint';
import { type Home, homeApi } from '@pathlamp/domain/home';
import { marketplaceApi } from '@pathlamp/domain/marketplace';
import { publisherOf } from '@pathlamp/domain/moderation';
import { type InfiniteData, type QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { readOptions } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useBlockedAuthors } from '@/hooks/moderation/useModeration';
import { fold } from '@/lib/fold';
import { useLanguage, useT } from '@/lib/i18n';
import { Unreachable } from '@/services/api/errors';

const KEPT_COURSES = 48;

const MATCHING = {
  ignoreDiacritics: true,
  useTokenSearch: true,
  tokenize: /[^\s,.:;!?"“”]+/g,
  threshold: 0.3,
};

/** Each course stays in its first place, with its last details. */
export function withoutRepeats(courses: Course[]) {
  return [...new Map(courses.map((course) => [course.id, course])).values()];
}

function coursesIn(path: unknown, data: unknown): Course[] {
  if (!data) return [];
  if (path === coursesApi.get.path) return [data as Course];
  if (path === homeApi.get.path) {
    const { continueLearning, assigned } = data as Home;
    return [...continueLearning.map(({ course }) => course), ...assigned];
  }
  if (path !== marketplaceApi.search.path) return [];
  const list = data as Page<Course> | InfiniteData<Page<Course>>;
  return 'pages' in list ? list.pages.flatMap(({ items }) => items) : list.items;
}

/** Every public course that this device knows of, as it last saw it, with the most taken first. */
function knownCourses(queryClient: QueryClient) {
  const oldestFirst = queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ queryKey, state }) => coursesIn(queryKey[0], state.data));
  return withoutRepeats(oldestFirst)
    .filter(({ visibility }) => visibility === 'public')
    .sort((a, b) => b.learnerCount - a.learnerCount || (a.id < b.id ? 1 : -1));
}

/** Stores the top of the marketplace on the device. */
export function useKeepMostTaken(courses: Course[] | undefined) {
  const client = useClient();
  useEffect(() => {
    if (!courses) return;
    void client.queryClient.prefetchQuery({
      ...readOptions(client, marketplaceApi.search, {}, { keep: { essential: () => false }, staleTime: 0 }),
      queryFn: () => ({ items: courses.slice(0, KEPT_COURSES), nextCursor: null }),
    });
  }, [client, courses]);
}

function withoutSmallWords(query: string, smallWords: string) {
  const small = smallWords.split(' ');
  return (
    query
      .split(' ')
      .filter((word) => !small.includes(fold(word)))
      .join(' ') || query
  );
}

/** Searches the courses on this device while the server is out of reach. */
export function useSavedCourses(
  offline: boolean,
  query: string,
  topic: Topic | undefined,
  language: string | undefined,
) {
  const t = useT();
  const own = useLanguage();
  const { queryClient } = useClient();
  const blockedAuthors = useBlockedAuthors().data?.items;
  // Loaded ahead of need, since a browser can't fetch it once it is offline.
  const library = useQuery({
    queryKey: ['fuse.js'],
    queryFn: () => import('fuse.js').catch(() => Promise.reject(new Unreachable())),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const Fuse = library.data?.default;

  const data = useMemo(() => {
    if (!offline) return undefined;
    const courses = knownCourses(queryClient)
      .filter((course) => !topic || course.topic === topic)
      .filter((course) => !language || course.language === language)
      .filter((course) => !blockedAuthors?.some(({ publisherId }) => publisherId === publisherOf(course)));
    const ownFirst = (found: Course[]) => found.sort((a, b) => +(b.language === own) - +(a.language === own));
    if (!query) return ownFirst(courses);
    if (!Fuse) return undefined;

    const topicName = { name: 'topic', getFn: (course: Course) => t(`courses.topics.${course.topic}`) };
    const keys = [{ name: 'title', weight: 3 }, 'description', 'churchName', topicName];
    const words = withoutSmallWords(query, t('marketplace.smallWords'));
    const find = (tokenMatch: 'all' | 'any') =>
      new Fuse(courses, { ...MATCHING, keys, tokenMatch }).search(words).map(({ item }) => item);
    const withEveryWord = find('all');
    return ownFirst(withEveryWord.length > 0 ? withEveryWord : find('any'));
  }, [offline, queryClient, topic, language, own, blockedAuthors, query, Fuse, t]);

  return { ...library, data };
}
