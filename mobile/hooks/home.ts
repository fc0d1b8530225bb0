import { homeApi, withCourse } from '@pathlamp/domain/home';
import { withChurchPoints } from '@pathlamp/domain/users';
import { useUnsentCourses } from './courses';
import { useMe, useSelectedChurch } from './me';
import { KEEP_ALWAYS, useRead } from './requests';

/** Home for a church, by default the selected one, with the progress that this device has yet to send. */
export function useHome(churchId?: string) {
  const selected = useSelectedChurch()?.churchId;
  const query = useRead(homeApi.get, { churchId: churchId ?? selected }, { keep: KEEP_ALWAYS });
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
