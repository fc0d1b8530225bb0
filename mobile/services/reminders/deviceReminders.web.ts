import type { DeviceReminders } from './deviceReminders';

/** A browser can't schedule a notification without a push service, so there a reminder is a mail. */
export const deviceReminders: DeviceReminders | undefined = undefined;
