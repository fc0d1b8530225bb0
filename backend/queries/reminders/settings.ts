import { DEFAULT_MAIL_SETTINGS, type MailSettings } from '@pathlamp/domain/reminders';
import type { Database } from '../../platform/database';

export interface Chosen {
  choices: Partial<MailSettings> | null;
}

export const withDefaults = (row: Chosen | undefined): MailSettings => ({
  ...DEFAULT_MAIL_SETTINGS,
  ...row?.choices,
});

export async function selectMailSettings(db: Database, userId: string) {
  return withDefaults(
    await db.maybe<Chosen>('SELECT choices FROM mail_settings WHERE user_id = $1', [userId]),
  );
}

/** Does nothing for an account that has been deleted. */
export async function saveMailSettings(
  db: Database,
  userId: string,
  change: Partial<MailSettings>,
  now: Date,
) {
  const saved = await db.maybe<Chosen>(
    `INSERT INTO mail_settings AS s (user_id, choices, reminder_set_at) SELECT id, $2, $3 FROM users WHERE id = $1
     ON CONFLICT (user_id) DO UPDATE
     SET choices = s.choices || excluded.choices, reminder_set_at = coalesce(excluded.reminder_set_at, s.reminder_set_at)
     RETURNING choices`,
    [userId, change, change.reminder && now],
  );
  return withDefaults(saved);
}
