import { homeApi, withCourse } from '@pathlamp/domain/home';
import { withChurchPoints } from '@pathlamp/domain/users';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Account } from '@/services/account';
import { useUnsentCourses } from './courses';
import { useMe, useSelectedChurch } from './me';
import { KEEP_ALWAYS, readOptions } from './requests';
import { useAccount } from './services';

export function homeOptions(account: Account, churchId: string | undefined) {
  return readOptions(account, homeApi.get, { churchId }, { keep: KEEP_ALWAYS });
}

/** Home for a church, by default the selected one, with the progress that this device has yet to send. */
export function useHome(churchId?: string) {
  const selected = useSelectedChurch()?.churchId;
  const query = useQuery({ ...homeOptions(useAccount(), churchId ?? selected), subscribed: useIsFocused() });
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
