import { certificatesApi } from '@pathlamp/domain/certificates';
import { type CourseDetail, coursesApi } from '@pathlamp/domain/courses';
import { type Home, homeApi } from '@pathlamp/domain/home';
import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { KEEP_ALWAYS, readOptions } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { courseOptions } from '@/hooks/courses/useCourses';
import { homeOptions } from '@/hooks/home/useHome';
import type { UserClient } from '@/services/client';
import type { DownloadsState } from '@/services/offline/downloads';
import { myLeadersOptions } from '../asks/useMyLeaders';
import { useDownloadHold } from './useDownloads';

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
  const certificates = readOptions(client, certificatesApi.list, {}, { keep: KEEP_ALWAYS, staleTime: 0 });
  const held = queryClient.getQueryData(certificates.queryKey)?.items.length ?? 0;
  if (certificateCount > held) void queryClient.prefetchQuery(certificates);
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

/** A browser fetches the PDF reader only when it is needed, and a downloaded PDF will need it offline. */
function needsPdfReader({ wanted }: DownloadsState, before: DownloadsState) {
  return (
    wanted !== before.wanted && wanted.some(({ files }) => files.some(({ name }) => name.endsWith('.pdf')))
  );
}

/** Keeps all that the learner is taking ready for use offline, without being asked. */
export function useOfflineCopies(loadPdfReader: () => Promise<unknown>) {
  const client = useClient();
  const { downloads } = client.library;
  const hold = useDownloadHold();
  const churchId = useSelectedChurch()?.churchId;

  useEffect(() => downloads.allow(!hold), [downloads, hold]);
  useEffect(
    () =>
      downloads.state.subscribe((state, before) => {
        if (needsPdfReader(state, before)) loadPdfReader().catch(() => undefined);
      }),
    [downloads, loadPdfReader],
  );
  useEffect(
    () =>
      client.queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const { queryKey, state } = event.query as Query;
        if (queryKey[0] === homeApi.get.path) catchUp(client, state.data as Home);
        if (queryKey[0] === coursesApi.get.path) keepLessons(client, state.data as CourseDetail);
      }),
    [client],
  );
  // Someone who came by a link may not see Home before they go offline.
  useEffect(() => void client.queryClient.prefetchQuery(homeOptions(client, churchId)), [client, churchId]);
}
