import { usersApi } from '@pathlamp/domain/accounts/user';
import { certificatesApi } from '@pathlamp/domain/certificates';
import { type CourseDetail, coursesApi } from '@pathlamp/domain/courses';
import { type Home, homeApi } from '@pathlamp/domain/home';
import { homesOf } from '@pathlamp/domain/home/homes';
import { type Query, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { KEEP_ALWAYS, readOptions } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { courseOptions } from '@/hooks/courses/useCourses';
import { homeOptions } from '@/hooks/home/useHome';
import type { UserClient } from '@/services/client';
import { keyOf } from '@/services/client/queries';
import { keepPdfReader } from '@/services/code/loadCode';
import { needsPdfReader } from '@/services/offline/downloads';
import { useMe } from '../accounts/useMe';
import { myLeadersOptions } from '../asks/useMyLeaders';
import { useDownloadHold } from './useDownloads';

const RECHECK_DOWNLOADS_MS = 10 * 60_000;
const RECHECK_HOMES_MS = 60_000;
const READER_RETRY_MS = 5000;

/** Fetches what Home shows to be newer on the server than on the device. */
function catchUp(client: UserClient, { continueLearning, certificateCount }: Home) {
  const { queryClient } = client;
  for (const { course, lastActivityAt, completedLessons } of continueLearning) {
    const options = courseOptions(client, course.id);
    const copy = queryClient.getQueryData(options.queryKey);
    const current =
      copy?.updatedAt === course.updatedAt &&
      copy.enrollment?.lastActivityAt === lastActivityAt &&
      copy.enrollment.completedLessons === completedLessons;
    if (current) keepLessons(client, copy);
    else void queryClient.prefetchQuery({ ...options, staleTime: 0 });
  }
  // An open course that Home no longer lists was finished elsewhere, or has closed to this person.
  for (const [, copy] of queryClient.getQueriesData<CourseDetail>({ queryKey: [coursesApi.get.path] })) {
    if (
      copy?.enrollment?.status === 'active' &&
      !continueLearning.some(({ courseId }) => courseId === copy.id)
    )
      void queryClient.prefetchQuery(courseOptions(client, copy.id));
  }
  // A finished course that is downloaded may have gained a lesson.
  for (const { id } of client.library.downloads.state.getState().wanted) {
    if (!continueLearning.some(({ courseId }) => courseId === id))
      void queryClient.prefetchQuery({ ...courseOptions(client, id), staleTime: RECHECK_DOWNLOADS_MS });
  }
  const certificates = readOptions(client, certificatesApi.list, {}, { keep: KEEP_ALWAYS, staleTime: 0 });
  const held = queryClient.getQueryData(certificates.queryKey)?.items ?? [];
  if (certificateCount !== held.length) void queryClient.prefetchQuery(certificates);
  // One has become void, and its course may not even be theirs any more.
  for (const { courseId } of certificateCount < held.length ? held : []) {
    const options = courseOptions(client, courseId);
    if (queryClient.getQueryData(options.queryKey))
      void queryClient.prefetchQuery({ ...options, staleTime: 0 });
  }
}

function keepHomes(client: UserClient) {
  const me = client.queryClient.getQueryData(keyOf(usersApi.me, {}));
  for (const { churchId } of me ? homesOf(me) : [])
    void client.queryClient.prefetchQuery({ ...homeOptions(client, churchId), staleTime: RECHECK_HOMES_MS });
}

/** A failure needs no word: the next reply about Home or the course tries again. */
function keepLessons(client: UserClient, course: CourseDetail) {
  if (!course.enrollment) return;
  const { library, queryClient } = client;
  const leaders = course.enrollment.churchId && myLeadersOptions(client, course.enrollment.churchId);
  if (leaders) void queryClient.prefetchQuery({ ...leaders, staleTime: Infinity });
  const aheadFirst = [...course.lessons].sort((a, b) => Number(a.completed) - Number(b.completed));
  void Promise.allSettled([library.texts.keep(aheadFirst), library.downloads.follow(course)]);
}

/** Keeps all that the learner is taking ready for use offline, without being asked. */
export function useOfflineCopies(loadPdfReader: () => Promise<unknown>) {
  const client = useClient();
  const { downloads } = client.library;
  const hold = useDownloadHold();
  const churchIds = useMe()
    .memberships.map(({ churchId }) => churchId)
    .join();

  useEffect(() => downloads.allow(!hold), [downloads, hold]);
  useQuery({
    queryKey: ['kept-pdf-reader'],
    async queryFn() {
      await keepPdfReader(loadPdfReader);
      downloads.state.setState({ hasPdfReader: true });
      return true;
    },
    enabled: useStore(downloads.state, ({ wanted }) => wanted.some(needsPdfReader)),
    staleTime: 'static',
    retry: true,
    retryDelay: READER_RETRY_MS,
  });
  useEffect(
    () =>
      client.queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const { queryKey, state } = event.query as Query;
        if (queryKey[0] === homeApi.get.path) catchUp(client, state.data as Home);
        if (queryKey[0] === homeApi.get.path && !event.action.manual) keepHomes(client);
        if (queryKey[0] === coursesApi.get.path) keepLessons(client, state.data as CourseDetail);
      }),
    [client],
  );
  // Home may have answered before this began to listen.
  useEffect(() => {
    const answered = client.queryClient.getQueryCache().findAll({ queryKey: [homeApi.get.path] });
    for (const { state } of answered)
      if (state.data && !state.isInvalidated) catchUp(client, state.data as Home);
  }, [client]);

  // Someone may go offline before they have seen Home, or switch church afterwards.
  useEffect(() => keepHomes(client), [client, churchIds]);
}
