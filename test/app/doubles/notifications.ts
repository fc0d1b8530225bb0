import { Platform } from 'react-native';

/** The system's side of expo-notifications. `allows` is how the person answers when they are asked. */
export const notifications = {
  reset: () =>
    Object.assign(notifications, { allows: true, asked: 0, granted: false, channels: [], scheduled: [] }),
};

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { WEEKLY: 'weekly' };

export const getPermissionsAsync = async () => ({ granted: notifications.granted });

export async function requestPermissionsAsync() {
  // Android 13 shows no question to an app that has no channel.
  if (Platform.OS === 'android' && notifications.channels.length === 0) return getPermissionsAsync();
  notifications.asked++;
  notifications.granted ||= notifications.allows;
  return getPermissionsAsync();
}

export const setNotificationChannelAsync = async (id) => void notifications.channels.push(id);
export const cancelAllScheduledNotificationsAsync = async () => void (notifications.scheduled = []);

export async function scheduleNotificationAsync({ content, trigger }) {
  const { weekday, hour, minute } = trigger;
  if (!(weekday >= 1 && weekday <= 7 && hour >= 0 && hour <= 23 && minute >= 0 && minute <= 59))
    throw new RangeError('The trigger is out of range.');
  notifications.scheduled.push({ ...content, ...trigger });
}
