import type { MailSettings } from '@pathlamp/domain/reminders';
import type { UserCall } from '../../context';
import { saveMailSettings, selectMailSettings } from '../../queries/reminders/settings';

export const getMailSettings = ({ db, userId }: UserCall) => selectMailSettings(db, userId);

export function updateMailSettings({ db, userId, now }: UserCall, change: Partial<MailSettings>) {
  return saveMailSettings(db, userId, change, now);
}
