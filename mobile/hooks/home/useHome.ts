import { type Me, withChurchPoints } from '@pathlamp/domain/accounts/user';
import { type Home, homeApi, withCourse } from '@pathlamp/domain/home';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMe, useSelectedChurch } from '@/hooks/accounts/useMe';
import { KEEP_ALWAYS, readOptions } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useUnsentCourses } from '@/hooks/courses/useCourses';
import { Unreachable } from '@/services/api/errors';
import type { UserClient } from '@/services/client';
import { keyOf } from '@/services/client/queries';

export function homeOptions(client: UserClient, churchId: string | undefined) {
  return readOptions(client, homeApi.get, { churchId }, { keep: KEEP_ALWAYS });
}

/** A person's own courses are the same on each church's Home, so another's can stand in for one that was never read. */
function borrowedHome(queryClient: QueryClient, { memberships }: Me): Home | undefined {
  const [other] = memberships.flatMap(
    ({ churchId }) => queryClient.getQueryData(keyOf(homeApi.get, { churchId })) ?? [],
  );
  return other && { ...other, assigned: [], optional: [], pathways: [], notice: null };
}

/** Home for a church, by default the selected one, with the progress that this device has yet to send. */
export function useHome(churchId?: string) {
  const selected = useSelectedChurch()?.churchId;
  const query = useQuery({ ...homeOptions(useClient(), churchId ?? selected), subscribed: useIsFocused() });
  const { queryClient } = useClient();
  const me = useMe();
  const known =
    query.data ?? (query.error instanceof Unreachable ? borrowedHome(queryClient, me) : undefined);
  const data = useUnsentCourses().reduce((home, { ahead }) => home && withCourse(home, ahead), known);
  return { ...query, data };
}

/** The points in the selected church, likewise. */
export function useChurchPoints() {
  const selected = useSelectedChurch()?.churchId;
  const { memberships } = useUnsentCourses().reduce(
    (me, { sent, ahead }) => withChurchPoints(me, sent.enrollment, ahead.enrollment),
    useMe(),
  );
  return memberships.find(({ churchId }) => churchId === selected)?.points;
}

/** The church's notice as Home last read it, at the cost of no call. */
export function useKnownNotice(churchId: string) {
  return useQuery({ ...homeOptions(useClient(), churchId), enabled: false }).data?.notice;
}
