import { type MailSettings, type Reminder, remindersApi } from '@pathlamp/domain/reminders';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { KEEP_ALWAYS, useRead } from '@/hooks/client/useRequests';
import { useClient } from '@/hooks/client/useServices';
import { keyOf, refresh } from '@/services/client/queries';
import type { DeviceReminders } from '@/services/reminders/deviceReminders';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { useHasLessonsLeft } from './useKeepReminder';

const CHANGES = 'mail-settings';

/** With the changes that are on their way, so that a switch moves at once and falls back if its change fails. */
export function useMailSettings() {
  const query = useRead(remindersApi.settings, {}, { keep: KEEP_ALWAYS, staleTime: 0 });
  const changes = useMutationState({
    filters: { mutationKey: [CHANGES], status: 'pending' },
    select: ({ state }) => state.variables as Partial<MailSettings>,
  });
  const data =
    query.data &&
    changes.reduce<MailSettings>((settings, change) => ({ ...settings, ...change }), query.data);
  return { ...query, data };
}

/** Switches that are flipped in quick succession are sent in that order. */
export function useChangeMailSettings() {
  const { call, queryClient } = useClient();
  const queryKey = keyOf(remindersApi.settings, {});
  return useMutation({
    mutationKey: [CHANGES],
    scope: { id: CHANGES },
    mutationFn: (change: Partial<MailSettings>) => call(remindersApi.update, change),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
    },
    // Only the reply may have been lost.
    onError: () => void refresh(queryClient, [remindersApi.settings]),
  });
}

/** Setting a reminder is the one time that permission is asked for. Gives whether it was set. */
export function useSetDeviceReminder(device: DeviceReminders) {
  const { userId } = useClient();
  const wanted = useHasLessonsLeft();
  const permission = useQuery({
    queryKey: ['notifications-allowed'],
    queryFn: () => device.isAllowed(),
    staleTime: 0,
  });
  const setting = useMutation({
    async mutationFn(reminder: Reminder | null) {
      if (reminder && !(await device.askPermission())) return false;
      await device.schedule(wanted ? reminder : null);
      setPreferences({ reminderByUser: { ...usePreferences.getState().reminderByUser, [userId]: reminder } });
      return true;
    },
    onSettled: () => permission.refetch(),
  });
  return { ...setting, allowed: permission.data };
}
