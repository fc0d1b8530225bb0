import type { InputOf } from '@pathlamp/domain/endpoint';
import { followUpsApi } from '@pathlamp/domain/followUps';
import { trackingApi } from '@pathlamp/domain/tracking';
import { isPassing } from '@/services/errors';
import { usePages, useRead, useWrite } from './requests';

export type Scope = InputOf<typeof trackingApi.dashboard>;

/** What was read earlier leaves the screen once the server refuses it: someone left, or a role ended. */
export function unlessRefused<Query extends { data: unknown; error: unknown }>(query: Query): Query {
  return isPassing(query.error) ? query : { ...query, data: undefined };
}

export function useDashboard(scope: Scope) {
  return unlessRefused(useRead(trackingApi.dashboard, scope));
}

export function useWeeklyActivity(scope: Scope) {
  return unlessRefused(useRead(trackingApi.activity, scope));
}

export function useMembers(input: InputOf<typeof trackingApi.members>) {
  return unlessRefused(usePages(trackingApi.members, input));
}

export function useMemberCounts(input: InputOf<typeof trackingApi.memberCounts>) {
  return unlessRefused(useRead(trackingApi.memberCounts, input));
}

export function useMember(churchId: string, userId: string) {
  return unlessRefused(useRead(trackingApi.member, { churchId, userId }));
}

export function useCourseInsight(scope: Scope, courseId: string | undefined) {
  const input = { ...scope, courseId: courseId ?? '' };
  return unlessRefused(useRead(trackingApi.courseInsight, input, { enabled: Boolean(courseId) }));
}

const SHOW_FOLLOW_UPS = [
  trackingApi.dashboard,
  trackingApi.members,
  trackingApi.memberCounts,
  trackingApi.member,
];

export function useFollowUp() {
  return useWrite(followUpsApi.createMany, { refreshes: SHOW_FOLLOW_UPS });
}

export function useDeleteFollowUp() {
  return useWrite(followUpsApi.delete, { refreshes: SHOW_FOLLOW_UPS });
}
