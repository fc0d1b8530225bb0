import { homeApi, withCourse } from '@pathlamp/domain/home';
import { useMemo } from 'react';
import { courseOptions, withUnsent } from './courses';
import { useSelectedChurch } from './me';
import { useUnsentProgress } from './progress';
import { KEEP_ALWAYS, useRead } from './requests';
import { useAccount } from './services';

/** Home for a church, by default the selected one, with the progress that this device has yet to send. */
export function useHome(churchId?: string) {
  const account = useAccount();
  const selected = useSelectedChurch()?.churchId;
  const query = useRead(homeApi.get, { churchId: churchId ?? selected }, { keep: KEEP_ALWAYS });
  const { waiting } = useUnsentProgress();

  const data = useMemo(() => {
    const latestFirst = [...new Set(waiting.map(({ courseId }) => courseId).reverse())];
    return latestFirst.reduceRight((home, courseId) => {
      const course = account.queryClient.getQueryData(courseOptions(account, courseId).queryKey);
      return home && course ? withCourse(home, withUnsent(course, waiting)) : home;
    }, query.data);
  }, [account, query.data, waiting]);

  return { ...query, data };
}
