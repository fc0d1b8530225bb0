import type { InputOf } from '@pathlamp/domain/endpoint';
import { trackingApi } from '@pathlamp/domain/tracking';
import { usePages, useRead } from '@/hooks/client/useRequests';

export type Scope = InputOf<typeof trackingApi.dashboard>;

export function useDashboard(scope: Scope) {
  return useRead(trackingApi.dashboard, scope);
}

export function useWeeklyActivity(scope: Scope) {
  return useRead(trackingApi.activity, scope);
}

export function useMembers(input: InputOf<typeof trackingApi.members>) {
  return usePages(trackingApi.members, input);
}

export function useMemberCounts(input: InputOf<typeof trackingApi.memberCounts>) {
  return useRead(trackingApi.memberCounts, input);
}

export function useMember(churchId: string, userId: string) {
  return useRead(trackingApi.member, { churchId, userId });
}

export function useCourseInsight(scope: Scope, courseId: string | undefined) {
  const input = { ...scope, courseId: courseId ?? '' };
  return useRead(trackingApi.courseInsight, input, { enabled: Boolean(courseId) });
}
