import { usersApi } from '@pathlamp/domain/accounts/user';
import { useEffect, useRef } from 'react';
import { useMe } from '@/hooks/accounts/useMe';
import { useClient } from '@/hooks/client/useServices';
import { useClock } from '@/hooks/ui/useToday';
import { deviceTimeZone } from '@/lib/timeZone';
import { keyOf } from '@/services/client/queries';
import { useConnection } from '@/stores/connection';

/** Tells the server where the device is. It does so once for each zone, so that two devices never argue. */
export function useOwnTimeZone() {
  const { call, queryClient } = useClient();
  const stored = useMe().user.timeZone;
  const timeZone = useClock(() => deviceTimeZone() ?? '');
  const online = useConnection((connection) => connection.online);
  const told = useRef('');
  useEffect(() => {
    if (!online || !timeZone || timeZone === stored || timeZone === told.current) return;
    told.current = timeZone;
    // Nobody is waiting for it, and the next launch tries again.
    call(usersApi.update, { timeZone }).then(
      () =>
        queryClient.setQueryData(
          keyOf(usersApi.me, {}),
          (me) => me && { ...me, user: { ...me.user, timeZone } },
        ),
      () => undefined,
    );
  }, [call, queryClient, online, stored, timeZone]);
}
