import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { useClient } from '@/hooks/client/useServices';
import { homeOptions } from '@/hooks/home/useHome';
import { useT } from '@/lib/i18n';
import { deviceReminders } from '@/services/reminders/deviceReminders';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

export function useDeviceReminder() {
  const { userId } = useClient();
  return usePreferences(({ reminderByUser }) => reminderByUser[userId] ?? null);
}

/** Until Home is known, it is taken that they have. */
export function useHasLessonsLeft() {
  const { data } = useQuery({ ...homeOptions(useClient(), useSelectedChurch()?.churchId), enabled: false });
  return !data || data.continueLearning.length + data.assigned.length > 0;
}

/** Keeps a phone's reminder in the app's language, and silent while its owner is signed out or has nothing to do. */
export function useKeepReminder() {
  const t = useT();
  const [reminder, wanted] = [useDeviceReminder(), useHasLessonsLeft()];
  useEffect(() => {
    // The next launch tries again.
    const schedule = (on: boolean) =>
      void deviceReminders?.schedule(on ? reminder : null).catch(() => undefined);
    schedule(wanted);
    // Not on unmounting, which Android's Back also does.
    return useSessionStore.subscribe(({ session }) => session ?? schedule(false));
  }, [reminder, wanted, t]);
}
