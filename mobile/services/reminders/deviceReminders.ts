import type { Reminder } from '@pathlamp/domain/reminders';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { t } from '@/lib/i18n';

/** Local notifications alone: no push token is asked for, and no server hears of them. */
export interface DeviceReminders {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Replaces whatever was scheduled. */
  schedule(reminder: Reminder | null): Promise<void>;
}

const CHANNEL = 'reminders';
const inTurn = pLimit(1);

/** Android asks for permission only once the app has a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('reminders.notification.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function schedule(reminder: Reminder | null) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (!reminder) return;
  await openChannel();
  const [hour = 0, minute = 0] = reminder.time.split(':').map(Number);
  for (const day of reminder.days) {
    await Notifications.scheduleNotificationAsync({
      // It names no course, since it shows on the lock screen and is repeated unchanged.
      content: {
        title: t('reminders.notification.title'),
        body: t('reminders.notification.body'),
        sound: true,
      },
      // The library's week begins with Sunday.
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL,
        weekday: (day % 7) + 1,
        hour,
        minute,
      },
    });
  }
}

export const deviceReminders: DeviceReminders | undefined = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async askPermission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }))
      .granted;
  },
  schedule: (reminder) => inTurn(schedule, reminder),
};
