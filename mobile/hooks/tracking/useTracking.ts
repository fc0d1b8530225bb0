import type { InputOf } from '@pathlamp/domain/endpoint';
import { trackingApi } from '@pathlamp/domain/tracking';
import { useEffect } from 'react';
import { usePages, useRead } from '@/hooks/client/useRequests';
import { isRefusal } from '@/services/api/errors';
import { refresh } from '@/services/client/queries';
import { useClient } from '../client/useServices';

export type Scope = InputOf<typeof trackingApi.dashboard>;

export function useDashboard(scope: Scope) {
  return useRead(trackingApi.dashboard, scope);
}

export function usePublishedCourses(churchId: string) {
  const query = useDashboard({ churchId });
  return { ...query, data: query.data?.courses.filter(({ visibility }) => visibility !== 'draft') };
}

export function useWeeklyActivity(scope: Scope) {
  return useRead(trackingApi.activity, scope);
}

export function useMembers(input: InputOf<typeof trackingApi.members>) {
  return usePages(trackingApi.members, input);
}

export function useMemberTotal(input: InputOf<typeof trackingApi.memberTotal>, enabled = true) {
  return useRead(trackingApi.memberTotal, input, { enabled }).data?.total;
}

/** How many calls were handed to the signed-in person. Each is among those due, so with none due nothing is read. */
export function useHandedCallCount(scope: Scope, anyDue = true) {
  const { data } = useRead(trackingApi.memberCounts, { ...scope, followUp: 'mine' }, { enabled: anyDue });
  return (anyDue && data?.followUpsDue) || 0;
}

export function useMember(churchId: string, userId: string) {
  return useRead(trackingApi.member, { churchId, userId });
}

export function useCourseInsight(scope: Scope, courseId: string | undefined) {
  const input = { ...scope, courseId: courseId ?? '' };
  return useRead(trackingApi.courseInsight, input, { enabled: Boolean(courseId) });
}

/** Whether someone turns out to be a member no longer. The lists that may still hold them are then read again. */
export function useIsGone(churchId: string, userId: string | undefined) {
  const { queryClient } = useClient();
  const { error } = useRead(
    trackingApi.member,
    { churchId, userId: userId ?? '' },
    { enabled: Boolean(userId) },
  );
  const gone = isRefusal(error, 404);
  useEffect(() => {
    if (gone)
      void refresh(queryClient, [
        trackingApi.members,
        trackingApi.memberTotal,
        trackingApi.memberCounts,
        trackingApi.dashboard,
      ]);
  }, [gone, queryClient]);
  return gone;
}
