import { withChurchPoints } from '@pathlamp/domain/accounts/user';
import { homeApi, withCourse } from '@pathlamp/domain/home';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMe, useSelectedChurch } from '@/hooks/accounts/useMe';
import { KEEP_ALWAYS, readOptions } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { useUnsentCourses } from '@/hooks/courses/useCourses';
import type { UserClient } from '@/services/client';

export function homeOptions(client: UserClient, churchId: string | undefined) {
  return readOptions(client, homeApi.get, { churchId }, { keep: KEEP_ALWAYS });
}

/** Home for a church, by default the selected one, with the progress that this device has yet to send. */
export function useHome(churchId?: string) {
  const selected = useSelectedChurch()?.churchId;
  const query = useQuery({ ...homeOptions(useClient(), churchId ?? selected), subscribed: useIsFocused() });
  const data = useUnsentCourses().reduce((home, { ahead }) => home && withCourse(home, ahead), query.data);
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
