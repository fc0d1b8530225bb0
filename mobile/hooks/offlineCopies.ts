import { certificatesApi } from '@pathlamp/domain/certificates';
import { type CourseDetail, coursesApi } from '@pathlamp/domain/courses';
import { type Home, homeApi } from '@pathlamp/domain/home';
import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { loadPdfPage } from '@/components/player/loadPdfPage';
import type { Account } from '@/services/account';
import type { DownloadsState } from '@/services/library/downloads';
import { courseOptions } from './courses';
import { useDownloadHold } from './downloads';
import { homeOptions } from './home';
import { useSelectedChurch } from './me';
import { KEEP_ALWAYS, readOptions } from './requests';
import { useAccount } from './services';

/** Fetches what Home shows to be newer on the server than on the device. */
function catchUp(account: Account, { continueLearning, certificateCount }: Home) {
  const { queryClient } = account;
  for (const { course, lastActivityAt, completedLessons } of continueLearning) {
    const options = courseOptions(account, course.id);
    const copy = queryClient.getQueryData(options.queryKey);
    const current =
      copy?.updatedAt === course.updatedAt &&
      copy.enrollment?.lastActivityAt === lastActivityAt &&
      copy.enrollment.completedLessons === completedLessons;
    if (current) keepLessons(account, copy);
    else void queryClient.prefetchQuery({ ...options, staleTime: 0 });
  }
  // An open course that Home no longer lists was finished elsewhere, or has closed to this person.
  for (const [, copy] of queryClient.getQueriesData<CourseDetail>({ queryKey: [coursesApi.get.path] })) {
    if (
      copy?.enrollment?.status === 'active' &&
      !continueLearning.some(({ courseId }) => courseId === copy.id)
    )
      void queryClient.prefetchQuery(courseOptions(account, copy.id));
  }
  const certificates = readOptions(account, certificatesApi.list, {}, { keep: KEEP_ALWAYS, staleTime: 0 });
  const held = queryClient.getQueryData(certificates.queryKey)?.items.length ?? 0;
  if (certificateCount > held) void queryClient.prefetchQuery(certificates);
}

/** A failure needs no word: the next reply about Home or the course tries again. */
function keepLessons({ library }: Account, course: CourseDetail) {
  if (!course.enrollment) return;
  const aheadFirst = [...course.lessons].sort((a, b) => Number(a.completed) - Number(b.completed));
  void Promise.allSettled([library.texts.keep(aheadFirst), library.downloads.follow(course)]);
}

/** A browser fetches the PDF reader only when it is needed, and a downloaded PDF will need it offline. */
function keepPdfReader({ wanted }: DownloadsState, before: DownloadsState) {
  const holdsPdf = () => wanted.some(({ files }) => files.some(({ name }) => name.endsWith('.pdf')));
  if (wanted !== before.wanted && holdsPdf()) loadPdfPage().catch(() => undefined);
}

/** Keeps all that the learner is taking ready for use offline, without being asked. */
export function useOfflineCopies() {
  const account = useAccount();
  const { downloads } = account.library;
  const hold = useDownloadHold();
  const churchId = useSelectedChurch()?.churchId;

  useEffect(() => downloads.allow(!hold), [downloads, hold]);
  useEffect(() => downloads.state.subscribe(keepPdfReader), [downloads]);
  useEffect(
    () =>
      account.queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const { queryKey, state } = event.query as Query;
        if (queryKey[0] === homeApi.get.path) catchUp(account, state.data as Home);
        if (queryKey[0] === coursesApi.get.path) keepLessons(account, state.data as CourseDetail);
      }),
    [account],
  );
  // Someone who came by a link may not see Home before they go offline.
  useEffect(
    () => void account.queryClient.prefetchQuery(homeOptions(account, churchId)),
    [account, churchId],
  );
}
